import type {Role} from '@wdm/domain';
import type {Db} from '../../db';
import {liveSessions} from './sessions';
import {selectUsers} from './users';

export async function listUsers(db: Db, role?: Role) {
  const all = selectUsers(db).select('parties.code as partyCode').orderBy('username');
  const rows = await (role ? all.where('role', '=', role) : all).execute();
  return rows.map(({disabledAt, ...user}) => ({...user, active: disabledAt === null}));
}

export function listSignIns(db: Db, now: Date, userId?: string) {
  const all = liveSessions(db, now)
    .select(['sessions.id', 'username', 'address', 'sessions.createdAt as signedInAt', 'lastUsedAt'])
    .orderBy('sessions.id', 'desc');
  return (userId ? all.where('userId', '=', userId) : all).execute();
}

export function listAccountEvents(db: Db, limit: number, userId?: string) {
  const latest = db
    .selectFrom('account_events')
    .leftJoin('users', 'users.id', 'account_events.userId')
    .select(['at', 'username', 'kind', 'detail', 'address'])
    .orderBy('account_events.id', 'desc')
    .limit(limit);
  return (userId ? latest.where('userId', '=', userId) : latest).execute();
}

export const listOpenDeliveries = (db: Db, driverId: string) =>
  db
    .selectFrom('orders')
    .innerJoin('parties', 'parties.id', 'orders.partyId')
    .select(['orders.id', 'orders.code', 'parties.name as customer', 'dueDate', 'status'])
    .where('driverId', '=', driverId)
    .where('stage', '=', 'on_the_road')
    .orderBy('dueDate')
    .execute();
