import {sql} from 'kysely';
import {columnTypes, primaryKey, references, required, requiredReference, type MigrationDb} from '../columns';

export async function up(db: MigrationDb): Promise<void> {
  const {text, bytes} = columnTypes(db);
  await db.schema
    .createTable('unbooked_work')
    .addColumn('id', text, primaryKey)
    .addColumn('driverId', text, requiredReference('users'))
    .addColumn('entryId', text, required)
    .addColumn('orderId', text, required)
    .addColumn('content', text, required)
    .addColumn('signerName', text)
    .addColumn('receivedAt', text, required)
    .addColumn('outcome', text)
    .addColumn('bookedOrderId', text, references('orders'))
    .addColumn('reviewedAt', text)
    .addColumn('reviewedBy', text)
    .addColumn('image', bytes)
    .addUniqueConstraint('unbooked_work_once', ['driverId', 'entryId'])
    .execute();
  await sql`create index unbooked_work_open on unbooked_work (id) where "reviewedAt" is null`.execute(db);
  await sql`create index unbooked_work_by_order on unbooked_work ("orderId")`.execute(db);
}
