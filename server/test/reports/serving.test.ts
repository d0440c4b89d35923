import {parse} from 'csv-parse/sync';
import readExcelFile, {readSheet} from 'read-excel-file/node';
import {afterAll, expect, test} from 'vitest';
import {spreadsheetFile} from '../../src/views/reports/export/files';
import {ReportThread} from '../../src/views/reports/thread';
import {startTestServer} from '../harness';
import {catalogueOf} from '../harness/catalogue';
import {createConsole} from '../harness/console';

const {location, remove} = await createConsole();
const server = await startTestServer({now: '2027-03-10T09:00:00Z', location});
const thread = new ReportThread(new URL('../../dist/reportWorker.js', import.meta.url), location);
server.runtime.reportThread = thread;
afterAll(async () => {
  await thread.close();
  await server.close();
  remove();
});

const {manager} = server;
const range = {from: '2027-03-01', to: '2027-03-10'};
const {addProduct} = await catalogueOf(server);
const FORMULA = '=SUM(A1:A9) "Tủ", <b>&';
const risky = await addProduct({sku: '007', name: FORMULA, barcode: '036000291452'});
await manager.adjustStock({body: {productId: risky.id, qty: '-2.5', reason: 'Spilt'}});
const dairy = await manager.createCategory({body: {name: 'Dairy'}});
const cheese = await manager.createCategory({body: {name: 'Cheese', parentId: dairy.id}});
await addProduct({name: 'Phô mai', categoryId: cheese.id, lowStockLevel: '3'});

test('a period with nothing in it has no data and no rates', async () => {
  expect(await manager.reportSummary({query: range})).toMatchObject({
    ...{hasData: false, onTimeRate: null, fillRate: null, onTimeInFullRate: null, returnRate: null},
    ...{secondsToCheck: null, productionYield: null, lowStockCount: 1, negativeStockCount: 1},
  });
});

test('stock is filtered by words, by a category with its subcategories, and by flag', async () => {
  const names = async filter => (await manager.reportStock({query: {...range, ...filter}})).items.map(row => row.name);
  for (const filter of [{q: 'pho MAI'}, {categoryId: dairy.id}, {flag: 'low'}]) {
    expect(await names(filter)).toEqual(['Phô mai']);
  }
  expect(await names({flag: 'negative'})).toEqual([FORMULA]);
  expect(await names({q: '%'})).toEqual([]);
});

test('in XLSX, names stay text, barcodes keep their zeros and quantities are numbers', async () => {
  const [titles, row] = await readSheet(
    await manager.exportReport({query: {...range, table: 'stock', format: 'xlsx'}}),
  );
  const cells = Object.fromEntries(titles.map((title, index) => [title, row[index]]));
  expect(cells).toMatchObject({SKU: '007', Product: FORMULA, Barcode: '036000291452', Closing: -2.5, Flag: 'Negative'});
});

test.each([
  [600, 28],
  [20_001, 5],
])('a sheet of %i by %i is read back whole from both formats, whatever its texts hold', async (length, width) => {
  const titles = Array.from({length: width}, (_, column) => `Column ${column}`);
  const texts = ['<b>&amp;"', '_x0041_', 'constructor', 'Gạo 🍚'];
  const rows = Array.from({length}, (_, row) => titles.map((_title, column) => texts[column] ?? `${row}/${column}`));
  const fileAs = async (format: 'csv' | 'xlsx') =>
    Buffer.from((await spreadsheetFile('long', format, [{name: 'R&D', titles, rows}])).bytes);

  expect(await readExcelFile(await fileAs('xlsx'))).toEqual([{sheet: 'R&D', data: [titles, ...rows]}]);
  expect(parse(await fileAs('csv'), {bom: true})).toEqual([titles, ...rows]);
});

test('in CSV, a name cannot be read as a formula, and a negative number stays a number', async () => {
  const file = await manager.exportReport({query: {...range, table: 'stock', format: 'csv', flag: 'negative'}});
  expect(parse(file, {bom: true, columns: true})).toMatchObject([
    {SKU: '007', Product: `'${FORMULA}`, Barcode: '036000291452', Closing: '-2.5'},
  ]);
});

test("the operations workbook has a sheet for each breakdown, in the reader's language", async () => {
  const reader = await server.addUser('manager', {locale: 'vi'});
  const sheets = await readExcelFile(
    await reader.exportReport({query: {...range, table: 'operations', format: 'xlsx'}}),
  );
  expect(sheets.map(({sheet}) => sheet)).toEqual([
    ...['Tổng hợp', 'Nhập xuất', 'Tài xế', 'Khách hàng', 'Nhà cung cấp', 'Sản phẩm'],
    ...['Lý do giao thiếu', 'Lý do trả hàng', 'Sản xuất'],
  ]);
  expect(sheets[0].data.slice(1).map(row => row.slice(0, 2))).toEqual([
    ['2027-03-01', '2027-03-10'],
    ['2027-02-19', '2027-02-28'],
  ]);
});

test('a reversed range and a filter that does not fit are refused, and the widest range is answered', async () => {
  await expect(manager.reportSummary({query: {from: range.to, to: range.from}})).rejects.toMatchObject({status: 400});
  for (const filter of [{missed: 'late'}, {cause: 'damaged'}, {productId: risky.id}]) {
    const records = manager.reportRecords({query: {...range, list: 'delivered', ...filter}});
    await expect(records).rejects.toMatchObject({status: 400, code: 'invalid_input'});
  }
  const widest = await manager.reportSummary({query: {from: '2000-01-01', to: '2199-12-31', interval: 'day'}});
  expect([widest.interval, widest.volume.length]).toEqual(['month', 2400]);
});

test('a report needs nothing of the connection that writes, and sees only what is committed', async () => {
  const business = {today: range.to, currency: 'USD', locale: 'en'} as const;
  const summary = await server.run(async ({db}) => {
    await db.updateTable('products').set({lowStockLevel: 0n}).execute();
    return thread.run({name: 'reportSummary', query: range, business});
  });
  expect(summary.lowStockCount).toBe(1);
});

test('the report thread starts again after it has stopped', async () => {
  await thread.close();
  expect(await manager.reportSummary({query: range})).toMatchObject(range);
});
