import {DomainError, pairWithEntries, parseQty} from '@wdm/domain';
import type {Context} from '../context';
import {isActiveDriver} from '../modules/accounts';
import {
  announceWhatFollows,
  comingOf,
  liveLines,
  lockForStep,
  type OrderRow,
  stepOrder,
  weighLines,
} from '../modules/orders';
import {plannedDriverOf} from '../modules/rounds';
import {loadGoods} from '../modules/stock';
import {giveToDriver} from './assignOrder';
import {releaseCreditHold} from './creditHold';
import {type CheckInput, type LineCount, receive} from './receive';

async function load(ctx: Context, before: OrderRow, counts: readonly LineCount[]): Promise<OrderRow> {
  const lines = counts.map(({line, qty}) => Object.assign({}, line, {qtyLoaded: qty}));
  const driverId = await plannedDriverOf(ctx.db, before.id);
  const checked = await stepOrder(ctx, before, {action: 'check', at: ctx.now.toISOString(), lines});
  const order =
    driverId !== null && (await isActiveDriver(ctx.db, driverId))
      ? await giveToDriver(ctx, checked, driverId)
      : checked;
  await loadGoods(ctx, counts);
  await announceWhatFollows(
    ctx,
    order,
    counts.flatMap(({line, qty}) => (qty === comingOf(line) ? [] : [[line, {...line, qtyLoaded: qty}]])),
  );
  return order;
}

export async function checkOrder(ctx: Context, id: string, input: CheckInput): Promise<OrderRow> {
  const unchecked = await lockForStep(ctx, id, 'check', input.revision);
  const entries = pairWithEntries(await liveLines(ctx.db, id), input.lines);
  const counts = await weighLines(
    ctx,
    entries.map(([line, entry]) => ({line, entry, qty: parseQty(entry.qtyCounted)})),
  );
  const order = await releaseCreditHold(ctx, unchecked, input.approveOverLimit);
  if (order.type === 'purchase') return receive(ctx, order, counts, input);
  if (input.extraLines?.length || input.lines.some(line => line.unitPrice ?? line.qtyRejected))
    throw new DomainError('receipt_only');
  return load(ctx, order, counts);
}
