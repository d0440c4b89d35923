import fs from 'node:fs';
import path from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {createConsole, listen, onPostgres, startTestServer} from './harness';
import {serve} from './harness/desk';
import {pdfPages} from './harness/pdf';

const {wdm, dir, location, remove} = await createConsole();
const server = await startTestServer({location});
afterAll(() => server.close().then(remove));

async function json(...args: string[]) {
  const {stdout, stderr} = await wdm([...args, '--json']);
  expect(stderr).toBe('');
  return JSON.parse(stdout);
}
const signIn = (identifier: string, password: string) => server.anonymous.login({body: {identifier, password}});
const codeOf = async ({user}) => (await server.manager.getParty({params: {id: user.partyId}})).code;

test('a new company gets an account whose generated password signs in', async () => {
  await json('party', 'add', '--code', 'CAFE', '--kind', 'customer', '--name', 'Cà phê Lan');
  const add = ['user', 'add', '--username', 'Lan', '--name', 'Lan', '--role', 'customer', '--party', 'cafe'];
  const password = (await wdm([...add, '--language', 'vi'])).stdout.match(/Password: (\S+)/)[1];
  expect((await signIn('LAN', password)).user).toMatchObject({partyName: 'Cà phê Lan', locale: 'vi'});
  expect((await wdm(['user', 'list'])).stdout).toMatch(/lan .* customer .* Cà phê Lan \(CAFE\) .* active/);
  expect(await json('party', 'list', '--kind', 'customer')).toContainEqual(expect.objectContaining({code: 'CAFE'}));
  expect((await json('user', 'log', 'lan')).map(event => event.kind)).toEqual(['signed_in', 'created']);
});

test('an account that breaks a rule is refused with the reason, and nothing is stored', async () => {
  const before = await json('user', 'list');
  const cases: [string[], string, string?][] = [
    [['--role', 'customer'], 'needs a company'],
    [['--role', 'customer', '--party', await codeOf(server.supplier)], 'needs a customer company'],
    [['--role', 'driver', '--party', await codeOf(server.supplier)], 'takes no company'],
    [['--role', 'supplier', '--party', 'NOPE'], 'No company has the code NOPE'],
    [['--role', 'driver', '--email', server.driver.user.email.toUpperCase()], 'already uses'],
    [['--role', 'driver', '--username', 'a@b.test'], 'username: use up to 64'],
    [['--role', 'driver', '--password-stdin'], 'At least 10 characters', 'short\n'],
    [['--role', 'driver', '--password', 'in-the-arguments'], 'unknown option'],
  ];
  for (const [args, reason, input] of cases) {
    const run = await wdm(['user', 'add', '--username', 'new', '--name', 'New', ...args], {input});
    expect(run).toMatchObject({status: 1, stdout: '', stderr: expect.stringContaining(reason)});
  }
  expect(await json('user', 'list')).toEqual(before);
});

test.concurrent.for([
  ['disabling', name => ['disable', name]],
  ['a password reset', name => ['reset-password', name]],
  ['a change of role', name => ['set-role', name, 'driver']],
  ['a change of company', async name => ['link', name, await codeOf(server.customer)]],
  ['ending its sign-ins', name => ['sign-out', name]],
])("%s ends an account's token and closes its socket", async ([, command], {expect: check}) => {
  const customer = await server.addUser('customer');
  const {closed} = await listen(server.url, customer.token);
  await json('user', ...(await command(customer.user.username)));
  await check(customer.getMe()).rejects.toMatchObject({status: 401});
  check(await closed).toBe('io server disconnect');
});

test('disabling a driver names their open deliveries', async () => {
  const {manager, customer} = server;
  const driver = await server.addUser('driver');
  const {id: categoryId} = await manager.createCategory({body: {name: 'Goods'}});
  const product = await manager.createProduct({body: {sku: 'A', name: 'A', categoryId, unit: 'kg', salePrice: '1'}});
  const {id, code, lines, dueDate} = await customer.createOrder({body: {lines: [{productId: product.id, qty: '1'}]}});
  await manager.checkOrder({params: {id}, body: {lines: [{lineId: lines[0].id, qtyCounted: '1'}]}});
  await manager.assignOrder({params: {id}, body: {driverId: driver.user.id}});
  const {stdout} = await wdm(['user', 'disable', driver.user.username]);
  expect(stdout).toContain(`${code}  due ${dueDate}  ${customer.user.partyName}`);
});

test('enabling an account lets it sign in, and does not revive its old token', async () => {
  const driver = await server.addUser('driver');
  await json('user', 'disable', driver.user.email);
  await json('user', 'enable', driver.user.email);
  await expect(driver.getMe()).rejects.toMatchObject({status: 401});
  expect((await signIn(driver.user.username, driver.password)).user.active).toBe(true);
});

test('one sign-in can be ended while the others go on', async () => {
  const driver = await server.addUser('driver');
  await signIn(driver.user.username, driver.password);
  const [newest, oldest] = await json('user', 'sign-ins', driver.user.username);
  await json('user', 'sign-out', driver.user.username, '--id', newest.id);
  expect(await json('user', 'sign-ins', driver.user.username)).toEqual([oldest]);
});

test('unlocking, or a password piped in, ends the wait after wrong passwords', async () => {
  const {user, password} = await server.addUser('driver');
  const lockOut = async () => {
    await Promise.allSettled(Array.from({length: 5}, () => signIn(user.username, 'a wrong guess')));
    await expect(signIn(user.username, password)).rejects.toMatchObject({status: 429});
  };
  await lockOut();
  await json('user', 'unlock', user.username);
  expect((await signIn(user.username, password)).user).toEqual(user);

  await lockOut();
  const reset = await wdm(['user', 'reset-password', user.username, '--password-stdin'], {input: ' with spaces \r\n'});
  expect(reset.stdout).not.toContain('with spaces');
  expect((await signIn(user.username, ' with spaces ')).user).toEqual(user);
});

test("a name cannot steer the administrator's terminal", async () => {
  const {user} = await server.addUser('driver');
  await json('user', 'edit', user.username, '--name', 'Red\u001b[31m\rAlert');
  expect((await wdm(['user', 'list'])).stdout).toContain('Red [31m Alert');
});

test.skipIf(onPostgres)('the data folder and its files are readable by their owner only', async () => {
  const data = path.join(dir, 'new', 'data');
  await serve({env: {WDM_DATA_DIR: data}});
  expect(fs.statSync(data).mode & 0o777).toBe(0o700);
  expect(fs.statSync(path.join(data, 'wdm.sqlite')).mode & 0o777).toBe(0o600);
});

test('a sheet makes accounts whose cards sign in, all or none, and an email can be removed', async () => {
  const [sheet, cards] = ['people.csv', 'cards.pdf'].map(name => path.join(dir, name));
  const rows = [
    'Họ tên;Username;Role;Company;Email;Language',
    `Quán Đào;;;${await codeOf(server.customer)};;vi`,
    'Van two;van2;Driver;;Van2@example.test;',
  ];
  function importRows(...more: string[]) {
    fs.writeFileSync(sheet, [...rows, ...more].join('\n'));
    return wdm(['user', 'import', sheet, '--address', 'orders.example.test', '--cards', cards]);
  }
  expect(await importRows('Kiosk;;;NOPE;;')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Row 4, column Company'),
  });
  expect(fs.existsSync(cards)).toBe(false);

  expect((await importRows()).stdout).toContain('2 added');
  expect(fs.statSync(cards).mode & 0o077).toBe(0);
  const [page] = await pdfPages(fs.readFileSync(cards));
  expect(page).toMatch(/Quán Đào[^]*Mật khẩu[^]*Van two[^]*Password[^]*https:\/\/orders.example.test\/app\//);
  const [first, second] = page.match(/\w{4}-\w{4}-\w{4}-\w{4}/g);
  expect((await signIn(await codeOf(server.customer), first)).user).toMatchObject({role: 'customer', locale: 'vi'});

  expect((await importRows()).stdout).toContain('0 added, 0 updated, 2 unchanged');
  expect((await signIn('van2@example.test', second)).user).toMatchObject({role: 'driver'});
  expect(await json('user', 'edit', 'van2', '--email', '')).toMatchObject({email: null});
});
