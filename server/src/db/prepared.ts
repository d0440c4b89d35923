import {sql, type Compilable, type CompiledQuery, type RawBuilder} from 'kysely';
import {LRUCache} from 'lru-cache';
import {isPostgres, type Db} from './dialect';
import {nameStatement} from './statementNames';

/** What a query's builder gets for its input: it can branch on booleans, nulls and lengths, but cannot read a value. */
export type Slots<Input> = Input extends boolean | null | undefined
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

const isShape = (input: unknown): boolean => input === null || input === undefined || typeof input === 'boolean';

/** Collects the input's values, and gives a text that is the same for all inputs of its shape. */
function shapeOf(input: unknown, values: unknown[]): string {
  if (isShape(input)) return String(input);
  if (typeof input !== 'object') {
    values.push(input);
    return '?';
  }
  let shape = '(';
  for (const [key, part] of Object.entries(input as object)) shape += `${key}:${shapeOf(part, values)},`;
  return `${shape})`;
}

function slotsFor(input: unknown, next: () => number): unknown {
  if (isShape(input)) return input;
  if (typeof input !== 'object') return sql.val(new Slot(next()));
  if (Array.isArray(input)) return input.map(part => slotsFor(part, next));
  return Object.fromEntries(Object.entries(input as object).map(([key, part]) => [key, slotsFor(part, next)]));
}

/** For queries that most requests run. Building one costs more than running it, so it is built once for each shape. */
export function prepared<Shape, Row>(build: (db: Db, input: Shape) => Compilable<Row>) {
  const byShape = new LRUCache<string, CompiledQuery>({maxSize: 200_000, sizeCalculation: query => query.sql.length});
  return async (db: Db, input: ValuesFor<Shape>): Promise<Row[]> => {
    const values: unknown[] = [];
    const shape = `${isPostgres(db)}${shapeOf(input, values)}`;
    let query = byShape.get(shape);
    if (!query) {
      let index = 0;
      query = build(db, slotsFor(input, () => index++) as Shape).compile();
      byShape.set(shape, query);
      if (isPostgres(db)) nameStatement(query.sql);
    }
    const parameters = query.parameters.map(each => (each instanceof Slot ? values[each.index] : each));
    return (await db.executeQuery<Row>({...query, parameters})).rows;
  };
}
