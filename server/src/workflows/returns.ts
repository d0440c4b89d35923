import {
  DomainError,
  formatQty,
  netOf,
  pairWithEntries,
  parseQty,
  type ReturnInput,
  type ReturnResolution,
} from '@wdm/domain';
import type {Context} from '../context';
import {issueCreditNote} from '../modules/billing';
import {insertOutstanding, reportedTime, resolveReturned, storeSignature} from '../modules/delivery';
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

/** Whatever of these lines is restocked or written off is credited on one note. */
export async function resolveReturn(
  ctx: Context,
  id: string,
  {lines: decisions, reason}: ReturnResolution,
): Promise<OrderRow> {
  const before = await lockOrder(ctx, id);
  if (before.type !== 'return' || before.parentOrderId === null) throw new DomainError('wrong_outcome');
  const lines = await liveLines(ctx.db, id);
  const picked = new Set(decisions.map(decision => decision.lineId));
  const decided = pairWithEntries(
    lines.filter(line => picked.has(line.id)),
    decisions,
  );
  await resolveReturned(ctx, decisions, reason);

  const totalsOf = await chainTotals(
    ctx.db,
    decided.map(([line]) => line),
  );
  const credits = decided.map(([line, {outcome}]) => {
    const qty = outcome === 'reject' ? 0n : line.qtyOrdered;
    const credit = {...line, qty, qtyBefore: totalsOf(line).credited};
    Object.assign(line, {qtyCredited: qty, amount: netOf(credit, ctx.settings.currency)});
    return {line, qty, outcome, credit};
  });
  const order = await resolveReturnLines(ctx, before, lines);

  const restocked = credits.filter(({outcome}) => outcome === 'restock');
  if (restocked.length > 0)
    await bookStock(
      ctx,
      restocked.map(goods => restockOf(order, goods, goods.line.amount)),
    );
  const credited = credits.flatMap(({qty, credit}) => (qty > 0n ? credit : []));
  if (credited.length > 0) await issueCreditNote(ctx, {order, invoicedOrderId: before.parentOrderId, lines: credited});
  return order;
}
