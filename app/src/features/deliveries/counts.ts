import {
  formatAmount,
  formatQty,
  parseQty,
  proposedDelivery,
  sum,
  type Order,
  type OrderLine,
  type SignedDeliveryInput,
} from '@wdm/domain';
import {reconcileOrder} from '../../services/queue/withPendingWork';

export type LineCount = Omit<SignedDeliveryInput['lines'][number], 'lineId'>;
export type CountOf = (line: OrderLine) => LineCount;

/** What is loaded. A driver need not explain a line that left the warehouse short. */
export const proposedCount: CountOf = line => {
  const ordered = parseQty(line.qtyOrdered);
  const qty = proposedDelivery(ordered, line.qtyCounted === null ? null : parseQty(line.qtyCounted));
  return {qtyDelivered: formatQty(qty), ...(qty < ordered && {reason: 'out_of_stock'})};
};

export const shortOf = (line: OrderLine, count: LineCount) => parseQty(line.qtyOrdered) - parseQty(count.qtyDelivered);

/** What was refused is not sent again, unless the driver says so. */
export const isNotWanted = (count: LineCount) => count.notWanted ?? count.reason === 'refused';

export function signedLine(line: OrderLine, count: LineCount) {
  const rest = shortOf(line, count) > 0n && {reason: count.reason, notWanted: isNotWanted(count)};
  return {lineId: line.id, qtyDelivered: count.qtyDelivered, ...rest};
}

/** Each order keeps its own prices and invoice. */
export function totalsOf(orders: readonly Order[], countOf: CountOf, currency: string) {
  const qtyOf = (line: OrderLine) => countOf(line).qtyDelivered;
  const wanted = (order: Order) => ({...order, lines: order.lines.filter(line => !isNotWanted(countOf(line)))});
  const invoices = orders.map(order => reconcileOrder(order, qtyOf, currency));
  return {
    invoiced: {total: sum(invoices.map(each => each.invoiceTotal)), tax: sum(invoices.map(each => each.invoiceTax))},
    toFollow: formatAmount(
      sum(orders.map(order => reconcileOrder(wanted(order), qtyOf, currency).remainderTotal)),
      currency,
    ),
  };
}
