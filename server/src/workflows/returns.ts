import {DomainError, formatQty, netOf, pairWithEntries, parseQty, type ReturnInput} from '@wdm/domain';
import type {Context} from '../context';
import {issueCreditNote} from '../modules/billing';
import {insertOutstanding, type OutstandingRow, reportedTime, storeSignature} from '../modules/delivery';
import {
  assertStep,
  attachSignature,
  chainTotals,
  goodsOf,
  insertOrder,
  liveLines,
  lockOrder,
  newLine,
  notifyAbout,
  type OrderRow,
  readOrder,
  resolveReturnLines,
} from '../modules/orders';
import type {Movement} from '../modules/stock';
import {type LineCount, receiptOf} from './receive';
import {bookStock} from './stockArrivals';

async function returnedLines(ctx: Context, orderId: string, entries: ReturnInput['lines']) {
  const picked = new Set(entries.map(entry => entry.lineId));
  const lines = (await liveLines(ctx.db, orderId)).filter(line => picked.has(line.id));
  const totalsOf = await chainTotals(ctx.db, lines);
  return pairWithEntries(lines, entries).map(([line, {qty, reason}]) => {
    const {delivered, returned} = totalsOf(line);
    const qtyOrdered = parseQty(qty);
    if (qtyOrdered > delivered - returned) {
      throw new DomainError('return_too_large', {qty: formatQty(delivered - returned), product: line.name});
    }
    const amount = netOf({qty: qtyOrdered, qtyBefore: returned, unitPrice: line.unitPrice}, ctx.settings.currency);
    return newLine(ctx, {...goodsOf(line), qtyOrdered, amount, reason});
  });
}

export async function createReturn(ctx: Context, id: string, input: ReturnInput): Promise<OrderRow> {
  const delivered = await lockOrder(ctx, id);
  assertStep(ctx, delivered, 'return');
  const entryId = input.entryId ?? null;
  const sameEntry = ctx.db
    .selectFrom('orders')
    .selectAll()
    .where('entryId', '=', entryId)
    .where('parentOrderId', '=', id);
  const earlier = entryId === null ? undefined : await sameEntry.executeTakeFirst();
  if (earlier) return earlier;

  const lines = await returnedLines(ctx, id, input.lines);
  const {at} = reportedTime(delivered, input.at, ctx.now);
  const entry = {id: entryId, at: at.toISOString()};
  const order = await insertOrder(
    ctx,
    {type: 'return', partyId: delivered.partyId, parent: delivered, entry, dueDate: ctx.today},
    lines,
  );
  await insertOutstanding(
    ctx,
    order,
    at,
    lines.map(line => [line, {kind: 'returned', qty: line.qtyOrdered, amount: line.amount, reason: line.reason}]),
  );
  await notifyAbout(ctx, order, {managers: true}, 'return_created');
  if (!input.signature) return order;

  const {signerName, image} = input.signature;
  const signing = {signerName, signedAt: input.at ?? at.toISOString(), image: Buffer.from(image, 'base64')};
  return attachSignature(ctx, order, (await storeSignature(ctx, order, signing, 'filed')).id);
}

export const restockOf = (order: OrderRow, goods: LineCount, value: bigint): Movement => ({
  ...receiptOf(order, goods, value),
  kind: 'restock',
});

export async function resolveReturn(
  ctx: Context,
  returned: OutstandingRow,
  outcome: 'restock' | 'write_off' | 'reject',
) {
  const before = await readOrder(ctx.db, returned.orderId);
  const lines = await liveLines(ctx.db, before.id);
  const line = lines.find(each => each.id === returned.orderLineId);
  if (!line || before.parentOrderId === null) throw new Error(`Return ${before.code} has lost its line or its order`);

  const qty = outcome === 'reject' ? 0n : line.qtyOrdered;
  const {credited} = (await chainTotals(ctx.db, [line]))(line);
  const credit = {...line, qty, qtyBefore: credited};
  const amount = netOf(credit, ctx.settings.currency);
  Object.assign(line, {qtyCredited: qty, amount});
  const order = await resolveReturnLines(ctx, before, lines);
  if (outcome === 'reject') return;

  if (outcome === 'restock') await bookStock(ctx, [restockOf(order, {line, qty}, amount)]);
  await issueCreditNote(ctx, {order, invoicedOrderId: before.parentOrderId, lines: [credit]});
}
