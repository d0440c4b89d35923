import {sql} from 'kysely';
import type {MigrationDb} from '../columns';
import {newId} from '../ids';

// Format 1 loaded a follow-up only from the order just before it, and kept no record of a part that was reloaded.
// Goods from earlier in the chain so stayed "to come back" after they had gone out.

interface Item {
  id: string;
  orderLineId: string;
  productId: string;
  qty: bigint;
  reason: string | null;
  outcome: string | null;
  settledAt: string | null;
}

interface Line {
  id: string;
  qtyLoaded: bigint;
  qtyDelivered: bigint | null;
  checkedAt: string;
}

const recordReload = (db: MigrationDb, item: Item, qty: bigint, line: Line) =>
  sql`
    insert into van_items (id, "orderId", "orderLineId", "rootLineId", "productId", "driverId", qty, reason, "createdAt",
      "settledAt", outcome, "reloadedForLineId")
    select ${newId()}, "orderId", "orderLineId", "rootLineId", "productId", "driverId", ${sql.lit(qty)}, reason, "createdAt",
      ${line.checkedAt}, 'reloaded', ${line.id}
    from van_items where id = ${item.id}`.execute(db);

/** A count took such goods for a surplus, and "lost" took them out a second time. A count after both put it right. */
async function mendStock(db: MigrationDb, item: Item, qty: bigint, since: string): Promise<void> {
  const {rows: counts} = await sql<{
    at: string;
  }>`select at from stock_counts where "productId" = ${item.productId} and at >= ${since}`.execute(db);
  const {settledAt} = item;
  if (settledAt !== null && counts.some(count => count.at > settledAt)) return;
  const isLost = item.outcome === 'lost';
  if (isLost === counts.length > 0) return;
  const [change, cause] = isLost ? [qty, 'lost'] : [-qty, 'count'];
  await sql`
    insert into stock_movements (id, "productId", kind, qty, "orderId", cause, at, day)
    select ${newId()}, "productId", kind, ${sql.lit(change)}, "orderId", cause, at, day from stock_movements
    where "productId" = ${item.productId} and cause = ${cause} and at >= ${isLost ? settledAt : since} order by at limit 1`.execute(
    db,
  );
  await sql`update stock_levels set "onHand" = "onHand" + ${change} where "productId" = ${item.productId}`.execute(db);
}

async function replayChain(db: MigrationDb, rootLineId: string): Promise<void> {
  const {rows: lines} = await sql<Line>`
    select line.id, "qtyLoaded", "qtyDelivered", "checkedAt" from order_lines as line join orders on orders.id = "orderId"
    where "rootLineId" = ${rootLineId} and "qtyLoaded" is not null order by line.id`.execute(db);
  const {rows: items} = await sql<Item>`
    select * from van_items
    where "rootLineId" = ${rootLineId} and coalesce(outcome, '') <> 'void' and coalesce(reason, '') <> 'damaged'`.execute(
    db,
  );

  const earlier: Item[] = [];
  for (const [index, line] of lines.entries()) {
    const previous = lines[index - 1];
    const item = items.find(each => each.orderLineId === previous?.id);
    let unexplained = line.qtyLoaded;
    if (previous && item?.outcome === 'reloaded') {
      unexplained -= item.qty;
      await sql`update van_items set "reloadedForLineId" = ${line.id} where id = ${item.id}`.execute(db);
    } else if (previous && item) {
      const reloaded = previous.qtyLoaded - (previous.qtyDelivered ?? 0n) - item.qty;
      unexplained -= reloaded;
      if (reloaded > 0n) await recordReload(db, item, reloaded, line);
    }
    for (const old of earlier) {
      const qty = old.qty < unexplained ? old.qty : unexplained;
      if (qty <= 0n || (old.settledAt !== null && old.settledAt < line.checkedAt)) continue;
      await recordReload(db, old, qty, line);
      await mendStock(db, old, qty, line.checkedAt);
      unexplained -= qty;
      old.qty -= qty;
      await sql`update van_items set qty = ${old.qty} where id = ${old.id}`.execute(db);
    }
    if (item && item.outcome !== 'reloaded') earlier.push(item);
  }
}

export async function replayReloads(db: MigrationDb): Promise<void> {
  const {rows: chains} = await sql<{rootLineId: string}>`
    select distinct item."rootLineId" from van_items as item
    join order_lines as later on later."rootLineId" = item."rootLineId" and later.id > item."orderLineId"
    where later."qtyLoaded" > 0`.execute(db);
  for (const {rootLineId} of chains) await replayChain(db, rootLineId);
  await sql`delete from van_items where qty = 0`.execute(db);
}
