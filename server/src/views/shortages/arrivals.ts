import {type Arrival, formatQty, groupedBy} from '@wdm/domain';
import {sql} from 'kysely';
import {type Db, inBatches} from '../../db';
import {goesShort, type Share} from './shares';

export type Coming = Omit<Arrival, 'qty'> & {productId: string; qty: bigint};

const unfinishedRuns = (db: Db) =>
  db.selectFrom('production_orders as run').where('run.status', 'in', ['draft', 'in_progress']);

export const unplacedPurchases = (db: Db) =>
  db.selectFrom('orders').where('orders.type', '=', 'purchase').where('orders.status', '=', 'draft');

/** What open purchases and unfinished runs will bring of each product, the soonest first. */
export async function arrivalsOf(db: Db, productIds: readonly string[]): Promise<(productId: string) => Coming[]> {
  const runs = unfinishedRuns(db).select(['id', 'code', 'productId', 'plannedQty as qty', 'dueDate']);
  const coming: Coming[] = productIds.length > 0 ? await runs.select(sql.lit('run' as const).as('kind')).execute() : [];
  await inBatches([...new Set(productIds)], async ids => {
    const purchases = db
      .selectFrom('order_lines as line')
      .innerJoin('orders', 'orders.id', 'line.orderId')
      .select(['orders.id', 'orders.code', 'line.productId', 'line.qtyOrdered as qty', 'orders.dueDate'])
      .where('line.productId', 'in', ids)
      .where('line.pending', '=', sql.lit('purchase' as const));
    for (const purchase of await purchases.execute()) coming.push({kind: 'purchase', ...purchase});
  });
  coming.sort((a, b) => (a.dueDate + a.id < b.dueDate + b.id ? -1 : 1));
  return groupedBy(coming, arrival => arrival.productId);
}

export const toArrival = ({kind, id, code, qty, dueDate}: Coming): Arrival => ({
  kind,
  id,
  code,
  qty: formatQty(qty),
  dueDate,
});

/** For each line that goes short, the arrival that completes it once those before it in line are served. */
export function arrivalsThatCover(lines: readonly Share[], arrivals: readonly Coming[]): Map<string, Coming> {
  const covering = new Map<string, Coming>();
  let spare = 0n;
  let used = 0;
  for (const {lineId, qty, share} of lines.filter(goesShort)) {
    spare -= qty - share;
    for (; spare < 0n && used < arrivals.length; used++) spare += arrivals[used]?.qty ?? 0n;
    const arrival = arrivals[used - 1];
    if (arrival && spare >= 0n) covering.set(lineId, arrival);
  }
  return covering;
}

const byProduct = (rows: {productId: string; qty: bigint}[]) => new Map(rows.map(row => [row.productId, row.qty]));

export const draftedQuantities = (db: Db): Promise<Map<string, bigint>> =>
  db
    .selectFrom('order_lines')
    .select(({fn}) => ['productId', fn.sum<bigint>('qtyOrdered').as('qty')])
    .where('orderId', 'in', unplacedPurchases(db).select('id'))
    .groupBy('productId')
    .execute()
    .then(byProduct);

export const plannedOutput = (db: Db): Promise<Map<string, bigint>> =>
  unfinishedRuns(db)
    .select(['productId', 'plannedQty'])
    .execute()
    .then(runs => {
      const totals = new Map<string, bigint>();
      for (const {productId, plannedQty} of runs) totals.set(productId, (totals.get(productId) ?? 0n) + plannedQty);
      return totals;
    });

export const materialsOfUnfinishedRuns = (db: Db) =>
  db
    .selectFrom('production_materials')
    .select('productId')
    .where('productionOrderId', 'in', unfinishedRuns(db).select('id'));

export const plannedUse = (db: Db): Promise<Map<string, bigint>> =>
  materialsOfUnfinishedRuns(db)
    .select(({fn}) => fn.sum<bigint>('qty').as('qty'))
    .groupBy('productId')
    .execute()
    .then(byProduct);
