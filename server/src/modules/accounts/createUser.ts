import type {Locale, Role, User} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {newId} from '../../db';
import {logAccountEvent} from './accountLog';
import {normaliseIdentifier, readUser} from './users';

export interface NewUser {
  username: string;
  displayName: string;
  role: Role;
  /** From `hashPassword`, which is too slow to run inside a transaction. */
  passwordHash: string;
  email?: string;
  partyId?: string | null;
  locale?: Locale;
}

export async function createUser(ctx: AnyContext, input: NewUser): Promise<User> {
  const id = newId();
  await ctx.db
    .insertInto('users')
    .values({
      ...input,
      id,
      username: normaliseIdentifier(input.username),
      email: input.email && normaliseIdentifier(input.email),
      locale: input.locale ?? 'en',
      createdAt: ctx.now.toISOString(),
    })
    .execute();
  await logAccountEvent(ctx, {userId: id, kind: 'created', detail: input.role});
  return readUser(ctx.db, id);
}
