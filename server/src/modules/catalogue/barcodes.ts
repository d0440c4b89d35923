import {barcodeKey, codeKey, DomainError, ONE_UNIT, parseQty, readCode} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {type Db, newId} from '../../db';
import {lockCatalogue} from './changes';

/** The product that a scanned or typed code stands for: by one of its barcodes, else by its SKU. */
export async function findByCode(db: Db, code: string): Promise<{productId: string; packQty: bigint} | undefined> {
  const scanned = readCode(code);
  if (scanned.kind !== 'goods') return undefined;
  const barcodes = await db
    .selectFrom('product_barcodes')
    .select(['productId', 'packQty', 'key'])
    .where('key', 'in', scanned.keys)
    .execute();
  const [barcode] = scanned.keys.flatMap(key => barcodes.filter(row => row.key === key));
  if (barcode) return {productId: barcode.productId, packQty: barcode.packQty};
  const product = await db
    .selectFrom('products')
    .select('id')
    .where('skuKey', '=', codeKey(scanned.text))
    .executeTakeFirst();
  return product && {productId: product.id, packQty: ONE_UNIT};
}

export const barcodeOwner = (db: Db, code: string) =>
  db
    .selectFrom('product_barcodes')
    .innerJoin('products', 'products.id', 'productId')
    .select(['products.id', 'name'])
    .where('key', '=', barcodeKey(code))
    .executeTakeFirst();

export const skuOwner = (db: Db, sku: string) =>
  db.selectFrom('products').select(['id', 'name']).where('skuKey', '=', codeKey(sku)).executeTakeFirst();

/** A code may equal its own product's SKU, but no other's: a scan would then count the wrong goods. */
export async function addBarcode({db}: AnyContext, productId: string, input: {code: string; packQty: string}) {
  await lockCatalogue(db);
  const product = await db.selectFrom('products').select('id').where('id', '=', productId).executeTakeFirst();
  if (!product) throw new DomainError('not_found');
  const bySku = await skuOwner(db, input.code);
  const owner = (await barcodeOwner(db, input.code)) ?? (bySku?.id === productId ? undefined : bySku);
  if (owner) throw new DomainError('barcode_taken', {product: owner.name});
  await db
    .insertInto('product_barcodes')
    .values({id: newId(), productId, code: input.code, key: barcodeKey(input.code), packQty: parseQty(input.packQty)})
    .execute();
}

export async function removeBarcode({db}: AnyContext, productId: string, barcodeId: string): Promise<void> {
  const {numDeletedRows} = await db
    .deleteFrom('product_barcodes')
    .where('id', '=', barcodeId)
    .where('productId', '=', productId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new DomainError('not_found');
}
