import {dayIn, dayOf, stageOf, type BroughtBack, type Day, type Delivery} from '@wdm/domain';
import {isWaiting, isWithManager, type Entry} from '../../services/queue/entries';
import {loadedOf} from '../../services/queue/afterVisit';

/** One customer's orders of one day, or under one signature, oldest first. */
export type StopOrders = [Delivery, ...Delivery[]];

export interface Stop {
  id: string;
  state: 'open' | 'done' | 'stopped';
  /** An overdue order is today's. */
  day: Day;
  /** Its place in its day, while it is open. */
  number: number;
  orders: StopOrders;
}

export interface Calendar {
  today: Day;
  timeZone: string;
}

const isToday = (at: string | null | undefined, {today, timeZone}: Calendar): boolean =>
  Boolean(at && dayIn(new Date(at), timeZone) === today);

/** Null for an order that has nothing more to do with the driver's day. */
function stateOf(order: Delivery, entries: readonly Entry[], calendar: Calendar): Stop['state'] | null {
  const signings = entries.filter(entry => entry.orderId === order.id && entry.kind === 'delivery');
  if (signings.some(entry => isWaiting(entry) || isWithManager(entry))) return 'done';
  if (order.deliveredAt) return isToday(order.deliveredAt, calendar) ? 'done' : null;
  if (order.stoppedAt) return order.bringBack?.length ? 'stopped' : null;
  return stageOf(order) === 'on_the_road' ? 'open' : null;
}

const givenNumber = ({orders}: Stop) => Math.min(...orders.map(order => order.stop || Number.MAX_SAFE_INTEGER));

const inDrivingOrder = (a: Stop, b: Stop) =>
  a.day.localeCompare(b.day) ||
  givenNumber(a) - givenNumber(b) ||
  (a.orders[0].lastAttemptAt ?? '').localeCompare(b.orders[0].lastAttemptAt ?? '') ||
  a.orders[0].id.localeCompare(b.orders[0].id);

/** By day, and then as the warehouse ordered them. */
export function stopsOf(orders: readonly Delivery[], entries: readonly Entry[], calendar: Calendar): Stop[] {
  const byId = new Map<string, Stop>();
  for (const order of orders) {
    const state = stateOf(order, entries, calendar);
    if (!state) continue;
    const day = state === 'open' ? dayOf(order, calendar.today) : calendar.today;
    const id = [state, day, order.partyId, order.signature?.signedAt ?? order.deliveredAt].join();
    const stop = byId.get(id);
    if (stop) stop.orders.push(order);
    else byId.set(id, {id, state, day, number: 0, orders: [order]});
  }

  const stops = [...byId.values()].sort(inDrivingOrder);
  const lastNumbers = new Map<Day, number>();
  for (const stop of stops) {
    const given = givenNumber(stop);
    if (given < Number.MAX_SAFE_INTEGER) stop.number = given;
    else if (stop.state === 'open') stop.number = (lastNumbers.get(stop.day) ?? 0) + 1;
    if (stop.number) lastNumbers.set(stop.day, stop.number);
  }
  return stops;
}

export interface GoodsToBringBack {
  order: Delivery;
  goods: BroughtBack[];
}

const wholeLoad = ({lines}: Delivery): BroughtBack[] =>
  lines
    .map(line => ({name: line.name, unit: line.unit, qty: loadedOf(line), cause: 'not_delivered' as const}))
    .filter(({qty}) => Number(qty) > 0);

const customersAt = (stops: Stop[]) => new Set(stops.map(stop => stop.orders[0].partyId)).size;

const signedAt = (stop: Stop) => stop.orders[0].deliveredAt ?? '';

/** The day that the driver is working: today, or the next one if today holds nothing. */
export function workingDay(orders: readonly Delivery[], entries: readonly Entry[], calendar: Calendar) {
  const {today} = calendar;
  const stops = stopsOf(orders, entries, calendar);
  const open = stops.filter(stop => stop.state === 'open');
  const done = stops.filter(stop => stop.state === 'done').sort((a, b) => signedAt(b).localeCompare(signedAt(a)));
  const failedToday = (order: Delivery) => order.dueDate > today && isToday(order.lastAttemptAt, calendar);
  const postponed = open.filter(stop => stop.orders.some(failedToday));

  const workedToday = done.some(stop => stop.orders.some(order => order.dueDate <= today));
  const day = workedToday || postponed.length > 0 ? today : (open[0]?.day ?? today);
  const wasHandedOver = ({id, stoppedAt}: Delivery) =>
    stoppedAt !== null &&
    entries.some(entry => entry.orderId === id && entry.kind === 'delivery' && isWithManager(entry));
  const bringBack: GoodsToBringBack[] = [
    ...orders.filter(order => !wasHandedOver(order)).map(order => ({order, goods: order.bringBack ?? []})),
    ...postponed.flatMap(stop => stop.orders.filter(failedToday)).map(order => ({order, goods: wholeLoad(order)})),
  ];
  const ahead = open.filter(stop => stop.day === day);
  const stopCount = customersAt([...done, ...ahead, ...postponed]);
  return {
    stopCount,
    doneCount: stopCount - customersAt([...ahead, ...postponed]),
    ahead,
    later: open.filter(stop => stop.day !== day),
    done,
    stopped: stops.filter(stop => stop.state === 'stopped'),
    bringBack: bringBack.filter(({goods}) => goods.length > 0),
  };
}

export type WorkingDay = ReturnType<typeof workingDay>;
