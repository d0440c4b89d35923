import {isDelivered, nextToCheck, type Day, type SplitStop, type Van} from '@wdm/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState, Loaded, Screen} from '../../../components/common';
import {SortableList} from '../../../components/common/SortableList';
import {CheckField} from '../../../components/form';
import {Button} from '../../../components/ui';
import {vanTitle} from '../../../components/van';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {space} from '../../../theme';
import {useToday} from '../../../utils/useToday';
import {MoveChosen} from '../components/MoveChosen';
import {VanMenu} from '../components/VanMenu';
import {VanStopRow} from '../components/VanStopRow';
import {VanStopSheet} from '../components/VanStopSheet';
import {useProgressText} from '../useProgressText';
import {useStopOrder} from '../useStopOrder';

export function VanScreen() {
  const t = useStrings('vans');
  const {goBack} = useAppNavigation();
  const {day, driverId} = useParams<'Van'>();
  const query = useApiQuery('getDay', {params: {day}, query: {driverId}});
  const van = query.data?.vans[0];
  if (van)
    return <VanStops key={driverId} day={day} van={van} splits={query.data?.splits ?? []} reload={query.refetch} />;
  return (
    <Screen title={t('van')}>
      <Loaded query={query}>
        {() => <EmptyState icon="task-alt" title={t('emptyVan')} action={{label: t('backToVans'), onPress: goBack}} />}
      </Loaded>
    </Screen>
  );
}

interface VanStopsProps {
  day: Day;
  van: Van;
  splits: SplitStop[];
  reload: () => Promise<unknown>;
}

function VanStops({day, van, splits, reload}: VanStopsProps) {
  const t = useStrings('vans');
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const progress = useProgressText()(van);
  const {driverId} = van;
  const {stops, move} = useStopOrder(day, van, () => reload());
  const [openId, setOpenId] = useState<string | null>(null);
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  // What has no van is there to be given one.
  const ticked = chosenIds ?? (driverId === null ? [] : null);
  const movable = stops.filter(stop => !stop.orders.every(isDelivered));
  const chosen = movable.filter(stop => ticked?.includes(stop.partyId));
  const onMove = !ticked && day >= today && !van.driverDisabled && movable.length > 0 ? move : undefined;
  const openStop = stops.find(stop => stop.partyId === openId);

  function press(partyId: string) {
    if (!ticked) setOpenId(partyId);
    else setChosenIds(ticked.includes(partyId) ? ticked.filter(id => id !== partyId) : [...ticked, partyId]);
  }

  function nextAction() {
    if (ticked || driverId === null) {
      return <MoveChosen day={day} driverId={driverId} stops={chosen} onDone={() => setChosenIds(null)} />;
    }
    const next = nextToCheck({stops});
    if (next) {
      const check = () => navigation.navigate('OrderCheck', {orderId: next.order.id});
      return <Button large label={t('checkNext', {stop: next.stop.stop})} onPress={check} />;
    }
    const close = () => navigation.navigate('CloseVan', {driverId});
    return van.state === 'to_close' && <Button large label={t('close')} onPress={close} />;
  }

  return (
    <Screen
      title={vanTitle(van)}
      subtitle={day === today ? progress : `${format.relativeDay(day)} · ${progress}`}
      headerRight={<VanMenu day={day} van={{...van, stops}} onChooseStops={() => setChosenIds([])} />}
      footer={nextAction()}>
      <SortableList
        items={stops}
        idOf={stop => stop.partyId}
        onMove={onMove}
        onTapHandle={press}
        header={
          ticked && (
            <View style={styles.all}>
              <CheckField
                label={t('move.all')}
                value={chosen.length === movable.length}
                onChange={all => setChosenIds(all ? movable.map(stop => stop.partyId) : [])}
              />
            </View>
          )
        }
        footer={stops.length === 0 && <EmptyState icon="local-shipping" title={t('emptyVan')} />}
        renderItem={stop => (
          <VanStopRow
            stop={stop}
            numbered={driverId !== null}
            isSplit={splits.some(split => split.partyId === stop.partyId)}
            ticked={ticked?.includes(stop.partyId)}
            onPress={() => press(stop.partyId)}
          />
        )}
      />
      {openStop && <VanStopSheet day={day} van={van} stop={openStop} onMove={onMove} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  all: {paddingHorizontal: space.lg},
});
