import {sql} from 'kysely';
import {execFileSync, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import {setTimeout as pause} from 'node:timers/promises';
import {expect, onTestFinished, test, vi} from 'vitest';
import {onPostgres} from './harness';
import {createConsole} from './harness/console';
import {emptyDesk, serve} from './harness/desk';
import {startPostgres} from './harness/postgresCluster';
import {serverProcess} from './harness/serverProcess';
import {at, shopOf} from './harness/shop';
import {listen} from './harness/socket';
import {startTestServer} from './harness/testServer';
import {startTraffic, storedBusiness} from './harness/traffic';

const KILLS = Number(process.env.KILLS ?? 6);
const PATIENTLY = {timeout: 30_000, interval: 10};

async function underLoad(desk) {
  const business = await storedBusiness(desk);
  const server = await serverProcess(business.env);
  onTestFinished(() => server.stop().then(business.remove));
  const traffic = startTraffic(business, server.url);
  const moreOf = figure => {
    const before = traffic.tally[figure];
    return vi.waitUntil(() => traffic.tally[figure] > before, PATIENTLY);
  };
  async function expectWholeBooks() {
    await moreOf('delivered');
    const {books, promised} = await traffic.finish();
    expect(books).toEqual(promised);
    expect(traffic.tally.retries).toBeGreaterThan(0);
    expect(await business.wdm(['audit'])).toMatchObject({status: 0});
  }
  await moreOf('delivered');
  return {server, business, moreOf, expectWholeBooks};
}

test(`${KILLS} kills under load lose and double nothing`, {timeout: 60_000 + KILLS * 10_000}, async () => {
  const {server, moreOf, expectWholeBooks} = await underLoad();
  for (let kill = 0; kill < KILLS; kill++) {
    await pause((kill * 37) % 90);
    await server.stop('SIGKILL');
    await server.start();
    await moreOf('delivered');
  }
  await expectWholeBooks();
});

test('a stop signal under load ends the server cleanly', async () => {
  const {server, expectWholeBooks} = await underLoad();
  expect(await server.stop()).toBe(0);
  await server.start();
  await expectWholeBooks();
});

test.runIf(!onPostgres)('a stalled upload does not keep a stopped server alive', async () => {
  const server = await serve(await emptyDesk());
  const headers = {'content-type': 'application/json', 'content-length': 100, expect: '100-continue'};
  const upload = http.request(`${server.url}/auth/login`, {method: 'POST', headers});
  await once(upload, 'continue');
  upload.write('{');
  const [[error], exitCode] = await Promise.all([once(upload, 'error'), server.stop()]);
  expect([error.code, exitCode]).toEqual(['ECONNRESET', 0]);
});

test.runIf(onPostgres)('the server outlives a crash of PostgreSQL', async () => {
  const cluster = await startPostgres({durable: true});
  onTestFinished(cluster.remove);
  const {moreOf, expectWholeBooks} = await underLoad(await createConsole({kind: 'postgres', url: cluster.url}));
  cluster.crash();
  await moreOf('retries');
  cluster.start();
  await expectWholeBooks();
});

test.runIf(!onPostgres)('a full disk refuses writes, still serves reads, and recovers by itself', async ({skip}) => {
  const desk = await createConsole();
  skip(
    spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=24m', 'tmpfs', desk.dir]).status !== 0,
    'mounting a small disk needs root on Linux',
  );
  const remove = () => {
    execFileSync('umount', [desk.dir]);
    desk.remove();
  };
  const {server, business, moreOf, expectWholeBooks} = await underLoad({...desk, remove});
  const filler = path.join(desk.dir, 'filler');
  expect(() => fs.writeFileSync(filler, Buffer.alloc(24 * 2 ** 20))).toThrow('ENOSPC');
  await moreOf('retries');
  expect((await server.as(business.manager.token).listOrders()).items.length).toBeGreaterThan(0);
  await vi.waitUntil(() => server.output().includes('disk is full'), PATIENTLY);
  fs.rmSync(filler);
  await expectWholeBooks();
});

test.runIf(onPostgres)('two servers give one result for a raced order, and events reach users on either', async () => {
  const desk = await createConsole();
  const first = await startTestServer({location: desk.location});
  const second = await serverProcess(desk.env);
  onTestFinished(() => Promise.all([first.close(), second.stop()]).then(desk.remove));
  const shop = await shopOf(first);
  const rice = await shop.product();
  const {events, socket} = await listen(second.url, first.supplier.token);
  onTestFinished(() => void socket.close());

  for (let round = 1; round <= 10; round++) {
    const order = await shop.order(first.supplier, [[rice, '5', '2']]);
    const check = {...at(order), body: {lines: [{lineId: order.lines[0].id, qtyCounted: '5'}]}};
    const results = await Promise.allSettled([
      first.manager.checkOrder(check),
      second.as(first.manager.token).checkOrder(check),
    ]);
    expect(results.map(result => result.reason?.code ?? 'done').sort()).toEqual(['done', 'order_changed']);
  }
  expect([await shop.stock(rice), await shop.audit()]).toEqual(['50', []]);
  const statuses = () => events.filter(({event}) => event === 'order.status_changed');
  await vi.waitFor(() => expect(statuses()).toHaveLength(20), PATIENTLY);
});

test.runIf(onPostgres)('servers pass on events of any size, however often they lose their connections', async () => {
  const desk = await emptyDesk();
  const first = await startTestServer({location: desk.location, env: {WDM_LOG_LEVEL: 'silent'}});
  onTestFinished(first.close);
  const {events, socket} = await listen((await serve(desk)).url, first.manager.token);
  onTestFinished(() => void socket.close());
  const listeners = async column => {
    const found = sql`select ${column} from pg_stat_activity where datname = current_database() and query like 'LISTEN%'`;
    return (await found.execute(first.db)).rows.length;
  };

  // More often than the relay has connections to lose.
  for (let losses = 0; ; losses++) {
    await vi.waitUntil(async () => (await listeners(sql`pid`)) === 2, {...PATIENTLY, interval: 100});
    if (losses === 5) break;
    await listeners(sql`pg_terminate_backend(pid, 5000)`);
  }
  const large = {event: 'order.changed', payload: {orderId: 'x'.repeat(9000)}};
  first.runtime.publish({to: {managers: true}, ...large});
  await vi.waitFor(() => expect(events).toEqual([large]), PATIENTLY);
  const {pool} = first.runtime.store;
  await vi.waitFor(() => expect(pool.idleCount).toBe(pool.totalCount));
});
