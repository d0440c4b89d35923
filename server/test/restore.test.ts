import {sql} from 'kysely';
import fs from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {backUp} from '../src/backup/backUp';
import {copyTables} from '../src/backup/copyTables';
import {migrate} from '../src/db/migrate';
import {IN_MEMORY, withStore} from '../src/db/store';
import {emptyLocation, onPostgres, startTestServer} from './harness';
import {emptyDesk, serve} from './harness/desk';
import {at, shopOf, signaturePng, signedBody} from './harness/shop';
import {MORNING} from './harness/shopTest';

/** One order is delivered before the backup, and one is on the van. */
async function backedUpBusiness() {
  const desk = await emptyDesk();
  const server = await startTestServer({location: desk.location});
  const shop = await shopOf(server);
  const rice = await shop.product('5', '100');
  await shop.deliver(await shop.order(server.customer, [[rice, '1']]));
  const open = await shop.dispatch(await shop.order(server.customer, [[rice, '2']]));
  const file = path.join(desk.dir, 'backup');
  await backUp(desk.location, file, new Date(MORNING));
  const {user, password} = server.driver;
  expect((await server.anonymous.login({body: {identifier: user.username, password}})).restore).toBeNull();
  await server.close();
  return {accounts: server, rice, open, file};
}

/** Restores, and then issues one number of each kind. */
async function restoreAndTrade({accounts, rice, open, file}, ...flags) {
  const desk = await emptyDesk();
  const {stdout} = await desk.wdm(['restore', file, ...flags]);
  const server = await serve(desk);
  await expect(server.as(accounts.driver.token).getMe()).rejects.toMatchObject({status: 401});
  const [manager, driver] = await Promise.all(
    [accounts.manager, accounts.driver].map(async ({user, password}) => {
      const {accessToken, restore} = await server.as(null).login({body: {identifier: user.username, password}});
      return {...server.as(accessToken), restore};
    }),
  );

  const {partyId} = accounts.customer.user;
  const body = {...signedBody(open), signedAt: new Date().toISOString()};
  await driver.signDelivery({...at(open), body, image: signaturePng()});
  await manager.createReturn({...at(open), body: {lines: [{lineId: open.lines[0].id, qty: '1', reason: 'Torn'}]}});
  await manager.resolveOutstanding({...at((await manager.listOutstanding()).items[0]), body: {outcome: 'restock'}});
  const order = await manager.createOrder({body: {type: 'sales', partyId, lines: [{productId: rice.id, qty: '1'}]}});
  const run = await manager.createProductionOrder({
    body: {productId: rice.id, plannedQty: '1', dueDate: '2199-01-01', managerName: 'Lan'},
  });
  for (const q of [order.code, order.code.toLowerCase(), 'SO-1003', '1003']) {
    expect((await manager.listOrders({query: {q}})).items, q).toMatchObject([{id: order.id}]);
  }
  expect((await manager.listProductionOrders({query: {q: run.code}})).items).toMatchObject([{id: run.id}]);
  const newest = async kind => (await manager.listDocuments({query: {partyId, kind}})).items[0].number;
  const numbers = [order.code, await newest('invoice'), await newest('credit_note'), run.code];
  expect(await desk.wdm(['audit'])).toMatchObject({status: 0});
  return {stdout, numbers, restore: driver.restore};
}

test('a restore ends every sign-in and marks new numbers, differently each time', async () => {
  const business = await backedUpBusiness();
  const [first, second] = [await restoreAndTrade(business), await restoreAndTrade(business)];
  const mark = /INV-([A-Z]{4})-000123/.exec(first.stdout)[1];
  expect(first.numbers).toEqual([`SO-${mark}-1003`, `INV-${mark}-000002`, `CN-${mark}-000001`, `MO-${mark}-0001`]);
  expect(new Set([...first.numbers, ...second.numbers]).size).toBe(8);
  expect(first.restore).toEqual({id: expect.not.stringContaining(second.restore.id), backupAt: MORNING});
  expect(first.stdout).toMatch(/The backup is of 2027-01-05 09:00 \(UTC\)[^]*wdm audit[^]*Active accounts[^]*driver2/);

  const moved = await restoreAndTrade(business, '--continue-numbers');
  expect(moved.numbers).toEqual(['SO-1003', 'INV-000002', 'CN-000001', 'MO-0001']);
});

test.skipIf(onPostgres)('a backup that was copied into place is not served', async () => {
  const desk = await emptyDesk();
  fs.copyFileSync((await backedUpBusiness()).file, desk.location.file);
  expect(await desk.wdm(['serve'])).toMatchObject({status: 1, stderr: expect.stringContaining('wdm restore')});
});

test.runIf(onPostgres)('new tables are copied both ways, even if they refer to each other', async () => {
  const copy = (from, to) =>
    from.transaction().execute(source => to.transaction().execute(target => copyTables(source, target)));
  await withStore({kind: 'sqlite', file: IN_MEMORY}, {}, async ({db: sqlite}) =>
    withStore(await emptyLocation(), {}, async ({db: postgres}) => {
      for (const db of [sqlite, postgres]) {
        await migrate(db);
        await sql`create table hens (id text primary key, place text)`.execute(db);
        await sql`create table eggs (id text primary key, hen text references hens)`.execute(db);
        await sql`alter table hens add column egg text references eggs`.execute(db);
      }
      for (const statement of [
        "insert into hens values ('h', 'yard', null)",
        "insert into eggs values ('e', 'h')",
        "update hens set egg = 'e'",
      ]) {
        await sql.raw(statement).execute(sqlite);
      }
      await copy(sqlite, postgres);
      await copy(postgres, sqlite);
      expect(await sqlite.selectFrom('hens').selectAll().execute()).toEqual([{id: 'h', place: 'yard', egg: 'e'}]);
      await expect(postgres.deleteFrom('eggs').execute()).rejects.toThrow('foreign key');
    }),
  );
});
