import {sql} from 'kysely';
import {isPostgres, type Db} from './dialect';
import {tableNames} from './tableNames';

// SQLite's result codes, then PostgreSQL's states for a read-only server, a full disk, failed I/O and damaged data.
const STORAGE_FAULT = /^(SQLITE_(FULL|IOERR|CORRUPT|READONLY|CANTOPEN|NOTADB)|25006|53100|58|XX00[12])/;

/** Whether the disk or the database is at fault, and not the statement. */
export const isStorageFault = (error: unknown): error is Error =>
  error instanceof Error && 'code' in error && STORAGE_FAULT.test(String(error.code));

async function sqliteDamage(db: Db): Promise<string[]> {
  const {rows} = await sql<{integrity_check: string}>`pragma integrity_check(10)`.execute(db);
  return rows.map(row => row.integrity_check).filter(finding => finding !== 'ok');
}

/** SQLite checks references only for programs that ask it to, and its own shell does not. */
export async function brokenReferences(db: Db): Promise<string[]> {
  if (isPostgres(db)) return [];
  const {rows} = await sql<{table: string; parent: string}>`
    select distinct "table", parent from pragma_foreign_key_check`.execute(db);
  return rows.map(({table, parent}) => `Rows of ${table} refer to missing ${parent}`);
}

/** PostgreSQL checks each page as it reads it, and has no fuller check without an extension. */
async function readEveryValue(db: Db): Promise<string[]> {
  for (const table of await tableNames(db)) {
    await sql`select sum(length(whole::text)) from ${sql.table(table)} as whole`.execute(db);
  }
  return [];
}

/** What is wrong with the database itself, whatever the books in it say. */
export async function findDamage(db: Db): Promise<string[]> {
  try {
    return await (isPostgres(db) ? readEveryValue(db) : sqliteDamage(db));
  } catch (error) {
    if (isStorageFault(error)) return [error.message];
    throw error;
  }
}
