import {formatAmount, max, parseAmount, sum, type Delivery} from '@wdm/domain';
import {isWithManager, type Entry} from '../../services/queue/entries';
import {reconcileOrder, signedQuantities} from '../../services/queue/withPendingWork';
import {proposedCount} from './counts';

/** An order's invoice as it was signed for, or as it will be if all that is loaded is taken. */
function invoiceOf(order: Delivery, entries: readonly Entry[], currency: string): bigint {
  const inReview = entries.find(entry => entry.orderId === order.id && isWithManager(entry));
  return reconcileOrder(
    order,
    inReview?.kind === 'delivery'
      ? signedQuantities(inReview)
      : line => line.qtyDelivered ?? proposedCount(line).qtyDelivered,
    currency,
  ).invoiceTotal;
}

/** What is still to pay for a stop, and what its driver has taken. */
export function moneyAt(orders: readonly Delivery[], entries: readonly Entry[], currency: string) {
  const amountOf = (text = '0') => parseAmount(text, currency);
  const totalOf = (payments: Delivery['payments'] = []) => sum(payments.map(({amount}) => amountOf(amount)));

  function unpaidOf(order: Delivery): bigint {
    const {collect, payments} = order;
    const owed = collect?.unpaid ? amountOf(collect.unpaid) : invoiceOf(order, entries, currency);
    return owed - totalOf(collect ? payments?.filter(payment => payment.isNew) : payments);
  }

  // Each order repeats the customer's one credit.
  const prepaid = orders.reduce((most, order) => max(most, amountOf(order.collect?.prepaid)), 0n);
  const due = max(0n, sum(orders.map(unpaidOf)) - prepaid);
  return {
    due: formatAmount(due, currency),
    taken: formatAmount(sum(orders.map(order => totalOf(order.payments))), currency),
    mustCollect: due > 0n && orders.some(order => order.collect && !order.stoppedAt),
  };
}

/** The cash to hand in. `orders` already show the waiting entries, and `otherCash` is the server's for the rest. */
export function cashInHand(
  orders: readonly Delivery[],
  entries: readonly Entry[],
  otherCash: string,
  currency: string,
) {
  const onOrders = orders.flatMap(order => order.payments ?? []);
  const shown = new Set(onOrders.map(payment => payment.entryId));
  const amounts = [
    otherCash,
    ...onOrders.flatMap(({held, amount}) => (held ? amount : [])),
    ...entries.flatMap(({id, kind, body}) =>
      kind === 'payment' && body.method === 'cash' && !shown.has(id) ? body.amount : [],
    ),
  ];
  return formatAmount(sum(amounts.map(amount => parseAmount(amount, currency))), currency);
}
