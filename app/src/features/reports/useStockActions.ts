import type {DayRange, StockReportRow} from '@wdm/domain';
import {useStrings} from '../../i18n';
import {useAppNavigation} from '../../navigation/routes';

export const OVER_PERIOD = ['opening', 'in', 'out', 'closing'] as const;
export const NOW = ['onHand', 'reserved', 'available'] as const;

export function useStockActions(range: DayRange) {
  const t = useStrings('stockReport');
  const navigation = useAppNavigation();
  return {
    open: ({productId}: StockReportRow) => navigation.navigate('StockMovements', {productId, ...range}),
    make: ({productId, name}: StockReportRow) => ({
      label: t('make'),
      'aria-label': t('makeProduct', {name}),
      onPress: () => navigation.navigate('ProductionForm', {productId}),
    }),
    buy: ({productId, name}: StockReportRow) => ({
      label: t('buy'),
      'aria-label': t('buyProduct', {name}),
      onPress: () => navigation.navigate('OrderForm', {type: 'purchase', productId}),
    }),
  };
}
