import {
  canDo,
  dayAfterVisit,
  formatAmount,
  formatQty,
  max,
  parseAmount,
  parsePrice,
  parseQty,
  previewLines,
  reconcile,
  statusAfter,
  type Order,
  type OrderLine,
  type Settings,
} from '@wdm/domain';
import {isWaiting, timeOf, type Entry, type EntryOf} from './entries';

/** What delivering these quantities comes to. None may exceed what was ordered. */
export const reconcileOrder = (order: Order, qtyOf: (line: OrderLine) => string, currency: string) =>
  reconcile(
    order.lines.map(line => ({
      line,
      qtyOrdered: parseQty(line.qtyOrdered),
      qtyBefore: parseQty(line.qtyBefore),
      unitPrice: parsePrice(line.unitPrice),
      qtyDelivered: parseQty(qtyOf(line)),
    })),
    currency,
  );

function delivered(order: Order, {body}: EntryOf<'delivery'>, dueDate: string, currency: string): Order {
  const signed = new Map(body.lines.map(line => [line.lineId, line.qtyDelivered]));
  // The lines may have changed since the signature. The server then has the last word.
  const qtyOf = ({id, qtyOrdered}: OrderLine) => {
    const qty = signed.get(id) ?? '0';
    return parseQty(qty) > parseQty(qtyOrdered) ? qtyOrdered : qty;
  };
  const {lines, invoiceTotal} = reconcileOrder(order, qtyOf, currency);
  return {
    ...order,
    status: 'delivered',
    deliveredAt: body.signedAt,
    deliveredTotal: formatAmount(invoiceTotal, currency),
    previewLines: previewLines(
      lines.map(({line, ...figures}) => ({...line, ...figures, amount: parseAmount(line.amount, currency)})),
      currency,
    ),
    hasShortfall: lines.some(line => line.qtyShort > 0n),
    lines: lines.map(({line, qtyDelivered, qtyShort}) => ({
      ...line,
      qtyDelivered: formatQty(qtyDelivered),
      qtyReturnable: formatQty(qtyDelivered),
      remainder: qtyShort > 0n ? {qty: formatQty(qtyShort), state: 'coming', dueDate, followUpOrderId: null} : null,
    })),
  };
}

export function lessReturned(order: Order, {body}: EntryOf<'return'>): Order {
  const returned = new Map(body.lines.map(line => [line.lineId, parseQty(line.qty)]));
  const left = (line: OrderLine) => max(0n, parseQty(line.qtyReturnable ?? '0') - (returned.get(line.id) ?? 0n));
  return {...order, lines: order.lines.map(line => ({...line, qtyReturnable: formatQty(left(line))}))};
}

function after(order: Order, entry: Entry, settings: Settings): Order {
  const action = entry.kind === 'delivery' ? 'deliver' : entry.kind;
  if (!canDo(action, order, 'driver')) return order;
  const at = new Date(timeOf(entry));
  const nextDay = dayAfterVisit(at, at, settings);
  switch (entry.kind) {
    case 'accept':
      return {...order, status: statusAfter(action, order), acceptedAt: entry.body.at};
    case 'start':
      return {...order, status: statusAfter(action, order)};
    case 'attempt':
      return {
        ...order,
        failedAttempts: order.failedAttempts + 1,
        dueDate: nextDay > order.dueDate ? nextDay : order.dueDate,
      };
    case 'delivery':
      return delivered(order, entry, nextDay, settings.currency);
    case 'return':
      return lessReturned(order, entry);
  }
}

/** The order as it will stand once its waiting entries have arrived. */
export const withPendingWork = (order: Order, entries: readonly Entry[], settings: Settings): Order =>
  entries
    .filter(entry => entry.orderId === order.id && isWaiting(entry))
    .reduce((current, entry) => after(current, entry, settings), order);
