import type {StockMovement} from '@wdm/domain';
import {ListRow, Text, type IconName} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {signedQty} from '../signedQty';

const ICONS: Record<StockMovement['kind'], IconName> = {
  receipt: 'move-to-inbox',
  delivery: 'local-shipping',
  restock: 'assignment-return',
  production_output: 'precision-manufacturing',
  production_use: 'precision-manufacturing',
  adjustment: 'tune',
};

// Format 1 stored these words for a cause.
const FORMAT_1_REASON = /^(Opening stock|Shelf count|Lost from \S+)$/;

export function MovementRow({movement}: {movement: StockMovement}) {
  const t = useStrings('stock');
  const format = useFormat();
  const navigation = useAppNavigation();
  const {kind, qty, productionOrderId: runId, orderId, orderCode, partyName, cause, reason, userName, at} = movement;
  const typedReason = cause && FORMAT_1_REASON.test(reason ?? '') ? null : reasonText(reason);

  function openSource() {
    if (orderId) return () => navigation.push('Order', {orderId});
    return runId ? () => navigation.push('ProductionOrder', {runId}) : undefined;
  }

  return (
    <ListRow
      icon={ICONS[kind]}
      title={[t(`movement.${kind}`), orderCode ?? movement.productionOrderCode].filter(Boolean).join(' · ')}
      subtitle={[format.dateTime(at), partyName ?? userName, reasonText(cause), typedReason]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Text weight="bold" tone={qty.startsWith('-') ? 'text' : 'success'}>
          {signedQty(format, qty)}
        </Text>
      }
      onPress={openSource()}
    />
  );
}
