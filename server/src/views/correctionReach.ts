import {type CorrectionTrial, DomainError, formatAmount, formatQty, groupedBy, sum} from '@wdm/domain';
import type {Context} from '../context';
import type {Db} from '../db';
import {liveLines} from '../modules/orders';
import {stockFigures} from '../modules/stock';

/** The goods that a correction can touch, each with its line's chain and its company where it has them. */
type Reach = {productId: string; rootLineId?: string; partyId?: string}[];

export async function reachOf(db: Db, trial: CorrectionTrial): Promise<Reach> {
  const {id} = trial;
  switch (trial.subject) {
    case 'order': {
      const named = new Set(trial.correction.lines.map(line => line.lineId));
      const order = await db.selectFrom('orders').select('partyId').where('id', '=', id).executeTakeFirst();
      return (await liveLines(db, id)).flatMap(line => (named.has(line.id) ? {...line, ...order} : []));
    }
    case 'returned':
      return db.selectFrom('outstanding').select(['productId', 'partyId']).where('id', '=', id).execute();
    case 'vanItem':
      return db.selectFrom('van_items').select('productId').where('id', '=', id).execute();
    case 'run': {
      const output = await db.selectFrom('production_orders').select('productId').where('id', '=', id).execute();
      return [...output, ...(trial.correction.materials ?? [])];
    }
  }
}

/** Stock, open remainders and debt, as far as a correction can change them. */
export async function standingWithin({db, settings}: Context, reach: Reach) {
  if (reach.length === 0) throw new DomainError('not_found');
  const ids = reach.map(goods => goods.productId);
  const chains = new Set(reach.map(goods => goods.rootLineId));
  const stockOf = await stockFigures(db, ids);
  const products = await db
    .selectFrom('products')
    .select(['id as productId', 'name', 'unit'])
    .where('id', 'in', ids)
    .orderBy('search')
    .execute();
  const open = await db
    .selectFrom('outstanding')
    .select(['productId', 'rootLineId', 'kind', 'qty'])
    .where('productId', 'in', ids)
    .where('resolvedAt', 'is', null)
    .execute();
  const remaindersOf = groupedBy(
    open.filter(item => item.kind === 'remainder_next_day' && chains.has(item.rootLineId)),
    item => item.productId,
  );
  const customer = await db
    .selectFrom('parties')
    .leftJoin('balances', 'balances.partyId', 'parties.id')
    .select(['debt', 'credit'])
    .where('id', '=', reach[0]?.partyId ?? '')
    .where('kind', '=', 'customer')
    .executeTakeFirst();
  return {
    products: products.map(product => ({
      ...product,
      onHand: formatQty(stockOf(product.productId).onHand),
      onShelf: formatQty(stockOf(product.productId).onShelf),
      remainder: formatQty(sum(remaindersOf(product.productId).map(item => item.qty))),
    })),
    debt: customer ? formatAmount((customer.debt ?? 0n) - (customer.credit ?? 0n), settings.currency) : null,
  };
}
