import type {Context} from '../context';
import {assertStep, lockOrder, stepOrder} from '../modules/orders';
import {releaseCreditHold} from './creditHold';

export async function acknowledgeOrder(
  ctx: Context,
  id: string,
  input: {approveOverLimit?: boolean; revision?: number},
) {
  const order = await lockOrder(ctx, id);
  // An order that was acknowledged, and then raised past the limit, needs only that approved.
  const onlyCredit = order.status === 'acknowledged' && order.creditHeldAt !== null;
  assertStep(ctx, order, onlyCredit ? 'approveCredit' : 'acknowledge', input.revision);
  const approved = await releaseCreditHold(ctx, order, input.approveOverLimit);
  return onlyCredit ? approved : stepOrder(ctx, approved, {action: 'acknowledge', at: ctx.now.toISOString()});
}
