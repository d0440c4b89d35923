import {canDo} from '@wdm/domain';
import {useState} from 'react';
import {PagedList, Screen} from '../../../components/common';
import {Chips} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery, usePagedQuery} from '../../../services/queries';
import {PurchaseTile} from '../components/PurchaseTile';

const FILTERS = {open: {view: 'open'}, new: {view: 'open', status: 'placed'}, all: {}} as const;

export function useNewOrderCount(): number {
  const orders = useApiQuery('listOrders', {query: {...FILTERS.new, limit: 100}}).data?.items ?? [];
  return orders.filter(order => canDo('acknowledge', order, 'supplier')).length;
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
        source={orders}
        renderItem={order => <PurchaseTile order={order} />}
        empty={{icon: 'receipt-long', title: t('noOrders'), hint: t('noOrdersHint')}}
      />
    </Screen>
  );
}
