import {DomainError} from '@wdm/domain';
import type {Context} from '../context';
import {inBatches, insertRows, newId} from '../db';
import type {VanItemRow} from '../modules/delivery';
import {lockChain, type OrderLineRow, type OrderRow, readOrder} from '../modules/orders';
import {bookStock} from './stockArrivals';

/** Lists what was loaded for these lines and not handed over. */
export async function expectBack(ctx: Context, order: OrderRow, lines: readonly OrderLineRow[]): Promise<void> {
  if (order.type !== 'sales') return;
  const rows = lines
    .map(line => ({line, qty: (line.qtyCounted ?? 0n) - (line.qtyDelivered ?? 0n)}))
    .filter(({qty}) => qty > 0n)
    .map(({line, qty}) => ({
      id: newId(),
      orderId: order.id,
      orderLineId: line.id,
      rootLineId: line.rootLineId,
      productId: line.productId,
      driverId: order.driverId,
      qty,
      createdAt: ctx.now.toISOString(),
    }));
  await insertRows(ctx.db, 'van_items', rows);
}

const update = (ctx: Context, id: string, changes: Partial<VanItemRow>) =>
  ctx.db.updateTable('van_items').set(changes).where('id', '=', id).execute();

const settle = (ctx: Context, id: string, outcome: VanItemRow['outcome']) =>
  update(ctx, id, {outcome, settledAt: ctx.now.toISOString()});

/** What is counted onto a follow-up is no longer to come back. Damaged goods are replaced, so they still are. */
export async function markReloaded(ctx: Context, followUp: OrderRow, lines: readonly OrderLineRow[]): Promise<void> {
  const counted = new Map<string | null, bigint | null>(lines.map(line => [line.id, line.qtyCounted]));
  const items = await ctx.db
    .selectFrom('outstanding')
    .innerJoin('van_items', 'van_items.orderLineId', 'outstanding.orderLineId')
    .select(['van_items.id', 'van_items.qty', 'van_items.settledAt', 'followUpLineId', 'reason'])
    .where('followUpOrderId', '=', followUp.id)
    .execute();
  for (const item of items) {
    const reloaded = counted.get(item.followUpLineId) ?? 0n;
    if (item.settledAt !== null || item.reason === 'damaged') continue;
    if (reloaded >= item.qty) await settle(ctx, item.id, 'reloaded');
    else await update(ctx, item.id, {qty: item.qty - reloaded});
  }
}

const lossOf = (item: VanItemRow, qty: bigint, reason: string) =>
  ({kind: 'adjustment', productId: item.productId, orderId: item.orderId, qty, reason}) as const;

/** A signature shows that these lines did reach the customer, so what was written off as lost is put back first. */
export async function voidVanItems(ctx: Context, order: OrderRow, lines: readonly OrderLineRow[]): Promise<void> {
  const items: VanItemRow[] = [];
  await inBatches(lines, async batch => {
    const lineIds = batch.map(line => line.id);
    items.push(...(await ctx.db.selectFrom('van_items').selectAll().where('orderLineId', 'in', lineIds).execute()));
  });
  for (const item of items) await settle(ctx, item.id, 'void');
  const lost = items.filter(item => item.outcome === 'lost');
  await bookStock(
    ctx,
    lost.map(item => lossOf(item, item.qty, `Not lost: signed for on ${order.code}`)),
  );
}

export async function settleVanItem(ctx: Context, id: string, outcome: 'shelved' | 'lost'): Promise<void> {
  const read = () => ctx.db.selectFrom('van_items').selectAll().where('id', '=', id).executeTakeFirst();
  const seen = await read();
  if (!seen) throw new DomainError('not_found');
  await lockChain(ctx.db, seen.orderId);
  const item = await read();
  if (item?.settledAt !== null) throw new DomainError('already_resolved');
  await settle(ctx, id, outcome);
  ctx.emit({to: {managers: true}, event: 'order.changed', payload: {orderId: item.orderId}});
  if (outcome === 'shelved') return;
  const {code} = await readOrder(ctx.db, item.orderId);
  await bookStock(ctx, [lossOf(item, -item.qty, `Lost from ${code}`)]);
}
