import {
  type Day,
  type DayPlan,
  type DaySummary,
  groupBy,
  isDelivered,
  isUnchecked,
  NO_VAN,
  type SplitStop,
  startOfDayIn,
  type StopOrder,
  type Van,
  vanState,
  type VanStop,
} from '@wdm/domain';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {AnyContext} from '../../context';
import {type Db, inBatches} from '../../db';
import {readVanDays} from '../../modules/rounds';
import {shortLinesOfOrders} from '../shortages/list';
import {cashOnVans, countHomecoming, NOTHING_BACK, openSubmissions} from './homecoming';
import {type DayOrder, layOutDay, readDrivers, type StopLayout, type VanLayout} from './layout';

/** On SQLite a longer read would hold up every other request. */
const LINES_AT_A_TIME = 4000;

const toStopOrder = (order: DayOrder, today: Day): StopOrder => ({
  id: order.id,
  code: order.code,
  status: order.status,
  lineCount: Number(order.lineCount),
  isRemainder: order.parentOrderId !== null,
  isLate: !isDelivered(order) && order.dueDate < today,
  overCreditLimit: order.creditHeldAt !== null,
  hasShortfall: order.shortLines > 0n,
  inReview: order.submissionId !== null,
  deliveredAt: order.deliveredAt,
});

async function readCustomers(db: Db, vans: VanLayout[]) {
  const customers = new Map<string, {name: string; address: string}>();
  const partyIds = vans.flatMap(van => van.stops.map(stop => stop.partyId));
  await inBatches(partyIds, async ids => {
    const rows = await db.selectFrom('parties').select(['id', 'name', 'address']).where('id', 'in', ids).execute();
    for (const row of rows) customers.set(row.id, row);
  });
  return customers;
}

/** A van keeps its round's name when another driver takes it over. */
function mainRound(stops: StopLayout[]) {
  const rounds = stops.flatMap(stop => stop.round ?? []);
  return [...groupBy(rounds, round => round.id).values()].sort((a, b) => b.length - a.length)[0]?.[0];
}

function progressOf(stops: VanStop[]) {
  const orders = stops.flatMap(stop => stop.orders);
  const times = orders.flatMap(order => order.deliveredAt ?? []);
  return {
    stopCount: stops.length,
    stopsDone: stops.filter(stop => stop.orders.every(isDelivered)).length,
    orderCount: orders.length,
    ordersLoaded: orders.filter(order => !isUnchecked(order)).length,
    lastDeliveredAt: times.sort().at(-1) ?? null,
    overCreditLimit: orders.filter(order => order.overCreditLimit).length,
    late: orders.filter(order => order.isLate).length,
  };
}

/** A customer is joined on the van that has most of its goods loaded, so that the fewest are carried across. */
function splitsOf(vans: Van[]): SplitStop[] {
  const visits = vans.flatMap(({driverId, driverName, state, stops}) =>
    stops.flatMap(({partyId, partyName, orders}) => {
      const open = orders.filter(order => !isDelivered(order));
      // Nothing can be put on or taken off a van that has left.
      if (open.length === 0 || state === 'on_the_road') return [];
      const claim = driverId === null ? -1 : open.filter(order => !isUnchecked(order)).length;
      return {partyId, partyName, driverId, driverName, claim, orderIds: open.map(order => order.id)};
    }),
  );
  return [...groupBy(visits, visit => visit.partyId).values()].flatMap(each => {
    const [main, ...others] = each.sort((a, b) => b.claim - a.claim || (`${a.orderIds}` < `${b.orderIds}` ? -1 : 1));
    if (!main?.driverId || others.length === 0) return [];
    const {partyId, partyName, driverId, driverName} = main;
    return {partyId, partyName, driverId, driverName: driverName ?? '', orderIds: others.flatMap(o => o.orderIds)};
  });
}

const titleOf = (van: Van) => (van.driverId === null ? '' : `${van.roundName ?? van.driverName} ${van.driverName}`);

async function readVans(ctx: AnyContext, day: Day): Promise<Van[]> {
  const layouts = await layOutDay(ctx, day);
  const back = day === ctx.today ? await countHomecoming(ctx) : new Map<string | null, typeof NOTHING_BACK>();
  const cash = day === ctx.today ? await cashOnVans(ctx) : new Map<string | null, string>();
  const submissions = day === ctx.today ? await openSubmissions(ctx.db).select('driverId').execute() : [];
  // A van with no stops today may still hold yesterday's goods.
  for (const driverId of [...back.keys(), ...cash.keys(), ...submissions.map(each => each.driverId)]) {
    if (!layouts.some(van => van.driverId === driverId)) layouts.push({driverId, stops: []});
  }
  const customers = await readCustomers(ctx.db, layouts);
  const drivers = await readDrivers(ctx.db);
  const plans = await readVanDays(ctx.db, day);
  const dawn = startOfDayIn(day, ctx.settings.timeZone).toISOString();

  const vans = layouts.map(({driverId, stops: laidOut}): Van => {
    const stops = laidOut.map(({partyId, round, orders}, index) => ({
      stop: index + 1,
      partyId,
      partyName: customers.get(partyId)?.name ?? '',
      address: customers.get(partyId)?.address ?? '',
      roundId: round?.id ?? null,
      orderIds: orders.map(order => order.id),
      orders: orders.map(order => toStopOrder(order, ctx.today)),
    }));
    const vanOrders = laidOut.flatMap(stop => stop.orders);
    const hasSetOff = vanOrders.some(({startedAt}) => startedAt !== null && startedAt >= dawn);
    const {missed, toSettle} = back.get(driverId) ?? NOTHING_BACK;
    const needsClosing = toSettle > 0 || cash.has(driverId) || (missed > 0 && !plans.get(driverId)?.closedAt);
    const round = driverId === null ? undefined : mainRound(laidOut);
    return {
      driverId,
      driverName: drivers.get(driverId)?.displayName ?? null,
      driverDisabled: driverId !== null && drivers.get(driverId)?.disabledAt !== null,
      roundId: round?.id ?? null,
      roundName: round?.name ?? null,
      state: vanState(vanOrders, {hasSetOff, needsClosing}),
      ...progressOf(stops),
      inReview: submissions.filter(each => each.driverId === driverId || vanOrders.some(({id}) => id === each.orderId))
        .length,
      missed,
      toSettle,
      cash: cash.get(driverId),
      stops,
    };
  });
  return vans.sort((a, b) => titleOf(a).localeCompare(titleOf(b), 'en', {numeric: true}));
}

export async function getDay(ctx: AnyContext, day: Day, driverId?: string): Promise<DayPlan> {
  const vans = await readVans(ctx, day);
  const isAskedFor = (van: Van) => driverId === undefined || driverId === (van.driverId ?? NO_VAN);
  return {day, vans: vans.filter(isAskedFor), splits: splitsOf(vans)};
}

async function ordersLoadedShort(db: Db, stops: VanStop[]): Promise<Set<string>> {
  const loaded = stops.flatMap(stop => stop.orders).filter(order => !isUnchecked(order) && !isDelivered(order));
  const short = new Set<string>();
  let lines = 0;
  const batches = groupBy(loaded, order => Math.floor((lines += order.lineCount) / LINES_AT_A_TIME));
  for (const orders of batches.values()) {
    const ids = orders.map(order => order.id);
    const rows = await db
      .selectFrom('order_lines')
      .select('orderId')
      .distinct()
      .where('orderId', 'in', ids)
      .where('removedAt', 'is', null)
      .whereRef('qtyLoaded', '<', 'qtyOrdered')
      .execute();
    for (const {orderId} of rows) short.add(orderId);
    await nextTurn();
  }
  return short;
}

export async function getDayWithShares(ctx: AnyContext, day: Day, driverId?: string): Promise<DayPlan> {
  const [plan, shortLinesOf] = await Promise.all([getDay(ctx, day, driverId), shortLinesOfOrders(ctx.db)]);
  const stops = plan.vans.flatMap(van => van.stops);
  const loadedShort = await ordersLoadedShort(ctx.db, stops);
  for (const stop of stops) {
    if (stop.orderIds.some(id => loadedShort.has(id))) stop.loadedShort = true;
    const shortLines = stop.orderIds.flatMap(shortLinesOf);
    if (shortLines.length > 0) stop.shortLines = shortLines;
  }
  return plan;
}

export async function getDaySummary(ctx: AnyContext, day: Day): Promise<DaySummary> {
  const {vans, splits} = await getDay(ctx, day);
  return {day, vans: vans.map(({stops: _stops, ...summary}) => summary), splits};
}
