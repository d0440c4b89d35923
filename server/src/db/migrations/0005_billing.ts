import {sql, type SqlBool} from 'kysely';
import {columnTypes, primaryKey, references, required, requiredReference, type MigrationDb} from '../columns';

export async function up(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  const index = (table: string, name: string, columns: string[]) =>
    db.schema.createIndex(`${table}_${name}`).on(table).columns(columns);

  await db.schema
    .createTable('documents')
    .addColumn('id', text, primaryKey)
    .addColumn('kind', text, required)
    .addColumn('number', text, required)
    .addColumn('orderId', text, required)
    .addColumn('orderCode', text, required)
    .addColumn('partyId', text, requiredReference('parties'))
    .addColumn('driverId', text)
    .addColumn('total', integer)
    .addColumn('issuedAt', text, required)
    .addColumn('snapshot', text, required)
    .execute();
  await index('documents', 'by_order', ['orderId', 'id']).execute();
  await index('documents', 'by_party', ['partyId', 'kind', 'id']).execute();
  await index('documents', 'by_driver', ['driverId', 'kind', 'id'])
    .where(sql.ref('driverId'), 'is not', null)
    .execute();

  await db.schema
    .createTable('billing_counters')
    .addColumn('prefix', text, primaryKey)
    .addColumn('value', integer, required)
    .execute();

  await db.schema
    .createTable('balances')
    .addColumn('partyId', text, column => requiredReference('parties')(column).primaryKey())
    .addColumn('debt', integer, required)
    .addColumn('credit', integer, required)
    .execute();

  await db.schema
    .createTable('invoices')
    .addColumn('id', text, primaryKey)
    .addColumn('number', text, column => column.notNull().unique())
    .addColumn('partyId', text, requiredReference('parties'))
    .addColumn('orderId', text, column => column.unique())
    .addColumn('orderCode', text)
    .addColumn('documentId', text, references('documents'))
    .addColumn('total', integer, required)
    .addColumn('paid', integer, required)
    .addColumn('issuedAt', text, required)
    .addColumn('dueDate', text, required)
    .addColumn('seniority', text, required)
    .execute();
  const unpaid = sql<SqlBool>`paid < total`;
  await index('invoices', 'by_party', ['partyId', 'id']).execute();
  await index('invoices', 'unpaid', ['partyId', 'seniority']).where(unpaid).execute();
  await index('invoices', 'unpaid_by_due_date', ['partyId', 'dueDate']).where(unpaid).execute();
  await index('invoices', 'opening', ['partyId']).unique().where(sql.ref('orderId'), 'is', null).execute();

  await db.schema
    .createTable('credits')
    .addColumn('id', text, primaryKey)
    .addColumn('kind', text, required)
    .addColumn('number', text, column => column.unique())
    .addColumn('partyId', text, requiredReference('parties'))
    .addColumn('orderId', text)
    .addColumn('amount', integer, required)
    .addColumn('unapplied', integer, required)
    .addColumn('note', text, required)
    .addColumn('at', text, required)
    .addColumn('createdBy', text, requiredReference('users'))
    .addColumn('reversedAt', text)
    .addColumn('reversedBy', text, references('users'))
    .execute();
  await index('credits', 'by_party', ['partyId', 'id']).execute();
  await index('credits', 'unapplied', ['partyId', 'id'])
    .where(sql<SqlBool>`unapplied > 0`)
    .execute();

  await db.schema
    .createTable('allocations')
    .addColumn('id', text, primaryKey)
    .addColumn('creditId', text, requiredReference('credits'))
    .addColumn('invoiceId', text, requiredReference('invoices'))
    .addColumn('amount', integer, required)
    .execute();
  await index('allocations', 'by_credit', ['creditId']).execute();
  await index('allocations', 'by_invoice', ['invoiceId']).execute();
}
