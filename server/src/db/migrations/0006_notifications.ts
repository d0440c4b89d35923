import {sql} from 'kysely';
import {columnTypes, primaryKey, required, type MigrationDb} from '../columns';
import {isPostgres} from '../dialect';

export async function up(db: MigrationDb): Promise<void> {
  const {text} = columnTypes(db);
  await db.schema
    .createTable('notifications')
    .addColumn('id', text, primaryKey)
    .addColumn('userId', text, required)
    .addColumn('kind', text, required)
    .addColumn('params', text, required)
    .addColumn('orderId', text)
    .addColumn('at', text, required)
    .addColumn('readAt', text)
    .execute();
  await db.schema.createIndex('notifications_by_user').on('notifications').columns(['userId', 'id']).execute();
  await db.schema
    .createIndex('notifications_unread')
    .on('notifications')
    .columns(['userId', 'readAt'])
    .where(sql.ref('readAt'), 'is', null)
    .execute();
  await db.schema
    .createIndex('notifications_read')
    .on('notifications')
    .column('readAt')
    .where(sql.ref('readAt'), 'is not', null)
    .execute();

  // Where servers leave each other the events that are too large for NOTIFY.
  if (isPostgres(db)) {
    await sql`create table socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(
      db,
    );
  }
}
