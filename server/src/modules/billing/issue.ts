import {
  addDays,
  dayIn,
  formatAmount,
  formatPercent,
  formatTaxes,
  type GoodsToPrice,
  parseTaxes,
  type Priced,
  priceGoods,
  sum,
  taxToCredit,
} from '@wdm/domain';
import type {Context} from '../../context';
import {currentMark, type Db, insertRows, newId, preparedRow, type Slots} from '../../db';
import {type DocumentOrder, fileDocument, readAddressee, toPricedLine} from '../documents';
import {notify} from '../notifications';
import {announceBalance, changeBalance, insertCredit, settle, spend} from './ledger';
import {applyToTheirStop, takenBeforeInvoice} from './doorPayments';
import {type TaxColumns} from './tables';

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

type PricedBill = Pick<Priced<BilledLine>, 'lines' | 'net' | 'taxes'>;

const price = (lines: readonly BilledLine[], currency: string): PricedBill =>
  priceGoods(
    lines.filter(line => line.qty !== 0n),
    currency,
  );

const isTaxed = ({taxes}: PricedBill) => taxes.some(({rate}) => rate > 0n);

/** What a bill's document shows, and what its row keeps of that. Without a rate, neither speaks of tax. */
function bill({settings}: Context, order: DocumentOrder, priced: PricedBill, partyTaxId: string) {
  const {currency} = settings;
  const taxes = isTaxed(priced) ? formatTaxes(priced.taxes, currency) : undefined;
  const tax = sum(priced.taxes.map(each => each.tax));
  const lines = priced.lines.map(line =>
    Object.assign(toPricedLine(Object.assign(line, {amount: line.net}), currency), {
      taxRate: taxes && formatPercent(line.taxRate ?? 0n),
    }),
  );
  const columns: TaxColumns = taxes
    ? {tax, taxes: JSON.stringify(taxes), rootOrderId: order.rootOrderId}
    : {tax, taxes: null, rootOrderId: null};
  const shown = {lines, taxes, businessTaxId: settings.taxId || undefined, partyTaxId: partyTaxId || undefined};
  return {total: priced.net + tax, shown, columns};
}

async function priceCredit(ctx: Context, order: DocumentOrder, lines: readonly BilledLine[]): Promise<PricedBill> {
  const {currency} = ctx.settings;
  const priced = price(lines, currency);
  if (!isTaxed(priced)) return priced;
  const taxesIn = async (table: 'invoices' | 'credits') => {
    const bills = await ctx.db.selectFrom(table).select('taxes').where('rootOrderId', '=', order.rootOrderId).execute();
    return bills.flatMap(({taxes}) => parseTaxes(JSON.parse(taxes ?? '[]'), currency));
  };
  const [charged, credited] = await Promise.all([taxesIn('invoices'), taxesIn('credits')]);
  return {...priced, taxes: priced.taxes.map(each => taxToCredit(each, charged, credited))};
}

interface InvoiceRequest {
  order: DocumentOrder & {driverId: string | null};
  lines: readonly BilledLine[];
  issuedAt: Date;
  corrects?: boolean;
}

/** Lines of quantity 0 are left out, and with nothing delivered there is no invoice. */
export async function issueInvoice(ctx: Context, {order, issuedAt, ...input}: InvoiceRequest): Promise<void> {
  const {db, settings} = ctx;
  const priced = price(input.lines, settings.currency);
  if (priced.lines.length === 0) return;
  const {party, paymentTermsDays, taxId} = await readAddressee(db, order.partyId);
  const {total, shown, columns} = bill(ctx, order, priced, taxId);
  const day = dayIn(issuedAt, settings.timeZone);
  const dueDate = addDays(day, Number(paymentTermsDays ?? settings.paymentTermsDays));

  const [balance, taken] = await Promise.all([
    changeBalance(db, order.partyId, {debt: total}),
    input.corrects ? [] : takenBeforeInvoice(db, order, day),
  ]);
  const number = await nextNumber(db, NUMBER_PREFIXES.invoice);
  const content = {kind: 'invoice', ...shown, dueDate, paymentDetails: settings.paymentDetails} as const;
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
      day,
      ...columns,
    },
  ]);
  await settle(db, balance);
  await applyToTheirStop(db, taken);
  announceBalance(ctx, order.partyId);
}

/** `order` is the return, or the corrected delivery; `invoicedOrderId` is the delivery whose invoice is credited first. */
export async function issueCreditNote(
  ctx: Context,
  {order, invoicedOrderId, ...input}: {order: DocumentOrder; invoicedOrderId: string; lines: readonly BilledLine[]},
): Promise<void> {
  const {db, now} = ctx;
  const {currency} = ctx.settings;
  const {party, taxId} = await readAddressee(db, order.partyId);
  const {total, shown, columns} = bill(ctx, order, await priceCredit(ctx, order, input.lines), taxId);
  const invoice = await db
    .selectFrom('invoices')
    .select(['id', 'number'])
    .where('orderId', '=', invoicedOrderId)
    .orderBy('seniority')
    .executeTakeFirst();

  const balance = await changeBalance(db, order.partyId, {credit: total});
  const number = await nextNumber(db, NUMBER_PREFIXES.creditNote);
  const isCorrection = order.id === invoicedOrderId;
  const content = {kind: 'credit_note', ...shown, invoiceNumber: invoice?.number ?? null, isCorrection} as const;
  await fileDocument(ctx, {order, party, number, total, issuedAt: now, content});
  const credit = await insertCredit(db, {
    ...columns,
    day: ctx.today,
    kind: 'credit_note',
    number,
    orderId: order.id,
    partyId: order.partyId,
    amount: total,
    note: '',
    at: now.toISOString(),
    createdBy: ctx.user.id,
  });
  await settle(db, await spend(db, balance, credit, invoice ? [invoice.id] : []));
  announceBalance(ctx, order.partyId);
  const params = {number, code: order.code, amount: formatAmount(total, currency), currency};
  await notify(ctx, {to: {partyId: order.partyId}, kind: 'credit_issued', params, orderId: order.id});
}
