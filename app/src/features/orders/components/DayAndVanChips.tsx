import {addDays, deliveryDayFrom, NO_VAN, type Day} from '@wdm/domain';
import {useState} from 'react';
import {ActionSheet, type SheetAction} from '../../../components/common';
import {Chip} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useSetParams} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';
import {useFormat, useSettings} from '../../../store/settings';
import {TODAY, type OrderQuery} from '../orderFilters';
import {DaySheet} from './DaySheet';

function DayChip({day}: OrderQuery) {
  const t = useStrings('orders');
  const tv = useStrings('vans');
  const format = useFormat();
  const setParams = useSetParams();
  const [sheet, setSheet] = useState<'near' | 'any' | null>(null);
  const close = () => setSheet(null);
  const today = format.today();

  function choose(chosen: Day) {
    close();
    setParams({day: chosen === today ? TODAY : chosen});
  }

  const near = [today, deliveryDayFrom(addDays(today, 1), useSettings().deliveryDays), addDays(today, -1)];
  const actions: SheetAction[] = [
    {label: t('day.any'), icon: 'all-inclusive', onPress: () => setParams({day: undefined, van: undefined})},
    ...near.map((each): SheetAction => ({label: format.relativeDay(each), icon: 'event', onPress: () => choose(each)})),
    {label: tv('otherDay'), icon: 'edit-calendar', onPress: () => setSheet('any')},
  ];
  return (
    <>
      <Chip
        role="button"
        label={day ? format.relativeDay(day) : t('day.any')}
        selected={Boolean(day)}
        onPress={() => setSheet('near')}
      />
      {sheet === 'near' && <ActionSheet title={t('day.title')} actions={actions} onClose={close} />}
      {sheet === 'any' && <DaySheet purpose="filter" initial={day} onSubmit={choose} onClose={close} />}
    </>
  );
}

function VanChip({driverId}: OrderQuery) {
  const t = useStrings('orders');
  const setParams = useSetParams();
  const [choosing, setChoosing] = useState(false);
  const drivers = useApiQuery('listDrivers', {}).data?.items ?? [];
  if (drivers.length < 2 && !driverId) return null;
  const vans = [
    {id: undefined, label: t('van.all'), icon: 'all-inclusive'} as const,
    ...drivers.map(({id, displayName}) => ({id, label: displayName, icon: 'local-shipping'}) as const),
    {id: NO_VAN, label: t('van.none'), icon: 'help-outline'} as const,
  ];
  const label = vans.find(van => van.id === driverId)?.label ?? t('van.title');
  const actions = vans.map(van => ({...van, onPress: () => setParams({van: van.id})}));
  return (
    <>
      <Chip role="button" label={label} selected={Boolean(driverId)} onPress={() => setChoosing(true)} />
      {choosing && <ActionSheet title={t('van.title')} actions={actions} onClose={() => setChoosing(false)} />}
    </>
  );
}

export function DayAndVanChips({query}: {query: OrderQuery}) {
  return (
    <>
      <DayChip day={query.day} />
      <VanChip driverId={query.driverId} />
    </>
  );
}
