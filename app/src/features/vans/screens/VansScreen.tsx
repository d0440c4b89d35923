import {dayField, NO_VAN} from '@wdm/domain';
import {StyleSheet, View} from 'react-native';
import {PagedList, Screen} from '../../../components/common';
import {Column, Icon, IconButton, ListRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams, useSetParams} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';
import {space} from '../../../theme';
import {useToday} from '../../../utils/useToday';
import {ShortBanner} from '../../shortages/components/ShortBanner';
import {DayChips} from '../components/DayChips';
import {DriverlessRounds} from '../components/DriverlessRounds';
import {SplitBanner} from '../components/SplitBanner';
import {VanCard} from '../components/VanCard';
import {usePrintDay} from '../usePrintDay';

export function VansScreen() {
  const t = useStrings('vans');
  const tr = useStrings('rounds');
  const navigation = useAppNavigation();
  const setParams = useSetParams();
  const today = useToday();
  const day = dayField.safeParse(useParams<'Vans'>()?.day).data ?? today;
  const {data, error, refetch} = useApiQuery('getDaySummary', {params: {day}});
  const print = usePrintDay(day);
  const hasPaper = data?.vans.some(van => van.stopsDone < van.stopCount);
  const banners = data?.splits.map(split => <SplitBanner key={split.partyId} split={split} />) ?? [];

  return (
    <Screen
      title={t('title')}
      headerRight={hasPaper && <IconButton icon="print" tone="onFill" label={t('printDay')} onPress={print} />}>
      <DayChips day={day} onChange={next => setParams({day: next === today ? undefined : next})} />
      <ShortBanner day={day} />
      {data?.vans.some(van => van.driverId === null) && <DriverlessRounds />}
      <PagedList
        source={{items: data?.vans, error, refetch}}
        keyExtractor={van => van.driverId ?? NO_VAN}
        header={banners.length > 0 ? <Column gap="sm">{banners}</Column> : null}
        renderItem={van => (
          <VanCard van={van} onPress={() => navigation.navigate('Van', {day, driverId: van.driverId ?? NO_VAN})} />
        )}
        empty={{icon: 'local-shipping', title: t('emptyDay'), hint: t('emptyDayHint')}}
        footer={
          <View style={styles.rounds}>
            <ListRow
              icon="route"
              title={tr('title')}
              subtitle={tr('purpose')}
              trailing={<Icon name="chevron-right" tone="muted" />}
              onPress={() => navigation.navigate('Rounds')}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rounds: {paddingTop: space.md, paddingHorizontal: space.sm},
});
