import {stringify} from 'csv-stringify/sync';
import {inBatches} from '../../../db';
import type {FileResponse} from '../../../fileResponse';
import {type Cell, type Sheet, textOf} from './sheet';
import {toXlsx} from './xlsx';

/** Text that could be read as a formula gets a leading apostrophe. The byte-order mark tells Excel that it is UTF-8. */
async function toCsv({titles, rows}: Sheet): Promise<Buffer> {
  const chunks: Buffer[] = [];
  await inBatches([titles, ...rows], async batch => {
    const text = stringify(batch, {
      bom: chunks.length === 0,
      record_delimiter: 'windows',
      quoted_string: true,
      escape_formulas: true,
      cast: {object: cell => ({value: textOf(cell as Cell), escape_formulas: false})},
    });
    chunks.push(Buffer.from(text));
  });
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
  bytes: await (format === 'csv' && sheets[0] ? toCsv(sheets[0]) : toXlsx(sheets)),
});
