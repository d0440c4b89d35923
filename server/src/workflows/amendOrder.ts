import {DomainError, groupedBy, type OrderLineInput} from '@wdm/domain';
import type {Context} from '../context';
import {fileReceiptSlip} from '../modules/documents';
import {
  lineKey,
  liveLines,
  lockForStep,
  type LooseLine,
  newLine,
  notifyAbout,
  type OrderLineRow,
  partyAndDriver,
  priceLines,
  stepOrder,
  totalOf,
} from '../modules/orders';
import {creditHold, readParty} from './creditHold';

/** A line stays the same line when its quantity or its price changes, so that a count in progress still belongs to it. */
function keepingLines(current: readonly OrderLineRow[], fresh: readonly LooseLine[]): LooseLine[] {
  const freshKeys = new Set(fresh.map(lineKey));
  const atSamePrice = new Map(current.map(line => [lineKey(line), line]));
  const repriced = groupedBy(
    current.filter(line => !freshKeys.has(lineKey(line))),
    line => line.productId,
  );
  return fresh.map(line => {
    const {qtyOrdered, amount, unitPrice, priceOverriddenAt} = line;
    const same = atSamePrice.get(lineKey(line));
    if (same) return {...same, qtyOrdered, amount};
    const other = repriced(line.productId).shift();
    return other ? {...other, qtyOrdered, amount, unitPrice, priceOverriddenAt} : line;
  });
}

export async function amendOrder(ctx: Context, id: string, input: {lines: OrderLineInput[]; revision?: number}) {
  const before = await lockForStep(ctx, id, 'amend', input.revision);
  const party = await readParty(ctx.db, before.partyId);
  if (!party) throw new DomainError('wrong_party');
  const current = await liveLines(ctx.db, id);
  const fresh = (await priceLines(ctx, party, input.lines, current)).map(content => newLine(ctx, content));
  const wanted = keepingLines(current, fresh);
  const keptIds = new Set(wanted.map(line => line.id));
  const removed = current
    .filter(line => !keptIds.has(line.id))
    .map(line => ({...line, removedAt: ctx.now.toISOString()}));

  // An approval covers the total that was approved, and a smaller order may now fit.
  const extra = totalOf(wanted) - before.total;
  const needsCreditCheck = extra > 0n || before.creditHeldAt !== null;
  const creditHeldAt = needsCreditCheck ? await creditHold(ctx, party, extra) : null;
  const order = await stepOrder(ctx, before, {action: 'amend', lines: [...wanted, ...removed], creditHeldAt});
  if (order.type === 'purchase') await fileReceiptSlip(ctx, order);
  await notifyAbout(ctx, order, partyAndDriver(order), 'lines_changed');
  return order;
}
