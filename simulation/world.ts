import type {Order, Page} from '@wdm/domain';
import {PNG} from 'pngjs';
import type {Dice} from './dice';
import {Model, type Handback, type ModelOrder, type Signing} from './model';
import type {Taking} from './money';
import type {Warehouse} from './warehouse';

export const thousandths = (decimal: string) => Math.round(Number(decimal) * 1000);
export const cents = (amount: string) => Math.round(Number(amount) * 100);
export const decimal = (qty: number) => (qty / 1000).toFixed(3);

/** A small PNG in base64 that differs for each text. */
export function signatureImageOf(text: string): string {
  const png = new PNG({width: 16, height: 2});
  png.data.write(text);
  return PNG.sync.write(png).toString('base64');
}

export async function allPages<Item>(read: (paging: {limit: number; cursor?: string}) => Promise<Page<Item>>) {
  const items: Item[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page: Page<Item> = await read({limit: 200, cursor});
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/** The part of the world that a backup holds. */
export type Books = Pick<World, 'model' | 'signings' | 'handbacks' | 'takings' | 'versions'>;

/** What the office, the phones and the network of one run share. */
export class World {
  model = new Model();
  signings = new Map<string, Signing>();
  handbacks = new Map<string, Handback>();
  /** By their amounts. */
  takings = new Map<number, Taking>();
  /** When the backup that was last restored had been taken. */
  restoredTo = 0;
  versions = new Map<string, number>();
  /** Orders that a restore took out of the books, and that a phone may still hold. */
  readonly lostOrders: ModelOrder[] = [];
  /** The record that each number was given to. */
  readonly numbers = new Map<string, string>();
  /** How often each mishap happened, to show that a run was no quiet one. */
  readonly tally: Record<string, number> = {};
  /** While true, nothing goes wrong. */
  calm = false;

  constructor(
    readonly warehouse: Warehouse,
    readonly dice: Dice,
  ) {}

  count(name: string): number {
    return (this.tally[name] = (this.tally[name] ?? 0) + 1);
  }

  happens(mishap: string, probability: number): boolean {
    return !this.calm && this.dice.chance(probability) && this.count(mishap) > 0;
  }

  orderOf(id: string): ModelOrder {
    const isIt = (candidate: ModelOrder) => candidate.id === id;
    const order = this.model.orders.findLast(isIt) ?? this.lostOrders.find(isIt);
    if (!order) throw new Error(`The server has an order that the model does not: ${id}`);
    return order;
  }

  place(id: string, partyId: string, lines: {productId: string; qty: number; price: number}[]) {
    const taxed = lines.map(line => ({...line, rate: this.warehouse.taxRateOf(partyId, line.productId)}));
    this.model.place(id, partyId, taxed, this.warehouse.now());
  }

  load(line: ModelOrder['lines'][number], qty: number) {
    const product = this.warehouse.products.find(({id}) => id === line.chain.productId);
    this.model.weigh(line, qty, Number(product?.tolerance));
    this.model.goods.load(line, qty, this.warehouse.now());
  }

  /** The model's version of an order when a copy with this revision first left the server. */
  versionOf({id, revision}: Order): number {
    const key = `${id}:${revision}`;
    if (!this.versions.has(key)) this.versions.set(key, this.orderOf(id).version);
    return this.versions.get(key) as number;
  }

  /** Takes the id of the follow-up that the model has just predicted. */
  learnFollowUp(delivered: Order) {
    const {followUp} = this.orderOf(delivered.id);
    const linked = delivered.linkedOrders.find(order => order.type === 'sales');
    if (followUp && linked) followUp.id = linked.id;
  }
}
