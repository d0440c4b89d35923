import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {describe, expect} from 'vitest';
import {pdfPages} from './harness/pdf';
import {at} from './harness/shop';
import {shopTest as test} from './harness/shopTest';

const JANUARY = {from: '2027-01-01', to: '2027-01-31'};

const taxed = async ({manager}, shop, price, taxRate) =>
  manager.updateProduct({...at(await shop.product(price)), body: {taxRate}});
const load = async ({customer}, shop, amount) =>
  shop.dispatch(await shop.order(customer, [[await shop.product('1'), amount]]));
const sell = async (server, shop, amount) => shop.sign(await load(server, shop, amount));
const invoicesOf = async customer => (await customer.listInvoices()).items.toReversed();
const paidOn = async customer => (await invoicesOf(customer)).map(invoice => invoice.paid);
const pay = ({manager, customer}, amount, fields = {}) =>
  manager.recordPayment({body: {partyId: customer.user.partyId, amount, ...fields}});
const take = ({driver}, order, amount, fields = {}) =>
  driver.takePayment({...at(order), body: {amount, method: 'cash', ...fields}});

async function paperOf({manager}, kind) {
  const [document] = (await manager.listDocuments({query: {kind}})).items;
  return (await pdfPages(await manager.getDocumentPdf(at(document)))).join();
}

async function credit({manager}, order, line, qty) {
  const back = await manager.createReturn({...at(order), body: {lines: [{lineId: line.id, qty, reason: 'expired'}]}});
  await manager.resolveReturn({...at(back), body: {lines: [{lineId: back.lines[0].id, outcome: 'write_off'}]}});
}

describe('tax', () => {
  test('is rounded once for each rate, at the rate of placing, and is on the paper', async ({server, shop}) => {
    const {manager, customer} = server;
    await manager.updateSettings({body: {taxRate: '15', taxId: 'GB111'}});
    await manager.updateParty({params: {id: customer.user.partyId}, body: {taxId: 'GB222'}});
    const lines = [[await taxed(server, shop, '2', '0'), '1']];
    while (lines.length < 4) lines.push([await shop.product('10.10'), '2']);
    const order = await shop.order(customer, lines);
    await manager.updateSettings({body: {taxRate: '20'}});
    await shop.deliver(order, ['1', '1', '1', '1']);

    const taxes = [
      {rate: '0', net: '2.00', tax: '0.00'},
      {rate: '15', net: '30.30', tax: '4.55'},
    ];
    expect(order.total).toBe('62.60');
    expect(await invoicesOf(customer)).toMatchObject([{total: '36.85', tax: '4.55', taxes}]);
    expect(await paperOf(server, 'invoice')).toMatch(
      /GB111.*GB222.*Before tax 32\.30.*Tax 15% on 30\.30 4\.55\sTotal USD 36\.85/s,
    );

    await shop.deliver(await shop.followUp(order));
    expect(await shop.debt(customer)).toBe('71.70');
    await credit(server, order, order.lines[1], '1');
    expect(await paperOf(server, 'credit_note')).toMatch(/Tax 15% on 10\.10 1\.52\sTotal credited USD 11\.62/);
  });

  test('is nowhere for an exempt customer, or on a purchase', async ({server, shop}) => {
    const {manager, customer, supplier} = server;
    const product = await taxed(server, shop, '10', '8.875');
    expect((await customer.listCatalogue()).items).toMatchObject([{taxRate: '8.875'}]);
    await manager.updateParty({params: {id: customer.user.partyId}, body: {taxExempt: true}});
    const sale = await shop.deliver(await shop.order(customer, [[product, '1']]));
    const purchase = await shop.order(supplier, [[product, '1', '5']]);
    expect(JSON.stringify([sale, purchase, await customer.listCatalogue()])).not.toContain('taxRate');
    expect(await shop.debt(customer)).toBe('10.00');
    expect(await paperOf(server, 'invoice')).not.toMatch(/tax/i);
  });

  test('counts against the credit limit, on open orders too', async ({server, shop}) => {
    const {manager, customer} = server;
    await manager.updateParty({params: {id: customer.user.partyId}, body: {creditLimit: '110'}});
    const product = await taxed(server, shop, '1', '10');
    const isHeld = async qty => (await shop.order(customer, [[product, qty]])).overCreditLimit;
    expect([await isHeld('60'), await isHeld('40'), await isHeld('0.01')]).toEqual([false, false, true]);
  });

  test('comes back exactly when all the goods are credited, in any parts', async ({server, shop}) => {
    const products = [];
    for (const [price, rate] of [
      ['10.10', '15'],
      ['0.3333', '15'],
      ['7.995', '8.875'],
    ])
      products.push(await taxed(server, shop, price, rate));
    const parts = fc.tuple(...products.map(() => fc.integer({min: 1, max: 6})));
    const turns = fc.shuffledSubarray([0, 1, 2, 3, 4, 5], {minLength: 6});
    const property = fc.asyncProperty(
      parts,
      parts,
      turns,
      fc.boolean(),
      async (delivered, returned, order, repriced) => {
        const sale = await shop.order(
          server.customer,
          products.map(product => [product, '7']),
        );
        await shop.deliver(await shop.followUp(await shop.deliver(sale, delivered.map(String))));
        for (const [step, turn] of order.entries()) {
          const index = turn % 3;
          await credit(server, sale, sale.lines[index], String(turn < 3 ? returned[index] : 7 - returned[index]));
          const lines = [{lineId: sale.lines[index].id, unitPrice: '3.17'}];
          if (repriced && step === 1)
            await server.manager.correctOrder({...at(sale), body: {reason: 'mistyped', lines}});
        }
        expect(await server.customer.getDebt()).toMatchObject({total: '0.00', credit: '0.00'});
      },
    );
    await fc.assert(property, {seed: 31, numRuns: 12, endOnFailure: true});
  });
});

describe('a payment', () => {
  test('goes to the invoice named, and leaves the disputed one unpaid', async ({server, shop}) => {
    for (const amount of ['100', '40']) await sell(server, shop, amount);
    const invoiceIds = [(await invoicesOf(server.customer))[1].id];
    const stranger = {...server, customer: await server.addUser('customer')};
    await expect(pay(stranger, '40', {invoiceIds})).rejects.toMatchObject({code: 'not_their_invoice'});
    await expect(pay(server, '40', {paidOn: '2027-01-06'})).rejects.toMatchObject({code: 'paid_in_future'});
    const payment = await pay(server, '40', {invoiceIds, method: 'cheque', paidOn: '2027-01-04'});
    expect(payment).toMatchObject({method: 'cheque', paidOn: '2027-01-04', invoices: [{number: 'INV-000002'}]});
    expect(await paidOn(server.customer)).toEqual(['0.00', '40.00']);
  });

  test('is corrected in one step: its amount, its invoices or its customer', async ({server, shop}) => {
    const {manager, customer} = server;
    for (const amount of ['100', '40']) await sell(server, shop, amount);
    const correct = (payment, body) => manager.correctPayment({...at(payment), body: {reason: 'mistyped', ...body}});
    const typed = await pay(server, '4');
    expect((await correct(typed, {amount: '4.00'})).id).toBe(typed.id);

    const aimed = await correct(typed, {invoiceIds: [(await invoicesOf(customer))[1].id]});
    const raised = await correct(aimed, {amount: '45'});
    expect(await paidOn(customer)).toEqual(['5.00', '40.00']);
    expect((await customer.listNotifications()).items[0].body).toMatch(/paid \$45\.00, and not \$4\.00/);
    await expect(correct(aimed, {amount: '50'})).rejects.toMatchObject({code: 'already_reversed'});

    const payer = await server.addUser('customer');
    await correct(raised, {partyId: payer.user.partyId});
    expect([await customer.getDebt(), await payer.getDebt()]).toMatchObject([{total: '140.00'}, {credit: '45.00'}]);
    expect(JSON.stringify(await customer.listPayments())).not.toContain('mistyped');
  });
});

describe('money at the door', () => {
  test("pays the stop's invoices, even one that arrives after it, and is booked once whoever sends it", async ({
    server,
    shop,
  }) => {
    const {manager, driver, customer} = server;
    await sell(server, shop, '100');
    server.setClock('2027-01-06T09:00:00Z');
    const [first, second] = [await sell(server, shop, '30'), await load(server, shop, '20')];
    expect(await take(server, first, '45', {entryId: 'one'})).toMatchObject({invoices: []});
    await shop.sign(second);
    await take({driver: manager}, first, '45', {entryId: 'one', driverId: driver.user.id});
    expect(await paidOn(customer)).toEqual(['0.00', '30.00', '15.00']);
  });

  test.for([
    ['accepted', ['0.00', '30.00']],
    ['dismissed', ['30.00']],
  ])(
    'waits as credit while the signature is in review, and stands once that is %s',
    async ([outcome, paid], {server, shop}) => {
      const {manager, customer} = server;
      await sell(server, shop, '100');
      server.setClock('2027-01-06T09:00:00Z');
      const order = await load(server, shop, '30');
      await shop.assign(order, await server.addUser('driver'));
      await expect(shop.sign(order)).rejects.toMatchObject({code: 'delivery_conflict'});
      await take(server, order, '30');
      expect(await customer.getDebt()).toMatchObject({total: '100.00', credit: '30.00'});
      expect((await server.driver.listDeliveryChanges()).otherCash).toBe('30.00');

      await manager.reviewSubmission({...at((await manager.listSubmissions()).items[0]), body: {outcome}});
      expect(await paidOn(customer)).toEqual(paid);
    },
  );

  test('reworks its hand-in when it arrives late, is corrected or is reversed', async ({server, shop}) => {
    const {manager} = server;
    const params = {driverId: server.driver.user.id};
    const order = await sell(server, shop, '100');
    const differences = async () => (await manager.listHandIns()).items.map(handIn => handIn.difference);
    const van = async () => (await manager.getDaySummary({params: {day: '2027-01-05'}})).vans[0];
    await take(server, order, '30');
    await take(server, order, '5', {method: 'card'});
    expect(await van()).toMatchObject({state: 'to_close', cash: '30.00'});

    server.setClock('2027-01-05T17:00:00Z');
    const close = expected => manager.closeVan({params, body: {cash: {amount: '50', expected}}});
    expect(await close('30')).toMatchObject({cash: null});
    await expect(close('30')).rejects.toMatchObject({code: 'cash_changed'});
    expect([await differences(), (await van()).state]).toEqual([['20.00'], 'done']);

    const late = await take(server, order, '200', {at: '2027-01-05T11:00:00Z'});
    expect(await differences()).toEqual(['-180.00']);
    const right = await manager.correctPayment({...at(late), body: {amount: '20', reason: 'mistyped'}});
    expect(await differences()).toEqual(['0.00']);
    await manager.reversePayment(at(right));
    await take(server, order, '7');
    expect(await differences()).toEqual(['20.00']);
    expect((await manager.listHeldCash()).items).toMatchObject([{amount: '7.00'}]);

    await manager.updateSettings({body: {timeZone: 'Asia/Ho_Chi_Minh'}});
    const exported = async day =>
      parse(await manager.exportAccounts({query: {from: day, to: day, format: 'csv', table: 'handIns'}}), {
        bom: true,
        columns: true,
      });
    expect(await exported('2027-01-05')).toEqual([]);
    expect(await exported('2027-01-06')).toMatchObject([
      {
        Date: '2027-01-06',
        Driver: server.driver.user.displayName,
        Expected: '30.00',
        Counted: '50.00',
        Difference: '20.00',
      },
    ]);
  });

  test('is asked of a customer on terms of 0 days: what is loaded, with tax, less what is paid ahead', async ({
    server,
    shop,
  }) => {
    const {manager, driver, customer} = server;
    const order = await shop.dispatch(await shop.order(customer, [[await taxed(server, shop, '10', '10'), '10']]), [
      '8',
    ]);
    const runSheet = async () => (await pdfPages(await manager.getDayPapers({params: {day: order.dueDate}}))).join();
    expect(await runSheet()).not.toContain('Collect');
    await manager.updateParty({params: {id: customer.user.partyId}, body: {paymentTermsDays: 0}});
    await pay(server, '3');
    expect(await runSheet()).toContain('Collect USD 85.00');
    expect((await driver.listDeliveries()).items).toMatchObject([{collect: {prepaid: '3.00'}}]);
  });

  test('is printed for no more than the share of a short product', async ({server, shop}) => {
    const {manager, customer} = server;
    await manager.updateParty({params: {id: customer.user.partyId}, body: {paymentTermsDays: 0}});
    const product = await shop.product('10', '3');
    const order = await shop.order(customer, [[product, '6']]);
    await manager.fixShares({params: {productId: product.id}, body: {shares: [{lineId: order.lines[0].id, qty: '3'}]}});
    const pages = await pdfPages(await manager.getDayPapers({params: {day: order.dueDate}}));
    expect(pages.join()).toContain('Collect USD 30.00');
  });
});

test('a statement runs by day, and a later reversal leaves an earlier period as it was', async ({server, shop}) => {
  const {manager, customer} = server;
  const {partyId} = customer.user;
  const order = await sell(server, shop, '100');
  await credit(server, order, order.lines[0], '10');
  const bounced = await pay(server, '25', {paidOn: '2027-01-02', method: 'cheque', note: '=1+1'});
  await manager.setOpeningBalance({params: {id: partyId}, body: {amount: '7', dueDate: '2026-11-01'}});
  const january = await customer.getStatement({query: JANUARY});
  expect([january.opening, ...january.entries.map(entry => `${entry.kind} ${entry.amount} ${entry.balance}`)]).toEqual([
    '7.00',
    'payment -25.00 -18.00',
    'invoice 100.00 82.00',
    'credit_note -10.00 72.00',
  ]);

  server.setClock('2027-01-20T09:00:00Z');
  await Promise.all([manager.getMe(), customer.getMe()]);
  server.setClock('2027-02-05T09:00:00Z');
  await manager.reversePayment(at(bounced));
  expect(await manager.getStatement({query: {...JANUARY, partyId}})).toEqual(january);
  expect((await pdfPages(await customer.getStatementPdf({query: JANUARY}))).join()).toMatch(
    /Brought forward 7\.00.*Cheque.*INV-000001.*CN-000001.*Balance USD 72\.00/s,
  );
  const exported = await manager.exportAccounts({
    query: {from: '2027-02-01', to: '2027-02-28', format: 'csv', table: 'payments'},
  });
  expect(parse(exported, {bom: true, columns: true})).toMatchObject([
    {Date: '2027-02-05', Amount: '-25.00', Reference: "'=1+1"},
  ]);
  expect((await manager.listBalances()).items[0].ages).toEqual({
    notDue: '0.00',
    upTo30: '90.00',
    upTo60: '0.00',
    over60: '7.00',
  });

  const stranger = await server.addUser('customer');
  for (const route of ['getStatement', 'getStatementPdf']) {
    await expect(stranger[route]({query: {...JANUARY, partyId}})).rejects.toMatchObject({status: 404});
  }
});

test('a credit note for a corrected price does not speak of a return', async ({server, shop}) => {
  const order = await sell(server, shop, '100');
  const lines = [{lineId: order.lines[0].id, unitPrice: '0.9'}];
  await server.manager.correctOrder({...at(order), body: {reason: 'mistyped', lines}});
  expect(await paperOf(server, 'credit_note')).toContain(`Order ${order.code}`);
  await credit(server, order, order.lines[0], '1');
  expect(await paperOf(server, 'credit_note')).toContain('Return RT-');
});

test('those who are late can be listed apart from those who only owe more', async ({server, shop}) => {
  const {manager} = server;
  await sell(server, shop, '100');
  const {partyId} = (await server.addUser('customer')).user;
  await manager.setOpeningBalance({params: {id: partyId}, body: {amount: '7', dueDate: '2026-11-01'}});
  expect((await manager.listBalances({query: {overdue: 'true'}})).items).toMatchObject([{partyId, overdue: '7.00'}]);
});
