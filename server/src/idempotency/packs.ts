import {sql} from 'kysely';
import {hash} from 'node:crypto';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {inBatches, insertRows, lockName, type Db} from '../db';
import type {Store} from '../db/store';
import {transact} from '../db/transact';

// The answers to an order's steps repeat each other, so they shrink far more together than one by one.
const PACK_KEYS = 1000;
const PACK_BYTES = 4_000_000;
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

const oldestFirst = (db: Db) => db.selectFrom('idempotency_keys').orderBy('createdAt');

/** How many of the oldest answers go into the next pack, and whether they fill it. */
async function measureNextPack(db: Db) {
  const sizes = await oldestFirst(db)
    .select(sql<bigint>`octet_length(response)`.as('size'))
    .limit(PACK_KEYS)
    .execute();
  let [count, bytes] = [0, 0];
  while (count < sizes.length && bytes < PACK_BYTES) bytes += Number(sizes[count++]?.size);
  return {count, isFull: count === PACK_KEYS || bytes >= PACK_BYTES};
}

class PackedElsewhere extends Error {}

async function packOldest(store: Store, count: number): Promise<void> {
  const rows = await oldestFirst(store.db).selectAll().limit(count).execute();
  const answers = rows.map(row => ({...row, digest: keyDigest(row.userId, row.key)}));
  const day = answers.at(-1)?.createdAt.slice(0, 10);
  if (day === undefined) return;
  const lines = answers.map(({digest, fingerprint, response}) => `${lineStart(digest)}${fingerprint} ${response}`);
  const content = await promisify(zlib.brotliCompress)(`${lines.join('')}\n`, COMPRESSION);

  await transact(store, async db => {
    await lockName(db, 'answer_packs');
    for (const userId of new Set(answers.map(answer => answer.userId))) {
      const keys = answers.filter(answer => answer.userId === userId).map(answer => answer.key);
      await inBatches(keys, async batch => {
        const removal = db.deleteFrom('idempotency_keys').where('userId', '=', userId).where('key', 'in', batch);
        if ((await removal.executeTakeFirst()).numDeletedRows < batch.length) throw new PackedElsewhere();
      });
    }
    const last = await db.selectFrom('answer_packs').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
    const packId = (last?.id ?? 0n) + 1n;
    await insertRows(db, 'answer_packs', [{id: packId, day, content}]);
    await insertRows(
      db,
      'packed_keys',
      answers.map(({digest}) => ({digest, packId})),
    );
  }).catch(error => {
    if (!(error instanceof PackedElsewhere)) throw error;
  });
}

/** Compresses stored answers, for as long as they fill a pack, or with `all` to the last one. */
export async function packAnswers(store: Store, {all, signal}: {all?: boolean; signal?: AbortSignal}): Promise<void> {
  while (!signal?.aborted) {
    const {count, isFull} = await measureNextPack(store.db);
    if (isFull || all) await packOldest(store, count);
    if (!isFull) return;
  }
}
