import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import os from 'node:os';
import path from 'node:path';
import {generate} from 'selfsigned';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {readHttpConfig} from '../src/config';
import {listen, startTestServer} from './harness';
import {freePort} from './harness/postgresCluster';

const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'wdm-transport-'));
afterAll(() => fs.rmSync(dir, {recursive: true}));

const IP_ADDRESS = 7;
const {cert: ca, private: privateKey} = await generate([{name: 'commonName', value: 'test'}], {
  algorithm: 'sha256',
  extensions: [{name: 'subjectAltName', altNames: [{type: IP_ADDRESS, ip: '127.0.0.1'}]}],
});
fs.writeFileSync(path.join(dir, 'fullchain.pem'), ca);
fs.writeFileSync(path.join(dir, 'privkey.pem'), privateKey);

async function serve(env: Record<string, string> = {}) {
  const server = await startTestServer({env});
  onTestFinished(server.close);
  return server;
}

async function lastSignInAddress(server, forwardedFor: string) {
  await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: {'content-type': 'application/json', 'x-forwarded-for': forwardedFor},
    body: JSON.stringify({identifier: server.driver.user.username, password: server.driver.password}),
  });
  return (await server.db.selectFrom('sessions').select('address').orderBy('id', 'desc').executeTakeFirst()).address;
}

async function expectEncrypted(server, url: string) {
  const {token, user} = server.driver;

  const headers = {authorization: `Bearer ${token}`};
  const [response] = await once(https.get(`${url}/me`, {ca, headers}), 'response');
  expect(response.headers['strict-transport-security']).toContain('max-age=31536000');
  expect(JSON.parse((await response.toArray()).join(''))).toEqual(user);

  const {events} = await listen(url, token, {ca});
  server.runtime.publish({to: {userIds: [user.id]}, event: 'order.changed', payload: {orderId: 'A'}});
  await expect.poll(() => events).toEqual([{event: 'order.changed', payload: {orderId: 'A'}}]);
}

test('beyond loopback the server needs a certificate or a declared proxy', () => {
  for (const WDM_HOST of ['0.0.0.0', '::', '192.0.2.7', '127.0.0.1.example.test']) {
    expect(() => readHttpConfig({WDM_HOST})).toThrow('needs encryption');
    expect(readHttpConfig({WDM_HOST, WDM_TLS_PROXY: '192.0.2.0/24, ::1'}).tlsProxy).toEqual(['192.0.2.0/24', '::1']);
  }
  for (const WDM_HOST of ['localhost', '127.0.0.2', '::1']) expect(readHttpConfig({WDM_HOST}).host).toBe(WDM_HOST);
  expect(() => readHttpConfig({WDM_TLS_PROXY: 'true'})).toThrow('WDM_TLS_PROXY: expected IP addresses');
  expect(() => readHttpConfig({WDM_TLS_CERT: 'cert.pem'})).toThrow('both');
});

test('with a certificate, the API and the socket are encrypted and plain HTTP gets no answer', async () => {
  const server = await serve({
    WDM_TLS_CERT: path.join(dir, 'fullchain.pem'),
    WDM_TLS_KEY: path.join(dir, 'privkey.pem'),
  });
  await expectEncrypted(server, server.url);
  await expect(fetch(`${server.url.replace('https', 'http')}/health`)).rejects.toThrow('fetch failed');
});

test('a forwarded address is believed only from a declared proxy, and only the one that it added', async () => {
  expect(await lastSignInAddress(await serve(), '192.0.2.9')).toBe('127.0.0.1');
  expect(await lastSignInAddress(await serve({WDM_TLS_PROXY: '127.0.0.2'}), '192.0.2.9')).toBe('127.0.0.1');
  expect(await lastSignInAddress(await serve({WDM_TLS_PROXY: '127.0.0.1'}), '192.0.2.1, 192.0.2.9')).toBe('192.0.2.9');
});

// Other systems give loopback one address only.
test.runIf(process.platform === 'linux')('behind a proxy, nobody else can connect in plain HTTP', async () => {
  const {url} = await serve({WDM_TLS_PROXY: '127.0.0.2'});
  const statusFrom = async (localAddress: string) =>
    (await once(http.get(`${url}/health`, {localAddress}), 'response'))[0].resume().statusCode;
  expect(await statusFrom('127.0.0.2')).toBe(200);
  await expect(statusFrom('127.0.0.3')).rejects.toMatchObject({code: 'ECONNRESET'});
});

test('the web app is served with a policy that names no other host, and only from its own folder', async () => {
  const web = path.join(dir, 'web');
  const script = `index-${'a'.repeat(32)}.js`;
  fs.mkdirSync(web);
  fs.writeFileSync(path.join(web, 'index.html'), '<p>app</p>');
  fs.writeFileSync(path.join(web, script), '1');
  fs.writeFileSync(path.join(dir, 'private.txt'), 'private');
  const {url} = await serve({WDM_WEB_DIR: web});

  const page = await fetch(`${url}/app/orders/1`);
  expect(await page.text()).toBe('<p>app</p>');
  expect(page.headers.get('cache-control')).toContain('max-age=0');
  expect(page.headers.get('x-content-type-options')).toBe('nosniff');
  const policy = page.headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self';script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).not.toMatch(/\*|https?:/);

  expect((await fetch(`${url}/app/${script}`)).headers.get('cache-control')).toContain('immutable');
  expect((await fetch(`${url}/app/missing.js`)).status).toBe(404);
  for (const escape of ['..%2Fprivate.txt', '%2e%2e%5Cprivate.txt', '%00.txt', '%zz']) {
    expect([400, 404]).toContain((await fetch(`${url}/app/${escape}`)).status);
  }
});

test.runIf(process.env.CI ?? spawnSync('nginx', ['-v']).status === 0)(
  'the nginx recipe carries the API and the socket',
  async () => {
    const server = await serve({WDM_TLS_PROXY: '127.0.0.1'});
    const address = `127.0.0.1:${await freePort()}`;
    const recipe = fs
      .readFileSync(new URL('../../deploy/nginx.conf', import.meta.url), 'utf8')
      .replace('listen 443', `listen ${address}`)
      .replaceAll('/etc/ssl/wdm', dir)
      .replace('http://127.0.0.1:4000', server.url);
    const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
      .map(use => `${use}_temp_path ${use};`)
      .join('');
    fs.writeFileSync(
      path.join(dir, 'nginx.conf'),
      `daemon off; pid pid; events {} http { access_log off; ${scratch}\n${recipe} }`,
    );
    const nginx = spawn('nginx', ['-p', dir, '-c', 'nginx.conf', '-e', 'stderr'], {stdio: 'inherit'});
    onTestFinished(() => Promise.all([once(nginx, 'exit'), nginx.kill()]));
    await expect.poll(() => fs.existsSync(path.join(dir, 'pid')), {timeout: 10_000}).toBe(true);
    await expectEncrypted(server, `https://${address}`);
  },
);

test('every answer names the oldest app that need not update', async () => {
  const server = await serve({WDM_OLDEST_APP: '1.10.0'});
  expect((await fetch(`${server.url}/health`)).headers.get('wdm-oldest-app')).toBe('1.10.0');
  expect(() => readHttpConfig({WDM_OLDEST_APP: '1.10'})).toThrow('WDM_OLDEST_APP: expected a version');
});
