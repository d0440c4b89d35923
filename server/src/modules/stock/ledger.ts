import {type AdjustmentCause, bringsOwnCost, type Cost, costOf, dayIn, groupedBy, type MovementKind} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {inBatches, insertRows, newId} from '../../db';
import {addToLevels, emptyLevel, type HeldLevel} from './levels';
import {recost} from './recost';
import type {Place, PlaceChangeRow, StockCountRow, StockLevelRow, StockMovementRow} from './tables';

interface Entry {
  productId: string;
  qty: bigint;
  /** Defaults to now. */
  at?: Date | string;
}

/** Goods that enter stock, or with a negative `qty` leave it. */
export interface Movement extends Entry {
  kind: MovementKind;
  /** Defaults to the shelf. */
  place?: Place;
  value?: bigint | null;
  /** A receipt's price has changed, which counts even where its value rounds to the same. */
  reprices?: boolean;
  orderId?: string | null;
  orderLineId?: string | null;
  partyId?: string | null;
  driverId?: string | null;
  productionOrderId?: string | null;
  cause?: AdjustmentCause | null;
  reason?: string | null;
}

export interface PlaceChange extends Entry {
  orderLineId: string;
  from: Place;
  to: Place;
}

export type StockEntry = Movement | PlaceChange;

const isMovement = (entry: StockEntry): entry is Movement => 'kind' in entry;
const timeOf = (ctx: AnyContext, entry: Entry): string => new Date(entry.at ?? ctx.now).toISOString();

function changeAt(place: Place, entry: StockEntry): bigint {
  if (isMovement(entry)) return (entry.place ?? 'shelf') === place ? entry.qty : 0n;
  return (entry.to === place ? entry.qty : 0n) - (entry.from === place ? entry.qty : 0n);
}

function levelChanges(entries: readonly StockEntry[]): StockLevelRow[] {
  const changes = new Map<string, StockLevelRow>();
  for (const entry of entries) {
    const change = changes.get(entry.productId) ?? emptyLevel(entry.productId);
    if (isMovement(entry)) change.onHand += entry.qty;
    for (const place of ['loaded', 'toComeBack', 'damaged'] as const) change[place] += changeAt(place, entry);
    changes.set(entry.productId, change);
  }
  return [...changes.values()];
}

const toMovementRow = (ctx: AnyContext, movement: Movement, unitCost: Cost): StockMovementRow => ({
  id: newId(),
  productId: movement.productId,
  kind: movement.kind,
  qty: movement.qty,
  place: movement.place ?? 'shelf',
  lot: null,
  value: movement.value ?? null,
  costBefore: unitCost,
  unitCost,
  cost: costOf({qty: movement.qty, unitCost}, ctx.settings.currency),
  orderId: movement.orderId ?? null,
  orderLineId: movement.orderLineId ?? null,
  partyId: movement.partyId ?? null,
  driverId: movement.driverId ?? null,
  productionOrderId: movement.productionOrderId ?? null,
  cause: movement.cause ?? null,
  reason: movement.reason ?? null,
  userId: ctx.user?.id ?? null,
  at: timeOf(ctx, movement),
  day: movement.at ? dayIn(new Date(movement.at), ctx.settings.timeZone) : ctx.today,
});

const toChangeRow = (ctx: AnyContext, change: PlaceChange): PlaceChangeRow => ({
  id: newId(),
  productId: change.productId,
  orderLineId: change.orderLineId,
  fromPlace: change.from,
  toPlace: change.to,
  qty: change.qty,
  userId: ctx.user?.id ?? null,
  at: timeOf(ctx, change),
});

/** True of the ordinary delivery: it corrects nothing, and no goods have come in since its time. */
function keepsPresentCost({kind, cause, reason, at, unitCost}: StockMovementRow, {averagedAt}: HeldLevel): boolean {
  if (bringsOwnCost(kind) || at < (averagedAt ?? at)) return false;
  const standsAlone = kind === 'delivery' ? reason === null : kind === 'adjustment' && (!cause || cause === 'opening');
  return standsAlone || unitCost === null;
}

/** Books movements at their product's present cost. Gives those whose cost has still to be worked out. */
async function write(ctx: AnyContext, entries: readonly StockEntry[]): Promise<StockMovementRow[]> {
  const levels = new Map((await addToLevels(ctx.db, levelChanges(entries))).map(level => [level.productId, level]));
  const levelOf = ({productId}: Entry) => levels.get(productId) as HeldLevel;
  const movements = entries.filter(isMovement).map(movement => {
    const {averageCost, openingCost} = levelOf(movement);
    return toMovementRow(ctx, movement, averageCost ?? openingCost);
  });
  await insertRows(ctx.db, 'stock_movements', movements);
  await insertRows(
    ctx.db,
    'place_changes',
    entries.flatMap(entry => (isMovement(entry) ? [] : toChangeRow(ctx, entry))),
  );
  return movements.filter(movement => !keepsPresentCost(movement, levelOf(movement)));
}

/** By product, oldest first: the counts since the first of these entries. */
async function countsSince(ctx: AnyContext, entries: readonly StockEntry[]) {
  const [since = ''] = entries.map(entry => timeOf(ctx, entry)).sort();
  const counts: StockCountRow[][] = [];
  await inBatches([...new Set(entries.map(entry => entry.productId))], async ids => {
    const later = ctx.db.selectFrom('stock_counts').selectAll().where('productId', 'in', ids).where('at', '>', since);
    counts.push(await later.orderBy('at').execute());
  });
  return groupedBy(counts.flat(), count => count.productId);
}

/** A count already holds the truth of all that came before it, so an entry dated earlier must leave the shelf as it is. */
async function countDifferencesFor(ctx: AnyContext, entries: readonly StockEntry[]): Promise<Movement[]> {
  const earlier = entries.filter(entry => entry.at && changeAt('shelf', entry) !== 0n && new Date(entry.at) < ctx.now);
  const countsOf = await countsSince(ctx, earlier);
  const differences = new Map<string, Movement>();
  for (const entry of earlier) {
    const qty = changeAt('shelf', entry);
    const count = countsOf(entry.productId).find(({at}) => at > timeOf(ctx, entry));
    if (!count) continue;
    const {id, productId, at} = count;
    differences.set(id, {
      productId,
      kind: 'adjustment',
      cause: 'count',
      qty: (differences.get(id)?.qty ?? 0n) - qty,
      at,
    });
  }
  return [...differences.values()].filter(difference => difference.qty !== 0n);
}

/** The only way in which stock, its places or its cost change. Entries of nothing are dropped. */
export async function moveStock(ctx: AnyContext, entries: readonly StockEntry[]): Promise<void> {
  const moving = entries.filter(entry => entry.qty !== 0n || (isMovement(entry) && (entry.value || entry.reprices)));
  if (moving.length === 0) return;
  ctx.emit({to: {managers: true}, event: 'stock.changed', payload: {}});
  const toCost = [...(await write(ctx, moving)), ...(await write(ctx, await countDifferencesFor(ctx, moving)))];
  if (toCost.length === 0) return;
  const [since] = toCost.map(row => row.at).sort();
  const productIds = toCost.map(row => row.productId);
  await recost(ctx, productIds, since, new Set(toCost.map(row => row.id)));
}
