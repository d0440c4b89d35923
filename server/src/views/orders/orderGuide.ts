import {
  formatAmount,
  formatQty,
  type OrderGuide,
  type Page,
  parseAmount,
  type PartyProduct,
  searchText,
} from '@wdm/domain';
import type {Context} from '../../context';
import type {Db} from '../../db';
import {findByCode, getParty, listPartyProducts} from '../../modules/catalogue';
import {stockFigures} from '../../modules/stock';
import {creditUsed} from './creditUsed';

const RECENT_ORDERS = 10;
const MOST_USUAL = 60;
const MOST_RANKED = 50;
const MOST_SUGGESTED = 8;

type Filter = Parameters<typeof listPartyProducts>[2];

export async function listProductsToOrder(ctx: Context, partyId: string, filter: Filter): Promise<Page<PartyProduct>> {
  const {items, nextCursor} = await listPartyProducts(ctx, partyId, filter);
  const stockOf = await stockFigures(
    ctx.db,
    items.map(product => product.id),
  );
  return {items: items.map(product => ({available: formatQty(stockOf(product.id).available), ...product})), nextCursor};
}

/** The last quantity of each product in a customer's recent orders, the most often ordered first. */
async function usualQuantities(db: Db, partyId: string): Promise<Map<string, bigint>> {
  const newest = db
    .selectFrom('orders')
    .select('id')
    .where('partyId', '=', partyId)
    .where('parentOrderId', 'is', null)
    .orderBy('id', 'desc')
    .limit(RECENT_ORDERS);
  // Each of the two has an index that passes over the rest of the history.
  const open = await newest.where('stage', 'is not', null).execute();
  const delivered = await newest.where('type', '=', 'sales').where('status', '=', 'delivered').execute();
  const orderIds = [...open, ...delivered].map(order => order.id);
  if (orderIds.length === 0) return new Map();

  const lines = await db
    .selectFrom('order_lines')
    .select(['productId', 'qtyOrdered', 'qtyRequested'])
    .where('orderId', 'in', orderIds)
    .where('removedAt', 'is', null)
    .orderBy('orderId', 'desc')
    .orderBy('position')
    .execute();
  const usual = new Map<string, {lastQty: bigint; times: number}>();
  for (const {productId, qtyOrdered, qtyRequested} of lines) {
    const {lastQty = qtyRequested ?? qtyOrdered, times = 0} = usual.get(productId) ?? {};
    usual.set(productId, {lastQty, times: times + 1});
  }
  const ranked = [...usual].sort(([, a], [, b]) => b.times - a.times).slice(0, MOST_USUAL);
  return new Map(ranked.map(([productId, {lastQty}]) => [productId, lastQty]));
}

async function usualProducts(ctx: Context, partyId: string, q?: string): Promise<OrderGuide['usual']> {
  const quantities = await usualQuantities(ctx.db, partyId);
  if (quantities.size === 0) return [];
  const {items} = await listProductsToOrder(ctx, partyId, {q, ids: [...quantities.keys()].join(), limit: MOST_USUAL});
  const onSale = new Map(items.map(product => [product.id, product]));
  return [...quantities].flatMap(([id, qty]) => {
    const product = onSale.get(id);
    return product ? {...product, lastQty: formatQty(qty)} : [];
  });
}

export async function getOrderGuide(ctx: Context, partyId: string): Promise<OrderGuide> {
  const {db, settings} = ctx;
  const {creditLimit: limit} = await getParty(ctx, partyId);
  const remainders = await db
    .selectFrom('outstanding')
    .innerJoin('order_lines as line', 'line.id', 'outstanding.orderLineId')
    .innerJoin('orders as followUp', 'followUp.id', 'outstanding.followUpOrderId')
    .select(['outstanding.productId', 'line.name', 'line.unit', 'outstanding.qty', 'followUp.dueDate'])
    .where('outstanding.partyId', '=', partyId)
    .where('outstanding.resolvedAt', 'is', null)
    .orderBy('outstanding.id')
    .execute();
  const leftOf = async (amount: string) =>
    formatAmount(parseAmount(amount, settings.currency) - (await creditUsed(db, partyId)), settings.currency);
  return {
    usual: await usualProducts(ctx, partyId),
    remainders: remainders.map(remainder => ({...remainder, qty: formatQty(remainder.qty)})),
    credit: limit === null ? null : {limit, left: await leftOf(limit)},
  };
}

/** Whoever types "cola" means Cola before Chocolate. */
function beginsWords(q: string, {name, sku}: PartyProduct): boolean {
  const text = ` ${searchText(`${name} ${sku}`)}`;
  return searchText(q)
    .split(' ')
    .every(word => text.includes(` ${word}`));
}

export async function suggestProducts(ctx: Context, partyId: string, q = ''): Promise<{products: PartyProduct[]}> {
  const find = async (filter: Omit<Filter, 'limit'>) =>
    (await listProductsToOrder(ctx, partyId, {...filter, limit: MOST_RANKED})).items;
  const coded = q && (await findByCode(ctx.db, q));
  const named = [
    ...(await usualProducts(ctx, partyId, q)).map(({lastQty: _, ...product}) => product),
    ...(await find({q})),
  ];
  const likeliest = [
    ...(coded ? await find({ids: coded.productId}) : []),
    ...named.filter(product => beginsWords(q, product)),
    ...named,
  ];
  return {products: [...new Map(likeliest.map(product => [product.id, product])).values()].slice(0, MOST_SUGGESTED)};
}
