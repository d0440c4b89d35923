import {groupBy as groupInMap} from '@wdm/domain';

export interface Group<Item> {
  id: string;
  items: [Item, ...Item[]];
}

/** Groups as the rows of a list, in the order in which each key first appears. */
export const groupBy = <Item>(all: readonly Item[], keyOf: (item: Item) => string): Group<Item>[] =>
  [...groupInMap(all, keyOf)].map(([id, items]) => ({id, items}));
