import {orderQrText} from '@wdm/domain';
import {afterAll, beforeAll, expect, test} from 'vitest';
import * as rekeying from '../src/db/migrations/0013_codes';
import {startTestServer} from './harness';

const UNIT_CODE = '884912129741';
const CASE_CODE = '10884912129748';

let server, flour, order, categoryId;
const scan = code => server.manager.scan({body: {code}});
const addProduct = (sku, barcode?) =>
  server.manager.createProduct({body: {sku, name: sku, categoryId, unit: 'kg', salePrice: '3', barcode}});

beforeAll(async () => {
  server = await startTestServer();
  categoryId = (await server.manager.createCategory({body: {name: 'Baking'}})).id;
  flour = await addProduct('FLOUR', UNIT_CODE);
  await server.manager.addBarcode({params: {id: flour.id}, body: {code: CASE_CODE, packQty: '12'}});
  const lines = [{productId: flour.id, qty: '20', unitPrice: '2'}];
  order = await server.manager.createOrder({body: {type: 'purchase', partyId: server.supplier.user.partyId, lines}});
});
afterAll(() => server.close());

test.each([UNIT_CODE, `0${UNIT_CODE}`, `00${UNIT_CODE}`, '8 84912 12974 1', 'FLOUR', 'flour'])(
  '%s is one unit of one product',
  async code => {
    expect(await scan(code)).toEqual({kind: 'product', productId: flour.id, name: 'FLOUR', qty: '1'});
  },
);

test.each([`0${UNIT_CODE}`, `00${UNIT_CODE}`])('a second product cannot have the spelling %s', async code => {
  await expect(addProduct('TWIN', code)).rejects.toMatchObject({status: 409});
});

test('a case code counts its pack size, a GS1 count multiplies it, and a GS1 weight replaces it', async () => {
  expect((await scan(CASE_CODE)).qty).toBe('12');
  expect((await scan(`01${CASE_CODE}303`)).qty).toBe('36');
  expect((await scan(']C101008849121297413103002500')).qty).toBe('2.5');
});

test('a weight finer than a gram finds the product but is not rounded into a quantity', async () => {
  expect(await scan(`0100${UNIT_CODE}3105123456`)).toMatchObject({productId: flour.id, qty: null});
});

test("a scale's label counts its weight, unless that very label is stored", async () => {
  const cheese = await addProduct('CHEESE');
  const addScaleCode = ({id}, code) => server.manager.addBarcode({params: {id}, body: {code, scale: true}});
  expect(await addScaleCode(cheese, '2012345')).toMatchObject({barcode: null, barcodes: [{scale: true}]});
  expect(await scan('2012345012509')).toMatchObject({productId: cheese.id, qty: '1.25'});
  const wedge = await addProduct('WEDGE', '2012345012509');
  expect(await scan('2012345012509')).toMatchObject({productId: wedge.id, qty: '1'});

  await expect(addScaleCode(wedge, '2012345')).rejects.toMatchObject({code: 'barcode_taken'});
  await expect(addScaleCode(wedge, '201234')).rejects.toMatchObject({status: 400});
  await server.manager.updateProduct({params: {id: wedge.id}, body: {unit: 'piece'}});
  await expect(addScaleCode(wedge, '2099999')).rejects.toMatchObject({code: 'not_sold_by_weight'});
});

test('codes stored as typed are found in any case or spacing, and two that differ only so stay apart', async () => {
  const codes = ['tray-6', '5 012345 678900', 'box', 'BOX'];
  for (const [index, code] of codes.entries()) {
    const {id} = await addProduct(`OLD-${index}`);
    await server.db
      .insertInto('product_barcodes')
      .values({id, productId: id, code, key: code, packQty: 1000n})
      .execute();
  }
  await rekeying.up(server.db);
  const found = await Promise.all(['Tray-6', '5012345678900', 'box', 'BOX'].map(scan));
  expect(found.map(product => product.name)).toEqual(['OLD-0', 'OLD-1', 'OLD-2', 'OLD-3']);
});

test('a UPC-E finds the product that is stored under its UPC-A', async () => {
  const gum = await addProduct('GUM', '042100005264');
  expect((await scan('04252614')).productId).toBe(gum.id);
});

test('an order is found by its QR or its typed code, and never by a bare number', async () => {
  const found = {kind: 'order', orderId: order.id};
  expect(await scan(orderQrText(order.qrToken))).toEqual(found);
  expect(await scan(order.code.toLowerCase())).toEqual(found);
  await expect(scan(order.code.replace(/\D/g, ''))).rejects.toMatchObject({code: 'code_not_recognised'});
});

test.each([
  ['4006381333931', 'Code not recognised'],
  [']C1', 'Code not recognised'],
  ['PO-99999', 'Order not found'],
  ['so-10o1', 'Order not found'],
  ['wdm:order:unknown', 'Order not found'],
  ['wdm:order:', 'Order not found'],
])('%s is answered with "%s"', async (code, message) => {
  await expect(scan(code)).rejects.toMatchObject({status: 404, message});
});

test('an order comes with the barcodes of its own products only', async () => {
  await addProduct('SUGAR', '96385074');
  const {codes} = await server.manager.listOrderCodes({params: {id: order.id}});
  expect(codes).toEqual([
    {productId: flour.id, key: `00${UNIT_CODE}`, packQty: '1'},
    {productId: flour.id, key: CASE_CODE, packQty: '12'},
  ]);
});

test("a customer's draft does not give its products away", async () => {
  const {id} = await server.customer.createOrder({body: {draft: true, lines: [{productId: flour.id, qty: '1'}]}});
  await expect(server.manager.listOrderCodes({params: {id}})).rejects.toMatchObject({status: 404});
});
