import {columnTypes, primaryKey, references, required, requiredReference, type MigrationDb} from '../columns';

export async function up(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  await db.schema
    .createTable('stocktakes')
    .addColumn('id', text, primaryKey)
    .addColumn('categoryId', text, references('categories'))
    .addColumn('shelf', text)
    .addColumn('revision', integer, required)
    .addColumn('countedCount', integer, required)
    .addColumn('startedAt', text, required)
    .addColumn('startedBy', text, requiredReference('users'))
    .addColumn('postedAt', text)
    .addColumn('postedBy', text, references('users'))
    .execute();
  await db.schema
    .createTable('stocktake_counts')
    .addColumn('stocktakeId', text, requiredReference('stocktakes'))
    .addColumn('productId', text, requiredReference('products'))
    .addColumn('userId', text, requiredReference('users'))
    .addColumn('qtyCounted', integer)
    .addColumn('at', text, required)
    .addColumn('revision', integer, required)
    .addPrimaryKeyConstraint('stocktake_counts_key', ['stocktakeId', 'productId', 'userId'])
    .execute();
  await db.schema
    .createIndex('stocktake_counts_by_revision')
    .on('stocktake_counts')
    .columns(['stocktakeId', 'revision'])
    .execute();
  await db.schema
    .createTable('stocktake_lines')
    .addColumn('stocktakeId', text, requiredReference('stocktakes'))
    .addColumn('position', integer, required)
    .addColumn('productId', text, requiredReference('products'))
    .addColumn('sku', text, required)
    .addColumn('name', text, required)
    .addColumn('unit', text, required)
    .addColumn('shelf', text, required)
    .addColumn('finding', text, required)
    .addColumn('qtyExpected', integer, required)
    .addColumn('difference', integer, required)
    .addColumn('value', integer, required)
    .addPrimaryKeyConstraint('stocktake_lines_key', ['stocktakeId', 'position'])
    .execute();
}
