import {DomainError} from '@wdm/domain';
import type {Context} from '../../context';
import type {FileResponse} from '../../fileResponse';
import {download} from './download';
import {fileDocument, readAddressee, takeSnapshot, toPricedLine} from './filing';

async function draftSlip({db, settings, now}: Context, orderId: string, type: 'sales' | 'purchase') {
  const order = await db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .where('type', '=', type)
    .where('placedAt', 'is not', null)
    .executeTakeFirst();
  if (!order) throw new DomainError('order_not_found');
  const rows = await db
    .selectFrom('order_lines')
    .select(['sku', 'name', 'unit', 'qtyOrdered as qty', 'unitPrice', 'amount'])
    .where('orderId', '=', orderId)
    .where('removedAt', 'is', null)
    .orderBy('position')
    .execute();
  const {party} = await readAddressee(db, order.partyId);
  const {dueDate, note, qrToken} = order;
  const lines = rows.map(line => toPricedLine(line, settings.currency));
  return {order, party, issuedAt: now, slip: {lines, dueDate, note, qrToken}};
}

/** Call once the placed purchase and its lines are stored, and again when its lines change. */
export async function fileReceiptSlip(ctx: Context, order: {id: string}): Promise<void> {
  const {slip, ...draft} = await draftSlip(ctx, order.id, 'purchase');
  await fileDocument(ctx, {...draft, total: draft.order.total, content: {kind: 'receipt_slip', ...slip}});
}

/** A working paper and no record, so it shows the order as it stands. */
export async function getPickingSlip(ctx: Context, orderId: string): Promise<FileResponse> {
  const {slip, ...draft} = await draftSlip(ctx, orderId, 'sales');
  return download(ctx, await takeSnapshot(ctx, {...draft, content: {kind: 'picking_slip', ...slip}}));
}
