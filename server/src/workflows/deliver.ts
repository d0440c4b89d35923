import {
  dayIn,
  formatQty,
  type Order,
  pairWithEntries,
  parseQty,
  reconcile,
  type SignedDeliveryInput,
} from '@wdm/domain';
import type {Context} from '../context';
import {issueInvoice} from '../modules/billing';
import {reportedTime, settleFollowUp, type SignatureFacts} from '../modules/delivery';
import {fileDeliveryNote} from '../modules/documents';
import {changeOrder, notifyAbout, type OrderLineRow, type OrderRow, saveLines, summariseLines} from '../modules/orders';
import {moveStock} from '../modules/stock';
import {getOrder} from '../views/orders/getOrder';
import {carryShortfall} from './carryShortfall';
import {expectBack} from './vanItems';

/** Refuses a missing line and an over-delivery. */
export const reconcileLines = ({settings}: Context, lines: OrderLineRow[], input: SignedDeliveryInput) =>
  reconcile(
    pairWithEntries(lines, input.lines).map(([line, entry]) => ({
      shortfallReason: entry.reason ?? null,
      ...line,
      qtyDelivered: parseQty(entry.qtyDelivered),
    })),
    settings.currency,
  );

type Reconciled = ReturnType<typeof reconcileLines>;

async function tellCustomerOfRemainder(ctx: Context, order: OrderRow, short: Reconciled['lines'], day: string) {
  const [first] = short;
  if (!first) return;
  await notifyAbout(ctx, order, {partyId: order.partyId}, 'remainder_coming', {
    product: first.name,
    delivered: formatQty(first.qtyBefore + first.qtyDelivered),
    ordered: formatQty(first.qtyBefore + first.qtyOrdered),
    remainder: formatQty(first.qtyShort),
    day,
    ...(short.length > 1 && {context: 'several', others: short.length - 1}),
  });
}

/** Everything that a signature causes. It runs in the caller's transaction, so all of it happens or none. */
export async function completeDelivery(
  ctx: Context,
  before: OrderRow,
  {lines, invoiceTotal}: Reconciled,
  signature: SignatureFacts,
  {lat, lng}: SignedDeliveryInput,
): Promise<Order> {
  const {at} = reportedTime(before, signature.signedAt, new Date(signature.receivedAt));
  const deliveredAt = at.toISOString();
  const short = lines.filter(line => line.qtyShort > 0n);
  const handedOver = lines.filter(line => line.qtyDelivered > 0n);

  const rows = lines.map(({qtyShort: _short, shortfallReason: _reason, ...row}) => row);
  await saveLines(ctx.db, rows, ['qtyDelivered', 'deliveredAmount']);
  const order = await changeOrder(
    ctx,
    before,
    {
      status: 'delivered',
      signatureId: signature.id,
      deliveredAt,
      deliveredDay: dayIn(at, ctx.settings.timeZone),
      deliveredTotal: invoiceTotal,
      shortLines: BigInt(short.length),
      ...summariseLines(ctx, lines),
    },
    [{kind: 'status', userId: before.driverId ?? ctx.user.id, at: deliveredAt, lat: lat ?? null, lng: lng ?? null}],
  );

  const earlierShortfalls = await settleFollowUp(ctx, order, lines, 'carried');
  const followUp = await carryShortfall(ctx, order, short, {at, earlierShortfalls});
  if (followUp) await tellCustomerOfRemainder(ctx, order, short, followUp.dueDate);
  await expectBack(ctx, order, lines);
  await fileDeliveryNote(ctx, {
    order,
    signatureId: signature.id,
    signerName: signature.signerName,
    signedAt: at,
    lines,
    remainderDueDate: followUp?.dueDate ?? null,
  });
  // Other deliveries wait for the locks on stock and invoice numbers, so the answer is read before they are taken.
  const answer = await getOrder(ctx, order.id);
  if (handedOver.length === 0) return answer;

  const source = {kind: 'delivery', orderId: order.id, partyId: order.partyId, driverId: order.driverId, at} as const;
  await moveStock(
    ctx,
    handedOver.map(line => ({
      productId: line.productId,
      qty: -line.qtyDelivered,
      value: line.deliveredAmount,
      ...source,
    })),
  );
  await issueInvoice(ctx, {
    order,
    issuedAt: at,
    lines: handedOver.map(line => ({qty: line.qtyDelivered, ...line, amount: line.deliveredAmount})),
  });
  return answer;
}
