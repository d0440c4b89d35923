import {canDo, isLate, stageOf, type Order} from '@wdm/domain';
import {callPhone, StatusPill, useOrderCaption} from '../../../components/order';
import {Card, Column, Icon, ListRow, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery} from '../../../services/queries';
import {useUser} from '../../../store/session';
import {useFormat, useSettings} from '../../../store/settings';
import {useIsDesk} from '../../../theme';
import type {OrderSheet} from './useOrderActions';

export function OrderFacts({order, onChange}: {order: Order; onChange: (sheet: OrderSheet) => void}) {
  const t = useStrings('orderDetail');
  const tc = useStrings('common');
  const caption = useOrderCaption(order);
  const format = useFormat();
  const {role} = useUser();
  const business = useSettings();
  // On a phone the header has the code.
  const isDesk = useIsDesk();
  const isOpen = stageOf(order) !== null;
  const phone = role === 'manager' && order.partyPhone;
  const planned = canDo('planDriver', order, role);
  const drivers = useApiQuery('listDrivers', {}, {enabled: planned}).data?.items;
  const driverName = planned ? drivers?.find(({id}) => id === order.plannedDriverId)?.displayName : order.driverName;
  const changes = (sheet: OrderSheet, allowed: boolean) =>
    allowed ? {onPress: () => onChange(sheet), trailing: <Icon name="edit" size={20} tone="actionText" />} : {};

  return (
    <Card>
      <Row>
        <Column grow gap="none">
          <Text size="small" tone="muted" weight="medium">
            {caption}
          </Text>
          {isDesk && (
            <Text size="title" weight="bold">
              {order.code}
            </Text>
          )}
        </Column>
        <StatusPill order={order} />
      </Row>
      <Column gap="none">
        {role === 'supplier' ? (
          <ListRow icon="warehouse" title={t('deliverTo', {name: business.name})} subtitle={business.address} />
        ) : (
          <ListRow
            icon={order.type === 'purchase' ? 'factory' : 'storefront'}
            title={order.partyName}
            subtitle={[order.partyAddress, phone].filter(Boolean).join('\n')}
            {...(phone && {
              trailing: <Icon name="call" size={20} tone="actionText" />,
              onPress: () => callPhone(phone),
            })}
          />
        )}
        {order.type !== 'return' && (
          <ListRow
            icon="event"
            title={isOpen ? format.due(order.dueDate) : tc('dueOn', {day: format.day(order.dueDate)})}
            tone={isLate(order, format.today()) ? 'danger' : undefined}
            {...changes('date', canDo('reschedule', order, role))}
          />
        )}
        {driverName ? (
          <ListRow
            icon="local-shipping"
            title={driverName}
            subtitle={t(planned ? 'plannedDriver' : 'driver')}
            {...changes('driver', planned || canDo('assign', order, role))}
          />
        ) : null}
        {order.note ? <ListRow icon="sticky-note-2" title={order.note} /> : null}
      </Column>
    </Card>
  );
}
