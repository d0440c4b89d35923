import {dayField, idField, ORDER_STATUSES, type Day, type OrderStatus} from '@wdm/domain';
import type {TabParams} from '../../navigation/routes';
import type {ApiInput} from '../../services/api';

export type Direction = 'sales' | 'purchase';

export const workingLists = {
  sales: ['to_check', 'to_assign', 'on_the_road', 'late'],
  purchase: ['to_check', 'late'],
} as const;

export const statusFilters: Record<Direction, readonly OrderStatus[]> = {
  sales: ORDER_STATUSES,
  purchase: ['draft', 'placed', 'acknowledged', 'checked', 'cancelled'],
};

export type OrderFilter = 'all' | 'returns' | 'stopped' | (typeof workingLists.sales)[number] | OrderStatus;
export type OrderQuery = NonNullable<ApiInput<'listOrders'>['query']>;

/** The address holds today by name, so that a bookmark moves on. */
export const TODAY = 'today';

/** The address of the web app can hold anything, so an unknown filter shows every order. */
export function readFilter(params: TabParams['Orders'] = {}, today: Day) {
  const type: Direction = params.type === 'purchase' ? 'purchase' : 'sales';
  const view = workingLists[type].find(name => name === params.filter);
  const status = statusFilters[type].find(name => name === params.filter);
  const stopped = params.filter === 'stopped' ? 'true' : undefined;
  const returns = type === 'sales' && params.filter === 'returns';
  const filter: OrderFilter = returns ? 'returns' : stopped ? 'stopped' : (view ?? status ?? 'all');

  const hasVans = type === 'sales' && !['returns', 'stopped', 'draft', 'cancelled'].includes(filter);
  const driverId = hasVans ? idField.safeParse(params.van).data : undefined;
  const day = hasVans && (params.day || driverId) ? (dayField.safeParse(params.day).data ?? today) : undefined;
  const query: OrderQuery = returns ? {type: 'return'} : {type, view, status, stopped, day, driverId};
  return {type, filter, hasVans, query};
}

/** A code or an invoice number is looked for among all orders, whichever list is open. */
export const isCodeSearch = (q = ''): boolean => /^#?(SO|PO|RT|INV|CN)[\s-]*([A-Z]{4}[\s-]+)?\d+$/i.test(q);
