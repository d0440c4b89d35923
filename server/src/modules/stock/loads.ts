import {groupedBy, min, type ShortfallReason} from '@wdm/domain';
import type {Context} from '../../context';
import {type Db, insertRows, newId} from '../../db';
import type {OrderLineRow, OrderRow} from '../orders';
import {type Movement, moveStock, type PlaceChange, type StockEntry} from './ledger';
import type {Place} from './tables';
import {entryFor, placeOf, settlePart, vanItemsOfChains} from './vanItems';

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

/** Takes first from the sound goods that each line's whole chain still has to come back, then from the shelf. */
async function gather(db: Db, loads: readonly Load[], at: string): Promise<PlaceChange[]> {
  const wanted = loads.filter(load => load.qty > 0n);
  const followUps = wanted.flatMap(({line}) => (line.id === line.rootLineId ? [] : line));
  const sound = (await vanItemsOfChains(db, followUps)).filter(
    item => item.settledAt === null && placeOf(item) === 'toComeBack',
  );
  const soundOf = groupedBy(sound, item => item.rootLineId);
  const changes: PlaceChange[] = [];
  for (const {line, qty} of wanted) {
    let missing = qty;
    for (const item of soundOf(line.rootLineId)) {
      const taken = min(missing, item.qty);
      if (taken > 0n)
        await settlePart(db, item, taken, {outcome: 'reloaded', settledAt: at, reloadedForLineId: line.id});
      missing -= taken;
    }
    changes.push(
      shift({line, qty: qty - missing}, 'toComeBack', 'loaded', at),
      shift({line, qty: missing}, 'shelf', 'loaded', at),
    );
  }
  return changes;
}

export async function loadGoods(ctx: Context, loads: readonly Load[], at = ctx.now.toISOString()): Promise<void> {
  await moveStock(ctx, await gather(ctx.db, loads, at));
}

type LeftOver = Load & {reason?: ShortfallReason | null};

export async function listToComeBack(
  db: Db,
  order: Carrier,
  leftOvers: readonly LeftOver[],
  at: string,
): Promise<PlaceChange[]> {
  const left = leftOvers.filter(({qty}) => qty > 0n);
  await insertRows(
    db,
    'van_items',
    left.map(({line, qty, reason = null}) => ({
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
  return left.map(({reason = null, ...load}) => shift(load, 'loaded', placeOf({reason}), at));
}

/** For lines that were loaded and will not be delivered. */
export async function expectBack(ctx: Context, order: Carrier, lines: readonly OrderLineRow[]): Promise<void> {
  const loads = lines.map(line => ({line, qty: line.qtyLoaded ?? 0n}));
  await moveStock(ctx, await listToComeBack(ctx.db, order, loads, ctx.now.toISOString()));
}

export interface HandOver {
  line: Line & Pick<OrderLineRow, 'qtyLoaded'>;
  qty: bigint;
  value: bigint;
  reason: ShortfallReason | null;
}

/** What is signed for leaves stock, and the rest of the load is to come back. More than was counted on can be signed for. */
export async function handOver(ctx: Context, order: Carrier, parts: readonly HandOver[], at: string): Promise<void> {
  const leftOvers = parts.map(({line, qty, reason}) => ({line, qty: (line.qtyLoaded ?? 0n) - qty, reason}));
  const uncounted = leftOvers.map(({line, qty}) => ({line, qty: -qty}));
  await moveStock(ctx, [
    ...(await gather(ctx.db, uncounted, at)),
    ...(await listToComeBack(ctx.db, order, leftOvers, at)),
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
  const now = ctx.now.toISOString();
  for (const item of await vanItemsOfChains(ctx.db, lines)) {
    const line = byId.get(item.orderLineId);
    if (!line || item.outcome === 'void' || item.outcome === 'reloaded') continue;
    if (item.outcome !== null) entries.push(entryFor(item, item.outcome, -item.qty, item.settledAt ?? now));
    entries.push(shift({line, qty: item.qty}, placeOf(item), 'loaded', now));
    await settlePart(ctx.db, item, item.qty, {outcome: 'void', settledAt: now, reloadedForLineId: null});
  }
  await moveStock(ctx, entries);
}
