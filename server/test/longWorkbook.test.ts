import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {expect, test} from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import {prepareWorkbook} from '../src/sheets/prepareWorkbook';
import {readSheet} from '../src/sheets/readSheet';

test('a workbook that is read in pieces gives the same rows under the same numbers', async () => {
  const data = [['sku', 'name'], ['A', 'Gạo'], [], ['B', 'Tea', 'stray'], [{value: 7, format: '000'}, 'Salt'], ['D']];
  const book = await writeWorkbook([
    {sheet: 'Notes', data: [['Nothing here']]},
    {sheet: 'Goods', data},
  ]).toBuffer();
  const parts = unzipSync(book);
  for (const [path, tags] of [
    ['xl/worksheets/sheet2.xml', /<row r="[25]">/g],
    ['xl/sharedStrings.xml', /<\/si>/],
  ]) {
    parts[path] = strToU8(strFromU8(parts[path]).replace(tags, tag => tag + ' '.repeat(2 * 2 ** 20)));
  }
  const long = Buffer.from(zipSync(parts, {level: 0}));
  const wanted = [{required: true, headings: [['sku']]}];

  expect([...prepareWorkbook(long)]).toHaveLength(3);
  const sheet = await readSheet(long, wanted);
  expect(sheet).toEqual(await readSheet(book, wanted));
  expect(sheet.rows.map(({number, cells, overflows}) => [number, cells[0], overflows])).toEqual([
    [2, 'A', false],
    [4, 'B', false],
    [5, '007', false],
    [6, 'D', false],
  ]);
});
