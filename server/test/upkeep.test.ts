import {addDays} from '@wdm/domain';
import {sql} from 'kysely';
import fs from 'node:fs';
import path from 'node:path';
import {expect, onTestFinished, test, vi} from 'vitest';
import {makeRoutineBackup, newestBackup} from '../src/backup/backupFolder';
import {readStoreConfig} from '../src/config';
import {maintainStore} from '../src/upkeep/maintain';
import {onPostgres, startTestServer} from './harness';
import {emptyDesk} from './harness/desk';
import {shopOf} from './harness/shop';
import {MORNING} from './harness/shopTest';

async function openBusiness(env = {}) {
  const desk = await emptyDesk();
  const server = await startTestServer({location: desk.location, now: MORNING, env: {WDM_LOG_LEVEL: 'silent'}});
  onTestFinished(server.close);
  const shop = await shopOf(server);
  await shop.deliver(await shop.order(server.customer, [[await shop.product('5', '20'), '10']]));
  const config = readStoreConfig({...desk.env, ...env});
  async function troubles() {
    const status = await server.manager.getServerStatus();
    expect((await server.anonymous.health()).needsAttention).toBe(status.troubles.length > 0);
    return status.troubles;
  }
  return {...desk, server, config, troubles, maintain: () => maintainStore(server.runtime, config)};
}

test('the first upkeep of a day audits the books, and managers see its finding until it is mended', async () => {
  const {server, wdm, maintain, troubles} = await openBusiness();
  const shiftStock = by => sql`update stock_levels set "onHand" = "onHand" + ${by}`.execute(server.db);
  await maintain();
  await shiftStock(1000);
  await server.db.updateTable('products').set({sku: 'Red\u001b[31m'}).execute();
  await maintain();
  expect(await troubles()).toEqual([]);

  const night = '2027-01-06T00:10:00.000Z';
  for (const time of [night, '2027-01-06T01:00:00.000Z']) {
    server.setClock(time);
    await maintain();
    expect(await troubles()).toEqual([{kind: 'check', since: night, detail: expect.stringMatching(/stock on hand/i)}]);
  }
  const {status, stdout} = await wdm(['audit']);
  expect([status, stdout.includes('Red [31m'), stdout.includes('\u001b')]).toEqual([1, true, false]);
  await shiftStock(-1000);
  server.setClock('2027-01-06T02:00:00.000Z');
  await maintain();
  expect(await troubles()).toEqual([]);
});

test.skipIf(onPostgres)('one damaged page fails the audit, and managers see that and the failing backups', async () => {
  const {server, location, wdm, troubles} = await openBusiness();
  await sql`pragma wal_checkpoint(truncate)`.execute(server.db);
  const {rows} = await sql`select pgoffset from dbstat where name = 'order_events'`.execute(server.db);
  const file = fs.openSync(location.file, 'r+');
  // Closing any descriptor of a file drops all of this process's locks on it.
  onTestFinished(() => fs.closeSync(file));
  fs.writeSync(file, Buffer.alloc(4096, 0xff), 0, 4096, Number(rows[0].pgoffset));

  expect(await wdm(['audit'])).toMatchObject({status: 1, stdout: expect.stringContaining('The database is damaged')});
  expect(await wdm(['maintain'])).toMatchObject({status: 1});
  expect((await troubles()).map(trouble => trouble.kind)).toEqual(['check', 'backup']);
});

test.skipIf(onPostgres)('a nearly full disk is shown, and a backup does not take its last room', async () => {
  const {dir, maintain, troubles} = await openBusiness();
  const statfs = vi.spyOn(fs, 'statfsSync').mockReturnValue({bavail: 500, bsize: 1e6});
  onTestFinished(() => statfs.mockRestore());
  expect((await maintain()).backup).toContain('daily-');
  expect(await troubles()).toMatchObject([{kind: 'disk', detail: expect.stringContaining(`500 MB free in ${dir}`)}]);
  statfs.mockReturnValue({bavail: 20, bsize: 1e6});
  expect((await maintain()).backup).toBeNull();
  expect((await troubles()).map(trouble => trouble.kind)).toEqual(['backup', 'disk']);
});

test('when writes fail, reads go on for hours, and managers are told', async () => {
  const {server, location, troubles} = await openBusiness();
  await server.db.updateTable('sessions').set({lastUsedAt: MORNING}).execute();
  async function refuseWrites(on) {
    if (!onPostgres) return sql.raw(`pragma query_only = ${on}`).execute(server.db);
    const {pool} = server.runtime.store;
    const clients = await Promise.all(Array.from({length: pool.options.max}, () => pool.connect()));
    for (const client of clients)
      await client.query(`set default_transaction_read_only = ${on}`).finally(client.release);
  }
  const write = () => server.manager.createCategory({body: {name: location.kind}});

  await refuseWrites(true);
  server.setClock('2027-01-05T15:00:00.000Z');
  await expect(write()).rejects.toMatchObject({status: 500});
  expect((await server.customer.listOrders()).items).toHaveLength(1);
  expect(await troubles()).toMatchObject([{kind: 'writes', detail: expect.stringMatching(/read-?only/)}]);
  await refuseWrites(false);
  await write();
  expect(await troubles()).toEqual([]);
});

test.skipIf(onPostgres)(
  'every upkeep backs up, to any folder, which keeps 14 days and the last 6 backups',
  async () => {
    const elsewhere = (await emptyDesk()).dir;
    const {config, server} = await openBusiness({WDM_BACKUP_DIR: elsewhere});
    const backUpOn = (day, hour) => makeRoutineBackup(config, day, new Date(`${day}T${hour}:00Z`));
    fs.writeFileSync(path.join(elsewhere, 'daily-notes.sqlite'), 'Not made by the server');
    for (let day = 0; day < 16; day++) await backUpOn(addDays('2020-01-01', day), '00');
    fs.utimesSync(await backUpOn('2020-01-16', '23'), new Date('2199-01-01'), new Date('2199-01-01'));
    for (let hour = 10; hour < 18; hour++) await backUpOn('2020-01-16', hour);

    const kept = fs.readdirSync(elsewhere).sort();
    expect([kept.length, kept[0], kept[14]]).toEqual([21, 'daily-2020-01-03.sqlite', 'daily-notes.sqlite']);
    expect(kept.slice(15).map(name => name.slice(18, 20))).toEqual(['12', '13', '14', '15', '16', '17']);
    expect(newestBackup(config)).toBe(path.join(elsewhere, kept[20]));
    expect((await sql`pragma fullfsync`.execute(server.db)).rows).toEqual([{fullfsync: 1n}]);
  },
);
