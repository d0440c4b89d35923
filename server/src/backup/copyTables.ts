import {sql} from 'kysely';
import {isPostgres, type Db} from '../db';
import {readSerials, writeSerials} from '../db/serials';
import {tableNames} from '../db/tableNames';

type Row = Record<string, unknown>;

const PAGE_ROWS = 200;

async function* postgresPages(db: Db, table: string): AsyncGenerator<Row[]> {
  await sql`declare copied no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const {rows} = await sql<Row>`fetch ${sql.lit(PAGE_ROWS)} from copied`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copied`.execute(db);
}

async function* sqlitePages(db: Db, table: string): AsyncGenerator<Row[]> {
  for (let after: unknown = 0n; ;) {
    const {rows} = await sql<Row>`
      select rowid as _rowid, * from ${sql.table(table)} where rowid > ${after} order by rowid limit ${PAGE_ROWS}`.execute(
      db,
    );
    if (rows.length === 0) return;
    after = rows.at(-1)?._rowid;
    yield rows.map(({_rowid, ...row}) => row);
  }
}

/** Tables may refer to each other in any order, so their references are checked once all rows are in. */
async function checkingReferencesLast(db: Db, fill: () => Promise<void>): Promise<void> {
  if (!isPostgres(db)) return sql`pragma defer_foreign_keys = on`.execute(db).then(fill);
  const {rows} = await sql<{owner: string; name: string; definition: string}>`
    select conrelid::regclass::text as owner, conname as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);
  for (const {owner, name} of rows)
    await sql`alter table ${sql.raw(owner)} drop constraint ${sql.id(name)}`.execute(db);
  await fill();
  for (const {owner, name, definition} of rows) {
    await sql`alter table ${sql.raw(owner)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(db);
  }
}

/** Replaces all of `target` with `source`. Both are transactions at the same migration, one on each kind of database. */
export async function copyTables(source: Db, target: Db): Promise<void> {
  const [sqlite, pagesOf] = isPostgres(source) ? [target, postgresPages] : [source, sqlitePages];
  const tables = await tableNames(sqlite);
  await checkingReferencesLast(target, async () => {
    for (const table of tables) await sql`delete from ${sql.table(table)}`.execute(target);
    for (const table of tables) {
      for await (const rows of pagesOf(source, table)) {
        await target.withTables<Record<string, Row>>().insertInto(table).values(rows).execute();
      }
    }
  });
  await writeSerials(target, await readSerials(source));
}
