import {DomainError, okResponse, route} from '@wdm/domain';
import {afterAll, describe, expect, onTestFinished, test} from 'vitest';
import {z} from 'zod';
import {readHttpConfig} from '../src/config';
import {createApp} from '../src/http/createApp';
import {serveRoute} from '../src/http/serveRoute';
import {send, startTestServer} from './harness';

const server = await startTestServer();
const {manager} = server;

// A route of the test's own, which writes a row and then ends as its body asks.
const probe = route({
  method: 'POST',
  path: '/probe',
  roles: ['manager', 'driver'],
  summary: 'Write one row',
  multipart: true,
  body: z.object({name: z.string(), end: z.enum(['ok', 'throw', 'refuse']).default('ok'), n: z.number().optional()}),
  response: okResponse,
});
const published = [];
const runtime = {...server.runtime, publish: event => published.push(event)};
const app = await createApp(runtime, readHttpConfig({WDM_LOG_LEVEL: 'error'}));
let runs = 0;
serveRoute(app, runtime, probe, async (ctx, {body, image}) => {
  await ctx.db
    .insertInto('serials')
    .values({name: `${body.name}:${++runs}`, value: 0n})
    .execute();
  ctx.emit({to: {managers: true}, event: 'order.changed', payload: {orderId: body.name}});
  if (body.end === 'throw') throw new DomainError('order_changed');
  return body.end === 'refuse' ? new DomainError('order_changed') : {run: runs, body, imageBytes: image?.length};
});
const probeUrl = await app.listen({host: '127.0.0.1', port: 0});
afterAll(() => app.close().then(server.close));

async function post(parts: object, as = manager) {
  const response = await send(probeUrl, as.token, probe, parts);
  return {status: response.status, ...(await response.json())};
}
const rowsOf = async (name: string) =>
  (await server.db.selectFrom('serials').select('name').where('name', 'like', `${name}:%`).execute()).length;
const eventsOf = (name: string) => published.filter(({payload}) => payload.orderId === name).length;

describe('an idempotency key', () => {
  test('runs a write once, however many copies arrive together, and gives each the first answer', async () => {
    const parts = {body: {name: 'once'}, image: Buffer.from('ink'), idempotencyKey: 'once'};
    const answers = await Promise.all(Array.from({length: 8}, () => post(parts)));
    expect(answers).toEqual(Array(8).fill({...answers[0], status: 200}));
    expect([await rowsOf('once'), eventsOf('once')]).toEqual([1, 1]);
  });

  test('compares a multipart body by its parts, in any order, file included', async () => {
    const parts = {body: {name: 'parts', n: 1}, image: Buffer.from('ink'), idempotencyKey: 'parts'};
    const first = await post(parts);
    expect(await post({...parts, body: {n: 1, name: 'parts'}})).toEqual(first);
    for (const other of [{body: {name: 'parts', n: 2}}, {image: Buffer.from('other ink')}]) {
      expect(await post({...parts, ...other})).toMatchObject({status: 409, code: 'idempotency_mismatch'});
    }
  });

  test('belongs to one user', async () => {
    const parts = {body: {name: 'shared'}, idempotencyKey: 'shared'};
    await post(parts);
    await post(parts, server.driver);
    expect(await rowsOf('shared')).toBe(2);
  });

  test.for([
    ['throw', 0],
    ['refuse', 1],
  ])('is not used up by a refusal (%s), whose events are sent only if it commits', async ([end, kept]) => {
    expect(await post({body: {name: end, end}, idempotencyKey: end})).toMatchObject({status: 409});
    expect([await rowsOf(end), eventsOf(end)]).toEqual([kept, kept]);
    expect(await post({body: {name: end}, idempotencyKey: end})).toMatchObject({status: 200});
  });
});

describe('bad input gets a clear refusal', () => {
  const raw = async (url: string, method: string, type: string, body: string) => {
    const headers = {authorization: `Bearer ${manager.token}`, 'content-type': type};
    const response = await fetch(url, {method, headers, body});
    return [response.status, (await response.json()).code];
  };

  test.for([
    ['broken JSON', 'application/json', '{"name":', [400, 'invalid_input']],
    ['a prototype key', 'application/json', '{"__proto__": {}}', [400, 'invalid_input']],
    ['a NUL in text', 'application/json', '{"name": "a\\u0000"}', [400, 'invalid_input']],
    ['a form', 'application/x-www-form-urlencoded', 'name=x', [400, 'invalid_input']],
    ['multipart', 'multipart/form-data; boundary=x', '--x--', [400, 'invalid_input']],
    ['over 1 MB', 'application/json', JSON.stringify({name: 'x'.repeat(1_100_000)}), [413, 'too_large']],
    ['nothing, which is no fault', 'application/json', '', [200, undefined]],
  ])('as a JSON body: %s', async ([, type, body, expected]) => {
    expect(await raw(`${server.url}/settings`, 'PUT', type, body)).toEqual(expected);
  });

  test.for([
    ['JSON', 'application/json', '{"name": "x"}'],
    ['no boundary', 'multipart/form-data', 'x'],
    [
      'a field cut short',
      'multipart/form-data; boundary=x',
      '--x\r\ncontent-disposition: form-data; name="name"\r\n\r\na',
    ],
    [
      'a file cut short',
      'multipart/form-data; boundary=x',
      '--x\r\ncontent-disposition: form-data; name="image"; filename="a"\r\n\r\na',
    ],
  ])('as a multipart body: %s', async ([, type, body]) => {
    expect(await raw(`${probeUrl}/probe`, 'POST', type, body)).toEqual([400, 'invalid_input']);
  });

  test('an oversized part names the limit, and a field that is not JSON names itself', async () => {
    const tooLarge = {status: 413, message: 'Too large: the limit is 1 MB'};
    expect(await post({body: {name: 'big'}, image: Buffer.alloc(1_100_000)})).toMatchObject(tooLarge);
    expect(await post({body: {name: 'x'.repeat(1_100_000)}})).toMatchObject(tooLarge);
    expect(await post({body: {name: 'a', n: '{'}})).toMatchObject({status: 400, message: 'Invalid input: n: not JSON'});
  });

  test('multipart text that looks like JSON stays text', async () => {
    expect(await post({body: {name: '123', n: 4}})).toMatchObject({body: {name: '123', n: 4}});
  });

  test('each wrong field is named', async () => {
    await expect(manager.updateSettings({body: {timeZone: 'Mars/Base', deliveryDays: []}})).rejects.toMatchObject({
      status: 400,
      fields: {timeZone: 'not_a_time_zone', deliveryDays: 'no_delivery_days'},
    });
  });
});

test('a route that declares no roles stops the server from starting', async () => {
  const unstarted = await createApp(server.runtime, readHttpConfig({}));
  expect(() => unstarted.get('/forgotten', () => 'open')).toThrow('GET /forgotten declares no roles');
});

test('the rate limit holds one user back, and not a colleague at the same address', async () => {
  const limited = await startTestServer({env: {WDM_RATE_LIMIT: '3'}});
  onTestFinished(limited.close);
  for (let request = 0; request < 3; request++) await limited.driver.getMe();
  await expect(limited.driver.getMe()).rejects.toMatchObject({status: 429, code: 'too_fast'});
  expect(await limited.customer.getMe()).toMatchObject({role: 'customer'});
});

test('a read is gzipped, and is not sent again to a client that holds it, until it changes', async () => {
  const read = (etag = '', token = manager.token) =>
    fetch(`${server.url}/parties?kind=customer`, {headers: {authorization: `Bearer ${token}`, 'if-none-match': etag}});
  await server.addUser('customer');
  const first = await read();
  const etag = first.headers.get('etag')!;
  expect(first.headers.get('content-encoding')).toBe('gzip');
  const again = await read(etag);
  expect([again.status, await again.text()]).toEqual([304, '']);
  expect((await read(etag, server.driver.token)).status).toBe(403);

  await server.addUser('customer');
  expect((await (await read(etag)).json()).items).toHaveLength((await first.json()).items.length + 1);
});
