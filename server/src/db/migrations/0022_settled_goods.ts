import {sql} from 'kysely';
import type {MigrationDb} from '../columns';

export async function up(db: MigrationDb): Promise<void> {
  await sql`create index van_items_settled on van_items (id) where outcome in ('shelved', 'written_off', 'lost')`.execute(
    db,
  );
}
