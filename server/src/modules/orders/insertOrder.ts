import {type Day, type OrderType, stageOf} from '@wdm/domain';
import {randomUUID} from 'node:crypto';
import type {Context} from '../../context';
import {insertRows, newId, takeSerial} from '../../db';
import {fileReceiptSlip} from '../documents';
import {announceOrder} from './announce';
import {CODE_PREFIXES} from './codes';
import {recordEvents} from './events';
import {figuresOf, type LooseLine, placeLines} from './lines';
import type {OrderRow} from './tables';
const FIRST_NUMBER = 1000n;

export interface NewOrder {
  type: OrderType;
  partyId: string;
  dueDate: Day;
  promisedDate?: Day | null;
  note?: string;
  asDraft?: boolean;
  creditHeldAt?: string | null;
  /** The order that it follows up, or that its goods come back from. */
  parent?: OrderRow;
  /** The phone's id and time for a return. */
  entry?: {id: string | null; at: string};
}

export async function insertOrder(ctx: Context, fields: NewOrder, looseLines: readonly LooseLine[]): Promise<OrderRow> {
  const {type, asDraft, parent} = fields;
  const id = newId();
  const now = ctx.now.toISOString();
  const {mark, value} = await takeSerial(ctx.db, `${fields.type}_order`);
  const status = asDraft ? 'draft' : 'placed';
  const stage = stageOf({type, status, stoppedAt: null});
  const lines = placeLines(looseLines, {id, type, stage});
  const order: OrderRow = {
    id,
    type,
    partyId: fields.partyId,
    finalPartyName: null,
    finalPartyAddress: null,
    dueDate: fields.dueDate,
    code: `${CODE_PREFIXES[fields.type]}-${mark}${FIRST_NUMBER + value}`,
    status,
    stage,
    revision: 1n,
    createdBy: ctx.user.id,
    draftSide: asDraft ? (ctx.user.role === 'manager' ? 'manager' : 'customer') : null,
    parentOrderId: parent?.id ?? null,
    rootOrderId: parent?.rootOrderId ?? id,
    driverId: type === 'return' ? (parent?.driverId ?? null) : null,
    plannedDriverId: null,
    note: fields.note ?? '',
    qrToken: randomUUID().replaceAll('-', ''),
    entryId: fields.entry?.id ?? null,
    promisedDate: asDraft ? (fields.promisedDate ?? null) : fields.dueDate,
    failedAttempts: 0n,
    signatureId: null,
    createdAt: now,
    placedAt: asDraft ? null : (fields.entry?.at ?? now),
    creditHeldAt: fields.creditHeldAt ?? null,
    checkedAt: null,
    acceptedAt: null,
    deliveredAt: null,
    deliveredDay: null,
    stoppedAt: null,
    stopCause: null,
    ...figuresOf(ctx, {type, checkedAt: null, deliveredAt: null}, lines),
  };
  await insertRows(ctx.db, 'orders', [order]);
  await insertRows(ctx.db, 'order_lines', lines);
  await recordEvents(ctx, order, [{kind: 'status'}]);
  await announceOrder(ctx, order, null);
  if (order.type === 'purchase' && order.status === 'placed') await fileReceiptSlip(ctx, order);
  return order;
}
