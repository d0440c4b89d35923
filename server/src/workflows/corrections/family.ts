import {groupedBy} from '@wdm/domain';
import {isDeepStrictEqual} from 'node:util';
import type {Context} from '../../context';
import {pricedProducts} from '../../modules/catalogue';
import {isLive, linesOfOrders, type OrderLineRow, type OrderRow, restateLines} from '../../modules/orders';
import {carryShortfall} from '../carryShortfall';
import {closeUnwanted} from '../closeUnwanted';
import {changeFollowUp} from '../endOrder';
import {Chain} from './Chain';

/** The orders that share a chain with some lines, with copies of their rows to work on. */
export interface Family {
  orders: OrderRow[];
  linesOf(orderId: string): OrderLineRow[];
  linesAsStored(orderId: string): OrderLineRow[];
  chains: Map<string, Chain>;
  products: Map<string, {name: string; wholeUnits: boolean}>;
}

export async function readFamily(ctx: Context, order: OrderRow, lines: readonly OrderLineRow[]): Promise<Family> {
  const {db} = ctx;
  const rootLineIds = lines.map(line => line.rootLineId);
  const orderIds = db.selectFrom('order_lines').select('orderId').where('rootLineId', 'in', rootLineIds);
  const orders = await db.selectFrom('orders').selectAll().where('id', 'in', orderIds).orderBy('id').execute();
  const stored = await linesOfOrders(
    db,
    orders.map(each => each.id),
  );
  const copies = stored.map(line => ({...line}));
  const outstanding = await db
    .selectFrom('outstanding')
    .selectAll()
    .where('rootLineId', 'in', rootLineIds)
    .orderBy('id')
    .execute();
  const party = {id: order.partyId, kind: order.type === 'sales' ? 'customer' : 'supplier'} as const;
  const products = await pricedProducts(
    ctx,
    party,
    lines.map(line => line.productId),
  );

  const [linesIn, outstandingIn] = [
    groupedBy(copies, line => line.rootLineId),
    groupedBy(outstanding, row => row.rootLineId),
  ];
  const chainOf = ({rootLineId, productId}: OrderLineRow) =>
    new Chain(linesIn(rootLineId), outstandingIn(rootLineId), products.get(productId)?.tolerance ?? 0n);
  return {
    orders,
    products,
    linesOf: groupedBy(copies, line => line.orderId),
    linesAsStored: groupedBy(stored, line => line.orderId),
    chains: new Map(lines.map(line => [line.rootLineId, chainOf(line)])),
  };
}

/** Stores what a correction did to another order of the chain. */
export async function saveRelative(ctx: Context, family: Family, order: OrderRow, reason: string): Promise<void> {
  const [before, lines] = [family.linesAsStored(order.id), family.linesOf(order.id)];
  if (isDeepStrictEqual(before, lines)) return;
  if (order.stage === null) return void (await restateLines(ctx, order, lines));
  const live = lines.filter(isLive);
  const emptied = live.filter(line => line.qtyOrdered === 0n).map(line => line.id);
  await changeFollowUp(ctx, order, {before, lines: live, removing: new Set(emptied), reason});
}

/** Gives what has become short its remainder. It joins its order's follow-up, if that is not loaded yet. */
export async function saveNewRests(ctx: Context, family: Family, reason: string): Promise<void> {
  const rests = [...family.chains.values()].flatMap(chain => chain.newRests.map(rest => ({...rest, chain})));
  for (const order of family.orders) {
    const short = (wanted: boolean) =>
      rests
        .filter(rest => rest.line.orderId === order.id && rest.wanted === wanted)
        .map(({line, qty, chain}) => ({...line, qtyOrdered: qty, qtyDelivered: 0n, qtyBefore: chain.totals.delivered}));
    const facts = {
      at: new Date(order.deliveredAt ?? ctx.now),
      earlierShortfalls: BigInt(family.orders.filter(each => each.deliveredAt && each.id < order.id).length),
    };
    // As at the receipt, what a supplier is not to send leaves no record.
    if (order.type === 'sales') await closeUnwanted(ctx, order, short(false), facts);
    await carryShortfall(ctx, order, short(true), {...facts, joinFor: reason});
  }
}
