import {useMemo, useState} from 'react';

export interface Selection<Item> {
  items: Item[];
  has: (item: Item) => boolean;
  set: (items: readonly Item[], ticked: boolean) => void;
  clear: () => void;
}

/** Holds the ticked records themselves, so that they stay ticked under any search. Those `listed` now are kept fresh. */
export function useSelection<Item extends {id: string}>(listed: readonly Item[] | undefined): Selection<Item> {
  const [byId, setById] = useState(new Map<string, Item>());
  return useMemo(() => {
    const fresh = new Map(listed?.map(item => [item.id, item]));
    return {
      items: [...byId].map(([id, item]) => fresh.get(id) ?? item),
      has: item => byId.has(item.id),
      set: (items, ticked) =>
        setById(before => {
          const after = new Map(before);
          items.forEach(item => (ticked ? after.set(item.id, item) : after.delete(item.id)));
          return after;
        }),
      clear: () => setById(new Map()),
    };
  }, [byId, listed]);
}
