import {
  type CashCount,
  DomainError,
  formatAmount,
  type HandIn,
  type HeldCash,
  type Page,
  parseAmount,
} from '@wdm/domain';
import {sql} from 'kysely';
import type {Context} from '../../context';
import {type Db, lockName, mapPage, newId, pageById, pageInOrder, type PageRequest} from '../../db';
import {sumOf} from './ledger';
import type {CreditRow, HandInRow} from './tables';

// Written out, since a partial index serves only a condition that the planner can read.
const IS_HELD = sql<boolean>`credits."driverId" is not null and credits.method = 'cash'
  and credits."handInId" is null and credits."reversedAt" is null`;

/** The cash payments that drivers have yet to hand in. */
export const heldPayments = (db: Db) => db.selectFrom('credits').where(IS_HELD);

export const heldByDrivers = (db: Db) =>
  heldPayments(db)
    .select(['credits.driverId', sumOf('amount').as('amount')])
    .groupBy('credits.driverId')
    .$narrowType<{driverId: string}>();

const lockCash = (db: Db, driverId: string) => lockName(db, `cash:${driverId}`);

const announceCash = (ctx: Context, driverId: string) =>
  ctx.emit({to: {managers: true, userIds: [driverId]}, event: 'day.changed', payload: {}});

async function expectMore(db: Db, handInId: string, amount: bigint): Promise<void> {
  await db
    .updateTable('hand_ins')
    .set(eb => ({difference: eb('difference', '-', amount)}))
    .where('id', '=', handInId)
    .execute();
}

/** Cash belongs to the first hand-in after it was taken, however late it is booked. */
export async function addToCash(ctx: Context, payment: CreditRow, formerHandInId?: string | null): Promise<void> {
  const {db} = ctx;
  const {id, driverId, takenAt} = payment;
  if (driverId === null) return;
  announceCash(ctx, driverId);
  if (payment.method !== 'cash') return;
  await lockCash(db, driverId);
  const later = db
    .selectFrom('hand_ins')
    .select('id')
    .where('driverId', '=', driverId)
    .where('at', '>', takenAt ?? '');
  const handInId = formerHandInId ?? (await later.orderBy('at').orderBy('id').limit(1).executeTakeFirst())?.id;
  if (!handInId) return;
  await db.updateTable('credits').set({handInId}).where('id', '=', id).execute();
  await expectMore(db, handInId, payment.amount);
}

/** Holds the driver's cash before the payment's row, as a hand-in does. Gives the hand-in that it was part of. */
export async function takeFromCash(ctx: Context, {id, driverId, amount}: CreditRow): Promise<string | null> {
  const {db} = ctx;
  if (driverId === null) return null;
  announceCash(ctx, driverId);
  await lockCash(db, driverId);
  const {handInId} = await db.selectFrom('credits').select('handInId').where('id', '=', id).executeTakeFirstOrThrow();
  if (handInId) await expectMore(db, handInId, -amount);
  return handInId;
}

export async function listHeldCash({db, settings}: Context, request: PageRequest): Promise<Page<HeldCash>> {
  const held = db
    .selectFrom(heldByDrivers(db).as('held'))
    .innerJoin('users', 'users.id', 'held.driverId')
    .select(['held.driverId', 'held.amount', 'users.displayName as driverName']);
  const page = await pageInOrder(held, request, ['held.driverId']);
  return mapPage(page, row => ({...row, amount: formatAmount(row.amount, settings.currency)}));
}

function toHandIn({settings: {currency}}: Context, row: HandInRow & {driverName: string | null}): HandIn {
  const {id, driverId, at, amount, difference} = row;
  return {
    id,
    driverId,
    driverName: row.driverName ?? '',
    at,
    amount: formatAmount(amount, currency),
    expected: formatAmount(amount - difference, currency),
    difference: formatAmount(difference, currency),
  };
}

export async function listHandIns(ctx: Context, request: PageRequest): Promise<Page<HandIn>> {
  const handIns = ctx.db
    .selectFrom('hand_ins')
    .leftJoin('users', 'users.id', 'hand_ins.driverId')
    .selectAll('hand_ins')
    .select('users.displayName as driverName');
  return mapPage(await pageById(handIns, request, 'hand_ins.id'), row => toHandIn(ctx, row));
}

export async function handInCash(ctx: Context, driverId: string, count: CashCount): Promise<HandIn> {
  const {db} = ctx;
  const {currency} = ctx.settings;
  const amount = parseAmount(count.amount, currency);
  await lockCash(db, driverId);
  const driver = await db
    .selectFrom('users')
    .select(['displayName', 'role'])
    .where('id', '=', driverId)
    .executeTakeFirst();
  const expected = (await heldByDrivers(db).where('driverId', '=', driverId).executeTakeFirst())?.amount ?? 0n;
  // Whoever has stopped driving can still hand in what they took.
  if (!driver || (driver.role !== 'driver' && expected === 0n)) throw new DomainError('not_a_driver');
  if (count.expected !== undefined && parseAmount(count.expected, currency) !== expected) {
    throw new DomainError('cash_changed');
  }

  const at = ctx.now.toISOString();
  const row = {id: newId(), driverId, amount, difference: amount - expected, at, createdBy: ctx.user.id};
  await db.insertInto('hand_ins').values(row).execute();
  await db.updateTable('credits').set({handInId: row.id}).where(IS_HELD).where('driverId', '=', driverId).execute();
  announceCash(ctx, driverId);
  return toHandIn(ctx, {...row, driverName: driver.displayName});
}
