import {barcodeKey, codeKey, toGtin} from '@wdm/domain';
import type {Db} from '../../db';
import type {ProductRow} from '../../modules/catalogue';

type Owner = Pick<ProductRow, 'id' | 'sku'>;

/** Who owns each SKU and barcode, in the store and in the rows read so far. */
export async function productCodes(db: Db, products: readonly ProductRow[]) {
  const stored = await db
    .selectFrom('product_barcodes')
    .innerJoin('products', 'products.id', 'productId')
    .select(['key', 'products.id', 'sku'])
    .execute();
  const barcodes = new Map<string, Owner>(stored.map(row => [row.key, row]));
  const skus = new Map<string, Owner>(products.map(product => [product.skuKey, product]));

  const otherOwner = (code: string, {id}: Owner) =>
    [barcodes.get(barcodeKey(code)), skus.get(codeKey(code))].find(owner => owner && owner.id !== id);

  return {
    otherOwner,
    claimSku: (product: Owner) => skus.set(codeKey(product.sku), product),
    /** True if the code is new. */
    claimBarcode(code: string, product: Owner): boolean {
      const isNew = !barcodes.has(barcodeKey(code));
      barcodes.set(barcodeKey(code), product);
      return isNew;
    },
  };
}

const isGtin = (code: string): boolean => toGtin(code) !== null || barcodeKey(code) !== code;

/** An EAN or UPC code without the spaces of its printed form, or the grouping and decimals of a number format. */
export function plainBarcode(code: string): string {
  const digits = code.replace(/[.,]0{1,2}$/, '').replace(/[\s.,]/g, '');
  return /^\d+$/.test(digits) && (isGtin(digits) || lacksZeros(digits)) ? digits : code;
}

/** Looks like an EAN or UPC code, but is none. */
export const isFaultyGtin = (code: string): boolean => /^\d{7,14}$/.test(code) && !isGtin(code);

/** Would be a UPC code with zeros in front. */
export const lacksZeros = (code: string): boolean => /^\d{9,11}$/.test(code) && isGtin(code.padStart(12, '0'));
