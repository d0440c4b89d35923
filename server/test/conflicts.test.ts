import {expect} from 'vitest';
import {at, signaturePng, signedBody} from './harness/shop';
import {MORNING, shopTest as test} from './harness/shopTest';

const conflict = {status: 409, code: 'delivery_conflict'};

async function reviewOnly({manager}, outcome) {
  const {items} = await manager.listSubmissions();
  expect(items).toHaveLength(1);
  return manager.reviewSubmission({...at(items[0]), body: {outcome}});
}

test('a delivery signed against a stopped order is kept once, and accepting it undoes the stop', async ({
  server,
  shop,
}) => {
  const {manager, customer} = server;
  const rice = await shop.product('5', '20');
  const order = await shop.dispatch(await shop.order(customer, [[rice, '10']]));
  await manager.stopOrder({...at(order), body: {reason: 'Called off'}});
  await manager.settleVanItem({...at((await manager.listVanItems()).items[0]), body: {outcome: 'lost'}});
  for (let tries = 0; tries < 2; tries++) {
    await expect(shop.sign(order, ['8'], {revision: order.revision}, 'entry')).rejects.toMatchObject(conflict);
  }
  expect([await shop.debt(customer), (await shop.read(order)).signature]).toEqual(['0.00', null]);

  server.setClock('2027-01-05T17:00:00Z');
  expect(await reviewOnly(server, 'accepted')).toMatchObject({
    status: 'delivered',
    stoppedAt: null,
    deliveredAt: MORNING,
  });
  expect([await shop.debt(customer), await shop.stock(rice)]).toEqual(['40.00', '12']);
  expect(await shop.open(customer)).toMatchObject([{qty: '2'}]);
  expect((await manager.listVanItems()).items).toMatchObject([{qty: '2'}]);
});

test('accepting brings back a remainder that was closed while it was being delivered', async ({server, shop}) => {
  const first = await shop.deliver(await shop.order(server.customer, [[await shop.product('5'), '10']]), ['8']);
  const next = await shop.dispatch(await shop.followUp(first));
  const [remainder] = await shop.open(server.customer);
  await server.manager.resolveOutstanding({...at(remainder), body: {outcome: 'closed'}});
  await expect(shop.sign(next, ['2'], {revision: next.revision})).rejects.toMatchObject(conflict);
  expect(await reviewOnly(server, 'accepted')).toMatchObject({status: 'delivered', total: '10.00'});
  expect(await shop.debt(server.customer)).toBe('50.00');
  expect((await server.manager.listOutstanding()).items).toMatchObject([{outcome: 'delivered'}]);
});

test('when two drivers sign for one order, accepting the second only files its signature', async ({server, shop}) => {
  const [second, stranger] = [await server.addUser('driver'), await server.addUser('driver')];
  const order = await shop.dispatch(await shop.order(server.customer, [[await shop.product('5'), '10']]));
  await shop.assign(order, second);
  const request = {...at(order), body: {...signedBody(order), signedAt: MORNING}, image: signaturePng()};
  await expect(shop.sign(order, ['10'], {signerName: 'Night porter'})).rejects.toMatchObject(conflict);
  await expect(stranger.signDelivery(request)).rejects.toMatchObject({status: 404});
  await second.signDelivery(request);

  const filed = await reviewOnly(server, 'accepted');
  expect(filed).toMatchObject({driverId: second.user.id, otherSignatures: [{signerName: 'Night porter'}]});
  expect(await shop.debt(server.customer)).toBe('50.00');
});

test('a manager sends for review the entry of a driver who cannot sign in, and may dismiss it', async ({
  server,
  shop,
}) => {
  const order = await shop.dispatch(await shop.order(server.customer, [[await shop.product(), '10']]));
  const body = {...signedBody(order), signedAt: MORNING, driverId: server.driver.user.id};
  await server.manager.submitForDriver({...at(order), body, image: signaturePng(), idempotencyKey: 'entry'});
  expect((await reviewOnly(server, 'dismissed')).status).toBe('assigned');
  const [dismissed] = (await server.manager.listSubmissions({query: {reviewed: 'true'}})).items;
  expect(dismissed).toMatchObject({cause: 'sent_by_manager', outcome: 'dismissed'});
  expect((await server.manager.getSignatureImage(at(dismissed.signature))).uri).toContain('data:image/png');
  await expect(server.manager.reviewSubmission({...at(dismissed), body: {outcome: 'accepted'}})).rejects.toMatchObject({
    code: 'already_resolved',
  });
});

test('an order that went to another driver and came back was reassigned, and its driver hears the outcome', async ({
  server,
  shop,
}) => {
  const order = await shop.dispatch(await shop.order(server.customer, [[await shop.product(), '10']]));
  await shop.assign(order, await server.addUser('driver'));
  await shop.assign(order);
  await expect(shop.sign(order, ['10'], {revision: order.revision}, 'entry')).rejects.toMatchObject(conflict);
  expect((await server.manager.listSubmissions()).items).toMatchObject([{cause: 'reassigned'}]);

  const reviews = async () => (await server.driver.listDeliveryChanges({query: {inReview: order.id}})).reviews;
  expect(await reviews()).toEqual([]);
  await reviewOnly(server, 'dismissed');
  expect(await reviews()).toEqual([{entryKey: 'entry', accepted: false}]);
  expect((await server.driver.listNotifications()).items[0].body).toContain('did not book');
});

test('a failed attempt on an order since reassigned reaches the office once, and moves nothing', async ({
  server,
  shop,
}) => {
  const order = await shop.dispatch(
    await shop.order(server.customer, [[await shop.product(), '10']], {dueDate: '2027-01-05'}),
  );
  await shop.assign(order, await server.addUser('driver'));
  for (let tries = 0; tries < 2; tries++) {
    const attempt = server.driver.recordAttempt({...at(order), body: {reason: 'closed', at: MORNING}});
    await expect(attempt).rejects.toMatchObject({code: 'attempt_noted'});
  }
  const told = (await shop.notices(server.manager, order)).filter(({kind}) => kind === 'attempt_failed');
  expect(told).toMatchObject([{body: expect.stringMatching(/Test driver2 went there.*Closed/)}]);
  expect(await shop.read(order)).toMatchObject({dueDate: '2027-01-05', failedAttempts: 0});
});

test.for([
  ['added', {rice: ['10', '10'], salt: ['4', '4']}, ['2', '4'], ['2', '4']],
  ['lowered', {rice: ['5', '5']}, [], []],
  ['swapped', {salt: ['4', '4']}, ['2', '4'], ['2', '4']],
  ['recounted', {rice: ['10', '6']}, ['2'], []],
  ['corrected', null, ['2'], ['1']],
])('a signature for 8 of 10 stands against lines since %s', async ([, now, toFollow, toComeBack], {server, shop}) => {
  const {manager, customer} = server;
  const products = {rice: await shop.product('5', '20'), salt: await shop.product('1', '20')};
  const order = await shop.dispatch(await shop.order(customer, [[products.rice, '10']]));
  if (now) {
    const lines = Object.entries(now).map(([name, [qty, qtyCounted]]) => ({
      productId: products[name].id,
      qty,
      qtyCounted,
    }));
    await manager.amendOrder({...at(order), body: {lines}});
  } else {
    const lines = [{lineId: order.lines[0].id, qtyCounted: '9'}];
    await manager.correctOrder({...at(order), body: {reason: 'miscounted', lines}});
  }
  await expect(shop.sign(order, ['8'], {revision: order.revision})).rejects.toMatchObject(conflict);
  await reviewOnly(server, 'accepted');

  const quantities = rows => rows.map(row => row.qty).sort();
  expect([await shop.debt(customer), await shop.stock(products.rice)]).toEqual(['40.00', '12']);
  expect(quantities(await shop.open(customer))).toEqual(toFollow);
  expect(quantities((await manager.listVanItems()).items)).toEqual(toComeBack);
});

test('an outcome is not corrected over a correction that the manager has not seen', async ({server, shop}) => {
  const {manager, customer} = server;
  await shop.deliver(await shop.order(customer, [[await shop.product('5', '20'), '10']]), ['8']);
  const [item] = (await manager.listVanItems()).items;
  await manager.settleVanItem({...at(item), body: {outcome: 'shelved'}});
  const correct = outcome =>
    manager.correctVanItem({...at(item), body: {reason: 'mistyped', outcome, was: {outcome: 'shelved'}}});
  await correct('lost');
  await expect(correct('written_off')).rejects.toMatchObject({code: 'edit_conflict'});
});
