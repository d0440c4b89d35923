export {addBarcode, findByCode, removeBarcode} from './barcodes';
export {createCategory, listCategories, updateCategory} from './categories';
export {categoryIdsUnder, readCategoryTree} from './categoryTree';
export {lockCatalogue} from './changes';
export {addCategories, type ImportedBarcode, saveBarcodes, saveParties, saveProducts} from './imported';
export {type OrderParty, readOrderParty} from './orderParty';
export {removeOwnPrice, saveCustomerPrices, saveSupplierPrices, setOwnPrice} from './ownPrices';
export {
  createParty,
  findPartyByCode,
  getParty,
  listParties,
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
export {listPartyProducts, ownPriceOf, pricedProducts, taxRateFor} from './prices';
export {
  assertProductExists,
  BY_NAME,
  forManager,
  listProducts,
  matchingProducts,
  type ProductMatch,
  productMatch,
  productName,
  readProduct,
  selectMatching,
  selectProducts,
  withStock,
} from './productQueries';
export {createProduct, updateProduct} from './products';
export type {CategoryRow} from './tables';
