import {columnTypes, type MigrationDb} from '../columns';

export async function up(db: MigrationDb): Promise<void> {
  await db.schema.alterTable('order_lines').addColumn('fixedShare', columnTypes(db).integer).execute();
}
