import {DomainError, type DoorPaymentInput, type Payment} from '@wdm/domain';
import type {Context} from '../context';
import {bookDoorPayment} from '../modules/billing';
import {reportedTime} from '../modules/delivery';
import {lockOrder} from '../modules/orders';

/** The money was taken whatever has since become of the order, so no state of it refuses the payment. */
export async function takePayment(ctx: Context, orderId: string, input: DoorPaymentInput): Promise<Payment> {
  const {amount, method, entryId = null} = input;
  const isDriver = ctx.user.role === 'driver';
  const driverId = isDriver ? ctx.user.id : input.driverId;
  if (!driverId) throw new DomainError('forbidden');
  const order = await lockOrder(ctx, orderId, {driverId, partyId: ''});
  if (order.type !== 'sales') throw new DomainError('order_not_found');

  const takenAt = reportedTime(order, input.at, ctx.now).at;
  const payment = await bookDoorPayment(ctx, {
    partyId: order.partyId,
    orderId,
    driverId,
    entryId,
    amount,
    method,
    takenAt,
  });
  return isDriver ? {...payment, invoices: []} : payment;
}
