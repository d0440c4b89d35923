import {sql} from 'kysely';
import type {MigrationDb} from '../columns';

// Each report reads only the rows of its own days, so its cost does not depend on the length of the history.
const INDEXES = [
  'movements_by_day on stock_movements (kind, day)',
  'orders_by_promise on orders (type, "parentOrderId", "promisedDate") where "parentOrderId" is null',
  'orders_by_delivery_day on orders (type, "parentOrderId", "deliveredDay") where "deliveredDay" is not null',
  'outstanding_by_day on outstanding (kind, day)',
];

export async function up(db: MigrationDb): Promise<void> {
  for (const index of INDEXES) await sql.raw(`create index ${index}`).execute(db);
}
