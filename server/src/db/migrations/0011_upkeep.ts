import {sql} from 'kysely';
import {columnTypes, primaryKey, required, type MigrationDb} from '../columns';
import {isPostgres} from '../dialect';

export async function up(db: MigrationDb): Promise<void> {
  const {text, integer, bytes} = columnTypes(db);
  await db.schema
    .createTable('restores')
    .addColumn('position', integer, primaryKey)
    .addColumn('id', text, required)
    .addColumn('mark', text, required)
    .addColumn('backupAt', text, required)
    .addColumn('at', text, required)
    .execute();

  await db.schema
    .createTable('upkeep_results')
    .addColumn('job', text, primaryKey)
    .addColumn('day', text, required)
    .addColumn('failingSince', text)
    .addColumn('problem', text)
    .execute();

  await db.schema
    .createTable('answer_packs')
    .addColumn('id', integer, primaryKey)
    .addColumn('day', text, required)
    .addColumn('content', bytes, required)
    .execute();
  await db.schema
    .createTable('packed_keys')
    .addColumn('digest', text, primaryKey)
    .addColumn('packId', integer, required)
    .execute();
  await db.schema.createIndex('packed_keys_by_pack').on('packed_keys').column('packId').execute();

  // The first release keeps a backup's time stamp when it restores one, and a stamped file is not served.
  if (!isPostgres(db)) await sql`pragma user_version = 0`.execute(db);
}
