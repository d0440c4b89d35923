import {BREAKDOWNS, CAUSE_KINDS, type ExportTable, type reportRoutes, type RouteRequest} from '@wdm/domain';
import type {FileResponse} from '../../../fileResponse';
import type {ReportContext} from '../scope';
import {toCsv, toXlsx} from './files';
import {breakdownSheet, causeSheet, productionSheet, summarySheets} from './operationSheets';
import type {Sheet} from './sheet';
import {stockSheet} from './stockSheet';

type Request = RouteRequest<typeof reportRoutes.exportReport>['query'];

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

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
    default:
      return breakdownSheet(ctx, request, table);
  }
}

async function workbookFor(ctx: ReportContext, request: Request): Promise<Sheet[]> {
  if (request.table !== 'operations') return [await sheetFor(ctx, request, request.table)];
  const sheets: Sheet[] = await summarySheets(ctx, request);
  for (const table of [...BREAKDOWNS, ...CAUSE_KINDS, 'production'] as const) {
    sheets.push(await sheetFor(ctx, request, table));
  }
  return sheets;
}

export async function exportReport(ctx: ReportContext, request: Request): Promise<FileResponse> {
  const {table, from, to, format} = request;
  return {
    fileName: `${table}-${from}-${to}.${format}`,
    contentType: CONTENT_TYPES[format],
    bytes:
      format === 'csv' ? toCsv(await sheetFor(ctx, request, table)) : await toXlsx(await workbookFor(ctx, request)),
  };
}
