import {columnTypes, type MigrationDb} from '../columns';

/** What a check can say beyond its count. Null means that there is nothing to say, as on all earlier orders. */
export async function up(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  for (const column of ['qtyRequested', 'qtyRejected', 'orderedPrice']) {
    await db.schema.alterTable('order_lines').addColumn(column, integer).execute();
  }
  await db.schema.alterTable('order_lines').addColumn('rejectReason', text).execute();
  await db.schema.alterTable('orders').addColumn('rejects', text).execute();
}
