import {expect, onTestFinished, test} from 'vitest';
import {startTestServer} from './harness';
import {catalogueOf} from './harness/catalogue';
import {at} from './harness/shop';

async function openBusiness() {
  const server = await startTestServer();
  onTestFinished(server.close);
  return server;
}

test('a change keeps the other settings, and every role can read them', async () => {
  const {manager, driver} = await openBusiness();
  await manager.updateSettings({body: {cutOffTime: '16:30', deliveryDays: [5, 1, 5], taxRate: '8'}});
  await manager.updateSettings({body: {timeZone: 'Asia/Ho_Chi_Minh'}});
  expect(await driver.getSettings()).toMatchObject({
    currency: 'USD',
    cutOffTime: '16:30',
    deliveryDays: [1, 5],
    taxRate: '8',
    timeZone: 'Asia/Ho_Chi_Minh',
  });
});

test('a new currency keeps credit limits at their figure, and is refused once there is money in the books', async () => {
  const {manager, customer} = await openBusiness();
  const params = {id: customer.user.partyId};
  await manager.updateParty({params, body: {creditLimit: '500'}});
  await manager.updateSettings({body: {currency: 'VND'}});
  expect((await manager.getParty({params})).creditLimit).toBe('500');

  await manager.recordPayment({body: {partyId: params.id, amount: '100'}});
  await expect(manager.updateSettings({body: {currency: 'USD'}})).rejects.toMatchObject({code: 'currency_fixed'});
  expect(await manager.updateSettings({body: {currency: 'VND', name: 'Kho'}})).toMatchObject({name: 'Kho'});
});

test('only a real currency is taken, a draft follows it, and a placed order fixes it', async () => {
  const server = await openBusiness();
  const {manager, customer} = server;
  const change = (body: object) => manager.updateSettings({body});
  const {id: productId} = await (await catalogueOf(server)).addProduct({name: 'Rice', salePrice: '12.5'});
  const lines = [{productId, qty: '2'}];
  const draft = await customer.createOrder({body: {lines, draft: true}});
  const cancelled = await customer.createOrder({body: {lines, draft: true}});
  await customer.cancelOrder(at(cancelled));

  for (const currency of ['VDN', 'USS']) await expect(change({currency})).rejects.toMatchObject({status: 400});
  await expect(change({currency: 'VND'})).rejects.toThrow('Prices are not converted: Rice would cost 12.5 VND');
  expect(await change({currency: 'VND', keepPrices: true})).not.toHaveProperty('keepPrices');
  for (const order of [draft, cancelled]) expect(await customer.getOrder(at(order))).toMatchObject({total: '25'});

  await customer.createOrder({body: {lines}});
  await expect(change({currency: 'USD'})).rejects.toMatchObject({code: 'currency_fixed'});
});
