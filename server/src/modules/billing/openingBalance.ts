import {type Day, type Invoice, parseAmount} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {type Db, newId} from '../../db';
import {requireCustomer} from './customers';
import {toInvoice} from './invoices';
import {announceBalance, changeBalance, settle, unsettle} from './ledger';

export const openingBalanceOf = (db: Db, partyId: string) =>
  db.selectFrom('invoices').selectAll().where('partyId', '=', partyId).where('orderId', 'is', null);

/** It is no issued document, so a mistake can be corrected. What had paid it is spent afresh, oldest first. */
export async function setOpeningBalance(
  ctx: AnyContext,
  partyId: string,
  {amount, dueDate}: {amount: string; dueDate: Day},
): Promise<Invoice> {
  const {db} = ctx;
  const total = parseAmount(amount, ctx.settings.currency);
  await requireCustomer(db, partyId);
  await changeBalance(db, partyId);

  const earlier = await openingBalanceOf(db, partyId).executeTakeFirst();
  const freed = earlier ? await unsettle(db, 'invoiceId', earlier.id) : 0n;
  if (earlier) {
    await db.updateTable('invoices').set({total, dueDate}).where('id', '=', earlier.id).execute();
  } else {
    const id = newId();
    const issuedAt = ctx.now.toISOString();
    await db
      .insertInto('invoices')
      .values({
        id,
        number: `OPENING-${id}`,
        partyId,
        total,
        tax: 0n,
        paid: 0n,
        issuedAt,
        day: '',
        dueDate,
        seniority: `0${id}`,
      })
      .execute();
  }
  await settle(db, await changeBalance(db, partyId, {debt: total - (earlier?.total ?? 0n) + freed, credit: freed}));
  announceBalance(ctx, partyId);
  return toInvoice(ctx, await openingBalanceOf(db, partyId).executeTakeFirstOrThrow());
}
