import {addDays, type CustomerBalance, type Debt, type DebtAge, formatAmount, type Page} from '@wdm/domain';
import {sql} from 'kysely';
import type {Context} from '../../context';
import {type Db, mapPage, matchesWords, pageInOrder, type PageRequest} from '../../db';
import {readableParty, requireCustomer} from './customers';
import {listInvoices, toInvoice} from './invoices';
import {sumOf, unpaidInvoices} from './ledger';
import {openingBalanceOf} from './openingBalance';
import type {BalanceRow} from './tables';

export async function debtOf(db: Db, partyId: string): Promise<bigint> {
  const balance = await db.selectFrom('balances').select('debt').where('partyId', '=', partyId).executeTakeFirst();
  return balance?.debt ?? 0n;
}

type Ages = Partial<Record<DebtAge, bigint>>;

/** What is unpaid, by how long it has been past its due date. */
function unpaidByAge({db, today}: Context) {
  const between = (from: string, before: string) =>
    sql<bigint>`cast(coalesce(sum(case when "dueDate" >= ${from} and "dueDate" < ${before} then total - paid end), 0) as bigint)`;
  const [month, twoMonths] = [addDays(today, -30), addDays(today, -60)];
  return unpaidInvoices(db)
    .select([
      between(month, today).as('upTo30'),
      between(twoMonths, month).as('upTo60'),
      between('', twoMonths).as('over60'),
    ])
    .where('dueDate', '<', today);
}

function figures({settings}: Context, {debt, credit}: Omit<BalanceRow, 'partyId'>, ages: Ages = {}) {
  const {upTo30 = 0n, upTo60 = 0n, over60 = 0n} = ages;
  const overdue = upTo30 + upTo60 + over60;
  const text = (amount: bigint) => formatAmount(amount, settings.currency);
  return {
    total: text(debt),
    overdue: text(overdue),
    credit: text(credit),
    ages: {notDue: text(debt - overdue), upTo30: text(upTo30), upTo60: text(upTo60), over60: text(over60)},
  };
}

export async function getDebt(ctx: Context, query: PageRequest & {partyId?: string}): Promise<Debt> {
  const {db} = ctx;
  const partyId = readableParty(ctx, query.partyId);
  if (partyId) await requireCustomer(db, partyId);
  const ages = await (partyId ? unpaidByAge(ctx).where('partyId', '=', partyId) : unpaidByAge(ctx)).executeTakeFirst();
  const sums = db.selectFrom('balances').select([sumOf('debt').as('debt'), sumOf('credit').as('credit')]);
  const balance = await (partyId ? sums.where('partyId', '=', partyId) : sums).executeTakeFirstOrThrow();
  const opening = partyId && (await openingBalanceOf(db, partyId).executeTakeFirst());
  const {items, nextCursor} = await listInvoices(ctx, {...query, unpaid: 'true'});
  return {
    ...figures(ctx, balance, ages),
    openingBalance: opening ? toInvoice(ctx, opening) : null,
    invoices: items,
    nextCursor,
  };
}

/** Every customer, so that one who owes nothing yet can be given an opening balance. */
export async function listBalances(
  ctx: Context,
  {q = '', overdue, ...request}: PageRequest & {q?: string; overdue?: string},
): Promise<Page<CustomerBalance>> {
  const debt = sql<bigint>`coalesce(balances.debt, 0)`;
  const credit = sql<bigint>`coalesce(balances.credit, 0)`;
  let query = ctx.db
    .selectFrom('parties')
    .leftJoin('balances', 'balances.partyId', 'parties.id')
    .select(['id', 'code', 'name', 'phone', debt.as('debt'), credit.as('credit')])
    .where('kind', '=', 'customer')
    .where(eb => eb.or([eb('archivedAt', 'is', null), eb(debt, '>', 0n), eb(credit, '>', 0n)]));
  if (q) query = query.where(matchesWords('search', q));
  if (overdue === 'true') {
    query = query.where('parties.id', 'in', unpaidInvoices(ctx.db).select('partyId').where('dueDate', '<', ctx.today));
  }
  // Digits of one length sort as their numbers do.
  const ranked = query.select(sql<string>`cast(1000000000000000000 + ${debt} as text)`.as('rank')).as('ranked');
  const page = await pageInOrder(ctx.db.selectFrom(ranked).selectAll(), request, ['rank', 'id'], 'desc');
  const debtors = page.items.filter(row => row.debt > 0n).map(row => row.id);
  const byAge = unpaidByAge(ctx).select('partyId').where('partyId', 'in', debtors).groupBy('partyId');
  const ages = new Map((debtors.length > 0 ? await byAge.execute() : []).map(row => [row.partyId, row]));
  return mapPage(page, ({id, code, name, phone, ...balance}) => ({
    partyId: id,
    code,
    name,
    phone,
    ...figures(ctx, balance, ages.get(id)),
  }));
}
