import {setTimeout as pause} from 'node:timers/promises';
import {afterAll, expect, test} from 'vitest';
import {insertRows, lockName, type Db} from '../src/db';
import {migrate} from '../src/db/migrate';
import {openStore} from '../src/db/store';
import {transact} from '../src/db/transact';
import {emptyLocation, onPostgres} from './harness';

const store = await openStore(await emptyLocation());
await migrate(store.db);
afterAll(() => store.db.destroy());

const add = (db: Db, id: string) => insertRows(db, 'categories', [{id, name: id}]);
const isStored = async (db: Db, id: string) =>
  (await db.selectFrom('categories').select('id').where('id', '=', id).execute()).length === 1;

test('a read sees the writes sent before it', async () => {
  expect(await transact(store, db => add(db, 'seen').then(() => isStored(db, 'seen')))).toBe(true);
});

test.each([
  ['is the last statement', async () => {}],
  ['is followed by a read', (db: Db) => isStored(db, 'any')],
  ['is followed by a write', (db: Db) => insertRows(db, 'billing_counters', [{prefix: 'X', value: 1n}])],
])('a failed write that %s undoes the transaction, and its error is the one reported', async (id, next) => {
  const doubled = transact(store, async db => {
    await add(db, id);
    await add(db, id);
    await next(db);
  });
  await expect(doubled).rejects.toThrow(/unique/i);
  expect(await isStored(store.db, id)).toBe(false);

  await transact(store, async db => {
    await next(db);
    await add(db, id);
  });
  expect(await isStored(store.db, id)).toBe(true);
});

test('a write fails where it is awaited, so nothing after it runs', async () => {
  const reached = [];
  const doubled = transact(store, async db => {
    for (const turn of [1, 2]) await add(db, 'awaited').then(() => reached.push(turn));
  });
  await expect(doubled).rejects.toThrow(/unique/i);
  expect(reached).toEqual([1]);
});

test('a lock is held once it has been awaited', async () => {
  const steps = [];
  const takeTurn = () =>
    transact(store, async db => {
      await lockName(db, 'turn');
      steps.push('in');
      await pause(50);
      steps.push('out');
    });
  await Promise.all([takeTurn(), takeTurn()]);
  expect(steps).toEqual(['in', 'out', 'in', 'out']);
});

test.runIf(onPostgres)('a transaction whose failure was caught is not reported as saved', async () => {
  const caught = transact(store, db => add(db, 'caught').then(() => add(db, 'caught').catch(() => 'ignored')));
  await expect(caught).rejects.toThrow(/unique/i);
});

test('a refusal undoes the writes sent before it', async () => {
  const refused = transact(store, db => add(db, 'refused').then(() => Promise.reject(new Error('no'))));
  await expect(refused).rejects.toThrow('no');
  expect(await isStored(store.db, 'refused')).toBe(false);
});

test('a transaction that has ended takes no more writes', async () => {
  const {db} = await transact(store, async transaction => ({db: transaction}));
  await expect(add(db, 'late')).rejects.toThrow(/transaction/i);
  expect(await isStored(store.db, 'late')).toBe(false);
});
