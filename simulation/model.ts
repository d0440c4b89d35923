import {Goods} from './goods';
import {bookTaking, chargeTax, type HandIn, openTaxAccount, refundTax, type Taking, type TaxAccount} from './money';

// What the books should say, worked out from the business rules alone. It shares no code with the product.
// Quantities are whole thousandths, prices ten-thousandths, amounts cents and times milliseconds.
const DAY = 86_400_000;
export const UTC_OFFSET = 7 * 3_600_000;

/** One line of a first order, through all its follow-ups and returns. */
interface Chain {
  partyId: string;
  productId: string;
  price: number;
  tax: TaxAccount;
  delivered: number;
  returned: number;
  credited: number;
}

export interface ModelOrder {
  id: string;
  state: 'open' | 'stopped' | 'delivered';
  driverId: string | null;
  /** All who have had it. */
  drivers: string[];
  /** Who gets a follow-up once it is loaded. */
  plannedDriverId?: string;
  /** Counts the changes that make a driver's copy out of date. */
  version: number;
  placedAt: number;
  /** Set on a follow-up. */
  promisedDay?: string;
  /** `owed` is the remainder that a follow-up's line carries, whatever it then weighs. */
  lines: {chain: Chain; qty: number; owed?: number; loaded: number; removed?: true}[];
  signing?: Signing;
  followUp?: ModelOrder;
}

/** A customer's signature. `tag` is the signer's name, which is unique. */
export interface Signing {
  tag: string;
  order: ModelOrder;
  driverId: string;
  version: number;
  signedAt: number;
  quantities: Map<string, number>;
  /** The products whose shortfall the driver put down to damage. */
  damaged: Set<string>;
  /** The products whose rest the customer does not want. */
  notWanted: Set<string>;
  receivedAt?: number;
  booked?: true;
  review?: 'waiting' | 'done';
  /** Restored books refused it, and it has reached the manager. */
  unbooked?: true;
}

/** Goods handed back. `tag` is the reason given, which is unique. */
export interface Handback {
  tag: string;
  order: ModelOrder;
  driverId: string;
  productId: string;
  qty: number;
  arrived?: true;
  booked?: true;
  unbooked?: true;
}

const cents = (qty: number, price: number) => Math.floor((qty * price + 50_000) / 100_000);
const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const dayNumber = (time: number) => Math.floor((time + UTC_OFFSET) / DAY);

const bookedTime = ({signedAt, receivedAt = 0, order}: Signing): number =>
  signedAt <= receivedAt && signedAt >= order.placedAt - DAY ? signedAt : receivedAt;

/** The vans rest on Sundays. */
function remainderDay(signing: Signing, now: number): string {
  const day = Math.max(dayNumber(bookedTime(signing)) + 1, dayNumber(now));
  return new Date((new Date(day * DAY).getUTCDay() === 0 ? day + 1 : day) * DAY).toISOString().slice(0, 10);
}

const fitsItsOrder = ({order, quantities}: Signing) =>
  order.lines.every(({chain: {productId}, qty, removed}) =>
    removed ? !quantities.has(productId) : (quantities.get(productId) ?? Infinity) <= qty,
  );

const chainOf = ({order, productId}: Handback) => order.lines.find(line => line.chain.productId === productId)!.chain;

export class Model {
  readonly orders: ModelOrder[] = [];
  readonly goods = new Goods();
  readonly handIns: HandIn[] = [];
  private readonly chains: Chain[] = [];
  private readonly paid = new Map<string, number>();

  place(
    id: string,
    partyId: string,
    lines: {productId: string; qty: number; price: number; rate: number}[],
    now: number,
  ) {
    const taxes = new Map(lines.map(({rate}) => [rate, openTaxAccount(rate)]));
    const chained = lines.map(({qty, rate, ...goods}) => ({
      qty,
      loaded: 0,
      chain: {...goods, partyId, tax: taxes.get(rate)!, delivered: 0, returned: 0, credited: 0},
    }));
    this.chains.push(...chained.map(line => line.chain));
    this.orders.push({id, state: 'open', driverId: null, drivers: [], version: 0, placedAt: now, lines: chained});
  }

  /** A load within the tolerance, in percent, is what the customer is then owed. */
  weigh(line: ModelOrder['lines'][number], weight: number, tolerance: number) {
    if (Math.abs(weight - line.qty) * 100 <= line.qty * tolerance) line.qty = weight;
  }

  assign(order: ModelOrder, driverId: string) {
    order.driverId = driverId;
    order.drivers.push(driverId);
    order.version++;
  }

  /** Moving a stop within its own van changes no order. */
  moveToVan(order: ModelOrder, driverId: string) {
    if (order.state !== 'open' || (order.driverId ?? order.plannedDriverId) === driverId) return;
    if (order.driverId !== null) return this.assign(order, driverId);
    order.plannedDriverId = driverId;
    order.version++;
  }

  stop(order: ModelOrder) {
    order.state = 'stopped';
    order.version++;
    for (const line of order.lines) this.goods.sendBack(line);
  }

  closeRemainder(order: ModelOrder, productId: string) {
    const closed = order.lines.find(line => line.chain.productId === productId)!;
    closed.removed = true;
    this.goods.sendBack(closed);
    order.version++;
    if (order.lines.every(line => line.removed)) order.state = 'stopped';
  }

  /** The same signing may arrive any number of times. */
  signingArrives(signing: Signing, now: number, sentBy: 'driver' | 'manager') {
    if (signing.booked && sentBy === 'driver') return;
    const {order} = signing;
    const current = order.state === 'open' && order.driverId === signing.driverId && order.version === signing.version;
    // Only after a restore can a driver hold an order that was never theirs, or that never had these lines.
    if (!order.drivers.includes(signing.driverId) || (current && !fitsItsOrder(signing))) return;
    // The driver's own request can arrive after the manager sent it for them. It is then an ordinary delivery.
    const books = current && sentBy === 'driver';
    if (books || !signing.review) signing.receivedAt = now;
    if (books) this.book(signing, now);
    else signing.review ??= 'waiting';
  }

  review(signing: Signing, accepted: boolean, now: number) {
    signing.review = 'done';
    if (accepted && signing.order.state !== 'delivered') this.book(signing, now);
  }

  private book(signing: Signing, now: number) {
    const {order, driverId} = signing;
    signing.booked = true;
    Object.assign(order, {state: 'delivered', driverId, signing});
    order.drivers.push(driverId);
    const invoice: [TaxAccount, number][] = [];
    const short = order.lines.flatMap(line => {
      const {chain, qty} = line;
      const delivered = signing.quantities.get(chain.productId) ?? (line.removed ? undefined : 0);
      if (delivered === undefined) return [];
      delete line.removed;
      const sale = {
        chain,
        cents: cents(chain.delivered + delivered, chain.price) - cents(chain.delivered, chain.price),
      };
      invoice.push([chain.tax, sale.cents]);
      this.goods.events.push({productId: chain.productId, at: bookedTime(signing), qty: -delivered, sale});
      chain.delivered += delivered;
      this.goods.keepLoaded(line);
      this.goods.handOver(line, delivered, signing.damaged.has(chain.productId), bookedTime(signing));
      const follows = delivered < qty && !signing.notWanted.has(chain.productId);
      return follows ? [{chain, qty: qty - delivered, owed: qty - delivered, loaded: 0}] : [];
    });
    chargeTax(invoice);
    if (short.length === 0) return;
    const promisedDay = remainderDay(signing, now);
    // Its id is the server's to give.
    order.followUp = {
      id: '',
      state: 'open',
      driverId: null,
      drivers: [],
      plannedDriverId: driverId,
      version: 0,
      placedAt: now,
      promisedDay,
      lines: short,
    };
    this.orders.push(order.followUp);
  }

  handbackArrives(handback: Handback, sentBy: 'driver' | 'manager') {
    const {order, qty} = handback;
    const chain = chainOf(handback);
    handback.arrived = true;
    const allowed = order.state === 'delivered' && (sentBy === 'manager' || order.driverId === handback.driverId);
    const onTheOrder = order.lines.some(line => line.chain === chain && !line.removed);
    if (handback.booked || !allowed || !onTheOrder || chain.returned + qty > chain.delivered) return;
    handback.booked = true;
    chain.returned += qty;
  }

  resolveHandback(handback: Handback, outcome: 'restock' | 'write_off' | 'reject', at: number) {
    const chain = chainOf(handback);
    if (outcome === 'reject') chain.returned -= handback.qty;
    else {
      const credit = cents(chain.credited + handback.qty, chain.price) - cents(chain.credited, chain.price);
      const sale = {chain, cents: -credit};
      this.goods.events.push({
        productId: chain.productId,
        at,
        qty: handback.qty,
        sale,
        isLoss: outcome === 'write_off',
      });
      refundTax(chain.tax, credit);
      chain.credited += handback.qty;
    }
    if (outcome === 'restock') this.goods.changeShelf(chain.productId, handback.qty);
  }

  /** It is booked once. A time that cannot be right gives way to that of its arrival. */
  takeMoney(taking: Taking, notBefore: number, receivedAt: number) {
    if (taking.booked) return;
    bookTaking(taking, taking.at <= receivedAt && taking.at >= notBefore - DAY ? taking.at : receivedAt, this.handIns);
    this.pay(taking.partyId, taking.cents);
  }

  pay(partyId: string, amount: number) {
    this.paid.set(partyId, (this.paid.get(partyId) ?? 0) + amount);
  }

  /** Negative when the customer is in credit. */
  balanceOf(partyId: string): number {
    const theirs = this.chains.filter(chain => chain.partyId === partyId);
    const billed = theirs.map(({delivered, credited, price}) => cents(delivered, price) - cents(credited, price));
    const taxes = [...new Set(theirs.map(chain => chain.tax))].map(({charged, refunded}) => charged - refunded);
    return total(billed) + total(taxes) - (this.paid.get(partyId) ?? 0);
  }

  openRemainders() {
    return this.orders
      .filter(order => order.promisedDay && order.state === 'open')
      .flatMap(order =>
        order.lines
          .filter(line => !line.removed)
          .map(({chain, owed}) => ({order, productId: chain.productId, qty: owed})),
      );
  }
}
