import {DomainError, max, min, type ShortfallReason, sum, type VanItemOutcome} from '@wdm/domain';
import type {Context} from '../../context';
import type {Db} from '../../db';
import {moveStock, type StockEntry} from './ledger';
import {type Carrier, listToComeBack, type Load, loadGoods, shift} from './loads';
import type {VanItemRow} from './tables';
import {entryFor, lockVanItems, placeOf, settlePart, vanItemsOfChains} from './vanItems';

// A recount is booked at the time of the mistake, so that later counts and reports see what was true.

type Line = Load['line'];

/** Takes goods off a load that never held them. They go back to the shelf, as far as they came from there. */
async function unload(ctx: Context, {line, qty}: Load, onLoad: bigint, at: string): Promise<StockEntry[]> {
  const reloaded = (await vanItemsOfChains(ctx.db, [line])).filter(item => item.reloadedForLineId === line.id);
  let left = max(0n, qty - (onLoad - sum(reloaded.map(item => item.qty))));
  const entries = [
    shift({line, qty: qty - left}, 'loaded', 'shelf', at),
    shift({line, qty: left}, 'loaded', 'toComeBack', at),
  ];
  for (const item of reloaded.toReversed()) {
    const part = min(left, item.qty);
    if (part > 0n) await settlePart(ctx.db, item, part, {outcome: null, settledAt: null, reloadedForLineId: null});
    left -= part;
  }
  return entries;
}

/** Changes what is loaded for a line that is still on its way. */
export async function reload(ctx: Context, line: Line, from: bigint, to: bigint, at: string): Promise<void> {
  if (to > from) await loadGoods(ctx, [{line, qty: to - from}], at);
  if (to < from) await moveStock(ctx, await unload(ctx, {line, qty: from - to}, from, at));
}

/** When a line's load was last counted. That is after its order's check if the lines were changed. */
export async function loadedAt(db: Db, line: Line, checkedAt: string): Promise<string> {
  const {at} = await db
    .selectFrom('place_changes')
    .select(({fn}) => fn.max<string | null>('at').as('at'))
    .where('productId', '=', line.productId)
    .where('at', '>=', checkedAt)
    .where('orderLineId', '=', line.id)
    .where('toPlace', '=', 'loaded')
    .executeTakeFirstOrThrow();
  return at ?? checkedAt;
}

/** Goods that the books hold somewhere else, and since when. */
interface Claim {
  qty: bigint;
  at: string;
}

const RECLAIM_ORDER = [null, 'lost', 'written_off', 'reloaded', 'shelved'];

/** Voids `qty` of what a line had to come back, and puts it on its load. What has moved on since is given as claims. */
async function reclaim(ctx: Context, {line, qty}: Load, at: string): Promise<{entries: StockEntry[]; claims: Claim[]}> {
  const items = (await vanItemsOfChains(ctx.db, [line]))
    .filter(item => item.orderLineId === line.id && item.outcome !== 'void')
    .sort((a, b) => RECLAIM_ORDER.indexOf(a.outcome) - RECLAIM_ORDER.indexOf(b.outcome));
  const entries: StockEntry[] = [];
  const claims: Claim[] = [];
  let left = qty;
  for (const item of items) {
    const [part, {outcome}, settledAt] = [min(left, item.qty), item, item.settledAt ?? at];
    if (part === 0n) break;
    if (outcome === 'lost' || outcome === 'written_off') entries.push(entryFor(item, outcome, -part, settledAt));
    if (outcome === 'reloaded' || outcome === 'shelved') claims.push({qty: part, at: settledAt});
    else entries.push(shift({line, qty: part}, placeOf(item), 'loaded', at));
    await settlePart(ctx.db, item, part, {outcome: 'void', settledAt: ctx.now.toISOString(), reloadedForLineId: null});
    left -= part;
  }
  return {entries, claims};
}

const fromShelf = (line: Line, claims: readonly Claim[]) =>
  claims.map(({qty, at}) => shift({line, qty}, 'shelf', 'loaded', at));

/** A line whose trip is over: it was delivered, or its order was stopped. */
export interface Trip {
  order: Carrier;
  line: Line;
  loaded: bigint;
  delivered: bigint;
  loadedAt: string;
  endedAt: string;
  reason: ShortfallReason | null;
}

/** Only what is to come back changes, since the delivery stands. */
export async function recountTrip(ctx: Context, trip: Trip, loaded: bigint): Promise<void> {
  const {line, reason, endedAt} = trip;
  const carried = max(trip.loaded, trip.delivered);
  const more = max(loaded, trip.delivered) - carried;
  if (more > 0n) {
    await loadGoods(ctx, [{line, qty: more}], trip.loadedAt);
    await moveStock(ctx, await listToComeBack(ctx.db, trip.order, [{line, qty: more, reason}], endedAt));
  } else {
    const {entries, claims} = await reclaim(ctx, {line, qty: -more}, endedAt);
    await moveStock(ctx, [
      ...entries,
      ...fromShelf(line, claims),
      ...(await unload(ctx, {line, qty: -more}, carried, trip.loadedAt)),
    ]);
  }
}

/**
 * Finds the goods for a larger delivery, or a place for those of a smaller one. The caller books the delivery itself.
 * Gives how much was taken from `onFollowUp`, the load of the chain's open follow-up.
 */
export async function redeliver(ctx: Context, trip: Trip, delivered: bigint, onFollowUp: bigint): Promise<bigint> {
  const {line, loaded, reason, endedAt: at} = trip;
  const [carried, nowCarried] = [max(loaded, trip.delivered), max(loaded, delivered)];
  const moreBack = nowCarried - delivered - (carried - trip.delivered);
  if (delivered < trip.delivered) {
    await moveStock(ctx, [
      ...(await unload(ctx, {line, qty: carried - nowCarried}, carried, at)),
      ...(await listToComeBack(ctx.db, trip.order, [{line, qty: moreBack, reason}], at)),
    ]);
    return 0n;
  }
  const {entries, claims} = await reclaim(ctx, {line, qty: -moreBack}, at);
  const uncounted = {qty: nowCarried - carried, at};
  let spare = onFollowUp;
  for (const claim of [...claims, uncounted]) {
    const taken = min(spare, claim.qty);
    claim.qty -= taken;
    spare -= taken;
  }
  await moveStock(ctx, [...entries, ...fromShelf(line, claims)]);
  await loadGoods(ctx, [{line, qty: uncounted.qty}], at);
  return onFollowUp - spare;
}

/** Gives goods that came back another outcome. Gives the item as it was, or null if that is its outcome already. */
export async function resettleVanItem(ctx: Context, id: string, outcome: VanItemOutcome): Promise<VanItemRow | null> {
  const [item] = await lockVanItems(ctx.db, [id]);
  if (!item?.settledAt || !item.outcome || item.outcome === 'void' || item.outcome === 'reloaded') {
    throw new DomainError('nothing_to_correct');
  }
  if (item.outcome === outcome) return null;
  await settlePart(ctx.db, item, item.qty, {outcome, settledAt: item.settledAt, reloadedForLineId: null});
  await moveStock(ctx, [
    entryFor(item, item.outcome, -item.qty, item.settledAt),
    entryFor(item, outcome, item.qty, item.settledAt),
  ]);
  return item;
}
