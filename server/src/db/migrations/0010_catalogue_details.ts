import {searchText} from '@wdm/domain';
import {sql, type ColumnDefinitionBuilder} from 'kysely';
import {columnTypes, type MigrationDb} from '../columns';

const MAX_SEARCH_LENGTH = 400;
const NO_SHELF_KEY = '1';

const startsAs = (value: string | number) => (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(value);

async function addColumns(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  const products = db.schema.alterTable('products');
  await products.addColumn('shelf', text, startsAs('')).execute();
  await products.addColumn('shelfKey', text, startsAs(NO_SHELF_KEY)).execute();
  await products.addColumn('wholeUnits', integer, startsAs(0)).execute();
  await products.addColumn('tolerance', integer, startsAs(0)).execute();
  await products.addColumn('taxRate', integer).execute();
  await products.addColumn('openingCost', integer).execute();
  await db.schema.createIndex('products_by_shelf').on('products').columns(['shelfKey', 'search', 'id']).execute();

  const parties = db.schema.alterTable('parties');
  await parties.addColumn('deliveryInstructions', text, startsAs('')).execute();
  await parties.addColumn('taxId', text, startsAs('')).execute();
  await parties.addColumn('taxExempt', integer, startsAs(0)).execute();
}

async function addSettings(db: MigrationDb): Promise<void> {
  const {rows} = await sql<{json: string}>`select json from settings`.execute(db);
  for (const {json} of rows) {
    await sql`update settings set json = ${JSON.stringify({...JSON.parse(json), taxId: '', taxRate: '0'})}`.execute(db);
  }
}

/** Searches now leave apostrophes out, and find a phone number as it is written. */
async function rewriteSearches(db: MigrationDb): Promise<void> {
  type Row = Record<string, string>;
  async function rewrite(table: string, key: string, column: string, wordsOf: (row: Row) => unknown[]): Promise<void> {
    for (const row of (await sql<Row>`select * from ${sql.table(table)}`.execute(db)).rows) {
      const words = searchText(wordsOf(row).join(' ')).slice(0, MAX_SEARCH_LENGTH);
      if (words === row[column]) continue;
      const update = sql`update ${sql.table(table)} set ${sql.id(column)} = ${words} where ${sql.id(key)} = ${row[key]}`;
      await update.execute(db);
    }
  }
  await rewrite('products', 'id', 'search', ({name, sku}) => [name, sku]);
  await rewrite('parties', 'id', 'search', ({name, code, phone = ''}) => [name, code, phone.replace(/\D/g, ''), phone]);
  await rewrite('production_subjects', 'subject', 'manager', ({manager}) => [manager]);
}

export async function up(db: MigrationDb): Promise<void> {
  await addColumns(db);
  await addSettings(db);
  await rewriteSearches(db);
}
