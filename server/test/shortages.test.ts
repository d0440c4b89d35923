import {describe, expect} from 'vitest';
import {pdfPages} from './harness/pdf';
import {at} from './harness/shop';
import {shopTest as test} from './harness/shopTest';

const of = product => ({params: {productId: product.id}});
const sharesOf = async ({manager}, product) =>
  (await manager.getShortage(of(product))).lines.map(line => line.share).join(' ');
const asShares = pairs => pairs.map(([order, qty]) => ({lineId: order.lines[0].id, qty}));
const fix = ({manager}, product, pairs, seen?) =>
  manager.fixShares({...of(product), body: {shares: asShares(pairs), fixedBefore: seen && asShares(seen)}});
const adjust = ({manager}, product, qty) => manager.adjustStock({body: {productId: product.id, qty, reason: 'Count'}});
const noticesOf = async (reader, kind) =>
  (await reader.listNotifications()).items.filter(notice => notice.kind === kind);

describe('shares', () => {
  test('go to remainders, then by due date, then as placed, and the soonest need is listed first', async ({
    server,
    shop,
  }) => {
    const {manager, customer} = server;
    const [rice, oil] = [await shop.product('1', '1'), await shop.product('1', '14')];
    await shop.order(
      customer,
      [
        [rice, '2'],
        [oil, '6'],
      ],
      {dueDate: '2027-01-09'},
    );
    await shop.order(customer, [[oil, '3']]);
    await shop.order(customer, [[oil, '5']]);
    await shop.sign(await shop.dispatch(await shop.order(customer, [[oil, '10']]), ['4']), ['4']);
    const purchase = await shop.order(server.supplier, [[oil, '48', '1']], {dueDate: '2027-01-08'});

    expect((await manager.listShortages()).items).toMatchObject([
      {
        productId: oil.id,
        needed: '20',
        supply: '10',
        neededBy: '2027-01-06',
        coming: [{code: purchase.code, qty: '48', dueDate: '2027-01-08'}],
        lines: [
          {isRemainder: true, share: '6'},
          {qty: '3', share: '3'},
          {qty: '5', share: '1'},
          {qty: '6', share: '0'},
        ],
      },
      {productId: rice.id, neededBy: '2027-01-09', coming: []},
    ]);
    expect(await manager.countShortages({query: {day: '2027-01-06'}})).toEqual({short: 1, unshared: 1});
    expect(await manager.countShortages({query: {day: '2027-01-05'}})).toEqual({short: 0, unshared: 0});
  });

  test('once fixed, reach the check, the slip, the stop and the customer, and change no order', async ({
    server,
    shop,
  }) => {
    const {manager, customer} = server;
    const oil = await shop.product('1', '8');
    const [first, second] = [await shop.order(customer, [[oil, '6']]), await shop.order(customer, [[oil, '6']])];
    for (let times = 0; times < 2; times++)
      await fix(server, oil, [
        [first, '5'],
        [second, '3'],
      ]);

    expect(await shop.read(second)).toMatchObject({
      revision: second.revision,
      lines: [{qtyOrdered: '6', qtyExpected: '3'}],
    });
    expect((await pdfPages(await manager.getPickingSlip(at(second))))[0]).toMatch(/\(share of 6 ordered\) kg 3/);
    const {vans} = await manager.getDay({params: {day: second.dueDate}});
    expect(vans[0].stops[0].shortLines).toMatchObject([
      {share: '5', isFixed: true},
      {share: '3', qty: '6'},
    ]);
    const [line] = (await customer.getOrder(at(second))).lines;
    expect([line.qtyToFollow, line.qtyExpected]).toEqual(['3', undefined]);

    const stop = async () => (await manager.getDay({params: {day: second.dueDate}})).vans[0].stops[0];
    await shop.check(await shop.order(customer, [[await shop.product('1', '8'), '6']]));
    expect((await stop()).loadedShort).toBeUndefined();
    await shop.check(first, ['5']);
    expect(await noticesOf(customer, 'part_follows')).toHaveLength(2);
    await shop.check(second, ['2']);
    expect((await stop()).loadedShort).toBe(true);
    expect((await noticesOf(customer, 'part_follows'))[0].body).toMatch(/2 of 6 on Wednesday.*, and 4 to follow/);
  });

  test('give way from the last in line, and end when there is enough for all', async ({server, shop}) => {
    const oil = await shop.product('1', '8');
    const [first, second] = [
      await shop.order(server.customer, [[oil, '6']]),
      await shop.order(server.customer, [[oil, '6']]),
    ];
    await fix(server, oil, [
      [first, '4'],
      [second, '4'],
    ]);
    await adjust(server, oil, '-3');
    expect([await sharesOf(server, oil), (await shop.read(second)).lines[0].qtyExpected]).toEqual(['4 1', '1']);
    await adjust(server, oil, '5');
    expect(await sharesOf(server, oil)).toBe('4 4');
    await adjust(server, oil, '2');
    expect([await sharesOf(server, oil), (await shop.read(second)).lines[0].qtyExpected]).toEqual(['6 6', '6']);
    expect(await noticesOf(server.customer, 'nothing_follows')).toHaveLength(2);
  });

  test('that a cancellation has made needless stay on the list, to be shared again', async ({server, shop}) => {
    const oil = await shop.product('1', '8');
    const [kept, dropped] = [
      await shop.order(server.customer, [[oil, '6']]),
      await shop.order(server.customer, [[oil, '6']]),
    ];
    await fix(server, oil, [
      [kept, '4'],
      [dropped, '4'],
    ]);
    expect(await server.manager.countShortages()).toEqual({short: 1, unshared: 0});
    await server.manager.cancelOrder({...at(dropped), body: {}});
    expect(await server.manager.countShortages()).toEqual({short: 1, unshared: 1});
    const {items} = await server.manager.listOrders({query: {vans: 'true'}});
    expect(items.map(order => order.shortOfStock)).toEqual([false, true]);
  });

  test("are refused beyond a line or the supply, in parts of a unit, and over somebody else's", async ({
    server,
    shop,
  }) => {
    const oil = await shop.product('1', '8');
    await server.manager.updateProduct({...at(oil), body: {wholeUnits: true}});
    const [a, b] = [await shop.order(server.customer, [[oil, '6']]), await shop.order(server.customer, [[oil, '6']])];
    const refusal = (pairs, seen?) => fix(server, oil, pairs, seen).catch(error => error.code);
    await fix(server, oil, [[b, '5']], []);
    expect(await refusal([[a, '7']])).toBe('share_exceeds_line');
    expect(
      await refusal([
        [a, '5'],
        [b, '4'],
      ]),
    ).toBe('shares_exceed_supply');
    expect(
      await refusal([
        [a, '1'],
        [a, '2'],
      ]),
    ).toBe('share_repeated');
    expect(await refusal([[a, '0.5']])).toBe('whole_units_only');
    expect(await refusal([[a, '1']], [])).toBe('edit_conflict');
    await shop.check(a, ['3']);
    expect(await refusal([[a, '1']])).toBe('order_changed');
    expect(await sharesOf(server, oil)).toBe('5');
  });
});

describe('Outstanding', () => {
  const leaveOwing = async (shop, customer, lines) =>
    shop.sign(await shop.dispatch(await shop.order(customer, lines), ['0', '0']), ['0', '0']);

  test('gives no unit to two remainders, and says which purchase completes each', async ({server, shop}) => {
    const {manager, customer, supplier} = server;
    const oil = await shop.product('1');
    for (let times = 0; times < 4; times++) await leaveOwing(shop, customer, [[oil, '6']]);
    await adjust(server, oil, '10');
    await shop.order(supplier, [[oil, '7', '1']], {dueDate: '2027-01-12'});
    await shop.order(supplier, [[oil, '2', '1']], {dueDate: '2027-01-08'});

    const {items} = await manager.listOutstanding({query: {resolved: 'false', by: 'product'}});
    expect(items.map(row => [row.share, row.expected?.dueDate])).toEqual([
      ['6', undefined],
      ['4', '2027-01-08'],
      ['0', '2027-01-12'],
      ['0', undefined],
    ]);
    expect(await noticesOf(manager, 'stock_arrived')).toMatchObject([{orderId: items[0].followUpOrderId}]);
  });

  test('counts sound goods on a van for their own remainder only, and damaged ones for none', async ({
    server,
    shop,
  }) => {
    const oil = await shop.product('1', '10');
    for (const reason of ['damaged', 'refused']) {
      const order = await shop.dispatch(await shop.order(server.customer, [[oil, '5']]));
      await shop.sign(order, [], {lines: [{lineId: order.lines[0].id, qtyDelivered: '2', reason}]});
    }
    await shop.order(server.customer, [[oil, '1']]);
    expect(await sharesOf(server, oil)).toBe('0 3 0');
  });

  test("sends a remainder with the customer's next order, and closes several at once", async ({server, shop}) => {
    const {manager, customer} = server;
    const [oil, rice] = [await shop.product('1'), await shop.product('1')];
    const followUp = await shop.followUp(
      await leaveOwing(shop, customer, [
        [oil, '6'],
        [rice, '2'],
      ]),
    );
    const next = await shop.order(customer, [[rice, '1']], {dueDate: '2027-01-08'});
    const driverId = (await server.addUser('driver')).user.id;
    await manager.moveToVan({body: {driverId, orderIds: [next.id]}});
    const rows = await shop.open(customer);
    expect(rows[0].nextOrder).toEqual({id: next.id, code: next.code, dueDate: '2027-01-08'});
    expect(await manager.sendWithOrder({...at(followUp), body: {orderId: next.id}})).toMatchObject({
      dueDate: '2027-01-08',
      plannedDriverId: driverId,
    });
    expect((await shop.open(customer))[0].nextOrder).toBeUndefined();

    const close = () => manager.closeRemainders({body: {ids: rows.map(row => row.id), reason: 'discontinued'}});
    expect([await close(), await close()]).toEqual([{closed: 2}, {closed: 0}]);
    const {status, events} = await shop.read(followUp);
    expect([status, events.filter(event => event.kind === 'lines_changed').length]).toEqual(['cancelled', 1]);
  });
});

describe('supplying', () => {
  const offer = ({supplier}, product) =>
    supplier.createPriceListItem({body: {productId: product.id, unitPrice: '2', effectiveFrom: '2027-01-05'}});

  test('142 on hand and 401 reserved is oversold wherever stock is flagged, and is bought once', async ({
    server,
    shop,
  }) => {
    const {manager, customer} = server;
    const [oil, plenty] = [await shop.product('3', '142'), await shop.product('3', '5')];
    await offer(server, oil);
    await shop.order(customer, [[oil, '401']]);
    await shop.order(server.supplier, [[oil, '59']]);

    const range = {from: '2027-01-05', to: '2027-01-05'};
    expect((await manager.reportStock({query: {...range, flag: 'oversold'}})).items).toMatchObject([
      {productId: oil.id, oversold: true},
    ]);
    expect(await manager.reportSummary({query: range})).toMatchObject({oversoldCount: 1, lowStockCount: 0});
    expect((await manager.listProducts()).items.filter(product => product.oversold)).toMatchObject([{id: oil.id}]);
    expect(await manager.getProduct(at(oil))).toMatchObject({oversold: true, shortBy: '259'});
    const onSale = (await customer.listCatalogue()).items;
    expect(Object.fromEntries(onSale.map(item => [item.id, item.mayFollowLater]))).toEqual({
      [oil.id]: true,
      [plenty.id]: undefined,
    });

    const answers = await Promise.all([1, 2].map(() => manager.draftPurchases({body: {}})));
    const drafts = await Promise.all(answers.flatMap(answer => answer.drafts).map(shop.read));
    expect(drafts).toMatchObject([{status: 'draft', total: '400.00', lines: [{qtyOrdered: '200'}]}]);
    await manager.placeDraft({...at(drafts[0]), body: {}});
    expect(await manager.getSupplyPlan()).toEqual({toMake: [], toBuy: [], unpriced: [], drafts: []});
  });

  test('what is made here gets one run, in whole jars, and the materials that it lacks are proposed', async ({
    server,
    shop,
  }) => {
    const {manager} = server;
    const [jam, jars] = [await shop.product('5'), await shop.product('1', '50')];
    await manager.updateProduct({...at(jars), body: {wholeUnits: true}});
    await offer(server, jars);
    const materials = [{productId: jars.id, qty: '48'}];
    const run = at(
      await manager.createProductionOrder({
        body: {productId: jam.id, plannedQty: '47', dueDate: '2027-01-05', managerName: 'Mai', materials},
      }),
    );
    await manager.startProductionOrder(run);
    await manager.completeProductionOrder({...run, body: {producedQty: '47'}});
    await shop.order(server.customer, [[jam, '57']], {dueDate: '2027-01-08'});

    const answers = [await manager.draftRuns({body: {}}), await manager.draftRuns({body: {}})];
    expect(answers.map(answer => answer.drafts.length)).toEqual([1, 0]);
    expect(await manager.getProductionOrder(at(answers[0].drafts[0]))).toMatchObject({
      plannedQty: '10',
      dueDate: '2027-01-08',
      materials: [{qty: '10'}],
    });
    expect((await manager.getShortage(of(jam))).coming).toMatchObject([{kind: 'run', qty: '10'}]);
    expect(await manager.getSupplyPlan()).toMatchObject({
      toMake: [],
      toBuy: [{lines: [{productId: jars.id, cause: 'material', qty: '8'}]}],
    });
  });
});
