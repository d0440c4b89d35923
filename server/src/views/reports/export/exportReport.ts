import {
  BREAKDOWNS,
  CAUSE_KINDS,
  COST_TABLES,
  type ExportTable,
  type reportRoutes,
  type RouteRequest,
} from '@wdm/domain';
import type {FileResponse} from '../../../fileResponse';
import type {ReportContext} from '../scope';
import {knowsAnyCost} from '../stockValue';
import {costSheets} from './costSheets';
import {spreadsheetFile} from './files';
import {breakdownSheet, causeSheet, productionSheet, summarySheets} from './operationSheets';
import type {Sheet} from './sheet';
import {stockSheet} from './stockSheet';

type Request = RouteRequest<typeof reportRoutes.exportReport>['query'];

async function sheetFor(ctx: ReportContext, request: Request, table: ExportTable): Promise<Sheet> {
  switch (table) {
    case 'operations':
      return (await summarySheets(ctx, request))[0];
    case 'stock':
      return stockSheet(ctx, request);
    case 'production':
      return productionSheet(ctx, request);
    case 'shortfalls':
    case 'returns':
      return causeSheet(ctx, request, table);
    case 'driver':
    case 'customer':
    case 'supplier':
    case 'product':
      return breakdownSheet(ctx, request, table);
    default:
      return costSheets[table](ctx, request);
  }
}

async function workbookFor(ctx: ReportContext, request: Request): Promise<Sheet[]> {
  if (request.table !== 'operations') return [await sheetFor(ctx, request, request.table)];
  const sheets: Sheet[] = await summarySheets(ctx, request);
  const ofCosts = (await knowsAnyCost(ctx.db)) ? COST_TABLES : [];
  for (const table of [...BREAKDOWNS, ...CAUSE_KINDS, 'production', ...ofCosts] as const) {
    sheets.push(await sheetFor(ctx, request, table));
  }
  return sheets;
}

export async function exportReport(ctx: ReportContext, request: Request): Promise<FileResponse> {
  const {table, from, to, format} = request;
  const sheets = format === 'csv' ? [await sheetFor(ctx, request, table)] : await workbookFor(ctx, request);
  return spreadsheetFile(`${table}-${from}-${to}`, format, sheets);
}
