import type {Day} from './calendar';
import {DomainError} from './errors';
import {statusAfter, type OrderAction, type OrderState} from './orderSteps';

/** The part of an order that its steps change. */
export interface Progress extends OrderState {
  revision: number;
  driverId: string | null;
  plannedDriverId?: string | null;
  dueDate: Day;
  failedAttempts: number;
  checkedAt: string | null;
  deliveredAt: string | null;
}

interface StepFacts {
  acknowledge: {at: string};
  check: {at: string};
  planDriver: {driverId: string | null};
  assign: {driverId: string};
  reschedule: {dueDate: Day};
  stop: {at: string};
  accept: {at: string};
  attempt: {nextDay: Day};
  deliver: {at: string};
}

export type Step = {
  [Action in OrderAction]: {action: Action} & (Action extends keyof StepFacts ? StepFacts[Action] : unknown);
}[OrderAction];

/** These make a copy that someone holds out of date. */
const REVISING: readonly OrderAction[] = [
  'edit',
  'place',
  'amend',
  'planDriver',
  'assign',
  'stop',
  'resume',
  'correct',
];

function effectOf(order: Progress, step: Step): Partial<Progress> {
  switch (step.action) {
    case 'acknowledge':
      return order.type === 'purchase' ? {acceptedAt: step.at} : {};
    case 'amend':
      return order.type === 'purchase' ? {acceptedAt: null} : {};
    case 'check':
      return {checkedAt: step.at, deliveredAt: order.type === 'purchase' ? step.at : null};
    case 'planDriver':
      return {plannedDriverId: step.driverId};
    case 'assign':
      return {driverId: step.driverId, acceptedAt: null};
    case 'reschedule':
      return {dueDate: step.dueDate};
    case 'stop':
      return {stoppedAt: step.at};
    case 'resume':
      return {stoppedAt: null};
    case 'accept':
      return {acceptedAt: step.at};
    case 'attempt':
      // An early try must not bring forward a later date that was promised.
      return {
        failedAttempts: order.failedAttempts + 1,
        dueDate: step.nextDay > order.dueDate ? step.nextDay : order.dueDate,
      };
    case 'deliver':
      return {deliveredAt: step.at};
    default:
      return {};
  }
}

/** What a step changes on an order, on the server and on a phone that has yet to send it. */
export function takeStep(order: Progress, step: Step): Partial<Progress> & Pick<Progress, 'status' | 'revision'> {
  const status = statusAfter(step.action, order);
  if (status === null) throw new DomainError('order_changed');
  return {status, revision: order.revision + (REVISING.includes(step.action) ? 1 : 0), ...effectOf(order, step)};
}
