import {
  type Day,
  DomainError,
  formatAmount,
  type Statement,
  type StatementEntry,
  type StatementQuery,
} from '@wdm/domain';
import {sql} from 'kysely';
import type {Context} from '../../context';
import {readableParty, requireCustomer} from './customers';

export interface AccountEntry extends Pick<StatementEntry, 'id' | 'kind' | 'day' | 'number' | 'method' | 'note'> {
  partyId: string;
  orderId: string | null;
  driverId: string | null;
  /** What it adds to the debt. */
  amount: bigint;
}

/** All that has changed customers' balances from a day on. Statements and the accountant's export both add these up. */
export function entriesSince(from: Day, partyId?: string) {
  const theirs = partyId ? sql`and "partyId" = ${partyId}` : sql``;
  // The few reversals are found by their day, and not among all of a customer's payments.
  const theirsUnindexed = partyId ? sql`and "partyId" || '' = ${partyId}` : sql``;
  return sql<AccountEntry>`(
    select id, 'invoice' as kind, day, "partyId", "orderId", number, null as method, null as "driverId", '' as note, total as amount
      from invoices where day >= ${from} ${theirs}
    union all select id, kind, day, "partyId", "orderId", number, method, "driverId", note, -amount
      from credits where day >= ${from} ${theirs}
    union all select "reversalId", 'reversal', "reversedOn", "partyId", "orderId", number, method, "driverId", note, amount
      from credits where "reversedOn" >= ${from} ${theirsUnindexed})`;
}

type Row = {opening: bigint} & ((AccountEntry & Pick<StatementEntry, 'orderCode' | 'pdfKey'>) | {id: null});

export async function getStatement(ctx: Context, {from, to, ...query}: StatementQuery): Promise<Statement> {
  const partyId = readableParty(ctx, query.partyId);
  if (!partyId) throw new DomainError('invalid_input', {detail: 'partyId'});
  if (to < from) throw new DomainError('range_reversed');
  await requireCustomer(ctx.db, partyId);

  // It works back from today's balance, so earlier years are not read. One statement sees the books at one moment.
  const {rows} = await sql<Row>`
    with since as ${entriesSince(from, partyId)}
    select opening, since.*, orders.code as "orderCode", documents.id as "pdfKey"
    from (
      select cast(coalesce((select debt - credit from balances where "partyId" = ${partyId}), 0)
        - (select coalesce(sum(amount), 0) from since) as bigint) as opening
    ) as brought_forward
    left join since on since.day <= ${to}
    left join orders on orders.id = since."orderId"
    left join documents on documents."orderId" = since."orderId" and documents.number = since.number
    order by since.day, since.id`.execute(ctx.db);

  const text = (amount: bigint) => formatAmount(amount, ctx.settings.currency);
  const opening = rows[0]?.opening ?? 0n;
  let balance = opening;
  const entries = rows.flatMap(row => {
    if (row.id === null) return [];
    const {id, kind, day, number, orderCode, method, note, pdfKey, amount} = row;
    balance += amount;
    return {id, kind, day, number, orderCode, method, note, pdfKey, amount: text(amount), balance: text(balance)};
  });
  return {partyId, opening: text(opening), closing: text(balance), entries};
}
