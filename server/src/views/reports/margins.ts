import {
  type DayRange,
  formatAmount,
  formatCost,
  formatQty,
  type MarginBreakdown,
  type MarginFigures,
  type MarginLine,
  type MarginRow,
  type Page,
} from '@wdm/domain';
import {sql} from 'kysely';
import {mapPage, pageInOrder, type PageRequest} from '../../db';
import {namesOf} from './breakdown';
import {BELOW_COST, type Costed, soldGoods} from './costFacts';
import type {Fact} from './facts';
import {ratio, type ReportContext} from './scope';
import {addUp} from './totals';

const ifCosted = (column: string) => sql`case when cost is not null then ${sql.ref(column)} end`;

const TERMS = {
  qty: sql`qty`,
  traded: sql`traded`,
  sales: sql`value`,
  costedTrade: ifCosted('traded'),
  costedSales: ifCosted('value'),
  cost: sql`cost`,
};

function toFigures(sums: Partial<Record<keyof typeof TERMS, bigint>>, currency: string): MarginFigures {
  const {sales = 0n, costedTrade = 0n, costedSales = 0n, cost = 0n} = sums;
  const ifKnown = (amount: bigint) => formatCost(costedTrade === 0n ? null : amount, currency);
  return {
    costedSales: formatAmount(costedSales, currency),
    uncostedSales: formatAmount(sales - costedSales, currency),
    costOfSales: ifKnown(cost),
    margin: ifKnown(costedSales - cost),
    marginRate: costedSales > 0n ? ratio(costedSales - cost, costedSales) : null,
  };
}

export async function measureMargin(ctx: ReportContext, range: DayRange): Promise<MarginFigures> {
  const [sums = {}] = await addUp(ctx.db, soldGoods(ctx, range), TERMS);
  return toFigures(sums, ctx.currency);
}

/** The highest margin first, and last those whose cost is not known. */
export async function marginsBy(ctx: ReportContext, range: DayRange, by: MarginBreakdown): Promise<MarginRow[]> {
  const all = await addUp(ctx.db, soldGoods(ctx, range), TERMS, by === 'product' ? 'productId' : 'partyId');
  const rows = all.filter(row => row.traded !== 0n);
  const nameOf = await namesOf(
    ctx.db,
    by,
    rows.map(row => row.key),
  );
  return rows
    .sort(
      (a, b) =>
        Number(a.costedTrade === 0n) - Number(b.costedTrade === 0n) ||
        Number(b.costedSales - b.cost - (a.costedSales - a.cost)) ||
        Number(b.sales - a.sales) ||
        (a.key < b.key ? -1 : 1),
    )
    .map(row => ({id: row.key, qty: formatQty(row.qty), ...nameOf(row.key), ...toFigures(row, ctx.currency)}));
}

export async function measureBelowCost(ctx: ReportContext, range: DayRange) {
  const below = sql<Fact>`select * from (${soldGoods(ctx, range, true)}) as record where ${BELOW_COST}`;
  const [{lines = 0n, lost = 0n} = {}] = await addUp(ctx.db, below, {lines: sql`1`, lost: sql`cost - value`});
  return {belowCostLines: Number(lines), belowCostBy: formatAmount(lost, ctx.currency)};
}

/** For a join, PostgreSQL would read the whole table before it cuts the page. */
export const lookUp = <Value = string>(table: string, column: string, key: string) =>
  sql<Value>`(select ${sql.id(column)} from ${sql.id(table)} where id = ${sql.id('record', key)})`;

interface LineFilter extends DayRange {
  productId?: string;
  partyId?: string;
  belowCost?: string;
}

export async function listMarginLines(
  ctx: ReportContext,
  request: LineFilter & PageRequest,
): Promise<Page<MarginLine>> {
  let lines = ctx.db
    .selectFrom(sql<Omit<Fact, 'driverId'> & Costed>`(${soldGoods(ctx, request, true)})`.as('record'))
    .select(['id', 'orderId', 'day', 'qty', 'value', 'cost'])
    .select([lookUp('orders', 'code', 'orderId').as('code'), lookUp('parties', 'name', 'partyId').as('partyName')])
    .select([lookUp('products', 'name', 'productId').as('name'), lookUp('products', 'unit', 'productId').as('unit')]);
  if (request.productId) lines = lines.where('productId', '=', request.productId);
  if (request.partyId) lines = lines.where('partyId', '=', request.partyId);
  if (request.belowCost === 'true') lines = lines.where(BELOW_COST);
  return mapPage(
    await pageInOrder(lines, request, ['record.day', 'record.id'], 'desc'),
    ({qty, value, cost, ...line}) => ({
      qty: formatQty(qty),
      sales: formatAmount(value, ctx.currency),
      cost: formatCost(cost, ctx.currency),
      margin: formatCost(cost === null ? null : value - cost, ctx.currency),
      ...line,
    }),
  );
}
