import {abs, DomainError, min, type VanItemOutcome} from '@wdm/domain';
import type {Context} from '../../context';
import {type Db, inBatches, insertRows, newId} from '../../db';
import {lockChain} from '../orders';
import {moveStock, type StockEntry} from './ledger';
import type {Place, VanItemRow} from './tables';

export const placeOf = (item: Pick<VanItemRow, 'reason'>): Place =>
  item.reason === 'damaged' ? 'damaged' : 'toComeBack';

/** Oldest first. */
export async function vanItemsOfChains(db: Db, lines: readonly {rootLineId: string}[]): Promise<VanItemRow[]> {
  const items: VanItemRow[] = [];
  await inBatches([...new Set(lines.map(line => line.rootLineId))], async ids =>
    items.push(
      ...(await db.selectFrom('van_items').selectAll().where('rootLineId', 'in', ids).orderBy('id').execute()),
    ),
  );
  return items;
}

export type SettledPart = Pick<VanItemRow, 'qty' | 'outcome' | 'settledAt' | 'reloadedForLineId'> & {item: VanItemRow};

/** Gives `qty` of each item another outcome. A part of one becomes an item of its own. */
export function settleParts(db: Db, parts: readonly SettledPart[]): Promise<void> {
  const rows = parts.flatMap(({item, ...part}) => {
    if (part.qty === item.qty) return {...item, ...part};
    return [
      {...item, qty: item.qty - part.qty},
      {...item, ...part, id: newId()},
    ];
  });
  return insertRows(db, 'van_items', rows, ['qty', 'outcome', 'settledAt', 'reloadedForLineId']);
}

/** As much of each item in turn as makes up `qty`. */
export function takeFrom(items: readonly VanItemRow[], qty: bigint): {item: VanItemRow; qty: bigint}[] {
  let left = qty;
  return items.flatMap(item => {
    const part = min(left, item.qty);
    left -= part;
    return part > 0n ? {item, qty: part} : [];
  });
}

/** What an outcome does to `qty` of an item. A negative `qty` undoes it. */
export function entryFor(item: VanItemRow, outcome: VanItemOutcome, qty: bigint, at: string): StockEntry {
  const {productId, orderId, orderLineId, driverId} = item;
  const place = placeOf(item);
  if (outcome === 'shelved') {
    const [from, to] = qty > 0n ? ([place, 'shelf'] as const) : (['shelf', place] as const);
    return {productId, orderLineId, from, to, qty: abs(qty), at};
  }
  const cause = outcome === 'written_off' && place === 'damaged' ? 'damaged' : outcome;
  return {productId, kind: 'adjustment', cause, place, qty: -qty, orderId, orderLineId, driverId, at};
}

/** Holds the items' chains, and reads them afresh. */
export async function lockVanItems(db: Db, ids: readonly string[]): Promise<VanItemRow[]> {
  async function read() {
    const items: VanItemRow[] = [];
    await inBatches(ids, async batch =>
      items.push(...(await db.selectFrom('van_items').selectAll().where('id', 'in', batch).execute())),
    );
    return items;
  }
  const seen = await read();
  if (seen.length < new Set(ids).size) throw new DomainError('not_found');
  for (const orderId of new Set(seen.map(item => item.orderId).sort())) await lockChain(db, orderId);
  return read();
}

/** Shelves or writes off goods that were to come back, all or none. */
export async function settleVanItems(
  ctx: Context,
  outcomes: ReadonlyMap<string, VanItemOutcome>,
): Promise<VanItemRow[]> {
  const settledAt = ctx.now.toISOString();
  const settled = (await lockVanItems(ctx.db, [...outcomes.keys()])).map(item => {
    const outcome = outcomes.get(item.id);
    if (item.settledAt !== null || !outcome) throw new DomainError('already_resolved');
    return {...item, outcome, settledAt};
  });
  await insertRows(ctx.db, 'van_items', settled, ['outcome', 'settledAt']);
  await moveStock(
    ctx,
    settled.map(item => entryFor(item, item.outcome, item.qty, settledAt)),
  );
  return settled;
}
