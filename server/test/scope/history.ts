import type {TestServer} from '../harness';
import {at, signaturePng} from '../harness/shop';

/** Values that only the manager may ever read. */
export const SECRETS = {
  stock: '77713',
  creditLimit: '88814',
  latitude: '10.77715',
  stopReason: 'Never pays on time',
  cost: '1.6181',
  otherSupplierPrice: '3.1416',
};
export const SUPPLIER_PRICE = '2.7183';

export async function addPeople(server: TestServer) {
  return {
    customer: await server.addUser('customer'),
    supplier: await server.addUser('supplier'),
    driver: await server.addUser('driver'),
  };
}

/** Gives a customer, a supplier and a driver one record of every kind, and returns the ids of them all. */
export async function makeHistory(server: TestServer, people, productId: string, supplierPrice: string) {
  const {manager} = server;
  const {customer, supplier, driver} = people;
  const partyId = customer.user.partyId;
  const lines = [{productId, qty: '10'}];
  const check = order =>
    manager.checkOrder({...at(order), body: {lines: [{lineId: order.lines[0].id, qtyCounted: '9'}]}});
  const place = () => customer.createOrder({body: {lines}});
  const dispatch = async () =>
    manager.assignOrder({...at(await check(await place())), body: {driverId: driver.user.id}});
  const purchase = (draft = false) =>
    manager.createOrder({body: {type: 'purchase', partyId: supplier.user.partyId, lines, draft}});

  await manager.updateParty({params: {id: partyId}, body: {creditLimit: SECRETS.creditLimit}});
  const price = await supplier.createPriceListItem({
    body: {productId, unitPrice: supplierPrice, effectiveFrom: '2020-01-01'},
  });

  const delivered = await dispatch();
  const lineId = delivered.lines[0].id;
  const position = {lat: Number(SECRETS.latitude), lng: 106};
  const {signature} = await driver.signDelivery({
    ...at(delivered),
    body: {signerName: 'Lan', signedAt: new Date().toISOString(), lines: [{lineId, qtyDelivered: '8'}], ...position},
    image: signaturePng(),
  });
  await driver.createReturn({...at(delivered), body: {lines: [{lineId, qty: '1', reason: 'Torn'}]}});
  const payment = await manager.recordPayment({body: {partyId, amount: '1'}});
  await manager.stopOrder({...at(await dispatch()), body: {reason: SECRETS.stopReason}});
  await check(await purchase());
  await Promise.all([dispatch(), place(), purchase()]);

  const ownDraft = await customer.createOrder({body: {lines, draft: true}});
  const managersDrafts = [
    await purchase(true),
    await manager.createOrder({body: {type: 'sales', partyId, lines, draft: true}}),
  ];

  const lists = await Promise.all(
    Object.values(people).flatMap(person => [person.listOrders(), person.listDocuments(), person.listNotifications()]),
  );
  const records = [...lists.flatMap(list => list.items), ...managersDrafts, price, signature, payment];
  return {ids: [...new Set(records.map(record => record.id))], lineId, ownDraft, managersDrafts};
}
