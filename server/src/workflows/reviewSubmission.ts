import type {Order} from '@wdm/domain';
import type {Context} from '../context';
import {contentOf, fileSignature, markReviewed, type SubmissionRow} from '../modules/delivery';
import {
  allLines,
  changeOrder,
  type EventInput,
  isLive,
  nextRevision,
  type OrderLineRow,
  type OrderRow,
  readOrder,
  saveLines,
  summariseLines,
} from '../modules/orders';
import {asOrder} from '../views/orders/getOrder';
import {notifyFormerDriver} from './assignOrder';
import {completeDelivery, reconcileLines} from './deliver';
import {linesSignedFor} from './signDelivery';
import {voidVanItems} from './vanItems';

/** Puts the order back as the driver knew it: theirs, not stopped, and with the lines that were signed for. */
async function restoreOrder(ctx: Context, before: OrderRow, driverId: string, signedFor: OrderLineRow[]) {
  const lines = signedFor.map(line => ({...line, removedAt: null}));
  await saveLines(ctx.db, lines, ['removedAt']);
  await voidVanItems(ctx, before, lines);

  const events: EventInput[] = [];
  if (before.stoppedAt !== null) events.push({kind: 'resumed'});
  if (!signedFor.every(isLive)) events.push({kind: 'lines_changed'});
  if (before.driverId !== driverId) {
    events.push({kind: 'driver_changed'});
    await notifyFormerDriver(ctx, before);
  }
  const changes = {driverId, stoppedAt: null, stopCause: null, ...summariseLines(ctx, lines), ...nextRevision(before)};
  return {order: await changeOrder(ctx, before, changes, events), lines};
}

async function accept(ctx: Context, before: OrderRow, submission: SubmissionRow): Promise<Order> {
  const signature = await fileSignature(ctx, submission.signatureId);
  if (before.status === 'delivered') return asOrder(ctx, changeOrder(ctx, before, {}, [{kind: 'signature_filed'}]));

  const input = contentOf(submission);
  const signedFor = linesSignedFor(await allLines(ctx.db, before.id), input);
  const {order, lines} = await restoreOrder(ctx, before, submission.driverId, signedFor);
  return completeDelivery(ctx, order, reconcileLines(ctx, lines, input), signature, input);
}

export async function reviewSubmission(ctx: Context, id: string, outcome: 'accepted' | 'dismissed'): Promise<Order> {
  const submission = await markReviewed(ctx, id, outcome);

  const order = await readOrder(ctx.db, submission.orderId);
  if (outcome === 'accepted') return accept(ctx, order, submission);
  return asOrder(ctx, changeOrder(ctx, order, {}, []));
}
