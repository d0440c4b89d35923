import {addDays, CostBook, groupedBy, type Holding, inCostOrder} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {type Db, inBatches, insertRows} from '../../db';
import {COSTED_DELIVERIES} from './costs';
import {type HeldLevel, holdStock} from './levels';
import type {StockMovementRow} from './tables';

const VALUATION = ['costBefore', 'unitCost', 'cost'] as const;

/** Before every time. */
export const THE_BEGINNING = '';

function movementsSince(db: Db, since: string) {
  // No time zone is more than a day behind UTC.
  const firstDay = since && addDays(since.slice(0, 10), -1);
  return db
    .selectFrom('stock_movements as movement')
    .leftJoin('order_lines as line', 'line.id', 'movement.orderLineId')
    .selectAll('movement')
    .select(['line.rootLineId', 'line.unitPrice'])
    .where('movement.day', '>=', firstDay)
    .where('movement.at', '>=', since);
}

export const runMovementsSince = (db: Db, since: string) =>
  movementsSince(db, since).where('movement.kind', 'in', ['production_use', 'production_output']).execute();

type Booked = Awaited<ReturnType<typeof runMovementsSince>>[number];

interface Stretch {
  levels: readonly HeldLevel[];
  /** Those of every run since. */
  runMovements: readonly Booked[];
  since: string;
  /** Movements just booked, whose `costBefore` says nothing yet. */
  newIds?: ReadonlySet<string>;
}

/** Works costs out from `since` on. Gives the movements that are stored otherwise, and how each product then stands. */
export async function workOutCosts(db: Db, currency: string, {levels, runMovements, since, newIds}: Stretch) {
  const holdings = new Map<string, Holding>();
  for (const {productId, onHand, averageCost, averagedAt, openingCost} of levels) {
    holdings.set(productId, {onHand, averagedAt, averageCost: since ? (averageCost ?? openingCost) : openingCost});
  }
  let own: Booked[] = [];
  await inBatches([...holdings.keys()], async ids => {
    own = own.concat(await movementsSince(db, since).where('movement.productId', 'in', ids).execute());
  });
  const runIds = new Set(own.map(row => row.productionOrderId));
  const others = runMovements.filter(row => runIds.has(row.productionOrderId) && !holdings.has(row.productId));
  const entries = inCostOrder([...own, ...others]);

  // Works back from now, so that nothing earlier is read.
  for (const {id, productId, qty, costBefore} of entries.flat().reverse()) {
    const holding = holdings.get(productId);
    if (!holding) continue;
    holding.onHand -= qty;
    if (since && !newIds?.has(id)) holding.averageCost = costBefore;
  }

  const book = new CostBook(holdings, currency);
  const returned = new Set(own.flatMap(row => (since && row.kind === 'restock' && row.rootLineId) || []));
  await inBatches([...returned], async ids => {
    const earlier = db
      .selectFrom(COSTED_DELIVERIES.as('delivery'))
      .where('rootLineId', 'in', ids)
      .where('at', '<', since);
    for (const delivery of await earlier.selectAll().execute()) book.noteTakenOut(delivery.rootLineId, delivery);
  });

  const revalued: StockMovementRow[] = [];
  for (const [booked, valuation] of entries.flatMap(entry => book.book(entry))) {
    if (VALUATION.every(column => booked[column] === valuation[column])) continue;
    const {rootLineId: _chain, unitPrice: _price, ...row} = booked;
    revalued.push(Object.assign(row, valuation));
  }
  return {revalued, holdings};
}

async function wereInRuns(db: Db, productIds: readonly string[], since: string): Promise<boolean> {
  const inRuns = movementsSince(db, since).where('movement.productionOrderId', 'is not', null).limit(1);
  let found = false;
  await inBatches(productIds, async ids => {
    found ||= (await inRuns.where('movement.productId', 'in', ids).execute()).length > 0;
  });
  return found;
}

/** Holds these products, and all that has been made of them since, however indirectly. */
async function holdWithOutputs(db: Db, productIds: readonly string[], since: string) {
  const levels = new Map<string, HeldLevel>();
  let runMovements: Booked[] = [];
  for (let reached = productIds; reached.length > 0;) {
    for (const level of await holdStock(db, reached)) levels.set(level.productId, level);
    // Read after each lock, since a run may have finished while it was waited for.
    if (!(await wereInRuns(db, reached, since))) break;
    runMovements = await runMovementsSince(db, since);
    const ofKind = groupedBy(runMovements, row => row.kind);
    const runIds = new Set(
      ofKind('production_use').flatMap(row => (levels.has(row.productId) ? row.productionOrderId : [])),
    );
    reached = ofKind('production_output').flatMap(({productId, productionOrderId}) =>
      runIds.has(productionOrderId) && !levels.has(productId) ? productId : [],
    );
  }
  return {levels: [...levels.values()], runMovements};
}

/** Stores these products' costs afresh from `since` on. Call it from the beginning when an opening cost has changed. */
export async function recost(
  {db, settings}: Pick<AnyContext, 'db' | 'settings'>,
  productIds: readonly string[],
  since = THE_BEGINNING,
  newIds?: ReadonlySet<string>,
): Promise<void> {
  const held = await holdWithOutputs(db, productIds, since);
  const {revalued, holdings} = await workOutCosts(db, settings.currency, {...held, since, newIds});
  await insertRows(db, 'stock_movements', revalued, VALUATION);
  await inBatches(held.levels, levels =>
    db
      .insertInto('stock_levels')
      .values(levels.map(({openingCost: _opening, ...level}) => ({...level, ...holdings.get(level.productId)})))
      .onConflict(conflict =>
        conflict.column('productId').doUpdateSet(({ref}) => ({
          averageCost: ref('excluded.averageCost'),
          averagedAt: ref('excluded.averagedAt'),
        })),
      )
      .execute(),
  );
}
