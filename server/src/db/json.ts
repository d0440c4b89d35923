import {sql, type Expression, type RawBuilder} from 'kysely';
import {jsonBuildObject} from 'kysely/helpers/sqlite';
import type {JsonText} from '../jsonText';
import {isPostgres, type Db} from './dialect';

/** Has the database write these fields as one JSON object. A column costs more to hand over than to read. */
export function asJsonText<Shape>(
  db: Db,
  fields: {[Key in keyof Shape]: Expression<Shape[Key]>},
): RawBuilder<JsonText<Shape>> {
  const untyped = fields as Record<string, Expression<unknown>>;
  if (!isPostgres(db)) return jsonBuildObject(untyped).$castTo();
  // Unlike json_build_object, this adds no spaces.
  const columns = Object.entries(untyped).map(([name, value]) => sql`${value} as ${sql.id(name)}`);
  return sql`(select row_to_json(fields)::text from (select ${sql.join(columns)}) as fields)`;
}

/** A text column that holds JSON, as a field for `asJsonText`. */
export const storedJson = <Value>(db: Db, column: Expression<string>): RawBuilder<Value> =>
  isPostgres(db) ? sql`${column}::json` : sql`json(${column})`;
