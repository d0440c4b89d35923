import type {catalogueRoutes, partyRoutes, priceListRoutes} from '@wdm/domain';
import {
  addBarcode,
  createCategory,
  createParty,
  createPriceListItem,
  createProduct,
  deletePriceListItem,
  getParty,
  getPriceListItem,
  listCategories,
  listParties,
  listPriceList,
  listPriceListProducts,
  removeBarcode,
  removeOwnPrice,
  setOwnPrice,
  updateCategory,
  updateParty,
  updatePriceListItem,
} from '../../modules/catalogue';
import {listCatalogue} from '../../views/catalogue';
import {getOrderGuide, listProductsToOrder, suggestProducts} from '../../views/orders/orderGuide';
import {getProduct} from '../../views/productCard';
import {listFlaggedProducts} from '../../views/productLists';
import {withRound, withRounds} from '../../views/rounds';
import {changeProduct} from '../../workflows/changeProduct';
import {saveParty} from '../../workflows/saveParty';
import {type Handlers, ok} from './types';

export const catalogueHandlers: Handlers<typeof catalogueRoutes & typeof partyRoutes & typeof priceListRoutes> = {
  listCategories: (ctx, {query}) => listCategories(ctx, query),
  createCategory: (ctx, {body}) => createCategory(ctx, body),
  updateCategory: (ctx, {params, body}) => updateCategory(ctx, params.id, body),

  listProducts: (ctx, {query}) => listFlaggedProducts(ctx, query),
  getProduct: (ctx, {params}) => getProduct(ctx, params.id),
  createProduct: (ctx, {body}) => createProduct(ctx, body).then(({id}) => getProduct(ctx, id)),
  updateProduct: (ctx, {params, body}) => changeProduct(ctx, params.id, body).then(() => getProduct(ctx, params.id)),
  addBarcode: (ctx, {params, body}) => addBarcode(ctx, params.id, body).then(() => getProduct(ctx, params.id)),
  removeBarcode: (ctx, {params}) => removeBarcode(ctx, params.id, params.barcodeId).then(ok),
  listCatalogue: (ctx, {query}) => listCatalogue(ctx, query),

  listParties: async (ctx, {query}) => withRounds(ctx, await listParties(ctx, query)),
  getParty: async (ctx, {params}) => withRound(ctx, await getParty(ctx, params.id)),
  createParty: (ctx, {body}) => saveParty(ctx, createParty(ctx, body), body.roundId),
  updateParty: (ctx, {params, body}) => saveParty(ctx, updateParty(ctx, params.id, body), body.roundId),
  listPartyProducts: (ctx, {params, query}) => listProductsToOrder(ctx, params.id, query),
  getOrderGuide: (ctx, {params}) => getOrderGuide(ctx, params.id),
  suggestProducts: (ctx, {params, query}) => suggestProducts(ctx, params.id, query.q),
  setCustomerPrice: (ctx, {params, body}) =>
    setOwnPrice(ctx, {partyId: params.id, productId: params.productId, price: body.price}),
  removeCustomerPrice: (ctx, {params}) => removeOwnPrice(ctx, params.id, params.productId).then(ok),

  listPriceList: (ctx, {query}) => listPriceList(ctx, query),
  listPriceListProducts: (ctx, {query}) => listPriceListProducts(ctx, query),
  getPriceListItem: (ctx, {params}) => getPriceListItem(ctx, params.id),
  createPriceListItem: (ctx, {body}) => createPriceListItem(ctx, body),
  updatePriceListItem: (ctx, {params, body}) => updatePriceListItem(ctx, params.id, body),
  deletePriceListItem: (ctx, {params}) => deletePriceListItem(ctx, params.id).then(ok),
};
