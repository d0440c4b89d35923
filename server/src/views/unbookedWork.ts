import type {Page, UnbookedWork} from '@wdm/domain';
import type {InferResult} from 'kysely';
import type {Context} from '../context';
import {type Db, pageById, pageInOrder, type PageRequest} from '../db';
import {type WorkContent, workOf} from '../modules/unbookedWork';

const workQuery = (db: Db) =>
  db
    .selectFrom('unbooked_work as work')
    .leftJoin('users', 'users.id', 'work.driverId')
    .leftJoin('orders', 'orders.id', 'work.bookedOrderId')
    .select(['work.id', 'work.content', 'work.signerName', 'work.outcome', 'work.bookedOrderId'])
    .select(['users.displayName as driverName', 'orders.code as bookedCode']);

/** The order itself, or the one on which its delivery has been booked instead. */
async function standIn(db: Db, orderId: string): Promise<string> {
  const booked = await db
    .selectFrom('unbooked_work as work')
    .leftJoin('orders', 'orders.id', 'work.bookedOrderId')
    .select(['orders.id', 'orders.type'])
    .where('work.orderId', '=', orderId)
    .execute();
  return booked.find(order => order.type === 'sales')?.id ?? orderId;
}

async function whereItBelongs(db: Db, {kind, orderId, parentOrderId}: WorkContent) {
  const orders = db.selectFrom('orders').select(['id', 'code', 'stage', 'status']);
  const same = await orders.where('id', '=', await standIn(db, orderId)).execute();
  // A delivery that was booked again has made its follow-up again, under another id.
  const followUps = parentOrderId
    ? await orders.where('parentOrderId', '=', await standIn(db, parentOrderId)).execute()
    : [];
  const candidates = [...same, ...followUps];
  const delivered = candidates.find(order => order.status === 'delivered');
  const likely = kind === 'delivery' ? candidates.find(order => order.stage !== null) : delivered;
  return {
    likelyOrder: likely ? {id: likely.id, code: likely.code} : null,
    alreadyDelivered: !likely && Boolean(delivered),
  };
}

async function toUnbookedWork(db: Db, row: InferResult<ReturnType<typeof workQuery>>[number]): Promise<UnbookedWork> {
  const work = workOf(row);
  const {kind, orderCode, partyName, at, goods, payment, partyId = ''} = work;
  const {id, outcome, signerName, bookedOrderId, bookedCode} = row;
  const party = await db.selectFrom('parties').select('id').where('id', '=', partyId).executeTakeFirst();
  return {
    ...{id, kind, orderCode, partyName, at, goods, payment, outcome},
    driverName: row.driverName ?? '',
    partyId: party?.id ?? null,
    signature: signerName === null ? null : {signerName, imageKey: id},
    ...(outcome ? {likelyOrder: null, alreadyDelivered: false} : await whereItBelongs(db, work)),
    bookedOrder: bookedOrderId && bookedCode ? {id: bookedOrderId, code: bookedCode} : null,
  };
}

export const getUnbookedWork = async ({db}: Context, id: string): Promise<UnbookedWork> =>
  toUnbookedWork(db, await workQuery(db).where('work.id', '=', id).executeTakeFirstOrThrow());

/** What waits comes oldest first, since a remainder or a return can be booked only after its delivery. */
export async function listUnbookedWork(
  {db}: Context,
  request: PageRequest & {reviewed: string},
): Promise<Page<UnbookedWork>> {
  const page = await (request.reviewed === 'true'
    ? pageById(workQuery(db).where('work.reviewedAt', 'is not', null), request, 'work.id')
    : pageInOrder(workQuery(db).where('work.reviewedAt', 'is', null), request, ['work.id']));
  const items: UnbookedWork[] = [];
  for (const row of page.items) items.push(await toUnbookedWork(db, row));
  return {...page, items};
}
