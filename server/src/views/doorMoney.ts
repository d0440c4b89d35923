import {type Delivery, formatAmount, groupedBy, max, priceGoods, proposedDelivery, sum} from '@wdm/domain';
import type {Context} from '../context';
import {inBatches} from '../db';
import {heldPayments} from '../modules/billing';
import {liveLines} from '../modules/orders';

/** Those of these customers who are on terms of 0 days, each with what they have paid ahead. */
export async function customersWhoPayAtDoor({db, settings}: Context, partyIds: readonly string[]) {
  const prepaid = new Map<string, bigint>();
  await inBatches([...new Set(partyIds)], async ids => {
    const parties = await db
      .selectFrom('parties')
      .leftJoin('balances', 'balances.partyId', 'parties.id')
      .select(['id', 'paymentTermsDays', 'credit'])
      .where('id', 'in', ids)
      .execute();
    for (const {id, paymentTermsDays, credit} of parties) {
      if (Number(paymentTermsDays ?? settings.paymentTermsDays) === 0) prepaid.set(id, credit ?? 0n);
    }
  });
  return prepaid;
}

/** What a stop's invoices will leave to pay, if all that is loaded is taken. `toLoad` has the unchecked lines, by id. */
export async function amountToCollect(
  {db, settings}: Context,
  orderIds: readonly string[],
  prepaid: bigint,
  toLoad: ReadonlyMap<string, bigint>,
) {
  let due = -prepaid;
  for (const id of orderIds) {
    const lines = await liveLines(db, id);
    const goods = lines.map(line => ({
      ...line,
      qty: proposedDelivery(line.qtyOrdered, toLoad.get(line.id) ?? line.qtyLoaded),
    }));
    due += priceGoods(goods, settings.currency).total;
  }
  return max(0n, due);
}

interface Drop {
  id: string;
  partyId: string;
  deliveredAt: string | null;
}

/** What the signed-in driver is to collect for each of these orders, and has taken. */
export async function moneyOfDeliveries(ctx: Context, orders: readonly Drop[]) {
  const {db, user} = ctx;
  const text = (amount: bigint) => formatAmount(amount, ctx.settings.currency);
  const prepaid = await customersWhoPayAtDoor(
    ctx,
    orders.map(order => order.partyId),
  );
  const invoiced = orders.filter(order => order.deliveredAt && prepaid.has(order.partyId)).map(order => order.id);
  const invoices = db.selectFrom('invoices').select(['orderId', 'total', 'paid']).where('orderId', 'in', invoiced);
  const invoicesOf = groupedBy(invoiced.length > 0 ? await invoices.execute() : [], invoice => invoice.orderId);
  const credits = await db
    .selectFrom('credits')
    .select(['id', 'orderId', 'driverId', 'entryId', 'amount', 'method', 'handInId', 'reversedAt'])
    .where(
      'orderId',
      'in',
      orders.map(order => order.id),
    )
    .execute();
  const taken = credits.filter(credit => credit.driverId === user.id && credit.reversedAt === null);
  const takenFor = groupedBy(
    taken.sort((a, b) => (a.id < b.id ? -1 : 1)),
    payment => payment.orderId,
  );

  function collectOf({id, partyId, deliveredAt}: Drop): Delivery['collect'] {
    const ahead = prepaid.get(partyId);
    if (ahead === undefined) return undefined;
    return deliveredAt
      ? {unpaid: text(sum(invoicesOf(id).map(({total, paid}) => total - paid)))}
      : {prepaid: text(ahead)};
  }

  return (order: Drop): Pick<Delivery, 'collect' | 'payments'> => {
    const payments = takenFor(order.id).map(({id, entryId, amount, method, handInId}) => ({
      entryId: entryId ?? id,
      amount: text(amount),
      held: method === 'cash' && handInId === null,
    }));
    return {collect: collectOf(order), payments: payments.length > 0 ? payments : undefined};
  };
}

/** The cash that the signed-in driver holds for any orders but these. */
export async function cashForOtherOrders({db, user, settings}: Context, orderIds: readonly string[]) {
  const known = new Set<string | null>(orderIds);
  const held = await heldPayments(db).select(['orderId', 'amount']).where('driverId', '=', user.id).execute();
  const others = held.filter(payment => !known.has(payment.orderId));
  return others.length > 0 ? formatAmount(sum(others.map(payment => payment.amount)), settings.currency) : undefined;
}
