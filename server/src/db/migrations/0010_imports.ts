import {columnTypes, primaryKey, required, requiredReference, type MigrationDb} from '../columns';

export async function up(db: MigrationDb): Promise<void> {
  const {text} = columnTypes(db);
  await db.schema
    .createTable('imports')
    .addColumn('id', text, primaryKey)
    .addColumn('kind', text, required)
    .addColumn('state', text, required)
    .addColumn('actor', text, required)
    .addColumn('touchedAt', text, required)
    .execute();
  await db.schema
    .createTable('import_batches')
    .addColumn('id', text, primaryKey)
    .addColumn('importId', text, requiredReference('imports'))
    .addColumn('changes', text, required)
    .execute();
  await db.schema.createIndex('batches_by_import').on('import_batches').columns(['importId', 'id']).execute();
}
