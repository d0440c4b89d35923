import {searchText, type OrderSummary} from '@wdm/domain';
import {useState} from 'react';
import {PickerSheet} from '../../../components/form';
import {useStrings} from '../../../i18n';
import {usePagedQuery} from '../../../services/queries';
import {useOnline} from '../../../store/connection';
import {useFormat} from '../../../store/settings';
import {useDebounced} from '../../../utils/useDebounced';
import {subtitleOf} from '../../deliveries/components/OrderScreen';
import {useDeliveries} from '../../deliveries/useDeliveries';

const deliveredMs = (order: OrderSummary) => Date.parse(order.deliveredAt ?? order.createdAt);

/** Offers the orders that are kept on the phone. With a signal, a search reaches the older ones too. */
export function DeliveredOrderPicker({onPick, onClose}: {onPick: (orderId: string) => void; onClose: () => void}) {
  const t = useStrings('returns');
  const format = useFormat();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const asksServer = useOnline() && q !== '';
  const found = usePagedQuery('listOrders', {query: {type: 'sales', status: 'delivered', q}}, {enabled: asksServer});
  const {data, error, refetch} = useDeliveries();
  const kept = data
    ?.filter(order => order.deliveredAt && searchText(subtitleOf(order)).includes(searchText(search)))
    .sort((a, b) => deliveredMs(b) - deliveredMs(a));
  return (
    <PickerSheet<OrderSummary>
      title={t('pickOrder')}
      source={asksServer && found.items ? found : {items: kept, error, refetch}}
      search={{value: search, onChange: setSearch, noMatchHint: t('onlyYourOwn')}}
      describe={order => ({
        title: order.partyName,
        subtitle: `${order.code} · ${format.dateTime(order.deliveredAt ?? order.createdAt)}`,
      })}
      onPick={order => onPick(order.id)}
      onClose={onClose}
      empty={{icon: 'local-shipping', title: t('nothingDelivered'), hint: t('nothingDeliveredHint')}}
    />
  );
}
