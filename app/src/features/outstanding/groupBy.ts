export interface Group<Item> {
  id: string;
  items: [Item, ...Item[]];
}

/** Groups by key, in the order in which each key first appears. */
export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Group<Item>[] {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const id = keyOf(item);
    const group = groups.get(id);
    if (group) group.items.push(item);
    else groups.set(id, {id, items: [item]});
  }
  return [...groups.values()];
}
