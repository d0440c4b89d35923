import {barcodeKey} from '@wdm/domain';
import {sql} from 'kysely';
import type {MigrationDb} from '../columns';

/** Keys now ignore letter case and a GTIN's printed spaces. A code whose new key is taken keeps its old one. */
export async function up(db: MigrationDb): Promise<void> {
  const {rows} = await sql<{id: string; key: string}>`select id, key from product_barcodes order by id`.execute(db);
  const taken = new Set(rows.map(row => row.key));
  for (const row of rows) {
    const key = barcodeKey(row.key);
    if (taken.has(key)) continue;
    taken.add(key);
    await sql`update product_barcodes set key = ${key} where id = ${row.id}`.execute(db);
  }
}
