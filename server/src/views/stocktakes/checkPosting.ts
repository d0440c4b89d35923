import {assertAmountFits, DomainError} from '@wdm/domain';
import type {Context} from '../../context';
import {readStocktake} from '../../modules/stocktakes';
import {findingsByShelf} from './findings';
import {describeStocktake} from './queries';
import {toReview} from './review';

// As many as are booked in a few hundredths of a second.
const PART_PRODUCTS = 250;

export interface StocktakePart {
  stocktakeId: string;
  position: number;
  productIds: string[];
}

/** Changes nothing. Gives the stocktake as it will be once posted, and its parts as JSON. */
export async function checkPosting(ctx: Context, stocktakeId: string) {
  const {currency} = ctx.settings;
  const stocktake = await describeStocktake(ctx, stocktakeId);
  if (stocktake.postedAt) throw new DomainError('stocktake_posted');
  const found = await findingsByShelf(ctx, await readStocktake(ctx.db, stocktakeId));
  for (const {line} of found) assertAmountFits(line.value, currency);

  const parts: string[] = [];
  for (let position = 0; position < found.length; position += PART_PRODUCTS) {
    const productIds = found.slice(position, position + PART_PRODUCTS).map(({line}) => line.productId);
    parts.push(JSON.stringify({stocktakeId, position, productIds} satisfies StocktakePart));
  }
  const posted = {...stocktake, postedAt: ctx.now.toISOString(), postedByName: ctx.user.displayName};
  return {review: toReview(posted, found, currency), parts};
}
