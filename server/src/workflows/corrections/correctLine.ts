import {DomainError, formatQty, type LineCorrection, parsePrice, parseQty} from '@wdm/domain';
import type {Context} from '../../context';
import type {OrderLineRow, OrderRow} from '../../modules/orders';
import {type Chain, shortOf} from './Chain';

/** What a line should have said. */
export interface Truth {
  qtyLoaded: bigint | null;
  qtyDelivered: bigint | null;
  unitPrice: bigint;
  notWanted: boolean | undefined;
}

export function truthOf(line: OrderLineRow, {qtyCounted, qtyDelivered, unitPrice, notWanted}: LineCorrection): Truth {
  if (line.qtyDelivered === null && (qtyDelivered ?? unitPrice ?? notWanted) !== undefined)
    throw new DomainError('only_load_correctable');
  const or = (text: string | undefined, stored: bigint | null) => (text === undefined ? stored : parseQty(text));
  const isSale = line.orderType === 'sales';
  return {
    qtyLoaded: isSale ? or(qtyCounted, line.qtyLoaded) : null,
    qtyDelivered: or(isSale ? qtyDelivered : (qtyCounted ?? qtyDelivered), line.qtyDelivered),
    unitPrice: unitPrice === undefined ? line.unitPrice : parsePrice(unitPrice),
    notWanted,
  };
}

export interface WrongLine {
  line: OrderLineRow;
  chain: Chain;
  truth: Truth;
}

export const changesQuantity = ({line, truth}: WrongLine): boolean =>
  truth.qtyLoaded !== line.qtyLoaded || truth.qtyDelivered !== line.qtyDelivered;

function correctPrice({settings, now}: Context, chain: Chain, line: OrderLineRow, unitPrice: bigint): void {
  if (line.orderType === 'purchase') {
    const orderedPrice = line.orderedPrice ?? line.unitPrice;
    Object.assign(line, {unitPrice, orderedPrice: orderedPrice === unitPrice ? null : orderedPrice});
    return;
  }
  for (const each of chain.lines) Object.assign(each, {unitPrice, priceOverriddenAt: now.toISOString()});
  chain.repriceReturns(unitPrice, settings.currency);
}

/** Works the line's chain out again in memory. */
export function correctLine(ctx: Context, order: OrderRow, wrong: WrongLine): void {
  const {line, chain} = wrong;
  const {qtyLoaded, qtyDelivered, unitPrice, notWanted} = wrong.truth;
  if (changesQuantity(wrong)) {
    const restWasWaived = order.type === 'purchase' && shortOf(line) > 0n && chain.remaindersOf(line).length === 0;
    chain.restate(line, () => Object.assign(line, {qtyLoaded, qtyDelivered}), !(notWanted ?? restWasWaived));
  }
  if (notWanted === false) chain.wantAgain(line);
  const {delivered, returned} = chain.totals;
  if (delivered < returned) throw new DomainError('less_than_returned', {qty: formatQty(returned), product: line.name});
  if (unitPrice !== line.unitPrice) correctPrice(ctx, chain, line, unitPrice);
  chain.reprice(ctx.settings.currency);
}
