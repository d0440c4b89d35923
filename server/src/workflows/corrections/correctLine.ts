import {DomainError, formatQty, type LineCorrection, parsePrice, parseQty, SHORTFALL_REASONS} from '@wdm/domain';
import type {Context} from '../../context';
import type {OrderLineRow, OrderRow} from '../../modules/orders';
import {loadedAt, recountTrip, redeliver, reload} from '../../modules/stock';
import {Chain, shortOf} from './Chain';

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

/** Puts a sale's goods where they would have been. */
async function correctPlaces(
  ctx: Context,
  order: OrderRow,
  chain: Chain,
  line: OrderLineRow,
  truth: Truth,
): Promise<void> {
  const [loaded, delivered] = [truth.qtyLoaded ?? 0n, truth.qtyDelivered ?? 0n];
  const endedAt = order.deliveredAt ?? order.stoppedAt;
  const startedAt = await loadedAt(ctx.db, line, order.checkedAt ?? order.createdAt);
  if (endedAt === null) return reload(ctx, line, line.qtyLoaded ?? 0n, loaded, startedAt);

  const reason = SHORTFALL_REASONS.find(code => code === chain.remaindersOf(line)[0]?.reason) ?? null;
  const trip = {
    order,
    line,
    loaded: line.qtyLoaded ?? 0n,
    delivered: line.qtyDelivered ?? 0n,
    loadedAt: startedAt,
    endedAt,
    reason,
  };
  // A load that was counted too low explains a larger delivery, so it is put right first.
  if (loaded > trip.loaded) {
    await recountTrip(ctx, trip, loaded);
    trip.loaded = loaded;
  }
  const followUp = chain.openAfter(line);
  const taken = await redeliver(ctx, trip, delivered, followUp?.qtyLoaded ?? 0n);
  if (followUp?.qtyLoaded) followUp.qtyLoaded -= taken;
  if (loaded < trip.loaded) await recountTrip(ctx, {...trip, delivered}, loaded);
}

function correctPrice({settings, now}: Context, chain: Chain, line: OrderLineRow, unitPrice: bigint): void {
  if (line.orderType === 'purchase') {
    const orderedPrice = line.orderedPrice ?? line.unitPrice;
    Object.assign(line, {unitPrice, orderedPrice: orderedPrice === unitPrice ? null : orderedPrice});
    return;
  }
  for (const each of chain.lines) Object.assign(each, {unitPrice, priceOverriddenAt: now.toISOString()});
  chain.repriceReturns(unitPrice, settings.currency);
}

/** Moves the goods, and works the line's chain out again in memory. */
export async function correctLine(
  ctx: Context,
  order: OrderRow,
  chain: Chain,
  line: OrderLineRow,
  truth: Truth,
): Promise<void> {
  const {qtyLoaded, qtyDelivered, unitPrice, notWanted} = truth;
  if (qtyLoaded !== line.qtyLoaded || qtyDelivered !== line.qtyDelivered) {
    if (order.type === 'sales') await correctPlaces(ctx, order, chain, line, truth);
    const restWasWaived = order.type === 'purchase' && shortOf(line) > 0n && chain.remaindersOf(line).length === 0;
    chain.restate(line, () => Object.assign(line, {qtyLoaded, qtyDelivered}), !(notWanted ?? restWasWaived));
  }
  if (notWanted === false) chain.wantAgain(line);
  const {delivered, returned} = chain.totals;
  if (delivered < returned) throw new DomainError('less_than_returned', {qty: formatQty(returned), product: line.name});
  if (unitPrice !== line.unitPrice) correctPrice(ctx, chain, line, unitPrice);
  chain.reprice(ctx.settings.currency);
}
