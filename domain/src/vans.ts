import type {StopOrder, VanState, VanStop} from './api/days';
import type {Day} from './calendar';
import {stageOf} from './orderSteps';

/** The day on whose vans an unfinished order is: today also holds the overdue. */
export const dayOf = ({dueDate}: {dueDate: Day}, today: Day): Day => (dueDate < today ? today : dueDate);

type WithStatus = Pick<StopOrder, 'status'>;

export const isUnchecked = ({status}: WithStatus): boolean =>
  stageOf({type: 'sales', status, stoppedAt: null}) === 'to_check';

export const isDelivered = ({status}: WithStatus): boolean => status === 'delivered';

/** A van is loaded from its last stop to its first, so that the first is nearest the door. */
export function nextToCheck({stops}: {stops: readonly VanStop[]}): {stop: VanStop; order: StopOrder} | null {
  for (const stop of [...stops].reverse()) {
    const order = stop.orders.find(isUnchecked);
    if (order) return {stop, order};
  }
  return null;
}

export function vanState(
  orders: readonly WithStatus[],
  {hasSetOff, needsClosing}: Record<'hasSetOff' | 'needsClosing', boolean>,
): VanState {
  if (orders.every(isDelivered)) return needsClosing ? 'to_close' : 'done';
  if (hasSetOff || orders.some(isDelivered)) return 'on_the_road';
  if (orders.every(isUnchecked)) return 'to_load';
  return orders.some(isUnchecked) ? 'loading' : 'loaded';
}

/**
 * A round after a day's stop order is saved to it. Those who ordered take each other's places, those who did not
 * keep their own, and a newcomer comes just before the stop that it came before that day.
 */
export function mergeStopOrder(usual: readonly string[], today: readonly string[]): string[] {
  const [onRound, ordered] = [new Set(usual), new Set(today)];
  const turns: string[][] = [[]];
  for (const partyId of today) {
    turns.at(-1)?.push(partyId);
    if (onRound.has(partyId)) turns.push([]);
  }
  let next = 0;
  return [
    ...usual.flatMap(partyId => (ordered.has(partyId) ? (turns[next++] ?? []) : partyId)),
    ...(turns[next] ?? []),
  ];
}
