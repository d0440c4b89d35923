import {strFromU8, strToU8, unzipSync, zipSync, type Unzipped} from 'fflate';
import {TITLE_ROWS} from './header';
import {MAX_ROWS, SheetError, tooManyRows} from './SheetError';
import {movedUp, piecesOf, sharedTextsOf} from './workbookPieces';

const MAX_UNPACKED_MB = 100;
const MAX_GRID_CELLS = 10_000_000;
const NO_ROWS = '<worksheet><sheetData/></worksheet>';

const SHARED_TEXTS = 'xl/sharedStrings.xml';
const WORKSHEET = /^xl\/worksheets\/[^/]+\.xml$/;
const FILLED_CELL = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;
/** An opening tag's attributes, then any formula and the opening of the value, then the value. */
const CELL_VALUE = /(<(?:\w+:)?c [^<>]*)(>(?:<(?:\w+:)?f\b[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?)?<(?:\w+:)?v>)([^<]*)/g;

const attribute = (tag: string, name: string): string | undefined => tag.split(` ${name}="`)[1]?.split('"')[0];

function unpack(bytes: Buffer): Unzipped {
  let total = 0;
  return unzipSync(bytes, {
    filter({name, originalSize}) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      total += originalSize;
      if (total <= MAX_UNPACKED_MB * 2 ** 20) return true;
      throw new SheetError({code: 'unpacks_too_large'});
    },
  });
}

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** The reader fills the whole rectangle up to the last cell, so one stray cell far away would take gigabytes. */
function assertModest(sheet: Uint8Array): void {
  let [filledRows, lastRow, lastColumn] = [0, '', ''];
  for (const piece of piecesOf(sheet)) {
    for (const [, column = '', row = ''] of piece.matchAll(FILLED_CELL)) {
      if (row !== lastRow && ++filledRows > MAX_ROWS + TITLE_ROWS) throw tooManyRows();
      lastRow = row;
      if (column.padStart(3) > lastColumn.padStart(3)) lastColumn = column;
    }
  }
  if (Number(lastRow) * columnNumber(lastColumn) > MAX_GRID_CELLS) {
    throw new SheetError({code: 'stray_cell', params: {lastColumn, lastRow}});
  }
}

const BUILT_IN_PERCENTS = ['9', '10'];

/** For each cell style, its number format if that shows another value than is stored: `%`, or zeros such as `00000`. */
function misleadingFormats(styles: string): string[] {
  const tagsIn = (xml: string, name: string) => xml.match(new RegExp(`<(\\w+:)?${name}\\b[^<>]*`, 'g')) ?? [];
  const formats = new Map([
    ...BUILT_IN_PERCENTS.map(id => [id, '0%'] as const),
    ...tagsIn(styles, 'numFmt').map(tag => [attribute(tag, 'numFmtId'), attribute(tag, 'formatCode')] as const),
  ]);
  const cellStyles = tagsIn(styles.split('cellXfs')[1] ?? '', 'xf');
  // A sign that is quoted or escaped is only drawn, and does not multiply by 100.
  return cellStyles.map(tag => formats.get(attribute(tag, 'numFmtId'))?.match(/^0+$|(?<!\\)%(?!&quot;)/)?.[0] ?? '');
}

function shownAs(format: string, stored: string): string {
  if (format === '%') return stored && `${Number((Number(stored) * 100).toPrecision(15))}%`;
  return /^\d+$/.test(stored) ? stored.padStart(format.length, '0') : stored;
}

/** The reader gives `#N/A` as an empty cell, 123 for 00123 and 0.1 for 10%. As text, they all survive. */
const withShownText = (sheet: string, formats: string[]): string =>
  sheet.replace(CELL_VALUE, (cell, tag: string, opening: string, value: string) => {
    const type = attribute(tag, 't') ?? 'n';
    const shown = type === 'n' ? shownAs(formats[Number(attribute(tag, 's'))] ?? '', value) : value;
    return type !== 'e' && shown === value ? cell : `${tag.replace(/ t="\w+"/, '')} t="str"${opening}${shown}`;
  });

/** The workbook as the reader may have it: within the limits, in pieces, and with nothing that it would misread. */
export function* prepareWorkbook(bytes: Buffer): Generator<{workbook: Uint8Array; rowsAbove?: number}> {
  const parts = unpack(bytes);
  const formats = misleadingFormats(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  const readable = (sheet: string) =>
    strToU8(formats.some(Boolean) || sheet.includes(' t="e"') ? withShownText(sheet, formats) : sheet);
  const sheets = Object.entries(parts).filter(([path]) => WORKSHEET.test(path));
  for (const [, sheet] of sheets) assertModest(sheet);
  const textsFor = parts[SHARED_TEXTS] && sharedTextsOf(parts[SHARED_TEXTS]);
  function workbookWith(pieceOf: (path: string) => string | undefined): Uint8Array {
    const given: Record<string, Uint8Array> = {...parts};
    const pieces = sheets.map(([path]) => [path, pieceOf(path) ?? NO_ROWS] as const);
    for (const [path, piece] of pieces) given[path] = readable(piece);
    if (textsFor) given[SHARED_TEXTS] = textsFor(pieces.map(([, piece]) => piece).join(''));
    return zipSync(given, {level: 0});
  }

  const unread = new Map(sheets.map(([path, sheet]) => [path, piecesOf(sheet)]));
  yield {workbook: workbookWith(path => unread.get(path)?.next().value)};
  for (const [long, pieces] of unread) {
    for (const piece of pieces) {
      const {sheet, rowsAbove} = movedUp(piece);
      yield {workbook: workbookWith(path => (path === long ? sheet : undefined)), rowsAbove};
    }
  }
}
