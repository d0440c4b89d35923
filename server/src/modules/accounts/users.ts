import type {Locale, User} from '@wdm/domain';
import type {Audience, Context} from '../../context';
import {prepared, type Db, type Slots} from '../../db';
import type {UserTable} from './tables';

export const normaliseIdentifier = (identifier: string): string => identifier.trim().normalize('NFKC').toLowerCase();

export function findUser(db: Db, identifier: string): Promise<UserTable | undefined> {
  const name = normaliseIdentifier(identifier);
  return db
    .selectFrom('users')
    .selectAll()
    .where(name.includes('@') ? 'email' : 'username', '=', name)
    .executeTakeFirst();
}

export const selectUsers = (db: Db) =>
  db
    .selectFrom('users')
    .leftJoin('parties', 'parties.id', 'users.partyId')
    .select(['users.id', 'username', 'email', 'displayName', 'role', 'partyId', 'locale', 'disabledAt'])
    .select('parties.name as partyName');

export async function readUser(db: Db, id: string): Promise<User> {
  const {disabledAt, ...user} = await selectUsers(db).where('users.id', '=', id).executeTakeFirstOrThrow();
  return {...user, active: disabledAt === null, pushId: null};
}

export async function chooseLanguage({db, user}: Context, locale: Locale): Promise<User> {
  await db.updateTable('users').set({locale}).where('id', '=', user.id).execute();
  return readUser(db, user.id);
}

export const selectActiveUsers = (db: Db, {managers, partyId, userIds = []}: Slots<Audience>) =>
  db
    .selectFrom('users')
    .select(['id', 'locale'])
    .where('disabledAt', 'is', null)
    .where(eb =>
      eb.or([
        ...(managers ? [eb('role', '=', 'manager')] : []),
        ...(partyId ? [eb('partyId', '=', partyId)] : []),
        ...userIds.flatMap(id => (id ? eb('id', '=', id) : [])),
      ]),
    );

export const activeUsersIn = prepared(selectActiveUsers);
