import {sql, type Compilable, type CompiledQuery, type RawBuilder} from 'kysely';
import {LRUCache} from 'lru-cache';
import {isPostgres, type Db} from './dialect';
import {nameStatement} from './statementNames';

/** A number that the builder can read, and write into the statement. Each value gets a statement of its own. */
export class Fixed {
  constructor(readonly fixed: number) {}
}

/** What a query's builder gets for its input: it can branch on booleans, nulls and lengths, but cannot read a value. */
export type Slots<Input> = Input extends boolean | null | undefined | Fixed
  ? Input
  : Input extends string | number | bigint
    ? RawBuilder<Input>
    : {[Key in keyof Input]: Slots<Input[Key]>};

type ValuesFor<Shape> =
  Shape extends RawBuilder<infer Value>
    ? Value
    : Shape extends object
      ? {[Key in keyof Shape]: ValuesFor<Shape[Key]>}
      : Shape;

class Slot {
  constructor(readonly index: number) {}
}

const isShape = (input: unknown): boolean =>
  input === null || input === undefined || typeof input === 'boolean' || input instanceof Fixed;

/** Collects the input's values, and gives a text that is the same for all inputs of its shape. */
function shapeOf(input: unknown, values: unknown[]): string {
  if (isShape(input)) return String(input instanceof Fixed ? input.fixed : input);
  if (typeof input !== 'object') {
    values.push(input);
    return '?';
  }
  let shape = '(';
  if (Array.isArray(input)) for (const part of input) shape += shapeOf(part, values);
  else for (const key in input) shape += `${key}:${shapeOf(input[key as keyof object], values)},`;
  return `${shape})`;
}

function slotsFor(input: unknown, next: () => number): unknown {
  if (isShape(input)) return input;
  if (typeof input !== 'object') return sql.val(new Slot(next()));
  if (Array.isArray(input)) return input.map(part => slotsFor(part, next));
  return Object.fromEntries(Object.entries(input as object).map(([key, part]) => [key, slotsFor(part, next)]));
}

export const withParameters = ({sql: text, query, queryId}: CompiledQuery, parameters: unknown[]): CompiledQuery => ({
  sql: text,
  query,
  queryId,
  parameters,
});

/** Building a query costs more than running it, so it is built once for each shape. */
export function compiledOnce() {
  const byShape = new LRUCache<string, CompiledQuery>({maxSize: 200_000, sizeCalculation: query => query.sql.length});
  return (db: Db, shape: string, build: () => Compilable): CompiledQuery => {
    const key = `${isPostgres(db)}${shape}`;
    let query = byShape.get(key);
    if (!query) {
      query = build().compile();
      byShape.set(key, query);
      if (isPostgres(db)) nameStatement(query.sql);
    }
    return query;
  };
}

function binder<Shape>(build: (db: Db, input: Shape) => Compilable) {
  const compile = compiledOnce();
  return (db: Db, input: ValuesFor<Shape>): CompiledQuery => {
    const values: unknown[] = [];
    let index = 0;
    const query = compile(db, shapeOf(input, values), () => build(db, slotsFor(input, () => index++) as Shape));
    const parameters: unknown[] = [];
    for (const each of query.parameters) parameters.push(each instanceof Slot ? values[each.index] : each);
    return withParameters(query, parameters);
  };
}

/** For the queries that most requests run. */
export function prepared<Shape, Row>(build: (db: Db, input: Shape) => Compilable<Row>) {
  const bind = binder(build);
  return async (db: Db, input: ValuesFor<Shape>): Promise<Row[]> => (await db.executeQuery<Row>(bind(db, input))).rows;
}

/** A prepared write or lock whose answer nobody reads. */
export function preparedCommand<Shape>(build: (db: Db, input: Shape) => Compilable) {
  const run = prepared(build);
  return async (db: Db, input: ValuesFor<Shape>): Promise<void> => void (await run(db, input));
}

/** A prepared query that always has a row. */
export function preparedRow<Shape, Row>(build: (db: Db, input: Shape) => Compilable<Row>) {
  const run = prepared(build);
  return async (db: Db, input: ValuesFor<Shape>): Promise<Row> => {
    const [row] = await run(db, input);
    if (row === undefined) throw new Error('A row that must exist is missing');
    return row;
  };
}
