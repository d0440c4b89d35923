import {type Day, type DayRange, DomainError, type reportRoutes} from '@wdm/domain';
import type {Context} from '../../context';
import {type ReportName, type ReportQuery, runReport} from '../../views/reports/reports';
import type {Handlers} from './types';

const isReversed = (query: DayRange | {day: Day}) => 'to' in query && query.to < query.from;

const serve =
  <Name extends ReportName>(name: Name) =>
  ({db, today, settings, user, reportThread}: Context, {query}: {query: ReportQuery<Name>}) => {
    if (isReversed(query)) throw new DomainError('range_reversed');
    const job = {name, query, business: {today, currency: settings.currency, locale: user.locale}};
    return reportThread ? reportThread.run(job) : runReport(db, job);
  };

export const reportHandlers: Handlers<typeof reportRoutes> = {
  reportSummary: serve('reportSummary'),
  reportBreakdown: serve('reportBreakdown'),
  reportCauses: serve('reportCauses'),
  reportProduction: serve('reportProduction'),
  reportRecords: serve('reportRecords'),
  reportStock: serve('reportStock'),
  reportMargins: serve('reportMargins'),
  reportMarginLines: serve('reportMarginLines'),
  reportLosses: serve('reportLosses'),
  reportStockValue: serve('reportStockValue'),
  exportReport: serve('exportReport'),
  exportAccounts: serve('exportAccounts'),
};
