import {DomainError, LIST_KINDS, type ListKind} from '@wdm/domain';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {afterEach, beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import {describeFinding} from '../src/cli/importReport';
import {auditBooks} from '../src/views/audit/auditBooks';
import {finishIdleImports} from '../src/workflows/batches';
import {importList} from '../src/workflows/import/importList';
import {productList} from '../src/workflows/import/products';
import {startTestServer, type TestServer} from './harness';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer({now: '2027-03-10T09:00:00Z'})));
afterEach(() => server.close());

const HEADER = 'sku,name,category,unit,price,barcode,stock\n';
const workbook = (...rows: unknown[][]) => writeWorkbook(rows).toBuffer();
const products = async () => (await server.manager.listProducts()).items;
const company = async (q: string) => (await server.manager.listParties({query: {q}})).items[0];

const SHEET = 'xl/worksheets/sheet1.xml';

/** For cells that the writer of workbooks cannot make. */
function withSheetXml(book: Buffer, search: RegExp | string, replacement: string) {
  const parts = unzipSync(book);
  return zipSync({...parts, [SHEET]: strToU8(strFromU8(parts[SHEET]).replace(search, replacement))});
}

/** Rejects with the problems as the console prints them. */
async function load(upload: string | Uint8Array, query = {}, kind: ListKind = 'products', manager = server.manager) {
  const report = await manager.importList({params: {kind}, query, upload});
  const lines = (list: string) => report[list].first.map(describeFinding);
  if (report.problems.count > 0) throw new Error(lines('problems').join('\n'));
  return {
    added: report.added.count,
    updated: report.updated.count,
    unchanged: report.unchanged,
    warnings: lines('warnings'),
    notes: lines('notes'),
  };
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
  expect(await load(file, {dryRun: 'true'})).toMatchObject({added: 1});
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
    ['sku,name,category,unit\nA,Tea,Food,kg', 'no column named Price'],
    ['sku,name,category,unit,price,Price\nA,Tea,Food,kg,1,2', '"price" and "Price" could both be the column Price'],
    ['\nsku,name,category,unit,price\n\n,,,,\nA,Tea,Food,kg,1,50', 'Row 5: More cells'],
    [`${HEADER}A,Tea,Food,kg,1,,\n\nB,"Tea,Food,kg,1,,`, 'Row 4: A quotation mark'],
    [`${HEADER}A,Tea,Food,kg,1,,\nB,Tea,Food,kg,1,50,,`, 'Row 3: More cells'],
    [HEADER + ','.repeat(200_000), 'longer than 100,000 characters'],
    [withSheetXml(book, '</sheetData>', strayCell), 'column XFD and row 1048576'],
    [zipSync({[SHEET]: new Uint8Array(101 * 2 ** 20)}, {level: 1}), 'more than 100 MB'],
    [HEADER + 'A,,,,,,\n'.repeat(100_001), 'limit of 100,000 rows'],
    [Buffer.alloc(21 * 2 ** 20, 'a'), 'limit is 20 MB'],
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

test('a unit in use is not changed by a file', async () => {
  await load(`${HEADER}OIL,Oil,Food,bottle,4,,108\nNEW,Salt,Food,bag,1,,`);
  const changed = `${HEADER}NEW,Salt,Food,sack,9,,\n`;
  await expect(load(`${changed}OIL,Oil,Food,case,48,,`)).rejects.toThrow(
    /^Row 3, column unit \("case"\).*by the bottle/,
  );
  expect(await products()).toMatchObject([{unit: 'bottle'}, {unit: 'bag'}]);
  expect(await load(changed)).toMatchObject({updated: 1});
});

test('a Vietnamese sheet in dong needs no matching, and its reader is answered in Vietnamese', async () => {
  await server.manager.updateSettings({body: {currency: 'VND'}});
  const manager = await server.addUser('manager', {locale: 'vi'});
  const header = 'STT;Mã hàng;Tên hàng;Nhóm hàng;ĐVT;Giá bán (VNĐ);Giá vốn;Tồn kho;Vị trí;Thuế suất;Dung sai\n';
  const rows =
    '1;NM;Nước mắm;Gia vị>>Nước chấm;chai;185.000;150,000 đ;24;A-2;8%;\n2;BO;Bò;Thịt;kg;320.000;0;7,5;;5;2,5';
  await expect(load(`${header}1;X;;Thịt;kg;1;;;;;`, {}, 'products', manager)).rejects.toThrow(
    'column Tên hàng: Bắt buộc',
  );
  await expect(load(header + rows.replace('320.000', '12.5'))).rejects.toThrow('Could be 185 or 185000');
  const preview = await manager.importList({
    params: {kind: 'products'},
    query: {dryRun: 'true'},
    upload: header + rows,
  });
  expect(preview.added.first[0].cells).toContainEqual({label: 'Giá bán', from: '', to: '185.000'});
  await load(header + rows, {}, 'products', manager);
  expect(await products()).toMatchObject([
    {salePrice: '320000', unitCost: null, stockOnHand: '7.5', wholeUnits: false, taxRate: '5', tolerance: '2.5'},
    {salePrice: '185000', unitCost: '150000', shelf: 'A-2', wholeUnits: true, taxRate: '8', tolerance: '0'},
  ]);
  expect((await server.manager.listCategories()).items.map(({path}) => path)).toContain('Gia vị / Nước chấm');
});

test('columns are found by their usual headings, and any other is matched by hand', async () => {
  const file = 'Item code,Item name,Description,Group,UOM,Retail,Trade,Location\nA,Tea,Loose leaf,Food,tin,9,7,Leeds';
  await expect(load(file)).rejects.toThrow('no column named Price');
  for (const other of ['Price (EUR)', 'Price €', 'Price %'])
    await expect(load(file.replace('Trade', other))).rejects.toThrow('no column named Price');
  await expect(load(file, {columns: 'price=Trade\ncost=Trade'})).rejects.toThrow('"Trade" is matched to two columns');
  await expect(load(file, {columns: 'colour=Trade'})).rejects.toThrow('no column called colour');
  await load(file, {columns: 'price=Trade\nshelf='});
  expect(await products()).toMatchObject([{sku: 'A', name: 'Tea', salePrice: '7.00', shelf: ''}]);
});

test('a preview says what each row would change, and a file keeps the details that it leaves out', async () => {
  await load('sku,name,category,unit,price,shelf,cost,tax,whole units,listed\nA,Tea,Food,tin,5,B-1,3,15,no,no');
  const upload = `${HEADER}a,Tea,Food,tin,5.50,,\n`;
  const report = await server.manager.importList({params: {kind: 'products'}, query: {dryRun: 'true'}, upload});
  expect(report).toMatchObject({saved: false, updated: {count: 1, first: [{row: 2, title: 'Tea'}]}});
  expect(report.updated.first[0].cells).toEqual([
    {label: 'SKU', from: 'A', to: 'a'},
    {label: 'Price', from: '5.00', to: '5.50'},
  ]);
  await load(upload);
  expect(await products()).toMatchObject([
    {salePrice: '5.50', shelf: 'B-1', unitCost: '3.00', taxRate: '15', wholeUnits: false, listed: false},
  ]);
});

test('a rate of 10% is never taken for 0.1%', async () => {
  const header = ['sku', 'name', 'category', 'unit', 'price', 'VAT %'];
  await expect(load(`${header}\nA,Tea,Food,kg,5,0.1`)).rejects.toThrow('Could be 0.1% or 10%');
  const row = (sku: string, value: number, format: string) => [sku, sku, 'Food', 'kg', 5, {value, format}];
  await load(await workbook(header, row('A', 0.1, '0%'), row('B', 0.08875, '0.000%'), row('C', 7, '0"%"')));
  expect((await products()).map(product => product.taxRate)).toEqual(['10', '8.875', '7']);
});

test('customers are put on their rounds in stop order, and a later file keeps those that it leaves out', async () => {
  const customers = (rows: string) => load(`code,name,round,stop,instructions\n${rows}`, {}, 'customers');
  async function stops() {
    const [{id}] = (await server.manager.listRounds()).items;
    return (await server.manager.getRound({params: {id}})).stops.map(stop => stop.name).join(' ');
  }
  const first = await customers('C,Cedar,North,30,\nA,Alder,north,10,Blue gate\nB,Birch,North,20,');
  expect([first.notes, await stops()]).toEqual([[expect.stringContaining('New round: North')], 'Alder Birch Cedar']);
  expect(await company('alder')).toMatchObject({kind: 'customer', deliveryInstructions: 'Blue gate'});
  await customers('E,Elm,North,,\nD,Damson,North,2,');
  expect(await stops()).toBe('Alder Damson Birch Cedar Elm');
  await expect(customers('A,Alder,North,1,\nB,Birch,North,1,')).rejects.toThrow('column stop ("1"): Already in row 2');
  await expect(customers('F,Fir,,3,')).rejects.toThrow('A stop needs a round');
});

test('a case barcode counts its pack, and no code goes to two products', async () => {
  await load(`${HEADER}A,Cola,Drinks,can,1,4006381333931,\nB,Soda,Drinks,can,1,,`);
  const barcodes = (rows: string) => load(`sku,case barcode,units per case\n${rows}`, {}, 'barcodes');
  await expect(barcodes('B,04006381333931,6')).rejects.toThrow('Already a code of the product A');
  await barcodes('A,14006381333938,12');
  expect(await barcodes('A,14006381333938,24')).toMatchObject({updated: 1});
  expect(await server.manager.scan({body: {code: '14006381333938'}})).toMatchObject({name: 'Cola', qty: '24'});
});

test('an opening balance is set and never added to, and a date that can be read two ways is not guessed', async () => {
  await load('code,name\nA,Alder\nB,Birch\nC,Cedar', {}, 'customers');
  const balances = (rows: string, query = {}) => load(`customer,balance,due\n${rows}`, query, 'balances');
  const debt = async () => server.manager.getDebt({query: {partyId: (await company('alder')).id}});
  await expect(balances('A,100,01/02/2027')).rejects.toThrow('Could be 2027-02-01 or 2027-01-02');
  await balances('A,100,01/02/2027', {dates: 'month-first'});
  expect(await debt()).toMatchObject({total: '100.00', invoices: [{dueDate: '2027-01-02'}]});
  expect(await balances('A,$120.50,1.2.27\nB,5,28.2.27\nC,0,')).toMatchObject({added: 1, updated: 1, unchanged: 1});
  expect(await debt()).toMatchObject({total: '120.50', invoices: [{dueDate: '2027-02-01'}]});
  await expect(balances('A,-5,\nB,0.005,\nC,1,31/02/2027')).rejects.toThrow(/0 or more\n.*decimals.*\n.*Enter a date/);
  expect(await auditBooks(server.db)).toEqual([]);
});

const MOVING_IN = {
  products:
    'sku,name,category,unit,price,barcode,stock,shelf,cost,tax,tolerance\n007,=Tea,Food / Leaf,kg,1.1250,036000291452,2.1250,01-02,0.9,0.5%,5',
  customers:
    'code,name,address,phone,credit limit,round,stop,tax number,tax exempt\n001,-Café,"1 Quay\nLeeds",+84 90 1,500,North,1,0312,yes',
  suppliers: 'code,name\nS,Mill',
  barcodes: 'sku,barcode,pack size\n007,14006381333938,12',
  prices: 'customer,sku,price\n001,007,1.0050',
  'supplier-prices': 'supplier,sku,price,valid from\nS,007,0.8,\nS,007,0.85,1 Apr 2027',
  balances: 'customer,amount,due date\n001,99.5,2027-04-01',
};

test.each([
  ['csv', 'en'],
  ['csv', 'vi'],
  ['xlsx', 'vi'],
])('a business exported as %s in %s moves into another store whole', async (format, locale) => {
  const other = await startTestServer({now: '2027-03-10T09:00:00Z'});
  onTestFinished(other.close);
  const manager = await server.addUser('manager', {locale});
  for (const [kind, file] of Object.entries(MOVING_IN)) await load(file, {}, kind);
  for (const kind of LIST_KINDS) {
    const file = await manager.exportList({params: {kind}, query: {format}});
    expect(await load(file, {}, kind), kind).toMatchObject({added: 0, updated: 0, warnings: []});
    await load(file, {}, kind, other.manager);
    const asText = async ({manager: reader}) =>
      String(await reader.exportList({params: {kind}, query: {format: 'csv'}}));
    expect(await asText(other)).toBe(await asText(server));
  }
  expect((await other.manager.listProducts()).items).toMatchObject([
    {sku: '007', name: '=Tea', salePrice: '1.125', taxRate: '0.5'},
  ]);
});

test('a repeat with the same key gets the first answer, and undoes no later change', async () => {
  const send = (upload: string) => server.manager.importList({params: {kind: 'products'}, upload, idempotencyKey: 'k'});
  const first = await send(`${HEADER}A,Tea,Food,kg,5,,`);
  await load(`${HEADER}A,Tea,Food,kg,6,,`);
  expect(await send(`${HEADER}A,Tea,Food,kg,5,,`)).toEqual(first);
  await expect(send(`${HEADER}A,Tea,Food,kg,7,,`)).rejects.toMatchObject({code: 'idempotency_mismatch'});
  expect(await products()).toMatchObject([{salePrice: '6.00'}]);
});

describe('a file of several batches', () => {
  const file = HEADER + Array.from({length: 1100}, (_, index) => `P${index},Tea ${index},Food,kg,5,,1`).join('\n');
  const count = async (table: string) => (await server.db.selectFrom(table).select('id').execute()).length;
  const {planner, save} = productList;
  afterEach(() => void vi.restoreAllMocks());

  /** Does something after the file has been checked against the store, and before it is saved. */
  const meanwhile = (act: () => Promise<unknown>) =>
    vi.spyOn(productList, 'planner').mockImplementationOnce(async ctx => {
      const {plan} = await planner(ctx);
      return {plan: async row => (await Promise.all([await plan(row), row.number === 1101 && act()]))[0]};
    });

  test('is finished by the server if its process ends halfway, and the catalogue waits for that', async () => {
    vi.spyOn(productList, 'save').mockImplementationOnce(save).mockRejectedValueOnce(new Error('Ended'));
    const importing = importList(server.runtime, null, {kind: 'products', bytes: Buffer.from(file), options: {}});
    await expect(importing).rejects.toThrow('Ended');
    const addCategory = () => server.manager.createCategory({body: {name: 'Drinks'}});
    await expect(addCategory()).rejects.toMatchObject({code: 'import_under_way'});

    server.setClock('2027-03-10T09:01:00Z');
    await finishIdleImports(server.runtime);
    expect([await count('products'), await count('stock_movements'), await count('import_batches')]).toEqual([
      1100, 1100, 0,
    ]);
    await addCategory();
  });

  test('is checked again if the catalogue changes meanwhile, and when refused then leaves nothing', async () => {
    meanwhile(() => load(`${HEADER}OTHER,Salt,Spices,kg,1,P1099,`));
    await expect(load(file)).rejects.toThrow('Row 1101, column sku ("P1099"): Already a code of the product OTHER');
    expect([await count('products'), await count('imports'), await count('import_batches')]).toEqual([1, 0, 0]);
  });

  test('is not saved once its key is closed, and its key tells of it as soon as it is accepted', async () => {
    const send = idempotencyKey =>
      server.manager.importList({params: {kind: 'products'}, upload: file, idempotencyKey});
    const close = key => server.manager.closeKey({body: {key}});
    meanwhile(async () => expect(await close('closed')).toMatchObject({used: false}));
    await expect(send('closed')).rejects.toMatchObject({code: 'idempotency_mismatch'});
    expect([await count('products'), await count('imports'), await count('import_batches')]).toEqual([0, 0, 0]);

    vi.spyOn(productList, 'save').mockRejectedValueOnce(new DomainError('not_found'));
    await expect(send('cut')).rejects.toThrow();
    expect(await close('cut')).toMatchObject({used: true, answer: {saved: true, added: {count: 1100}}});
  });

  test('leaves the unit of a product that is ordered meanwhile', async () => {
    await load(`${HEADER}P0,Tea,Food,tin,5,,`);
    const [{id: productId}] = await products();
    meanwhile(() => server.customer.createOrder({body: {lines: [{productId, qty: '12'}]}}));
    expect((await load(file)).warnings).toEqual([expect.stringContaining('P0 was left as it was')]);
    expect(await server.manager.getProduct({params: {id: productId}})).toMatchObject({unit: 'tin', stockOnHand: '0'});
  });
});
