import {type Day, dayIn, parseAmount, type Payment, type PaymentMethod} from '@wdm/domain';
import type {Context} from '../../context';
import {type Db, prepared, type Slots} from '../../db';
import {announceBalance, changeBalance, settle, spend, unsettle} from './ledger';
import {bookPayment, getPayment} from './payments';
import type {CreditRow} from './tables';

export interface DoorPayment {
  partyId: string;
  /** Null where a restore has lost the order. */
  orderId: string | null;
  driverId: string;
  entryId: string | null;
  amount: string;
  method: PaymentMethod;
  takenAt: Date;
}

type Visit = Pick<CreditRow, 'partyId' | 'orderId' | 'driverId' | 'day'>;

/** The order's own invoices, and then the others that this driver delivered there on the same day. */
async function invoicesOfStop(db: Db, {partyId, orderId, driverId, day}: Visit): Promise<string[]> {
  const own = await db
    .selectFrom('invoices')
    .select(['id', 'day'])
    .where('orderId', '=', orderId)
    .orderBy('seniority')
    .execute();
  const sameDay = await db
    .selectFrom('invoices')
    .leftJoin('orders', 'orders.id', 'invoices.signedOrderId')
    .select(['invoices.id', 'orders.driverId'])
    .where('invoices.partyId', '=', partyId)
    .where('invoices.day', '=', own[0]?.day ?? day)
    .execute();
  const others = sameDay.filter(invoice => invoice.driverId === driverId).map(invoice => invoice.id);
  return [...own.map(invoice => invoice.id), ...others.sort()];
}

/** A signature that this driver took at this customer's, and that a manager has yet to review. */
async function signatureInReview(db: Db, {partyId, driverId}: Visit): Promise<string | null> {
  const open = await db
    .selectFrom('submissions')
    .leftJoin('orders', 'orders.id', 'submissions.orderId')
    .select(['submissions.id', 'submissions.driverId', 'orders.partyId'])
    .where('reviewedAt', 'is', null)
    .execute();
  return open.find(each => each.driverId === driverId && each.partyId === partyId)?.id ?? null;
}

export async function bookDoorPayment(ctx: Context, {takenAt, ...taken}: DoorPayment): Promise<Payment> {
  const {db, settings} = ctx;
  const amount = parseAmount(taken.amount, settings.currency);
  await changeBalance(db, taken.partyId);
  const sameEntry = await db
    .selectFrom('credits')
    .select(['id', 'partyId'])
    .where('entryId', '=', taken.entryId)
    .execute();
  const earlier = sameEntry.find(payment => payment.partyId === taken.partyId);
  if (earlier) return getPayment(ctx, earlier.id);

  const payment = {...taken, amount, note: '', takenAt: takenAt.toISOString(), day: dayIn(takenAt, settings.timeZone)};
  const submissionId = await signatureInReview(db, payment);
  return getPayment(ctx, await bookPayment(ctx, {...payment, submissionId}, await invoicesOfStop(db, payment)));
}

const creditsOfOrderOrDay = prepared(
  (db, {orderId, partyId, day}: Slots<{orderId: string; partyId: string; day: Day}>) =>
    db
      .selectFrom('credits')
      .selectAll()
      .where(eb => eb('orderId', '=', orderId).or(eb.and({partyId, day}))),
);

/** What was taken at this order's stop before it was invoiced. A manager's correction has the last word. */
export async function takenBeforeInvoice(
  db: Db,
  order: {id: string; partyId: string; driverId: string | null},
  day: Day,
): Promise<CreditRow[]> {
  const credits = await creditsOfOrderOrDay(db, {orderId: order.id, partyId: order.partyId, day});
  return credits
    .filter(each => each.takenAt !== null && each.reversedAt === null && each.correctsId === null)
    .filter(each => each.orderId === order.id || each.driverId === order.driverId);
}

/** Moves payments to their stop's invoices from wherever they went. */
export async function applyToTheirStop(db: Db, payments: readonly CreditRow[]): Promise<void> {
  for (const payment of payments) {
    const freed = await unsettle(db, 'creditId', payment.id);
    const balance = await changeBalance(db, payment.partyId, {debt: freed, credit: freed});
    await settle(db, await spend(db, balance, payment, await invoicesOfStop(db, payment)));
  }
}

/** What waited for this review now waits for the stop's next one, or pays what is owed. */
export async function releaseDoorPayments(ctx: Context, partyId: string, submissionId: string): Promise<void> {
  const {db} = ctx;
  await changeBalance(db, partyId);
  const waiting = await db.selectFrom('credits').selectAll().where('submissionId', '=', submissionId).execute();
  if (!waiting[0]) return;
  const next = await signatureInReview(db, waiting[0]);
  await db.updateTable('credits').set({submissionId: next}).where('submissionId', '=', submissionId).execute();
  await applyToTheirStop(db, waiting);
  announceBalance(ctx, partyId);
}
