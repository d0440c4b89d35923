import {DomainError, isFollowUp, type Order, parseQty, type ReviewOutcome} from '@wdm/domain';
import type {Context} from '../context';
import type {JsonText} from '../jsonText';
import {releaseDoorPayments} from '../modules/billing';
import {contentOf, fileSignature, markReviewed, reportedTime, type SubmissionRow} from '../modules/delivery';
import {fileDeliveryNote} from '../modules/documents';
import {notify} from '../modules/notifications';
import {allLines, liveLines, noteOnOrder, type OrderRow, readOrder, stepOrder} from '../modules/orders';
import {keepLoaded} from '../modules/stock';
import {asOrder} from '../views/orders/getOrder';
import {notifyFormerDriver} from './assignOrder';
import {correctOrder} from './corrections/correctOrder';
import {completeDelivery, reconcileLines} from './deliver';
import {asSignedFor} from './signDelivery';

/** Puts the order back as the driver knew it: theirs, not stopped, and with the lines that were signed for. */
async function restoreOrder(ctx: Context, before: OrderRow, {driverId, ...submission}: SubmissionRow) {
  const present = await allLines(ctx.db, before.id);
  const {lines, input} = asSignedFor(ctx, present, contentOf(submission));
  const unchanged = new Set(present);
  // A correction has lowered the remainder, so the chain would deliver more than was ordered.
  const allowed = new Map(present.map(line => [line.id, line.qtyOrdered]));
  if (isFollowUp(before) && lines.some(line => line.qtyOrdered !== allowed.get(line.id)))
    throw new DomainError('over_delivery');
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

async function accept(ctx: Context, before: OrderRow, submission: SubmissionRow): Promise<JsonText<Order>> {
  const signature = await fileSignature(ctx, submission.signatureId);
  if (before.status === 'delivered') return asOrder(ctx, noteOnOrder(ctx, before, {kind: 'signature_filed'}));

  const {order, lines, input} = await restoreOrder(ctx, before, submission);
  return completeDelivery(ctx, order, reconcileLines(ctx, lines, input), signature, input);
}

/** Makes the delivery that stands say what this signature says, and gives it a delivery note to match. */
async function correctTo(ctx: Context, before: OrderRow, submission: SubmissionRow): Promise<OrderRow> {
  if (before.status !== 'delivered') throw new DomainError('nothing_to_correct');
  const {id: signatureId, signerName, signedAt, receivedAt} = await fileSignature(ctx, submission.signatureId);
  const live = new Set((await liveLines(ctx.db, before.id)).map(line => line.id));
  const signed = contentOf(submission).lines.filter(line => live.has(line.lineId) || parseQty(line.qtyDelivered) > 0n);
  const order = await correctOrder(ctx, before.id, {reason: 'other_signature', lines: signed});

  const unwanted = new Set(signed.filter(line => line.notWanted).map(line => line.lineId));
  const children = await ctx.db
    .selectFrom('orders')
    .select(['stage', 'dueDate'])
    .where('parentOrderId', '=', order.id)
    .execute();
  await fileDeliveryNote(ctx, {
    order,
    signatureId,
    signerName,
    signedAt: reportedTime(order, signedAt, new Date(receivedAt)).at,
    lines: (await liveLines(ctx.db, order.id)).map(line => ({
      ...line,
      qtyDelivered: line.qtyDelivered ?? 0n,
      notWanted: unwanted.has(line.id),
    })),
    remainderDueDate: children.find(child => child.stage !== null)?.dueDate ?? null,
  });
  return order;
}

export async function reviewSubmission(ctx: Context, id: string, outcome: ReviewOutcome): Promise<JsonText<Order>> {
  const submission = await markReviewed(ctx, id, outcome);

  const order = await readOrder(ctx.db, submission.orderId);
  // The notice has no order behind it, since the driver may no longer open that.
  const params = {code: order.code, context: outcome};
  await notify(ctx, {to: {userIds: [submission.driverId]}, kind: 'delivery_reviewed', params, orderId: null});
  const reviewed = await (outcome === 'accepted'
    ? accept(ctx, order, submission)
    : asOrder(ctx, outcome === 'corrected' ? correctTo(ctx, order, submission) : noteOnOrder(ctx, order)));
  await releaseDoorPayments(ctx, order.partyId, id);
  return reviewed;
}
