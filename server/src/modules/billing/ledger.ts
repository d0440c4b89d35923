import {min, sum} from '@wdm/domain';
import {type Insertable, sql} from 'kysely';
import type {AnyContext} from '../../context';
import {type Db, newId, preparedRow, type Slots} from '../../db';
import type {BalanceRow, CreditRow, InvoiceRow} from './tables';

const addToBalance = preparedRow((db, {partyId, debt, credit}: Slots<BalanceRow>) =>
  db
    .insertInto('balances')
    .values({partyId, debt, credit})
    .onConflict(conflict =>
      conflict.column('partyId').doUpdateSet(eb => ({
        debt: eb('balances.debt', '+', debt),
        credit: eb('balances.credit', '+', credit),
      })),
    )
    .returningAll(),
);

/** Also locks the customer's billing until the transaction ends, so every write starts with it. */
export const changeBalance = (db: Db, partyId: string, {debt = 0n, credit = 0n} = {}): Promise<BalanceRow> =>
  addToBalance(db, {partyId, debt, credit});

export const unpaidInvoices = (db: Db) => db.selectFrom('invoices').whereRef('paid', '<', 'total');

export const sumOf = (expression: string) => sql<bigint>`cast(coalesce(sum(${sql.raw(expression)}), 0) as bigint)`;

type Owed = Pick<InvoiceRow, 'id' | 'total' | 'paid'>;

const owed = (db: Db) => unpaidInvoices(db).select(['id', 'total', 'paid']);

async function transfer(db: Db, creditId: string, invoiceId: string, amount: bigint): Promise<void> {
  await db
    .updateTable('invoices')
    .set(eb => ({paid: eb('paid', '+', amount)}))
    .where('id', '=', invoiceId)
    .execute();
  await db
    .updateTable('credits')
    .set(eb => ({unapplied: eb('unapplied', '-', amount)}))
    .where('id', '=', creditId)
    .execute();
}

async function allocate(db: Db, creditId: string, available: bigint, invoice: Owed): Promise<bigint> {
  const amount = min(invoice.total - invoice.paid, available);
  await db.insertInto('allocations').values({id: newId(), creditId, invoiceId: invoice.id, amount}).execute();
  await transfer(db, creditId, invoice.id, amount);
  return amount;
}

/** Spends a credit that has paid nothing yet on these invoices, in their order. Gives the balance afterwards. */
export async function spend(
  db: Db,
  balance: BalanceRow,
  credit: Pick<CreditRow, 'id' | 'amount'>,
  invoiceIds: readonly string[],
): Promise<BalanceRow> {
  let spent = 0n;
  for (const id of new Set(invoiceIds)) {
    if (spent === credit.amount) break;
    const invoice = await owed(db).where('id', '=', id).executeTakeFirst();
    if (invoice) spent += await allocate(db, credit.id, credit.amount - spent, invoice);
  }
  return spent === 0n ? balance : changeBalance(db, balance.partyId, {debt: -spent, credit: -spent});
}

/** Spends credit on the oldest invoices until one of them runs out. What waits for a review is left alone. */
export async function settle(db: Db, {partyId, debt, credit}: BalanceRow): Promise<void> {
  let spent = 0n;
  while (spent < min(debt, credit)) {
    const source = await db
      .selectFrom('credits')
      .select(['id', 'unapplied'])
      .where('partyId', '=', partyId)
      .where('unapplied', '>', sql.lit(0n))
      .where('submissionId', 'is', null)
      .orderBy('id')
      .limit(1)
      .executeTakeFirst();
    if (!source) break;
    const oldest = await owed(db)
      .where('partyId', '=', partyId)
      .orderBy('seniority')
      .limit(1)
      .executeTakeFirstOrThrow();
    spent += await allocate(db, source.id, source.unapplied, oldest);
  }
  if (spent > 0n) await changeBalance(db, partyId, {debt: -spent, credit: -spent});
}

/** Undoes what one credit paid, or what paid one invoice, and returns the amount. The caller adjusts the balance. */
export async function unsettle(db: Db, side: 'creditId' | 'invoiceId', id: string): Promise<bigint> {
  const undone = await db.deleteFrom('allocations').where(side, '=', id).returningAll().execute();
  for (const {creditId, invoiceId, amount} of undone) await transfer(db, creditId, invoiceId, -amount);
  return sum(undone.map(allocation => allocation.amount));
}

export type NewCredit = Omit<Insertable<CreditRow>, 'id' | 'unapplied' | 'tax'> & {tax?: bigint};

export function insertCredit(db: Db, credit: NewCredit) {
  return db
    .insertInto('credits')
    .values({tax: 0n, ...credit, id: newId(), unapplied: credit.amount})
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const announceBalance = (ctx: AnyContext, partyId: string): void =>
  ctx.emit({to: {managers: true, partyId}, event: 'balance.changed', payload: {partyId}});
