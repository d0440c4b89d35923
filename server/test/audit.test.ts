import {sql} from 'kysely';
import {expect} from 'vitest';
import {recordRestore} from '../src/db/restores';
import {tableNames} from '../src/db/tableNames';
import {auditBooks} from '../src/views/audit/auditBooks';
import {onPostgres} from './harness';
import {at, signaturePng} from './harness/shop';
import {shopTest as test} from './harness/shopTest';

const SUPPLIER = "(select id from parties where kind = 'supplier')";
const bytes = (image: Buffer) => (onPostgres ? `'\\x${image.toString('hex')}'` : `x'${image.toString('hex')}'`);

/** For each table: `delete …` or `set …`, and words of the problem that the audit must then name. */
const DAMAGE = {
  orders: {
    "set total = total + 1 where type = 'sales'": 'totals differ',
    "set stage = 'to_assign' where stage is not null": 'wrong working list',
    "delete where status = 'delivered'": "An invoice is not for its order's",
  },
  order_lines: {
    'set "unitPrice" = "unitPrice" + 1000': 'quantity times its price',
    'set "taxRate" = 5000 where "taxRate" > 0': 'tax billed differs',
    'set "taxRate" = 0 where id <> "rootLineId"': 'another tax rate',
    'set pending = null': 'Reserved or incoming',
  },
  order_events: {"delete where status = 'delivered'": 'status is missing from its history'},
  signatures: {
    'set "filedAt" = null': 'no signature',
    [`set image = ${bytes(Buffer.alloc(0))}`]: 'image is damaged',
    [`set image = ${bytes(signaturePng().fill(0, 50, 54))}`]: 'image is damaged',
    'set "orderId" = (select max(id) from orders)': "is another order's",
  },
  submissions: {delete: 'nor in a review', "set content = '{}'": 'goods of a signature in review'},
  unbooked_work: {"set content = '{}'": 'kept after a restore', 'set image = null': 'kept after a restore'},
  outstanding: {
    "delete where kind = 'remainder_next_day'": 'Ordered is not delivered',
    "set qty = qty * 10 where kind = 'returned'": 'More was returned',
    [`set "partyId" = ${SUPPLIER}`]: "remainder or return is not for its order's",
  },
  documents: {
    "delete where kind = 'delivery_note'": 'lacks its delivery note',
    "delete where kind = 'receipt_slip'": 'lacks its delivery note or receipt slip',
    "delete where kind = 'credit_note'": 'credit note differs from its document',
    "delete where kind = 'invoice'": 'invoice differs from its document',
    "set snapshot = ''": 'content is damaged',
    "set snapshot = '{}'": 'content is damaged',
    [`set snapshot = replace(snapshot, '"amount":"40.00"', '"amount":"4.00"')`]: 'content is damaged: invoice',
    [`set "partyId" = ${SUPPLIER}`]: "document is not for its order's",
  },
  invoices: {
    'set total = total + 1': 'What was invoiced',
    'set tax = tax + 1, total = total + 1': 'tax billed differs',
    'set taxes = null': 'tax billed differs',
    "set day = ''": 'has no day',
    "set number = 'INV-000003'": 'gap',
    [`set "partyId" = ${SUPPLIER}`]: "invoice is not for its order's customer",
  },
  credits: {
    'set amount = amount + 1': 'What was credited',
    "set tax = 0 where kind = 'credit_note'": 'tax billed differs',
    'set "handInId" = null': "hand-in's difference",
    'set "driverId" = null': 'first hand-in after',
    [`set "submissionId" = 'gone'`]: 'review that is over',
    "delete where kind = 'payment'": 'paid by something that is missing',
    [`set "partyId" = ${SUPPLIER} where kind = 'payment'`]: "is another customer's",
  },
  hand_ins: {delete: 'first hand-in after', 'set amount = amount + 1': "hand-in's difference"},
  allocations: {delete: 'What is paid on an invoice'},
  balances: {'set debt = 0': "customer's balance"},
  billing_counters: {'set value = 0': 'gap'},
  stock_movements: {
    "delete where kind = 'delivery'": 'Stock movements differ',
    "set qty = -qty where kind = 'delivery'": 'Stock movements differ',
    "set kind = 'receipt' where kind = 'restock'": 'Stock movements differ',
    "set cost = cost + 1 where kind = 'delivery'": 'cost of its moment',
    'set "costBefore" = 1': 'cost of its moment',
    [`set "unitCost" = null where kind = 'restock'`]: 'cost of its moment',
    'set value = value * 10': 'Stock movements differ',
    "delete where kind = 'adjustment'": 'stock on hand',
  },
  stock_levels: {
    'set "onHand" = 0': 'stock on hand',
    'set loaded = 1': 'What is loaded',
    'set "averageCost" = "averageCost" + 1': 'average cost',
    'set "averagedAt" = null': 'average cost',
  },
  products: {'set "openingCost" = 1': 'cost of its moment'},
  place_changes: {delete: 'changes of place'},
  van_items: {'set qty = qty + 1': 'What is to come back'},
  stock_counts: {delete: 'has no count'},
  stocktakes: {'set "countedCount" = 0': 'lacks counts or lines'},
  stocktake_counts: {'set "qtyCounted" = 0': 'differs from its count'},
  stocktake_lines: {delete: 'lacks counts or lines'},
  production_orders: {'set "producedQty" = 1': 'what it made and used'},
  production_materials: {delete: 'what it made and used'},
  production_events: {delete: 'finish is missing from its history'},
};

const HOLD_NO_GOODS_MONEY_OR_PROOF = [
  ...['users', 'sessions', 'account_events', 'sign_in_failures', 'known_devices', 'notifications', 'settings'],
  ...['categories', 'product_barcodes', 'parties', 'customer_prices', 'price_list_items'],
  ...['idempotency_keys', 'packed_keys', 'answer_packs', 'restores', 'upkeep_results', 'serials'],
  ...['production_subjects', 'rounds', 'round_stops', 'van_days', 'imports', 'import_batches'],
];

/** Puts something into each of the tables that are damaged above. */
async function trade({db, manager, customer, supplier, driver}, shop) {
  await manager.updateSettings({body: {taxRate: '10'}});
  const [rice, bags] = [await shop.product('5', '20'), await shop.product('1', '20')];
  await shop.check(await shop.order(supplier, [[rice, '5', '2']]));
  const order = await shop.deliver(await shop.order(customer, [[rice, '10']]), ['8']);
  await shop.sign(order).catch(() => 'kept for review');
  await recordRestore(db, {now: new Date(), backupAt: new Date(), continueNumbers: true});
  const lost = {kind: 'delivery', entryId: 'lost', orderId: 'lost', orderCode: '', partyName: '', at: order.createdAt};
  const signature = {signerName: 'Lan', image: signaturePng().toString('base64')};
  await driver.keepUnbookedWork({body: {...lost, signature, goods: [{name: 'Rice', unit: 'kg', qty: '1'}]}});
  await manager.createReturn({...at(order), body: {lines: [{lineId: order.lines[0].id, qty: '1', reason: 'Torn'}]}});
  await manager.resolveOutstanding({...at((await shop.open(customer))[0]), body: {outcome: 'restock'}});
  await manager.recordPayment({body: {partyId: customer.user.partyId, amount: '10'}});
  await driver.takePayment({...at(order), body: {amount: '5', method: 'cash'}});
  await manager.handInCash({body: {driverId: driver.user.id, amount: '4'}});
  await manager.countShelf({body: {productId: bags.id, qtyCounted: '19'}});
  const stocktake = await manager.startStocktake({body: {}});
  await manager.saveStocktakeCount({params: {id: stocktake.id, productId: rice.id}, body: {qtyCounted: '7'}});
  await manager.postStocktake(at(stocktake));

  const plan = {productId: rice.id, plannedQty: '5', dueDate: '2027-01-09', managerName: 'Lan'};
  const run = at(await manager.createProductionOrder({body: {...plan, materials: [{productId: bags.id, qty: '5'}]}}));
  await manager.startProductionOrder(run);
  await manager.completeProductionOrder({...run, body: {producedQty: '5'}});
}

test('every table is given a damage, or is listed as holding no goods, money or proof', async ({server}) => {
  expect([...Object.keys(DAMAGE), ...HOLD_NO_GOODS_MONEY_OR_PROOF].sort()).toEqual(
    (await tableNames(server.db)).sort(),
  );
});

test('the audit names each kind of damage', async ({server, shop}) => {
  await trade(server, shop);
  const ignoreReferences = onPostgres
    ? 'set local session_replication_role = replica'
    : 'pragma defer_foreign_keys = on';
  for (const [table, damages] of Object.entries(DAMAGE)) {
    for (const [damage, problem] of Object.entries(damages)) {
      const statement = damage.replace(/^delete/, `delete from ${table}`).replace(/^set/, `update ${table} set`);
      const damaged = await server.db.startTransaction().execute();
      for (const text of [ignoreReferences, statement]) await sql.raw(text).execute(damaged);
      const problems = await auditBooks(damaged);
      await damaged.rollback().execute();
      expect.soft(problems.join('\n'), statement).toContain(problem);
    }
  }
});
