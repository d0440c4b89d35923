import {
  canDo,
  dayAfterVisit,
  type Delivery,
  formatAmount,
  formatQty,
  max,
  type Order,
  type OrderLine,
  parseAmount,
  parsePrice,
  parseQty,
  parseTaxRate,
  previewLines,
  reconcile,
  type Settings,
  type Step,
  sum,
  takeStep,
} from '@wdm/domain';
import {afterVisit} from './afterVisit';
import {isWaiting, timeOf, type Entry, type EntryOf} from './entries';

/** What delivering these quantities comes to. None may exceed what was ordered. */
export const reconcileOrder = (order: Order, qtyOf: (line: OrderLine) => string, currency: string) =>
  reconcile(
    order.lines.map(line => ({
      line,
      qtyOrdered: parseQty(line.qtyOrdered),
      qtyBefore: parseQty(line.qtyBefore),
      unitPrice: parsePrice(line.unitPrice),
      taxRate: parseTaxRate(line.taxRate),
      qtyDelivered: parseQty(qtyOf(line)),
    })),
    currency,
  );

/** Without a day, what is short is not wanted. */
export const remainderAtDoor = (qtyShort: bigint, dueDate: string | null): OrderLine['remainder'] =>
  qtyShort > 0n
    ? {qty: formatQty(qtyShort), state: dueDate ? 'coming' : 'closed', dueDate, followUpOrderId: null}
    : null;

/** The lines may have changed since the signature. The server then has the last word. */
export function signedQuantities({body}: EntryOf<'delivery'>) {
  const signed = new Map(body.lines.map(line => [line.lineId, line.qtyDelivered]));
  return ({id, qtyOrdered}: OrderLine): string => {
    const qty = signed.get(id) ?? '0';
    return parseQty(qty) > parseQty(qtyOrdered) ? qtyOrdered : qty;
  };
}

function withSignedLines(order: Order, entry: EntryOf<'delivery'>, dueDate: string, currency: string): Order {
  const unwanted = new Set(entry.body.lines.filter(line => line.notWanted).map(line => line.lineId));
  const {lines} = reconcileOrder(order, signedQuantities(entry), currency);
  return {
    ...order,
    deliveredTotal: formatAmount(sum(lines.map(line => line.deliveredAmount)), currency),
    previewLines: previewLines(
      lines.map(({line, ...figures}) => ({...line, ...figures, amount: parseAmount(line.amount, currency)})),
      currency,
    ),
    hasShortfall: lines.some(line => line.qtyShort > 0n),
    lines: lines.map(({line, qtyDelivered, qtyShort}) => ({
      ...line,
      qtyDelivered: formatQty(qtyDelivered),
      remainder: remainderAtDoor(qtyShort, unwanted.has(line.id) ? null : dueDate),
    })),
  };
}

const chainOf = (line: OrderLine): string => line.rootLineId ?? line.id;

/** What can be returned is one figure for a line's whole chain, so it changes on every order of that chain. */
function withReturnable(orders: readonly Order[], order: Order, changeOf: (line: OrderLine) => bigint): Order[] {
  const returnable = new Map(
    order.lines.map(line => [chainOf(line), formatQty(max(0n, parseQty(line.qtyReturnable ?? '0') + changeOf(line)))]),
  );
  const update = (line: OrderLine) => ({...line, qtyReturnable: returnable.get(chainOf(line)) ?? line.qtyReturnable});
  return orders.map(each =>
    each.lines.some(line => returnable.has(chainOf(line))) ? {...each, lines: each.lines.map(update)} : each,
  );
}

function stepOf(entry: Exclude<Entry, {kind: 'payment'}>, order: Order, nextDay: string): Step {
  return entry.kind === 'attempt'
    ? {action: 'attempt', nextDay: entry.body.laterToday ? order.dueDate : nextDay}
    : {action: entry.kind === 'delivery' ? 'deliver' : entry.kind, at: timeOf(entry)};
}

const afterPayment = (orders: Order[], entry: Entry): Order[] =>
  orders.map(order => (order.id === entry.orderId ? afterVisit(order, entry) : order));

/** The orders as they will stand once the server has booked this entry. */
function afterEntry(orders: Order[], entry: Entry, settings: Settings): Order[] {
  if (entry.kind === 'payment') return afterPayment(orders, entry);
  const before = orders.find(order => order.id === entry.orderId);
  if (!before) return orders;
  const at = new Date(timeOf(entry));
  const nextDay = dayAfterVisit(at, at, settings);
  const step = stepOf(entry, before, nextDay);
  if (!canDo(step.action, before, 'driver')) return orders;

  const stepped = {...afterVisit(before, entry), ...takeStep(before, step)};
  const order = entry.kind === 'delivery' ? withSignedLines(stepped, entry, nextDay, settings.currency) : stepped;
  const all = orders.map(each => (each === before ? order : each));
  if (entry.kind === 'delivery') return withReturnable(all, order, line => parseQty(line.qtyDelivered ?? '0'));
  return entry.kind === 'return' ? lessReturned(all, entry) : all;
}

function lessReturned(orders: Order[], {orderId, body}: EntryOf<'return'>): Order[] {
  const order = orders.find(each => each.id === orderId);
  const returned = new Map(body.lines.map(line => [line.lineId, parseQty(line.qty)]));
  return order ? withReturnable(orders, order, line => -(returned.get(line.id) ?? 0n)) : orders;
}

function afterAnswer(orders: Order[], entry: Entry, answer: Order): Order[] {
  if (entry.kind === 'payment') return afterPayment(orders, entry);
  if (entry.kind === 'return') return lessReturned(orders, entry);
  const all = orders.map(order => (order.id === answer.id ? {...afterVisit(order, entry), ...answer} : order));
  return withReturnable(all, answer, () => 0n);
}

/** The orders once the server has answered this entry. One that changes loses its version, and so is fetched again. */
export function withAnswer(orders: Delivery[], entry: Entry, answer: Order): Delivery[] {
  const after = afterAnswer(orders, entry, answer);
  return after.map((order, index) => (order === orders[index] ? order : {...order, version: undefined}));
}

/** The orders as they will stand once the waiting entries have arrived. */
export const withPendingWork = (orders: Delivery[], entries: readonly Entry[], settings: Settings): Delivery[] =>
  entries.filter(isWaiting).reduce((current, entry) => afterEntry(current, entry, settings), orders);
