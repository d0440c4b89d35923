import {formatAmount, formatTaxes, type Invoice, type Page} from '@wdm/domain';
import type {AnyContext, Context} from '../../context';
import {type Db, pageById, pageInOrder, type PageRequest} from '../../db';
import {readableParty} from './customers';
import {unpaidInvoices} from './ledger';
import type {InvoiceRow} from './tables';

export function toInvoice({settings: {currency}, today}: AnyContext, row: InvoiceRow): Invoice {
  const {id, number, partyId, orderId, orderCode, issuedAt, dueDate} = row;
  return {
    id,
    kind: orderId ? 'invoice' : 'opening_balance',
    number,
    partyId,
    orderId,
    orderCode,
    total: formatAmount(row.total, currency),
    tax: formatAmount(row.tax, currency),
    taxes: row.taxes
      ? JSON.parse(row.taxes)
      : formatTaxes(orderId ? [{rate: 0n, net: row.total, tax: 0n}] : [], currency),
    paid: formatAmount(row.paid, currency),
    unpaid: formatAmount(row.total - row.paid, currency),
    issuedAt,
    dueDate,
    overdue: row.paid < row.total && dueDate < today,
    pdfKey: row.documentId,
  };
}

function pageUnpaid(db: Db, partyId: string | undefined, request: PageRequest) {
  let query = unpaidInvoices(db).selectAll();
  if (partyId) query = query.where('partyId', '=', partyId);
  return pageInOrder(query, request, ['seniority']);
}

export async function listInvoices(
  ctx: Context,
  query: PageRequest & {partyId?: string; unpaid?: 'true' | 'false'},
): Promise<Page<Invoice>> {
  const partyId = readableParty(ctx, query.partyId);
  const all = ctx.db.selectFrom('invoices').selectAll();
  const page = await (query.unpaid === 'true'
    ? pageUnpaid(ctx.db, partyId, query)
    : pageById(partyId ? all.where('partyId', '=', partyId) : all, query));
  return {...page, items: page.items.map(row => toInvoice(ctx, row))};
}
