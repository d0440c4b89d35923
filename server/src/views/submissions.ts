import {formatAmount, formatQty, type Page, parseQty, type Submission, sum} from '@wdm/domain';
import type {Context} from '../context';
import {type Db, pageById, type PageRequest} from '../db';
import {contentOf, filedSignatures, toSignature} from '../modules/delivery';
import {allLines} from '../modules/orders';

async function latestChanges(db: Db, orderId: string): Promise<Submission['changes']> {
  const event = await db
    .selectFrom('order_events')
    .select('changes')
    .where('orderId', '=', orderId)
    .where('changes', 'is not', null)
    .orderBy('id', 'desc')
    .executeTakeFirst();
  return event?.changes ? JSON.parse(event.changes) : undefined;
}

async function paidAtDoor({db, settings}: Context, orderId: string, driverId: string) {
  const credits = await db
    .selectFrom('credits')
    .select(['amount', 'driverId', 'reversedAt'])
    .where('orderId', '=', orderId)
    .execute();
  const taken = credits.filter(credit => credit.driverId === driverId && credit.reversedAt === null);
  return taken.length > 0 ? formatAmount(sum(taken.map(payment => payment.amount)), settings.currency) : undefined;
}

export async function listSubmissions(
  ctx: Context,
  request: PageRequest & {reviewed: string},
): Promise<Page<Submission>> {
  const {db} = ctx;
  const query = db
    .selectFrom('submissions')
    .innerJoin('orders', 'orders.id', 'submissions.orderId')
    .innerJoin('parties', 'parties.id', 'orders.partyId')
    .innerJoin('users', 'users.id', 'submissions.driverId')
    .innerJoin('signatures', 'signatures.id', 'submissions.signatureId')
    .leftJoin('users as present', 'present.id', 'orders.driverId')
    .selectAll('submissions')
    .select('present.displayName as bookedBy')
    .select([
      'orders.code',
      'orders.status',
      'orders.signatureId as bookedId',
      'parties.name as partyName',
      'users.displayName as driverName',
    ])
    .select(['signerName', 'signedAt', 'receivedAt', 'clockFlaggedAt'])
    .where('reviewedAt', request.reviewed === 'true' ? 'is not' : 'is', null);
  const page = await pageById(query, request, 'submissions.id');

  const items: Submission[] = [];
  for (const row of page.items) {
    const delivered = new Map(contentOf(row).lines.map(entry => [entry.lineId, parseQty(entry.qtyDelivered)]));
    const lines = (await allLines(db, row.orderId)).flatMap(({id, name, unit, qtyOrdered, qtyDelivered}) => {
      const qty = delivered.get(id);
      if (qty === undefined) return [];
      const qtyBooked = row.bookedId === null ? undefined : formatQty(qtyDelivered ?? 0n);
      return {lineId: id, name, unit, qtyOrdered: formatQty(qtyOrdered), qtyDelivered: formatQty(qty), qtyBooked};
    });
    const {id, orderId, partyName, driverId, driverName, cause, outcome} = row;
    const signature = toSignature({...row, id: row.signatureId});
    const alreadyDelivered = row.status === 'delivered';
    const booked = (await filedSignatures(db, [orderId])).find(
      each => each.id === row.bookedId && each.id !== row.signatureId,
    );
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
      changes: cause === 'lines_changed' && outcome === null ? await latestChanges(db, orderId) : undefined,
      paid: await paidAtDoor(ctx, orderId, driverId),
      signature,
      lines,
      booked: booked && {signature: toSignature(booked), driverName: row.bookedBy ?? ''},
    });
  }
  return {...page, items};
}
