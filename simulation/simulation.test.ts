import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {tickOffExport} from './accountant';
import {simulate} from './simulate';

const SEEDS = Array.from({length: Number(process.env.SEEDS ?? 15)}, (_, index) => index + 1);
const size = {deliveries: 12, ordersADay: 4};
const longer = {...size, seed: 1, deliveries: 40};

test.each(SEEDS)('nothing is lost or doubled on a bad network (seed %i)', async seed => {
  const tally = await simulate({seed, ...size});
  expect(tally.deliveries).toBeGreaterThanOrEqual(size.deliveries);
});

test("over a month, the accountant's export has the totals of the statements and the reports", async () => {
  async function afterwards(world) {
    await tickOffExport(world, {from: '2027-01-01', to: '2027-12-31'});
    const middle = await tickOffExport(world, {from: '2027-01-11', to: '2027-02-03'});
    expect(Object.values(middle)).not.toContain(0);
  }
  await simulate({seed: 18, deliveries: 30, leastDays: 31, ordersADay: 1, restoreChance: 0, afterwards});
}, 180_000);

test.each([
  ['cash', 'hand_ins', 'difference = difference + 1'],
  ['debt', 'order_lines', '"taxRate" = 0'],
])('the simulation notices a server that gets %s wrong in %s', async (figure, table, fault) => {
  const trigger = `create trigger fault after insert on ${table} begin update ${table} set ${fault} where id = new.id; end`;
  const spoilServer = warehouse => sql.raw(trigger).execute(warehouse.db());
  await expect(simulate({...size, seed: 1, spoilServer})).rejects.toThrow(`differ on ${figure}`);
});

test('the simulation notices a server that has a wrong opening cost', async () => {
  const spoilServer = warehouse => sql`update products set "openingCost" = 1`.execute(warehouse.db());
  await expect(simulate({...size, seed: 1, spoilServer})).rejects.toThrow('differ on costs');
});

test('the simulation notices a queue that makes a new key for each try', async () => {
  const spoilTransport = send => request => send({...request, idempotencyKey: randomUUID()});
  await expect(simulate({...longer, spoilTransport})).rejects.toThrow('is up for review, and should not be');
});

test('the simulation notices a queue that gives up on a busy server', async () => {
  const spoilTransport = send => async request => {
    const answer = await send(request);
    const busy = answer.failure?.status >= 408 && answer.failure.code === 'unexpected';
    return busy ? {failure: {...answer.failure, status: 409, code: 'delivery_conflict'}} : answer;
  };
  await expect(simulate({...longer, spoilTransport})).rejects.toThrow('was lost');
});

test('the simulation notices a server that is a thousandth out on a remainder', async () => {
  const spoilServer = warehouse =>
    sql`create trigger fault after insert on outstanding when new.kind = 'remainder_next_day'
        begin update outstanding set qty = qty + 1 where id = new.id; end`.execute(warehouse.db());
  await expect(simulate({...longer, spoilServer})).rejects.toThrow('differ on remainders');
});

test('the simulation notices a server that loads a follow-up only from the order just before it', async () => {
  const spoilServer = warehouse =>
    sql`create trigger fault after update of "qtyDelivered" on order_lines when new."qtyDelivered" is not null
        begin update van_items set "rootLineId" = 'forgotten' where "rootLineId" = new."rootLineId"; end`.execute(
      warehouse.db(),
    );
  await expect(simulate({...longer, deliveries: 200, spoilServer})).rejects.toThrow('differ on places');
});

const unlucky = {...size, seed: 1, deliveries: 25, restoreChance: 0.2};

test('restores in mid-run lose no signature and repeat no number', async () => {
  const tally = await simulate(unlucky);
  for (const mishap of [
    'backup restored',
    'lost work booked',
    'lost payment booked',
    'stop moved',
    'rest not wanted',
  ]) {
    expect(tally[mishap], mishap).toBeGreaterThan(0);
  }
});

test('the simulation notices phones that do not hear of a restore', async () => {
  const spoilServer = async warehouse => (warehouse.restoreId = () => undefined);
  await expect(simulate({...unlucky, spoilServer})).rejects.toThrow(/was lost|is stuck/);
});

test('the simulation notices a restore that goes on with the old numbers', async () => {
  const spoilServer = async warehouse => (warehouse.restore = warehouse.restore.bind(null, {continueNumbers: true}));
  await expect(simulate({...unlucky, spoilServer})).rejects.toThrow('was issued twice');
});
