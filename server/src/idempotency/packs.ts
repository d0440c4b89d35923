import {groupBy} from '@wdm/domain';
import {sql} from 'kysely';
import {hash} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {insertRows, lockName, type Db} from '../db';
import type {Store} from '../db/store';
import {transact} from '../db/transact';

// The answers to an order's steps repeat each other, so they shrink far more together than one by one.
const PACK_KEYS = 1000;
const PACK_BYTES = 4_000_000;
// A pack that is read whole outlives the young heap, and adds a fifth to the server's memory.
const SLICE_KEYS = 20;
const {BROTLI_PARAM_QUALITY, BROTLI_PARAM_LGWIN} = zlib.constants;
const COMPRESSION = {params: {[BROTLI_PARAM_QUALITY]: 5, [BROTLI_PARAM_LGWIN]: 22}};

export interface StoredAnswer {
  fingerprint: string;
  response: string;
}

export const keyDigest = (userId: string, key: string): string =>
  hash('sha256', `${userId}:${key}`, 'base64url').slice(0, 20);

/** A pack has a line for each key. JSON holds no line break, and a fingerprint no space. */
const lineStart = (digest: string) => `\n${digest} `;

export async function unpackAnswer(pack: Buffer, digest: string): Promise<StoredAnswer> {
  const lines = await promisify(zlib.brotliDecompress)(pack);
  const found = lines.indexOf(lineStart(digest));
  if (found < 0) throw new Error('A pack of answers lacks one of its keys');
  const start = found + lineStart(digest).length;
  const space = lines.indexOf(' ', start);
  return {
    fingerprint: lines.toString('utf8', start, space),
    response: lines.toString('utf8', space + 1, lines.indexOf('\n', space)),
  };
}

/** The oldest keys that go into the next pack, and whether they fill it. */
async function chooseNextPack(db: Db) {
  const oldest = await db
    .selectFrom('idempotency_keys')
    .select(['userId', 'key', 'createdAt', sql<bigint>`octet_length(response)`.as('size')])
    .orderBy('createdAt')
    .limit(PACK_KEYS)
    .execute();
  let [count, bytes] = [0, 0];
  while (count < oldest.length && bytes < PACK_BYTES) bytes += Number(oldest[count++]?.size);
  return {keys: oldest.slice(0, count), isFull: count === PACK_KEYS || bytes >= PACK_BYTES};
}

type LooseKey = {userId: string; key: string; createdAt: string};

function* slicesOf(keys: LooseKey[]) {
  for (const [userId, own] of groupBy(keys, each => each.userId)) {
    while (own.length > 0) yield {userId, keys: own.splice(0, SLICE_KEYS).map(each => each.key)};
  }
}

async function* linesOf(db: Db, chosen: LooseKey[]): AsyncGenerator<string> {
  for (const {userId, keys} of slicesOf(chosen)) {
    const slice = db.selectFrom('idempotency_keys').selectAll().where('userId', '=', userId).where('key', 'in', keys);
    const rows = await slice.execute();
    yield rows.map(row => `${lineStart(keyDigest(userId, row.key))}${row.fingerprint} ${row.response}`).join('');
  }
  yield '\n';
}

class PackedElsewhere extends Error {}

async function packKeys(store: Store, chosen: LooseKey[]): Promise<void> {
  const day = chosen.at(-1)?.createdAt.slice(0, 10);
  if (day === undefined) return;
  const content = await pipeline(linesOf(store.db, chosen), zlib.createBrotliCompress(COMPRESSION), buffer);

  await transact(store, async db => {
    await lockName(db, 'answer_packs');
    for (const {userId, keys} of slicesOf(chosen)) {
      const removal = db.deleteFrom('idempotency_keys').where('userId', '=', userId).where('key', 'in', keys);
      if ((await removal.executeTakeFirst()).numDeletedRows < keys.length) throw new PackedElsewhere();
    }
    const last = await db.selectFrom('answer_packs').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
    const packId = (last?.id ?? 0n) + 1n;
    await insertRows(db, 'answer_packs', [{id: packId, day, content}]);
    await insertRows(
      db,
      'packed_keys',
      chosen.map(({userId, key}) => ({digest: keyDigest(userId, key), packId})),
    );
  }).catch(error => {
    if (!(error instanceof PackedElsewhere)) throw error;
  });
}

/** Compresses stored answers, for as long as they fill a pack, or with `all` to the last one. */
export async function packAnswers(store: Store, {all, signal}: {all?: boolean; signal?: AbortSignal}): Promise<void> {
  while (!signal?.aborted) {
    const {keys, isFull} = await chooseNextPack(store.db);
    if (isFull || all) await packKeys(store, keys);
    if (!isFull) return;
  }
}
