import type {Order} from '@wdm/domain';
import type {Context} from '../context';
import {contentOf, fileSignature, markReviewed, type SubmissionRow} from '../modules/delivery';
import {notify} from '../modules/notifications';
import {allLines, noteOnOrder, type OrderRow, readOrder, stepOrder} from '../modules/orders';
import {keepLoaded} from '../modules/stock';
import {asOrder} from '../views/orders/getOrder';
import {notifyFormerDriver} from './assignOrder';
import {completeDelivery, reconcileLines} from './deliver';
import {asSignedFor} from './signDelivery';

/** Puts the order back as the driver knew it: theirs, not stopped, and with the lines that were signed for. */
async function restoreOrder(ctx: Context, before: OrderRow, {driverId, ...submission}: SubmissionRow) {
  const present = await allLines(ctx.db, before.id);
  const {lines, input} = asSignedFor(ctx, present, contentOf(submission));
  const unchanged = new Set(present);
  await keepLoaded(ctx, lines);
  let order = before;
  if (order.stoppedAt !== null) order = await stepOrder(ctx, order, {action: 'resume'});
  if (!lines.every(line => unchanged.has(line))) order = await stepOrder(ctx, order, {action: 'amend', lines});
  if (order.driverId !== driverId) {
    await notifyFormerDriver(ctx, order);
    order = await stepOrder(ctx, order, {action: 'assign', driverId});
  }
  return {order, lines, input};
}

async function accept(ctx: Context, before: OrderRow, submission: SubmissionRow): Promise<Order> {
  const signature = await fileSignature(ctx, submission.signatureId);
  if (before.status === 'delivered') return asOrder(ctx, noteOnOrder(ctx, before, {kind: 'signature_filed'}));

  const {order, lines, input} = await restoreOrder(ctx, before, submission);
  return completeDelivery(ctx, order, reconcileLines(ctx, lines, input), signature, input);
}

export async function reviewSubmission(ctx: Context, id: string, outcome: 'accepted' | 'dismissed'): Promise<Order> {
  const submission = await markReviewed(ctx, id, outcome);

  const order = await readOrder(ctx.db, submission.orderId);
  // The notice has no order behind it, since the driver may no longer open that.
  const params = {code: order.code, context: outcome};
  await notify(ctx, {to: {userIds: [submission.driverId]}, kind: 'delivery_reviewed', params, orderId: null});
  if (outcome === 'accepted') return accept(ctx, order, submission);
  return asOrder(ctx, noteOnOrder(ctx, order));
}
