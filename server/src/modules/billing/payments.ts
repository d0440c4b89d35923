import {DomainError, formatAmount, type Page, parseAmount, type Payment} from '@wdm/domain';
import type {Context} from '../../context';
import {type Db, pageById, type PageRequest} from '../../db';
import {notify} from '../notifications';
import {readableParty, requireCustomer} from './customers';
import {announceBalance, changeBalance, insertCredit, settle, unsettle} from './ledger';
import type {CreditRow} from './tables';

const payments = (db: Db) =>
  db
    .selectFrom('credits')
    .innerJoin('parties', 'parties.id', 'credits.partyId')
    .selectAll('credits')
    .select('parties.name as partyName')
    .where('credits.kind', '=', 'payment');

function toPayment({settings}: Context, row: CreditRow & {partyName: string}): Payment {
  const {id, partyId, partyName, note, at, reversedAt} = row;
  return {id, partyId, partyName, amount: formatAmount(row.amount, settings.currency), note, at, reversedAt};
}

export async function listPayments(ctx: Context, query: PageRequest & {partyId?: string}): Promise<Page<Payment>> {
  const partyId = readableParty(ctx, query.partyId);
  const visible = partyId ? payments(ctx.db).where('partyId', '=', partyId) : payments(ctx.db);
  const page = await pageById(visible, query, 'credits.id');
  return {...page, items: page.items.map(row => toPayment(ctx, row))};
}

export async function recordPayment(
  ctx: Context,
  {partyId, note = '', ...input}: {partyId: string; amount: string; note?: string},
): Promise<Payment> {
  const {db} = ctx;
  const amount = parseAmount(input.amount, ctx.settings.currency);
  const party = await requireCustomer(db, partyId);
  const balance = await changeBalance(db, partyId, {credit: amount});
  const row = await insertCredit(db, {
    kind: 'payment',
    number: null,
    orderId: null,
    partyId,
    amount,
    note,
    at: ctx.now.toISOString(),
    createdBy: ctx.user.id,
  });
  await settle(db, balance);
  announceBalance(ctx, partyId);
  return toPayment(ctx, {...row, partyName: party.name});
}

export async function reversePayment(ctx: Context, id: string): Promise<Payment> {
  const {db} = ctx;
  const payment = await payments(db).where('credits.id', '=', id).executeTakeFirst();
  if (!payment) throw new DomainError('not_found');
  const {partyId} = payment;

  await changeBalance(db, partyId);
  const owedAgain = await unsettle(db, 'creditId', id);
  const reversed = await db
    .updateTable('credits')
    .set({unapplied: 0n, reversedAt: ctx.now.toISOString(), reversedBy: ctx.user.id})
    .where('id', '=', id)
    .where('reversedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!reversed) throw new DomainError('already_reversed');
  await settle(db, await changeBalance(db, partyId, {debt: owedAgain, credit: owedAgain - payment.amount}));
  announceBalance(ctx, partyId);
  const {currency} = ctx.settings;
  const params = {amount: formatAmount(payment.amount, currency), currency, party: payment.partyName};
  await notify(ctx, {
    to: {managers: true, partyId},
    kind: 'payment_reversed',
    params,
    orderId: null,
    authorId: ctx.user.id,
  });
  return toPayment(ctx, {...payment, ...reversed});
}
