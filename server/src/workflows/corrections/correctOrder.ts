import {assertFitsUnits, canDo, type Corrections, DomainError, pairWithEntries} from '@wdm/domain';
import type {Context} from '../../context';
import {restateOutstanding} from '../../modules/delivery';
import {fileReceiptSlip} from '../../modules/documents';
import {
  isLive,
  isStale,
  lineChanges,
  liveLines,
  lockOrder,
  notifyOfChanges,
  type OrderLineRow,
  type OrderRow,
  stepOrder,
} from '../../modules/orders';
import {deliveryOf, holdStock, type Movement} from '../../modules/stock';
import {receiptOf} from '../receive';
import {closeOpenRemainders} from '../resolveOutstanding';
import {restockOf} from '../returns';
import {bookStock} from '../stockArrivals';
import {billDifference} from './billDifference';
import {correctLine, type Truth, truthOf} from './correctLine';
import {correctPlaces} from './correctPlaces';
import {type Family, readFamily, saveNewRests, saveRelative} from './family';

/** What each order of the family now moved, less what it had booked, on the day on which it did. */
function movementsOf(family: Family, reason: string): Movement[] {
  const restocked = [...family.chains.values()].flatMap(chain =>
    chain.outstanding.filter(row => row.outcome === 'restock'),
  );
  const restockedAt = new Map(restocked.map(row => [row.orderLineId, row.resolvedAt]));
  return family.orders.flatMap(order => {
    const stored = family.linesAsStored(order.id);
    return family.linesOf(order.id).flatMap((line, index): Movement | [] => {
      const change = (figure: 'qtyDelivered' | 'deliveredAmount' | 'amount' | 'unitPrice') =>
        (line[figure] ?? 0n) - (stored[index]?.[figure] ?? 0n);
      const at = order.deliveredAt ?? restockedAt.get(line.id);
      if (!at) return [];
      if (order.type === 'return') return {...restockOf(order, {line, qty: 0n}, change('amount')), at, reason};
      const movementOf = order.type === 'sales' ? deliveryOf : receiptOf;
      const moved = movementOf(order, {line, qty: change('qtyDelivered')}, change('deliveredAmount'), at);
      return {...moved, reason, reprices: order.type === 'purchase' && change('unitPrice') !== 0n};
    });
  });
}

function assertWholeUnits({products}: Family, line: OrderLineRow, truth: Truth): void {
  for (const figure of ['qtyLoaded', 'qtyDelivered'] as const) {
    assertFitsUnits(truth[figure] ?? 0n, products.get(line.productId)!, line[figure] ?? undefined);
  }
}

export async function correctOrder(
  ctx: Context,
  id: string,
  {reason, revision, lines: entries}: Corrections['order'],
): Promise<OrderRow> {
  const before = await lockOrder(ctx, id);
  if (!canDo('correct', before, ctx.user.role)) throw new DomainError('nothing_to_correct');
  if (isStale(before, revision)) throw new DomainError('order_changed');
  const named = new Set(entries.map(entry => entry.lineId));
  const isNamed = (line: OrderLineRow) => isLive(line) && named.has(line.id);
  const wrong = pairWithEntries((await liveLines(ctx.db, id)).filter(isNamed), entries).map(([line]) => line);
  const family = await readFamily(ctx, before, wrong);
  await holdStock(
    ctx.db,
    wrong.map(line => line.productId),
  );

  const corrected = pairWithEntries(family.linesOf(id).filter(isNamed), entries).map(([line, entry]) => {
    const chain = family.chains.get(line.rootLineId)!;
    const truth = truthOf(line, entry);
    assertWholeUnits(family, line, truth);
    return {line, chain, truth, was: {...chain.totals, unitPrice: line.unitPrice}};
  });
  if (before.type === 'sales') await correctPlaces(ctx, before, corrected);
  for (const each of corrected) correctLine(ctx, before, each);

  const changes = lineChanges(ctx, family.linesAsStored(id), family.linesOf(id));
  const unwanted = corrected.flatMap(({line, chain, truth}) =>
    truth.notWanted ? chain.remaindersOf(line).filter(row => row.outcome === null) : [],
  );
  if (changes.length + unwanted.length === 0 && corrected.every(({chain}) => chain.newRests.length === 0))
    return before;

  const order = await stepOrder(ctx, before, {action: 'correct', lines: family.linesOf(id), reason, changes});
  await restateOutstanding(
    ctx.db,
    corrected.flatMap(({chain}) => chain.outstanding),
  );
  for (const relative of family.orders) if (relative.id !== id) await saveRelative(ctx, family, relative, reason);
  await saveNewRests(ctx, family, reason);
  await closeOpenRemainders(ctx, unwanted, 'not_wanted');
  await bookStock(ctx, movementsOf(family, reason));
  if (order.type === 'sales') await billDifference(ctx, order, corrected);
  else await fileReceiptSlip(ctx, order);

  await notifyOfChanges(ctx, order, 'order_corrected', changes);
  return order;
}
