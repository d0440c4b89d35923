import type Database from 'better-sqlite3';
import type {SqliteStatement} from 'kysely';
import {LRUCache} from 'lru-cache';

/** better-sqlite3 hands over arrays twice as fast as objects, so the columns are named here. */
function readAsArrays(statement: Database.Statement<unknown[], unknown[]>): SqliteStatement {
  const names = statement.columns().map(column => column.name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map(name => [name, null]));
  const toRow = (values: unknown[]) => {
    const row = {...blank};
    for (let index = 0; index < names.length; index++) row[names[index]!] = values[index];
    return row;
  };
  statement.raw();
  return {
    reader: true,
    all: parameters => statement.all(parameters).map(toRow),
    run: parameters => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

/** Gives a `prepare` that compiles each text once. */
export function cacheStatements(database: Database.Database): (text: string) => SqliteStatement {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 1000,
    maxSize: 2_000_000,
    sizeCalculation: (_, text) => text.length,
  });
  return text => {
    let statement = statements.get(text);
    if (!statement) {
      const compiled = database.prepare<unknown[], unknown[]>(text);
      statement = compiled.reader ? readAsArrays(compiled) : compiled;
      statements.set(text, statement);
    }
    return statement;
  };
}
