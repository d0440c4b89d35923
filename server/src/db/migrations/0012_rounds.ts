import {sql} from 'kysely';
import {columnTypes, primaryKey, references, required, requiredReference, type MigrationDb} from '../columns';

export async function up(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  await db.schema
    .createTable('rounds')
    .addColumn('id', text, primaryKey)
    .addColumn('name', text, required)
    .addColumn('nameKey', text, column => column.notNull().unique())
    .addColumn('driverId', text, references('users'))
    .execute();
  await db.schema
    .createTable('round_stops')
    .addColumn('partyId', text, column => primaryKey(references('parties')(column)))
    .addColumn('roundId', text, requiredReference('rounds'))
    .addColumn('position', integer, required)
    .execute();
  await db.schema.createIndex('round_stops_in_order').on('round_stops').columns(['roundId', 'position']).execute();
  await db.schema
    .createTable('van_days')
    .addColumn('day', text, required)
    .addColumn('driverId', text, requiredReference('users'))
    .addColumn('stopOrder', text, required)
    .addColumn('closedAt', text)
    .addPrimaryKeyConstraint('van_days_key', ['day', 'driverId'])
    .execute();
  await sql`create index orders_delivered_on on orders ("deliveredDay") where "deliveredDay" is not null`.execute(db);

  // The column now holds only a manager's choice. The driver who was short is read from the follow-up's parent.
  await sql`
    update orders set "plannedDriverId" = null
    where stage = 'to_check'
      and not exists (select 1 from order_events where "orderId" = orders.id and kind = 'driver_planned')`.execute(db);
}
