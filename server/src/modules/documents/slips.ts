import type {Context} from '../../context';
import {fileDocument, readAddressee, toPricedLine} from './filing';

/** Call once the placed purchase and its lines are stored, and again when its lines or its date change.
 * After the receipt it shows what was received. */
export async function fileReceiptSlip(ctx: Context, {id}: {id: string}): Promise<void> {
  const {db, settings, now} = ctx;
  const order = await db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const rows = await db
    .selectFrom('order_lines')
    .select(['sku', 'name', 'unit', 'unitPrice'])
    .select(({fn}) => [
      fn.coalesce('qtyDelivered', 'qtyOrdered').as('qty'),
      fn.coalesce('deliveredAmount', 'amount').as('amount'),
    ])
    .where('orderId', '=', id)
    .where('removedAt', 'is', null)
    .orderBy('position')
    .execute();
  const {party} = await readAddressee(db, order.partyId);
  const {dueDate, note, qrToken} = order;
  const total = order.deliveredTotal ?? order.total;
  const lines = rows.map(line => toPricedLine(line, settings.currency));
  const content = {kind: 'receipt_slip', lines, dueDate, note, qrToken} as const;
  await fileDocument(ctx, {order, party, issuedAt: now, total, content});
}
