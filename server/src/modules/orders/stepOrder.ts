import {
  dayIn,
  type OrderAction,
  type OrderEventKind,
  stageOf,
  statusAfter,
  type Step,
  type StopCause,
  takeStep,
} from '@wdm/domain';
import type {Context} from '../../context';
import {preparedRow, type Slots} from '../../db';
import {announceOrder} from './announce';
import {type EventDetails, type EventInput, noteOnOrder, recordEvents} from './events';
import type {LooseLine} from './lines';
import {saveOrder} from './saveOrder';
import type {OrderLineRow, OrderRow} from './tables';

type Draft = Pick<OrderRow, 'dueDate' | 'note' | 'promisedDate'>;

interface ServerFacts {
  edit: {draft: Draft};
  place: {draft: Draft; creditHeldAt: string | null};
  amend: {creditHeldAt?: string | null};
  stop: {cause: StopCause};
  deliver: {signatureId: string};
}

type WithServerFacts<Each> = Each extends {action: keyof ServerFacts} ? Each & ServerFacts[Each['action']] : Each;

export type OrderStep = WithServerFacts<Step> &
  EventDetails & {
    /** If the step changes any line: all that stay on the order, then any that it takes off. */
    lines?: readonly LooseLine[];
  };

/** The event of each step that may leave the status as it is. */
const EVENT_KINDS: Partial<Record<OrderAction, OrderEventKind>> = {
  edit: 'lines_changed',
  amend: 'lines_changed',
  approveCredit: 'credit_approved',
  acknowledge: 'status',
  correct: 'corrected',
  planDriver: 'driver_planned',
  assign: 'driver_changed',
  stop: 'stopped',
  resume: 'resumed',
  accept: 'driver_accepted',
  attempt: 'attempt_failed',
};

/** What only the server keeps of a step. */
function bookkeepingOf(ctx: Context, step: OrderStep): Partial<OrderRow> {
  switch (step.action) {
    case 'edit':
      return step.draft;
    case 'place':
      return {...step.draft, draftSide: null, placedAt: ctx.now.toISOString(), creditHeldAt: step.creditHeldAt};
    case 'amend':
      return step.creditHeldAt === undefined ? {} : {creditHeldAt: step.creditHeldAt};
    case 'approveCredit':
    case 'cancel':
      return {creditHeldAt: null};
    case 'stop':
      return {stopCause: step.cause, creditHeldAt: null};
    case 'resume':
      return {stopCause: null};
    case 'deliver':
      return {signatureId: step.signatureId};
    case 'resolve':
    case 'reject':
      return {checkedAt: ctx.now.toISOString()};
    default:
      return {};
  }
}

const nameAndAddressOf = preparedRow((db, id: Slots<string>) =>
  db.selectFrom('parties').select(['name', 'address']).where('id', '=', id),
);

/** Nothing is left that could be called off. */
const isFinished = (order: OrderRow): boolean =>
  statusAfter('cancel', order) === null && statusAfter('stop', order) === null && statusAfter('reject', order) === null;

async function afterStep(ctx: Context, before: OrderRow, step: OrderStep): Promise<OrderRow> {
  const counters = {revision: Number(before.revision), failedAttempts: Number(before.failedAttempts)};
  const {revision, failedAttempts, ...progress} = takeStep(Object.assign({}, before, counters), step);
  const order = Object.assign({}, before, progress, bookkeepingOf(ctx, step));
  order.revision = BigInt(revision);
  order.failedAttempts = BigInt(failedAttempts ?? before.failedAttempts);
  order.stage = stageOf(order);
  if (progress.deliveredAt) order.deliveredDay = dayIn(new Date(progress.deliveredAt), ctx.settings.timeZone);
  if (isFinished(order) !== isFinished(before)) {
    const party = isFinished(order) ? await nameAndAddressOf(ctx.db, order.partyId) : undefined;
    order.finalPartyName = party?.name ?? null;
    order.finalPartyAddress = party?.address ?? null;
  }
  return order;
}

/** Every step goes through here, so an order's status, working list, reserved stock, events and notices stay together. */
export async function stepOrder(ctx: Context, before: OrderRow, step: OrderStep): Promise<OrderRow> {
  const order = await saveOrder(ctx, before, await afterStep(ctx, before, step), step.lines);
  const kind = order.status === before.status ? EVENT_KINDS[step.action] : 'status';

  const events: EventInput[] = kind ? [{kind, ...step}] : [];
  if (order.dueDate !== before.dueDate && before.status !== 'draft') events.push({kind: 'date_changed'});
  await recordEvents(ctx, order, events);
  await announceOrder(ctx, order, before);
  return order;
}

/** Stores figures of an order's lines that follow from something else than a step of its own. */
export const restateLines = async (ctx: Context, order: OrderRow, lines: readonly OrderLineRow[]): Promise<OrderRow> =>
  noteOnOrder(ctx, await saveOrder(ctx, order, order, lines));

/** Stores how some lines of a return were resolved. The last of them ends it. */
export async function resolveReturnLines(
  ctx: Context,
  before: OrderRow,
  lines: readonly OrderLineRow[],
): Promise<OrderRow> {
  if (lines.some(line => line.qtyCredited === null)) return restateLines(ctx, before, lines);
  return stepOrder(ctx, before, {action: lines.some(line => line.qtyCredited) ? 'resolve' : 'reject', lines});
}

/** For the signature that comes with a return. */
export const attachSignature = (ctx: Context, order: OrderRow, signatureId: string): Promise<OrderRow> =>
  saveOrder(ctx, order, {...order, signatureId});
