import type {Actor, AnyContext} from '../../context';
import {newId, prepared, type Db, type Slots} from '../../db';
import {digest, generateToken} from './secrets';

const HOUR_MS = 3_600_000;
const IDLE_LIMIT_MS = 30 * 24 * HOUR_MS;

const before = (now: Date, ms: number) => new Date(now.getTime() - ms).toISOString();

export interface Session {
  id: string;
  user: Actor;
}

const usedSince = (db: Db, since: string | Slots<string>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .where('sessions.lastUsedAt', '>', since)
    .where('users.disabledAt', 'is', null);

export const liveSessions = (db: Db, now: Date) => usedSince(db, before(now, IDLE_LIMIT_MS));

const sessionByToken = prepared((db, {since, tokenHash}: Slots<{since: string; tokenHash: string}>) =>
  usedSince(db, since)
    .select(['sessions.id as sessionId', 'lastUsedAt', 'users.id', 'displayName', 'role', 'partyId', 'locale'])
    .where('tokenHash', '=', tokenHash),
);

/** Returns the token, of which only a hash is kept. */
export async function openSession({db, now}: AnyContext, userId: string, address: string): Promise<string> {
  const token = generateToken();
  const at = now.toISOString();
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('lastUsedAt', '<=', before(now, IDLE_LIMIT_MS))
    .execute();
  await db
    .insertInto('sessions')
    .values({id: newId(), userId, tokenHash: digest(token), address, createdAt: at, lastUsedAt: at})
    .execute();
  return token;
}

/** Finds the token's sign-in and keeps it from expiring. */
export async function resumeSession(db: Db, token: string, now: Date): Promise<Session | null> {
  const [row] = await sessionByToken(db, {since: before(now, IDLE_LIMIT_MS), tokenHash: digest(token)});
  if (!row) return null;
  const {sessionId, lastUsedAt, ...user} = row;
  // Once an hour at most, so that reads stay reads. They go on when nothing can be written, as on a full disk.
  if (lastUsedAt < before(now, HOUR_MS)) {
    await db
      .updateTable('sessions')
      .set({lastUsedAt: now.toISOString()})
      .where('id', '=', sessionId)
      .execute()
      .catch(() => undefined);
  }
  return {id: sessionId, user};
}

/** Returns how many ended. */
export async function endSessions(db: Db, userId: string, {only, except}: {only?: string; except?: string} = {}) {
  let query = db.deleteFrom('sessions').where('userId', '=', userId);
  if (only !== undefined) query = query.where('id', '=', only);
  if (except !== undefined) query = query.where('id', '!=', except);
  return Number((await query.executeTakeFirst()).numDeletedRows);
}

export async function endAllSessions(db: Db): Promise<void> {
  await db.deleteFrom('sessions').execute();
}
