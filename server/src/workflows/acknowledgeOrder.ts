import type {Context} from '../context';
import {lockForStep, stepOrder} from '../modules/orders';
import {releaseCreditHold} from './creditHold';

export async function acknowledgeOrder(
  ctx: Context,
  id: string,
  input: {approveOverLimit?: boolean; revision?: number},
) {
  const placed = await lockForStep(ctx, id, 'acknowledge', input.revision);
  const approved = await releaseCreditHold(ctx, placed, input.approveOverLimit);
  return stepOrder(ctx, approved, {action: 'acknowledge', at: ctx.now.toISOString()});
}
