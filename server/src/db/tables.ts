/**
 * Every table. Each module adds its own from its `tables.ts`, with `declare module '../../db/tables'`.
 * Integer columns are `bigint` on both databases; times and days are ISO text.
 */
export interface Tables {
  serials: {name: string; value: bigint};
  idempotency_keys: {userId: string; key: string; fingerprint: string; response: string; createdAt: string};
  answer_packs: {id: bigint; day: string; content: Buffer};
  packed_keys: {digest: string; packId: bigint};
  restores: {position: bigint; id: string; mark: string; backupAt: string; at: string};
  upkeep_results: {job: 'backup' | 'disk' | 'check'; day: string; failingSince: string | null; problem: string | null};
}
