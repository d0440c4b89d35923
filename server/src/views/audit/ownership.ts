import {sql} from 'kysely';
import type {Db} from '../../db';
import {type AuditRules, brokenRules} from './rules';

/** Names the rows whose order is missing, or is another company's. */
const strays = (table: string, name: string) => sql<{name: string}>`
  select ${sql.ref(`record.${name}`)} as name from ${sql.table(table)} as record
  left join orders on orders.id = record."orderId"
  where record."orderId" is not null and record."partyId" <> coalesce(orders."partyId", '')`;

const RULES: AuditRules = {
  "An invoice is not for its order's customer": strays('invoices', 'number'),
  "A payment or credit note is not for its order's customer": strays('credits', 'id'),
  "A document is not for its order's company": strays('documents', 'number'),
  "A remainder or return is not for its order's company": strays('outstanding', 'id'),
  "An invoice was paid by something that is missing, or is another customer's": sql`
    select distinct invoices.number as name from allocations
    join invoices on invoices.id = allocations."invoiceId" left join credits on credits.id = "creditId"
    where invoices."partyId" <> coalesce(credits."partyId", '')`,
};

export const auditOwnership = (db: Db): Promise<string[]> => brokenRules(db, RULES);
