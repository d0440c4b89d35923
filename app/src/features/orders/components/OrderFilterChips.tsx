import {statusKey} from '../../../components/order';
import {Chips, type Choice} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {common} from '../../../i18n/common';
import {useApiQuery} from '../../../services/queries';
import {statusFilters, workingLists, type Direction, type OrderFilter} from '../orderFilters';
import {strings} from '../strings';

interface OrderFilterChipsProps {
  type: Direction;
  value: OrderFilter;
  onChange: (filter: OrderFilter) => void;
}

export function OrderFilterChips({type, ...chips}: OrderFilterChipsProps) {
  const t = useStrings(strings);
  const tc = useStrings(common);
  const counts = useApiQuery('countOrders', {query: {type}}).data;
  const options: Choice<OrderFilter>[] = [
    {value: 'all', label: tc('all')},
    ...workingLists[type].map(view => ({value: view, label: t(`view.${view}`), count: counts?.[view]})),
    ...statusFilters[type].map(status => ({value: status, label: tc(statusKey({type, status}))})),
  ];
  if (type === 'sales') options.push({value: 'returns', label: t('view.returns')});
  return <Chips key={type} label={t('filter')} options={options} {...chips} />;
}
