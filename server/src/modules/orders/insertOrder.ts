import {stageOf} from '@wdm/domain';
import {randomUUID} from 'node:crypto';
import type {Context} from '../../context';
import {insertRows, newId, nextSerial} from '../../db';
import {fileReceiptSlip} from '../documents';
import {announceOrder} from './announce';
import {pendingOf, recordEvents} from './changeOrder';
import {CODE_PREFIXES} from './codes';
import {type LooseLine, placeLines, summariseLines} from './lines';
import type {OrderRow} from './tables';
const FIRST_NUMBER = 1000n;

export type NewOrder = Pick<OrderRow, 'type' | 'partyId' | 'dueDate'> & Partial<OrderRow>;

/** Placed, unless `fields` say otherwise. */
export async function insertOrder(ctx: Context, fields: NewOrder, lines: readonly LooseLine[]): Promise<OrderRow> {
  const id = newId();
  const now = ctx.now.toISOString();
  const number = FIRST_NUMBER + (await nextSerial(ctx.db, `${fields.type}_order`));
  const order: OrderRow = {
    id,
    code: `${CODE_PREFIXES[fields.type]}-${number}`,
    status: 'placed',
    stage: null,
    revision: 1n,
    createdBy: ctx.user.id,
    draftSide: null,
    parentOrderId: null,
    rootOrderId: id,
    driverId: null,
    plannedDriverId: null,
    note: '',
    qrToken: randomUUID().replaceAll('-', ''),
    entryId: null,
    promisedDate: fields.dueDate,
    discrepancyTotal: null,
    deliveredTotal: null,
    shortLines: 0n,
    failedAttempts: 0n,
    signatureId: null,
    createdAt: now,
    placedAt: now,
    creditHeldAt: null,
    checkedAt: null,
    acceptedAt: null,
    deliveredAt: null,
    deliveredDay: null,
    stoppedAt: null,
    stopCause: null,
    ...summariseLines(ctx, lines),
    ...fields,
  };
  order.stage = stageOf(order);
  await insertRows(ctx.db, 'orders', [order]);
  await insertRows(ctx.db, 'order_lines', placeLines(lines, id, pendingOf(order)));
  await recordEvents(ctx, order, [{kind: 'status'}]);
  await announceOrder(ctx, order, null);
  if (order.type === 'purchase' && order.status === 'placed') await fileReceiptSlip(ctx, order);
  return order;
}
