import type {Delivery} from '@wdm/domain';
import type {ReactNode} from 'react';
import {EmptyState, Loaded, Screen} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {showTab} from '../../../navigation/routes';
import {useUser} from '../../../store/session';
import type {StopOrders} from '../stops';
import type {useDelivery} from '../useDeliveries';

export const subtitleOf = (...orders: StopOrders) =>
  `${orders[0].partyName} · ${orders.map(order => order.code).join(', ')}`;

interface OrderScreenProps {
  title: string;
  query: ReturnType<typeof useDelivery>;
  /** Draws the whole screen once the order is there. */
  children: (order: Delivery) => ReactNode;
}

export function OrderScreen({title, query, children}: OrderScreenProps) {
  const t = useStrings('deliveries');
  const isDriver = useUser().role === 'driver';
  const gone = query.error?.status === 404;
  if (query.data && !gone) return children(query.data);
  const back = {label: t('title'), onPress: () => showTab('Deliveries')};
  return (
    <Screen title={title}>
      {gone && isDriver ? (
        <EmptyState icon="person-off" title={t('notYours')} hint={t('notYoursHint')} action={back} />
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
