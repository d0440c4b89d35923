import {DomainError, groupedBy, max, type ShortfallReason, sum, type VanItemOutcome} from '@wdm/domain';
import type {Context} from '../../context';
import type {Db} from '../../db';
import type {OrderRow} from '../orders';
import {moveStock, type StockEntry} from './ledger';
import {type Carrier, gather, listToComeBack, type Load, shift, type TimedLoad} from './loads';
import type {VanItemRow} from './tables';
import {entryFor, lockVanItems, placeOf, type SettledPart, settleParts, takeFrom, vanItemsOfChains} from './vanItems';

// A recount is booked at the time of the mistake, so that later counts and reports see what was true.
// Each function takes all the lines of one order, no two of which share a chain.

type Line = Load['line'];

async function vanItemsBy(db: Db, loads: readonly {line: Line}[], lineIdOf: (item: VanItemRow) => string | null) {
  const lines = loads.map(load => load.line);
  return groupedBy(await vanItemsOfChains(db, lines), lineIdOf);
}

export interface Reload {
  line: Line;
  from: bigint;
  to: bigint;
  at: string;
}

/** Takes goods off loads that never held them. They go back to the shelf, as far as they came from there. */
async function unload(db: Db, reloads: readonly Reload[]): Promise<StockEntry[]> {
  const lessened = reloads.filter(({from, to}) => to < from);
  const reloadedFor = await vanItemsBy(db, lessened, item => item.reloadedForLineId);
  const reopened: SettledPart[] = [];
  const entries = lessened.flatMap(({line, from, to, at}) => {
    const items = reloadedFor(line.id);
    const fromVan = max(0n, sum(items.map(item => item.qty)) - to);
    for (const part of takeFrom(items.toReversed(), fromVan))
      reopened.push({...part, outcome: null, settledAt: null, reloadedForLineId: null});
    return [
      shift({line, qty: from - to - fromVan}, 'loaded', 'shelf', at),
      shift({line, qty: fromVan}, 'loaded', 'toComeBack', at),
    ];
  });
  await settleParts(db, reopened);
  return entries;
}

const added = ({line, from, to, at}: Reload): TimedLoad => ({line, qty: to - from, at});

/** Changes what is loaded for lines that are still on their way. */
export async function reload(ctx: Context, reloads: readonly Reload[]): Promise<void> {
  await moveStock(ctx, [...(await gather(ctx.db, reloads.map(added))), ...(await unload(ctx.db, reloads))]);
}

/** When each line's load was last counted. That is after its order's check if the lines were changed. */
export async function loadingTimes(db: Db, order: OrderRow): Promise<(line: Line) => string> {
  const checkedAt = order.checkedAt ?? order.createdAt;
  const lines = await db
    .selectFrom('order_lines as line')
    .select(({selectFrom}) => [
      'id',
      selectFrom('place_changes')
        .select(({fn}) => fn.max('at').as('at'))
        .whereRef('productId', '=', 'line.productId')
        .where('at', '>=', checkedAt)
        .whereRef('orderLineId', '=', 'line.id')
        .where('toPlace', '=', 'loaded')
        .as('at'),
    ])
    .where('orderId', '=', order.id)
    .execute();
  const times = new Map(lines.map(({id, at}) => [id, at]));
  return line => times.get(line.id) ?? checkedAt;
}

const RECLAIM_ORDER = [null, 'lost', 'written_off', 'reloaded', 'shelved'];

/**
 * Voids `qty` of what each line had to come back, and puts it on its load.
 * Goods that the books have since moved somewhere else are given as claims.
 */
async function reclaim(ctx: Context, loads: readonly TimedLoad[]) {
  const wanted = loads.filter(load => load.qty > 0n);
  const itemsOf = await vanItemsBy(ctx.db, wanted, item => (item.outcome === 'void' ? null : item.orderLineId));
  const now = ctx.now.toISOString();
  const entries: StockEntry[] = [];
  const claims: TimedLoad[] = [];
  const voided: SettledPart[] = [];
  for (const {line, at, ...load} of wanted) {
    const items = itemsOf(line.id).sort((a, b) => RECLAIM_ORDER.indexOf(a.outcome) - RECLAIM_ORDER.indexOf(b.outcome));
    for (const {item, qty} of takeFrom(items, load.qty)) {
      const [{outcome}, settledAt] = [item, item.settledAt ?? at];
      if (outcome === 'lost' || outcome === 'written_off') entries.push(entryFor(item, outcome, -qty, settledAt));
      if (outcome === 'reloaded' || outcome === 'shelved') claims.push({line, qty, at: settledAt});
      else entries.push(shift({line, qty}, placeOf(item), 'loaded', at));
      voided.push({item, qty, outcome: 'void', settledAt: now, reloadedForLineId: null});
    }
  }
  await settleParts(ctx.db, voided);
  return {entries, claims};
}

interface TripFigures {
  loaded: bigint;
  delivered: bigint;
}

/** A line whose trip is over: it was delivered, or its order was stopped. */
export interface TripRecount {
  line: Line;
  was: TripFigures;
  now: TripFigures;
  /** When the van took on what it now turns out to have carried, or not to have. */
  carriedAt: string;
  endedAt: string;
  reason: ShortfallReason | null;
  /** Takes up to `qty` off the load of the chain's open follow-up, and gives how much that was. */
  takeFromFollowUp?(qty: bigint): bigint;
}

/** Puts the goods where the new figures leave them. The caller books any change in the delivery itself. */
export async function recountTrips(ctx: Context, order: Carrier, recounts: readonly TripRecount[]): Promise<void> {
  const {db} = ctx;
  const carried = (trip: TripFigures) => max(trip.loaded, trip.delivered);
  const leftOver = (trip: TripFigures) => carried(trip) - trip.delivered;
  const reloads = recounts.map(trip => ({
    line: trip.line,
    from: carried(trip.was),
    to: carried(trip.now),
    at: trip.carriedAt,
  }));
  const moreBack = recounts.map(trip => ({qty: leftOver(trip.now) - leftOver(trip.was), at: trip.endedAt, ...trip}));
  const lessBack = moreBack.map(({line, qty, at}) => ({line, qty: -qty, at}));
  const byLine = new Map(recounts.map(trip => [trip.line, trip]));
  const beyondFollowUp = ({line, qty, at}: TimedLoad) => {
    const taken = byLine.get(line)?.takeFromFollowUp?.(max(0n, qty)) ?? 0n;
    return {line, qty: qty - taken, at};
  };

  const {entries, claims} = await reclaim(ctx, lessBack);
  await moveStock(ctx, [
    ...entries,
    ...claims.map(beyondFollowUp).map(claim => shift(claim, 'shelf', 'loaded', claim.at)),
    ...(await gather(db, reloads.map(added).map(beyondFollowUp))),
    ...(await unload(db, reloads)),
    ...(await listToComeBack(db, order, moreBack)),
  ]);
}

/** Gives goods that came back another outcome. Gives the item as it was, or null if that is its outcome already. */
export async function resettleVanItem(ctx: Context, id: string, outcome: VanItemOutcome): Promise<VanItemRow | null> {
  const [item] = await lockVanItems(ctx.db, [id]);
  if (!item?.settledAt || !item.outcome || item.outcome === 'void' || item.outcome === 'reloaded') {
    throw new DomainError('nothing_to_correct');
  }
  if (item.outcome === outcome) return null;
  await settleParts(ctx.db, [{item, qty: item.qty, outcome, settledAt: item.settledAt, reloadedForLineId: null}]);
  await moveStock(ctx, [
    entryFor(item, item.outcome, -item.qty, item.settledAt),
    entryFor(item, outcome, item.qty, item.settledAt),
  ]);
  return item;
}
