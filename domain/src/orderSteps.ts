import type {Day} from './calendar';
import type {Role} from './roles';

export const ORDER_TYPES = ['purchase', 'sales', 'return'] as const;
export type OrderType = (typeof ORDER_TYPES)[number];

export const ORDER_STATUSES = [
  'draft',
  'placed',
  'acknowledged',
  'checked',
  'assigned',
  'accepted',
  'in_transit',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** The working lists. An order that is on none is a draft or is finished. */
export const ORDER_STAGES = ['to_check', 'to_assign', 'on_the_road'] as const;
export type OrderStage = (typeof ORDER_STAGES)[number];

export type OrderAction =
  | 'edit'
  | 'place'
  | 'approveCredit'
  | 'acknowledge'
  | 'cancel'
  | 'amend'
  | 'check'
  | 'planDriver'
  | 'assign'
  | 'reschedule'
  | 'stop'
  | 'resume'
  | 'accept'
  | 'start'
  | 'attempt'
  | 'deliver'
  | 'return'
  | 'resolve'
  | 'reject'
  | 'correct';

export interface OrderState {
  type: OrderType;
  status: OrderStatus;
  parentOrderId: string | null;
  stoppedAt: string | null;
  /** When the present driver accepted. A change of driver clears it. */
  acceptedAt: string | null;
}

export const isFollowUp = (order: Pick<OrderState, 'type' | 'parentOrderId'>): boolean =>
  order.parentOrderId !== null && order.type !== 'return';

interface StatusRule {
  stage: OrderStage | null;
  /** The steps that lead on, and where to. */
  leads?: Partial<Record<OrderAction, OrderStatus>>;
  /** The steps that leave the status as it is. */
  stays?: readonly OrderAction[];
}

const ENDED: StatusRule = {stage: null};
const DRAFT: StatusRule = {stage: null, leads: {place: 'placed', cancel: 'cancelled'}, stays: ['edit']};
const OPEN = ['amend', 'reschedule'] as const;
const UNDER_WAY = [...OPEN, 'stop', 'resume'] as const;
const UNLOADED = ['approveCredit', 'planDriver'] as const;
// Changed lines can take a loaded order past the credit limit too.
const LOADED = [...UNDER_WAY, 'approveCredit', 'correct'] as const;
const WITH_DRIVER = [...LOADED, 'assign', 'attempt'] as const;

/** Every transition. Null marks a status that the type never has. */
const statusTable: Record<OrderType, Record<OrderStatus, StatusRule | null>> = {
  sales: {
    draft: DRAFT,
    placed: {
      stage: 'to_check',
      leads: {acknowledge: 'acknowledged', check: 'checked', cancel: 'cancelled'},
      stays: [...OPEN, ...UNLOADED],
    },
    acknowledged: {stage: 'to_check', leads: {check: 'checked'}, stays: [...UNDER_WAY, ...UNLOADED]},
    checked: {stage: 'to_assign', leads: {assign: 'assigned'}, stays: LOADED},
    assigned: {stage: 'on_the_road', leads: {accept: 'accepted', deliver: 'delivered'}, stays: WITH_DRIVER},
    accepted: {
      stage: 'on_the_road',
      leads: {start: 'in_transit', deliver: 'delivered'},
      stays: [...WITH_DRIVER, 'accept'],
    },
    in_transit: {stage: 'on_the_road', leads: {deliver: 'delivered'}, stays: [...WITH_DRIVER, 'accept']},
    delivered: {stage: null, stays: ['return', 'correct']},
    cancelled: ENDED,
  },
  purchase: {
    draft: DRAFT,
    placed: {
      stage: 'to_check',
      leads: {acknowledge: 'acknowledged', check: 'checked', cancel: 'cancelled'},
      stays: OPEN,
    },
    acknowledged: {stage: 'to_check', leads: {check: 'checked'}, stays: [...UNDER_WAY, 'acknowledge']},
    checked: {stage: null, stays: ['correct']},
    assigned: null,
    accepted: null,
    in_transit: null,
    delivered: null,
    cancelled: ENDED,
  },
  return: {
    draft: null,
    placed: {stage: null, leads: {resolve: 'checked', reject: 'cancelled'}},
    acknowledged: null,
    checked: ENDED,
    assigned: null,
    accepted: null,
    in_transit: null,
    delivered: null,
    cancelled: ENDED,
  },
};

/** Who takes the steps that are not the manager's alone. */
const stepRoles: Record<OrderType, Partial<Record<OrderAction, readonly Role[]>>> = {
  sales: {
    edit: ['customer', 'manager'],
    place: ['customer', 'manager'],
    cancel: ['customer', 'manager'],
    accept: ['driver'],
    start: ['driver'],
    attempt: ['driver'],
    deliver: ['driver'],
    return: ['driver', 'manager'],
  },
  purchase: {acknowledge: ['supplier', 'manager']},
  return: {},
};

export const rolesFor = (action: OrderAction, type: OrderType): readonly Role[] =>
  stepRoles[type][action] ?? ['manager'];

/** What must also hold before a person can ask for the step. */
const conditions: Partial<Record<OrderAction, (order: OrderState) => boolean>> = {
  amend: order => !isFollowUp(order),
  planDriver: isFollowUp,
  acknowledge: order => order.acceptedAt === null,
  accept: order => order.acceptedAt === null,
  start: order => order.acceptedAt !== null,
};

type Standing = Pick<OrderState, 'type' | 'status' | 'stoppedAt'>;

/** Null when the step is not possible. A stopped order can only be resumed or corrected. */
export function statusAfter(action: OrderAction, order: Standing): OrderStatus | null {
  if (action !== 'correct' && (order.stoppedAt !== null) !== (action === 'resume')) return null;
  const rule = statusTable[order.type][order.status];
  return rule?.leads?.[action] ?? (rule?.stays?.includes(action) ? order.status : null);
}

export const canDo = (action: OrderAction, order: OrderState, role: Role): boolean =>
  statusAfter(action, order) !== null &&
  rolesFor(action, order.type).includes(role) &&
  (conditions[action]?.(order) ?? true);

export const stageOf = (order: Standing): OrderStage | null =>
  order.stoppedAt === null ? (statusTable[order.type][order.status]?.stage ?? null) : null;

export const isLate = (order: OrderState & {dueDate: Day}, today: Day): boolean =>
  stageOf(order) !== null && order.dueDate < today;

export interface ShownState extends Pick<OrderState, 'type' | 'status'> {
  stoppedAt?: string | null;
  deliveredTotal?: string | bigint | null;
  awaitingApproval?: boolean;
  acceptedAt?: string | null;
}

const CHECKED_AS = {sales: 'checked', purchase: 'received', return: 'resolved'} as const;

/** What people are told of where an order stands, on screen and in notifications. */
export function statusName({type, status, stoppedAt, deliveredTotal, awaitingApproval, acceptedAt}: ShownState) {
  if (stoppedAt) return 'stopped';
  if (awaitingApproval) return 'awaiting_approval';
  if (status === 'delivered' && Number(deliveredTotal ?? 1) === 0) return 'nothing_delivered';
  if (status === 'acknowledged' && type === 'purchase' && acceptedAt === null) return 'changed';
  if (status === 'placed' && type === 'return') return 'returned';
  if (status === 'cancelled' && type === 'return') return 'rejected';
  return status === 'checked' ? CHECKED_AS[type] : status;
}

export type StatusName = ReturnType<typeof statusName>;
