import {type BroughtBack, formatQty} from '@wdm/domain';
import type {Context} from '../../context';
import {goodsToComeBack, openReturns} from '../days/homecoming';

const SIGNERS_OFFERED = 3;
const SIGNATURES_READ = 10;

/** All that this driver's van has to bring back, each with the sales order that it came from. */
export async function goodsToBringBack({db, user}: Context): Promise<{orderId: string; goods: BroughtBack}[]> {
  const [loaded, returned] = await Promise.all([
    goodsToComeBack(db)
      .leftJoin('order_lines as line', 'line.id', 'item.orderLineId')
      .select(['item.id', 'item.orderId', 'item.qty', 'item.reason', 'line.name', 'line.unit'])
      .execute(),
    openReturns(db)
      .leftJoin('order_lines as line', 'line.id', 'item.orderLineId')
      .select(['item.id', 'orders.parentOrderId as orderId', 'item.qty', 'line.name', 'line.unit'])
      .execute(),
  ]);
  const items = [
    ...loaded.map(item => ({...item, cause: item.reason === 'damaged' ? item.reason : ('not_delivered' as const)})),
    ...returned.map(item => ({...item, cause: 'returned' as const})),
  ];
  return items
    .filter(item => item.driverId === user.id)
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .map(({orderId, name, unit, qty, cause}) => ({
      orderId: orderId ?? '',
      goods: {name: name ?? '', unit: unit ?? '', qty: formatQty(qty), cause},
    }));
}

/** Those who last signed for this driver at each of these customers. */
export async function lastSigners({db, user}: Context, partyIds: readonly string[]): Promise<Map<string, string[]>> {
  const signersAt = async (partyId: string): Promise<[string, string[]]> => {
    const signatures = await db
      .selectFrom('orders')
      .leftJoin('signatures', 'signatures.id', 'orders.signatureId')
      .select('signerName')
      .where(eb => eb.and({driverId: user.id, partyId, type: 'sales', status: 'delivered'}))
      .orderBy('orders.id', 'desc')
      .limit(eb => eb.lit(SIGNATURES_READ))
      .execute();
    return [partyId, [...new Set(signatures.flatMap(row => row.signerName ?? []))].slice(0, SIGNERS_OFFERED)];
  };
  return new Map(await Promise.all([...new Set(partyIds)].map(signersAt)));
}

/** When this driver last failed to deliver each of these orders. */
export async function lastAttempts({db, user}: Context, orderIds: readonly string[]): Promise<Map<string, string>> {
  if (orderIds.length === 0) return new Map();
  const attempts = await db
    .selectFrom('order_events')
    .select(['orderId', 'at'])
    .where('orderId', 'in', orderIds)
    .where(eb => eb.and({kind: 'attempt_failed', userId: user.id}))
    .orderBy('id')
    .execute();
  return new Map(attempts.map(({orderId, at}) => [orderId, at]));
}
