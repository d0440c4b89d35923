/**
 * Every table. Each module adds its own from its `tables.ts`, with `declare module '../../db/tables'`.
 * Integer columns are `bigint` on both databases; times and days are ISO text.
 */
export interface Tables {
  serials: {name: string; value: bigint};
  idempotency_keys: {userId: string; key: string; fingerprint: string; response: string; createdAt: string};
}
