import {ROLES, routes} from '@wdm/domain';
import {afterAll, describe, expect, test} from 'vitest';
import {handlers} from '../../src/http/handlers';
import {listen, send, startTestServer} from '../harness';
import {shopOf, signaturePng} from '../harness/shop';
import {addPeople, makeHistory, SECRETS, SUPPLIER_PRICE} from './history';

// Two sets of people with the same kinds of records. Every request here is generated from the route table.
const server = await startTestServer();
afterAll(server.close);
const product = await (await shopOf(server)).product('5', `${SECRETS.stock}500`);
await server.manager.updateProduct({params: {id: product.id}, body: {openingCost: SECRETS.cost}});
const [owners, strangers] = [await addPeople(server), await addPeople(server)];
const OUTSIDERS = ['customer', 'supplier', 'driver'] as const;

const strangersHistory = await makeHistory(server, strangers, product.id, SECRETS.otherSupplierPrice);
const listenTo = async people =>
  Object.fromEntries(
    await Promise.all(OUTSIDERS.map(async role => [role, await listen(server.url, people[role].token)])),
  );
const sockets = {owners: await listenTo(owners), strangers: await listenTo(strangers)};
const history = await makeHistory(server, owners, product.id, SUPPLIER_PRICE);

const allRoutes = Object.entries(routes).map(([name, route]) => ({name, ...route}));
const guarded = allRoutes.filter(route => route.roles !== 'anyone');
const routesOf = role => guarded.filter(route => route.roles.includes(role));

/** What identifies these people and their records. */
const tracesOf = (people, {ids}) => [
  ...ids,
  ...Object.values(people).flatMap(({user}) => [user.id, user.partyId, user.partyName].filter(Boolean)),
];

// One body that every route open to outsiders accepts, so that a refusal is never about its form.
const body = {
  lines: [{productId: product.id, lineId: history.lineId, qty: '1', qtyDelivered: '1', reason: 'damaged'}],
  reason: 'Closed',
  amount: '1',
  method: 'cash',
  signerName: 'Lan',
  signedAt: new Date().toISOString(),
};

async function call(person, route, parts = {}) {
  const withBody = route.body ? {body, image: signaturePng()} : {};
  const response = await send(server.url, person?.token ?? null, route, {...withBody, ...parts});
  return {route: route.name, status: response.status, text: await response.text()};
}

const withEachId = (person, route, ids) => Promise.all(ids.map(id => call(person, route, {params: {id}})));

const ALL_TIME = {from: '2000-01-01', to: '2100-01-01'};

/** Every answer that reading can get this person: each list, bare and filtered by each id, and each record. */
async function readEverything(person, ids) {
  const answers = [];
  for (const route of routesOf(person.user.role).filter(({method}) => method === 'GET')) {
    const filters = Object.keys(route.query?.shape ?? {}).filter(key => /Id$|^cursor$/.test(key));
    const queries = [{}, {delivered: 'true'}, ...filters.flatMap(key => ids.map(id => ({[key]: id})))];
    const asked = route.params
      ? ids.map(id => ({params: {id}}))
      : queries.map(query => ({query: {...ALL_TIME, ...query}}));
    answers.push(...(await Promise.all(asked.map(parts => call(person, route, parts)))));
  }
  expect(answers.filter(({status}) => status >= 500)).toEqual([]);
  return answers.filter(({status, text}) => status === 200 && !text.startsWith('%PDF'));
}

const containing = (answers, needles) =>
  answers.flatMap(({route, text}) =>
    needles.filter(needle => text.includes(needle)).map(needle => `${route}: ${needle}`),
  );

describe('roles', () => {
  test('every route is served, and only signing in and the health check need no account', () => {
    expect(Object.keys(handlers).sort()).toEqual(Object.keys(routes).sort());
    expect(allRoutes.filter(route => route.roles === 'anyone').map(route => route.name)).toEqual(['health', 'login']);
  });

  test('a route is opened to someone outside the warehouse only on purpose', () => {
    const forAll = ({roles}) => roles.length === ROLES.length;
    const names = list =>
      list
        .map(route => route.name)
        .sort()
        .join(' ');
    const own = OUTSIDERS.map(role => [role, names(routesOf(role).filter(route => !forAll(route)))]);
    expect({all: names(guarded.filter(forAll)), ...Object.fromEntries(own)}).toMatchInlineSnapshot(`
      {
        "all": "changePassword closeKey countUnreadNotifications getDocumentPdf getMe getOrder getSettings listDocuments listNotifications listOrders logout readAllNotifications readNotification updateMe",
        "customer": "cancelOrder createOrder editDraft getDebt getSignatureImage getStatement getStatementPdf listCatalogue listCategories listInvoices listPayments placeDraft",
        "driver": "acceptDelivery createReturn getSignatureImage keepUnbookedWork listDeliveries listDeliveryChanges recordAttempt signDelivery startDelivery takePayment",
        "supplier": "acknowledgeOrder createPriceListItem deletePriceListItem getPriceListItem listPriceList listPriceListProducts updatePriceListItem",
      }
    `);
  });

  test('every route refuses a missing or made-up token, and each role that it does not name', async () => {
    for (const route of guarded) {
      const wrongRoles = ROLES.filter(role => !route.roles.includes(role)).map(role => server[role]);
      const answers = await Promise.all([null, {token: 'made-up'}, ...wrongRoles].map(person => call(person, route)));
      expect(
        answers.map(({status}) => status),
        route.name,
      ).toEqual([401, 401, ...wrongRoles.map(() => 403)]);
    }
  });
});

describe.for(OUTSIDERS)('a %s', role => {
  const [owner, stranger] = [owners[role], strangers[role]];
  const byId = routesOf(role).filter(route => route.params);

  test("is told that other people's records do not exist, on every route", async () => {
    for (const route of byId) {
      const [missing, ...answers] = await withEachId(stranger, route, ['no-such-id', ...history.ids]);
      expect(missing.status, route.name).toBe(404);
      expect(answers).toEqual(answers.map(() => missing));
    }
  });

  test('finds no trace of other people in any list, whatever the filter', async () => {
    const traces = tracesOf(owners, history);
    expect(containing(await readEverything(stranger, traces), traces)).toEqual([]);
  });

  test('reads their own records without the fields that are for the warehouse', async () => {
    const answers = await readEverything(owner, history.ids);
    const drafts = role === 'customer' ? history.managersDrafts : [...history.managersDrafts, history.ownDraft];
    const fields = 'stockOnHand stockAvailable lowStockLevel creditLimit overCreditLimit lat passwordHash'.split(' ');
    const otherSide = role === 'supplier' ? owners.customer : owners.supplier;
    const hidden = [
      ...Object.values(SECRETS),
      ...fields.map(field => `"${field}"`),
      ...drafts.map(draft => draft.id),
      ...(role === 'supplier' ? [] : [SUPPLIER_PRICE, '"qrToken"']),
      otherSide.user.partyId,
      otherSide.user.partyName,
      ...tracesOf(strangers, strangersHistory),
    ];
    expect(containing(answers, [owner.user.id])).not.toEqual([]);
    expect(containing(answers, hidden)).toEqual([]);
    expect(await server.manager.getProduct({params: {id: product.id}})).toMatchObject({unitCost: SECRETS.cost});
    expect(answers.filter(({text}) => /"\w*(cost|margin)\w*":/i.test(text))).toEqual([]);
  });

  test('hears on the socket of their own orders, and of nothing else', async () => {
    const heard = [sockets.owners[role].events, sockets.strangers[role].events];
    // Events arrive in order, so once this one is here, all earlier ones are.
    const last = {event: 'order.changed', payload: {orderId: 'last'}};
    server.runtime.publish({to: {userIds: [owner.user.id, stranger.user.id]}, ...last});
    await expect.poll(() => heard.map(events => events.at(-1))).toEqual([last, last]);

    const own = (await owner.listOrders()).items.map(order => order.id);
    const events = heard[0].slice(0, -1);
    expect(events.map(({event}) => event)).toEqual(
      expect.arrayContaining(['notification.created', 'order.status_changed']),
    );
    expect(events.filter(({payload}) => payload.orderId && !own.includes(payload.orderId))).toEqual([]);
    expect(containing([{route: 'socket', text: JSON.stringify(events)}], Object.values(SECRETS))).toEqual([]);
    expect(containing([{route: 'socket', text: JSON.stringify(heard[1])}], tracesOf(owners, history))).toEqual([]);
  });
});

// Last, since it changes the records. It shows that the refusals above were about ownership.
test.for(OUTSIDERS)('a %s reaches a record of their own on every route that takes one', async role => {
  for (const route of routesOf(role).filter(({params}) => params)) {
    const statuses = (await withEachId(owners[role], route, history.ids)).map(({status}) => status);
    expect(
      statuses.filter(status => status !== 404),
      route.name,
    ).not.toEqual([]);
    expect(
      statuses.filter(status => status >= 500),
      route.name,
    ).toEqual([]);
  }
});

test('the socket refuses a missing, made-up or malformed token', async () => {
  for (const token of [undefined, 'made-up', {$ne: null}]) {
    await expect(listen(server.url, token)).rejects.toThrow('not_signed_in');
  }
  const extraHeaders = {authorization: `Bearer ${server.driver.token}`};
  expect((await listen(server.url, undefined, {extraHeaders})).socket.connected).toBe(true);
});
