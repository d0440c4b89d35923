import {sql} from 'kysely';
import type {MigrationDb} from '../columns';

const INDEXES = [
  // With its quantities, so that adding up a product's open lines reads nothing else.
  'order_lines_pending on order_lines ("productId", pending, "qtyOrdered", "qtyLoaded", "fixedShare") where pending is not null',
  `order_lines_called_off on order_lines ("productId", "orderType", "orderId")
     where "removedAt" is null and pending is null and "qtyDelivered" is null`,
  'orders_stopped_by_party on orders ("partyId", type, id) where "stoppedAt" is not null',
  `van_items_settled on van_items (id) where outcome in ('shelved', 'written_off', 'lost')`,
];

export async function up(db: MigrationDb): Promise<void> {
  await db.schema.dropIndex('order_lines_pending').execute();
  for (const index of INDEXES) await sql.raw(`create index ${index}`).execute(db);
}
