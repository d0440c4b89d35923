import {type Day, dayOf, DomainError, formatAmount, groupBy, isDelivered, isUnchecked, type Van} from '@wdm/domain';
import type {Context} from '../../context';
import {type Db, inBatches} from '../../db';
import type {FileResponse} from '../../fileResponse';
import {type Picking, type PickLine, print} from '../../modules/documents';
import {amountToCollect, customersWhoPayAtDoor} from '../doorMoney';
import {expectedQuantities} from '../shortages/shares';
import {getDay} from './day';

/** Twenty full days. */
const MAX_PRINTED_LINES = 30_000;

type PrintedVan = Pick<Van, 'driverName' | 'roundName'> & {day: Day; stops: {stop: number; orderIds: string[]}[]};

const placedSales = (db: Db, ids: string[]) =>
  db
    .selectFrom('orders')
    .innerJoin('parties', 'parties.id', 'orders.partyId')
    .innerJoin('orders as first', 'first.id', 'orders.rootOrderId')
    .select(['orders.id', 'orders.code', 'orders.type', 'orders.status', 'orders.placedAt', 'orders.qrToken'])
    .select(['orders.partyId', 'orders.dueDate', 'orders.note', 'orders.lineCount', 'first.code as firstCode'])
    .select(['parties.code as partyCode', 'parties.name', 'address', 'phone', 'deliveryInstructions'])
    .where('orders.id', 'in', ids)
    .execute()
    .then(orders => orders.filter(order => order.type === 'sales' && order.placedAt !== null));

type PrintedOrder = Awaited<ReturnType<typeof placedSales>>[number];

async function readOrders(db: Db, orderIds: readonly string[]): Promise<PrintedOrder[]> {
  const orders: PrintedOrder[] = [];
  await inBatches([...new Set(orderIds)], async ids => orders.push(...(await placedSales(db, ids))));
  return orders;
}

type LineToPick = PickLine & {id: string; orderId: string};

async function readLines(db: Db, orders: PrintedOrder[]): Promise<LineToPick[]> {
  if (orders.reduce((count, order) => count + Number(order.lineCount), 0) > MAX_PRINTED_LINES) {
    throw new DomainError('too_much_to_print', {limit: MAX_PRINTED_LINES});
  }
  const lines: LineToPick[] = [];
  const orderIds = orders.map(order => order.id);
  await inBatches(orderIds, async ids => {
    const rows = await db
      .selectFrom('order_lines as line')
      .innerJoin('products', 'products.id', 'line.productId')
      .select(['line.orderId', 'line.productId', 'line.sku', 'line.name', 'line.unit', 'shelf'])
      .select(['line.id', 'qtyOrdered', 'fixedShare'])
      .where('line.orderId', 'in', ids)
      .where('line.removedAt', 'is', null)
      .orderBy('line.position')
      .execute();
    const expectedOf = await expectedQuantities(db, rows);
    for (const row of rows) lines.push({qty: expectedOf(row), ...row});
  });
  return lines;
}

/** For each stop where the customer pays at the door, by its first order. */
async function amountsToCollect(
  ctx: Context,
  stops: PrintedOrder[][],
  toPick: LineToPick[],
): Promise<Map<string, string>> {
  const toLoad = new Map(toPick.map(line => [line.id, line.qty]));
  const prepaid = await customersWhoPayAtDoor(
    ctx,
    stops.flat().map(order => order.partyId),
  );
  const amounts = new Map<string, string>();
  for (const orders of stops) {
    const [first] = orders;
    if (!first || !prepaid.has(first.partyId)) continue;
    const due = await amountToCollect(
      ctx,
      orders.map(order => order.id),
      prepaid.get(first.partyId) ?? 0n,
      toLoad,
    );
    if (due > 0n) amounts.set(first.id, formatAmount(due, ctx.settings.currency));
  }
  return amounts;
}

async function gather(ctx: Context, vans: PrintedVan[], orders: PrintedOrder[], toPick: PrintedOrder[]) {
  const byId = new Map(orders.map(order => [order.id, order]));
  const lines = await readLines(ctx.db, toPick);
  const linesOf = groupBy(lines, line => line.orderId);
  const ordersAt = (orderIds: string[]) => orderIds.flatMap(id => byId.get(id) ?? []);
  const toCollect = await amountsToCollect(
    ctx,
    vans.flatMap(van => van.stops).map(stop => ordersAt(stop.orderIds)),
    lines,
  );
  const toStop = ({stop, orderIds}: PrintedVan['stops'][number]) => {
    const printed = ordersAt(orderIds);
    if (!printed[0]) return [];
    const {partyCode, name, address, phone, deliveryInstructions} = printed[0];
    return {
      number: stop,
      collect: toCollect.get(printed[0].id),
      party: {code: partyCode, name, address, phone, deliveryInstructions},
      orders: printed.map(({id, code, qrToken, dueDate, note, lineCount, firstCode}) => ({
        code,
        qrToken,
        dueDate,
        note,
        lineCount: Number(lineCount),
        remainderOf: firstCode === code ? null : firstCode,
        toPick: linesOf.get(id) ?? [],
      })),
    };
  };
  return vans
    .map(({day, driverName, roundName, stops}) => ({day, driverName, roundName, stops: stops.flatMap(toStop)}))
    .filter(van => van.stops.length > 0);
}

async function vansOn(ctx: Context, days: Day[], driverId?: string): Promise<PrintedVan[]> {
  const vans: PrintedVan[] = [];
  for (const day of [...new Set(days)].sort()) {
    for (const van of (await getDay(ctx, day, driverId)).vans) vans.push({...van, day});
  }
  return vans;
}

/** Totals and slips hold the unchecked orders, and the run sheet every unfinished one. */
async function printVans(ctx: Context, fileName: string, onVans: PrintedVan[], orders: PrintedOrder[]) {
  const open = orders.filter(order => !isDelivered(order));
  const vans = await gather(ctx, onVans, open, open.filter(isUnchecked));
  if (vans.length === 0) throw new DomainError('nothing_to_print');
  const picking: Picking = {business: ctx.settings, parts: ['totals', 'slips', 'runSheet'], vans};
  return print(ctx, fileName, {kind: 'picking', picking});
}

export async function getDayPapers(ctx: Context, day: Day, driverId?: string): Promise<FileResponse> {
  const vans = await vansOn(ctx, [day], driverId);
  const orderIds = vans.flatMap(van => van.stops).flatMap(stop => stop.orderIds);
  return printVans(ctx, `${driverId ? 'van' : 'day'}-${day}.pdf`, vans, await readOrders(ctx.db, orderIds));
}

export async function getOrderPapers(ctx: Context, orderIds: string[]): Promise<FileResponse> {
  const orders = await readOrders(ctx.db, orderIds);
  const days = orders.map(order => dayOf(order, ctx.today));
  return printVans(ctx, `orders-${ctx.today}.pdf`, await vansOn(ctx, days), orders);
}

/** Any placed sales order has a slip, checked or not. */
export async function getPickingSlip(ctx: Context, orderId: string): Promise<FileResponse> {
  const [order] = await readOrders(ctx.db, [orderId]);
  if (!order) throw new DomainError('order_not_found');
  const day = dayOf(order, ctx.today);
  const onNoVan = {day, driverName: null, roundName: null, stops: [{stop: 1, orderIds: [orderId]}]};
  const vans = (await gather(ctx, [...(await vansOn(ctx, [day])), onNoVan], [order], [order])).slice(0, 1);
  const picking: Picking = {business: ctx.settings, parts: ['slips'], vans};
  return print(ctx, `picking-slip-${order.code}.pdf`, {kind: 'picking', picking});
}
