import type {Day} from '@wdm/domain';
import {useStrings} from '../../i18n';
import {useApiMutation, useApiQuery} from '../../services/queries';
import {EmptyState, Loaded, toast} from '../common';
import {Column, Icon, ListRow} from '../ui';
import {vanTitle} from './vanTitle';

interface VanChoicesProps {
  day: Day;
  orderIds: string[];
  /** The van that they are on, which is not offered. */
  fromDriverId?: string | null;
  onMoved: (driverId: string) => void;
}

/** Every active driver, with that day's load. A tap moves the orders to that van. */
export function VanChoices({day, orderIds, fromDriverId, onMoved}: VanChoicesProps) {
  const t = useStrings('vans');
  const drivers = useApiQuery('listDrivers', {});
  const vans = useApiQuery('getDaySummary', {params: {day}}).data?.vans;
  const move = useApiMutation('moveToVan', {
    onSuccess: ({moved}, {body: {driverId}}) => {
      const name = drivers.data?.items.find(driver => driver.id === driverId)?.displayName;
      toast.success(t('move.done', {count: moved, name}));
      onMoved(driverId);
    },
  });
  const others = drivers.data?.items.filter(driver => driver.id !== fromDriverId);
  return (
    <Loaded query={{...drivers, data: others}}>
      {choices => (
        <Column gap="none" aria-busy={move.isPending}>
          {choices.length === 0 && (
            <EmptyState icon="person-off" title={t('move.nobody')} hint={t('move.nobodyHint')} />
          )}
          {choices.map(({id: driverId, displayName}) => {
            const van = vans?.find(each => each.driverId === driverId);
            return (
              <ListRow
                key={driverId}
                icon="local-shipping"
                title={van ? vanTitle(van) : displayName}
                subtitle={van ? `${t('stops', {count: van.stopCount})} · ${t(`state.${van.state}`)}` : t('move.free')}
                trailing={<Icon name="chevron-right" tone="muted" />}
                onPress={() => move.isPending || move.mutate({body: {driverId, orderIds}})}
              />
            );
          })}
        </Column>
      )}
    </Loaded>
  );
}
