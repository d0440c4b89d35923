import type {Page} from '@wdm/domain';

declare const content: unique symbol;

/** JSON that is already written. A route may answer with it, which saves parsing it only to write it again. */
export type JsonText<Value> = string & {readonly [content]: Value};

export const parseJson = <Value>(text: JsonText<Value>): Value => JSON.parse(text);

export const writeJson = <Value>(value: Value) => JSON.stringify(value) as JsonText<Value>;

/** Both objects have at least one field, and none in common. */
export const withFields = <First extends object, More extends object>(first: JsonText<First>, more: More) =>
  `${first.slice(0, -1)},${JSON.stringify(more).slice(1)}` as JsonText<First & More>;

export const pageText = <Item>({items, nextCursor}: Page<JsonText<Item>>) =>
  `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}` as JsonText<Page<Item>>;
