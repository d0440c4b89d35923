import {MAX_STOPS, stageOf, type OrderSummary} from '@wdm/domain';
import {useMutation} from '@tanstack/react-query';
import {toast, type ListSource} from '../../../components/common';
import {useSelection, type TableSelection} from '../../../components/table';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {callApi} from '../../../services/api';
import type {OrderQuery} from '../orderFilters';

const isUnfinished = (order: OrderSummary) => stageOf(order) !== null;

async function fetchUnfinished({vans, ...query}: OrderQuery) {
  const orders: OrderSummary[] = [];
  let cursor: string | undefined;
  do {
    const page = await callApi('listOrders', {query: {...query, view: query.view ?? 'open', limit: 200, cursor}});
    orders.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && orders.length < MAX_STOPS);
  return {orders, isCut: Boolean(cursor)};
}

/** `query` is the list that "Select all" takes, with its pages that are not loaded. */
export function useOrderSelection(query: OrderQuery, list: ListSource<OrderSummary>): TableSelection<OrderSummary> {
  const t = useStrings('orders');
  const selection = useSelection(list.items);
  const selectAll = useMutation({
    mutationFn: fetchUnfinished,
    onSuccess: ({orders, isCut}) => {
      selection.set(orders, true);
      if (isCut) toast.warning(t('selection.firstOnly', {count: orders.length}));
    },
    onError: error => toast.error(errorText(error)),
  });
  const fetched = JSON.stringify(selectAll.variables) === JSON.stringify(query) ? selectAll.data?.orders : undefined;
  const known = [...(fetched ?? []), ...(list.items ?? []).filter(isUnfinished)];
  return {
    ...selection,
    nameOf: order => order.code,
    canTick: order => isUnfinished(order) || selection.has(order),
    all: (fetched !== undefined || !list.hasNextPage) && known.length > 0 && known.every(selection.has),
    setAll: ticked => (ticked ? selectAll.mutate(query) : selection.set(known, false)),
  };
}
