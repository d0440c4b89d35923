import {canDo, type OrderSummary} from '@wdm/domain';
import {useState} from 'react';
import {PagedList, Screen} from '../../../components/common';
import {Chips} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery, usePagedQuery} from '../../../services/queries';
import {PurchaseTile} from '../components/PurchaseTile';

const FILTERS = {open: {view: 'open'}, new: {view: 'open', limit: 200}, all: {}} as const;

/** An order whose lines have changed is new again. */
const isNew = (order: OrderSummary): boolean => canDo('acknowledge', order, 'supplier');

export function useNewOrderCount(): number {
  const orders = useApiQuery('listOrders', {query: FILTERS.new}).data?.items ?? [];
  return orders.filter(isNew).length;
}

export function OrdersToMeScreen() {
  const t = useStrings('supplierOrders');
  const tc = useStrings('common');
  const [filter, setFilter] = useState<keyof typeof FILTERS>('open');
  const orders = usePagedQuery('listOrders', {query: FILTERS[filter]});
  const options = [
    {value: 'open', label: t('open')},
    {value: 'new', label: t('new'), count: useNewOrderCount() || undefined},
    {value: 'all', label: tc('all')},
  ] as const;
  return (
    <Screen title={t('orders')}>
      <Chips label={t('filter')} options={options} value={filter} onChange={setFilter} />
      <PagedList
        source={filter === 'new' ? {...orders, items: orders.items?.filter(isNew)} : orders}
        renderItem={order => <PurchaseTile order={order} />}
        empty={{icon: 'receipt-long', title: t('noOrders'), hint: t('noOrdersHint')}}
      />
    </Screen>
  );
}
