import {type Options, stringify} from 'csv-stringify/sync';
import type {FileResponse} from '../../../fileResponse';
import {type Cell, type Sheet, slicesOf, textOf} from './sheet';

/** Text that could be read as a formula gets a leading apostrophe. */
const CSV: Options = {
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  cast: {object: cell => ({value: textOf(cell as Cell), escape_formulas: false})},
};

/** The byte-order mark tells Excel that it is UTF-8. */
async function toCsv(sheet: Sheet): Promise<Buffer> {
  const chunks = [Buffer.from(stringify([sheet.titles], {...CSV, bom: true}))];
  for await (const rows of slicesOf(sheet)) chunks.push(Buffer.from(stringify(rows, CSV)));
  return Buffer.concat(chunks);
}

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** A CSV file holds only the first sheet. */
export const spreadsheetFile = async (
  name: string,
  format: 'csv' | 'xlsx',
  sheets: Sheet[],
): Promise<FileResponse> => ({
  fileName: `${name}.${format}`,
  contentType: CONTENT_TYPES[format],
  bytes: await (format === 'csv' && sheets[0] ? toCsv(sheets[0]) : (await import('./xlsx')).toXlsx(sheets)),
});
