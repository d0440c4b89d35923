import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {PagedList, Screen} from '../../../components/common';
import {SectionHeading} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {space} from '../../../theme';
import {BringBackRow} from '../components/BringBackRow';
import {DayHead} from '../components/DayHead';
import {DriverBanners} from '../components/DriverBanners';
import {StopRow} from '../components/StopRow';
import {dayRows, type DayRow} from '../dayRows';
import {useLastDrop, useWorkingDay} from '../useStops';

function Heading({row: {title, count}}: {row: DayRow & {type: 'heading'}}) {
  const t = useStrings('deliveries');
  const format = useFormat();
  return (
    <View style={styles.heading}>
      <SectionHeading
        title={typeof title === 'string' ? t(`section.${title}`) : format.relativeDay(title.day)}
        count={count}
      />
    </View>
  );
}

function renderRow(row: DayRow) {
  if (row.type === 'head') return <DayHead day={row.day} lastDrop={row.lastDrop} />;
  if (row.type === 'stop') return <StopRow stop={row.stop} />;
  return row.type === 'goods' ? <BringBackRow row={row} /> : <Heading row={row} />;
}

export function DeliveriesScreen() {
  const t = useStrings('deliveries');
  const {day, error, refetch} = useWorkingDay();
  const {orderId} = useLastDrop();
  const list = useRef<FlashListRef<DayRow>>(null);
  useEffect(() => list.current?.scrollToTop(), [orderId]);
  return (
    <Screen title={t('title')}>
      <DriverBanners />
      <PagedList
        look="flush"
        listRef={list}
        source={{items: day && dayRows(day, orderId), error, refetch}}
        getItemType={row => row.type}
        renderItem={renderRow}
        empty={{icon: 'local-shipping', title: t('empty'), hint: t('emptyHint')}}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm},
});
