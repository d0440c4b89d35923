import {intervalsFor, languages, type ReportInterval, type ReportSummary} from '@wdm/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PagedList, Sheet} from '../../../components/common';
import {Card, Chips, Column, Icon, Row, Text, Touchable} from '../../../components/ui';
import {useLocale, useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {useFigureText} from '../useFigureText';
import {Stats} from './Stats';
import {VolumeBars} from './VolumeBars';

const LABEL_WIDTH = 44;
const LEGEND = [
  {word: 'in', figure: 'inbound', tone: 'success'},
  {word: 'out', figure: 'outbound', tone: 'actionText'},
] as const;

function AxisLabels({summary: {volume, interval}, width}: {summary: ReportSummary; width: number}) {
  const isWeek = interval === 'day' && volume.length <= 7;
  const fields =
    interval === 'month'
      ? ({month: 'numeric', year: '2-digit'} as const)
      : ({day: 'numeric', month: 'numeric'} as const);
  const days = new Intl.DateTimeFormat(languages[useLocale()].intlLocale, {
    ...(isWeek ? {weekday: 'short'} : fields),
    timeZone: 'UTC',
  });
  const slot = width / volume.length;
  const step = isWeek ? 1 : Math.ceil(LABEL_WIDTH / slot);
  return (
    <View style={styles.axis}>
      {volume.map(
        ({from}, index) =>
          index % step === 0 && (
            <Text
              key={from}
              size="caption"
              tone="muted"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={[styles.label, {left: (index + 0.5) * slot - LABEL_WIDTH / 2}]}>
              {days.format(new Date(from))}
            </Text>
          ),
      )}
    </View>
  );
}

function VolumeSheet({volume, onClose}: {volume: ReportSummary['volume']; onClose: () => void}) {
  const t = useStrings('reports');
  const text = useFigureText();
  const navigation = useAppNavigation();
  const renderItem = (part: (typeof volume)[number]) => (
    <Row>
      <Text size="small" style={styles.period}>
        {text.period(part)}
      </Text>
      <Column grow>
        <Stats
          stats={LEGEND.map(({word, figure}) => ({
            label: t(word),
            value: text.value(figure, part),
            onPress: () => {
              onClose();
              navigation.navigate('ReportRecords', {figure, from: part.from, to: part.to});
            },
          }))}
        />
      </Column>
    </Row>
  );
  return (
    <Sheet fill title={t('volume')} onClose={onClose}>
      <PagedList
        look="rows"
        source={{items: volume}}
        renderItem={renderItem}
        empty={{icon: 'bar-chart', title: t('noData')}}
      />
    </Sheet>
  );
}

export function VolumeCard({
  summary,
  onInterval,
}: {
  summary: ReportSummary;
  onInterval: (interval: ReportInterval) => void;
}) {
  const t = useStrings('reports');
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [listed, setListed] = useState(false);
  const amounts = summary.volume.flatMap(part => [part.inboundValue, part.outboundValue]);
  const highest = amounts.reduce((top, amount) => (Number(amount) > Number(top) ? amount : top), '0');
  return (
    <Card>
      <Row wrap>
        <Text grow role="heading" weight="bold">
          {t('volume')}
        </Text>
        {LEGEND.map(({word, tone}) => (
          <Row key={word} gap="xs">
            <Icon name="square" size={12} tone={tone} />
            <Text size="small" tone="muted">
              {t(word)}
            </Text>
          </Row>
        ))}
      </Row>
      <Touchable
        aria-label={t('showVolume')}
        onPress={() => setListed(true)}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Text size="caption" tone="muted">
          {format.money(highest)}
        </Text>
        <VolumeBars volume={summary.volume} highest={highest} />
        {width > 0 && <AxisLabels summary={summary} width={width} />}
      </Touchable>
      <Chips
        wrap
        label={t('interval.label')}
        options={intervalsFor(summary).map(value => ({value, label: t(`interval.${value}`)}))}
        value={summary.interval}
        onChange={onInterval}
      />
      {listed && <VolumeSheet volume={summary.volume} onClose={() => setListed(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: {height: 18},
  label: {position: 'absolute', width: LABEL_WIDTH},
  period: {width: '30%'},
});
