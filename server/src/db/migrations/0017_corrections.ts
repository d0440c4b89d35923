import {sql} from 'kysely';
import {columnTypes, type MigrationDb} from '../columns';

export async function up(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  // The unique column goes on guarding the one invoice of a signature. A correction can add others.
  await db.schema.dropIndex('invoices_opening').execute();
  await db.schema.alterTable('invoices').renameColumn('orderId', 'signedOrderId').execute();
  const added = {invoices: ['orderId'], order_events: ['changes'], production_events: ['reason', 'changes']};
  for (const [table, columns] of Object.entries(added)) {
    for (const column of columns) await db.schema.alterTable(table).addColumn(column, text).execute();
  }
  await db.schema.alterTable('outstanding').addColumn('privateReason', integer).execute();
  for (const statement of [
    `update outstanding set "privateReason" = 1 where outcome = 'reject'`,
    'update invoices set "orderId" = "signedOrderId"',
    'create index invoices_by_order on invoices ("orderId") where "orderId" is not null',
    'create unique index invoices_opening on invoices ("partyId") where "orderId" is null',
    `update orders set "acceptedAt" = (select min(at) from order_events where "orderId" = orders.id and status = 'acknowledged')
     where type = 'purchase' and status = 'acknowledged'`,
  ]) {
    await sql.raw(statement).execute(db);
  }
}
