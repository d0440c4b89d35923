import {afterAll, expect, test} from 'vitest';
import {auditStock} from '../src/views/audit/stock';
import {startTestServer} from './harness';
import {catalogueOf} from './harness/catalogue';

const server = await startTestServer();
afterAll(server.close);
const {manager, customer, supplier} = server;
const {addProduct} = await catalogueOf(server);
const adjust = (productId: string, qty: string) => manager.adjustStock({body: {productId, qty, reason: 'Found'}});

test('changes made at once all count, exactly, and each is listed once', async () => {
  const {id} = await addProduct();
  await Promise.all(Array.from({length: 12}, () => adjust(id, '0.1')));
  expect(await adjust(id, '-1.5')).toMatchObject({stockOnHand: '-0.3'});
  await expect(adjust(id, '0.000')).rejects.toMatchObject({status: 400});
  const first = await manager.listStockMovements({query: {productId: id, limit: 10}});
  const rest = await manager.listStockMovements({query: {productId: id, cursor: first.nextCursor}});
  expect([...first.items, ...rest.items].map(movement => movement.qty)).toEqual(['-1.5', ...Array(12).fill('0.1')]);
});

test('a shelf count allows for goods that are loaded', async () => {
  const {id} = await addProduct();
  await adjust(id, '20');
  const order = await customer.createOrder({body: {lines: [{productId: id, qty: '6'}]}});
  await manager.checkOrder({params: {id: order.id}, body: {lines: [{lineId: order.lines[0].id, qtyCounted: '6'}]}});
  expect(await manager.getProduct({params: {id}})).toMatchObject({reserved: '6', available: '14', onShelf: '14'});
  const count = (qtyCounted: string) => manager.countShelf({body: {productId: id, qtyCounted}});
  expect(await count('14')).toMatchObject({qty: '0', stockOnHand: '20'});
  expect(await count('12.5')).toMatchObject({qty: '-1.5', stockOnHand: '18.5'});
});

test('low stock is proposed from the cheapest supplier, until a purchase covers it', async () => {
  const {id: productId} = await addProduct({lowStockLevel: '10'});
  await adjust(productId, '3.5');
  const cheaper = await server.addUser('supplier');
  const offer = (user, unitPrice, effectiveFrom) =>
    user.createPriceListItem({body: {productId, unitPrice, effectiveFrom}});
  await offer(supplier, '1', '2020-01-01');
  await offer(supplier, '5', '2021-01-01');
  await offer(cheaper, '4', '2021-01-01');
  const proposed = async (query = {}) => (await manager.listStockProposals({query: {productId, ...query}})).items;
  expect(await proposed()).toMatchObject([{productId, qty: '17', supplier: {id: cheaper.user.partyId}}]);
  expect(await proposed({supplierId: supplier.user.partyId})).toMatchObject([{supplier: {unitPrice: '5.00'}}]);
  await manager.createOrder({body: {type: 'purchase', partyId: cheaper.user.partyId, lines: [{productId, qty: '17'}]}});
  expect(await proposed()).toEqual([]);
});

test('the audit finds stock that is not the sum of its movements', async () => {
  const {id} = await addProduct({sku: 'DRIFT'});
  await adjust(id, '5');
  expect(await auditStock(server.db)).toEqual([]);
  await server.db.updateTable('stock_levels').set({onHand: 6000n}).where('productId', '=', id).execute();
  expect(await auditStock(server.db)).toEqual([
    expect.stringMatching(/DRIFT.* 6, .* 5$/),
    expect.stringMatching(/places.*DRIFT/),
  ]);
});
