import {priceGoods} from '@wdm/domain';
import type {Context} from '../../context';
import {type BilledLine, issueCreditNote, issueInvoice} from '../../modules/billing';
import type {ChainTotals, OrderLineRow, OrderRow} from '../../modules/orders';
import {Chain} from './Chain';

/** A chain's billed figures before a correction. */
export interface Billed extends ChainTotals {
  unitPrice: bigint;
}

/** A new price takes back what stands billed at the old one, so that a reader sees both. */
function differenceOf(line: OrderLineRow, was: Billed, delivered: bigint): BilledLine[] {
  const {sku, name, unit, taxRate} = line;
  const between = (from: bigint, to: bigint, unitPrice: bigint) => ({
    sku,
    name,
    unit,
    taxRate,
    qty: to - from,
    qtyBefore: from,
    unitPrice,
  });
  if (was.unitPrice === line.unitPrice) return [between(was.delivered, delivered, line.unitPrice)];
  return [between(was.delivered, was.credited, was.unitPrice), between(was.credited, delivered, line.unitPrice)];
}

const reversed = (line: BilledLine): BilledLine => ({
  ...line,
  qty: -line.qty,
  qtyBefore: (line.qtyBefore ?? 0n) + line.qty,
});

/** A further invoice for the lines that come to more, and a credit note for those that come to less. */
export async function billDifference(
  ctx: Context,
  order: OrderRow,
  corrected: readonly {line: OrderLineRow; was: Billed; chain: Chain}[],
): Promise<void> {
  const differences = corrected.map(({line, was, chain}) =>
    priceGoods(differenceOf(line, was, chain.totals.delivered), ctx.settings.currency),
  );
  const more = differences.filter(({net}) => net > 0n).flatMap(({lines}) => lines);
  const less = differences.filter(({net}) => net < 0n).flatMap(({lines}) => lines.map(reversed));
  await issueInvoice(ctx, {order, issuedAt: ctx.now, lines: more, corrects: true});
  if (less.length > 0) await issueCreditNote(ctx, {order, invoicedOrderId: order.id, lines: less});
}
