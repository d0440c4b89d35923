import type {OrderSummary} from '@wdm/domain';
import {PagedList, Screen} from '../../../components/common';
import {OrderTile} from '../../../components/order';
import {RejectRemark} from '../../../components/order/RejectRemark';
import {Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showOrder} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {isZero} from '../../../components/money/amounts';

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
            {order.rejects && <Rejects {...order.rejects} />}
          </OrderTile>
        )}
        empty={{icon: 'history', title: t('noHistory'), hint: t('noHistoryHint')}}
      />
    </Screen>
  );
}

function Rejects({count, first}: NonNullable<OrderSummary['rejects']>) {
  const t = useStrings('scanning');
  return (
    <>
      {first.map((reject, index) => (
        <RejectRemark key={index} {...reject} />
      ))}
      {count > first.length && (
        <Remark icon="block" tone="danger" text={t('line.moreRejects', {count: count - first.length})} />
      )}
    </>
  );
}
