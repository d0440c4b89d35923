import {useState, type ReactNode} from 'react';
import {ActionSheet} from '../../../components/common';
import {statusIcons, statusKey} from '../../../components/order';
import {Chips, type Choice, type IconName} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery} from '../../../services/queries';
import {statusFilters, workingLists, type Direction, type OrderFilter} from '../orderFilters';

interface OrderFilterChipsProps {
  type: Direction;
  value: OrderFilter;
  onChange: (filter: OrderFilter) => void;
  children?: ReactNode;
}

/** The working lists are chips. The many statuses share the last chip, which opens a sheet. */
export function OrderFilterChips({type, value, onChange, children}: OrderFilterChipsProps) {
  const t = useStrings('orders');
  const tc = useStrings('common');
  const [choosing, setChoosing] = useState(false);
  const counts = useApiQuery('countOrders', {query: {type}}).data;
  const statuses: (Choice<OrderFilter> & {icon: IconName})[] = [
    ...statusFilters[type].map(status => ({
      value: status,
      label: tc(statusKey({type, status})),
      icon: statusIcons[status],
    })),
    {value: 'stopped', label: tc('status.stopped'), icon: statusIcons.stopped},
    ...(type === 'sales' ? [{value: 'returns', label: t('view.returns'), icon: 'assignment-return'} as const] : []),
  ];
  const chosenStatus = statuses.find(status => status.value === value);
  const options: Choice<OrderFilter | 'status'>[] = [
    {value: 'all', label: tc('all')},
    ...workingLists[type].map(view => ({value: view, label: t(`view.${view}`), count: counts?.[view]})),
    {value: 'status', label: chosenStatus ? `${t('status')}: ${chosenStatus.label}` : `${t('status')}…`},
  ];
  return (
    <>
      <Chips<OrderFilter | 'status'>
        key={type}
        label={t('filter')}
        options={options}
        value={chosenStatus ? 'status' : value}
        onChange={next => (next === 'status' ? setChoosing(true) : onChange(next))}>
        {children}
      </Chips>
      {choosing && (
        <ActionSheet
          title={t('status')}
          actions={statuses.map(status => ({...status, onPress: () => onChange(status.value)}))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
