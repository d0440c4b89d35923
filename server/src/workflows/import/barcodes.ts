import {barcodeKey, formatQty, nameField, positiveQtyField} from '@wdm/domain';
import {saveBarcodes, type ImportedBarcode} from '../../modules/catalogue';
import type {Columns} from '../../sheets/columns';
import type {List} from './list';
import {checkNewBarcode, plainBarcode, productCodes} from './productCodes';
import {productNameRemark, productOf, productsBySku, skuColumn} from './references';

const columns = {
  sku: skuColumn,
  name: productNameRemark,
  barcode: {heading: 'caseBarcode', holds: 'code', required: true, schema: nameField(100)},
  packQty: {heading: 'packQty', holds: 'number', required: true, schema: positiveQtyField},
} as const satisfies Columns;

/** Every code of a product, with what one scan of it counts. A scale code has no such size, and is left out. */
export const barcodeList: List<typeof columns, ImportedBarcode> = {
  columns,
  batchSize: 1000,

  async rows({db}) {
    const codes = await db
      .selectFrom('product_barcodes')
      .innerJoin('products', 'products.id', 'productId')
      .select(['sku', 'name', 'code as barcode', 'packQty'])
      .where('archivedAt', 'is', null)
      .where('packQty', '>', 0n)
      .orderBy('skuKey')
      .orderBy('product_barcodes.id')
      .execute();
    return codes.map(({packQty, ...names}) => ({packQty: formatQty(packQty), ...names}));
  },

  async planner({db}) {
    const products = await productsBySku(db);
    const codes = await productCodes(db, products);
    const stored = await db.selectFrom('product_barcodes').select(['key', 'packQty']).execute();
    const byKey = new Map(stored.map(({key, packQty}) => [key, {packQty: formatQty(packQty)}]));
    return {
      plan(row) {
        const {barcode, packQty} = row.values;
        const code = plainBarcode(barcode);
        const key = barcodeKey(code);
        const product = productOf(products, row);
        if (!product || !row.isFirst('barcode', key)) return undefined;
        const owner = codes.otherOwner(code, product);
        if (owner) return row.refuse('barcode', 'code_taken', {sku: owner.sku});
        if (codes.claimBarcode(key, product)) checkNewBarcode(row, code);
        const change = {productId: product.id, code, key, packQty};
        return {title: `${product.name} · ${code}`, before: byKey.get(key), after: {packQty}, change};
      },
    };
  },

  save: ({db}, changes) => saveBarcodes(db, changes),
};
