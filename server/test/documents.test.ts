import {expect} from 'vitest';
import {runsOf} from '../src/modules/documents/pdf/runs';
import {wrap} from '../src/modules/documents/pdf/wrap';
import type {TestUser} from './harness';
import {catalogueOf} from './harness/catalogue';
import {pdfPages} from './harness/pdf';
import {at} from './harness/shop';
import {shopTest as test} from './harness/shopTest';

async function pdfOf(reader: TestUser, kind: 'invoice' | 'credit_note' | 'delivery_note' | 'receipt_slip') {
  const [document] = (await reader.listDocuments({query: {kind}})).items;
  return reader.getDocumentPdf(at(document!));
}
const textOf = async (...args: Parameters<typeof pdfOf>) => (await pdfPages(await pdfOf(...args))).join('');

test('Vietnamese, Cyrillic, Croatian and Greek names are printed and extracted unchanged', async ({server, shop}) => {
  const names = [
    'Tủ điện',
    'Молоко',
    'Plaćanje',
    'Ελαιόλαδο',
    'Nước mắm Phú Quốc đặc biệt',
    'Coffee filter {{name}} $t(total) <b>',
  ];
  const lines: [{id: string}, string][] = [];
  for (const name of names)
    lines.push([await server.manager.updateProduct({...at(await shop.product()), body: {name}}), '1']);
  await shop.sign(await shop.dispatch(await shop.order(server.customer, lines)), undefined, {
    signerName: 'Đặng $t(total) {{time}}',
  });
  for (const kind of ['invoice', 'delivery_note'] as const) {
    const text = await textOf(server.customer, kind);
    for (const name of names) expect(text).toContain(name);
  }
  expect(await textOf(server.customer, 'delivery_note')).toContain('Signed by Đặng $t(total) {{time}},');
});

test('each script is printed in a font that has it, and no letter is copied as another', async ({server, shop}) => {
  const names = [
    'Nguyễn Thị Định',
    'Red chilli',
    '金龍酒家',
    'しょうゆ',
    'น้ำปลา',
    '고추장',
    'طحينة',
    'טחינה',
    'Prawns ≥ 20 g',
  ];
  const lines: [{id: string}, string][] = [];
  for (const name of names) {
    expect(
      runsOf(name, false).flatMap(run => run.face.font.layout(run.text).glyphs.map(glyph => glyph.id)),
    ).not.toContain(0);
    lines.push([await server.manager.updateProduct({...at(await shop.product()), body: {name}}), '1']);
  }
  await shop.deliver(await shop.order(server.customer, lines));
  const text = await textOf(server.customer, 'invoice');
  for (const name of [...names, 'Invoice INV-000001']) expect(text).toContain(name);
});

test('right-to-left words run from the right, around numbers and brackets', () => {
  const drawn = (line: string) => runsOf(line, false).map(run => run.text);
  expect(drawn('Tahini טחינה גולמית')).toEqual(['Tahini ', 'גולמית', ' ', 'טחינה']);
  expect(drawn('טחינה (500 גרם)')).toEqual(['(', 'גרם', ' ', '500', ') ', 'טחינה']);
});

test('a line breaks between words, also in Thai, and inside a word only if it must', () => {
  const within = (length: number) => (line: string) => line.length <= length;
  expect(wrap('Blue gate before ten\nRing', within(10))).toEqual(['Blue gate', 'before ten', 'Ring']);
  expect(wrap('สำหรับร้านอาหาร', within(9))).toEqual(['สำหรับ', 'ร้านอาหาร']);
  expect(wrap('ABCDEFG', within(3))).toEqual(['ABC', 'DEF', 'G']);
});

test('a short delivery is invoiced for what came, and its note gives the remainder', async ({server, shop}) => {
  await server.manager.updateSettings({body: {paymentDetails: 'Account 12-3456'}});
  await shop.deliver(
    await shop.order(server.customer, [
      [await shop.product('1234.5678'), '10'],
      [await shop.product(), '3'],
    ]),
    ['8.125', '0'],
  );
  const invoice = await textOf(server.customer, 'invoice');
  expect(invoice).toContain('Product 1 kg 8.125 1,234.5678 10,030.86');
  expect(invoice).toContain('Total USD 10,030.86');
  expect(invoice).toMatch(/How to pay\s+Account 12-3456/);
  expect(invoice).not.toContain('Product 2');
  const note = await textOf(server.customer, 'delivery_note');
  expect(note).toContain('Product 1 kg 10 8.125 1.875');
  expect(note).toContain('The remainder is due on 6 Jan 2027');
});

test("a document is worded in its reader's language", async ({server, shop}) => {
  await shop.deliver(await shop.order(server.customer, [[await shop.product('1000.5'), '2.5']]));
  const reader = await server.addUser('customer', {partyId: server.customer.user.partyId!, locale: 'vi'});
  const invoice = await textOf(reader, 'invoice');
  expect(invoice).toContain('Hóa đơn');
  expect(invoice).toContain('2,5 1.000,50 2.501,25');
  expect(invoice).toContain('Ngày 05/01/2027');
});

test("a follow-up's papers name the order that the customer placed", async ({server, shop}) => {
  const first = await shop.deliver(await shop.order(server.customer, [[await shop.product(), '10']]), ['8']);
  expect(await textOf(server.customer, 'invoice')).not.toContain('Remainder of');
  const second = await shop.deliver(await shop.followUp(first), ['1']);
  await shop.deliver(await shop.followUp(second));
  for (const kind of ['invoice', 'delivery_note'] as const) {
    expect(await textOf(server.customer, kind)).toContain(`Remainder of ${first.code}`);
  }
});

test('a long SKU or unit stays whole, and an emoji leaves no empty box', async ({server, shop}) => {
  const body = {sku: 'OIL-OLIVE-EXTRA-5000', name: 'Oil®🫒👍🏽❤️5 l', unit: 'container'};
  const product = await server.manager.updateProduct({...at(await shop.product()), body});
  await shop.deliver(await shop.order(server.customer, [[product, '2']]));
  expect(await textOf(server.customer, 'invoice')).toContain('OIL-OLIVE-EXTRA-5000 Oil®5 l container 2 10.00 20.00');
});

test.for([22, 26])('the total and the signature of %i lines share a page with goods', async (count, {server, shop}) => {
  const product = await shop.product();
  const prices = Array.from({length: count}, (_, index) => String(index + 1));
  await shop.deliver(
    await shop.order(
      server.customer,
      prices.map(price => [product, '1', price]),
    ),
  );
  expect((await pdfPages(await pdfOf(server.customer, 'invoice'))).at(-1)).toMatch(/Product 1.*Total/s);
  expect((await pdfPages(await pdfOf(server.customer, 'delivery_note'))).at(-1)).toMatch(/Product 1.*Signed by/s);
});

test('an issued document stays the same after renames and payments', async ({server, shop}) => {
  const {manager, customer} = server;
  const product = await shop.product();
  await shop.deliver(await shop.order(customer, [[product, '2']]));
  const issued = await pdfOf(customer, 'invoice');
  await manager.updateProduct({...at(product), body: {name: 'Renamed', salePrice: '99'}});
  await manager.updateParty({params: {id: customer.user.partyId!}, body: {name: 'Renamed'}});
  await manager.updateSettings({body: {name: 'Renamed', timeZone: 'Pacific/Honolulu'}});
  await manager.recordPayment({body: {partyId: customer.user.partyId!, amount: '5'}});
  expect(await pdfPages(await pdfOf(customer, 'invoice'))).toEqual(await pdfPages(issued));
});

test('a long order runs over numbered pages, each with the column titles, and loses no line', async ({
  server,
  shop,
}) => {
  const product = await shop.product();
  const prices = Array.from({length: 120}, (_, index) => `${index + 100}.25`);
  await shop.deliver(
    await shop.order(
      server.customer,
      prices.map(price => [product, '1', price]),
    ),
  );
  const pages = await pdfPages(await pdfOf(server.customer, 'invoice'));
  expect(pages.length).toBeGreaterThan(3);
  pages.forEach((page, index) => {
    expect(page).toContain('Quantity Unit price Amount');
    expect(page).toContain(`Invoice INV-000001 ${index + 1}/${pages.length}`);
  });
  expect(pages.join('').match(/(?<=kg 1 )\S+/g)).toEqual(prices);
});

test('each role gets only its own documents', async ({server, shop}) => {
  const {manager, customer, supplier, driver} = server;
  const product = await shop.product();
  const order = await shop.deliver(await shop.order(customer, [[product, '4']]));
  await shop.order(supplier, [[product, '9', '3']]);
  await driver.createReturn({...at(order), body: {lines: [{lineId: order.lines[0]!.id, qty: '1', reason: 'Torn'}]}});
  await manager.resolveOutstanding({...at((await shop.open(customer))[0]!), body: {outcome: 'write_off'}});

  const all = (await manager.listDocuments()).items;
  const expected: [TestUser, string[]][] = [
    [customer, ['credit_note', 'delivery_note', 'invoice']],
    [supplier, ['receipt_slip']],
    [driver, ['delivery_note']],
    [await server.addUser('customer'), []],
    [await server.addUser('driver'), []],
  ];
  for (const [reader, kinds] of expected) {
    expect((await reader.listDocuments()).items.map(({kind}) => kind).sort()).toEqual(kinds);
    for (const other of all.filter(({kind}) => !kinds.includes(kind))) {
      await expect(reader.getDocumentPdf(at(other))).rejects.toMatchObject({status: 404});
    }
  }
  expect(await textOf(customer, 'credit_note')).toMatch(/CN-000001.*Invoice INV-000001.*Total credited USD 10.00/s);
  expect(await textOf(supplier, 'receipt_slip')).toContain('kg 9 3.00 27.00');
});

test('a picking slip shows the order as it stands, without prices', async ({server, shop}) => {
  const product = await shop.product('77');
  const order = await shop.order(server.customer, [[product, '4']], {note: 'Back door'});
  await server.manager.amendOrder({...at(order), body: {lines: [{productId: product.id, qty: '6'}]}});
  const [slip] = await pdfPages(await server.manager.getPickingSlip(at(order)));
  expect(slip).toMatch(/Product 1 kg 6\n.*Back door/s);
  expect(slip).not.toContain('77');
});

test("a purchase's newest slip has its new date, and no line that was closed", async ({server, shop}) => {
  const {manager, supplier} = server;
  const [tea, rye] = [await shop.product(), await shop.product()];
  const first = await shop.order(supplier, [
    [tea, '9', '2'],
    [rye, '9', '3'],
  ]);
  const rest = await shop.followUp(await shop.check(first, ['4', '4']));
  const closed = (await shop.open(supplier)).find(row => row.productId === rye.id)!;
  await manager.resolveOutstanding({...at(closed), body: {outcome: 'closed', reason: 'Sold out'}});
  expect(await textOf(supplier, 'receipt_slip')).toMatch(/Product 1 kg 5 2.00 10.00\s+Total USD 10.00/);
  await manager.rescheduleOrder({...at(rest), body: {dueDate: '2027-01-20'}});
  expect(await textOf(supplier, 'receipt_slip')).toContain('Delivery due 20 Jan 2027');
});

test('a label sheet has a label for each code, or for the SKU of a product without one', async ({server}) => {
  const {manager} = server;
  await expect(manager.getLabelSheet()).rejects.toMatchObject({code: 'no_labels'});
  const {addProduct} = await catalogueOf(server);
  const cereal = await addProduct({barcode: '884912129741', unit: 'box'});
  await manager.addBarcode({...at(cereal), body: {code: '10884912129748', packQty: '12'}});
  await addProduct({sku: 'TỦ-ĐIỆN'});
  const [sheet] = await pdfPages(await manager.getLabelSheet());
  for (const text of ['0884912129741', '10884912129748', '12 × box', 'TỦ-ĐIỆN']) expect(sheet).toContain(text);
  expect(await pdfPages(await manager.getLabelSheet({query: {productId: cereal.id, copies: 13}}))).toHaveLength(2);
  await expect(manager.getLabelSheet({query: {copies: 801}})).rejects.toMatchObject({code: 'too_many_labels'});
});
