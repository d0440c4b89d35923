import type {Order} from '@wdm/domain';
import {StatusPill} from '../../../components/order';
import {Column, Icon, ListRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {Section} from './Section';

export function LinkedOrders({order, onOpen}: {order: Order; onOpen: (orderId: string) => void}) {
  const t = useStrings('orderDetail');
  const tc = useStrings('common');
  const {parentOrderId, parentOrderCode, linkedOrders} = order;
  if (!parentOrderId && linkedOrders.length === 0) return null;
  return (
    <Section title={t('linked')}>
      <Column gap="none">
        {parentOrderId && parentOrderCode ? (
          <ListRow
            icon="history"
            title={parentOrderCode}
            subtitle={t('earlierOrder')}
            trailing={<Icon name="chevron-right" tone="muted" />}
            onPress={() => onOpen(parentOrderId)}
          />
        ) : null}
        {linkedOrders.map(linked => (
          <ListRow
            key={linked.id}
            icon={linked.type === 'return' ? 'assignment-return' : 'update'}
            title={linked.code}
            subtitle={linked.type === 'return' ? tc('orderType.return') : t('followUp')}
            trailing={<StatusPill order={linked} />}
            onPress={() => onOpen(linked.id)}
          />
        ))}
      </Column>
    </Section>
  );
}
