import {
  formatAmount,
  formatPrice,
  formatQty,
  isFollowUp,
  type Day,
  type DocumentKind,
  type OrderType,
} from '@wdm/domain';
import type {Context} from '../../context';
import {insertRows, newId, preparedRow, type Db, type Slots} from '../../db';
import type {Addressee, Content, Goods, Snapshot} from './snapshot';

export interface DocumentOrder {
  id: string;
  code: string;
  partyId: string;
  type: OrderType;
  parentOrderId: string | null;
  rootOrderId: string;
}

export interface Draft<Kind = Content['kind']> {
  order: DocumentOrder;
  party: Addressee;
  /** Defaults to the order's code. */
  number?: string;
  total?: bigint;
  driverId?: string | null;
  issuedAt: Date;
  content: Content & {kind: Kind};
}

const addresseeRow = preparedRow((db, id: Slots<string>) =>
  db
    .selectFrom('parties')
    .select(['code', 'name', 'address', 'phone', 'paymentTermsDays', 'taxId'])
    .where('id', '=', id),
);

export async function readAddressee(db: Db, partyId: string) {
  const {paymentTermsDays, taxId, ...party} = await addresseeRow(db, partyId);
  return {party, paymentTermsDays, taxId};
}

async function firstOrderCode(db: Db, {rootOrderId}: DocumentOrder): Promise<string> {
  const first = await db.selectFrom('orders').select('code').where('id', '=', rootOrderId).executeTakeFirstOrThrow();
  return first.code;
}

async function takeSnapshot({db, settings}: Context, draft: Draft): Promise<Snapshot> {
  const {order, party, number, total, issuedAt, content} = draft;
  const {name, address, currency, timeZone} = settings;
  return {
    business: {name, address, currency, timeZone},
    party,
    number: number ?? order.code,
    orderCode: order.code,
    remainderOf: isFollowUp(order) ? await firstOrderCode(db, order) : undefined,
    issuedAt: issuedAt.toISOString(),
    total: total === undefined ? null : formatAmount(total, currency),
    content,
  };
}

/** Returns the document's id. Its PDF is drawn from the snapshot whenever someone asks. */
export async function fileDocument(ctx: Context, draft: Draft<DocumentKind>): Promise<string> {
  const snapshot = await takeSnapshot(ctx, draft);
  const id = newId();
  await insertRows(ctx.db, 'documents', [
    {
      id,
      kind: draft.content.kind,
      number: snapshot.number,
      orderId: draft.order.id,
      orderCode: draft.order.code,
      partyId: draft.order.partyId,
      driverId: draft.driverId ?? null,
      total: draft.total ?? null,
      issuedAt: snapshot.issuedAt,
      snapshot: JSON.stringify(snapshot),
    },
  ]);
  return id;
}

export interface SignedDelivery {
  order: DocumentOrder & {driverId: string | null};
  signatureId: string;
  signerName: string;
  signedAt: Date;
  lines: readonly (Goods & {qtyOrdered: bigint; qtyDelivered: bigint; notWanted?: boolean})[];
  remainderDueDate: Day | null;
}

export async function fileDeliveryNote(ctx: Context, delivery: SignedDelivery): Promise<void> {
  const {order, signatureId, signerName, remainderDueDate} = delivery;
  const {party} = await readAddressee(ctx.db, order.partyId);
  const lines = delivery.lines.map(({sku, name, unit, qtyOrdered, qtyDelivered, notWanted}) => ({
    sku,
    name,
    unit,
    qtyOrdered: formatQty(qtyOrdered),
    qtyDelivered: formatQty(qtyDelivered),
    notWanted: (notWanted && qtyDelivered < qtyOrdered) || undefined,
  }));
  await fileDocument(ctx, {
    order,
    party,
    driverId: order.driverId,
    issuedAt: delivery.signedAt,
    content: {kind: 'delivery_note', lines, signatureId, signerName, remainderDueDate},
  });
}

export const toPricedLine = (line: Goods & {qty: bigint; unitPrice: bigint; amount: bigint}, currency: string) => ({
  sku: line.sku,
  name: line.name,
  unit: line.unit,
  qty: formatQty(line.qty),
  unitPrice: formatPrice(line.unitPrice, currency),
  amount: formatAmount(line.amount, currency),
});
