import {DomainError, type StocktakeReview} from '@wdm/domain';
import {type Actor, type KeepAnswer, runRead, type Runtime, runWrite} from '../context';
import {acceptStocktake} from '../modules/imports';
import {lockOpenStocktake, markPosted} from '../modules/stocktakes';
import {readOffThread} from '../views/longReads';
import {finishImport} from './batches';

/** Like an import, it is checked aside, accepted in one step, and then booked in parts between which trade goes on. */
export async function postStocktake(
  runtime: Runtime,
  user: Actor,
  {id, revision}: {id: string; revision?: number},
  keepAnswer: KeepAnswer<StocktakeReview>,
): Promise<StocktakeReview> {
  const caller = {user, now: runtime.clock()};
  const {review, parts} = await runRead(runtime, caller, ctx => readOffThread(ctx, 'stocktakePosting', id));
  const accepted = await runWrite(runtime, caller, async ctx => {
    await keepAnswer(ctx, review);
    const present = Number((await lockOpenStocktake(ctx.db, id)).revision);
    if (present !== review.revision || present !== (revision ?? present)) throw new DomainError('stocktake_changed');
    await markPosted(ctx, id);
    return acceptStocktake(ctx, id, parts);
  });
  await finishImport(runtime, accepted);
  return review;
}
