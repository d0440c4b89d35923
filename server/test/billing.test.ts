import fc from 'fast-check';
import {expect} from 'vitest';
import {issueInvoice} from '../src/modules/billing/issue';
import {auditBooks} from '../src/views/audit/auditBooks';
import type {TestServer, TestUser} from './harness';
import {at, type Shop, shopOf} from './harness/shop';
import {shopTest as test} from './harness/shopTest';
import {listen} from './harness/socket';

const pay = ({manager, customer}: TestServer, amount: string, payer = customer) =>
  manager.recordPayment({body: {partyId: payer.user.partyId!, amount}});
const openWith = ({manager, customer}: TestServer, amount: string, payer = customer) =>
  manager.setOpeningBalance({params: {id: payer.user.partyId!}, body: {amount, dueDate: '2027-01-01'}});
const sell = async (shop: Shop, to: TestUser, qty: string) =>
  shop.deliver(await shop.order(to, [[await shop.product('1'), qty]]));
const unpaid = async (customer: TestUser) => (await customer.getDebt()).invoices.map(invoice => invoice.unpaid);

async function takeBack(
  {manager, driver, customer}: TestServer,
  shop: Shop,
  order: {id: string; lines: {id: string}[]},
  qty: string,
) {
  await driver.createReturn({...at(order), body: {lines: [{lineId: order.lines[0]!.id, qty, reason: 'Damaged'}]}});
  const [returned] = await shop.open(customer);
  await manager.resolveOutstanding({...at(returned!), body: {outcome: 'restock'}});
}

test('a payment goes to the oldest invoice first, and what is left pays the next one', async ({server, shop}) => {
  const {customer} = server;
  const {events, socket} = await listen(server.url, customer.token);
  await sell(shop, customer, '10');
  await expect.poll(() => events).toContainEqual({event: 'balance.changed', payload: {partyId: customer.user.partyId}});
  socket.close();
  await sell(shop, customer, '20');
  await pay(server, '12.01');
  expect(await unpaid(customer)).toEqual(['17.99']);
  await pay(server, '25');
  expect(await customer.getDebt()).toMatchObject({total: '0.00', credit: '7.01', invoices: []});
  await sell(shop, customer, '8');
  expect(await customer.getDebt()).toMatchObject({total: '0.99', credit: '0.00', invoices: [{paid: '7.01'}]});
});

test('a delivery that syncs late is as old as its signature', async ({server, shop}) => {
  const late = await shop.dispatch(await shop.order(server.customer, [[await shop.product('1'), '10']]));
  server.setClock('2027-01-07T09:00:00Z');
  await sell(shop, server.customer, '20');
  await shop.sign(late, undefined, {signedAt: '2027-01-05T10:00:00Z'});
  await pay(server, '4');
  expect((await server.customer.getDebt()).invoices).toMatchObject([
    {number: 'INV-000002', unpaid: '6.00', dueDate: '2027-02-04'},
    {number: 'INV-000001', unpaid: '20.00'},
  ]);
});

test('a reversed payment is owed again, less any other credit, and is reversed only once', async ({server, shop}) => {
  await sell(shop, server.customer, '10');
  const bounced = await pay(server, '15');
  await pay(server, '3');
  const attempts = await Promise.allSettled([1, 2].map(() => server.manager.reversePayment(at(bounced))));
  expect(attempts.filter(({status}) => status === 'rejected')).toMatchObject([{reason: {code: 'already_reversed'}}]);
  expect(await server.customer.getDebt()).toMatchObject({total: '7.00', credit: '0.00'});
  expect((await server.customer.listPayments()).items).toMatchObject([
    {reversedAt: null},
    {reversedAt: expect.any(String)},
  ]);
});

test('a credit note pays its own invoice first, then the oldest', async ({server, shop}) => {
  await sell(shop, server.customer, '10');
  await takeBack(server, shop, await sell(shop, server.customer, '20'), '5');
  expect(await unpaid(server.customer)).toEqual(['10.00', '15.00']);
  await pay(server, '25');
  const paidOrder = await sell(shop, server.customer, '6');
  await pay(server, '4');
  await sell(shop, server.customer, '30');
  await takeBack(server, shop, paidOrder, '5');
  expect(await unpaid(server.customer)).toEqual(['27.00']);
});

test('an opening balance is the oldest debt, can be corrected, and uses no invoice number', async ({server, shop}) => {
  await openWith(server, '1000');
  await sell(shop, server.customer, '10');
  await pay(server, '104');
  expect(await unpaid(server.customer)).toEqual(['896.00', '10.00']);
  await openWith(server, '100');
  expect(await server.customer.getDebt()).toMatchObject({
    openingBalance: {kind: 'opening_balance', total: '100.00', unpaid: '0.00'},
    invoices: [{number: 'INV-000001', unpaid: '6.00'}],
  });
});

test("an invoice is overdue from the day after the customer's terms end, in the business's zone", async ({
  server,
  shop,
}) => {
  const {manager, customer} = server;
  await manager.updateSettings({body: {timeZone: 'Asia/Ho_Chi_Minh'}});
  await manager.updateParty({params: {id: customer.user.partyId!}, body: {paymentTermsDays: 7}});
  server.setClock('2027-01-05T23:30:00Z');
  await sell(shop, customer, '10');
  server.setClock('2027-01-13T16:59:00Z');
  expect(await customer.getDebt()).toMatchObject({
    overdue: '0.00',
    invoices: [{dueDate: '2027-01-13', overdue: false}],
  });
  server.setClock('2027-01-13T17:00:00Z');
  expect(await customer.getDebt()).toMatchObject({overdue: '10.00', invoices: [{overdue: true}]});
});

test('an invoice that is rolled back leaves no gap in the numbers', async ({server, shop}) => {
  const order = await shop.order(server.customer, [[await shop.product(), '1']]);
  const lines = [{sku: 'A', name: 'A', unit: 'kg', qty: 1000n, unitPrice: 10000n, amount: 100n}];
  const failing = server.run(async ctx => {
    await issueInvoice(ctx, {order, lines, issuedAt: ctx.now});
    throw new Error('Power cut');
  });
  await expect(failing).rejects.toThrow('Power cut');
  await shop.deliver(order);
  expect((await server.customer.listInvoices()).items).toMatchObject([{number: 'INV-000001'}]);
});

test('a payment that cannot be right is refused and changes nothing', async ({server, shop}) => {
  await expect(pay(server, '1.005')).rejects.toMatchObject({status: 400, code: 'amount_decimals'});
  await expect(pay(server, '0')).rejects.toMatchObject({status: 400});
  await expect(pay(server, '5', server.supplier)).rejects.toMatchObject({code: 'not_a_customer'});
  await expect(server.manager.recordPayment({body: {partyId: 'nobody', amount: '5'}})).rejects.toMatchObject({
    status: 404,
  });
  expect((await server.manager.listPayments()).items).toEqual([]);
  expect(await shop.debt(server.customer)).toBe('0.00');
});

test('a customer reads only their own books', async ({server, shop}) => {
  await sell(shop, server.customer, '10');
  await pay(server, '1');
  const stranger = await server.addUser('customer');
  expect((await stranger.getDebt()).total).toBe('0.00');
  for (const list of [stranger.listInvoices, stranger.listPayments]) expect((await list()).items).toEqual([]);
  const query = {partyId: server.customer.user.partyId!};
  for (const read of [stranger.getDebt, stranger.listInvoices, stranger.listPayments]) {
    await expect(read({query})).rejects.toMatchObject({status: 404});
  }
});

test('who owes what lists each customer once, largest debt first', async ({server}) => {
  const {manager} = server;
  for (const amount of ['5', '70', '5']) await openWith(server, amount, await server.addUser('customer'));
  const first = await manager.listBalances({query: {limit: 2}});
  const second = await manager.listBalances({query: {limit: 2, cursor: first.nextCursor!}});
  const all = [...first.items, ...second.items];
  expect(all.map(balance => balance.total)).toEqual(['70.00', '5.00', '5.00', '0.00']);
  expect(new Set(all.map(balance => balance.partyId)).size).toBe(4);
  expect(await manager.getDebt()).toMatchObject({total: '80.00', overdue: '80.00'});
  await expect(manager.listBalances({query: {cursor: 'x'}})).rejects.toMatchObject({status: 400});
});

test('whatever happens at once, debt less credit is what was billed less what was paid', async ({server, shop}) => {
  const step = fc.record({kind: fc.constantFrom('sell', 'pay', 'bounce'), units: fc.integer({min: 1, max: 50})});
  const property = fc.asyncProperty(
    fc.array(step, {minLength: 4, maxLength: 10}),
    fc.nat(60),
    async (steps, opening) => {
      const customer = await server.addUser('customer');
      const run = {
        sell: (units: string) => sell(shop, customer, units),
        pay: (units: string) => pay(server, units, customer),
        bounce: async (units: string) => server.manager.reversePayment(at(await pay(server, units, customer))),
      };
      await Promise.all([
        openWith(server, String(opening), customer),
        ...steps.map(({kind, units}) => run[kind](String(units))),
      ]);
      const owed = steps.reduce((total, {kind, units}) => total + {sell: units, pay: -units, bounce: 0}[kind], opening);
      expect(await customer.getDebt()).toMatchObject({
        total: `${Math.max(owed, 0)}.00`,
        credit: `${Math.max(-owed, 0)}.00`,
      });
    },
  );
  await fc.assert(property, {seed: 7, numRuns: 10});
});

test('the audit names an invoice whose paid amount was altered', async ({server}) => {
  await sell(await shopOf(server), server.customer, '10');
  await server.db.updateTable('invoices').set({paid: 1n}).execute();
  expect(await auditBooks(server.db)).toContainEqual(expect.stringMatching(/paid on an invoice.*INV-000001/));
});
