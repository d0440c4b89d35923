import {barcodeKey, codeKey, toGtin} from '@wdm/domain';
import {type Db, everyRow} from '../../db';
import type {Column} from '../../sheets/columns';
import type {Row} from '../../sheets/Row';

interface Owner {
  id: string;
  sku: string;
}

type RowWithBarcode = Pick<Row<{barcode: Column}>, 'cell' | 'refuse' | 'warn'>;

const isGtin = (code: string): boolean => toGtin(code) !== null || barcodeKey(code) !== code;

/** Would be a UPC code with zeros in front. */
const lacksZeros = (code: string): boolean => /^\d{9,11}$/.test(code) && isGtin(code.padStart(12, '0'));

/** An EAN or UPC code without the spaces of its printed form, or the grouping and decimals of a number format. */
export function plainBarcode(code: string): string {
  const digits = code.replace(/[.,]0{1,2}$/, '').replace(/[\s.,]/g, '');
  return /^\d+$/.test(digits) && (isGtin(digits) || lacksZeros(digits)) ? digits : code;
}

/** Says where a new code looks like an EAN or UPC code, but is none. */
export function checkNewBarcode(row: RowWithBarcode, code: string): void {
  if (lacksZeros(code)) {
    if (typeof row.cell('barcode') === 'string') row.warn('barcode', 'barcode_may_lack_zeros');
    else row.refuse('barcode', 'barcode_zeros_lost');
  } else if (/^\d{7,14}$/.test(code) && !isGtin(code)) {
    row.warn('barcode', 'barcode_faulty');
  }
}

/** Who owns each SKU and barcode, in the store and in the rows read so far. */
export async function productCodes(db: Db, bySku: ReadonlyMap<string, Owner>) {
  const byId = new Map<string, Owner>();
  for (const product of bySku.values()) byId.set(product.id, product);
  const barcodes = new Map<string, Owner | undefined>();
  for await (const {key, productId} of everyRow(db.selectFrom('product_barcodes').select(['id', 'key', 'productId'])))
    barcodes.set(key, byId.get(productId));
  const newSkus = new Map<string, Owner>();
  const skuOwner = (key: string) => bySku.get(key) ?? newSkus.get(key);

  return {
    otherOwner: (code: string, {id}: Owner) =>
      [barcodes.get(barcodeKey(code)), skuOwner(codeKey(code))].find(owner => owner && owner.id !== id),
    claimSku: (product: Owner) => newSkus.set(codeKey(product.sku), product),
    /** True if the code is new. */
    claimBarcode(key: string, product: Owner): boolean {
      const isNew = !barcodes.has(key);
      barcodes.set(key, product);
      return isNew;
    },
  };
}
