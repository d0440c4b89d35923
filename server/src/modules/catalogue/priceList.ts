import {DomainError, formatPrice, parsePrice, type PriceListItem, type priceListItemInput} from '@wdm/domain';
import {expressionBuilder} from 'kysely';
import type {z} from 'zod';
import type {Context} from '../../context';
import {type Db, lockName, mapPage, matchesWords, newId, pageInOrder, type PageRequest, type Tables} from '../../db';
import {assertProductOnSale, BY_NAME, matchingProducts} from './productQueries';

type ItemInput = z.infer<typeof priceListItemInput>;
type Search = PageRequest & {q?: string};

const supplierOf = ({user}: Context): string => user.partyId ?? '';

export const lockPriceList = (db: Db, supplierId: string) => lockName(db, `price list ${supplierId}`);

/** True for a row of `price_list_items` when a later price of its supplier has taken effect by `day`. */
export function isReplacedBy(day: string) {
  const eb = expressionBuilder<Tables, 'price_list_items'>();
  return eb.exists(
    eb
      .selectFrom('price_list_items as later')
      .select('later.id')
      .whereRef('later.supplierId', '=', 'price_list_items.supplierId')
      .whereRef('later.productId', '=', 'price_list_items.productId')
      .whereRef('later.effectiveFrom', '>', 'price_list_items.effectiveFrom')
      .where('later.effectiveFrom', '<=', day),
  );
}

const selectOwnItems = (ctx: Context) =>
  ctx.db
    .selectFrom('price_list_items')
    .innerJoin('products', 'products.id', 'productId')
    .selectAll('price_list_items')
    .select(['name', 'unit', 'search', isReplacedBy(ctx.today).as('replaced')])
    .where('supplierId', '=', supplierOf(ctx));

type ItemRow = Awaited<ReturnType<ReturnType<typeof selectOwnItems>['execute']>>[number];

const toItem = ({today, settings}: Context, row: ItemRow): PriceListItem => ({
  id: row.id,
  supplierId: row.supplierId,
  productId: row.productId,
  name: row.name,
  unit: row.unit,
  unitPrice: formatPrice(row.unitPrice, settings.currency),
  effectiveFrom: row.effectiveFrom,
  state: row.effectiveFrom > today ? 'upcoming' : row.replaced ? 'replaced' : 'current',
});

export async function listPriceList(ctx: Context, search: Search) {
  const query = selectOwnItems(ctx).where('archivedAt', 'is', null).where(matchesWords('search', search.q));
  const page = await pageInOrder(query, search, ['search', 'productId', 'effectiveFrom']);
  return mapPage(page, row => toItem(ctx, row));
}

export async function listPriceListProducts({db}: Context, search: Search) {
  const {query} = await matchingProducts(db, search);
  return mapPage(await pageInOrder(query, search, BY_NAME), ({id, name, unit}) => ({id, name, unit}));
}

export async function getPriceListItem(ctx: Context, id: string): Promise<PriceListItem> {
  const row = await selectOwnItems(ctx).where('price_list_items.id', '=', id).executeTakeFirst();
  if (!row) throw new DomainError('not_found');
  return toItem(ctx, row);
}

async function checkedColumns(ctx: Context, id: string, {productId, unitPrice, effectiveFrom}: ItemInput) {
  await lockPriceList(ctx.db, supplierOf(ctx));
  await assertProductOnSale(ctx.db, productId);
  const sameDay = await selectOwnItems(ctx)
    .where('productId', '=', productId)
    .where('effectiveFrom', '=', effectiveFrom)
    .executeTakeFirst();
  if (sameDay && sameDay.id !== id) throw new DomainError('price_date_taken');
  return {productId, unitPrice: parsePrice(unitPrice), effectiveFrom};
}

export async function createPriceListItem(ctx: Context, input: ItemInput): Promise<PriceListItem> {
  const id = newId();
  const columns = await checkedColumns(ctx, id, input);
  await ctx.db
    .insertInto('price_list_items')
    .values({id, supplierId: supplierOf(ctx), ...columns})
    .execute();
  return getPriceListItem(ctx, id);
}

/** Today's price, changed to start on a later day, announces the next one: the present one holds until then. */
export async function updatePriceListItem(ctx: Context, id: string, changes: Partial<ItemInput>) {
  await lockPriceList(ctx.db, supplierOf(ctx));
  const before = await getPriceListItem(ctx, id);
  const columns = await checkedColumns(ctx, id, {...before, ...changes});
  await ctx.db.updateTable('price_list_items').set(columns).where('id', '=', id).execute();
  const isPostponed = columns.productId === before.productId && columns.effectiveFrom > ctx.today;
  if (before.state === 'current' && isPostponed) await createPriceListItem(ctx, before);
  return getPriceListItem(ctx, id);
}

export async function deletePriceListItem(ctx: Context, id: string): Promise<void> {
  await getPriceListItem(ctx, id);
  await ctx.db.deleteFrom('price_list_items').where('id', '=', id).execute();
}
