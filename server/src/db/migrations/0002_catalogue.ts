import {columnTypes, primaryKey, required, requiredReference, type MigrationDb} from '../columns';

async function createProducts(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  await db.schema
    .createTable('categories')
    .addColumn('id', text, primaryKey)
    .addColumn('name', text, required)
    .addColumn('parentId', text)
    .addColumn('archivedAt', text)
    .execute();

  await db.schema
    .createTable('products')
    .addColumn('id', text, primaryKey)
    .addColumn('sku', text, required)
    .addColumn('skuKey', text, column => column.notNull().unique())
    .addColumn('name', text, required)
    .addColumn('unit', text, required)
    .addColumn('categoryId', text, requiredReference('categories'))
    .addColumn('salePrice', integer, required)
    .addColumn('lowStockLevel', integer, required)
    .addColumn('listed', integer, required)
    .addColumn('archivedAt', text)
    .addColumn('search', text, required)
    .execute();
  await db.schema.createIndex('products_by_name').on('products').columns(['search', 'id', 'archivedAt']).execute();
  await db.schema
    .createIndex('products_by_category')
    .on('products')
    .columns(['categoryId', 'search', 'id', 'archivedAt', 'listed'])
    .execute();

  await db.schema
    .createTable('product_barcodes')
    .addColumn('id', text, primaryKey)
    .addColumn('productId', text, requiredReference('products'))
    .addColumn('code', text, required)
    .addColumn('key', text, column => column.notNull().unique())
    .addColumn('packQty', integer, required)
    .execute();
  await db.schema.createIndex('barcodes_by_product').on('product_barcodes').columns(['productId', 'id']).execute();
}

async function createParties(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  await db.schema
    .createTable('parties')
    .addColumn('id', text, primaryKey)
    .addColumn('code', text, required)
    .addColumn('codeKey', text, column => column.notNull().unique())
    .addColumn('kind', text, required)
    .addColumn('name', text, required)
    .addColumn('address', text, required)
    .addColumn('phone', text, required)
    .addColumn('creditLimit', integer)
    .addColumn('paymentTermsDays', integer)
    .addColumn('archivedAt', text)
    .addColumn('search', text, required)
    .execute();
  await db.schema.createIndex('parties_by_name').on('parties').columns(['search', 'id']).execute();

  await db.schema
    .createTable('customer_prices')
    .addColumn('partyId', text, requiredReference('parties'))
    .addColumn('productId', text, requiredReference('products'))
    .addColumn('price', integer, required)
    .addPrimaryKeyConstraint('customer_prices_key', ['partyId', 'productId'])
    .execute();

  await db.schema
    .createTable('price_list_items')
    .addColumn('id', text, primaryKey)
    .addColumn('supplierId', text, requiredReference('parties'))
    .addColumn('productId', text, requiredReference('products'))
    .addColumn('unitPrice', integer, required)
    .addColumn('effectiveFrom', text, required)
    .addUniqueConstraint('one_price_a_day', ['supplierId', 'productId', 'effectiveFrom'])
    .execute();
  await db.schema.createIndex('price_list_by_product').on('price_list_items').column('productId').execute();
}

export async function up(db: MigrationDb): Promise<void> {
  await createProducts(db);
  await createParties(db);
}
