import {addDays, NO_VAN} from '@wdm/domain';
import {describe, expect} from 'vitest';
import {at} from './harness/shop';
import {shopTest as test} from './harness/shopTest';

const idsOf = orders => orders.map(order => order.id);
const listed = async (reader, query) => idsOf((await reader.listOrders({query})).items);
const changeCompany = (server, body) => server.manager.updateParty({params: {id: server.customer.user.partyId}, body});

describe('finding orders', () => {
  test('by part of a code, an invoice, a product, or a name that the company no longer has', async ({server, shop}) => {
    const {manager, customer, supplier} = server;
    const oil = await manager.updateProduct({...at(await shop.product()), body: {name: 'Olive oil'}});
    await changeCompany(server, {name: 'Quay Bistro'});
    const delivered = await shop.deliver(await shop.order(customer, [[oil, '1']]));
    const open = await shop.order(customer, [[await shop.product(), '1']]);
    const purchase = await shop.order(supplier, [[oil, '5', '2']]);
    await changeCompany(server, {name: 'Hill Diner'});

    const found = {
      'SO-100': [open, delivered],
      'so 1001': [delivered],
      'SO-02': [open],
      'INV-000001': [delivered],
      'inv 1': [delivered],
      'INV-2': [],
      'OIL olive': [purchase, delivered],
      quay: [open, delivered],
      hill: [open, delivered],
    };
    for (const [q, orders] of Object.entries(found)) expect(await listed(manager, {q}), q).toEqual(idsOf(orders));
    expect(await listed(manager, {q: 'oil', view: 'to_check'})).toEqual([purchase.id]);
    expect(await listed(await server.addUser('customer'), {q: 'INV-1'})).toEqual([]);
  });

  test('by day and van in stop order, and those that were stopped', async ({server, shop}) => {
    const {manager, customer, driver} = server;
    const lines = [[await shop.product(), '1']];
    const day = server.runtime.clock().toISOString().slice(0, 10);
    const order = async (dueDate = day) => shop.order(await server.addUser('customer'), lines, {dueDate});
    const [last, first, vanless, later] = [await order(), await order(), await order(), await order(addDays(day, 1))];
    const stopped = await shop.check(await shop.order(customer, lines, {dueDate: day}));
    await manager.stopOrder({...at(stopped), body: {reason: 'Shut'}});
    const driverId = driver.user.id;
    await manager.moveToVan({body: {driverId, orderIds: idsOf([first, last])}});
    await shop.deliver(first);

    const page = await manager.listOrders({query: {day, limit: 2}});
    const rest = await listed(manager, {day, cursor: page.nextCursor});
    expect([...idsOf(page.items), ...rest]).toEqual(idsOf([vanless, first, last]));
    expect(await listed(manager, {driverId, view: 'to_check'})).toEqual([last.id]);
    expect(await listed(manager, {day: later.dueDate, driverId: NO_VAN})).toEqual([later.id]);
    expect(await listed(manager, {stopped: 'true'})).toEqual([stopped.id]);
  });
});

describe('several orders at once', () => {
  test('approving lifts only the holds whose totals were seen', async ({server, shop}) => {
    const rice = await shop.product('10');
    await changeCompany(server, {creditLimit: '15'});
    const orders = [];
    for (let count = 0; count < 4; count++) orders.push(await shop.order(server.customer, [[rice, '1']]));
    const [, seen, raised, unseen] = orders;
    await server.manager.amendOrder({...at(raised), body: {lines: [{productId: rice.id, qty: '9'}]}});

    const body = {orderIds: idsOf(orders), overLimit: {[seen.id]: seen.total, [raised.id]: raised.total}};
    expect(await server.manager.approveOrders({body})).toEqual({changed: 2, left: [raised.code, unseen.code]});
    expect(await shop.read(seen)).toMatchObject({status: 'acknowledged', overCreditLimit: false});
  });

  test('a new date leaves out an order that was delivered meanwhile', async ({server, shop}) => {
    const lines = [[await shop.product(), '1']];
    const orders = [
      await shop.order(server.customer, lines),
      await shop.deliver(await shop.order(server.customer, lines)),
    ];
    const dueDate = addDays(orders[0].dueDate, 3);
    const outcome = await server.manager.rescheduleOrders({body: {orderIds: idsOf(orders), dueDate}});
    expect([outcome, (await shop.read(orders[0])).dueDate]).toEqual([{changed: 1, left: [orders[1].code]}, dueDate]);
  });
});

describe('what an order says', () => {
  test('an acknowledged order raised past the limit waits for an approval that can be given', async ({
    server,
    shop,
  }) => {
    const {manager, customer} = server;
    const rice = await shop.product('10');
    await changeCompany(server, {creditLimit: '15'});
    const order = at(await shop.order(customer, [[rice, '1']]));
    await manager.acknowledgeOrder({...order, body: {}});
    await manager.amendOrder({...order, body: {lines: [{productId: rice.id, qty: '9'}]}});
    expect((await customer.getOrder(order)).awaitingApproval).toBe(true);
    await expect(manager.acknowledgeOrder({...order, body: {}})).rejects.toThrow('needs approval');
    await manager.acknowledgeOrder({...order, body: {approveOverLimit: true}});
    expect(await customer.getOrder(order)).not.toHaveProperty('awaitingApproval');
  });

  test('a signature for nothing is not announced or timed as a delivery', async ({server, shop}) => {
    const order = await shop.deliver(await shop.order(server.customer, [[await shop.product(), '10']]), ['0']);
    const titles = (await shop.notices(server.customer, order)).map(notice => notice.title);
    expect(titles).toContain(`${order.code}: Nothing delivered`);
    const day = order.deliveredAt.slice(0, 10);
    expect((await server.manager.reportSummary({query: {from: day, to: day}})).secondsToDeliver).toBeNull();
  });

  test('a draft shows the day that it would get if it were placed now', async ({server, shop}) => {
    const draft = await shop.order(server.customer, [[await shop.product(), '1']], {draft: true});
    server.setClock(`${addDays(draft.dueDate, 2)}T09:00:00Z`);
    const {dueDate} = await shop.read(draft);
    expect(dueDate).toBe(addDays(draft.dueDate, 3));
    expect((await server.manager.placeDraft({...at(draft), body: {}})).dueDate).toBe(dueDate);
  });
});
