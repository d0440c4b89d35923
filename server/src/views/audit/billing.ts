import {sql} from 'kysely';
import type {Db} from '../../db';
import {NUMBER_PREFIXES} from '../../modules/billing';
import {brokenRules} from './rules';

const numbering = (table: string, prefix: string) => sql<{name: string}>`
  select ${sql.lit(prefix)} as name from (
    select count(*) as issued, coalesce(max(cast(ltrim(number, 'ABCDEFGHIJKLMNOPQRSTUVWXYZ-') as bigint)), 0) as highest
    from ${sql.table(table)} where number like ${`${prefix}-%`}
  ) as numbers
  where issued <> highest or issued <> coalesce((select value from billing_counters where prefix = ${prefix}), 0)`;

const RULES = {
  'Invoice numbers have a gap': numbering('invoices', NUMBER_PREFIXES.invoice),
  'Credit note numbers have a gap': numbering('credits', NUMBER_PREFIXES.creditNote),
  'What is paid on an invoice differs from the payments and credits applied to it': sql<{name: string}>`
    select number as name from invoices
    where paid > total or paid <> (select coalesce(sum(amount), 0) from allocations where "invoiceId" = invoices.id)`,
  'A payment or credit note is not fully accounted for': sql<{name: string}>`
    select coalesce(number, id) as name from credits
    where unapplied < 0 or (case when "reversedAt" is null then amount else 0 end)
      <> unapplied + (select coalesce(sum(amount), 0) from allocations where "creditId" = credits.id)`,
  "A customer's balance differs from their invoices and credits": sql<{name: string}>`
    select code as name from parties left join balances on balances."partyId" = parties.id
    where coalesce(debt, 0) <> (select coalesce(sum(total - paid), 0) from invoices where "partyId" = parties.id)
      or coalesce(credit, 0) <> (select coalesce(sum(unapplied), 0) from credits where "partyId" = parties.id)`,
  'A customer has credit left beside an unpaid invoice': sql<{name: string}>`
    select code as name from parties join balances on balances."partyId" = parties.id where debt > 0 and credit > 0`,
  'An invoice differs from its document': sql<{name: string}>`
    select invoices.number as name from invoices left join documents on documents.id = invoices."documentId"
    where invoices."orderId" is not null and (documents.id is null or documents.total <> invoices.total)`,
};

export const auditBilling = (db: Db): Promise<string[]> => brokenRules(db, RULES);
