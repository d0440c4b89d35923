import type {Order} from '@wdm/domain';
import type {Context} from '../context';
import {contentOf, fileSignature, markReviewed, type SubmissionRow} from '../modules/delivery';
import {allLines, isLive, noteOnOrder, type OrderLineRow, type OrderRow, readOrder, stepOrder} from '../modules/orders';
import {keepLoaded} from '../modules/stock';
import {asOrder} from '../views/orders/getOrder';
import {notifyFormerDriver} from './assignOrder';
import {completeDelivery, reconcileLines} from './deliver';
import {linesSignedFor} from './signDelivery';

/** Puts the order back as the driver knew it: theirs, not stopped, and with the lines that were signed for. */
async function restoreOrder(ctx: Context, before: OrderRow, driverId: string, signedFor: OrderLineRow[]) {
  const lines = signedFor.map(line => ({...line, removedAt: null}));
  await keepLoaded(ctx, lines);
  let order = before;
  if (order.stoppedAt !== null) order = await stepOrder(ctx, order, {action: 'resume'});
  if (!signedFor.every(isLive)) order = await stepOrder(ctx, order, {action: 'amend', lines});
  if (order.driverId !== driverId) {
    await notifyFormerDriver(ctx, order);
    order = await stepOrder(ctx, order, {action: 'assign', driverId});
  }
  return {order, lines};
}

async function accept(ctx: Context, before: OrderRow, submission: SubmissionRow): Promise<Order> {
  const signature = await fileSignature(ctx, submission.signatureId);
  if (before.status === 'delivered') return asOrder(ctx, noteOnOrder(ctx, before, {kind: 'signature_filed'}));

  const input = contentOf(submission);
  const signedFor = linesSignedFor(await allLines(ctx.db, before.id), input);
  const {order, lines} = await restoreOrder(ctx, before, submission.driverId, signedFor);
  return completeDelivery(ctx, order, reconcileLines(ctx, lines, input), signature, input);
}

export async function reviewSubmission(ctx: Context, id: string, outcome: 'accepted' | 'dismissed'): Promise<Order> {
  const submission = await markReviewed(ctx, id, outcome);

  const order = await readOrder(ctx.db, submission.orderId);
  if (outcome === 'accepted') return accept(ctx, order, submission);
  return asOrder(ctx, noteOnOrder(ctx, order));
}
