import {
  formatAmount,
  formatQty,
  isDoubtfulFigure,
  max,
  type Page,
  type Stocktake,
  type StocktakeFinding,
  type StocktakeLine,
  type StocktakeReview,
  sum,
} from '@wdm/domain';
import type {Context} from '../../context';
import {mapPage, pageOfRows, type PageRequest} from '../../db';
import {readStocktake} from '../../modules/stocktakes';
import {type CountedFinding, findingsOf} from './findings';
import {describeStocktake} from './queries';

function toLine({line, counts: [count, ...earlier]}: CountedFinding, currency: string): StocktakeLine {
  const other = earlier.find(each => each.qtyCounted !== count?.qtyCounted);
  return {
    productId: line.productId,
    sku: line.sku,
    name: line.name,
    unit: line.unit,
    shelf: line.shelf,
    finding: line.finding,
    qtyCounted: count ? formatQty(count.qtyCounted) : null,
    qtyExpected: formatQty(line.qtyExpected),
    difference: formatQty(line.difference),
    value: formatAmount(line.value, currency),
    countedAt: count?.at ?? null,
    countedByName: count?.userName ?? null,
    disputed: other ? {qtyCounted: formatQty(other.qtyCounted), byName: other.userName} : null,
  };
}

/** With no difference to value, it goes by all of the products. */
function valuedAt(found: CountedFinding[]): StocktakeReview['valuedAt'] {
  const different = found.filter(({line}) => line.difference !== 0n);
  const costed = (different.length > 0 ? different : found).map(({line}) => line.unitCost !== null);
  if (!costed.includes(true)) return 'salePrice';
  return costed.includes(false) ? 'both' : 'cost';
}

export function toReview(stocktake: Stocktake, found: CountedFinding[], currency: string): StocktakeReview {
  const findings = {different: 0, uncounted: 0, matching: 0, overtaken: 0};
  for (const {line} of found) findings[line.finding]++;
  const total = (sign: bigint) => formatAmount(sum(found.map(({line}) => max(0n, sign * line.value))), currency);
  const doubtful = found.filter(
    ({line}) => !stocktake.postedAt && isDoubtfulFigure(line.qtyExpected + line.difference, line.qtyExpected),
  );
  return {
    ...stocktake,
    findings,
    missingValue: total(-1n),
    foundValue: total(1n),
    valuedAt: valuedAt(found),
    doubtful: doubtful.map(each => toLine(each, currency)),
  };
}

export async function reviewStocktake(ctx: Context, id: string): Promise<StocktakeReview> {
  // Its revision is read first, so that it never vouches for counts that are not in these figures.
  const stocktake = await describeStocktake(ctx, id);
  return toReview(stocktake, await findingsOf(ctx, await readStocktake(ctx.db, id)), ctx.settings.currency);
}

export async function listStocktakeLines(
  ctx: Context,
  id: string,
  {finding, ...request}: PageRequest & {finding?: StocktakeFinding},
): Promise<Page<StocktakeLine>> {
  const all = await findingsOf(ctx, await readStocktake(ctx.db, id));
  const found = all.filter(({line}) => !finding || line.finding === finding);
  return mapPage(pageOfRows(found, request), each => toLine(each, ctx.settings.currency));
}
