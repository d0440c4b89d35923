import {dayAfterVisit, DomainError, formatQty, groupedBy} from '@wdm/domain';
import type {GoodsBack, Undelivered, Van, VanClosing} from '@wdm/domain';
import type {AliasableExpression, InferResult} from 'kysely';
import type {Context} from '../../context';
import {inBatches, unindexed} from '../../db';
import {submissionInReview} from '../../modules/delivery';
import {isLive, linesOfOrders, type OrderLineRow} from '../../modules/orders';
import {vanDriver} from '../../modules/rounds';
import {getDay} from './day';
import {cashOnVans, goodsToComeBack, lastAttemptToday, missedToday, openReturns} from './homecoming';
import {openOnDay, readDrivers} from './layout';

/** An order whose signature is in review has left the van, and must not be promised for another day. */
async function undeliveredOrders(ctx: Context, driverId: string, van: Van | undefined): Promise<Undelivered[]> {
  const onVan = ctx.db
    .selectFrom('orders')
    .leftJoin('parties', 'parties.id', 'orders.partyId')
    .select(['orders.id', 'orders.code', 'orders.dueDate', 'parties.name', lastAttemptToday(ctx).as('reason')])
    .where(vanDriver, '=', driverId)
    .where(submissionInReview, 'is', null);
  // A van that is emptied of yesterday's goods before it leaves keeps today's orders.
  const dueToday = await onVan.where(openOnDay(ctx.today, ctx.today)).execute();
  const orders = [
    ...(await onVan.where(missedToday(ctx)).execute()),
    ...dueToday.filter(order => van?.state === 'on_the_road' || order.reason !== null),
  ];
  const lines: OrderLineRow[][] = [];
  const orderIds = orders.map(order => order.id);
  await inBatches(orderIds, async ids => lines.push(await linesOfOrders(ctx.db, ids)));
  const linesOf = groupedBy(lines.flat().filter(isLive), line => line.orderId);
  return orders.map(({id, code, dueDate, name, reason}) => ({
    id,
    code,
    partyName: name ?? '',
    reason,
    newDay: dueDate > ctx.today ? dueDate : dayAfterVisit(ctx.now, ctx.now, ctx.settings),
    goods: linesOf(id).flatMap(line =>
      line.qtyLoaded ? {id: line.id, name: line.name, unit: line.unit, qty: formatQty(line.qtyLoaded)} : [],
    ),
  }));
}

type Item = InferResult<ReturnType<typeof openReturns>>[number];

async function describeGoods(ctx: Context, items: AliasableExpression<Item>, driverId: string) {
  const rows = await ctx.db
    .selectFrom(items.as('item'))
    .leftJoin('order_lines as line', 'line.id', 'item.orderLineId')
    .leftJoin('orders', 'orders.id', 'line.orderId')
    .leftJoin('parties', 'parties.id', 'orders.partyId')
    .select(['item.id', 'item.qty', 'item.reason', 'line.name', 'line.unit'])
    .select(['orders.code as orderCode', 'parties.name as partyName'])
    .where(eb => unindexed(eb('item.driverId', '=', driverId)))
    .$narrowType<Record<'name' | 'unit' | 'orderCode' | 'partyName', string>>()
    .execute();
  return rows.sort((a, b) => (a.id < b.id ? -1 : 1)).map((row): GoodsBack => ({...row, qty: formatQty(row.qty)}));
}

export async function getVanClosing(ctx: Context, driverId: string): Promise<VanClosing> {
  const driver = (await readDrivers(ctx.db)).get(driverId);
  if (!driver) throw new DomainError('not_found');
  const [van] = (await getDay(ctx, ctx.today, driverId)).vans;
  return {
    driverName: driver.displayName,
    undelivered: await undeliveredOrders(ctx, driverId, van),
    inReview: van?.inReview ?? 0,
    goods: await describeGoods(ctx, goodsToComeBack(ctx.db), driverId),
    returns: await describeGoods(ctx, openReturns(ctx.db), driverId),
    cash: (await cashOnVans(ctx)).get(driverId) ?? null,
  };
}
