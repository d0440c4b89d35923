import fs from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {Database} from '../../src/db/sqliteLibrary';
import {emptyDesk, serve} from '../harness/desk';
import {pdfPages} from '../harness/pdf';
import {at, signaturePng, signedBody} from '../harness/shop';

/** By way of a second backup, which must hold all that the first did, the next order number included. */
async function restoreStored(name) {
  const [first, second] = [await emptyDesk(), await emptyDesk()];
  const [stored, copy] = ['stored', 'copy'].map(file => path.join(first.dir, file));
  new Database(stored).exec(fs.readFileSync(new URL(name, import.meta.url), 'utf8')).close();
  expect(await first.wdm(['restore', stored, '--continue-numbers'])).toMatchObject({status: 0});
  expect(await first.wdm(['backup', copy])).toMatchObject({status: 0});
  expect(await second.wdm(['restore', copy, '--continue-numbers'])).toMatchObject({status: 0});
  return second;
}

async function openStored(name) {
  const desk = await restoreStored(name);
  const server = await serve(desk);
  async function signIn(identifier) {
    const {password} = JSON.parse((await desk.wdm(['user', 'reset-password', identifier, '--json'])).stdout);
    return server.as((await server.as(null).login({body: {identifier, password}})).accessToken);
  }
  return {desk, signIn, manager: await signIn('manager1'), driver: await signIn('driver2')};
}

test('a business stored by the first release opens whole, and its remainder can be delivered', async () => {
  const {desk, signIn, manager, driver} = await openStored('v1.sql');
  const customer = await signIn('customer3');

  const debt = await customer.getDebt();
  expect(debt).toMatchObject({total: '67.50', invoices: [{number: 'INV-000001', total: '100.00'}]});
  const [note] = (await customer.listDocuments({query: {kind: 'delivery_note'}})).items;
  expect((await pdfPages(await customer.getDocumentPdf(at(note))))[0]).toMatch(/Gạo thơm[^]*Lan Trần/);
  expect((await manager.listProducts()).items.map(product => product.stockOnHand)).toEqual(['48', '4.5']);
  expect((await manager.listProducts()).items.map(product => product.unitCost)).toEqual(['9.1234', '6.0823']);
  expect(await manager.reportSummary({query: {from: '2027-01-05', to: '2027-01-05'}})).toMatchObject({margin: '23.63'});
  expect((await manager.listProductionOrders({query: {q: 'night'}})).items).toMatchObject([{producedQty: '4.5'}]);
  expect(await manager.countOutstanding()).toMatchObject({remainders: 2, submissions: 1});

  const [followUp] = (await manager.listOrders({query: {type: 'sales', view: 'to_check'}})).items;
  const [line] = (await manager.getOrder(at(followUp))).lines;
  const loaded = await manager.checkOrder({...at(followUp), body: {lines: [{lineId: line.id, qtyCounted: '2'}]}});
  const body = {...signedBody(loaded), signedAt: new Date().toISOString()};
  await driver.signDelivery({...at(loaded), body, image: signaturePng()});
  expect((await customer.getDebt()).invoices).toContainEqual(
    expect.objectContaining({number: 'INV-000002', total: '25.00'}),
  );
  expect(await customer.createOrder({body: {lines: [{productId: line.productId, qty: '1'}]}})).toMatchObject({
    code: 'SO-1004',
  });
  expect(await desk.wdm(['audit'])).toMatchObject({status: 0});
});

test('goods that the first release counted twice are cleared, and its open work can be finished', async () => {
  const {desk, manager, driver} = await openStored('v1-vans.sql');
  async function places() {
    const products = await Promise.all((await manager.listProducts()).items.map(each => manager.getProduct(at(each))));
    return Object.fromEntries(
      products.map(each => [each.name, [each.stockOnHand, each.onShelf, each.available].join(' ')]),
    );
  }
  const mended = {'Left to come back': '10 10 10', 'Counted as surplus': '10 10 10', 'Marked lost': '10 10 10'};
  expect(await places()).toEqual({...mended, Damaged: '12 10 8', Loaded: '24 19 19'});
  const delivered = await manager.listOrders({query: {status: 'delivered'}});
  expect(new Set(delivered.items.map(order => order.partyName))).toEqual(new Set(['Test customer company 3 Ltd']));

  for (const summary of (await manager.listOrders({query: {view: 'open'}})).items) {
    let order = await manager.getOrder(at(summary));
    const lines = order.lines.map(line => ({lineId: line.id, qtyCounted: line.qtyOrdered}));
    if (!order.checkedAt) order = await manager.checkOrder({...at(order), body: {lines}});
    const body = {...signedBody(order), signedAt: new Date().toISOString()};
    if (order.type === 'sales') await driver.signDelivery({...at(order), body, image: signaturePng()});
  }
  const [[damaged], [returned]] = [
    (await manager.listVanItems()).items,
    (await manager.listOutstanding({query: {resolved: 'false'}})).items,
  ];
  await manager.settleVanItem({...at(damaged), body: {outcome: 'written_off'}});
  await manager.resolveOutstanding({...at(returned), body: {outcome: 'restock'}});
  expect(await places()).toEqual({...mended, Damaged: '9 9 9', Loaded: '25 25 25'});
  expect(await desk.wdm(['audit'])).toMatchObject({status: 0});
});

test('a business stored in format 2 opens whole, and its shares can be delivered', async () => {
  const {desk, signIn, manager, driver} = await openStored('v2.sql');
  const customer = await signIn('customer3');
  const [rice] = (await manager.listProducts()).items;
  const [{partyId}] = (await manager.listOrders({query: {type: 'sales'}})).items;

  await manager.recordPayment({body: {partyId, amount: '20', method: 'transfer'}, idempotencyKey: 'transfer'});
  expect(await customer.getDebt()).toMatchObject({total: '57.10', invoices: [{total: '131.50', tax: '11.02'}]});
  const [correction] = (await customer.listDocuments({query: {kind: 'credit_note'}})).items;
  expect((await pdfPages(await customer.getDocumentPdf(at(correction))))[0]).toMatch(/Gạo thơm[^]*4\.40/);
  expect(await manager.getProduct(at(rice))).toMatchObject({stockOnHand: '11', onShelf: '9', unitCost: '9.00'});
  expect(await manager.reportSummary({query: {from: '2027-01-05', to: '2027-01-05'}})).toMatchObject({margin: '34.24'});
  expect((await manager.listRounds()).items).toMatchObject([{name: 'North', stopCount: 1}]);
  expect((await manager.listVanItems()).items).toMatchObject([{qty: '2', reason: 'damaged'}]);
  expect((await manager.listHandIns()).items).toMatchObject([{amount: '45.00', difference: '-5.00'}]);
  expect((await manager.listStocktakes()).items).toMatchObject([{postedAt: '2027-01-05T11:00:00.000Z'}]);
  expect((await manager.listUnbookedWork()).items).toMatchObject([{signature: {signerName: 'Lan Trần'}}]);

  for (const summary of (await manager.listOrders({query: {view: 'open'}})).items) {
    const [{id: lineId, qtyExpected}] = (await manager.getOrder(at(summary))).lines;
    const order = await manager.checkOrder({...at(summary), body: {lines: [{lineId, qtyCounted: qtyExpected}]}});
    const body = {...signedBody(order, [qtyExpected]), signedAt: new Date().toISOString()};
    await driver.signDelivery({...at(order), body, image: signaturePng()});
  }
  // The remainder of 2 at the corrected 12.00 and the share of 6 at 12.50, each with 10% tax.
  expect((await customer.getDebt()).invoices.map(each => each.total).sort()).toEqual(['131.50', '26.40', '82.50']);
  expect(await desk.wdm(['audit'])).toMatchObject({status: 0});
});
