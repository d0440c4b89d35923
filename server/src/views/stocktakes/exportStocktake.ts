import {dayIn, formatAmount, formatQty} from '@wdm/domain';
import {wordsIn} from '@wdm/domain/serverWords';
import type {Context} from '../../context';
import {readStocktake} from '../../modules/stocktakes';
import {spreadsheetFile} from '../reports/export/files';
import {money, plain, sheetOf} from '../reports/export/sheet';
import {type CountedFinding, findingsOf} from './findings';

export async function exportStocktake(ctx: Context, id: string, format: 'csv' | 'xlsx') {
  const {currency, timeZone} = ctx.settings;
  const stocktake = await readStocktake(ctx.db, id);
  const words = wordsIn(ctx.user.locale, 'stocktakes');
  const findings = await findingsOf(ctx, stocktake);
  const columnOf = ({line}: CountedFinding) => (line.unitCost === null ? 'valueAtSalePrice' : 'valueAtCost');
  const valueIn = (column: string) => (row: CountedFinding) =>
    columnOf(row) === column ? money(ctx.settings, formatAmount(row.line.value, currency)) : null;
  const sheet = sheetOf(ctx.user, 'stocktake', findings, {
    sku: ({line}) => line.sku,
    product: ({line}) => line.name,
    shelf: ({line}) => line.shelf,
    unit: ({line}) => line.unit,
    expected: ({line}) => plain(formatQty(line.qtyExpected)),
    counted: ({counts: [count]}) => plain(count ? formatQty(count.qtyCounted) : null),
    difference: ({line}) => plain(formatQty(line.difference)),
    ...Object.fromEntries([...new Set(findings.map(columnOf))].sort().map(column => [column, valueIn(column)])),
    finding: ({line}) => words(`finding.${line.finding}`),
    countedBy: ({counts: [count]}) => count?.userName ?? null,
    countedOn: ({counts: [count]}) => (count ? dayIn(new Date(count.at), timeZone) : null),
  });
  const day = dayIn(new Date(stocktake.postedAt ?? stocktake.startedAt), timeZone);
  return spreadsheetFile(`stocktake-${day}-${id.slice(-4)}`, format, [sheet]);
}
