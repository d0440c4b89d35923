import {CostBook, type Cost, type Holding, inCostOrder, type MovementToCost} from '@wdm/domain';
import {sql} from 'kysely';
import {columnTypes, type MigrationDb} from '../columns';
import {inBatches} from '../inBatches';

async function addColumns(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  const alter = (table: string) => db.schema.alterTable(table);
  for (const column of ['costBefore', 'unitCost', 'cost'])
    await alter('stock_movements').addColumn(column, integer).execute();
  await alter('stock_levels').addColumn('averageCost', integer).execute();
  await alter('stock_levels').addColumn('averagedAt', text).execute();
  await alter('stocktake_lines').addColumn('unitCost', integer).execute();
}

/** A movement named only its order, which can hold one product at two prices. */
async function nameOrderLines(db: MigrationDb): Promise<void> {
  const line = sql`
    select min(id) from order_lines as line
    where line."orderId" = stock_movements."orderId" and line."productId" = stock_movements."productId"`;
  await sql`
    update stock_movements set "orderLineId" = coalesce(
      (${line} and coalesce("qtyDelivered", "qtyCredited") = abs(stock_movements.qty)
        and coalesce("deliveredAmount", amount) = stock_movements.value),
      (${line} and coalesce("qtyDelivered", "qtyCredited") > 0))
    where "orderLineId" is null and kind in ('receipt', 'delivery', 'restock')`.execute(db);
}

/** The next few thousand, and all others of the last one's instant. Only a chain with a return is named. */
async function movementsAfter(db: MigrationDb, after: string): Promise<MovementToCost[]> {
  const {rows} = await sql<MovementToCost>`
    select m.id, m."productId", m.kind, m.cause, m.qty, m.at, m."unitCost", m."productionOrderId", m."orderLineId",
      line."unitPrice",
      (select min("rootLineId") from outstanding where "rootLineId" = line."rootLineId" and kind = 'returned') as "rootLineId"
    from stock_movements as m left join order_lines as line on line.id = m."orderLineId"
    where m.at > ${after} and m.at <= (
      select max(at) from (select at from stock_movements where at > ${after} order by at limit 5000) as page)
    order by m.at`.execute(db);
  return rows;
}

async function costHistory(db: MigrationDb): Promise<void> {
  const settings = await sql<{json: string}>`select json from settings`.execute(db);
  const {currency = 'USD'} = JSON.parse(settings.rows[0]?.json ?? '{}');
  const products = await sql<{id: string; openingCost: Cost}>`select id, "openingCost" from products`.execute(db);
  const holdings = new Map<string, Holding>(
    products.rows.map(({id, openingCost}) => [id, {onHand: 0n, averageCost: openingCost, averagedAt: null}]),
  );
  const book = new CostBook(holdings, currency);
  const whole = (cost: Cost) => sql`cast(${cost} as bigint)`;

  for (let page = await movementsAfter(db, ''); page.length > 0; page = await movementsAfter(db, page.at(-1)!.at)) {
    const known = inCostOrder(page)
      .flatMap(entry => book.book(entry))
      .filter(([, {costBefore, unitCost}]) => (costBefore ?? unitCost) !== null)
      .map(
        ([{id}, {costBefore, unitCost, cost}]) => sql`(${id}, ${sql.join([costBefore, unitCost, cost].map(whole))})`,
      );
    await inBatches(known, rows =>
      sql`
        update stock_movements set "costBefore" = given.column2, "unitCost" = given.column3, cost = given.column4
        from (values ${sql.join(rows)}) as given where id = given.column1`.execute(db),
    );
  }
  for (const [productId, {averageCost, averagedAt}] of holdings) {
    if (averagedAt === null) continue;
    await sql`
      update stock_levels set "averageCost" = ${averageCost}, "averagedAt" = ${averagedAt}
      where "productId" = ${productId}`.execute(db);
  }
}

export async function up(db: MigrationDb): Promise<void> {
  await addColumns(db);
  await nameOrderLines(db);
  await sql`create index movements_in_time on stock_movements (at)`.execute(db);
  await costHistory(db);
  await sql`drop index movements_in_time`.execute(db);
}
