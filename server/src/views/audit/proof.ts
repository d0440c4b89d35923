import {formatAmount, parseAmount, sum} from '@wdm/domain';
import {sql} from 'kysely';
import {type Db, everyRow, type Tables} from '../../db';
import {contentOf, isWholePng} from '../../modules/delivery';
import type {BillContent, Snapshot} from '../../modules/documents';
import {workOf} from '../../modules/unbookedWork';
import {type AuditRules, brokenRules} from './rules';

const RULES: AuditRules = {
  'An order lacks its delivery note or receipt slip': sql`
    select code as name from orders
    where (status = 'delivered' or (type = 'purchase' and "placedAt" is not null)) and not exists (
      select 1 from documents where "orderId" = orders.id and kind in ('delivery_note', 'receipt_slip'))`,
  'A credit note differs from its document': sql`
    select number as name from credits where kind = 'credit_note' and not exists (
      select 1 from documents
      where "orderId" = credits."orderId" and number = credits.number and total = credits.amount)`,
  "An order's signature is missing, or is another order's": sql`
    select code as name from orders left join signatures on signatures.id = "signatureId"
    where "signatureId" is not null and orders.id <> coalesce(signatures."orderId", '')`,
  'A signature is neither on its order nor in a review': sql`
    select distinct code as name from signatures join orders on orders.id = signatures."orderId"
    where signatures.id <> coalesce(orders."signatureId", '') and not exists (
      select 1 from submissions where "orderId" = orders.id and "signatureId" = signatures.id)`,
  "An order's status is missing from its history": sql`
    select code as name from orders
    where not exists (select 1 from order_events where "orderId" = orders.id and status = orders.status)`,
  "A production order's finish is missing from its history": sql`
    select code as name from production_orders as run where status = 'done'
      and not exists (select 1 from production_events where "productionOrderId" = run.id and kind = 'finished')`,
  'A count difference has no count': sql`
    select sku as name from products where id in (select "productId" from stock_movements where cause = 'count')
      and not exists (select 1 from stock_counts where "productId" = products.id)`,
};

const totalOf = ({lines, taxes = []}: BillContent, currency: string): bigint =>
  sum([...lines.map(line => line.amount), ...taxes.map(each => each.tax)].map(amount => parseAmount(amount, currency)));

function agreesWithSnapshot(document: Tables['documents']): boolean {
  const {business, party, number, orderCode, issuedAt, total, content}: Snapshot = JSON.parse(document.snapshot);
  const isBill = content.kind === 'invoice' || content.kind === 'credit_note';
  return (
    content.kind === document.kind &&
    number === document.number &&
    orderCode === document.orderCode &&
    issuedAt === document.issuedAt &&
    total === (document.total === null ? null : formatAmount(document.total, business.currency)) &&
    party.name !== '' &&
    (content.lines.length > 0 || content.kind === 'receipt_slip') &&
    (!isBill || totalOf(content, business.currency) === document.total)
  );
}

/** Content that cannot even be read is unsound too. */
async function unsound<Row>(rows: AsyncIterable<Row>, isSound: (row: Row) => boolean, problem: (row: Row) => string) {
  const problems = [];
  for await (const row of rows) {
    try {
      if (!isSound(row)) problems.push(problem(row));
    } catch {
      problems.push(problem(row));
    }
  }
  return problems;
}

export async function auditProof(db: Db): Promise<string[]> {
  const signatures = db
    .selectFrom('signatures')
    .leftJoin('orders', 'orders.id', 'signatures.orderId')
    .select(['signatures.id', 'code', 'signerName', 'image']);
  return [
    ...(await brokenRules(db, RULES)),
    ...(await unsound(
      everyRow(db.selectFrom('documents').selectAll()),
      agreesWithSnapshot,
      ({kind, number}) => `A document's content is damaged: ${kind.replace('_', ' ')} ${number}`,
    )),
    ...(await unsound(
      everyRow(signatures, 'signatures.id'),
      ({signerName, image}) => signerName !== '' && isWholePng(image),
      ({code, id}) => `A signature's name or image is damaged: ${code ?? id}`,
    )),
    ...(await unsound(
      everyRow(db.selectFrom('unbooked_work').select(['id', 'content', 'signerName', 'image'])),
      work =>
        Boolean(workOf(work).payment ?? workOf(work).goods.length) &&
        (work.signerName === null || Boolean(work.image?.length)),
      ({id}) => `The goods or signature of work kept after a restore are damaged: ${id}`,
    )),
    ...(await unsound(
      everyRow(db.selectFrom('submissions').select(['id', 'content'])),
      submission => contentOf(submission).lines.length > 0,
      ({id}) => `The goods of a signature in review are damaged: ${id}`,
    )),
  ];
}
