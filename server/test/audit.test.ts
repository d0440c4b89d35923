import {sql} from 'kysely';
import {expect} from 'vitest';
import {auditBooks} from '../src/views/audit/auditBooks';
import {at} from './harness/shop';
import {shopTest as test} from './harness/shopTest';

const DAMAGE = {
  "update orders set total = total + 1 where type = 'sales'": 'totals differ',
  'update order_lines set "unitPrice" = "unitPrice" + 1000': 'quantity times its price',
  'update order_lines set pending = null': 'Reserved or incoming',
  "update orders set stage = 'to_assign' where stage is not null": 'wrong working list',
  'update signatures set "filedAt" = null': 'no signature',
  'update invoices set total = total + 1': 'What was invoiced',
  "update invoices set number = 'INV-000003'": 'gap',
  'update credits set amount = amount + 1': 'What was credited',
  "delete from stock_movements where kind = 'delivery'": 'Stock movements differ',
  'update stock_levels set "onHand" = 0': 'stock on hand',
  'delete from place_changes': 'changes of place',
  'update stock_levels set loaded = 1': 'What is loaded',
  'update van_items set qty = qty + 1': 'What is to come back',
  "delete from outstanding where kind = 'remainder_next_day'": 'Ordered is not delivered',
  "update outstanding set qty = qty * 10 where kind = 'returned'": 'More was returned',
};

test('the audit names each kind of damage', async ({server, shop}) => {
  const order = await shop.deliver(await shop.order(server.customer, [[await shop.product('5', '20'), '10']]), ['8']);
  await server.manager.createReturn({
    ...at(order),
    body: {lines: [{lineId: order.lines[0].id, qty: '1', reason: 'Torn'}]},
  });
  await server.manager.resolveOutstanding({...at((await shop.open(server.customer))[0]), body: {outcome: 'restock'}});

  for (const [statement, problem] of Object.entries(DAMAGE)) {
    const damaged = await server.db.startTransaction().execute();
    await sql.raw(statement).execute(damaged);
    const problems = await auditBooks(damaged);
    await damaged.rollback().execute();
    expect(problems.join('\n'), statement).toContain(problem);
  }
});
