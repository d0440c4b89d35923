import {parsePrice, statusName, type OrderSummary} from '@wdm/domain';
import {Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';

/** What a manager should be warned of without opening an order. */
export function useOrderWarning() {
  const t = useStrings('orders');
  const format = useFormat();
  return (order: OrderSummary) => {
    const differences = order.type === 'purchase' ? order.discrepancyTotal : null;
    if (order.overCreditLimit) return {icon: 'credit-card-off', tone: 'danger', text: t('overLimit')} as const;
    if (order.shortOfStock) return {icon: 'warning', tone: 'warning', text: t('shortOfStock')} as const;
    if (differences && parsePrice(differences) > 0n) {
      return {
        icon: 'difference',
        tone: 'warning',
        text: t('differences', {amount: format.money(differences)}),
      } as const;
    }
    const isShort = order.hasShortfall && statusName(order) !== 'nothing_delivered';
    return isShort ? ({icon: 'update', tone: 'warning', text: t('deliveredShort')} as const) : null;
  };
}

export function OrderRemarks({order}: {order: OrderSummary}) {
  const warning = useOrderWarning()(order);
  return (
    <>
      {order.driverName ? <Remark icon="local-shipping" tone="muted" text={order.driverName} /> : null}
      {warning && <Remark {...warning} />}
    </>
  );
}
