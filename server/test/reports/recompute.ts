import type {DayRange} from '@wdm/domain';
import type {Commitment, Entry, History} from './history';

// The definitions of the reports again, as plain filters over the history's own record.

export interface Narrowing {
  driverId?: string;
  partyId?: string;
  productId?: string;
}

export const total = <Item>(items: Item[], amountOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + amountOf(item), 0);
export const money = (cents: number) => (cents / 100).toFixed(2);
const qty = (thousandths: number) => String(thousandths / 1000);

const rate = (part: number, whole: number) => (whole === 0 ? null : part / whole);
const isIn = (day: string | undefined, {from, to}: DayRange) => day !== undefined && day >= from && day <= to;
const matches = (item: Narrowing, narrowing: Narrowing) =>
  Object.entries(narrowing).every(([key, id]) => !(key in item) || item[key as keyof Narrowing] === id);

export const entriesOf = (history: History, kind: Entry['kind'], range: DayRange, narrowing: Narrowing = {}) =>
  history.entries.filter(entry => entry.kind === kind && isIn(entry.day, range) && matches(entry, narrowing));

export const isOnTime = ({firstHandedOn, promised}: Commitment) =>
  firstHandedOn !== undefined && firstHandedOn <= promised;
export const isInFull = ({lines}: Commitment) => lines.every(line => line.inFull);

export const dueOf = (history: History, type: string, range: DayRange, narrowing: Narrowing = {}) =>
  history.commitments
    .filter(order => order.type === type && isIn(order.promised, range) && matches(order, narrowing))
    .filter(order => order.deliveredDay !== undefined || order.promised < history.today())
    .map(order => ({...order, lines: order.lines.filter(line => matches(line, narrowing))}))
    .filter(order => order.lines.length > 0);

export function flowOf(history: History, range: DayRange, narrowing: Narrowing = {}, dueType = 'sales') {
  const add = (kind: Entry['kind'], field: 'qty' | 'value') =>
    total(entriesOf(history, kind, range, narrowing), entry => entry[field]);
  const due = dueOf(history, dueType, range, narrowing);
  const lines = due.flatMap(order => order.lines);
  const [ordered, filled] = [total(lines, line => line.value), total(lines, line => line.filled)];
  const onTime = due.filter(isOnTime);
  return {
    inboundQty: qty(add('receipt', 'qty')),
    inboundValue: money(add('receipt', 'value')),
    outboundQty: qty(add('delivery', 'qty')),
    outboundValue: money(add('delivery', 'value')),
    returnValue: money(add('return', 'value')),
    returnRate: rate(add('return', 'value'), add('delivery', 'value')),
    ordersDue: due.length,
    ordersOnTime: onTime.length,
    ordersOnTimeInFull: onTime.filter(isInFull).length,
    orderedValue: money(ordered),
    filledValue: money(filled),
    onTimeRate: rate(onTime.length, due.length),
    fillRate: rate(filled, ordered),
    onTimeInFullRate: rate(onTime.filter(isInFull).length, due.length),
  };
}

export const deliveredOf = (history: History, range: DayRange) =>
  history.commitments.filter(
    order => order.type === 'sales' && isIn(order.deliveredDay, range) && order.lines.some(line => line.filled > 0),
  );

export function timesOf(history: History, range: DayRange) {
  const orders = deliveredOf(history, range);
  const mean = (field: 'secondsToCheck' | 'secondsToDeliver') =>
    rate(
      total(orders, order => order[field]!),
      orders.length,
    );
  return {
    ordersDelivered: orders.length,
    secondsToCheck: mean('secondsToCheck'),
    secondsToDeliver: mean('secondsToDeliver'),
  };
}

export const productionOf = (history: History, range: DayRange) =>
  history.productIds.flatMap(productId => {
    const runs = entriesOf(history, 'made', range, {productId});
    const [planned, made] = [total(runs, run => run.planned!), total(runs, run => run.qty)];
    return runs.length
      ? {productId, runs: runs.length, plannedQty: qty(planned), producedQty: qty(made), yield: made / planned}
      : [];
  });

export function stockOf(history: History, range: DayRange, productId: string) {
  const add = (kinds: Entry['kind'][], days: DayRange) =>
    total(
      kinds.flatMap(kind => entriesOf(history, kind, days, {productId})),
      entry => entry.qty,
    );
  const gained = (days: DayRange) => add(['receipt', 'restock', 'made'], days);
  const lost = (days: DayRange) => add(['delivery', 'used'], days);
  const levelOn = (to: string) => gained({from: '', to}) - lost({from: '', to});
  const owed = (type: string) =>
    total(
      history.commitments.filter(order => order.type === type && order.isOpen).flatMap(order => order.lines),
      line => (line.productId === productId ? Math.max(0, line.ordered - line.handed) : 0),
    );
  const onHand = levelOn('9999');
  const available = onHand - owed('sales');
  const lastDay = range.to < history.today() ? range.to : history.today();
  const days = (Date.parse(lastDay) - Date.parse(range.from)) / 86_400_000 + 1;
  const lowLevel = history.productIds.indexOf(productId) * 5000;
  return {
    productId,
    opening: qty(levelOn(range.to) - gained(range) + lost(range)),
    in: qty(gained(range)),
    out: qty(lost(range)),
    closing: qty(levelOn(range.to)),
    onHand: qty(onHand),
    reserved: qty(owed('sales')),
    available: qty(available),
    incoming: qty(owed('purchase')),
    daysOfCover: lost(range) === 0 || days <= 0 ? null : Math.max(0, Math.floor((available * days) / lost(range))),
    low: lowLevel > 0 && onHand <= lowLevel,
    negative: onHand < 0,
  };
}
