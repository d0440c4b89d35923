import {formatQty, groupedBy, min, type Outstanding} from '@wdm/domain';
import type {Context} from '../../context';
import {arrivalsOf, arrivalsThatCover, toArrival} from '../shortages/arrivals';
import {sharingsOf} from '../shortages/shares';

interface Remainder {
  partyId: string;
  productId: string;
  qty: bigint;
  followUpLineId: string | null;
  /** Of its follow-up. */
  dueDate: string | null;
  qtyLoaded: bigint | null;
}

/** Each customer's own orders that have not left yet, the soonest first. */
async function ordersToCome({db, today}: Context, partyIds: string[]) {
  const orders = db
    .selectFrom('orders')
    .select(['id', 'code', 'partyId', 'dueDate', 'status', 'parentOrderId'])
    .where('partyId', 'in', partyIds)
    .where('stage', 'is not', null);
  const toCome = (partyIds.length > 0 ? await orders.execute() : [])
    .filter(order => order.parentOrderId === null && order.dueDate >= today && order.status !== 'in_transit')
    .sort((a, b) => (a.dueDate + a.id < b.dueDate + b.id ? -1 : 1));
  return groupedBy(toCome, order => order.partyId);
}

/** For customers' open remainders: what there is for each, when the rest comes, and what it could travel with. */
export async function prospectsOf(ctx: Context, remainders: readonly Remainder[]) {
  const productIds = remainders.map(remainder => remainder.productId);
  const [sharings, arrivals, ordersOf] = await Promise.all([
    sharingsOf(ctx.db, productIds),
    arrivalsOf(ctx.db, productIds),
    ordersToCome(ctx, [...new Set(remainders.map(remainder => remainder.partyId))]),
  ]);
  const shares = new Map(sharings.flatMap(({lines}) => lines.map(line => [line.lineId, line])));
  const covering = new Map(
    sharings.flatMap(({productId, lines}) => [...arrivalsThatCover(lines, arrivals(productId))]),
  );

  return (remainder: Remainder): Pick<Outstanding, 'share' | 'onVan' | 'expected' | 'nextPurchase' | 'nextOrder'> => {
    const lineId = remainder.followUpLineId ?? '';
    const {share = 0n, onVan = 0n} = shares.get(lineId) ?? {};
    const expected = covering.get(lineId);
    const purchase = arrivals(remainder.productId).find(arrival => arrival.kind === 'purchase');
    const next = ordersOf(remainder.partyId).find(order => order.dueDate >= (expected?.dueDate ?? ''));
    return {
      share: formatQty(min(remainder.qty, remainder.qtyLoaded ?? share)),
      onVan: onVan > 0n ? formatQty(onVan) : undefined,
      expected: expected && toArrival(expected),
      nextPurchase: purchase
        ? {orderId: purchase.id, code: purchase.code, qty: formatQty(purchase.qty), dueDate: purchase.dueDate}
        : null,
      nextOrder:
        next && next.dueDate !== remainder.dueDate ? {id: next.id, code: next.code, dueDate: next.dueDate} : undefined,
    };
  };
}
