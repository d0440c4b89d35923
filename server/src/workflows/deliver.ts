import {formatQty, type Order, pairWithEntries, parseQty, reconcile, type SignedDeliveryInput} from '@wdm/domain';
import type {Context} from '../context';
import type {JsonText} from '../jsonText';
import {issueInvoice} from '../modules/billing';
import {reportedTime, settleFollowUp, type SignatureFacts} from '../modules/delivery';
import {fileDeliveryNote} from '../modules/documents';
import {notifyAbout, type OrderLineRow, type OrderRow, stepOrder} from '../modules/orders';
import {handOver} from '../modules/stock';
import {getOrder} from '../views/orders/getOrder';
import {carryShortfall} from './carryShortfall';
import {closeUnwanted} from './closeUnwanted';

/** Refuses a missing line and an over-delivery. */
export const reconcileLines = ({settings}: Context, lines: OrderLineRow[], input: SignedDeliveryInput) =>
  reconcile(
    pairWithEntries(lines, input.lines).map(([line, entry]) => ({
      shortfallReason: entry.reason ?? null,
      notWanted: entry.notWanted ?? false,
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

/** Each short line follows on the next delivery day, or is closed as not wanted. Gives the follow-up, if any. */
async function settleShortfall(ctx: Context, order: OrderRow, lines: Reconciled['lines'], at: Date) {
  const facts = {at, earlierShortfalls: await settleFollowUp(ctx, order, lines, 'carried')};
  const short = lines.filter(line => line.qtyShort > 0n);
  const [wanted, unwanted] = [short.filter(line => !line.notWanted), short.filter(line => line.notWanted)];
  await closeUnwanted(ctx, order, unwanted, facts);
  const followUp = await carryShortfall(ctx, order, wanted, facts);
  if (followUp) await tellCustomerOfRemainder(ctx, order, wanted, followUp.dueDate);
  return followUp;
}

/** Everything that a signature causes. It runs in the caller's transaction, so all of it happens or none. */
export async function completeDelivery(
  ctx: Context,
  before: OrderRow,
  {lines}: Reconciled,
  signature: SignatureFacts,
  {lat, lng}: SignedDeliveryInput,
): Promise<JsonText<Order>> {
  const {at} = reportedTime(before, signature.signedAt, new Date(signature.receivedAt));
  const deliveredAt = at.toISOString();

  const rows = lines.map(({qtyShort: _short, shortfallReason: _reason, notWanted: _notWanted, ...row}) => row);
  const userId = before.driverId ?? ctx.user.id;
  const order = await stepOrder(ctx, before, {
    action: 'deliver',
    at: deliveredAt,
    lines: rows,
    signatureId: signature.id,
    userId,
    lat,
    lng,
  });

  const followUp = await settleShortfall(ctx, order, lines, at);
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
  const parts = lines.map(line => ({
    line,
    qty: line.qtyDelivered,
    value: line.deliveredAmount,
    reason: line.shortfallReason,
  }));
  await handOver(ctx, order, parts, deliveredAt);
  await issueInvoice(ctx, {order, issuedAt: at, lines: lines.map(line => ({qty: line.qtyDelivered, ...line}))});
  return answer;
}
