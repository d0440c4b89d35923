import {type Day, DomainError} from '@wdm/domain';
import type {Context} from '../context';
import {fileReceiptSlip} from '../modules/documents';
import {dueDateProblem, lockForStep, notifyAbout, partyAndDriver, stepOrder, type OrderRow} from '../modules/orders';

export async function moveDueDate(ctx: Context, before: OrderRow, dueDate: Day): Promise<OrderRow> {
  if (dueDate === before.dueDate) return before;
  const order = await stepOrder(ctx, before, {action: 'reschedule', dueDate});
  if (order.type === 'purchase') await fileReceiptSlip(ctx, order);
  await notifyAbout(ctx, order, partyAndDriver(order), 'date_changed');
  return order;
}

export async function rescheduleOrder(ctx: Context, id: string, {dueDate, fromDate}: {dueDate: Day; fromDate?: Day}) {
  const order = await lockForStep(ctx, id, 'reschedule');
  if (fromDate !== undefined && fromDate !== order.dueDate) throw new DomainError('order_changed');
  const problem = dueDateProblem(ctx, dueDate);
  if (problem) throw problem;
  return moveDueDate(ctx, order, dueDate);
}
