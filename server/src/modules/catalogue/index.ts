export {addBarcode, findByCode, removeBarcode} from './barcodes';
export {createCategory, listCategories, updateCategory} from './categories';
export {categoryIdsUnder, readCategoryTree} from './categoryTree';
export {lockCatalogue} from './changes';
export {removeOwnPrice, saveCustomerPrices, setOwnPrice} from './ownPrices';
export {
  createParty,
  findPartyByCode,
  getParty,
  listParties,
  partyColumns,
  restateCreditLimits,
  toParty,
  updateParty,
} from './parties';
export {
  createPriceListItem,
  deletePriceListItem,
  getPriceListItem,
  isReplacedBy,
  listPriceList,
  listPriceListProducts,
  updatePriceListItem,
} from './priceList';
export {listCatalogue, listPartyProducts, ownPriceOf, pricedProducts} from './prices';
export {
  assertProductExists,
  BY_NAME,
  forManager,
  listProducts,
  matchingProducts,
  readProduct,
  selectProducts,
  withStock,
} from './productQueries';
export {createProduct, productColumns, updateProduct} from './products';
export type {BarcodeRow, CategoryRow, CustomerPriceRow, PartyRow, ProductRow} from './tables';
