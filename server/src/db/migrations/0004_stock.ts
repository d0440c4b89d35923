import {columnTypes, primaryKey, required, requiredReference, type MigrationDb} from '../columns';

export async function up(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  await db.schema
    .createTable('stock_movements')
    .addColumn('id', text, primaryKey)
    .addColumn('productId', text, requiredReference('products'))
    .addColumn('kind', text, required)
    .addColumn('qty', integer, required)
    .addColumn('value', integer)
    .addColumn('orderId', text)
    .addColumn('partyId', text)
    .addColumn('driverId', text)
    .addColumn('productionOrderId', text)
    .addColumn('reason', text)
    .addColumn('userId', text)
    .addColumn('at', text, required)
    .addColumn('day', text, required)
    .execute();
  await db.schema
    .createIndex('movements_by_product')
    .on('stock_movements')
    .columns(['productId', 'day', 'id'])
    .execute();

  await db.schema
    .createTable('stock_levels')
    .addColumn('productId', text, column => requiredReference('products')(column).primaryKey())
    .addColumn('onHand', integer, required)
    .execute();
}
