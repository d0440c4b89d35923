import type {StocktakeFinding} from '@wdm/domain';
import type {Context} from '../../context';
import type {Db, PageRequest} from '../../db';
import {writeJson} from '../../jsonText';
import type {StocktakeContext} from './findings';
import {getStocktakeSheet} from './queries';
import {listStocktakeLines, reviewStocktake} from './review';

interface Queries {
  sheet: undefined;
  review: undefined;
  lines: PageRequest & {finding?: StocktakeFinding};
  file: {format: 'csv' | 'xlsx'};
}

type Reads = {[Name in keyof Queries]: (ctx: StocktakeContext, id: string, query: Queries[Name]) => Promise<unknown>};

const reads = {
  sheet: async (ctx, id) => writeJson(await getStocktakeSheet(ctx, id)),
  review: async (ctx, id) => writeJson(await reviewStocktake(ctx, id)),
  lines: listStocktakeLines,
  file: async (ctx, id, {format}) => (await import('./exportStocktake')).exportStocktake(ctx, id, format),
} satisfies Reads;

export interface StocktakeJob<Name extends keyof Queries = keyof Queries> {
  stocktakeId: string;
  name: Name;
  query: Queries[Name];
  reader: Omit<StocktakeContext, 'db'>;
}

export const runStocktakeJob = <Name extends keyof Queries>(db: Db, job: StocktakeJob<Name>) =>
  (reads as Reads)[job.name]({...job.reader, db}, job.stocktakeId, job.query);

/** These read every product that a stocktake covers, so they run on the reports' thread. */
export function readWholeStocktake<Name extends keyof Queries>(
  {db, now, settings, user, reportThread}: Context,
  name: Name,
  stocktakeId: string,
  query: Queries[Name],
) {
  const job = {stocktakeId, name, query, reader: {now, settings, user}};
  return (reportThread?.ask(job) ?? runStocktakeJob(db, job)) as ReturnType<(typeof reads)[Name]>;
}
