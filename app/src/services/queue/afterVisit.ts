import {formatQty, parseQty, type BroughtBack, type Delivery, type OrderLine} from '@wdm/domain';
import type {Entry, EntryOf} from './entries';

export const loadedOf = (line: OrderLine): string => line.qtyCounted ?? line.qtyOrdered;

function broughtBack({lines}: Delivery, entry: Entry): BroughtBack[] {
  if (entry.kind === 'return') return entry.goods.map(({name, unit, qty}) => ({name, unit, qty, cause: 'returned'}));
  if (entry.kind !== 'delivery') return [];
  const signed = new Map(entry.body.lines.map(line => [line.lineId, line]));
  return lines.flatMap(line => {
    const {qtyDelivered = '0', reason} = signed.get(line.id) ?? {};
    const left = parseQty(loadedOf(line)) - parseQty(qtyDelivered);
    const cause = reason === 'damaged' ? reason : 'not_delivered';
    return left > 0n ? {name: line.name, unit: line.unit, qty: formatQty(left), cause} : [];
  });
}

function withPayment(order: Delivery, {id, body}: EntryOf<'payment'>): Delivery {
  const {payments = []} = order;
  // The server may have it already, and only its answer was lost.
  if (payments.some(({entryId}) => entryId === id)) return order;
  return {
    ...order,
    payments: [...payments, {entryId: id, amount: body.amount, held: body.method === 'cash', isNew: true}],
  };
}

/** What an entry does to the driver's day, beside what it does to its order. */
export function afterVisit(order: Delivery, entry: Entry): Delivery {
  if (entry.kind === 'payment') return withPayment(order, entry);
  // Without a number, a stop comes last.
  if (entry.kind === 'attempt') return {...order, stop: undefined, lastAttemptAt: entry.body.at};
  return {...order, bringBack: [...(order.bringBack ?? []), ...broughtBack(order, entry)]};
}
