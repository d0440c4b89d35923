import {sql} from 'kysely';
import {isPostgres, type Db} from '../db';
import {readSerials, writeSerials} from '../db/serials';

type Row = Record<string, unknown>;

const PAGE_ROWS = 200;

/** In the order they were made, in which every table comes after those it refers to. */
async function tableNames(sqlite: Db): Promise<string[]> {
  const {rows} = await sql<{name: string}>`
    select name from sqlite_master
    where type = 'table' and name not like 'kysely%' and name not like 'sqlite%' order by rowid`.execute(sqlite);
  return rows.map(row => row.name);
}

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
      select rowid as place, * from ${sql.table(table)} where rowid > ${after} order by rowid limit ${PAGE_ROWS}`.execute(
      db,
    );
    if (rows.length === 0) return;
    after = rows.at(-1)?.place;
    yield rows.map(({place: _place, ...row}) => row);
  }
}

/** Replaces all of `target` with `source`. Both are transactions at the same migration, one on each kind of database. */
export async function copyTables(source: Db, target: Db): Promise<void> {
  const [sqlite, pagesOf] = isPostgres(source) ? [target, postgresPages] : [source, sqlitePages];
  const tables = await tableNames(sqlite);
  for (const table of tables.toReversed()) await sql`delete from ${sql.table(table)}`.execute(target);
  for (const table of tables) {
    for await (const rows of pagesOf(source, table)) {
      await target.withTables<Record<string, Row>>().insertInto(table).values(rows).execute();
    }
  }
  await writeSerials(target, await readSerials(source));
}
