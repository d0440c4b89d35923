import {DomainError, type FirstAnswer} from '@wdm/domain';
import {sql} from 'kysely';
import type {Context} from '../context';
import {insertRows, lockName, prepared, type Slots} from '../db';
import {accessPrefix, fingerprintOf, firstReleaseFingerprint, type Content} from './fingerprint';
import {keyDigest, unpackAnswer, type StoredAnswer} from './packs';

/** One statement, so that a key is found also at the moment when it is being packed. */
const looseOrPacked = prepared((db, {userId, key, digest}: Slots<{userId: string; key: string; digest: string}>) =>
  db
    .selectFrom('idempotency_keys')
    .select(['fingerprint', 'response', sql<Buffer | null>`null`.as('pack')])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .unionAll(
      db
        .selectFrom('packed_keys')
        .innerJoin('answer_packs', 'answer_packs.id', 'packId')
        .select([sql<string>`''`.as('fingerprint'), sql<string>`''`.as('response'), 'content as pack'])
        .where('digest', '=', digest),
    ),
);

const storeAnswer = ({db, user, now}: Context, key: string, answer: StoredAnswer) =>
  insertRows(db, 'idempotency_keys', [{userId: user.id, key, ...answer, createdAt: now.toISOString()}]);

async function lockedAnswer({db, user}: Context, key: string): Promise<StoredAnswer | undefined> {
  await lockName(db, `idempotency:${user.id}:${key}`);
  const digest = keyDigest(user.id, key);
  const [found] = await looseOrPacked(db, {userId: user.id, key, digest});
  return found?.pack ? unpackAnswer(found.pack, digest) : found;
}

/** Runs `write` at most once for the context's key, in its transaction, and gives the same JSON to every repeat. */
export async function oncePerKey(
  ctx: Context,
  content: Content,
  write: () => Promise<string | DomainError>,
): Promise<string | DomainError> {
  const {user, idempotencyKey: key} = ctx;
  if (key === null) return write();

  const fingerprint = fingerprintOf(user, content);
  const first = await lockedAnswer(ctx, key);
  if (first) {
    const isRepeat = first.fingerprint === fingerprint || first.fingerprint === firstReleaseFingerprint(user, content);
    return isRepeat ? first.response : new DomainError('idempotency_mismatch');
  }

  const response = await write();
  if (typeof response === 'string') await storeAnswer(ctx, key, {fingerprint, response});
  return response;
}

const CLOSED = {fingerprint: 'closed', response: 'null'};

/** Says what a key did. An unused one is used up, so that a write which is still on its way books nothing. */
export async function closeKey(ctx: Context, key: string): Promise<FirstAnswer> {
  if (key === ctx.idempotencyKey) throw new DomainError('invalid_input', {detail: 'a key cannot close itself'});
  const first = await lockedAnswer(ctx, key);
  if (!first) await storeAnswer(ctx, key, CLOSED);
  if (!first || first.fingerprint === CLOSED.fingerprint) return {used: false, answer: null};
  const mayRead = first.fingerprint.startsWith(accessPrefix(ctx.user));
  return {used: true, answer: mayRead ? JSON.parse(first.response) : null};
}
