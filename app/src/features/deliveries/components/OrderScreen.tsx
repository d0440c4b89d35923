import type {Order} from '@wdm/domain';
import type {ReactNode} from 'react';
import {EmptyState, Loaded, Screen} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {showTab} from '../../../navigation/routes';
import {useUser} from '../../../store/session';
import type {useDelivery} from '../useDeliveries';

export const subtitleOf = (order: Order) => `${order.code} · ${order.partyName}`;

interface OrderScreenProps {
  title: string;
  query: ReturnType<typeof useDelivery>;
  /** Draws the whole screen once the order is there. */
  children: (order: Order) => ReactNode;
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
        <EmptyState icon="person-off" title={t('notYours')} action={back} />
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
