import {netOf, stillOwed} from '@wdm/domain';
import type {Context} from '../context';
import {insertOutstanding, type SettledLine} from '../modules/delivery';
import {notifyAbout, type OrderRow} from '../modules/orders';

/** What the customer does not want is a remainder like any other, closed at once and on no follow-up. */
export async function closeUnwanted(
  ctx: Context,
  order: OrderRow,
  short: readonly SettledLine[],
  {at, earlierShortfalls}: {at: Date; earlierShortfalls: bigint},
): Promise<void> {
  if (short.length === 0) return;
  const remainderOf = (line: SettledLine) => ({
    kind: 'remainder_next_day' as const,
    qty: stillOwed(line).qty,
    amount: netOf(stillOwed(line), ctx.settings.currency),
    reason: line.shortfallReason ?? null,
    shortfallNumber: earlierShortfalls + 1n,
  });
  await insertOutstanding(
    ctx,
    order,
    at,
    short.map(line => [line, remainderOf(line)]),
    'not_wanted',
  );
  await notifyAbout(ctx, order, {managers: true}, 'shortfall', {context: 'not_wanted'});
}
