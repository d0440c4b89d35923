import {addDays} from '@wdm/domain';
import {sql} from 'kysely';
import fs from 'node:fs';
import path from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {dailyBackup} from '../src/backup/dailyBackup';
import {appliedMigrations, migrate} from '../src/db/migrate';
import {withStore} from '../src/db/store';
import {prune} from '../src/prune';
import {onPostgres} from './harness';
import {createConsole} from './harness/console';
import {serverProcess} from './harness/serverProcess';
import {at} from './harness/shop';
import {MORNING, shopTest} from './harness/shopTest';
import {startTraffic, storedBusiness} from './harness/traffic';

async function emptyStore() {
  const desk = await createConsole();
  onTestFinished(desk.remove);
  return desk;
}

async function serve(desk) {
  const server = await serverProcess(desk.env);
  onTestFinished(() => server.stop());
  return server;
}

// A backup is a SQLite file on both databases, so on PostgreSQL this is also the move from the embedded store.
test('a backup taken under load restores whole, and work goes on from it', async () => {
  const business = await storedBusiness(await emptyStore());
  const original = await serve(business);
  const traffic = startTraffic(business, original.url, 2);
  await expect.poll(() => traffic.tally.delivered, {timeout: 30_000}).toBeGreaterThan(2);
  const file = path.join(business.dir, 'copy.sqlite');
  expect(await business.wdm(['backup', file])).toMatchObject({status: 0});
  await traffic.finish();
  expect(fs.statSync(file).mode.toString(8)).toMatch(/600$/);
  expect((await business.wdm(['backup', file])).stderr).toContain('already exists');
  expect((await business.wdm(['restore', file])).stderr).toContain('already holds data');

  const target = await emptyStore();
  expect(await target.wdm(['restore', file])).toMatchObject({status: 0});
  const restored = await serve(target);
  const [before, after] = [original, restored].map(server => server.as(business.customer.token));
  const [invoice] = (await after.listInvoices()).items;
  const {signature} = await after.getOrder({params: {id: invoice.orderId}});
  expect(await after.getSignatureImage(at(signature))).toEqual(await before.getSignatureImage(at(signature)));
  expect((await after.getDocumentPdf({params: {id: invoice.pdfKey}})).subarray(0, 5).toString()).toBe('%PDF-');

  await startTraffic(business, restored.url, 1).finish();
  expect(await target.wdm(['audit'])).toMatchObject({status: 0});
});

test('a file that is no backup is refused and leaves the store empty', async () => {
  const desk = await emptyStore();
  const file = path.join(desk.dir, 'notes.txt');
  for (const content of ['', 'not a database, '.repeat(100)]) {
    fs.writeFileSync(file, content);
    expect(await desk.wdm(['restore', file])).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/not a (backup|database)/),
    });
  }
  expect(JSON.parse((await desk.wdm(['user', 'list', '--json'])).stdout)).toEqual([]);
});

test('a store is backed up before it is migrated, and one from a newer version is refused', async () => {
  const desk = await emptyStore();
  await withStore(desk.location, {}, ({db}) => migrate(db, {to: '0006_notifications'}));
  expect(await desk.wdm(['audit'])).toMatchObject({status: 0});
  const [name] = fs.readdirSync(path.join(desk.dir, 'backups'));
  const backup = {kind: 'sqlite', file: path.join(desk.dir, 'backups', name)};
  expect((await withStore(backup, {readOnly: true}, ({db}) => appliedMigrations(db))).at(-1)).toBe(
    '0006_notifications',
  );

  await withStore(desk.location, {}, ({db}) =>
    sql`insert into kysely_migration values ('9999_future', ${MORNING})`.execute(db),
  );
  expect(await desk.wdm(['serve'])).toMatchObject({status: 1, stderr: expect.stringContaining('newer version')});
});

test.runIf(!onPostgres)('there is one backup a day, and the last 14 are kept', async () => {
  const business = await storedBusiness(await emptyStore());
  const config = {dataDir: business.dir, location: business.location};
  for (let day = 0; day < 16; day++) await dailyBackup(config, addDays('2020-01-01', day));
  expect(await dailyBackup(config, '2020-01-16')).toBeNull();
  expect(JSON.parse((await business.wdm(['maintain'])).stdout).backup).toContain('daily-');
  const kept = fs.readdirSync(path.join(business.dir, 'backups')).sort();
  expect([kept.length, kept[0]]).toEqual([14, 'daily-2020-01-04.sqlite']);
});

test.runIf(!onPostgres)('a backup of a folder with no data fails', async () => {
  const desk = await emptyStore();
  expect(await desk.wdm(['backup', path.join(desk.dir, 'copy')])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('no data'),
  });
});

shopTest(
  'pruning keeps the key of a phone that was away for months, and unread notifications',
  async ({server, shop}) => {
    const order = await shop.dispatch(await shop.order(server.customer, [[await shop.product(), '1']]));
    const send = () => shop.sign(order, ['1'], {signedAt: MORNING}, 'entry');
    const answer = await send();
    await server.driver.readAllNotifications();

    server.setClock('2027-06-01T00:00:00Z');
    expect(await prune(server.db, server.runtime.clock())).toEqual({idempotencyKeys: 0, notifications: 3});
    expect(await send()).toEqual(answer);
    expect((await server.customer.listNotifications()).items).toHaveLength(4);

    expect((await prune(server.db, new Date('2028-01-01'))).idempotencyKeys).toBe(1);
    await expect(send()).rejects.toMatchObject({code: 'delivery_conflict'});
    expect(await shop.debt(server.customer)).toBe('10.00');
  },
);
