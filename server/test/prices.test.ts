import {afterAll, expect, test} from 'vitest';
import {startTestServer} from './harness';
import {catalogueOf} from './harness/catalogue';

const server = await startTestServer({now: '2030-03-10T12:00:00Z'});
afterAll(server.close);
const {manager, customer, supplier} = server;
const {addProduct} = await catalogueOf(server);

test("a customer's own price replaces the sale price for that customer only", async () => {
  const {id} = await addProduct({salePrice: '12.5'});
  const other = await server.addUser('customer');
  const priceFor = async user => (await user.listCatalogue({query: {ids: id}})).items[0].price;
  const params = {id: customer.user.partyId, productId: id};
  await manager.setCustomerPrice({params, body: {price: '11.0125'}});
  expect([await priceFor(customer), await priceFor(other)]).toEqual(['11.0125', '12.50']);
  await manager.removeCustomerPrice({params});
  expect(await priceFor(customer)).toBe('12.50');
});

test("a supplier's price takes effect on its day in the business's time zone", async () => {
  const {id: productId} = await addProduct({name: 'Limes'});
  const add = (unitPrice, effectiveFrom) => supplier.createPriceListItem({body: {productId, unitPrice, effectiveFrom}});
  const states = async () => (await supplier.listPriceList({query: {q: 'limes'}})).items.map(item => item.state);
  const request = {params: {id: supplier.user.partyId}, query: {ids: productId}};
  const inEffect = async () => (await manager.listPartyProducts(request)).items[0].price;

  await add('17', '2030-03-11');
  expect(await inEffect()).toBeNull();
  await add('15.5', '2030-03-01');
  expect([await inEffect(), await states()]).toEqual(['15.50', ['current', 'upcoming']]);
  await manager.updateSettings({body: {timeZone: 'Pacific/Auckland'}});
  expect([await inEffect(), await states()]).toEqual(['17.00', ['replaced', 'current']]);
  await expect(add('16', '2030-03-11')).rejects.toMatchObject({code: 'price_date_taken'});
  await expect(add('0', '2030-03-12')).rejects.toMatchObject({status: 400});
});

test("a supplier sees only names and units, and none of a rival's prices", async () => {
  const {id: productId} = await addProduct({name: 'Basil'});
  const rival = await server.addUser('supplier');
  const {id} = await supplier.createPriceListItem({body: {productId, unitPrice: '2', effectiveFrom: '2030-03-01'}});
  expect((await rival.listPriceListProducts({query: {q: 'basil'}})).items).toEqual([
    {id: productId, name: 'Basil', unit: 'kg'},
  ]);
  expect((await rival.listPriceList()).items).toEqual([]);
  await expect(rival.updatePriceListItem({params: {id}, body: {unitPrice: '9'}})).rejects.toMatchObject({status: 404});
  await expect(rival.deletePriceListItem({params: {id}})).rejects.toMatchObject({status: 404});
});

async function suppliedProduct(name: string) {
  const {id: productId} = await addProduct({name});
  const {id} = await supplier.createPriceListItem({body: {productId, unitPrice: '2', effectiveFrom: '2030-03-01'}});
  const prices = async () =>
    (await supplier.listPriceList({query: {q: name}})).items.map(item => `${item.state} ${item.unitPrice}`);
  return {id, productId, prices};
}

test("today's price, changed to start later, holds until then", async () => {
  const {id, prices} = await suppliedProduct('Mint');
  await supplier.updatePriceListItem({params: {id}, body: {unitPrice: '3', effectiveFrom: '2030-04-01'}});
  expect(await prices()).toEqual(['current 2.00', 'upcoming 3.00']);
  await supplier.updatePriceListItem({params: {id}, body: {unitPrice: '4', effectiveFrom: '2030-05-01'}});
  expect(await prices()).toEqual(['current 2.00', 'upcoming 4.00']);
});

test("a manager sets a supplier's price from today, and removing it brings no older one back", async () => {
  const {productId, prices} = await suppliedProduct('Dill');
  const params = {id: supplier.user.partyId, productId};
  for (const price of ['2.4', '2.5']) await manager.setCustomerPrice({params, body: {price}});
  expect(await prices()).toEqual(['replaced 2.00', 'current 2.50']);
  await manager.removeCustomerPrice({params});
  expect(await prices()).toEqual([]);
});

test('an archived product leaves the price lists and takes no new price, until it is restored', async () => {
  const {productId, prices} = await suppliedProduct('Sage');
  await manager.updateProduct({params: {id: productId}, body: {archived: true}});
  expect(await prices()).toEqual([]);
  await expect(
    supplier.createPriceListItem({body: {productId, unitPrice: '3', effectiveFrom: '2030-04-01'}}),
  ).rejects.toMatchObject({code: 'product_unavailable'});
  await manager.updateProduct({params: {id: productId}, body: {archived: false}});
  expect(await prices()).toEqual(['current 2.00']);
});
