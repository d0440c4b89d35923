import {normalizeIP} from '@fastify/rate-limit';
import {DomainError} from '@wdm/domain';
import {type AnyContext, type Runtime, runWrite} from '../../context';
import {type Db, lockRows} from '../../db';
import {logAccountEvent} from './accountLog';
import {assertMayTry, type Attempt, settleAttempt} from './guessing';
import {digest, generateToken, hashPassword, passwordMatches} from './secrets';
import {endSessions, openSession, type Session} from './sessions';
import type {UserTable} from './tables';
import {findUser, readUser} from './users';

export interface Call<SessionOrNull> {
  runtime: Runtime;
  address: string;
  session: SessionOrNull;
}

/** The account, if the password was right and was not reset while it was being checked. */
async function confirmedAccount(ctx: AnyContext, attempt: Attempt, matched: UserTable | undefined) {
  await settleAttempt(ctx, attempt, matched !== undefined);
  return (
    matched &&
    ctx.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', matched.id)
      .where('passwordHash', '=', matched.passwordHash)
      .$call(lockRows(ctx.db))
      .executeTakeFirst()
  );
}

/** Hashing is slow, so this runs before the transaction. */
async function matchPassword(runtime: Runtime, attempt: Attempt, user: UserTable | undefined, password: string) {
  await assertMayTry(runtime.store.db, runtime.clock(), attempt);
  return (await passwordMatches(user?.passwordHash, password)) ? user : undefined;
}

async function isKnownDevice(db: Db, userId: string, keyHash: string): Promise<boolean> {
  const known = db.selectFrom('known_devices').select('userId').where('userId', '=', userId);
  return (await known.where('keyHash', '=', keyHash).executeTakeFirst()) !== undefined;
}

export async function signIn(
  {runtime, address}: Call<null>,
  {identifier, password, deviceKey = generateToken()}: {identifier: string; password: string; deviceKey?: string},
) {
  const user = await findUser(runtime.store.db, identifier);
  const keyHash = digest(deviceKey);
  const trusted = await isKnownDevice(runtime.store.db, user?.id ?? '', keyHash);
  const attempt = {identifier, trusted, source: trusted ? `device:${keyHash}` : normalizeIP(address)};
  const matched = await matchPassword(runtime, attempt, user, password);

  // A refusal is returned, so that its count and its log entry are committed.
  const outcome = await runWrite(runtime, {user: null}, async ctx => {
    const account = await confirmedAccount(ctx, attempt, matched);
    if (!account || account.disabledAt) {
      const refusal = new DomainError(account ? 'account_disabled' : 'wrong_credentials');
      await logAccountEvent(ctx, {userId: user?.id ?? null, kind: 'sign_in_refused', detail: refusal.message, address});
      return refusal;
    }
    const userId = account.id;
    await ctx.db
      .insertInto('known_devices')
      .values({userId, keyHash})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await logAccountEvent(ctx, {userId, kind: 'signed_in', address});
    return {accessToken: await openSession(ctx, userId, address), deviceKey, user: await readUser(ctx.db, userId)};
  });
  if (outcome instanceof DomainError) throw outcome;
  return outcome;
}

export const signOut = ({runtime, address, session}: Call<Session>): Promise<void> =>
  runWrite(runtime, {user: session.user}, async ctx => {
    await endSessions(ctx.db, ctx.user.id, {only: session.id});
    await logAccountEvent(ctx, {userId: ctx.user.id, kind: 'signed_out', address});
  });

export async function changePassword(
  {runtime, address, session}: Call<Session>,
  {currentPassword, newPassword}: {currentPassword: string; newPassword: string},
): Promise<void> {
  const userId = session.user.id;
  const user = await runtime.store.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const attempt = {identifier: user.username, trusted: true, source: `session:${session.id}`};
  const matched = await matchPassword(runtime, attempt, user, currentPassword);
  const passwordHash = await hashPassword(newPassword);

  const changed = await runWrite(runtime, {user: session.user}, async ctx => {
    if (!(await confirmedAccount(ctx, attempt, matched))) return false;
    await ctx.db.updateTable('users').set({passwordHash}).where('id', '=', userId).execute();
    await endSessions(ctx.db, userId, {except: session.id});
    await logAccountEvent(ctx, {userId, kind: 'password_changed', address});
    return true;
  });
  if (!changed) throw new DomainError('wrong_password');
}
