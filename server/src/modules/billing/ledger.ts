import {min, sum} from '@wdm/domain';
import {sql} from 'kysely';
import type {AnyContext} from '../../context';
import {type Db, newId, preparedRow, type Slots} from '../../db';
import type {BalanceRow, CreditRow} from './tables';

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

/** Spends credit on invoices until one of them runs out: on `firstInvoiceId`, then on the oldest. */
export async function settle(db: Db, {partyId, debt, credit}: BalanceRow, firstInvoiceId?: string): Promise<void> {
  const payable = min(debt, credit);
  if (payable === 0n) return;
  const unpaid = unpaidInvoices(db).select(['id', 'total', 'paid']);
  const oldest = unpaid.where('partyId', '=', partyId).orderBy('seniority').limit(1);
  const oldestCredit = db
    .selectFrom('credits')
    .select(['id', 'unapplied'])
    .where('partyId', '=', partyId)
    .where('unapplied', '>', sql.lit(0n))
    .orderBy('id')
    .limit(1);

  let preferred = firstInvoiceId ? await unpaid.where('id', '=', firstInvoiceId).executeTakeFirst() : undefined;
  for (let left = payable; left > 0n; preferred = undefined) {
    const invoice = preferred ?? (await oldest.executeTakeFirstOrThrow());
    const source = await oldestCredit.executeTakeFirstOrThrow();
    const amount = min(invoice.total - invoice.paid, source.unapplied);
    await db
      .insertInto('allocations')
      .values({id: newId(), creditId: source.id, invoiceId: invoice.id, amount})
      .execute();
    await transfer(db, source.id, invoice.id, amount);
    left -= amount;
  }
  await changeBalance(db, partyId, {debt: -payable, credit: -payable});
}

/** Undoes what one credit paid, or what paid one invoice, and returns the amount. The caller adjusts the balance. */
export async function unsettle(db: Db, side: 'creditId' | 'invoiceId', id: string): Promise<bigint> {
  const undone = await db.deleteFrom('allocations').where(side, '=', id).returningAll().execute();
  for (const {creditId, invoiceId, amount} of undone) await transfer(db, creditId, invoiceId, -amount);
  return sum(undone.map(allocation => allocation.amount));
}

export function insertCredit(db: Db, credit: Omit<CreditRow, 'id' | 'unapplied' | 'reversedAt' | 'reversedBy'>) {
  return db
    .insertInto('credits')
    .values({...credit, id: newId(), unapplied: credit.amount})
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const announceBalance = (ctx: AnyContext, partyId: string): void =>
  ctx.emit({to: {managers: true, partyId}, event: 'balance.changed', payload: {partyId}});
