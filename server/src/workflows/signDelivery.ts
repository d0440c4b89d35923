import {canDo, DomainError, type Order, type SignedDeliveryInput, type Submission} from '@wdm/domain';
import type {Context} from '../context';
import {isSubmitted, keepSubmission, storeSignature} from '../modules/delivery';
import {
  allLines,
  isLive,
  isStale,
  liveLines,
  lockOrder,
  notifyAbout,
  type OrderLineRow,
  type OrderRow,
} from '../modules/orders';
import {completeDelivery, reconcileLines} from './deliver';

type SignedDelivery = SignedDeliveryInput & {image: Buffer | undefined};

/** The lines that the driver signed against: those on the order now, and any of theirs since taken off. */
export function linesSignedFor(lines: readonly OrderLineRow[], input: SignedDeliveryInput): OrderLineRow[] {
  const sent = new Set(input.lines.map(entry => entry.lineId));
  return lines.filter(line => isLive(line) || sent.has(line.id));
}

function conflictWith(order: OrderRow, driverId: string, revision: number | undefined): Submission['cause'] | null {
  if (order.status === 'delivered') return 'already_delivered';
  if (order.stoppedAt !== null) return 'stopped';
  if (order.driverId !== driverId) return 'reassigned';
  return isStale(order, revision) || !canDo('deliver', order, 'driver') ? 'lines_changed' : null;
}

async function keepForReview(
  ctx: Context,
  order: OrderRow,
  driverId: string,
  {image, ...input}: SignedDelivery,
  cause: Submission['cause'],
): Promise<void> {
  const key = {orderId: order.id, driverId, entryKey: ctx.idempotencyKey ?? input.signedAt};
  if (await isSubmitted(ctx.db, key)) return;

  // Only what could be accepted is kept. Another driver's delivery may have brought back lines that this one never saw.
  const lines = linesSignedFor(await allLines(ctx.db, order.id), input);
  const sent = new Set(input.lines.map(entry => entry.lineId));
  reconcileLines(ctx, cause === 'already_delivered' ? lines.filter(line => sent.has(line.id)) : lines, input);

  const signature = await storeSignature(ctx, order, {...input, image}, 'for_review');
  await keepSubmission(ctx.db, {...key, signatureId: signature.id, cause}, input);
  await notifyAbout(ctx, order, {managers: true}, 'delivery_to_review');
}

/** A conflict is returned and not thrown, so that the submission kept for the manager is committed. */
export async function signDelivery(ctx: Context, id: string, input: SignedDelivery): Promise<Order | DomainError> {
  const order = await lockOrder(ctx, id);
  if (order.type !== 'sales') throw new DomainError('order_changed');
  const cause = conflictWith(order, ctx.user.id, input.revision);
  if (cause) {
    await keepForReview(ctx, order, ctx.user.id, input, cause);
    return new DomainError('delivery_conflict');
  }
  const reconciled = reconcileLines(ctx, await liveLines(ctx.db, id), input);
  return completeDelivery(ctx, order, reconciled, await storeSignature(ctx, order, input, 'filed'), input);
}

export async function submitForDriver(
  ctx: Context,
  id: string,
  {driverId, ...input}: SignedDelivery & {driverId: string},
) {
  const order = await lockOrder(ctx, id, {driverId, partyId: ''});
  if (order.type !== 'sales') throw new DomainError('order_changed');
  await keepForReview(ctx, order, driverId, input, conflictWith(order, driverId, input.revision) ?? 'sent_by_manager');
}
