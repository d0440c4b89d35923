import {
  type Day,
  DomainError,
  formatAmount,
  groupedBy,
  type Page,
  parseAmount,
  type Payment,
  type PaymentCorrection,
  type PaymentInput,
} from '@wdm/domain';
import {type InferResult, sql} from 'kysely';
import type {Context} from '../../context';
import {type Db, newId, pageById, type PageRequest} from '../../db';
import {notify} from '../notifications';
import {addToCash, takeFromCash} from './cash';
import {readableParty, requireCustomer} from './customers';
import {announceBalance, changeBalance, insertCredit, type NewCredit, settle, spend, unsettle} from './ledger';
import type {CreditRow} from './tables';

const payments = (db: Db) =>
  db
    .selectFrom('credits')
    .innerJoin('parties', 'parties.id', 'credits.partyId')
    .leftJoin('users', 'users.id', 'credits.driverId')
    .selectAll('credits')
    .select(['parties.name as partyName', 'users.displayName as driverName'])
    .where('credits.kind', '=', 'payment');

type PaymentRow = InferResult<ReturnType<typeof payments>>[number];

/** The invoices that each of these payments went to. An opening balance has no number. */
export async function invoicesPaidBy(db: Db, ids: readonly string[]) {
  const paid = db
    .selectFrom('allocations')
    .leftJoin('invoices', 'invoices.id', 'allocations.invoiceId')
    .select(['creditId', 'invoiceId as id', 'amount'])
    .select(sql<string | null>`case when invoices."orderId" is not null then number end`.as('number'))
    .where('creditId', 'in', ids);
  const rows = ids.length > 0 ? await paid.execute() : [];
  return groupedBy(
    rows.sort((a, b) => (a.id < b.id ? -1 : 1)),
    row => row.creditId,
  );
}

async function toPayments({db, settings: {currency}, user}: Context, rows: PaymentRow[]): Promise<Payment[]> {
  const paidBy = await invoicesPaidBy(
    db,
    rows.map(row => row.id),
  );
  return rows.map(({id, partyId, partyName, note, at, reversedAt, method, driverName, correctsId, ...row}) => ({
    ...{id, partyId, partyName, note, at, reversedAt, method, driverName, correctsId},
    amount: formatAmount(row.amount, currency),
    paidOn: row.day,
    corrected: row.reversalReason !== null,
    reason: (user.role === 'manager' && row.reversalReason) || undefined,
    invoices: paidBy(id).map(paid => ({id: paid.id, number: paid.number, amount: formatAmount(paid.amount, currency)})),
  }));
}

async function readPayment(db: Db, id: string): Promise<PaymentRow> {
  const payment = await payments(db).where('credits.id', '=', id).executeTakeFirst();
  if (!payment) throw new DomainError('not_found');
  return payment;
}

export const getPayment = async (ctx: Context, id: string): Promise<Payment> =>
  (await toPayments(ctx, [await readPayment(ctx.db, id)]))[0]!;

export async function listPayments(ctx: Context, query: PageRequest & {partyId?: string}): Promise<Page<Payment>> {
  const partyId = readableParty(ctx, query.partyId);
  const visible = partyId ? payments(ctx.db).where('credits.partyId', '=', partyId) : payments(ctx.db);
  const page = await pageById(visible, query, 'credits.id');
  return {...page, items: await toPayments(ctx, page.items)};
}

type NewPayment = Omit<NewCredit, 'kind' | 'at' | 'createdBy'>;

/** It goes to `invoiceIds` in their order, and then to the oldest. Gives its id. */
export async function bookPayment(
  ctx: Context,
  {handInId, ...payment}: NewPayment,
  invoiceIds: readonly string[],
): Promise<string> {
  const {db} = ctx;
  const balance = await changeBalance(db, payment.partyId, {credit: payment.amount});
  const row = await insertCredit(db, {...payment, kind: 'payment', at: ctx.now.toISOString(), createdBy: ctx.user.id});
  await settle(db, await spend(db, balance, row, invoiceIds));
  await addToCash(ctx, row, handInId);
  announceBalance(ctx, payment.partyId);
  return row.id;
}

async function assertBookable({db, today}: Context, partyId: string, day: Day, invoiceIds: readonly string[]) {
  if (day > today) throw new DomainError('paid_in_future');
  if (invoiceIds.length === 0) return;
  const named = await db.selectFrom('invoices').select('partyId').where('id', 'in', invoiceIds).execute();
  const theirs = named.filter(invoice => invoice.partyId === partyId);
  if (theirs.length < new Set(invoiceIds).size) throw new DomainError('not_their_invoice');
}

export async function recordPayment(ctx: Context, input: PaymentInput): Promise<Payment> {
  const {partyId, note = '', method = null, paidOn: day = ctx.today, invoiceIds = []} = input;
  const amount = parseAmount(input.amount, ctx.settings.currency);
  await requireCustomer(ctx.db, partyId);
  await assertBookable(ctx, partyId, day, invoiceIds);
  return getPayment(ctx, await bookPayment(ctx, {partyId, amount, note, method, day}, invoiceIds));
}

/** Leaves it to the caller to settle what is owed again. */
async function takeBack(ctx: Context, payment: CreditRow, reversedOn: Day, reversalReason: string | null) {
  const {db} = ctx;
  await changeBalance(db, payment.partyId);
  const handInId = await takeFromCash(ctx, payment);
  const owedAgain = await unsettle(db, 'creditId', payment.id);
  const reversal = {reversalId: newId(), reversedAt: ctx.now.toISOString(), reversedBy: ctx.user.id};
  const reversed = await db
    .updateTable('credits')
    .set({unapplied: 0n, submissionId: null, reversedOn, reversalReason, ...reversal})
    .where('id', '=', payment.id)
    .where('reversedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!reversed) throw new DomainError('already_reversed');
  announceBalance(ctx, payment.partyId);
  const change = {debt: owedAgain, credit: owedAgain - payment.amount};
  return {handInId, balance: await changeBalance(db, payment.partyId, change)};
}

function tellOfReversal(ctx: Context, {partyId, partyName, amount}: PaymentRow, rightAmount?: bigint) {
  const {currency} = ctx.settings;
  const params = {amount: formatAmount(amount, currency), currency, party: partyName};
  const notice = {to: {managers: true, partyId}, orderId: null, authorId: ctx.user.id};
  return rightAmount === undefined
    ? notify(ctx, {...notice, kind: 'payment_reversed', params})
    : notify(ctx, {
        ...notice,
        kind: 'payment_corrected',
        params: {...params, right: formatAmount(rightAmount, currency)},
      });
}

export async function reversePayment(ctx: Context, id: string): Promise<Payment> {
  const payment = await readPayment(ctx.db, id);
  await settle(ctx.db, (await takeBack(ctx, payment, ctx.today, null)).balance);
  await tellOfReversal(ctx, payment);
  return getPayment(ctx, id);
}

/** The wrong entry stays, reversed on its own day, and the right one follows it. Gives the payment that stands. */
export async function correctPayment(ctx: Context, id: string, truth: PaymentCorrection): Promise<Payment> {
  const {db} = ctx;
  const wrong = await readPayment(db, id);
  if (wrong.reversedAt !== null) throw new DomainError('already_reversed');
  const {partyId = wrong.partyId, note = wrong.note, method = wrong.method, paidOn: day = wrong.day} = truth;
  const amount = truth.amount === undefined ? wrong.amount : parseAmount(truth.amount, ctx.settings.currency);
  const right = {partyId, amount, note, method, day};
  const isSameCustomer = partyId === wrong.partyId;
  await requireCustomer(db, partyId);
  await assertBookable(ctx, partyId, day, truth.invoiceIds ?? []);
  for (const each of [partyId, wrong.partyId].sort()) await changeBalance(db, each);

  const paid = new Set((await invoicesPaidBy(db, [id]))(id).map(invoice => invoice.id));
  const named = new Set(truth.invoiceIds ?? (isSameCustomer ? paid : []));
  const hasSameInvoices = named.size === paid.size && [...named].every(invoiceId => paid.has(invoiceId));
  const hasSameFields = Object.entries(right).every(([field, value]) => value === wrong[field as keyof typeof right]);
  if (hasSameFields && hasSameInvoices) return getPayment(ctx, id);

  const {handInId, balance} = await takeBack(ctx, wrong, wrong.day, truth.reason);
  if (!isSameCustomer) await settle(db, balance);
  const {driverId, takenAt, orderId, submissionId} = wrong;
  const atTheDoor = {driverId, takenAt, handInId, ...(isSameCustomer && {orderId, submissionId})};
  const rightId = await bookPayment(ctx, {...right, ...atTheDoor, correctsId: id}, [...named]);
  if (!isSameCustomer || amount !== wrong.amount) await tellOfReversal(ctx, wrong, isSameCustomer ? amount : undefined);
  return getPayment(ctx, rightId);
}
