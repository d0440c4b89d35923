import {parseQty, type partyInput, type productInput} from '@wdm/domain';
import type {z} from 'zod';
import type {AnyContext} from '../../context';
import {inBatches, insertRows, newId, type Db} from '../../db';
import {partyColumns} from './parties';
import {productColumns} from './products';
import type {CategoryRow} from './tables';

// Many records at once, which an import has already checked against each other and against the store.

const allButId = <Row extends {id: string}>([first]: Row[]) =>
  Object.keys(first ?? {}).filter(column => column !== 'id') as (keyof Row & string)[];

export const addCategories = (db: Db, rows: readonly CategoryRow[]) => insertRows(db, 'categories', rows);

/** Adds each product, or overwrites the one with its id. An archived one stays so. */
export function saveProducts(db: Db, products: readonly {id: string; input: z.infer<typeof productInput>}[]) {
  const rows = products.map(({id, input}) => ({id, ...productColumns(input)}));
  return insertRows(db, 'products', rows, allButId(rows));
}

export function saveParties(ctx: AnyContext, parties: readonly {id: string; input: z.infer<typeof partyInput>}[]) {
  const rows = parties.map(({id, input}) => ({id, ...partyColumns(input, ctx.settings.currency)}));
  return insertRows(ctx.db, 'parties', rows, allButId(rows));
}

export interface ImportedBarcode {
  productId: string;
  code: string;
  key: string;
  packQty: string;
}

/** A code that is stored already gets the new pack size. */
export const saveBarcodes = (db: Db, barcodes: readonly ImportedBarcode[]) =>
  inBatches(barcodes, batch =>
    db
      .insertInto('product_barcodes')
      .values(batch.map(({packQty, ...barcode}) => ({id: newId(), packQty: parseQty(packQty), ...barcode})))
      .onConflict(conflict => conflict.column('key').doUpdateSet(eb => ({packQty: eb.ref('excluded.packQty')})))
      .execute(),
  );
