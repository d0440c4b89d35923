import {routes} from '@wdm/domain';
import {sql} from 'kysely';
import fs from 'node:fs';
import {expect, onTestFinished, test} from 'vitest';
import {z} from 'zod';
import {firstReleaseFingerprint} from '../src/idempotency/fingerprint';
import {packAnswers} from '../src/idempotency/packs';
import {KEY_DAYS, prune} from '../src/upkeep/prune';
import {onPostgres} from './harness';
import {at, signaturePng, signedBody} from './harness/shop';
import {MORNING, shopTest} from './harness/shopTest';

const pay = ({manager, customer}, idempotencyKey, amount = '5') =>
  manager.recordPayment({body: {partyId: customer.user.partyId, amount}, idempotencyKey});
const paymentCount = async server => (await server.manager.listPayments()).items.length;
const packAll = server => packAnswers(server.runtime.store, {all: true});

test('a write gets the fingerprint that the first release stored for it, on every route', () => {
  const lines = fs
    .readFileSync(new URL('stored/v1Keys.jsonl', import.meta.url), 'utf8')
    .trim()
    .split('\n');
  for (const {fingerprint, ...content} of lines.map(line => JSON.parse(line))) {
    const image = /(signature|submissions)$/.test(content.route) ? Buffer.from('ink') : undefined;
    expect(firstReleaseFingerprint({role: 'manager', partyId: null}, {...content, image}), content.route).toBe(
      fingerprint,
    );
  }
});

shopTest('a retry gets its first answer after the route gains a default and a stricter rule', async ({server}) => {
  const first = await pay(server, 'before');
  const {body} = routes.recordPayment;
  onTestFinished(() => void Object.assign(routes.recordPayment, {body}));
  for (const field of [z.string().default('cash'), z.string()]) {
    Object.assign(routes.recordPayment, {body: body.extend({later: field})});
    expect(await pay(server, 'before')).toEqual(first);
  }
  await expect(pay(server, 'after')).rejects.toMatchObject({status: 400});
});

shopTest('closing a key tells what it did, and keeps a late write from being booked', async ({server}) => {
  const close = (key, who = server.manager) => who.closeKey({body: {key}});
  const answer = await pay(server, 'arrived');
  expect(await close('arrived')).toEqual({used: true, answer});
  expect(await close('arrived', server.driver)).toEqual({used: false, answer: null});

  expect(await close('late')).toEqual({used: false, answer: null});
  await packAll(server);
  await expect(pay(server, 'late')).rejects.toMatchObject({code: 'idempotency_mismatch'});
  expect([await close('late'), await paymentCount(server)]).toEqual([{used: false, answer: null}, 1]);

  await server.db.updateTable('users').set({role: 'driver'}).where('id', '=', server.manager.user.id).execute();
  expect(await close('arrived')).toEqual({used: true, answer: null});
});

shopTest('an answer is the same while and after it is packed, also by two servers at once', async ({server}) => {
  const payAll = () => Promise.all(['a', 'a b', 'ab', '"'].map((key, index) => pay(server, key, `${index + 1}`)));
  const first = await payAll();
  const [during] = await Promise.all([payAll(), packAll(server), packAll(server)]);
  expect(await server.db.selectFrom('idempotency_keys').selectAll().execute()).toEqual([]);
  expect([during, await payAll(), await paymentCount(server)]).toEqual([first, first, 4]);
  await expect(pay(server, 'a', '9')).rejects.toMatchObject({code: 'idempotency_mismatch'});
});

shopTest.skipIf(onPostgres)(
  'keys and their answers take under a tenth of what orders add to the store',
  async ({server, shop}) => {
    const {manager, driver, customer} = server;
    const products = await Promise.all(Array.from({length: 20}, (_, index) => shop.product(`${index + 1}.25`, '999')));
    async function bytesIn(tables) {
      const {rows} =
        await sql`select total(payload) as bytes from dbstat join sqlite_master using (name) where ${tables}`.execute(
          server.db,
        );
      return rows[0].bytes;
    }
    const before = await bytesIn(sql`true`);
    const keyed = parts => ({...parts, idempotencyKey: crypto.randomUUID()});
    for (let count = 0; count < 30; count++) {
      const lines = products.slice(count % 15, (count % 15) + 5).map(({id}) => ({productId: id, qty: `${count + 1}`}));
      const order = await customer.createOrder(keyed({body: {lines}}));
      const counts = order.lines.map(line => ({lineId: line.id, qtyCounted: line.qtyOrdered}));
      await manager.checkOrder(keyed({...at(order), body: {lines: counts}}));
      await manager.assignOrder(keyed({...at(order), body: {driverId: driver.user.id}}));
      await driver.acceptDelivery(keyed(at(order)));
      await driver.signDelivery(
        keyed({...at(order), body: {...signedBody(order), signedAt: MORNING}, image: signaturePng()}),
      );
    }
    await packAll(server);
    const answers = await bytesIn(sql`tbl_name in ('idempotency_keys', 'packed_keys', 'answer_packs')`);
    expect(answers / ((await bytesIn(sql`true`)) - before)).toBeLessThan(0.1);
  },
);

shopTest('a clock that jumps prunes nothing: only days with work on them age a key', async ({server, shop}) => {
  await shop.order(server.customer, [[await shop.product(), '1']]);
  await server.customer.readAllNotifications();
  await shop.order(server.customer, [[await shop.product(), '1']]);
  async function workOn(time) {
    server.setClock(time);
    await server.manager.updateMe({body: {locale: 'en'}, idempotencyKey: String(time)});
    await packAll(server);
  }
  const first = await pay(server, 'payment');
  await packAll(server);
  for (const wrongTime of ['2028-01-05', '2001-01-01']) {
    await workOn(wrongTime);
    expect(await prune(server.db, server.runtime.clock())).toEqual({idempotencyKeys: 0, notifications: 0});
  }
  expect([await pay(server, 'payment'), await paymentCount(server)]).toEqual([first, 1]);

  for (let day = 1; day < KEY_DAYS; day++) await workOn(new Date(Date.parse(MORNING) + day * 86_400_000));
  expect((await prune(server.db, server.runtime.clock())).idempotencyKeys).toBe(1);
  expect((await server.customer.listNotifications()).items.map(each => each.read)).toEqual([false]);
});
