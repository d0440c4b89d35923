import {strFromU8, strToU8, unzipSync, zipSync, type Unzipped} from 'fflate';
import {TITLE_ROWS} from './header';
import {MAX_ROWS, SheetError, tooManyRows} from './SheetError';

const MAX_UNPACKED_MB = 100;
const MAX_GRID_CELLS = 10_000_000;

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
      throw new SheetError(`The workbook unpacks to more than ${MAX_UNPACKED_MB} MB. Save the one sheet as CSV`);
    },
  });
}

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** The reader fills the whole rectangle up to the last cell, so one stray cell far away would take gigabytes. */
function assertModest(sheet: string): void {
  let [filledRows, lastRow, lastColumn] = [0, '', ''];
  for (const [, column = '', row = ''] of sheet.matchAll(FILLED_CELL)) {
    if (row !== lastRow && ++filledRows > MAX_ROWS + TITLE_ROWS) throw tooManyRows();
    lastRow = row;
    if (column.padStart(3) > lastColumn.padStart(3)) lastColumn = column;
  }
  if (Number(lastRow) * columnNumber(lastColumn) > MAX_GRID_CELLS) {
    throw new SheetError(
      `A sheet reaches to column ${lastColumn} and row ${lastRow}. Delete what is outside the table`,
    );
  }
}

/** For each cell style, the length to which it pads a number with zeros: 5 for the format `00000`. */
function paddedLengths(styles: string): number[] {
  const tagsIn = (xml: string, name: string) => xml.match(new RegExp(`<(\\w+:)?${name}\\b[^<>]*`, 'g')) ?? [];
  const formats = new Map(
    tagsIn(styles, 'numFmt').map(tag => [attribute(tag, 'numFmtId'), attribute(tag, 'formatCode')]),
  );
  const cellStyles = tagsIn(styles.split('cellXfs')[1] ?? '', 'xf');
  return cellStyles.map(tag => formats.get(attribute(tag, 'numFmtId'))?.match(/^0+$/)?.[0].length ?? 0);
}

/** The reader gives `#N/A` as an empty cell, and 123 for a code that shows as 00123. As text, both survive. */
const withShownText = (sheet: string, lengths: number[]): string =>
  sheet.replace(CELL_VALUE, (cell, tag: string, opening: string, value: string) => {
    const type = attribute(tag, 't') ?? 'n';
    const length = type === 'n' && /^\d+$/.test(value) ? (lengths[Number(attribute(tag, 's'))] ?? 0) : 0;
    if (type !== 'e' && length <= value.length) return cell;
    return `${tag.replace(/ t="\w+"/, '')} t="str"${opening}${value.padStart(length, '0')}`;
  });

/** The workbook as the reader may have it: within the limits, and with nothing that it would misread. */
export function prepareWorkbook(bytes: Buffer): Buffer {
  const parts = unpack(bytes);
  const lengths = paddedLengths(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  for (const [name, part] of Object.entries(parts).filter(([path]) => WORKSHEET.test(path))) {
    const sheet = strFromU8(part);
    assertModest(sheet);
    if (lengths.some(Boolean) || sheet.includes(' t="e"')) parts[name] = strToU8(withShownText(sheet, lengths));
  }
  return Buffer.from(zipSync(parts, {level: 0}).buffer);
}
