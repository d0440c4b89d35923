import {divideRounded, groupedBy, HUNDRED_PERCENT, parseTaxes, sum, type TaxAtRate, totalAtRate} from '@wdm/domain';
import {sql} from 'kysely';
import {type Db, inBatches} from '../../db';
import {readSettings} from '../../modules/settings';

interface Bill {
  isCredit: bigint | number;
  rootOrderId: string;
  total: bigint;
  tax: bigint;
  taxes: string | null;
}

/** What a first order, its follow-ups and its returns have left with the customer at one rate. */
type Kept = {rootOrderId: string} & Omit<TaxAtRate, 'tax'>;

function isTaxedRightly(bills: Bill[], kept: Kept[], currency: string): boolean {
  const taxesOf = (bill: Bill) => parseTaxes(JSON.parse(bill.taxes ?? '[]'), currency);
  const addsUp = (bill: Bill) =>
    sum(taxesOf(bill).map(({tax}) => tax)) === bill.tax &&
    sum(taxesOf(bill).map(({net, tax}) => net + tax)) === bill.total;
  const charged = bills.filter(bill => !bill.isCredit).flatMap(taxesOf);
  const credited = bills.filter(bill => bill.isCredit).flatMap(taxesOf);
  const standsRightly = (rate: bigint) => {
    const [plus, minus] = [totalAtRate(charged, rate), totalAtRate(credited, rate)];
    const net = kept.find(each => each.rate === rate)?.net ?? 0n;
    return plus.net - minus.net === net && (net === 0n ? plus.tax === minus.tax : plus.tax >= minus.tax);
  };
  return (
    bills.every(addsUp) &&
    charged.every(({rate, net, tax}) => tax === divideRounded(net * rate, HUNDRED_PERCENT)) &&
    [...charged, ...credited, ...kept].every(({rate}) => rate === 0n || standsRightly(rate))
  );
}

export async function auditTax(db: Db): Promise<string[]> {
  const {currency} = await readSettings(db);
  const {rows: kept} = await sql<Kept>`
    select "rootOrderId", "taxRate" as rate,
      cast(sum(case when "qtyCredited" > 0 then -amount else coalesce("deliveredAmount", 0) end) as bigint) as net
    from order_lines join orders on orders.id = "orderId" where "taxRate" > 0 group by "rootOrderId", "taxRate"`.execute(
    db,
  );
  const {rows: bills} = await sql<Bill>`
    select 0 as "isCredit", coalesce("rootOrderId", "orderId", id) as "rootOrderId", total, tax, taxes
      from invoices where tax <> 0 or taxes is not null
    union all select 1, coalesce("rootOrderId", "orderId", id), amount, tax, taxes
      from credits where tax <> 0 or taxes is not null`.execute(db);
  const [billsOf, keptOf] = [groupedBy(bills, bill => bill.rootOrderId), groupedBy(kept, each => each.rootOrderId)];

  const wrong = [...new Set([...bills, ...kept].map(each => each.rootOrderId))].filter(id => {
    try {
      return !isTaxedRightly(billsOf(id), keptOf(id), currency);
    } catch {
      return true;
    }
  });
  const codes = new Map<string, string>();
  await inBatches(wrong, async ids => {
    const orders = await db.selectFrom('orders').select(['id', 'code']).where('id', 'in', ids).execute();
    for (const {id, code} of orders) codes.set(id, code);
  });
  return wrong.map(id => `The tax billed differs from the goods kept and their rates: ${codes.get(id) ?? id}`);
}
