import type {OrderEventKind, OrderStage, OrderStatus, OrderType, StopCause} from '@wdm/domain';

export interface OrderRow {
  id: string;
  code: string;
  type: OrderType;
  status: OrderStatus;
  /** Follows from type, status and stop; stored so that working lists never read finished orders. */
  stage: OrderStage | null;
  revision: bigint;
  partyId: string;
  /** The company as it was when the order finished. Null until then. */
  finalPartyName: string | null;
  finalPartyAddress: string | null;
  createdBy: string;
  /** Who wrote a draft. Only that side sees the order until it is placed. */
  draftSide: 'manager' | 'customer' | null;
  parentOrderId: string | null;
  /** The first order of the chain, whose row is the lock for all of it. */
  rootOrderId: string;
  driverId: string | null;
  plannedDriverId: string | null;
  note: string;
  qrToken: string;
  /** The phone's own id for a return. */
  entryId: string | null;
  dueDate: string;
  /** The date first promised. On a draft, the date asked for, if any. */
  promisedDate: string | null;
  total: bigint;
  /** On `total`, for the credit limit. */
  tax: bigint;
  lineCount: bigint;
  /** JSON of the first two lines, so that a list reads one table. */
  previewLines: string;
  /** JSON of what a receipt rejected, for its card. */
  rejects: string | null;
  discrepancyTotal: bigint | null;
  /** The value signed for, or received from the supplier. */
  deliveredTotal: bigint | null;
  /** How many lines were short. */
  shortLines: bigint;
  failedAttempts: bigint;
  signatureId: string | null;
  createdAt: string;
  placedAt: string | null;
  creditHeldAt: string | null;
  checkedAt: string | null;
  acceptedAt: string | null;
  /** The time in the books, and its day in the business's zone. */
  deliveredAt: string | null;
  deliveredDay: string | null;
  stoppedAt: string | null;
  stopCause: StopCause | null;
}

export interface OrderLineRow {
  id: string;
  orderId: string;
  orderType: OrderType;
  /** The line of the first order that this one continues or returns. */
  rootLineId: string;
  position: bigint;
  productId: string;
  sku: string;
  name: string;
  unit: string;
  qtyOrdered: bigint;
  /** What was asked for, where weighing has put another quantity in its place. */
  qtyRequested: bigint | null;
  /** Brought by a supplier, and not taken. */
  qtyRejected: bigint | null;
  rejectReason: string | null;
  /** What a manager set aside for it of a short product. It counts until the check. */
  fixedShare: bigint | null;
  /** Counted onto the van for a sale. */
  qtyLoaded: bigint | null;
  /** Signed for by a customer, or received from a supplier. */
  qtyDelivered: bigint | null;
  /** All of a returned line once it is resolved, or 0 if it was rejected. */
  qtyCredited: bigint | null;
  /** Delivered by the earlier orders of its chain. */
  qtyBefore: bigint;
  unitPrice: bigint;
  /** A percent, frozen like the price. */
  taxRate: bigint;
  /** Set where a receipt made `unitPrice` the price really charged. */
  orderedPrice: bigint | null;
  amount: bigint;
  deliveredAmount: bigint | null;
  /** Set while the goods are still to leave or to arrive. */
  pending: 'sales' | 'purchase' | null;
  /** Why a returned line came back. */
  reason: string | null;
  priceOverriddenAt: string | null;
  removedAt: string | null;
}

export interface OrderEventRow {
  id: string;
  orderId: string;
  kind: OrderEventKind;
  status: OrderStatus;
  userId: string;
  driverId: string | null;
  at: string;
  lat: number | null;
  lng: number | null;
  dueDate: string | null;
  reason: string | null;
  /** JSON of each figure, old and new. */
  changes: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    orders: OrderRow;
    order_lines: OrderLineRow;
    order_events: OrderEventRow;
  }
}
