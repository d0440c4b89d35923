import {afterAll, afterEach, describe, expect, test} from 'vitest';
import {createApi, startTestServer, type TestUser} from './harness';

const START = Date.parse('2027-03-01T08:00:00Z');
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

// Behind a declared proxy, a test can say which address a request came from.
const server = await startTestServer({now: new Date(START), env: {WDM_TLS_PROXY: '127.0.0.1'}});
afterAll(server.close);
afterEach(() => server.setClock(new Date(START)));

async function signIn(address: string, body: object) {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: {'content-type': 'application/json', 'x-forwarded-for': address},
    body: JSON.stringify(body),
  });
  return {status: response.status, retryAfter: response.headers.get('retry-after'), ...(await response.json())};
}
const right = ({user, password}: TestUser) => ({identifier: user.username, password});
const wrong = ({user}: TestUser) => ({identifier: user.username, password: 'a wrong guess'});
const times = <T>(count: number, job: (index: number) => Promise<T>) =>
  Promise.all(Array.from({length: count}, (_, index) => job(index)));
const newSession = async (account: TestUser) =>
  createApi(server.url, (await signIn('192.0.2.1', right(account))).accessToken);

describe('signing in', () => {
  test('takes a username or an email in any letter case, and names the company', async () => {
    const {user, password} = server.customer;
    for (const identifier of [user.username.toUpperCase(), ` ${user.email.toUpperCase()} `]) {
      expect((await server.anonymous.login({body: {identifier, password}})).user).toEqual(user);
    }
    expect(user).toMatchObject({role: 'customer', active: true, partyName: expect.stringContaining('company')});
  });

  test('an unknown account answers as a wrong password does, before and after the wait begins', async () => {
    const driver = await server.addUser('driver');
    for (let attempt = 1; attempt <= 6; attempt++) {
      const known = await signIn('192.0.2.2', wrong(driver));
      expect(await signIn('192.0.2.2', {...wrong(driver), identifier: 'nobody'})).toEqual(known);
      expect(known).toMatchObject(attempt <= 5 ? {status: 401, message: 'wrong credentials'} : {status: 429});
    }
  });

  test('"account disabled" shows only after the right password', async () => {
    const driver = await server.addUser('driver');
    await server.db.updateTable('users').set({disabledAt: '2027-01-01'}).where('id', '=', driver.user.id).execute();
    expect(await signIn('192.0.2.3', wrong(driver))).toMatchObject({status: 401, message: 'wrong credentials'});
    expect(await signIn('192.0.2.3', right(driver))).toMatchObject({status: 403, message: 'account disabled'});
  });

  test('no password, token or device key is stored, even one typed into the name field', async () => {
    const {password} = server.driver;
    const {accessToken, deviceKey} = await signIn('192.0.2.4', right(server.driver));
    await signIn('192.0.2.4', {identifier: password, password: 'swapped'});
    const tables = ['users', 'sessions', 'known_devices', 'sign_in_failures', 'account_events', 'idempotency_keys'];
    const rows = await Promise.all(tables.map(table => server.db.selectFrom(table).selectAll().execute()));
    const stored = rows.flat().flatMap(Object.values).join('\n');
    for (const secret of [password, accessToken, deviceKey]) expect(stored).not.toContain(secret);
    expect(stored).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  });
});

describe('a sign-in', () => {
  test('lasts while it is used, and ends after 30 idle days', async () => {
    const session = await newSession(server.driver);
    for (const days of [29, 58]) {
      server.setClock(new Date(START + days * DAY));
      expect(await session.getMe()).toMatchObject({role: 'driver'});
    }
    server.setClock(new Date(START + 88 * DAY));
    await expect(session.getMe()).rejects.toMatchObject({status: 401});
  });

  test('ends at sign-out, on that device only', async () => {
    const session = await newSession(server.driver);
    await session.logout();
    await expect(session.getMe()).rejects.toMatchObject({status: 401});
    expect(await server.driver.getMe()).toMatchObject({role: 'driver'});
  });

  test('ends on the other devices when the password changes', async () => {
    const driver = await server.addUser('driver');
    const otherDevice = await newSession(driver);
    const newPassword = 'mật khẩu mới rất dài';
    await driver.changePassword({body: {currentPassword: driver.password, newPassword}});
    await expect(otherDevice.getMe()).rejects.toMatchObject({status: 401});
    expect(await driver.getMe()).toMatchObject({active: true});
    expect(await signIn('192.0.2.5', right(driver))).toMatchObject({status: 401});
    const decomposed = {...right(driver), password: newPassword.normalize('NFD')};
    expect(await signIn('192.0.2.5', decomposed)).toMatchObject({status: 200});
  });

  test('cannot change the password without the current one, nor guess it', async () => {
    const driver = await server.addUser('driver');
    const change = (currentPassword: string, newPassword = 'long enough to pass') =>
      driver.changePassword({body: {currentPassword, newPassword}});
    await expect(change(driver.password, 'short')).rejects.toMatchObject({fields: {newPassword: 'password_too_short'}});
    await times(5, () => expect(change('a wrong guess')).rejects.toMatchObject({status: 400, code: 'wrong_password'}));
    await expect(change(driver.password)).rejects.toMatchObject({status: 429});
  });
});

describe('guessing', () => {
  test('waits a minute after five wrong passwords, and longer after each further one', async () => {
    const driver = await server.addUser('driver');
    await times(5, () => signIn('198.51.100.1', wrong(driver)));
    expect(await signIn('198.51.100.1', right(driver))).toMatchObject({status: 429, retryAfter: '60'});
    server.setClock(new Date(START + MINUTE));
    expect(await signIn('198.51.100.1', wrong(driver))).toMatchObject({status: 401});
    expect(await signIn('198.51.100.1', right(driver))).toMatchObject({status: 429, params: {minutes: 2}});
    server.setClock(new Date(START + 3 * MINUTE));
    expect(await signIn('198.51.100.1', right(driver))).toMatchObject({status: 200});
  });

  test('gains nothing by sending many guesses at once, or from one IPv6 network', async () => {
    const driver = await server.addUser('driver');
    const answers = await times(12, index => signIn(`2001:db8::${index + 1}`, wrong(driver)));
    expect(answers.filter(answer => answer.status === 401)).toHaveLength(5);
  });

  test('from many addresses gets one try each, and does not lock the driver out', async () => {
    const driver = await server.addUser('driver');
    await times(20, index => signIn(`203.0.113.${index + 1}`, wrong(driver)));
    expect(await signIn('203.0.113.1', wrong(driver))).toMatchObject({status: 429});
    expect(await signIn('198.51.100.2', right(driver))).toMatchObject({status: 200});
    expect(await driver.getMe()).toMatchObject({active: true});
  });

  test("on the driver's own network does not lock out the driver's phone", async () => {
    const driver = await server.addUser('driver');
    const {deviceKey} = await signIn('198.51.100.3', right(driver));
    const {deviceKey: colleaguesKey} = await signIn('198.51.100.3', right(server.manager));
    await times(5, () => signIn('198.51.100.3', wrong(driver)));
    expect(await signIn('198.51.100.3', {...right(driver), deviceKey: colleaguesKey})).toMatchObject({status: 429});
    expect(await signIn('198.51.100.3', {...right(driver), deviceKey})).toMatchObject({status: 200, deviceKey});
  });

  test('across many names makes the address wait, while any number of right passwords do not', async () => {
    const staff = await times(55, () => signIn('198.51.100.4', right(server.manager)));
    expect(staff.filter(answer => answer.status !== 200)).toEqual([]);
    await times(50, index => signIn('198.51.100.4', {identifier: `name${index}`, password: 'a common password'}));
    expect(await signIn('198.51.100.4', {identifier: 'another', password: 'x'})).toMatchObject({status: 429});
  });
});
