import {
  costOf,
  type Day,
  formatAmount,
  formatCost,
  formatQty,
  formatUnitCost,
  type StockValueRow,
  sum,
} from '@wdm/domain';
import {sql} from 'kysely';
import type {Db} from '../../db';
import {costBefore, ON_HAND, presentCost} from '../../modules/stock';
import type {ReportContext} from './scope';
import {productsWithStock} from './stock';

const PRODUCT = sql`products.id`;

export async function knowsAnyCost(db: Db): Promise<boolean> {
  const costed = db.selectFrom('products').select('id').where(presentCost(PRODUCT), 'is not', null);
  return (await costed.limit(1).executeTakeFirst()) !== undefined;
}

/** What was in stock at the end of a day, at the costs of then, the highest value first. It works back from now. */
export async function valueStock({db, currency}: ReportContext, day: Day) {
  const later = sql`day > ${day}`;
  const movedSince = sql`select coalesce(sum(qty), 0) from stock_movements where "productId" = ${PRODUCT} and ${later}`;
  const products = await productsWithStock(db)
    .select(['products.id', 'sku', 'name', 'unit'])
    .select([sql<bigint>`${ON_HAND} - (${movedSince})`.as('qty'), costBefore(PRODUCT, later).as('unitCost')])
    .execute();
  const held = products
    .filter(product => product.qty > 0n)
    .map(product => ({value: costOf(product, currency), ...product}))
    .sort((a, b) => Number((b.value ?? -1n) - (a.value ?? -1n)) || (a.sku < b.sku ? -1 : 1));
  return {
    stockValue: formatAmount(sum(held.map(({value}) => value ?? 0n)), currency),
    uncostedProducts: held.filter(({value}) => value === null).length,
    rows: held.map(({qty, unitCost, value, ...product}): StockValueRow => ({
      qty: formatQty(qty),
      unitCost: formatUnitCost(unitCost, currency),
      value: formatCost(value, currency),
      ...product,
    })),
  };
}
