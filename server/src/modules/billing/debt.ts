import {type CustomerBalance, type Debt, DomainError, formatAmount, type Page} from '@wdm/domain';
import {sql} from 'kysely';
import type {Context} from '../../context';
import {type Db, matchesWords, oneMoreThan, type PageRequest, toPage} from '../../db';
import {readableParty, requireCustomer} from './customers';
import {listInvoices, toInvoice} from './invoices';
import {unpaidInvoices} from './ledger';
import {openingBalanceOf} from './openingBalance';

export async function debtOf(db: Db, partyId: string): Promise<bigint> {
  const balance = await db.selectFrom('balances').select('debt').where('partyId', '=', partyId).executeTakeFirst();
  return balance?.debt ?? 0n;
}

const sumOf = (expression: string) => sql<bigint>`cast(coalesce(sum(${sql.raw(expression)}), 0) as bigint)`;

const overdueSum = ({db, today}: Context) =>
  unpaidInvoices(db).select(sumOf('total - paid').as('overdue')).where('dueDate', '<', today);

const figures = ({settings: {currency}}: Context, row: {debt: bigint; credit: bigint; overdue: bigint | null}) => ({
  total: formatAmount(row.debt, currency),
  overdue: formatAmount(row.overdue ?? 0n, currency),
  credit: formatAmount(row.credit, currency),
});

export async function getDebt(ctx: Context, query: PageRequest & {partyId?: string}): Promise<Debt> {
  const {db} = ctx;
  const partyId = readableParty(ctx, query.partyId);
  if (partyId) await requireCustomer(db, partyId);
  const overdue = partyId ? overdueSum(ctx).where('invoices.partyId', '=', partyId) : overdueSum(ctx);
  const sums = db
    .selectFrom('balances')
    .select([sumOf('debt').as('debt'), sumOf('credit').as('credit'), overdue.as('overdue')]);
  const balance = await (partyId ? sums.where('partyId', '=', partyId) : sums).executeTakeFirstOrThrow();
  const opening = partyId && (await openingBalanceOf(db, partyId).executeTakeFirst());
  const {items, nextCursor} = await listInvoices(ctx, {...query, unpaid: 'true'});
  return {
    ...figures(ctx, balance),
    openingBalance: opening ? toInvoice(ctx, opening) : null,
    invoices: items,
    nextCursor,
  };
}

const BALANCE_CURSOR = /^(\d{1,18}):(\w+)$/;

/** Every customer, so that one who owes nothing yet can be given an opening balance. */
export async function listBalances(
  ctx: Context,
  {limit, cursor, q = ''}: PageRequest & {q?: string},
): Promise<Page<CustomerBalance>> {
  const debt = sql<bigint>`coalesce(balances.debt, 0)`;
  const credit = sql<bigint>`coalesce(balances.credit, 0)`;
  const overdue = overdueSum(ctx).where('invoices.partyId', '=', sql.ref<string>('parties.id'));
  let query = ctx.db
    .selectFrom('parties')
    .leftJoin('balances', 'balances.partyId', 'parties.id')
    .select(['id', 'code', 'name', debt.as('debt'), credit.as('credit'), overdue.as('overdue')])
    .where('kind', '=', 'customer')
    .where(eb => eb.or([eb('archivedAt', 'is', null), eb(debt, '>', 0n), eb(credit, '>', 0n)]));
  if (q) query = query.where(matchesWords('search', q));
  if (cursor) {
    const [, lastDebt, lastId] = BALANCE_CURSOR.exec(cursor) ?? [];
    if (!lastDebt || !lastId) throw new DomainError('invalid_input', {detail: 'cursor'});
    query = query.where(eb =>
      eb.or([eb(debt, '<', BigInt(lastDebt)), eb(debt, '=', BigInt(lastDebt)).and('id', '>', lastId)]),
    );
  }
  const rows = await query.orderBy(debt, 'desc').orderBy('id').limit(oneMoreThan(limit)).execute();
  const page = toPage(rows, limit, row => `${row.debt}:${row.id}`);
  return {
    ...page,
    items: page.items.map(row => ({partyId: row.id, code: row.code, name: row.name, ...figures(ctx, row)})),
  };
}
