import {nameField, type Locale, type Role, type User} from '@wdm/domain';
import {z} from 'zod';
import type {AnyContext} from '../../context';
import {lockName, newId, type Db} from '../../db';
import {Refusal} from '../../refusal';
import {logAccountEvent} from './accountLog';
import {assertCompanyFits} from './companies';
import {findUser, normaliseIdentifier, readUser} from './users';

const identifier = z.string().overwrite(normaliseIdentifier);

export const accountDetails = z.object({
  username: identifier.regex(
    /^[\p{L}\p{N}][\p{L}\p{M}\p{N}._-]{0,63}$/u,
    'use up to 64 letters, digits, dots and dashes',
  ),
  displayName: nameField(120),
  email: identifier
    .max(254, 'too_long')
    .regex(/^[^\s@\p{C}]+@[^\s@\p{C}]+$/u, 'not an email address')
    .optional(),
});

export interface NewUser extends z.input<typeof accountDetails> {
  role: Role;
  /** From `hashPassword`, which is too slow to run inside a transaction. */
  passwordHash: string;
  partyId?: string | null;
  locale?: Locale;
}

export async function assertIdentifierFree(db: Db, name: string | undefined, ownerId?: string): Promise<void> {
  await lockName(db, 'user_names');
  const holder = name === undefined ? undefined : await findUser(db, name);
  if (holder && holder.id !== ownerId) throw new Refusal(`An account already uses ${name}.`);
}

export async function createUser(ctx: AnyContext, input: NewUser): Promise<User> {
  const {role, passwordHash, partyId = null, locale = 'en'} = input;
  const details = accountDetails.parse(input);
  await assertIdentifierFree(ctx.db, details.username);
  await assertIdentifierFree(ctx.db, details.email);
  await assertCompanyFits(ctx.db, role, partyId);

  const id = newId();
  await ctx.db
    .insertInto('users')
    .values({...details, id, role, partyId, locale, passwordHash, createdAt: ctx.now.toISOString()})
    .execute();
  await logAccountEvent(ctx, {userId: id, kind: 'created', detail: role});
  return readUser(ctx.db, id);
}
