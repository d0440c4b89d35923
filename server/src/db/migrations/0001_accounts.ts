import {sql} from 'kysely';
import {columnTypes, primaryKey, references, required, requiredReference, type MigrationDb} from '../columns';

async function createAccounts(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  await db.schema
    .createTable('users')
    .addColumn('id', text, primaryKey)
    .addColumn('username', text, column => column.notNull().unique())
    .addColumn('email', text, column => column.unique())
    .addColumn('displayName', text, required)
    .addColumn('role', text, required)
    .addColumn('partyId', text)
    .addColumn('locale', text, required)
    .addColumn('passwordHash', text, required)
    .addColumn('disabledAt', text)
    .addColumn('createdAt', text, required)
    .execute();
  await db.schema.createIndex('users_by_role').on('users').column('role').execute();
  await db.schema.createIndex('users_by_party').on('users').column('partyId').execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', text, primaryKey)
    .addColumn('userId', text, requiredReference('users'))
    .addColumn('tokenHash', text, column => column.notNull().unique())
    .addColumn('address', text, required)
    .addColumn('createdAt', text, required)
    .addColumn('lastUsedAt', text, required)
    .execute();
  await db.schema.createIndex('sessions_by_user').on('sessions').column('userId').execute();

  await db.schema
    .createTable('account_events')
    .addColumn('id', text, primaryKey)
    .addColumn('userId', text, references('users'))
    .addColumn('kind', text, required)
    .addColumn('detail', text)
    .addColumn('address', text)
    .addColumn('at', text, required)
    .execute();
  await db.schema.createIndex('account_events_by_user').on('account_events').columns(['userId', 'id']).execute();

  await db.schema
    .createTable('sign_in_failures')
    .addColumn('account', text, required)
    .addColumn('source', text, required)
    .addColumn('count', integer, required)
    .addColumn('lastAt', text, required)
    .addPrimaryKeyConstraint('sign_in_failures_key', ['account', 'source'])
    .execute();
  await db.schema.createIndex('sign_in_failures_by_time').on('sign_in_failures').column('lastAt').execute();

  await db.schema
    .createTable('known_devices')
    .addColumn('userId', text, requiredReference('users'))
    .addColumn('keyHash', text, required)
    .addPrimaryKeyConstraint('known_devices_key', ['userId', 'keyHash'])
    .execute();
}

async function createSettings(db: MigrationDb): Promise<void> {
  const {text} = columnTypes(db);
  await db.schema.createTable('settings').addColumn('id', text, primaryKey).addColumn('json', text, required).execute();
  const defaults = {
    name: '',
    address: '',
    currency: 'USD',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC',
    deliveryDays: [1, 2, 3, 4, 5, 6, 7],
    cutOffTime: null,
    paymentTermsDays: 30,
    paymentDetails: '',
  };
  await sql`insert into settings values ('business', ${JSON.stringify(defaults)})`.execute(db);
}

export async function up(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  await createAccounts(db);
  await createSettings(db);

  await db.schema
    .createTable('serials')
    .addColumn('name', text, primaryKey)
    .addColumn('value', integer, required)
    .execute();

  await db.schema
    .createTable('idempotency_keys')
    .addColumn('userId', text, required)
    .addColumn('key', text, required)
    .addColumn('fingerprint', text, required)
    .addColumn('createdAt', text, required)
    .addColumn('response', text, required)
    .addPrimaryKeyConstraint('idempotency_keys_key', ['userId', 'key'])
    .execute();
  await db.schema.createIndex('idempotency_keys_by_age').on('idempotency_keys').column('createdAt').execute();
}
