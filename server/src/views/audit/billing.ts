import {sql} from 'kysely';
import type {Db} from '../../db';
import {NUMBER_PREFIXES} from '../../modules/billing';
import {brokenRules} from './rules';
import {auditTax} from './tax';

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
    select code as name from parties join balances on balances."partyId" = parties.id 
    where debt > 0 and credit > (
      select coalesce(sum(unapplied), 0) from credits where "partyId" = parties.id and "submissionId" is not null)`,
  'A payment waits for a review that is over': sql<{name: string}>`
    select id as name from credits
    where "submissionId" is not null and "submissionId" not in (select id from submissions where "reviewedAt" is null)`,
  'An invoice, credit note, payment or reversal has no day': sql<{name: string}>`
    select number as name from invoices where (day = '') <> ("orderId" is null)
    union all select coalesce(number, id) from credits
    where day = '' or ("reversedAt" is null) <> ("reversedOn" is null or "reversalId" is null)`,
  "A hand-in's difference does not follow from its payments": sql<{name: string}>`
    select id as name from hand_ins left join (
      select "handInId", sum(amount) as taken from credits where "reversedAt" is null group by "handInId"
    ) as cash on "handInId" = hand_ins.id where amount - difference <> coalesce(taken, 0)`,
  "Cash is not in its driver's first hand-in after it was taken": sql<{name: string}>`
    select credits.id as name from credits left join hand_ins as own on own.id = "handInId"
    where ("handInId" is not null and (own.id is null or own.at < "takenAt"
        or own."driverId" <> coalesce(credits."driverId", '') or coalesce(method, '') <> 'cash'))
      or (method = 'cash' and "reversedAt" is null and exists (
        select 1 from hand_ins where "driverId" = credits."driverId" and at > "takenAt" and (own.id is null or at < own.at)))`,

  'An invoice differs from its document': sql<{name: string}>`
    select invoices.number as name from invoices left join documents on documents.id = invoices."documentId"
    where invoices."orderId" is not null and (documents.id is null or documents.total <> invoices.total)`,
};

export const auditBilling = async (db: Db): Promise<string[]> => [
  ...(await brokenRules(db, RULES)),
  ...(await auditTax(db)),
];
