import {
  DomainError,
  formatQty,
  parseQty,
  type Order,
  type Page,
  type SignedDeliveryInput,
  type Submission,
} from '@wdm/domain';
import type {Context} from '../../context';
import {pageById, type PageRequest} from '../../db';
import {lockChain, readOrder} from '../orders/access';
import {notifyFormerDriver} from '../orders/assignOrder';
import {changeOrder, nextRevision, type EventInput} from '../orders/changeOrder';
import {allLines, isLive, saveLines, summariseLines} from '../orders/lines';
import {asOrder} from '../orders/queries';
import type {OrderLineRow, OrderRow} from '../orders/tables';
import {completeDelivery, reconcileLines} from './deliver';
import {SIGNATURE_FACTS, toSignature} from './signatures';
import {linesSignedFor} from './signDelivery';
import type {SubmissionRow} from './tables';
import {voidVanItems} from './vanItems';

const contentOf = (submission: Pick<SubmissionRow, 'content'>): SignedDeliveryInput => JSON.parse(submission.content);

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
  const signature = await ctx.db
    .updateTable('signatures')
    .set({filedAt: ctx.now.toISOString()})
    .where('id', '=', submission.signatureId)
    .returning(SIGNATURE_FACTS)
    .executeTakeFirstOrThrow();
  if (before.status === 'delivered') return asOrder(ctx, changeOrder(ctx, before, {}, [{kind: 'signature_filed'}]));

  const input = contentOf(submission);
  const signedFor = linesSignedFor(await allLines(ctx.db, before.id), input);
  const {order, lines} = await restoreOrder(ctx, before, submission.driverId, signedFor);
  return completeDelivery(ctx, order, reconcileLines(ctx, lines, input), signature, input);
}

export async function reviewSubmission(ctx: Context, id: string, outcome: 'accepted' | 'dismissed'): Promise<Order> {
  const submission = await ctx.db.selectFrom('submissions').selectAll().where('id', '=', id).executeTakeFirst();
  if (!submission) throw new DomainError('not_found');
  await lockChain(ctx.db, submission.orderId);
  const {numUpdatedRows} = await ctx.db
    .updateTable('submissions')
    .set({outcome, reviewedAt: ctx.now.toISOString(), reviewedBy: ctx.user.id})
    .where('id', '=', id)
    .where('outcome', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new DomainError('already_resolved');

  const order = await readOrder(ctx.db, submission.orderId);
  if (outcome === 'accepted') return accept(ctx, order, submission);
  return asOrder(ctx, changeOrder(ctx, order, {}, []));
}

export async function listSubmissions(
  {db}: Context,
  request: PageRequest & {reviewed: string},
): Promise<Page<Submission>> {
  const query = db
    .selectFrom('submissions')
    .innerJoin('orders', 'orders.id', 'submissions.orderId')
    .innerJoin('parties', 'parties.id', 'orders.partyId')
    .innerJoin('users', 'users.id', 'submissions.driverId')
    .innerJoin('signatures', 'signatures.id', 'submissions.signatureId')
    .selectAll('submissions')
    .select(['orders.code', 'orders.status', 'parties.name as partyName', 'users.displayName as driverName'])
    .select(['signerName', 'signedAt', 'receivedAt', 'clockFlaggedAt'])
    .where('reviewedAt', request.reviewed === 'true' ? 'is not' : 'is', null);
  const page = await pageById(query, request, 'submissions.id');

  const items: Submission[] = [];
  for (const row of page.items) {
    const delivered = new Map(contentOf(row).lines.map(entry => [entry.lineId, parseQty(entry.qtyDelivered)]));
    const lines = (await allLines(db, row.orderId)).flatMap(({id, name, unit, qtyOrdered}) => {
      const qty = delivered.get(id);
      if (qty === undefined) return [];
      return {lineId: id, name, unit, qtyOrdered: formatQty(qtyOrdered), qtyDelivered: formatQty(qty)};
    });
    const {id, orderId, partyName, driverId, driverName, cause, outcome} = row;
    const signature = toSignature({...row, id: row.signatureId});
    const alreadyDelivered = row.status === 'delivered';
    items.push({
      id,
      orderId,
      orderCode: row.code,
      partyName,
      driverId,
      driverName,
      cause,
      outcome,
      alreadyDelivered,
      signature,
      lines,
    });
  }
  return {...page, items};
}
