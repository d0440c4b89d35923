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
  | 'acknowledge'
  | 'cancel'
  | 'amend'
  | 'check'
  | 'planDriver'
  | 'assign'
  | 'reschedule'
  | 'stop'
  | 'accept'
  | 'start'
  | 'attempt'
  | 'deliver'
  | 'return';

export interface OrderState {
  type: OrderType;
  status: OrderStatus;
  parentOrderId: string | null;
  stoppedAt: string | null;
  /** When the present driver accepted. A change of driver clears it. */
  acceptedAt: string | null;
}

interface Step {
  roles: readonly Role[];
  from: readonly OrderStatus[];
  to?: OrderStatus;
  when?: (order: OrderState) => boolean;
}

export const isFollowUp = (order: Pick<OrderState, 'type' | 'parentOrderId'>): boolean =>
  order.parentOrderId !== null && order.type !== 'return';

const UNCHECKED = ['placed', 'acknowledged'] as const;
const WITH_DRIVER = ['assigned', 'accepted', 'in_transit'] as const;

const check: Step = {roles: ['manager'], from: UNCHECKED, to: 'checked'};
const amend: Step = {roles: ['manager'], from: UNCHECKED, when: order => !isFollowUp(order)};

/** Who may make which step. A return has none: it moves as its lines are resolved in Outstanding. */
export const orderSteps: Record<OrderType, Partial<Record<OrderAction, Step>>> = {
  sales: {
    edit: {roles: ['customer', 'manager'], from: ['draft']},
    place: {roles: ['customer', 'manager'], from: ['draft'], to: 'placed'},
    acknowledge: {roles: ['manager'], from: ['placed'], to: 'acknowledged'},
    cancel: {roles: ['customer', 'manager'], from: ['draft', 'placed'], to: 'cancelled'},
    amend,
    check,
    planDriver: {roles: ['manager'], from: UNCHECKED, when: isFollowUp},
    assign: {roles: ['manager'], from: ['checked', ...WITH_DRIVER], to: 'assigned'},
    reschedule: {roles: ['manager'], from: [...UNCHECKED, 'checked', ...WITH_DRIVER]},
    stop: {roles: ['manager'], from: ['acknowledged', 'checked', ...WITH_DRIVER]},
    accept: {roles: ['driver'], from: WITH_DRIVER, to: 'accepted', when: order => order.acceptedAt === null},
    start: {roles: ['driver'], from: ['accepted'], to: 'in_transit', when: order => order.acceptedAt !== null},
    attempt: {roles: ['driver'], from: WITH_DRIVER},
    deliver: {roles: ['driver'], from: WITH_DRIVER, to: 'delivered'},
    return: {roles: ['driver', 'manager'], from: ['delivered']},
  },
  purchase: {
    edit: {roles: ['manager'], from: ['draft']},
    place: {roles: ['manager'], from: ['draft'], to: 'placed'},
    acknowledge: {roles: ['supplier', 'manager'], from: ['placed'], to: 'acknowledged'},
    cancel: {roles: ['manager'], from: ['draft', 'placed'], to: 'cancelled'},
    amend,
    check,
    reschedule: {roles: ['manager'], from: UNCHECKED},
    stop: {roles: ['manager'], from: ['acknowledged']},
  },
  return: {},
};

export function canDo(action: OrderAction, order: OrderState, role: Role): boolean {
  const step = orderSteps[order.type][action];
  if (!step || order.stoppedAt !== null) return false;
  return step.roles.includes(role) && step.from.includes(order.status) && (step.when?.(order) ?? true);
}

/** The status never goes back: assigning an order that is in transit leaves it in transit. */
export function statusAfter(action: OrderAction, order: Pick<OrderState, 'type' | 'status'>): OrderStatus {
  const to = orderSteps[order.type][action]?.to ?? order.status;
  return ORDER_STATUSES.indexOf(to) > ORDER_STATUSES.indexOf(order.status) ? to : order.status;
}

export function stageOf(order: Pick<OrderState, 'type' | 'status' | 'stoppedAt'>): OrderStage | null {
  const isAmong = (statuses: readonly OrderStatus[]): boolean => statuses.includes(order.status);
  if (order.type === 'return' || order.stoppedAt !== null) return null;
  if (isAmong(UNCHECKED)) return 'to_check';
  if (order.type === 'sales' && order.status === 'checked') return 'to_assign';
  return isAmong(WITH_DRIVER) ? 'on_the_road' : null;
}

export const isLate = (order: OrderState & {dueDate: Day}, today: Day): boolean =>
  stageOf(order) !== null && order.dueDate < today;
