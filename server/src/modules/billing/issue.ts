import {addDays, dayIn, formatAmount, type GoodsToPrice, priceGoods} from '@wdm/domain';
import type {Context} from '../../context';
import {currentMark, type Db, insertRows, newId, preparedRow, type Slots} from '../../db';
import {type DocumentOrder, fileDocument, readAddressee, toPricedLine} from '../documents';
import {notify} from '../notifications';
import {announceBalance, changeBalance, insertCredit, settle} from './ledger';

export interface BilledLine extends GoodsToPrice {
  sku: string;
  name: string;
  unit: string;
}

export const NUMBER_PREFIXES = {invoice: 'INV', creditNote: 'CN'} as const;

const advanceCounter = preparedRow((db, prefix: Slots<string>) =>
  db
    .insertInto('billing_counters')
    .values({prefix, value: 1n})
    .onConflict(conflict =>
      conflict.column('prefix').doUpdateSet(eb => ({value: eb('billing_counters.value', '+', 1n)})),
    )
    .returning(['value', currentMark.as('mark')]),
);

/** A counter row, unlike a sequence, leaves no gap after a rollback. It stays locked until commit, so take it late. */
async function nextNumber(db: Db, prefix: string): Promise<string> {
  const {value, mark} = await advanceCounter(db, prefix);
  return `${prefix}-${mark}${String(value).padStart(6, '0')}`;
}

function bill(allLines: readonly BilledLine[], currency: string) {
  const {lines, total} = priceGoods(
    allLines.filter(line => line.qty !== 0n),
    currency,
  );
  return {lines: lines.map(line => toPricedLine(Object.assign(line, {amount: line.net}), currency)), total};
}

/** Lines of quantity 0 are left out, and with nothing delivered there is no invoice. */
export async function issueInvoice(
  ctx: Context,
  {order, issuedAt, ...input}: {order: DocumentOrder; lines: readonly BilledLine[]; issuedAt: Date; corrects?: boolean},
): Promise<void> {
  const {db, settings} = ctx;
  const {lines, total} = bill(input.lines, settings.currency);
  if (lines.length === 0) return;
  const {party, paymentTermsDays} = await readAddressee(db, order.partyId);
  const dueDate = addDays(dayIn(issuedAt, settings.timeZone), Number(paymentTermsDays ?? settings.paymentTermsDays));

  const balance = await changeBalance(db, order.partyId, {debt: total});
  const number = await nextNumber(db, NUMBER_PREFIXES.invoice);
  const content = {kind: 'invoice', lines, dueDate, paymentDetails: settings.paymentDetails} as const;
  const documentId = await fileDocument(ctx, {order, party, number, total, issuedAt, content});
  const id = newId();
  await insertRows(db, 'invoices', [
    {
      id,
      number,
      partyId: order.partyId,
      orderId: order.id,
      signedOrderId: input.corrects ? null : order.id,
      orderCode: order.code,
      documentId,
      total,
      paid: 0n,
      issuedAt: issuedAt.toISOString(),
      dueDate,
      seniority: issuedAt.toISOString() + id,
    },
  ]);
  await settle(db, balance);
  announceBalance(ctx, order.partyId);
}

/** `order` is the return, or the corrected delivery; `invoicedOrderId` is the delivery whose invoice is credited first. */
export async function issueCreditNote(
  ctx: Context,
  {order, invoicedOrderId, ...input}: {order: DocumentOrder; invoicedOrderId: string; lines: readonly BilledLine[]},
): Promise<void> {
  const {db, now} = ctx;
  const {currency} = ctx.settings;
  const {lines, total} = bill(input.lines, currency);
  const {party} = await readAddressee(db, order.partyId);
  const invoice = await db
    .selectFrom('invoices')
    .select(['id', 'number'])
    .where('orderId', '=', invoicedOrderId)
    .orderBy('seniority')
    .executeTakeFirst();

  const balance = await changeBalance(db, order.partyId, {credit: total});
  const number = await nextNumber(db, NUMBER_PREFIXES.creditNote);
  const content = {kind: 'credit_note', lines, invoiceNumber: invoice?.number ?? null} as const;
  await fileDocument(ctx, {order, party, number, total, issuedAt: now, content});
  await insertCredit(db, {
    kind: 'credit_note',
    number,
    orderId: order.id,
    partyId: order.partyId,
    amount: total,
    note: '',
    at: now.toISOString(),
    createdBy: ctx.user.id,
  });
  await settle(db, balance, invoice?.id);
  announceBalance(ctx, order.partyId);
  const params = {number, code: order.code, amount: formatAmount(total, currency), currency};
  await notify(ctx, {to: {partyId: order.partyId}, kind: 'credit_issued', params, orderId: order.id});
}
