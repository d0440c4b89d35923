import {
  bookedTime,
  DomainError,
  groupBy,
  parsePrice,
  returnInput,
  routes,
  SHORTFALL_REASONS,
  type UnbookedWork,
  type UnbookedWorkInput,
  type WorkGoods,
} from '@wdm/domain';
import type {Context} from '../context';
import {latestRestore} from '../db';
import {bookDoorPayment, requireCustomer} from '../modules/billing';
import {storeSignature} from '../modules/delivery';
import {notify} from '../modules/notifications';
import {liveLines, lockOrder, type OrderLineRow, type OrderRow} from '../modules/orders';
import {
  insertUnbookedWork,
  settleUnbookedWork,
  type UnbookedWorkRow,
  type WorkContent,
  workOf,
} from '../modules/unbookedWork';
import {giveToDriver} from './assignOrder';
import {checkOrder} from './checkOrder';
import {completeDelivery, reconcileLines} from './deliver';
import {createOrder} from './placeOrder';
import {createReturn} from './returns';

export async function keepUnbookedWork(ctx: Context, input: UnbookedWorkInput): Promise<{createdAt: string}> {
  if (!(await latestRestore(ctx.db))) throw new DomainError('never_restored');
  const named = ctx.user.role === 'manager' ? input.driverId : undefined;
  // The backup may be older than the driver's account.
  const driver = named && (await ctx.db.selectFrom('users').select('id').where('id', '=', named).executeTakeFirst());
  if (await insertUnbookedWork(ctx, {...input, driverId: (driver || ctx.user).id})) {
    const params = {code: input.orderCode, party: input.partyName};
    await notify(ctx, {to: {managers: true}, kind: 'work_not_booked', params, orderId: null});
  }
  return {createdAt: ctx.now.toISOString()};
}

/** Finds each of the goods its own line of the order, at the same price if there is one. */
function byLine(lines: readonly OrderLineRow[], goods: readonly WorkGoods[]): Map<string, WorkGoods> {
  const free = new Map<string | undefined, OrderLineRow[]>(groupBy(lines, line => line.productId));
  return new Map(
    goods.map(each => {
      const candidates = free.get(each.productId) ?? [];
      const samePrice = candidates.findIndex(line => line.unitPrice === parsePrice(each.unitPrice ?? '0'));
      const [line] = candidates.splice(Math.max(samePrice, 0), 1);
      if (!line) throw new DomainError('not_on_order', {product: each.name});
      return [line.id, each];
    }),
  );
}

async function lockCustomersOrder(ctx: Context, id: string, work: WorkContent): Promise<OrderRow> {
  const order = await lockOrder(ctx, id);
  if (order.type !== 'sales' || order.partyId !== work.partyId) throw new DomainError('order_not_found');
  return order;
}

const placeAgain = (ctx: Context, {partyId, goods}: WorkContent): Promise<OrderRow> =>
  createOrder(ctx, {
    partyId,
    lines: goods.map(({productId = '', qty, qtyOrdered = qty, unitPrice}) => ({productId, qty: qtyOrdered, unitPrice})),
  });

/** Takes the order through whichever of placing, loading and assigning the restore lost, and then delivers it. */
async function bookDelivery(ctx: Context, row: UnbookedWorkRow, orderId: string | undefined): Promise<string> {
  const work = workOf(row);
  let order = await (orderId ? lockCustomersOrder(ctx, orderId, work) : placeAgain(ctx, work));
  if (order.stage === null) throw new DomainError('order_changed');
  const unloaded = await liveLines(ctx.db, order.id);
  const goodsOf = byLine(unloaded, work.goods);
  const lines = unloaded.map(({id}) => {
    const {qty = '0', reason, notWanted} = goodsOf.get(id) ?? {};
    return {lineId: id, qtyDelivered: qty, reason: SHORTFALL_REASONS.find(known => known === reason), notWanted};
  });
  if (order.stage === 'to_check') {
    // What else was loaded is not known, so it counts as never having left the shelf.
    const counts = lines.map(({lineId, qtyDelivered}) => ({lineId, qtyCounted: qtyDelivered}));
    order = await checkOrder(ctx, order.id, routes.checkOrder.body.parse({lines: counts, approveOverLimit: true}));
  }
  if (order.driverId !== row.driverId) order = await giveToDriver(ctx, order, row.driverId);

  const input = {signerName: row.signerName ?? '', signedAt: work.at, lines};
  const reconciled = reconcileLines(ctx, await liveLines(ctx.db, order.id), input);
  const signature = await storeSignature(ctx, order, {...input, image: row.image ?? undefined}, 'filed');
  await completeDelivery(ctx, order, reconciled, signature, input);
  return order.id;
}

async function bookReturn(ctx: Context, row: UnbookedWorkRow, orderId = ''): Promise<string> {
  const work = workOf(row);
  const {entryId, signerName, image} = row;
  await lockCustomersOrder(ctx, orderId, work);
  const goodsOf = byLine(await liveLines(ctx.db, orderId), work.goods);
  const lines = [...goodsOf].map(([lineId, {qty, reason}]) => ({lineId, qty, reason}));
  const signature = signerName && image ? {signerName, image: image.toString('base64')} : undefined;
  return (await createReturn(ctx, orderId, returnInput.parse({lines, at: work.at, entryId, signature}))).id;
}

/** Money stands without its order. */
async function bookPayment(ctx: Context, row: UnbookedWorkRow, orderId: string | null = null): Promise<string | null> {
  const work = workOf(row);
  const {partyId = '', payment} = work;
  if (!payment) throw new DomainError('wrong_outcome');
  if (orderId) await lockCustomersOrder(ctx, orderId, work);
  else await requireCustomer(ctx.db, partyId);
  const restore = await latestRestore(ctx.db);
  const takenAt = bookedTime(new Date(work.at), new Date(row.receivedAt), new Date(restore?.backupAt ?? 0)).at;
  await bookDoorPayment(ctx, {...payment, partyId, orderId, driverId: row.driverId, entryId: row.entryId, takenAt});
  return orderId;
}

export function reviewUnbookedWork(
  ctx: Context,
  id: string,
  {outcome, orderId}: {outcome: UnbookedWork['outcome']; orderId?: string},
): Promise<void> {
  const book = (row: UnbookedWorkRow) =>
    ({delivery: bookDelivery, return: bookReturn, payment: bookPayment})[workOf(row).kind](ctx, row, orderId);
  return settleUnbookedWork(ctx, id, outcome === 'booked' ? book : null);
}
