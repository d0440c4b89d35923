import {DomainError} from '@wdm/domain';
import {createHash} from 'node:crypto';
import {z} from 'zod';
import type {Context} from '../context';
import {insertRows, lockName, prepared, type Slots} from '../db';

export const idempotencyHeader = z.object({
  'idempotency-key': z.string().min(1, 'required').max(255, 'too_long').optional(),
});

export interface Content {
  route: string;
  params: unknown;
  query: unknown;
  body: unknown;
  image?: Buffer;
}

// Role and company count as content: after a change of either, an old answer may no longer be this user's to read.
const fingerprintOf = ({user}: Context, {image, ...parts}: Content) =>
  createHash('sha256')
    .update(JSON.stringify([user.role, user.partyId, parts]))
    .update(image ?? '')
    .digest('base64url');

const firstAnswer = prepared((db, {userId, key}: Slots<{userId: string; key: string}>) =>
  db
    .selectFrom('idempotency_keys')
    .select(['fingerprint', 'response'])
    .where('userId', '=', userId)
    .where('key', '=', key),
);

/** Runs `write` at most once for the context's key, in its transaction, and gives the same JSON to every repeat. */
export async function oncePerKey(
  ctx: Context,
  content: Content,
  write: () => Promise<string | DomainError>,
): Promise<string | DomainError> {
  const {db, user, idempotencyKey: key} = ctx;
  if (key === null) return write();

  const fingerprint = fingerprintOf(ctx, content);
  await lockName(db, `idempotency:${user.id}:${key}`);
  const [first] = await firstAnswer(db, {userId: user.id, key});
  if (first) return first.fingerprint === fingerprint ? first.response : new DomainError('idempotency_mismatch');

  const response = await write();
  if (typeof response === 'string') {
    await insertRows(db, 'idempotency_keys', [
      {userId: user.id, key, fingerprint, response, createdAt: ctx.now.toISOString()},
    ]);
  }
  return response;
}
