import {type Corrections, DomainError, formatQty} from '@wdm/domain';
import type {Context} from '../../context';
import {type OutstandingRow, readOutstanding, restateOutstanding} from '../../modules/delivery';
import {liveLines, lockChain, readOrder} from '../../modules/orders';
import {resolveOutstanding} from '../resolveOutstanding';
import {createReturn, restockOf} from '../returns';
import {bookStock} from '../stockArrivals';
import {noteOutcome} from './noteOutcome';

/** The rejected return stands. Its goods come back on a new one, once, under the cap as it is now. */
async function returnAgain(ctx: Context, item: OutstandingRow): Promise<OutstandingRow> {
  const deliveredId = (await readOrder(ctx.db, item.orderId)).parentOrderId ?? '';
  const lines = (await liveLines(ctx.db, deliveredId))
    .filter(line => line.rootLineId === item.rootLineId)
    .map(line => ({lineId: line.id, qty: formatQty(item.qty), reason: item.reason ?? ''}));
  const {id} = await createReturn(ctx, deliveredId, {lines, at: item.createdAt, entryId: `again-${item.id}`});
  return ctx.db.selectFrom('outstanding').selectAll().where('orderId', '=', id).executeTakeFirstOrThrow();
}

/** Gives the id of the returned goods as they stand. */
export async function correctReturned(
  ctx: Context,
  id: string,
  {outcome, reason}: Corrections['returned'],
): Promise<string> {
  await lockChain(ctx.db, (await readOutstanding(ctx.db, id)).orderId);
  const item = await readOutstanding(ctx.db, id);
  if (item.kind !== 'returned' || item.outcome === null) throw new DomainError('nothing_to_correct');
  if (item.outcome === outcome) return id;
  if (outcome === 'reject') throw new DomainError('already_credited');

  if (item.outcome === 'reject') {
    const again = await returnAgain(ctx, item);
    if (again.outcome !== null) return correctReturned(ctx, again.id, {outcome, reason});
    await noteOutcome(ctx, item, {from: item.outcome, to: outcome}, reason);
    await resolveOutstanding(ctx, again.id, {outcome, reason});
    return again.id;
  }

  await noteOutcome(ctx, item, {from: item.outcome, to: outcome}, reason);
  await restateOutstanding(ctx.db, [{...item, outcome}]);
  const order = await readOrder(ctx.db, item.orderId);
  const sign = outcome === 'restock' ? 1n : -1n;
  const lines = (await liveLines(ctx.db, order.id)).filter(line => line.id === item.orderLineId);
  await bookStock(
    ctx,
    lines.map(line => ({
      ...restockOf(order, {line, qty: sign * item.qty}, sign * line.amount),
      at: item.resolvedAt ?? undefined,
      reason,
    })),
  );
  return id;
}
