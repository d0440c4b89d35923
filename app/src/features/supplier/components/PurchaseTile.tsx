import {canDo, type OrderSummary} from '@wdm/domain';
import {toast} from '../../../components/common';
import {OrderTile} from '../../../components/order';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showOrder} from '../../../navigation/routes';
import {useApiMutation} from '../../../services/queries';

function AcknowledgeButton({order: {id, code, revision}}: {order: OrderSummary}) {
  const t = useStrings('supplierOrders');
  const acknowledge = useApiMutation('acknowledgeOrder', {onSuccess: () => toast.success(t('acknowledged', {code}))});
  return (
    <Button
      grow
      icon="thumb-up"
      label={t('acknowledge')}
      busy={acknowledge.isPending}
      onPress={() => acknowledge.mutate({params: {id}, body: {revision}})}
    />
  );
}

export function PurchaseTile({order}: {order: OrderSummary}) {
  const actions = canDo('acknowledge', order, 'supplier') && <AcknowledgeButton key={order.id} order={order} />;
  return <OrderTile order={order} actions={actions} onPress={() => showOrder(order.id, 'supplier')} />;
}
