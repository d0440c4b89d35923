import {Zip, ZipDeflate} from 'fflate';
import {type Cell, type Sheet, textOf} from './sheet';

const MAX_COLUMN_WIDTH = 45;
// A spreadsheet holds 15 digits of a number. More are kept whole as text.
const MAX_NUMBER_DIGITS = 15;
const CHUNK_LENGTH = 60_000;

const SCHEMAS = 'http://schemas.openxmlformats.org';
const SPREADSHEET = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

/** The first three cell styles. One for each number format follows. */
const [PLAIN, BOLD, TEXT] = [0, 1, 2];
const FIRST_OWN_FORMAT = 164;

/** XML cannot hold control characters, and a spreadsheet would read `_x0041_` as an A. */
const escaped = (text: string): string =>
  text
    .replace(/[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu, '')
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    .replace(/[<>&"]/g, sign => `&#${sign.charCodeAt(0)};`);

const columnName = (index: number): string =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** Cells refer to their texts and formats by number. */
type Shared = Record<'texts' | 'formats', Map<string, number>>;

function numberIn(list: Map<string, number>, value: string): number {
  if (!list.has(value)) list.set(value, list.size);
  return list.get(value)!;
}

function cellXml(cell: Cell, place: string, textStyle: number, {texts, formats}: Shared): string {
  if (!cell) return '';
  if (typeof cell === 'string' || cell.digits.replace(/\D/g, '').length > MAX_NUMBER_DIGITS) {
    return `<c r="${place}" s="${textStyle}" t="s"><v>${numberIn(texts, textOf(cell))}</v></c>`;
  }
  const style = cell.format ? TEXT + 1 + numberIn(formats, cell.format) : PLAIN;
  return `<c r="${place}" s="${style}"><v>${Number(cell.digits)}</v></c>`;
}

function* sheetXml({titles, rows}: Sheet, shared: Shared): Generator<string> {
  yield `<worksheet xmlns="${SPREADSHEET}"><sheetViews><sheetView workbookViewId="0">`;
  yield '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews><cols>';
  for (const [index, title] of titles.entries()) {
    const longest = rows.reduce((width, row) => Math.max(width, textOf(row[index]).length), title.length);
    yield `<col min="${index + 1}" max="${index + 1}" width="${Math.min(MAX_COLUMN_WIDTH, longest + 4)}" customWidth="1"/>`;
  }
  yield '</cols><sheetData>';
  for (const [index, row] of [titles, ...rows].entries()) {
    const cells = row.map((cell, column) =>
      cellXml(cell, columnName(column) + (index + 1), index ? TEXT : BOLD, shared),
    );
    yield `<row r="${index + 1}">${cells.join('')}</row>`;
  }
  yield '</sheetData></worksheet>';
}

function* textsXml({texts}: Shared): Generator<string> {
  yield `<sst xmlns="${SPREADSHEET}">`;
  for (const text of texts.keys()) yield `<si><t xml:space="preserve">${escaped(text)}</t></si>`;
  yield '</sst>';
}

function* stylesXml({formats}: Shared): Generator<string> {
  const list = (tag: string, items: string[]) =>
    items[0] ? `<${tag} count="${items.length}">${items.join('')}</${tag}>` : '';
  const font = (weight: string) => `<font>${weight}<sz val="12"/><name val="Calibri"/></font>`;
  const fill = (pattern: string) => `<fill><patternFill patternType="${pattern}"/></fill>`;
  const ownFormat = ([code, index]: [string, number]) =>
    `<numFmt numFmtId="${FIRST_OWN_FORMAT + index}" formatCode="${escaped(code)}"/>`;
  const style = (formatId: number, fontId = 0) =>
    `<xf numFmtId="${formatId}" fontId="${fontId}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`;
  const ownStyles = [...formats.values()].map(index => style(FIRST_OWN_FORMAT + index));
  yield `<styleSheet xmlns="${SPREADSHEET}">`;
  yield list('numFmts', [...formats].map(ownFormat));
  yield list('fonts', ['', '<b/>'].map(font));
  yield list('fills', ['none', 'gray125'].map(fill));
  yield list('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']);
  yield list('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']);
  yield list('cellXfs', [style(0), style(0, 1), style(49), ...ownStyles]);
  yield list('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']);
  yield '</styleSheet>';
}

interface Part {
  path: string;
  kind: string;
}

function* relationsXml(parts: Part[]): Generator<string> {
  yield `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">`;
  yield* parts.map(
    ({path, kind}, index) => `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${kind}" Target="${path}"/>`,
  );
  yield '</Relationships>';
}

function* typesXml(parts: Part[]): Generator<string> {
  const type = 'application/vnd.openxmlformats';
  yield `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="xml" ContentType="application/xml"/>`;
  yield `<Default Extension="rels" ContentType="${type}-package.relationships+xml"/>`;
  yield* parts.map(
    ({path, kind}) =>
      `<Override PartName="/xl/${path}" ContentType="${type}-officedocument.spreadsheetml.${kind}+xml"/>`,
  );
  yield '</Types>';
}

function* workbookXml(sheets: Sheet[]): Generator<string> {
  yield `<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>`;
  yield* sheets.map(
    ({name}, index) => `<sheet name="${escaped(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  yield '</sheets></workbook>';
}

/** Compresses the rows as it writes them. A library that first builds a sheet whole needs 600 MB for the largest. */
export function toXlsx(sheets: Sheet[]): Buffer {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  function add(path: string, xml: Iterable<string>): void {
    const file = new ZipDeflate(path, {level: 3});
    zip.add(file);
    let waiting = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
    for (const piece of xml) {
      if ((waiting += piece).length < CHUNK_LENGTH) continue;
      file.push(Buffer.from(waiting));
      waiting = '';
    }
    file.push(Buffer.from(waiting), true);
  }

  const shared: Shared = {texts: new Map(), formats: new Map()};
  // The sheets come first, since writing them collects the texts and formats.
  const parts = [
    ...sheets.map((sheet, index) => ({
      path: `worksheets/sheet${index + 1}.xml`,
      kind: 'worksheet',
      xml: sheetXml(sheet, shared),
    })),
    {path: 'sharedStrings.xml', kind: 'sharedStrings', xml: textsXml(shared)},
    {path: 'styles.xml', kind: 'styles', xml: stylesXml(shared)},
  ];
  add('[Content_Types].xml', typesXml([{path: 'workbook.xml', kind: 'sheet.main'}, ...parts]));
  add('_rels/.rels', relationsXml([{path: 'xl/workbook.xml', kind: 'officeDocument'}]));
  add('xl/workbook.xml', workbookXml(sheets));
  add('xl/_rels/workbook.xml.rels', relationsXml(parts));
  for (const {path, xml} of parts) add(`xl/${path}`, xml);
  zip.end();
  return Buffer.concat(chunks);
}
