import {groupBy, type Day} from '@wdm/domain';
import {sql, type InferResult, type SqlBool} from 'kysely';
import type {AnyContext} from '../../context';
import {unindexed, type Db} from '../../db';
import {readVanDays, vanDriver} from '../../modules/rounds';

/** True for a row of `orders` that is unfinished and on that day's vans. */
export const openOnDay = (day: Day, today: Day) => sql<SqlBool>`(
  orders.stage is not null and orders."dueDate" ${sql.raw(day === today ? '<=' : '=')} ${day}
  and ${unindexed(sql`orders.type = 'sales'`)})`;

export const deliveredOnDay = (day: Day) =>
  sql<SqlBool>`(orders."deliveredDay" = ${day} and ${unindexed(sql`orders.type = 'sales'`)})`;

/** When its present driver set off with it. An order that stays loaded overnight is still in transit. */
const startedAt = sql<string | null>`case when orders.status = 'in_transit' then (
  select max(at) from order_events
  where "orderId" = orders.id and kind = 'status' and order_events."driverId" = orders."driverId") end`;

const dayOrders = (db: Db) =>
  db
    .selectFrom('orders')
    .leftJoin('round_stops', 'round_stops.partyId', 'orders.partyId')
    .leftJoin('rounds', 'rounds.id', 'round_stops.roundId')
    .select(['orders.id', 'orders.code', 'orders.status', 'orders.partyId', 'orders.dueDate', 'orders.lineCount'])
    .select(['orders.parentOrderId', 'orders.creditHeldAt', 'orders.shortLines', 'orders.deliveredAt'])
    .select(['roundId', 'rounds.name as roundName', 'rounds.driverId as roundDriverId', vanDriver.as('vanDriverId')])
    .select(['round_stops.position', startedAt.as('startedAt')]);

export type DayOrder = InferResult<ReturnType<typeof dayOrders>>[number];

export interface StopLayout {
  partyId: string;
  round: {id: string; name: string} | null;
  /** Oldest first. */
  orders: DayOrder[];
}

export interface VanLayout {
  driverId: string | null;
  stops: StopLayout[];
}

const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/** The driver's own round, then customers of other rounds, then those on none, as they ordered. */
function byRound(a: DayOrder, b: DayOrder): number {
  const rank = (order: DayOrder) => (order.roundId === null ? 2 : Number(order.roundDriverId !== order.vanDriverId));
  return (
    rank(a) - rank(b) ||
    compareText(a.roundId ?? '', b.roundId ?? '') ||
    Number(a.position) - Number(b.position) ||
    compareText(a.id, b.id)
  );
}

function toStops(orders: DayOrder[], chosen: readonly string[] = []): StopLayout[] {
  const byParty = groupBy(orders.toSorted(byRound), order => order.partyId);
  return [...new Set([...chosen, ...byParty.keys()])].flatMap(partyId => {
    const stopOrders = byParty.get(partyId) ?? [];
    const [first] = stopOrders;
    if (!first) return [];
    const round = first.roundId === null ? null : {id: first.roundId, name: first.roundName ?? ''};
    return {partyId, round, orders: stopOrders};
  });
}

/** The one statement of which orders a day's vans hold, and in what order. `driverId` asks for one van only. */
export async function layOutDay({db, today}: AnyContext, day: Day, driverId?: string | null): Promise<VanLayout[]> {
  const query =
    driverId === undefined ? dayOrders(db) : dayOrders(db).where(vanDriver, 'is not distinct from', driverId);
  const open = await query.where(openOnDay(day, today)).execute();
  const delivered = await query.where(deliveredOnDay(day)).execute();
  // An order that was signed for between the two reads is in both.
  const orders = new Map([...open, ...delivered].map(order => [order.id, order]));
  const plans = await readVanDays(db, day);
  return [...groupBy([...orders.values()], order => order.vanDriverId)].map(([id, vanOrders]) => ({
    driverId: id,
    stops: toStops(vanOrders, plans.get(id)?.stopOrder),
  }));
}

export const stopsOfVan = async (ctx: AnyContext, day: Day, driverId: string | null): Promise<StopLayout[]> =>
  (await layOutDay(ctx, day, driverId)).flatMap(van => van.stops);

/** Disabled ones too, by id. */
export async function readDrivers(db: Db) {
  const rows = db.selectFrom('users').select(['id', 'displayName', 'disabledAt']).where('role', '=', 'driver');
  return new Map((await rows.execute()).map(row => [row.id as string | null, row]));
}
