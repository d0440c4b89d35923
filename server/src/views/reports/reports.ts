import type {reportRoutes, RouteRequest, RouteResponse} from '@wdm/domain';
import {type Db, pageOfRows} from '../../db';
import type {FileResponse} from '../../fileResponse';
import {breakDown} from './breakdown';
import {rankCauses} from './causes';
import {listLosses} from './losses';
import {listMarginLines, marginsBy} from './margins';
import {plannedAgainstMade} from './production';
import {listRecords} from './records';
import type {ReportContext} from './scope';
import {reportStock} from './stock';
import {valueStock} from './stockValue';
import {summarise} from './summary';

type Routes = typeof reportRoutes;
export type ReportName = keyof Routes;
export type ReportQuery<Name extends ReportName> = RouteRequest<Routes[Name]>['query'];
export type ReportResult<Name extends ReportName> = Routes[Name]['response'] extends 'file'
  ? FileResponse
  : RouteResponse<Routes[Name]>;

export interface ReportJob<Name extends ReportName = ReportName> {
  name: Name;
  query: ReportQuery<Name>;
  business: Omit<ReportContext, 'db'>;
}

const reports: {[Name in ReportName]: (ctx: ReportContext, query: ReportQuery<Name>) => Promise<ReportResult<Name>>} = {
  reportSummary: summarise,
  reportBreakdown: async (ctx, query) => pageOfRows(await breakDown(ctx, query, query.by), query),
  reportCauses: async (ctx, query) => pageOfRows(await rankCauses(ctx, query, query.of), query),
  reportProduction: async (ctx, query) => pageOfRows(await plannedAgainstMade(ctx, query), query),
  reportRecords: listRecords,
  reportStock,
  async reportMargins(ctx, query) {
    const rows = await marginsBy(ctx, query, query.by);
    return pageOfRows(query.uncosted === 'true' ? rows.filter(row => Number(row.uncostedSales)) : rows, query);
  },
  reportMarginLines: listMarginLines,
  reportLosses: listLosses,
  async reportStockValue(ctx, query) {
    const {rows, ...totals} = await valueStock(ctx, query.day);
    return {...totals, ...pageOfRows(query.uncosted === 'true' ? rows.filter(row => !row.value) : rows, query)};
  },
  exportReport: async (ctx, query) => (await import('./export/exportReport')).exportReport(ctx, query),
  exportAccounts: async (ctx, query) => (await import('./export/accountSheets')).exportAccounts(ctx, query),
};

/** All of a report's queries see the books at one moment. */
export const runReport = <Name extends ReportName>(db: Db, {name, query, business}: ReportJob<Name>) =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(snapshot => reports[name]({...business, db: snapshot}, query));
