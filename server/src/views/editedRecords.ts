import {formatAmount, type RouteName, type RouteRequest, type Routes} from '@wdm/domain';
import type {Context} from '../context';
import {getParty, getPriceListItem, listPartyProducts} from '../modules/catalogue';
import {readSettings} from '../modules/settings';
import {getProduct} from './productCard';
import {getProductionOrder} from './production/queries';
import {getRound, withRound} from './rounds';

export type EditRoute = {
  [Name in RouteName]: Routes[Name] extends {body: {shape: {was: unknown}}} ? Name : never;
}[RouteName];

type Readers = {[Name in EditRoute]: (ctx: Context, input: RouteRequest<Routes[Name]>) => Promise<object | undefined>};

/** For each route whose body is an `editOf`, its record as it stands, with the body's own names and spellings. */
export const editedRecords: Readers = {
  updateSettings: ({db}) => readSettings(db),
  updateProduct: (ctx, {params}) => getProduct(ctx, params.id),
  updateParty: async (ctx, {params}) => withRound(ctx, await getParty(ctx, params.id)),
  updateRound: (ctx, {params}) => getRound(ctx, params.id),
  updatePriceListItem: (ctx, {params}) => getPriceListItem(ctx, params.id),

  updateCategory: ({db}, {params}) =>
    db.selectFrom('categories').select(['name', 'parentId']).where('id', '=', params.id).executeTakeFirst(),

  async updateProductionOrder(ctx, {params}) {
    const run = await getProductionOrder(ctx, params.id);
    return {...run, materials: run.materials.map(({productId, qty}) => ({productId, qty}))};
  },

  async correctRun(ctx, {params}) {
    const {producedQty, materials} = await getProductionOrder(ctx, params.id);
    return {producedQty, materials: materials.map(({productId, usedQty}) => ({productId, qty: usedQty}))};
  },
  correctReturned: ({db}, {params}) =>
    db.selectFrom('outstanding').select('outcome').where('id', '=', params.id).executeTakeFirst(),
  correctVanItem: ({db}, {params}) =>
    db.selectFrom('van_items').select('outcome').where('id', '=', params.id).executeTakeFirst(),
  async setCustomerPrice(ctx, {params}) {
    const {items} = await listPartyProducts(ctx, params.id, {ids: params.productId, limit: 1});
    return {price: items[0]?.ownPrice ?? null};
  },

  async setOpeningBalance({db, settings}, {params}) {
    const opening = await db
      .selectFrom('invoices')
      .select(['total', 'dueDate'])
      .where('partyId', '=', params.id)
      .where('orderId', 'is', null)
      .executeTakeFirst();
    return opening && {amount: formatAmount(opening.total, settings.currency), dueDate: opening.dueDate};
  },
};
