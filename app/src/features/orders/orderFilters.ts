import {ORDER_STATUSES, type OrderStatus} from '@wdm/domain';

export type Direction = 'sales' | 'purchase';

export const workingLists = {
  sales: ['to_check', 'to_assign', 'on_the_road', 'late'],
  purchase: ['to_check', 'late'],
} as const;

export const statusFilters: Record<Direction, readonly OrderStatus[]> = {
  sales: ORDER_STATUSES,
  purchase: ['draft', 'placed', 'acknowledged', 'checked', 'cancelled'],
};

export type OrderFilter = 'all' | 'returns' | (typeof workingLists.sales)[number] | OrderStatus;

/** The address of the web app can hold anything, so an unknown filter shows every order. */
export function readFilter(params: {type?: string; filter?: string} = {}) {
  const type: Direction = params.type === 'purchase' ? 'purchase' : 'sales';
  const view = workingLists[type].find(name => name === params.filter);
  const status = statusFilters[type].find(name => name === params.filter);
  const returns = type === 'sales' && params.filter === 'returns';
  const filter: OrderFilter = returns ? 'returns' : (view ?? status ?? 'all');
  return {type, filter, query: returns ? ({type: 'return'} as const) : {type, view, status}};
}
