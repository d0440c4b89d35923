import {
  ACCOUNT_TABLES,
  type AccountTable,
  type DayRange,
  DomainError,
  formatAmount,
  formatPercent,
  groupedBy,
  MAX_EXPORTED_LINES,
  parseTaxes,
  type reportRoutes,
  type RouteRequest,
  sum,
  totalAtRate,
} from '@wdm/domain';
import {wordsIn} from '@wdm/domain/serverWords';
import {sql} from 'kysely';
import {inBatches} from '../../../db';
import {type AccountEntry, entriesSince, invoicesPaidBy} from '../../../modules/billing';
import type {BillContent, Snapshot} from '../../../modules/documents';
import type {ReportContext} from '../scope';
import {type Columns, money, plain, type Sheet, sheetOf} from './sheet';
import {type FileResponse} from '../../../fileResponse';
import {spreadsheetFile} from './files';
import {handInSheet} from './handInSheet';

/** Invoices and credit notes, each with its document. */
const billsWithin = ({from, to}: DayRange) => sql`(
  select day, "orderId", number, total, tax from invoices where day between ${from} and ${to}
  union all select day, "orderId", number, amount, tax from credits
    where day between ${from} and ${to} and kind = 'credit_note') as bill`;

async function assertExportable({db}: ReportContext, range: DayRange): Promise<void> {
  const {rows} = await sql<{lines: bigint | null}>`
    select cast(sum("lineCount") as bigint) as lines
    from ${billsWithin(range)} left join orders on orders.id = bill."orderId"`.execute(db);
  if ((rows[0]?.lines ?? 0n) > MAX_EXPORTED_LINES)
    throw new DomainError('too_much_to_export', {limit: MAX_EXPORTED_LINES});
}

/** As they were issued, whatever has been renamed since. */
async function readBills(ctx: ReportContext, range: DayRange) {
  await assertExportable(ctx, range);
  const {rows} = await sql<{day: string; total: bigint; tax: bigint; snapshot: string}>`
    select bill.day, bill.total, bill.tax, snapshot from ${billsWithin(range)}
    left join documents on documents."orderId" = bill."orderId" and documents.number = bill.number
    order by bill.day, documents.id`.execute(ctx.db);
  return rows.map(({snapshot, ...bill}) => {
    const {party, number, orderCode, content}: Snapshot & {content: BillContent} = JSON.parse(snapshot);
    const taxes = content.taxes ? parseTaxes(content.taxes, ctx.currency) : [{rate: 0n, net: bill.total, tax: 0n}];
    return {...bill, party, number, orderCode, content, taxes};
  });
}

type Bill = Awaited<ReturnType<typeof readBills>>[number];

const amountCell = (ctx: ReportContext, amount: bigint) => money(ctx, formatAmount(amount, ctx.currency));

const ofKind = (bills: Bill[], kind: 'invoice' | 'credit_note') => bills.filter(bill => bill.content.kind === kind);

const ratesOf = (bills: Bill[]) =>
  [...new Set(bills.flatMap(bill => bill.taxes.map(each => each.rate)))].sort((a, b) => Number(a - b));

function billSheet(ctx: ReportContext, name: 'invoices' | 'creditNotes', bills: Bill[], own: Columns<Bill>): Sheet {
  const t = wordsIn(ctx.locale, 'sheets');
  const rates = ratesOf(bills);
  const byRate = (rates.some(each => each > 0n) ? rates : []).flatMap(rate =>
    (['net', 'tax'] as const).map(figure => [
      `${t(figure)} ${formatPercent(rate)}%`,
      (bill: Bill) => amountCell(ctx, totalAtRate(bill.taxes, rate)[figure]),
    ]),
  );
  return sheetOf(
    ctx,
    name,
    bills,
    {
      number: bill => bill.number,
      day: bill => bill.day,
      ...own,
      order: bill => bill.orderCode,
      customerCode: bill => bill.party.code,
      customer: bill => bill.party.name,
      taxId: bill => bill.content.partyTaxId ?? null,
      net: bill => amountCell(ctx, bill.total - bill.tax),
      tax: bill => amountCell(ctx, bill.tax),
      gross: bill => amountCell(ctx, bill.total),
    },
    Object.fromEntries(byRate),
  );
}

const opposite = (decimal: string) => (decimal.startsWith('-') ? decimal.slice(1) : `-${decimal}`);

/** A credit note's lines are below 0, so that the column adds up to the period's sales. */
function lineSheet(ctx: ReportContext, bills: Bill[]): Sheet {
  const lines = bills.flatMap(bill => {
    const signed = bill.content.kind === 'credit_note' ? opposite : String;
    const {lines: billed}: BillContent = bill.content;
    return billed.map(line => ({bill, line, signed}));
  });
  return sheetOf(ctx, 'billedLines', lines, {
    number: ({bill}) => bill.number,
    day: ({bill}) => bill.day,
    customerCode: ({bill}) => bill.party.code,
    sku: ({line}) => line.sku,
    product: ({line}) => line.name,
    unit: ({line}) => line.unit,
    quantity: ({line, signed}) => plain(signed(line.qty)),
    unitPrice: ({line}) => plain(line.unitPrice),
    net: ({line, signed}) => money(ctx, signed(line.amount)),
    taxRate: ({line}) => plain(line.taxRate ?? '0'),
  });
}

function taxSheet(ctx: ReportContext, bills: Bill[]): Sheet {
  const taxesOf = (kind: 'invoice' | 'credit_note') => ofKind(bills, kind).flatMap(bill => bill.taxes);
  const [charged, credited] = [taxesOf('invoice'), taxesOf('credit_note')];
  const rates = ratesOf(bills).map(rate => ({
    rate,
    plus: totalAtRate(charged, rate),
    minus: totalAtRate(credited, rate),
  }));
  return sheetOf(ctx, 'taxes', rates, {
    taxRate: ({rate}) => plain(formatPercent(rate)),
    netInvoiced: ({plus}) => amountCell(ctx, plus.net),
    taxInvoiced: ({plus}) => amountCell(ctx, plus.tax),
    netCredited: ({minus}) => amountCell(ctx, minus.net),
    taxCredited: ({minus}) => amountCell(ctx, minus.tax),
    net: ({plus, minus}) => amountCell(ctx, plus.net - minus.net),
    tax: ({plus, minus}) => amountCell(ctx, plus.tax - minus.tax),
  });
}

/** A reversal is a row of its own, below 0. */
async function paymentSheet(ctx: ReportContext, {from, to}: DayRange): Promise<Sheet> {
  const t = wordsIn(ctx.locale, 'billing');
  const {rows} = await sql<AccountEntry & {code: string; name: string; driverName: string | null}>`
    select entry.*, parties.code, parties.name, users."displayName" as "driverName"
    from ${entriesSince(from)} as entry
    left join parties on parties.id = entry."partyId" left join users on users.id = entry."driverId"
    where entry.day <= ${to} and entry.kind in ('payment', 'reversal') order by entry.day, entry.id`.execute(ctx.db);
  const numbers = new Map<string, string>();
  await inBatches(
    rows.map(row => row.id),
    async ids => {
      const paidBy = await invoicesPaidBy(ctx.db, ids);
      for (const id of ids)
        numbers.set(
          id,
          paidBy(id)
            .map(invoice => invoice.number ?? t('openingBalance'))
            .join(', '),
        );
    },
  );
  return sheetOf(ctx, 'payments', rows, {
    day: row => row.day,
    entry: row => t(`entry.${row.kind}`),
    customerCode: row => row.code,
    customer: row => row.name,
    amount: row => amountCell(ctx, -row.amount),
    method: row => row.method && t(`methods.${row.method}`),
    driver: row => row.driverName,
    reference: row => row.note,
    invoices: row => numbers.get(row.id) ?? null,
  });
}

/** Each customer's statement in one row. */
async function balanceSheet(ctx: ReportContext, {from, to}: DayRange): Promise<Sheet> {
  const {rows: totals} = await sql<{partyId: string; part: AccountEntry['kind'] | 'later'; amount: bigint}>`
    select "partyId", case when day > ${to} then 'later' else kind end as part, cast(sum(amount) as bigint) as amount
    from ${entriesSince(from)} as entry group by 1, 2`.execute(ctx.db);
  const totalsOf = groupedBy(totals, total => total.partyId);
  const customers = await ctx.db
    .selectFrom('balances')
    .innerJoin('parties', 'parties.id', 'balances.partyId')
    .select(['id', 'code', 'name', 'debt', 'credit'])
    .orderBy('code')
    .execute();
  const accounts = customers.flatMap(({id, code, name, debt, credit}) => {
    const of = (...parts: string[]) =>
      sum(totalsOf(id).flatMap(({part, amount}) => (parts.includes(part) ? amount : [])));
    const [invoiced, credited, paid] = [of('invoice'), -of('credit_note'), -of('payment', 'reversal')];
    const closing = debt - credit - of('later');
    const isIdle = [invoiced, credited, paid, closing].every(amount => amount === 0n);
    return isIdle ? [] : {code, name, invoiced, credited, paid, closing};
  });
  return sheetOf(ctx, 'accounts', accounts, {
    customerCode: row => row.code,
    customer: row => row.name,
    opening: row => amountCell(ctx, row.closing - row.invoiced + row.credited + row.paid),
    invoiced: row => amountCell(ctx, row.invoiced),
    credited: row => amountCell(ctx, row.credited),
    paid: row => amountCell(ctx, row.paid),
    closing: row => amountCell(ctx, row.closing),
  });
}

type Request = RouteRequest<typeof reportRoutes.exportAccounts>['query'];

export async function exportAccounts(ctx: ReportContext, {format, table, ...range}: Request): Promise<FileResponse> {
  const only = table ?? (format === 'csv' ? 'invoices' : undefined);
  let read: Promise<Bill[]> | undefined;
  const bills = () => (read ??= readBills(ctx, range));
  const makers: Record<AccountTable, () => Promise<Sheet>> = {
    invoices: async () =>
      billSheet(ctx, 'invoices', ofKind(await bills(), 'invoice'), {
        dueDate: ({content}) => (content.kind === 'invoice' ? content.dueDate : null),
      }),
    creditNotes: async () =>
      billSheet(ctx, 'creditNotes', ofKind(await bills(), 'credit_note'), {
        invoice: ({content}) => (content.kind === 'credit_note' ? content.invoiceNumber : null),
      }),
    billedLines: async () => lineSheet(ctx, await bills()),
    payments: () => paymentSheet(ctx, range),
    handIns: () => handInSheet(ctx, range),
    taxes: async () => taxSheet(ctx, await bills()),
    accounts: () => balanceSheet(ctx, range),
  };
  const sheets = [];
  for (const name of only ? [only] : ACCOUNT_TABLES) sheets.push(await makers[name]());
  return spreadsheetFile(`${only ?? 'accounts'}-${range.from}-${range.to}`, format, sheets);
}
