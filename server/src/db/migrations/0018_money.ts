import {dayIn, groupBy} from '@wdm/domain';
import {type ColumnDefinitionBuilder, sql} from 'kysely';
import {ulid} from 'ulid';
import {columnTypes, type MigrationDb, primaryKey, required, requiredReference} from '../columns';

const zeroAtFirst = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);

async function addColumns(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  const alter = (table: string) => db.schema.alterTable(table);
  await alter('order_lines').addColumn('taxRate', integer, zeroAtFirst).execute();
  await alter('orders').addColumn('tax', integer, zeroAtFirst).execute();
  for (const table of ['invoices', 'credits']) {
    await alter(table).addColumn('tax', integer, zeroAtFirst).execute();
    await alter(table)
      .addColumn('day', text, column => column.notNull().defaultTo(''))
      .execute();
    for (const column of ['taxes', 'rootOrderId']) await alter(table).addColumn(column, text).execute();
  }
  const ofPayments = ['method', 'reversalId', 'reversedOn', 'reversalReason', 'correctsId'];
  const ofDoorPayments = ['driverId', 'takenAt', 'entryId', 'handInId', 'submissionId'];
  for (const column of [...ofPayments, ...ofDoorPayments]) await alter('credits').addColumn(column, text).execute();
}

/** Neither database can be asked for the day in a time zone in the same words, and SQLite not at all. */
async function fillDays(db: MigrationDb, table: string, from: string, into: string, timeZone: string): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const {rows}: {rows: {id: string; at: string}[]} = await sql<{id: string; at: string}>`
      select id, ${sql.ref(from)} as at from ${sql.table(table)}
      where id > ${after} and ${sql.ref(from)} is not null order by id limit 2000`.execute(db);
    for (const [day, same] of groupBy(rows, row => dayIn(new Date(row.at), timeZone))) {
      const ids = sql.join(same.map(row => row.id));
      await sql`update ${sql.table(table)} set ${sql.ref(into)} = ${day} where id in (${ids})`.execute(db);
    }
    after = rows.at(-1)?.id;
  }
}

async function dateTheBooks(db: MigrationDb): Promise<void> {
  const settings = await sql<{json: string}>`select json from settings`.execute(db);
  const {timeZone = 'UTC'} = JSON.parse(settings.rows[0]?.json ?? '{}');
  await fillDays(db, 'invoices', 'issuedAt', 'day', timeZone);
  await sql`update invoices set day = '' where "orderId" is null`.execute(db);
  await fillDays(db, 'credits', 'at', 'day', timeZone);
  await fillDays(db, 'credits', 'reversedAt', 'reversedOn', timeZone);
  const reversed = sql<{
    id: string;
    at: string;
  }>`select id, "reversedAt" as at from credits where "reversedAt" is not null`;
  for (const {id, at} of (await reversed.execute(db)).rows) {
    await sql`update credits set "reversalId" = ${ulid(Date.parse(at))} where id = ${id}`.execute(db);
  }
}

const INDEXES = [
  'invoices_by_day on invoices (day)',
  'invoices_by_party_and_day on invoices ("partyId", day)',
  'invoices_taxed on invoices ("rootOrderId") where "rootOrderId" is not null',
  'credits_by_day on credits (day)',
  'credits_by_party_and_day on credits ("partyId", day)',
  'credits_taxed on credits ("rootOrderId") where "rootOrderId" is not null',
  'credits_by_order on credits ("orderId") where "orderId" is not null',
  'credits_reversed on credits ("reversedOn") where "reversedOn" is not null',
  'credits_by_entry on credits ("entryId") where "entryId" is not null',
  'credits_in_review on credits ("submissionId") where "submissionId" is not null',
  `credits_held on credits ("driverId")
     where "driverId" is not null and method = 'cash' and "handInId" is null and "reversedAt" is null`,
  'hand_ins_by_driver on hand_ins ("driverId", at)',
];

export async function up(db: MigrationDb): Promise<void> {
  const {text, integer} = columnTypes(db);
  await db.schema
    .createTable('hand_ins')
    .addColumn('id', text, primaryKey)
    .addColumn('driverId', text, requiredReference('users'))
    .addColumn('amount', integer, required)
    .addColumn('difference', integer, required)
    .addColumn('at', text, required)
    .addColumn('createdBy', text, requiredReference('users'))
    .execute();
  await addColumns(db);
  await dateTheBooks(db);
  for (const index of INDEXES) await sql.raw(`create index ${index}`).execute(db);
}
