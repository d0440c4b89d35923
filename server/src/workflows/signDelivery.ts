import {
  canDo,
  DomainError,
  max,
  netOf,
  type Order,
  parseQty,
  type SignedDeliveryInput,
  type Submission,
} from '@wdm/domain';
import type {Context} from '../context';
import type {JsonText} from '../jsonText';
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

/**
 * The order as it must be for a signature against older lines to stand. A line since taken off comes back, one since
 * lowered goes back up to what was signed for, and one since added was not delivered.
 */
export function asSignedFor({settings}: Context, all: readonly OrderLineRow[], signed: SignedDeliveryInput) {
  const delivered = new Map(signed.lines.map(entry => [entry.lineId, parseQty(entry.qtyDelivered)]));
  const lines = all
    .filter(line => isLive(line) || delivered.has(line.id))
    .map(line => {
      const qty = max(line.qtyOrdered, delivered.get(line.id) ?? 0n);
      if (isLive(line) && qty === line.qtyOrdered) return line;
      // A follow-up's chain still adds up to what was owed, as with weighed goods.
      const qtyRequested =
        line.qtyRequested ?? (line.id === line.rootLineId || qty === line.qtyOrdered ? null : line.qtyOrdered);
      return {
        ...line,
        removedAt: null,
        qtyRequested,
        qtyOrdered: qty,
        amount: netOf({...line, qty}, settings.currency),
      };
    });
  const unseen = lines.filter(line => !delivered.has(line.id)).map(line => ({lineId: line.id, qtyDelivered: '0'}));
  return {lines, input: {...signed, lines: [...signed.lines, ...unseen]}};
}

/** The events that leave an order's revision as it is. */
const UNREVISING = ['status', 'date_changed', 'driver_accepted', 'attempt_failed', 'credit_approved'] as const;

/** Whether all that happened since this revision is that the order went to other drivers and came back. */
async function wasOnlyPassedAround({db}: Context, order: OrderRow, revision: number): Promise<boolean> {
  const missed = Number(order.revision) - revision;
  const events = await db
    .selectFrom('order_events')
    .select('kind')
    .where('orderId', '=', order.id)
    .where('kind', 'not in', UNREVISING)
    .orderBy('id', 'desc')
    .execute();
  return missed > 0 && events.slice(0, missed).filter(({kind}) => kind === 'driver_changed').length === missed;
}

async function conflictWith(ctx: Context, order: OrderRow, driverId: string, revision = Number(order.revision)) {
  if (order.status === 'delivered') return 'already_delivered';
  if (order.stoppedAt !== null) return 'stopped';
  if (order.driverId !== driverId) return 'reassigned';
  if (!isStale(order, revision) && canDo('deliver', order, 'driver')) return null;
  return (await wasOnlyPassedAround(ctx, order, revision)) ? 'reassigned' : 'lines_changed';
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

  // On an unchanged order, wrong quantities go back to the phone to be corrected.
  const signedFor =
    cause === 'sent_by_manager'
      ? {lines: await liveLines(ctx.db, order.id), input}
      : asSignedFor(ctx, await allLines(ctx.db, order.id), input);
  reconcileLines(ctx, signedFor.lines, signedFor.input);

  const signature = await storeSignature(ctx, order, {...input, image}, 'for_review');
  await keepSubmission(ctx.db, {...key, signatureId: signature.id, cause}, input);
  await notifyAbout(ctx, order, {managers: true}, 'delivery_to_review');
}

/** A conflict is returned and not thrown, so that the submission kept for the manager is committed. */
export async function signDelivery(
  ctx: Context,
  id: string,
  input: SignedDelivery,
): Promise<JsonText<Order> | DomainError> {
  const order = await lockOrder(ctx, id);
  if (order.type !== 'sales') throw new DomainError('order_changed');
  const cause = await conflictWith(ctx, order, ctx.user.id, input.revision);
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
  const cause = await conflictWith(ctx, order, driverId, input.revision);
  await keepForReview(ctx, order, driverId, input, cause ?? 'sent_by_manager');
}
