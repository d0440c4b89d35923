import {sql} from 'kysely';
import fs from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {appliedMigrations, migrate} from '../src/db/migrate';
import {withStore} from '../src/db/store';
import {emptyDesk, serve} from './harness/desk';
import {at} from './harness/shop';
import {MORNING} from './harness/shopTest';
import {startTraffic, storedBusiness} from './harness/traffic';

// A backup is a SQLite file on both databases, so on PostgreSQL this is also the move from the embedded store.
test('a backup taken under load restores whole, and work goes on from it', async () => {
  const business = await storedBusiness(await emptyDesk());
  const original = await serve(business);
  const traffic = startTraffic(business, original.url, 2);
  await expect.poll(() => traffic.tally.delivered, {timeout: 30_000}).toBeGreaterThan(2);
  const file = path.join(business.dir, 'copy.sqlite');
  expect(await business.wdm(['backup', file])).toMatchObject({status: 0});
  await traffic.finish();
  expect(fs.statSync(file).mode.toString(8)).toMatch(/600$/);
  expect((await business.wdm(['backup', file])).stderr).toContain('already exists');

  const target = await emptyDesk();
  expect(await target.wdm(['restore', file])).toMatchObject({status: 0});
  const restored = await serve(target);
  const before = original.as(business.customer.token);
  for (const account of [business.manager, business.driver, business.customer]) {
    const body = {identifier: account.user.username, password: account.password};
    account.token = (await restored.as(null).login({body})).accessToken;
  }
  const after = restored.as(business.customer.token);
  const [invoice] = (await after.listInvoices()).items;
  const {signature} = await after.getOrder({params: {id: invoice.orderId}});
  expect(await after.getSignatureImage(at(signature))).toEqual(await before.getSignatureImage(at(signature)));
  expect((await after.getDocumentPdf({params: {id: invoice.pdfKey}})).subarray(0, 5).toString()).toBe('%PDF-');

  await startTraffic(business, restored.url, 1).finish();
  expect(await target.wdm(['audit'])).toMatchObject({status: 0});
  await original.stop();
  expect((await business.wdm(['restore', file])).stderr).toContain('already holds data');
});

test('a file that is no backup is refused and leaves no store', async () => {
  const desk = await emptyDesk();
  const file = path.join(desk.dir, 'notes.txt');
  for (const content of ['', 'not a database, '.repeat(100)]) {
    fs.writeFileSync(file, content);
    expect(await desk.wdm(['restore', file])).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/not a (backup|database)/),
    });
  }
  expect((await desk.wdm(['user', 'list'])).stderr).toContain('no data');
});

test('a store is backed up before it is migrated, and one from a newer version is refused', async () => {
  const desk = await emptyDesk();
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
