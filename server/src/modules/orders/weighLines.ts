import {assertFitsUnits, netOf, requestedQty, weigh} from '@wdm/domain';
import type {Context} from '../../context';
import type {OrderLineRow} from './tables';

/** The same counts or recounts, each with its line as the count leaves it: weighed goods are ordered as they weigh. */
export async function weighLines<Count extends {line: OrderLineRow; qty: bigint}>(
  {db, settings}: Context,
  counts: readonly Count[],
): Promise<Count[]> {
  const productIds = counts.flatMap(({line, qty}) => (qty === requestedQty(line) ? [] : line.productId));
  const query = db.selectFrom('products').select(['id', 'wholeUnits', 'tolerance']).where('id', 'in', productIds);
  const products = new Map((productIds.length > 0 ? await query.execute() : []).map(row => [row.id, row]));

  return counts.map(count => {
    const {line, qty} = count;
    const {wholeUnits, tolerance = 0n} = products.get(line.productId) ?? {};
    assertFitsUnits(qty, {name: line.name, wholeUnits: wholeUnits === 1n}, requestedQty(line));
    const weighed = weigh(line, qty, tolerance);
    if (weighed.qtyOrdered === line.qtyOrdered) return count;
    const amount = netOf({...line, qty: weighed.qtyOrdered}, settings.currency);
    return {...count, line: {...line, ...weighed, amount}};
  });
}
