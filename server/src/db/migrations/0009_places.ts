import {sql} from 'kysely';
import {columnTypes, primaryKey, required, type MigrationDb} from '../columns';
import {isPostgres} from '../dialect';
import {replayReloads} from './0009_reloads';

const run = async (db: MigrationDb, ...statements: string[]): Promise<void> => {
  for (const statement of statements) await sql.raw(statement).execute(db);
};

async function changeSchema(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  const [name, count] = [sql`${text} not null default`, sql`${integer} not null default 0`];
  const added = {
    orders: {finalPartyName: text, finalPartyAddress: text},
    order_lines: {orderType: sql`${name} 'sales'`, qtyCredited: integer},
    stock_levels: {loaded: count, toComeBack: count, damaged: count},
    stock_movements: {place: sql`${name} 'shelf'`, lot: text, orderLineId: text, cause: text},
    van_items: {reason: text, reloadedForLineId: text},
  };
  for (const [table, columns] of Object.entries(added)) {
    for (const [column, type] of Object.entries(columns))
      await db.schema.alterTable(table).addColumn(column, type).execute();
  }
  await db.schema.alterTable('order_lines').renameColumn('qtyCounted', 'qtyLoaded').execute();
  await db.schema
    .createTable('place_changes')
    .addColumn('id', text, primaryKey)
    .addColumn('productId', text, required)
    .addColumn('orderLineId', text, required)
    .addColumn('fromPlace', text, required)
    .addColumn('toPlace', text, required)
    .addColumn('qty', integer, required)
    .addColumn('userId', text)
    .addColumn('at', text, required)
    .execute();
  await db.schema
    .createTable('stock_counts')
    .addColumn('id', text, primaryKey)
    .addColumn('productId', text, required)
    .addColumn('qtyCounted', integer)
    .addColumn('userId', text)
    .addColumn('at', text, required)
    .execute();
  await run(
    db,
    'create index place_changes_by_product on place_changes ("productId", at)',
    'create index stock_counts_by_product on stock_counts ("productId", at)',
    'drop index van_items_by_line',
    'create index van_items_by_chain on van_items ("rootLineId")',
  );
}

const nameWhatWasInferred = (db: MigrationDb) =>
  run(
    db,
    `update order_lines set "orderType" = orders.type, "qtyLoaded" = null,
       "qtyCredited" = case when orders.type = 'return' then "qtyLoaded" end
     from orders where orders.id = "orderId" and orders.type <> 'sales'`,
    `update van_items set reason = outstanding.reason
     from outstanding where outstanding."orderLineId" = van_items."orderLineId"`,
    `update stock_movements set cause = case
       when "orderId" is not null then 'lost' when reason = 'Shelf count' then 'count' when reason = 'Opening stock' then 'opening' end
     where kind = 'adjustment'`,
    `insert into stock_counts (id, "productId", "userId", at)
     select id, "productId", "userId", at from stock_movements where cause = 'count'`,
  );

/** A delivery note knows the company as it was. Other finished orders can only take it as it is. */
const keepFinalParties = (db: MigrationDb, party: string) =>
  run(
    db,
    `update orders set "finalPartyName" = ${party} ->> 'name', "finalPartyAddress" = ${party} ->> 'address'
     from documents where documents."orderId" = orders.id and documents.kind = 'delivery_note'`,
    `update orders set "finalPartyName" = parties.name, "finalPartyAddress" = parties.address
     from parties where parties.id = "partyId" and "finalPartyName" is null and stage is null and status not in ('draft', 'placed')`,
  );

const placeOpenGoods = (db: MigrationDb) =>
  run(
    db,
    `insert into place_changes (id, "productId", "orderLineId", "fromPlace", "toPlace", qty, at)
     select line.id, "productId", line.id, 'shelf', 'loaded', "qtyLoaded", "checkedAt"
     from order_lines as line join orders on orders.id = "orderId" where pending = 'sales' and "qtyLoaded" > 0
     union all
     select id, "productId", "orderLineId", 'shelf', case when reason = 'damaged' then 'damaged' else 'toComeBack' end, qty, "createdAt"
     from van_items where "settledAt" is null`,
    `insert into stock_levels ("productId", "onHand")
     select distinct "productId", 0 from place_changes where "productId" not in (select "productId" from stock_levels)`,
    ...['loaded', 'toComeBack', 'damaged'].map(
      place => `update stock_levels set "${place}" = (
        select coalesce(sum(qty), 0) from place_changes where "productId" = stock_levels."productId" and "toPlace" = '${place}')`,
    ),
  );

export async function up(db: MigrationDb): Promise<void> {
  await changeSchema(db);
  await nameWhatWasInferred(db);
  await keepFinalParties(db, `snapshot${isPostgres(db) ? '::json' : ''} -> 'party'`);
  await replayReloads(db);
  await placeOpenGoods(db);
}
