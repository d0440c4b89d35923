import {groupedBy, type ShortfallReason, sum} from '@wdm/domain';
import type {Context} from '../../context';
import {type Db, insertRows, newId} from '../../db';
import type {OrderLineRow, OrderRow} from '../orders';
import {type Movement, moveStock, type PlaceChange, type StockEntry} from './ledger';
import type {Place} from './tables';
import {entryFor, placeOf, type SettledPart, settleParts, takeFrom, vanItemsOfChains} from './vanItems';

type Line = Pick<OrderLineRow, 'id' | 'rootLineId' | 'productId'>;
export type Carrier = Pick<OrderRow, 'id' | 'partyId' | 'driverId'>;

export interface Load {
  line: Line;
  qty: bigint;
}

export const shift = ({line, qty}: Load, from: Place, to: Place, at: string): PlaceChange => ({
  productId: line.productId,
  orderLineId: line.id,
  from,
  to,
  qty,
  at,
});

export type TimedLoad = Load & {at: string};

/** Takes first from the sound goods that each line's whole chain still has to come back, then from the shelf. */
export async function gather(db: Db, loads: readonly TimedLoad[]): Promise<PlaceChange[]> {
  const wanted = loads.filter(load => load.qty > 0n);
  const followUps = wanted.flatMap(({line}) => (line.id === line.rootLineId ? [] : line));
  const sound = (await vanItemsOfChains(db, followUps)).filter(
    item => item.settledAt === null && placeOf(item) === 'toComeBack',
  );
  const soundOf = groupedBy(sound, item => item.rootLineId);
  const reloaded: SettledPart[] = [];
  const changes = wanted.flatMap(({line, qty, at}) => {
    const parts = takeFrom(soundOf(line.rootLineId), qty);
    for (const part of parts) reloaded.push({...part, outcome: 'reloaded', settledAt: at, reloadedForLineId: line.id});
    const taken = sum(parts.map(part => part.qty));
    return [
      shift({line, qty: taken}, 'toComeBack', 'loaded', at),
      shift({line, qty: qty - taken}, 'shelf', 'loaded', at),
    ];
  });
  await settleParts(db, reloaded);
  return changes;
}

export async function loadGoods(ctx: Context, loads: readonly Load[]): Promise<void> {
  const at = ctx.now.toISOString();
  const timed = loads.map(({line, qty}) => ({line, qty, at}));
  await moveStock(ctx, await gather(ctx.db, timed));
}

type LeftOver = TimedLoad & {reason?: ShortfallReason | null};

export async function listToComeBack(db: Db, order: Carrier, leftOvers: readonly LeftOver[]): Promise<PlaceChange[]> {
  const left = leftOvers.filter(({qty}) => qty > 0n);
  await insertRows(
    db,
    'van_items',
    left.map(({line, qty, at, reason = null}) => ({
      id: newId(),
      orderId: order.id,
      orderLineId: line.id,
      rootLineId: line.rootLineId,
      productId: line.productId,
      driverId: order.driverId,
      qty,
      reason,
      createdAt: at,
    })),
  );
  return left.map(load => shift(load, 'loaded', placeOf({reason: load.reason ?? null}), load.at));
}

/** For lines that were loaded and will not be delivered. */
export async function expectBack(ctx: Context, order: Carrier, lines: readonly OrderLineRow[]): Promise<void> {
  const at = ctx.now.toISOString();
  const loads = lines.map(line => ({line, qty: line.qtyLoaded ?? 0n, at}));
  await moveStock(ctx, await listToComeBack(ctx.db, order, loads));
}

export interface HandOver {
  line: Line & Pick<OrderLineRow, 'qtyLoaded'>;
  qty: bigint;
  value: bigint;
  reason: ShortfallReason | null;
}

/** What is signed for leaves stock, and the rest of the load is to come back. More than was counted on can be signed for. */
export async function handOver(ctx: Context, order: Carrier, parts: readonly HandOver[], at: string): Promise<void> {
  const leftOvers = parts.map(({line, qty, reason}) => ({line, qty: (line.qtyLoaded ?? 0n) - qty, reason, at}));
  const uncounted = leftOvers.map(({line, qty}) => ({line, qty: -qty, at}));
  await moveStock(ctx, [
    ...(await gather(ctx.db, uncounted)),
    ...(await listToComeBack(ctx.db, order, leftOvers)),
    ...parts.map(({line, qty, value}) => deliveryOf(order, {line, qty}, value, at)),
  ]);
}

export const deliveryOf = (order: Carrier, {line, qty}: Load, value: bigint, at: string): Movement => ({
  productId: line.productId,
  kind: 'delivery',
  place: 'loaded',
  qty: -qty,
  value,
  orderId: order.id,
  orderLineId: line.id,
  partyId: order.partyId,
  driverId: order.driverId,
  at,
});

/** A signature shows that these lines stayed on the van after all, whatever was said of their goods meanwhile. */
export async function keepLoaded(ctx: Context, lines: readonly Line[]): Promise<void> {
  const byId = new Map(lines.map(line => [line.id, line]));
  const entries: StockEntry[] = [];
  const voided: SettledPart[] = [];
  const now = ctx.now.toISOString();
  for (const item of await vanItemsOfChains(ctx.db, lines)) {
    const line = byId.get(item.orderLineId);
    if (!line || item.outcome === 'void' || item.outcome === 'reloaded') continue;
    if (item.outcome !== null) entries.push(entryFor(item, item.outcome, -item.qty, item.settledAt ?? now));
    entries.push(shift({line, qty: item.qty}, placeOf(item), 'loaded', now));
    voided.push({item, qty: item.qty, outcome: 'void', settledAt: now, reloadedForLineId: null});
  }
  await settleParts(ctx.db, voided);
  await moveStock(ctx, entries);
}
