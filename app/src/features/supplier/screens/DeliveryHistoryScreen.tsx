import {PagedList, Screen} from '../../../components/common';
import {OrderTile} from '../../../components/order';
import {Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showOrder} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {isZero} from '../../billing/amounts';

export function DeliveryHistoryScreen() {
  const t = useStrings('supplierOrders');
  const {money} = useFormat();
  const receipts = usePagedQuery('listOrders', {query: {type: 'purchase', status: 'checked'}});
  return (
    <Screen title={t('history')}>
      <PagedList
        source={receipts}
        renderItem={order => (
          <OrderTile order={order} onPress={() => showOrder(order.id, 'supplier')}>
            {order.discrepancyTotal && !isZero(order.discrepancyTotal) ? (
              <Remark
                icon="difference"
                tone="warning"
                text={t('discrepancy', {amount: money(order.discrepancyTotal)})}
              />
            ) : (
              <Remark icon="check-circle" tone="success" text={t('noDiscrepancy')} />
            )}
          </OrderTile>
        )}
        empty={{icon: 'history', title: t('noHistory'), hint: t('noHistoryHint')}}
      />
    </Screen>
  );
}
