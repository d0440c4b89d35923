import {searchText} from './searchText';

const NO_SHELF = '1';

/** Its length goes before a number, so that 2 sorts before 10. */
function sortable(part: string): string {
  if (!/^\d/.test(part)) return part;
  const digits = part.replace(/^0+/, '');
  return `${String(digits.length).padStart(2, '0')}${digits}`;
}

/**
 * Text that sorts as people count shelves: A-2 before A-10, and no shelf last. Case and punctuation do not matter.
 * The key of A-1 begins the key of A-1-3, but not that of A-10.
 */
export function shelfKey(shelf: string): string {
  const parts = searchText(shelf).match(/\d+|[^\d\s\-–—_./,:#]+/g);
  return parts ? `0${parts.map(part => `${sortable(part)} `).join('')}` : NO_SHELF;
}

/** A copy in the order of a walk along the shelves. What shares a shelf keeps its order. */
export const inShelfOrder = <Item extends {shelf: string}>(items: readonly Item[]): Item[] =>
  items
    .map((item, index) => ({item, index, key: shelfKey(item.shelf)}))
    .sort((a, b) => (a.key === b.key ? a.index - b.index : a.key < b.key ? -1 : 1))
    .map(({item}) => item);
