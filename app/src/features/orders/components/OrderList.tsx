import type {OrderSummary} from '@wdm/domain';
import {useState} from 'react';
import {PagedList, ScreenBody, type EmptyStateProps, type ListSource} from '../../../components/common';
import {CheckField} from '../../../components/form';
import {OrderTile} from '../../../components/order';
import {Button, Column} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {SetUpSteps} from '../../settings/components/SetUpSteps';
import type {Direction, OrderFilter} from '../orderFilters';
import {DriverSheet} from './DriverSheet';
import {useOrderDesk} from './OrderDesk';
import {OrderRemarks} from './OrderRemarks';

/** The most that one assignment takes. */
const MAX_SELECTED = 200;

interface OrderListProps {
  type: Direction;
  filter: OrderFilter;
  orders: ListSource<OrderSummary>;
  empty: EmptyStateProps;
}

/** A working list puts its own step on each card. */
export function OrderList({type, filter, orders, empty}: OrderListProps) {
  const t = useStrings('orders');
  const navigation = useAppNavigation();
  const desk = useOrderDesk();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [choosingDriver, setChoosingDriver] = useState(false);
  const selectable = filter === 'to_assign' || filter === 'on_the_road' ? (orders.items ?? []) : [];
  const selected = selectable.filter(order => tickedIds.includes(order.id));
  const tick = (ids: string[]) => setTickedIds(ids.slice(0, MAX_SELECTED));

  function stepOf({id, code}: OrderSummary) {
    if (filter === 'to_check') {
      const check = () => navigation.navigate('OrderCheck', {orderId: id});
      return <Button grow variant="outline" icon="qr-code-scanner" label={t(`check.${type}`)} onPress={check} />;
    }
    if (selectable.length === 0) return null;
    return (
      <Column grow>
        <CheckField
          label={t('select', {code})}
          value={tickedIds.includes(id)}
          onChange={ticked => tick(ticked ? [...tickedIds, id] : tickedIds.filter(other => other !== id))}
        />
      </Column>
    );
  }

  const selectAll = (
    <CheckField
      label={t('selectAll')}
      value={selected.length === Math.min(selectable.length, MAX_SELECTED)}
      onChange={all => tick(all ? selectable.map(order => order.id) : [])}
    />
  );
  const setUp = filter === 'all' && orders.items?.length === 0 ? <SetUpSteps /> : null;
  const footer = selected.length > 0 && (
    <Button
      label={t('assignSelected', {count: selected.length})}
      icon="local-shipping"
      onPress={() => setChoosingDriver(true)}
    />
  );

  return (
    <ScreenBody footer={footer}>
      <PagedList
        source={orders}
        empty={empty}
        header={selectable.length > 1 ? selectAll : setUp}
        renderItem={order => (
          <OrderTile
            order={order}
            selected={order.id === desk.shownId || selected.includes(order)}
            actions={stepOf(order)}
            onPress={() => desk.open(order.id)}>
            <OrderRemarks order={order} />
          </OrderTile>
        )}
      />
      {choosingDriver && (
        <DriverSheet orders={selected} onClose={() => setChoosingDriver(false)} onAssigned={() => tick([])} />
      )}
    </ScreenBody>
  );
}
