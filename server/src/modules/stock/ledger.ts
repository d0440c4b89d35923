import {dayIn, type MovementKind} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {type Db, inBatches, insertRows, newId, prepared, type Slots, type Tables} from '../../db';

export interface Movement {
  productId: string;
  kind: MovementKind;
  /** The signed change. */
  qty: bigint;
  value?: bigint | null;
  orderId?: string | null;
  partyId?: string | null;
  driverId?: string | null;
  productionOrderId?: string | null;
  reason?: string | null;
  /** Defaults to now. */
  at?: Date | string;
}

const upsertLevels = prepared((db, rows: Slots<Tables['stock_levels'][]>) =>
  db
    .insertInto('stock_levels')
    .values(rows)
    .onConflict(conflict =>
      conflict
        .column('productId')
        .doUpdateSet(eb => ({onHand: eb('stock_levels.onHand', '+', eb.ref('excluded.onHand'))})),
    )
    .returningAll(),
);

/** The database does the adding, and takes its row locks in id order. Gives each product's new level. */
async function addToLevels(db: Db, changes: ReadonlyMap<string, bigint>): Promise<Map<string, bigint>> {
  const rows = [...changes.keys()].sort().map(productId => ({productId, onHand: changes.get(productId) ?? 0n}));
  const levels = new Map<string, bigint>();
  await inBatches(rows, async batch => {
    for (const {productId, onHand} of await upsertLevels(db, batch)) levels.set(productId, onHand);
  });
  return levels;
}

/** Reads stock on hand, and keeps it from changing until the transaction ends. */
export const holdStock = (db: Db, productIds: readonly string[]) =>
  addToLevels(db, new Map(productIds.map(id => [id, 0n])));

/** The only way in which stock changes. Movements of nothing are dropped. Gives each moved product's new level. */
export async function moveStock(ctx: AnyContext, movements: readonly Movement[]): Promise<Map<string, bigint>> {
  const moving = movements.filter(movement => movement.qty !== 0n);
  const changes = new Map<string, bigint>();
  for (const {productId, qty} of moving) changes.set(productId, (changes.get(productId) ?? 0n) + qty);
  const levels = await addToLevels(ctx.db, changes);

  const rows = moving.map(movement => {
    const at = new Date(movement.at ?? ctx.now);
    return {
      id: newId(),
      productId: movement.productId,
      kind: movement.kind,
      qty: movement.qty,
      value: movement.value ?? null,
      orderId: movement.orderId ?? null,
      partyId: movement.partyId ?? null,
      driverId: movement.driverId ?? null,
      productionOrderId: movement.productionOrderId ?? null,
      reason: movement.reason ?? null,
      userId: ctx.user?.id ?? null,
      at: at.toISOString(),
      day: movement.at ? dayIn(at, ctx.settings.timeZone) : ctx.today,
    };
  });
  await insertRows(ctx.db, 'stock_movements', rows);

  return levels;
}
