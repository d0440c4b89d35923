import {searchText} from '@wdm/domain';
import {headingText, tidy, type Cell, type Grid} from './cell';
import {SheetError} from './SheetError';

export const TITLE_ROWS = 30;

export interface WantedColumn {
  required: boolean;
  /** As `wordKey` gives them, in ranks. A heading counts only where the file has none of an earlier rank. */
  headings: readonly string[][];
  /** The heading that a person matched by hand. Empty leaves the column out. */
  chosen?: string;
}

/** The same for any case, accents, spacing and punctuation. Signs count: “Stock #” is no stock, nor “Cost %” a cost. */
export const wordKey = (text: string): string => searchText(text).replace(/[^\p{L}\p{N}\p{Sc}#%]/gu, '');

/** For each wanted column, the places in a row that name it: one, unless it is missing or named twice. */
function matchHeadings(cells: readonly Cell[], wanted: readonly WantedColumn[]): number[][] {
  const texts = cells.map(headingText);
  const keys = texts.map(wordKey);
  const placesIn = (values: string[], sought: readonly string[]) =>
    values.flatMap((value, place) => (value && sought.includes(value) ? place : []));
  const firstFound = (...tries: number[][]) => tries.find(places => places.length > 0) ?? [];

  const byHand = wanted.map(({chosen}) =>
    chosen === undefined ? undefined : firstFound(placesIn(texts, [chosen]), placesIn(keys, [wordKey(chosen)])),
  );
  const taken = new Set(byHand.flat());
  const free = (headings: readonly string[]) => placesIn(keys, headings).filter(at => !taken.has(at));
  return wanted.map(({headings}, index) => byHand[index] ?? firstFound(...headings.map(free)));
}

/**
 * Of several readings of a file, and of the first rows of each, the row that names most of the wanted columns.
 * Where no row names two, it is the first of the fullest, whose headings can then be matched by hand.
 */
export function findHeader<Source extends {grid: Grid}>(sources: readonly Source[], wanted: readonly WantedColumn[]) {
  const candidates = sources.flatMap(source =>
    source.grid.slice(0, TITLE_ROWS).map((cells, index) => {
      const places = matchHeadings(cells, wanted);
      const named = places.filter(found => found.length > 0).length;
      const complete = wanted.every(({required}, column) => !required || places[column]?.length);
      return {source, index, places, complete, named: named > 1 ? named : 0, filled: cells.filter(tidy).length};
    }),
  );
  candidates.sort((a, b) => Number(b.complete) - Number(a.complete) || b.named - a.named || b.filled - a.filled);
  const [best] = candidates;
  if (!best?.filled) throw new SheetError({code: 'no_header'});
  return {...best, rival: candidates.find(({complete, source}) => complete && source !== best.source)?.source};
}
