import {groupBy, type Day} from '@wdm/domain';
import {sql, type InferResult, type SqlBool} from 'kysely';
import type {AnyContext} from '../../context';
import {unindexed, type Db} from '../../db';
import {submissionInReview} from '../../modules/delivery';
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
    .select(['round_stops.position', startedAt.as('startedAt'), submissionInReview.as('submissionId')]);

export type DayOrder = InferResult<ReturnType<typeof dayOrders>>[number];

export interface StopLayout {
  partyId: string;
  round: {id: string; name: string; position: number} | null;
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

/** Where a stop that came after the van was arranged belongs: between its neighbours on the round, or else last. */
function placeAmong(stops: StopLayout[], {round}: StopLayout): number {
  const mates = stops.flatMap((stop, index) => (round && stop.round?.id === round.id ? {...stop.round, index} : []));
  const afterThemAll = (mates.at(-1)?.index ?? stops.length) + 1;
  mates.sort((a, b) => a.position - b.position);
  const next = mates.findIndex(mate => mate.position > (round?.position ?? 0));
  return next < 0 ? afterThemAll : Math.max(mates[next]?.index ?? 0, (mates[next - 1]?.index ?? -1) + 1);
}

function toStops(vanOrders: DayOrder[], chosen: readonly string[] = []): StopLayout[] {
  const unplaced = new Map<string, StopLayout>();
  for (const [partyId, orders] of groupBy(vanOrders.toSorted(byRound), order => order.partyId)) {
    const [{roundId, roundName, position}] = orders;
    const round = roundId === null ? null : {id: roundId, name: roundName ?? '', position: Number(position)};
    unplaced.set(partyId, {partyId, round, orders});
  }
  const stops = chosen.flatMap(partyId => unplaced.get(partyId) ?? []);
  if (stops.length === 0) return [...unplaced.values()];
  for (const partyId of chosen) unplaced.delete(partyId);
  for (const stop of unplaced.values()) stops.splice(placeAmong(stops, stop), 0, stop);
  return stops;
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
