import {columnTypes, primaryKey, required, requiredReference, type MigrationDb} from '../columns';
import {createSerial} from '../serials';

export async function up(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  await db.schema
    .createTable('production_orders')
    .addColumn('id', text, primaryKey)
    .addColumn('code', text, column => column.notNull().unique())
    .addColumn('productId', text, requiredReference('products'))
    .addColumn('plannedQty', integer, required)
    .addColumn('producedQty', integer)
    .addColumn('dueDate', text, required)
    .addColumn('managerName', text, required)
    .addColumn('status', text, required)
    .addColumn('notes', text, required)
    .addColumn('subject', text, required)
    .addColumn('finishedAt', text)
    .addColumn('finishedDay', text)
    .execute();
  await db.schema
    .createTable('production_subjects')
    .addColumn('subject', text, primaryKey)
    .addColumn('productId', text, requiredReference('products'))
    .addColumn('manager', text, required)
    .execute();
  await db.schema
    .createTable('production_materials')
    .addColumn('productionOrderId', text, requiredReference('production_orders'))
    .addColumn('productId', text, requiredReference('products'))
    .addColumn('position', integer, required)
    .addColumn('qty', integer, required)
    .addColumn('usedQty', integer)
    .addPrimaryKeyConstraint('production_materials_key', ['productionOrderId', 'productId'])
    .execute();
  await db.schema
    .createTable('production_events')
    .addColumn('id', text, primaryKey)
    .addColumn('productionOrderId', text, requiredReference('production_orders'))
    .addColumn('kind', text, required)
    .addColumn('userId', text, requiredReference('users'))
    .addColumn('at', text, required)
    .execute();

  const index = (name: string, table: string, columns: string[]) =>
    db.schema.createIndex(name).on(table).columns(columns).execute();
  await index('production_by_status', 'production_orders', ['status', 'dueDate', 'id']);
  await index('production_by_finish', 'production_orders', ['finishedDay', 'finishedAt', 'id']);
  await index('production_by_product', 'production_orders', ['productId', 'finishedDay', 'finishedAt', 'id']);
  await index('production_by_subject', 'production_orders', ['subject', 'id']);
  await index('production_events_by_order', 'production_events', ['productionOrderId', 'id']);
  await createSerial(db, 'production_order');
}
