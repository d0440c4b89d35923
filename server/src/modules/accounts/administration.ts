import type {Role, User} from '@wdm/domain';
import type {Updateable} from 'kysely';
import type {AnyContext} from '../../context';
import {type Db, lockRows} from '../../db';
import {Refusal} from '../../refusal';
import {logAccountEvent} from './accountLog';
import {assertCompanyFits, companyIdByCode, hasCompany} from './companies';
import {accountDetails, assertIdentifierFree} from './createUser';
import {forgetFailures} from './guessing';
import {endSessions} from './sessions';
import type {UserTable} from './tables';
import {findUser, readUser} from './users';

export async function requireUser(db: Db, identifier: string): Promise<UserTable> {
  const user = await findUser(db, identifier);
  if (!user) throw new Refusal(`No account is called ${identifier}. "wdm user list" shows them.`);
  return user;
}

/** Holds the account, so that a sign-in under way cannot slip past the change. */
async function lockUser(db: Db, identifier: string): Promise<UserTable> {
  const {id} = await requireUser(db, identifier);
  return db.selectFrom('users').selectAll().where('id', '=', id).$call(lockRows(db)).executeTakeFirstOrThrow();
}

async function saveUser(db: Db, id: string, changes: Updateable<UserTable>): Promise<User> {
  await db.updateTable('users').set(changes).where('id', '=', id).execute();
  return readUser(db, id);
}

const namesOf = ({username, email}: UserTable) => (email ? [username, email] : [username]);

export async function setActive(ctx: AnyContext, identifier: string, active: boolean): Promise<User> {
  const {id, disabledAt} = await lockUser(ctx.db, identifier);
  if (active === (disabledAt === null)) return readUser(ctx.db, id);
  await endSessions(ctx.db, id);
  await logAccountEvent(ctx, {userId: id, kind: active ? 'enabled' : 'disabled'});
  return saveUser(ctx.db, id, {disabledAt: active ? null : ctx.now.toISOString()});
}

export async function resetPassword(ctx: AnyContext, identifier: string, passwordHash: string): Promise<User> {
  const user = await lockUser(ctx.db, identifier);
  await endSessions(ctx.db, user.id);
  await forgetFailures(ctx.db, namesOf(user));
  await ctx.db.deleteFrom('known_devices').where('userId', '=', user.id).execute();
  await logAccountEvent(ctx, {userId: user.id, kind: 'password_reset'});
  return saveUser(ctx.db, user.id, {passwordHash});
}

export async function unlock(ctx: AnyContext, identifier: string): Promise<User> {
  const user = await requireUser(ctx.db, identifier);
  await forgetFailures(ctx.db, namesOf(user));
  await logAccountEvent(ctx, {userId: user.id, kind: 'unlocked'});
  return readUser(ctx.db, user.id);
}

/** Changes the role, the company or both. What is not given stays, where it still fits. */
export async function changePosition(ctx: AnyContext, identifier: string, to: {role?: Role; partyCode?: string}) {
  const {db} = ctx;
  const user = await lockUser(db, identifier);
  const role = to.role ?? user.role;
  const keptPartyId = hasCompany(role) && role === user.role ? user.partyId : null;
  const partyId = to.partyCode === undefined ? keptPartyId : await companyIdByCode(db, to.partyCode);
  if (role === user.role && partyId === user.partyId) return {user: await readUser(db, user.id), isChanged: false};

  await assertCompanyFits(db, role, partyId);
  await endSessions(db, user.id);
  const changed = await saveUser(db, user.id, {role, partyId});
  const detail = changed.partyName ? `${role} at ${changed.partyName}` : role;
  await logAccountEvent(ctx, {userId: user.id, kind: 'changed', detail});
  return {user: changed, isChanged: true};
}

/** An empty email removes it. */
export async function editDetails(ctx: AnyContext, identifier: string, input: {displayName?: string; email?: string}) {
  const user = await lockUser(ctx.db, identifier);
  const {displayName = user.displayName, email} = accountDetails
    .partial()
    .parse({...input, email: input.email || undefined});
  const removesEmail = input.email === '';
  await assertIdentifierFree(ctx.db, email, user.id);
  await logAccountEvent(ctx, {
    userId: user.id,
    kind: 'changed',
    detail: [displayName, removesEmail ? 'no email' : email].filter(Boolean).join(', '),
  });
  return saveUser(ctx.db, user.id, {displayName, email: removesEmail ? null : email});
}

/** Ends one sign-in, or all of the account's. Returns how many ended. */
export async function endSignIns(ctx: AnyContext, identifier: string, only?: string): Promise<number> {
  const user = await lockUser(ctx.db, identifier);
  const ended = await endSessions(ctx.db, user.id, {only});
  if (only !== undefined && ended === 0) throw new Refusal(`${user.username} has no sign-in with the id ${only}.`);
  await logAccountEvent(ctx, {userId: user.id, kind: 'sign_ins_ended', detail: String(ended)});
  return ended;
}
