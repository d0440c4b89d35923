import {useState} from 'react';
import {Loaded, EmptyState, Sheet, toast} from '../../../components/common';
import {Column, Icon, ListRow, Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation, useApiQuery} from '../../../services/queries';
import {closeOnConflict} from './closeOnConflict';

interface DriverSheetProps {
  orders: {id: string; revision: number; driverId: string | null}[];
  /** A follow-up that is not yet checked only names who will get it. */
  planning?: boolean;
  onClose: () => void;
}

export function DriverSheet({orders, planning, onClose}: DriverSheetProps) {
  const t = useStrings('orders');
  const drivers = useApiQuery('listDrivers', {});
  // Held from the moment of opening, so that another manager's change meanwhile is noticed.
  const [seen] = useState(orders);
  const toMove = (driverId: string) =>
    seen.filter(order => order.driverId !== driverId).map(({id, revision}) => ({id, revision}));
  const assign = useApiMutation('assignOrders', {
    onSuccess: (_, {body}) => {
      const name = drivers.data?.items.find(driver => driver.id === body.driverId)?.displayName;
      onClose();
      toast.success(t(planning ? 'driver.planned' : 'driver.assigned', {name}));
    },
    onError: closeOnConflict(onClose),
  });

  function choose(driverId: string) {
    if (toMove(driverId).length === 0) onClose();
    else if (!assign.isPending) assign.mutate({body: {driverId, orders: toMove(driverId)}});
  }

  return (
    <Sheet title={t('driver.title')} onClose={onClose}>
      <Loaded query={drivers}>
        {({items}) => (
          <Column gap="none" aria-busy={assign.isPending}>
            {items.length === 0 && (
              <EmptyState icon="person-off" title={t('driver.none')} hint={t('driver.noneHint')} />
            )}
            {items.map(driver => (
              <ListRow
                key={driver.id}
                icon="local-shipping"
                title={driver.displayName}
                subtitle={t('driver.open', {count: driver.openDeliveries})}
                trailing={
                  toMove(driver.id).length === 0 ? (
                    <Remark icon="check" tone="actionText" text={t('driver.current')} />
                  ) : (
                    <Icon name="chevron-right" tone="muted" />
                  )
                }
                onPress={() => choose(driver.id)}
              />
            ))}
          </Column>
        )}
      </Loaded>
    </Sheet>
  );
}
