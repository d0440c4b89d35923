import type {Caller, Context} from '../context';
import type {Db} from '../db';
import {writeJson} from '../jsonText';
import {getDayWithShares} from './days/day';
import {countShortages, idsOfShortOrders, listShortages} from './shortages/list';
import {getSupplyPlan} from './shortages/supplyPlan';
import {listStockProposals} from './stock/proposals';
import {checkPosting} from './stocktakes/checkPosting';
import {getStocktakeSheet, listStocktakeCounts} from './stocktakes/queries';
import {listStocktakeLines, reviewStocktake} from './stocktakes/review';

type Read<Args extends unknown[], Result> = (ctx: Context, ...args: Args) => Promise<Result>;

/** One text passes between threads far faster than many objects. */
const asJson =
  <Args extends unknown[], Result>(read: Read<Args, Result>) =>
  (ctx: Context, ...args: Args) =>
    read(ctx, ...args).then(writeJson);

/** Each of these goes through every product, or every open line. */
const reads = {
  day: asJson(getDayWithShares),
  shortages: asJson(listShortages),
  shortageCounts: countShortages,
  shortOrderIds: ({db}: Context) => idsOfShortOrders(db),
  supplyPlan: asJson(getSupplyPlan),
  stockProposals: listStockProposals,
  stocktakeSheet: asJson(getStocktakeSheet),
  stocktakeCounts: asJson(listStocktakeCounts),
  stocktakeReview: asJson(reviewStocktake),
  stocktakeLines: listStocktakeLines,
  stocktakePosting: checkPosting,
  stocktakeFile: async (ctx: Context, id: string, format: 'csv' | 'xlsx') =>
    (await import('./stocktakes/exportStocktake')).exportStocktake(ctx, id, format),
};

type Reads = typeof reads;
type ArgsOf<Name extends keyof Reads> = Reads[Name] extends Read<infer Args, unknown> ? Args : never;
type ResultOf<Name extends keyof Reads> = ReturnType<Reads[Name]> extends Promise<infer Result> ? Result : never;

export interface ReadJob {
  read: string;
  args: unknown[];
  caller: Caller<Context['user']>;
}

export const runLongRead = (ctx: Context, {read, args}: ReadJob) =>
  (reads[read as keyof Reads] as Read<unknown[], unknown>)(ctx, ...args);

/** Runs a read on the reports' thread, so that no other request waits for it. */
export function readOffThread<Name extends keyof Reads>(ctx: Context, read: Name, ...args: ArgsOf<Name>) {
  const job = {read, args, caller: {user: ctx.user, now: ctx.now}};
  return (ctx.reportThread?.ask(job) ?? runLongRead(ctx, job)) as Promise<ResultOf<Name>>;
}

// About three full days, which are read in a few hundredths of a second.
const MOST_ROWS_IN_PLACE = 6000;

async function productsAndOpenLines(db: Db): Promise<number> {
  const open = db.selectFrom('orders').where('stage', 'is not', null).where('dueDate', '>', '');
  const {products, lines} = await db
    .selectFrom('products')
    .select(({fn}) => fn.countAll().as('products'))
    .select(open.select(({fn}) => fn.sum('lineCount').as('lines')).as('lines'))
    .executeTakeFirstOrThrow();
  return Number(products) + Number(lines);
}

/** For the screens that are open all day: an ordinary business is spared the thread's start and memory. */
export async function readOffThreadIfLong<Name extends keyof Reads>(ctx: Context, read: Name, ...args: ArgsOf<Name>) {
  const isLong = (await productsAndOpenLines(ctx.db)) > MOST_ROWS_IN_PLACE;
  return readOffThread(isLong ? ctx : {...ctx, reportThread: undefined}, read, ...args);
}
