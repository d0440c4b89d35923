import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, afterEach, beforeEach, expect, test} from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import {auditBooks} from '../src/views/audit/auditBooks';
import {importFile, type ImportKind} from '../src/workflows/import/importFile';
import {startTestServer, type TestServer} from './harness';

const folder = mkdtempSync(join(tmpdir(), 'wdm-import-'));
afterAll(() => rmSync(folder, {recursive: true}));
let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const HEADER = 'sku,name,category,unit,price,barcode,stock\n';
const workbook = (...rows: unknown[][]) => writeWorkbook(rows).toBuffer();
const products = async () => (await server.manager.listProducts()).items;

const SHEET = 'xl/worksheets/sheet1.xml';

/** For cells that the writer of workbooks cannot make. */
function withSheetXml(book: Buffer, search: RegExp | string, replacement: string) {
  const parts = unzipSync(book);
  return zipSync({...parts, [SHEET]: strToU8(strFromU8(parts[SHEET]).replace(search, replacement))});
}

function load(content: string | Uint8Array, options = {}, kind: ImportKind = 'products') {
  const file = join(folder, 'file');
  writeFileSync(file, content);
  return importFile(server.runtime, kind, file, options);
}

test('a barcode keeps its leading zero, and one that a spreadsheet shortened stops the whole import', async () => {
  const tissues = 'T1,Tissues,Home,box,2.50,036000291452,4\n';
  await expect(load(`${HEADER}${tissues}O1,Oats,Food,bag,3,8.84912E+11,\n`)).rejects.toThrow(/^Row 3, column barcode/);
  expect(await products()).toEqual([]);
  expect((await server.manager.listCategories()).items).toEqual([]);
  await load(HEADER + tissues);
  expect(await products()).toMatchObject([{barcode: '036000291452', salePrice: '2.50', stockOnHand: '4'}]);
});

test('a second import updates and does not double, and never overwrites stock that has moved', async () => {
  const file = `${HEADER}R5,Rice,Food / Grain,bag,12.5,4006381333931,40\n`;
  expect(await load(file, {dryRun: true})).toMatchObject({added: 1});
  expect(await products()).toEqual([]);
  await load(file);
  expect(await load(file)).toMatchObject({added: 0, updated: 0, unchanged: 1});
  expect(await load(`${HEADER}r5,Rice 5 kg,grain,bag,13,,38\n`)).toMatchObject({updated: 1, notes: []});
  const [rice] = await products();
  expect(rice).toMatchObject({name: 'Rice 5 kg', salePrice: '13.00', barcode: '4006381333931', stockOnHand: '38'});

  await server.manager.adjustStock({body: {productId: rice.id, qty: '-3', reason: 'Torn'}});
  expect((await load(file)).warnings).toEqual([expect.stringMatching(/^Row 2, column stock.*Left at 35/)]);
  expect(await products()).toMatchObject([{stockOnHand: '35'}]);
  expect(await auditBooks(server.db)).toEqual([]);
});

test('a file is read as a European spreadsheet saves it', async () => {
  const rows = [
    '\ufeffPrice list 2027;;',
    '',
    ' SKU ;Name;CATEGORY;Unit;Price;Low_stock_level',
    'A;"Oil; cold pressed";Food;l;1.234,5;0,5',
    ';;;;;',
    'B;12" tray;Home;each;1,250;',
  ];
  await load(rows.join('\r\n'));
  expect(await products()).toMatchObject([
    {name: '12" tray', salePrice: '1.25'},
    {name: 'Oil; cold pressed', salePrice: '1234.50', lowStockLevel: '0.5'},
  ]);
});

test('a number that can be read two ways is refused until the decimal mark is stated', async () => {
  const file = `${HEADER}A,Tea,Food,kg,25.000,,\n`;
  await expect(load(file)).rejects.toThrow('Row 2, column price ("25.000"): Could be 25 or 25000');
  await load(file, {decimal: 'comma'});
  expect(await products()).toMatchObject([{salePrice: '25000.00'}]);
});

test('each problem is named with its row and column', async () => {
  const rows = ['A,,Food,kg,0,,', 'B,Tea,Food,kg,€3,884912129741,0.0005', 'C,Tea,Food,kg,$3,884912129741,'];
  const more = ['c,Tea,Food,kg,3,,', 'D,Tea,Food,kg,3,0884912129741,'];
  const error = await load(HEADER + [...rows, ...more].join('\n')).catch(refusal => refusal);
  expect(error.message.split('\n')).toEqual([
    'Row 2, column name: Required',
    'Row 2, column price ("0"): Must be greater than 0',
    'Row 3, column price ("€3"): Not a number',
    'Row 3, column stock ("0.0005"): At most 3 decimals',
    'Row 5, column sku ("c"): Already in row 4',
    'Row 6, column barcode ("0884912129741"): Already a code of the product C',
  ]);
});

test('a file that cannot be read safely is refused with the cause', async () => {
  const book = await workbook(HEADER.trim().split(','));
  const strayCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
  const cases = [
    [Buffer.from(`${HEADER}A,Café,Food,kg,1,,`, 'latin1'), 'not UTF-8'],
    [Buffer.from(HEADER, 'utf16le'), 'not UTF-8'],
    ['', 'No header row'],
    [HEADER, 'no rows'],
    ['sku,name,category,unit\nA,Tea,Food,kg', 'no column named price'],
    ['sku,name,category,unit,price,Price\nA,Tea,Food,kg,1,2', 'two columns are named price'],
    ['\nsku,name,category,unit,price\n\n,,,,\nA,Tea,Food,kg,1,50', 'Row 5: more cells'],
    [`${HEADER}A,Tea,Food,kg,1,,\n\nB,"Tea,Food,kg,1,,`, 'Row 4: a quotation mark'],
    [`${HEADER}A,Tea,Food,kg,1,,\nB,Tea,Food,kg,1,50,,`, 'Row 3: more cells'],
    [HEADER + ','.repeat(200_000), 'longer than 100,000 characters'],
    [withSheetXml(book, '</sheetData>', strayCell), 'column XFD and row 1048576'],
    [zipSync({[SHEET]: new Uint8Array(101 * 2 ** 20)}, {level: 1}), 'more than 100 MB'],
    [HEADER + 'A,,,,,,\n'.repeat(100_001), 'limit of 100,000 rows'],
    [Buffer.alloc(21 * 2 ** 20, 'a'), 'limit of 20 MB'],
    [zipSync({'notes.txt': Buffer.from('tea')}), 'not an .xlsx'],
  ];
  for (const [content, cause] of cases) await expect(load(content)).rejects.toThrow(cause);
});

test("a workbook's numbers are taken as shown, but not as a barcode that lost its zero", async () => {
  const header = HEADER.trim().split(',');
  const row = (barcode: unknown) => [101, 'Tissues', 'Home', 'box', 1.125, barcode, 0.1 + 0.2];
  await expect(load(await workbook(header, row(36000291452)))).rejects.toThrow(/^Row 2, column barcode.*zeros/);
  const asDate = {value: 4006381333931, format: 'dd/mm/yyyy'};
  await expect(load(await workbook(header, row(asDate)))).rejects.toThrow(/^Row 2, column barcode/);
  await load(await workbook(['Our goods'], [], header, row(4006381333931)));
  expect(await products()).toMatchObject([
    {sku: '101', salePrice: '1.125', stockOnHand: '0.3', barcode: '4006381333931'},
  ]);
});

test('a code that a workbook shows with leading zeros keeps them', async () => {
  const padded = (value: number, length: number) => ({value, format: '0'.repeat(length)});
  const row = [padded(123, 5), 'Tissues', 'Home', 'box', padded(2, 3), padded(36000291452, 12)];
  await load(await workbook(HEADER.trim().split(','), row));
  expect(await products()).toMatchObject([{sku: '00123', salePrice: '2.00', barcode: '036000291452'}]);
});

test('a record whose code has lost its zeros is not added a second time', async () => {
  await load(`${HEADER}00123,Tea,Food,kg,5,,\n`);
  await expect(load(`${HEADER}123,Tea,Food,kg,6,,\n`)).rejects.toThrow('column sku ("123"): Tea is stored as 00123');
  expect(await load(`${HEADER}123,Oats,Food,kg,6,,\n`)).toMatchObject({added: 1});
  await load('code,kind,name\n007,customer,Kiosk', {}, 'companies');
  await expect(load('code,kind,name\n7,customer,Kiosk', {}, 'companies')).rejects.toThrow('Kiosk is stored as 007');
});

test.each(['4006381333931.00', '"4,006,381,333,931"', '4 006381 333931'])('the barcode %s scans', async barcode => {
  await load(`${HEADER}A,Pen,Office,each,1,${barcode},\n`);
  expect(await server.manager.scan({body: {code: '4006381333931'}})).toMatchObject({name: 'Pen'});
});

test("a formula's error is taken neither for an empty cell nor for text", async () => {
  const problem = 'Row 2, column barcode ("#N/A"): The spreadsheet shows an error here';
  const book = await workbook(HEADER.trim().split(','), ['A', 'Tea', 'Food', 'kg', 5, 0]);
  const lookup = '<c r="F2" t="e"><f>VLOOKUP(A2,X:Y,2,0)</f><v>#N/A</v></c>';
  await expect(load(withSheetXml(book, /<c r="F2".*?<\/c>/, lookup))).rejects.toThrow(problem);
  await expect(load(`${HEADER}A,Tea,Food,kg,5,#N/A,`)).rejects.toThrow(problem);
});

test('companies and their own prices are imported by code', async () => {
  const companies = (row: string) => load(`code,kind,name,phone,credit limit,payment terms\n${row}`, {}, 'companies');
  await companies('K1,Customer,Corner Shop,0901 234,"1,500.50",0');
  expect(await companies('k1,customer,Corner Store,,,')).toMatchObject({updated: 1});
  await expect(companies('K1,supplier,Corner Store,,,')).rejects.toThrow('Corner Store is a customer');
  await expect(companies('K2,customer,Kiosk,,,7.5')).rejects.toThrow('column payment terms');
  const [shop] = (await server.manager.listParties({query: {q: 'corner'}})).items;
  expect(shop).toMatchObject({name: 'Corner Store', phone: '0901 234', creditLimit: '1500.50', paymentTermsDays: 0});

  await load(`${HEADER}A,Tea,Food,kg,5,,\n`);
  await expect(load('customer,sku,price\nK1,B,4', {}, 'prices')).rejects.toThrow('No product has this SKU');
  await load('customer,sku,price\nK1,a,4.2', {}, 'prices');
  expect((await server.manager.listPartyProducts({params: {id: shop.id}})).items).toMatchObject([{price: '4.20'}]);
});
