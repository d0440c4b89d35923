import {useState} from 'react';
import {PagedList, Screen} from '../../../components/common';
import {OrderTile} from '../../../components/order';
import {Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {useMyEntries} from '../../../store/queue';
import {EntryCard} from '../../sync/components/EntryCard';
import {DeliveredOrderPicker} from '../components/DeliveredOrderPicker';

export function ReturnsScreen() {
  const t = useStrings('returns');
  const navigation = useAppNavigation();
  const [picking, setPicking] = useState(false);
  const sent = usePagedQuery('listOrders', {query: {type: 'return'}});
  const unsent = useMyEntries()
    .filter(entry => entry.kind === 'return' && !entry.setAside)
    .reverse();
  // Without a signal there may be no list yet, and a return can be taken all the same.
  const known = sent.items || unsent.length > 0 || sent.error?.code === 'offline';
  return (
    <Screen title={t('title')} addAction={{label: t('newReturn'), onPress: () => setPicking(true)}}>
      <PagedList
        source={{...sent, items: known ? [...unsent, ...(sent.items ?? [])] : undefined}}
        getItemType={row => ('kind' in row ? 'entry' : 'order')}
        renderItem={row =>
          'kind' in row ? (
            <EntryCard entry={row} />
          ) : (
            <OrderTile order={row} onPress={() => navigation.navigate('Delivery', {orderId: row.id})}>
              <Text size="small" tone="muted">
                {t('from', {code: row.parentOrderCode})}
              </Text>
            </OrderTile>
          )
        }
        empty={{icon: 'assignment-return', title: t('empty'), hint: t('emptyHint')}}
      />
      {picking && (
        <DeliveredOrderPicker
          onClose={() => setPicking(false)}
          onPick={orderId => {
            setPicking(false);
            navigation.navigate('ReturnForm', {orderId});
          }}
        />
      )}
    </Screen>
  );
}
