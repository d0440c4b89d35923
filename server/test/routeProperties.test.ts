import {routes} from '@wdm/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {jsonSchemaOf, openApi} from '../src/http/openApi';
import {send} from './harness';
import {at, signaturePng} from './harness/shop';
import {MORNING, shopTest} from './harness/shopTest';

const RUNS = Number(process.env.RUNS ?? 12);

const NUMBERS = ['1', '2', '0.5', '0', '-1', '0.0001', '999999999.999', '999999999999.9999', '1e9'];
const DAYS = ['2027-01-05', '2027-01-06', '2000-01-01', '2199-12-31', '2027-02-30'];
const TIMES = [MORNING, '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'];
const ODD_TEXT = [
  '',
  ' ',
  '%_\\!',
  "'; --",
  '\0',
  '\ud800',
  'Tủ điện',
  'ﷺ'.repeat(190),
  'x'.repeat(5000),
  '_',
  '{{code}}',
  '__proto__',
];
const oddText = fc.oneof(fc.constantFrom(...ODD_TEXT), fc.string({unit: 'binary'}));

function textFor(name, schema, idsFor) {
  if (/^id$|Id$/.test(name)) return idsFor(name);
  if (schema.format === 'date-time') return fc.constantFrom(...TIMES);
  if (/date|^from$|^to$|From$/i.test(name)) return fc.constantFrom(...DAYS);
  if (/qty|price|amount|limit|level|stock/i.test(name)) return fc.constantFrom(...NUMBERS);
  return fc.oneof(oddText, fc.stringMatching(/^[A-Z]{3,8}$/));
}

/** Mostly what the schema describes, so that requests reach the use case, and now and then anything at all. */
function valuesOf(schema, idsFor, name = '') {
  const of = (part, partName = name) => valuesOf(part, idsFor, partName);
  const described = () => {
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.anyOf) return fc.oneof(...schema.anyOf.map(part => of(part)));
    if (schema.type === 'string') return textFor(name, schema, idsFor);
    if (schema.type === 'boolean') return fc.boolean();
    if (schema.type === 'integer' || schema.type === 'number') return fc.constantFrom(1, 2, 7, 0, -1, 0.5, 2 ** 53 - 1);
    if (schema.type === 'array') return fc.array(of(schema.items), {minLength: 1, maxLength: 2});
    if (!schema.properties) return fc.constant(null);
    const fields = Object.entries(schema.properties).map(([key, part]) => [key, of(part, key)]);
    return fc.record(Object.fromEntries(fields), {requiredKeys: schema.required ?? []});
  };
  return name === ''
    ? described()
    : fc.oneof({arbitrary: described(), weight: 20}, {arbitrary: fc.jsonValue({maxDepth: 1}), weight: 1});
}

async function fillBusiness(server, shop) {
  const rice = await shop.product('5', '100');
  const sale = fields => shop.order(server.customer, [[rice, '10']], fields);
  const delivered = await shop.deliver(await sale(), ['8']);
  await server.manager.createReturn({
    ...at(delivered),
    body: {lines: [{lineId: delivered.lines[0].id, qty: '1', reason: 'Torn'}]},
  });
  await shop.sign(delivered).catch(() => 'kept for review');
  await Promise.all([
    sale({draft: true}),
    sale(),
    sale().then(shop.dispatch),
    shop.order(server.supplier, [[rice, '5', '2']]),
  ]);
  await server.manager.recordPayment({body: {partyId: server.customer.user.partyId, amount: '1'}});
  await server.supplier.createPriceListItem({body: {productId: rice.id, unitPrice: '2', effectiveFrom: '2027-01-01'}});
  await server.manager.startStocktake({body: {}});
  await server.manager.createProductionOrder({
    body: {productId: rice.id, plannedQty: '5', dueDate: '2027-01-09', managerName: 'Shift lead'},
  });
}

const TABLES = {
  product: 'products',
  categor: 'categories',
  part: 'parties',
  supplier: 'parties',
  driver: 'users',
  line: 'order_lines',
  outstanding: 'outstanding',
  submissions: 'submissions',
  'van-items': 'van_items',
  signatures: 'signatures',
  documents: 'documents',
  payments: 'credits',
  'price-list': 'price_list_items',
  'production-orders': 'production_orders',
  notifications: 'notifications',
  stocktakes: 'stocktakes',
};

shopTest(
  'no request to any route causes a server error or breaks the books',
  {timeout: 600_000},
  async ({server, shop}) => {
    await fillBusiness(server, shop);
    const ids = {};
    for (const table of ['orders', ...Object.values(TABLES)]) {
      ids[table] = (await server.db.selectFrom(table).select('id').orderBy('id').execute()).map(row => row.id);
    }
    const idsLike = word =>
      fc.constantFrom(...ids[Object.entries(TABLES).findLast(([start]) => word.startsWith(start))?.[1] ?? 'orders']);
    let successes = 0;

    for (const [name, route] of Object.entries(routes)) {
      const idsFor = field => idsLike(field === 'id' ? route.path.slice(1) : field);
      const part = schema => (schema ? valuesOf(jsonSchemaOf(schema), idsFor) : fc.constant(undefined));
      const roles = route.roles === 'anyone' ? ['manager'] : route.roles;
      // These would end the sign-in that the other routes need.
      const userFor = role => (/^\/auth|password/.test(route.path) ? server.addUser(role) : server[role]);
      const requests = fc.record({params: part(route.params), query: part(route.query), body: part(route.body)});
      await fc.assert(
        fc.asyncProperty(fc.constantFrom(...roles), requests, async (role, request) => {
          const response = await send(server.url, (await userFor(role)).token, route, {
            ...request,
            image: signaturePng(),
          });
          expect(response.status, `${name}: ${await response.text()}`).toBeLessThan(500);
          if (response.ok) successes++;
        }),
        {seed: 2027, numRuns: RUNS, endOnFailure: true},
      );
    }
    expect(successes).toBeGreaterThan((Object.keys(routes).length * RUNS) / 5);
  },
);

test('the OpenAPI reference has every route once, with its fields', () => {
  const {paths} = openApi('0');
  const operations = Object.values(paths).flatMap(methods => Object.values(methods).map(each => each.operationId));
  expect(operations.sort()).toEqual(Object.keys(routes).sort());
  expect(paths['/orders/{id}/signature'].post.requestBody.content['multipart/form-data'].schema.required).toEqual([
    'signerName',
    'signedAt',
    'lines',
    'image',
  ]);
});
