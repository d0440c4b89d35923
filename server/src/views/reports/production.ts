import {formatQty, type DayRange, type ProductionReportRow} from '@wdm/domain';
import {ratio, type ReportContext} from './scope';

/** Runs finished in the range, product by product, the lowest yield first. */
export async function plannedAgainstMade({db}: ReportContext, {from, to}: DayRange): Promise<ProductionReportRow[]> {
  const rows = await db
    .selectFrom('production_orders')
    .innerJoin('products', 'products.id', 'productId')
    .select(({fn}) => [
      'products.id as productId',
      'name',
      'unit',
      fn.countAll<bigint>().as('runs'),
      fn.sum<bigint>('plannedQty').as('planned'),
      fn.sum<bigint>('producedQty').as('made'),
    ])
    .where('finishedDay', '>=', from)
    .where('finishedDay', '<=', to)
    .groupBy('products.id')
    .execute();
  return rows
    .map(({runs, planned, made, ...product}) => ({
      ...product,
      runs: Number(runs),
      plannedQty: formatQty(planned),
      producedQty: formatQty(made),
      yield: ratio(made, planned),
    }))
    .sort((a, b) => Number(a.yield) - Number(b.yield) || (a.productId < b.productId ? -1 : 1));
}

/** Products have different units, so it is their yields that are averaged, each once for every run. */
export function overallYield(rows: ProductionReportRow[]) {
  const runs = rows.reduce((total, row) => total + row.runs, 0);
  const weighted = rows.reduce((total, row) => total + Number(row.yield) * row.runs, 0);
  return {productionRuns: runs, productionYield: runs === 0 ? null : weighted / runs};
}
