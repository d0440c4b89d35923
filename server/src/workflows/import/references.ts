import {codeKey, partyInput, productInput, type PartyKind} from '@wdm/domain';
import type {Db} from '../../db';
import type {Column} from '../../sheets/columns';
import type {Finding} from '../../sheets/SheetError';

export const skuColumn = {heading: 'sku', holds: 'code', required: true, schema: productInput.shape.sku} as const;
export const partyCodeColumn = {holds: 'code', required: true, schema: partyInput.shape.code} as const;
export const productNameRemark = {heading: 'productName', holds: 'remark'} as const satisfies Column;

interface RowWith<Name extends string> {
  values: Record<Name, string>;
  refuse(name: Name, code: Finding['code']): undefined;
}

export async function productsBySku(db: Db) {
  const products = await db.selectFrom('products').select(['id', 'sku', 'skuKey', 'name']).execute();
  return new Map(products.map(product => [product.skuKey, product]));
}

/** Gives the product that a row names, or refuses the row. */
export const productOf = <Product>(bySku: Map<string, Product>, row: RowWith<'sku'>) =>
  bySku.get(codeKey(row.values.sku)) ?? row.refuse('sku', 'no_product');

/** Gives the company that a row names in the column called as its kind, or refuses the row. */
export async function partyFinder<Kind extends PartyKind>(db: Db, kind: Kind) {
  const parties = await db.selectFrom('parties').select(['id', 'codeKey', 'name']).where('kind', '=', kind).execute();
  const byCode = new Map(parties.map(party => [party.codeKey, party]));
  return (row: RowWith<Kind>) => byCode.get(codeKey(row.values[kind])) ?? row.refuse(kind, `no_${kind}`);
}
