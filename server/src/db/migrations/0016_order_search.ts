import {sql} from 'kysely';
import type {MigrationDb} from '../columns';

const INDEXES = [
  'order_lines_newest_of_product on order_lines ("productId", "orderType", "orderId") where "removedAt" is null',
  'orders_by_final_name on orders ("partyId", "finalPartyName") where "finalPartyName" is not null',
  'orders_stopped on orders (id) where "stoppedAt" is not null',
];

export async function up(db: MigrationDb): Promise<void> {
  for (const index of INDEXES) await sql.raw(`create index ${index}`).execute(db);
}
