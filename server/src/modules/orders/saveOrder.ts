import type {AnyContext} from '../../context';
import {type Db, insertRows, preparedCommand, type Slots} from '../../db';
import {figuresOf, type LooseLine, pendingOf, placeLines} from './lines';
import type {OrderLineRow, OrderRow} from './tables';

const updateOrder = preparedCommand((db, {id, changes}: Slots<{id: string; changes: Partial<OrderRow>}>) =>
  db.updateTable('orders').set(changes).where('id', '=', id),
);

/** A line keeps these for good. Naming them in an update would also rewrite their indexes. */
const FIXED_COLUMNS = new Set<keyof OrderLineRow>(['id', 'orderId', 'orderType', 'rootLineId', 'productId']);

async function saveLines(db: Db, before: OrderRow, lines: readonly OrderLineRow[]): Promise<void> {
  // Nobody has relied on a draft's lines, so none is kept as removed.
  if (before.status === 'draft') await db.deleteFrom('order_lines').where('orderId', '=', before.id).execute();
  const columns = (Object.keys(lines[0] ?? {}) as (keyof OrderLineRow)[]).filter(column => !FIXED_COLUMNS.has(column));
  await insertRows(db, 'order_lines', lines, columns);
}

/** Writes what differs between `before` and `after`, with the figures that follow from any new lines. */
export async function saveOrder(
  ctx: AnyContext,
  before: OrderRow,
  after: OrderRow,
  newLines?: readonly LooseLine[],
): Promise<OrderRow> {
  const {db} = ctx;
  const lines = newLines && placeLines(newLines, after);
  const order = lines ? Object.assign({}, after, figuresOf(ctx, after, lines)) : after;
  const changed = Object.entries(order).filter(([column, value]) => value !== before[column as keyof OrderRow]);
  if (changed.length > 0) await updateOrder(db, {id: order.id, changes: Object.fromEntries(changed)});
  if (lines) {
    await saveLines(db, before, lines);
  } else if (pendingOf(order) !== pendingOf(before)) {
    const live = db.updateTable('order_lines').where('orderId', '=', order.id).where('removedAt', 'is', null);
    await live.set({pending: pendingOf(order)}).execute();
  }
  return order;
}
