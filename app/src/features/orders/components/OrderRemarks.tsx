import {parsePrice, type OrderSummary} from '@wdm/domain';
import {Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';

/** What a manager should see about an order without opening it. */
export function OrderRemarks({order}: {order: OrderSummary}) {
  const t = useStrings('orders');
  const format = useFormat();
  const differences = order.type === 'purchase' ? order.discrepancyTotal : null;
  return (
    <>
      {order.driverName ? <Remark icon="local-shipping" tone="muted" text={order.driverName} /> : null}
      {order.overCreditLimit && <Remark icon="credit-card-off" tone="danger" text={t('overLimit')} />}
      {differences && parsePrice(differences) > 0n ? (
        <Remark icon="difference" tone="warning" text={t('differences', {amount: format.money(differences)})} />
      ) : (
        order.hasShortfall && <Remark icon="update" tone="warning" text={t('deliveredShort')} />
      )}
    </>
  );
}
