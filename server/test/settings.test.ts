import {expect, onTestFinished, test} from 'vitest';
import {startTestServer} from './harness';

async function openBusiness() {
  const server = await startTestServer();
  onTestFinished(server.close);
  return server;
}

test('a change keeps the other settings, and every role can read them', async () => {
  const {manager, driver} = await openBusiness();
  await manager.updateSettings({body: {cutOffTime: '16:30', deliveryDays: [5, 1, 5]}});
  await manager.updateSettings({body: {timeZone: 'Asia/Ho_Chi_Minh'}});
  expect(await driver.getSettings()).toMatchObject({
    currency: 'USD',
    cutOffTime: '16:30',
    deliveryDays: [1, 5],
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

test('the currency is fixed once an order exists', async () => {
  const {manager, customer} = await openBusiness();
  const {id: categoryId} = await manager.createCategory({body: {name: 'Goods'}});
  const product = await manager.createProduct({body: {sku: 'A', name: 'A', categoryId, unit: 'kg', salePrice: '1'}});
  await customer.createOrder({body: {lines: [{productId: product.id, qty: '1'}]}});
  await expect(manager.updateSettings({body: {currency: 'VND'}})).rejects.toMatchObject({status: 409});
});
