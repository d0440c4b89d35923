import {DomainError, type OrderLineInput} from '@wdm/domain';
import type {Context} from '../context';
import {fileReceiptSlip} from '../modules/documents';
import {
  lineKey,
  liveLines,
  lockForStep,
  newLine,
  notifyAbout,
  partyAndDriver,
  priceLines,
  stepOrder,
  totalOf,
} from '../modules/orders';
import {creditHold, readParty} from './creditHold';

export async function amendOrder(ctx: Context, id: string, input: {lines: OrderLineInput[]; revision?: number}) {
  const before = await lockForStep(ctx, id, 'amend', input.revision);
  const party = await readParty(ctx.db, before.partyId);
  if (!party) throw new DomainError('wrong_party');
  const current = await liveLines(ctx.db, id);
  const unmatched = new Map(current.map(line => [lineKey(line), line]));

  const wanted = (await priceLines(ctx, party, input.lines, current)).map(content => {
    const fresh = newLine(ctx, content);
    const kept = unmatched.get(lineKey(content));
    unmatched.delete(lineKey(content));
    return kept ? {...kept, qtyOrdered: fresh.qtyOrdered, amount: fresh.amount} : fresh;
  });
  const removed = [...unmatched.values()].map(line => ({...line, removedAt: ctx.now.toISOString()}));

  // An approval covers the total that was approved, and a smaller order may now fit.
  const extra = totalOf(wanted) - before.total;
  const needsCreditCheck = extra > 0n || before.creditHeldAt !== null;
  const creditHeldAt = needsCreditCheck ? await creditHold(ctx, party, extra) : null;
  const order = await stepOrder(ctx, before, {action: 'amend', lines: [...wanted, ...removed], creditHeldAt});
  if (order.type === 'purchase') await fileReceiptSlip(ctx, order);
  await notifyAbout(ctx, order, partyAndDriver(order), 'lines_changed');
  return order;
}
