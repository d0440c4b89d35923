import {stageOf} from '@wdm/domain';
import {useState} from 'react';
import {PagedList, Screen} from '../../../components/common';
import {OrderTile} from '../../../components/order';
import {Chips, Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showOrder, showTab} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {OrderProgress} from '../components/OrderProgress';

const FILTERS = {all: {}, open: {view: 'open'}, drafts: {status: 'draft'}, delivered: {status: 'delivered'}} as const;

export function MyOrdersScreen() {
  const t = useStrings('shop');
  const tc = useStrings('common');
  const [filter, setFilter] = useState<keyof typeof FILTERS>('all');
  const orders = usePagedQuery('listOrders', {query: FILTERS[filter]});
  const options = [
    {value: 'all', label: tc('all')},
    {value: 'open', label: t('open')},
    {value: 'drafts', label: t('drafts')},
    {value: 'delivered', label: tc('status.delivered')},
  ] as const;
  const browse = {label: t('browse'), onPress: () => showTab('Catalogue')};
  return (
    <Screen title={t('myOrders')}>
      <Chips label={t('filter')} options={options} value={filter} onChange={setFilter} />
      <PagedList
        source={orders}
        renderItem={order => (
          <OrderTile order={order} onPress={() => showOrder(order.id, 'customer')}>
            {stageOf(order) && <OrderProgress status={order.status} />}
            {order.hasShortfall && <Remark icon="update" tone="warning" text={t('short')} />}
          </OrderTile>
        )}
        empty={
          filter === 'all'
            ? {icon: 'receipt-long', title: t('noOrders'), hint: t('noOrdersHint'), action: browse}
            : {icon: 'receipt-long', title: t('noneHere')}
        }
      />
    </Screen>
  );
}
