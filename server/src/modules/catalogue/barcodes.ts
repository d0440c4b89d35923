import {
  barcodeKey,
  barcodeToStore,
  codeKey,
  type CodeMatch,
  DomainError,
  ONE_UNIT,
  parseQty,
  readCode,
  scaleKey,
  weightUnitOf,
} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {type Db, newId} from '../../db';
import {lockCatalogue} from './changes';

/** The product that a scanned or typed code stands for: by one of its barcodes, else by its SKU. */
export async function findByCode(db: Db, code: string): Promise<(CodeMatch & {productId: string}) | undefined> {
  const scanned = readCode(code);
  if (scanned.kind !== 'goods') return undefined;
  const barcodes = await db
    .selectFrom('product_barcodes')
    .select(['productId', 'packQty', 'key'])
    .where('key', 'in', scanned.keys)
    .execute();
  const [barcode] = scanned.keys.flatMap(key => barcodes.filter(row => row.key === key));
  if (barcode) return barcode;
  const product = await db
    .selectFrom('products')
    .select('id')
    .where('skuKey', '=', codeKey(scanned.text))
    .executeTakeFirst();
  return product && {productId: product.id, packQty: ONE_UNIT};
}

const keyOwner = (db: Db, key: string) =>
  db
    .selectFrom('product_barcodes')
    .innerJoin('products', 'products.id', 'productId')
    .select(['products.id', 'name'])
    .where('key', '=', key)
    .executeTakeFirst();

export const barcodeOwner = (db: Db, code: string) => keyOwner(db, barcodeKey(code));

export const skuOwner = (db: Db, sku: string) =>
  db.selectFrom('products').select(['id', 'name']).where('skuKey', '=', codeKey(sku)).executeTakeFirst();

/** A code may equal its own product's SKU, but no other's: a scan would then count the wrong goods. */
export async function addBarcode(
  {db}: AnyContext,
  productId: string,
  input: {code: string; packQty: string; scale?: boolean},
) {
  await lockCatalogue(db);
  const product = await db.selectFrom('products').select('unit').where('id', '=', productId).executeTakeFirst();
  if (!product) throw new DomainError('not_found');
  if (input.scale && !weightUnitOf(product.unit)) throw new DomainError('not_sold_by_weight');
  // A scale code counts nothing by itself: each label brings its weight.
  const [key, packQty] = input.scale ? [scaleKey(input.code), 0n] : [barcodeKey(input.code), parseQty(input.packQty)];
  const bySku = input.scale ? undefined : await skuOwner(db, input.code);
  const owner = (await keyOwner(db, key)) ?? (bySku?.id === productId ? undefined : bySku);
  if (owner) throw new DomainError('barcode_taken', {product: owner.name});
  await db
    .insertInto('product_barcodes')
    .values({id: newId(), productId, code: barcodeToStore(input.code), key, packQty})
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
