import {
  BREAKDOWNS,
  CAUSE_KINDS,
  daysInRange,
  type DayRange,
  type ReportInterval,
  type ReportSummary,
  type StockFlag,
} from '@wdm/domain';
import {useState} from 'react';
import {EmptyState, Loaded, ScreenBody} from '../../../components/common';
import {Column, FigureCard, Icon, ListRow, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';
import {refreshQueries} from '../../../services/queryClient';
import {Section} from '../../orders/detail/Section';
import {CostFigures} from '../costs/CostFigures';
import type {FigureName} from '../figures';
import {useFigureText} from '../useFigureText';
import {Band, Pair} from './Band';
import {TopCauses} from './Causes';
import {VolumeCard} from './VolumeCard';

const ICONS = {driver: 'local-shipping', customer: 'storefront', supplier: 'factory', product: 'inventory-2'} as const;

interface OperationsReportProps {
  range: DayRange;
  onShowStock: (flag: StockFlag) => void;
}

function Figure({name, summary}: {name: FigureName; summary: ReportSummary}) {
  const t = useStrings('figures');
  const text = useFigureText();
  const navigation = useAppNavigation();
  const {from, to} = summary;
  const change = text.change(name, summary, summary.previous);
  return (
    <FigureCard
      label={t(`name.${name}`)}
      value={text.value(name, summary)}
      note={change.text}
      noteTone={change.tone}
      onPress={() =>
        name === 'production'
          ? navigation.navigate('ReportBreakdown', {table: name, from, to})
          : navigation.navigate('ReportRecords', {figure: name, from, to})
      }
    />
  );
}

function LowStock({summary, onShowStock}: {summary: ReportSummary} & Pick<OperationsReportProps, 'onShowStock'>) {
  const t = useStrings('reports');
  const {lowStockCount: low, oversoldCount: oversold, negativeStockCount: negative} = summary;
  const faults = [
    oversold > 0 && t('oversold', {count: oversold}),
    negative > 0 && t('belowZero', {count: negative}),
  ].filter(Boolean);
  return (
    <FigureCard
      label={t('lowStock')}
      value={String(low)}
      note={faults.join(' · ') || t('products', {count: low})}
      noteTone={faults.length > 0 ? 'danger' : low > 0 ? 'warning' : 'muted'}
      onPress={() => onShowStock(low === 0 && oversold > 0 ? 'oversold' : 'low')}
    />
  );
}

function Breakdowns({range}: {range: DayRange}) {
  const t = useStrings('reports');
  const navigation = useAppNavigation();
  return (
    <Section title={t('breakdowns')}>
      <Column gap="none">
        {BREAKDOWNS.map(table => (
          <ListRow
            key={table}
            icon={ICONS[table]}
            title={t(`table.${table}`)}
            trailing={<Icon name="chevron-right" tone="muted" />}
            onPress={() => navigation.navigate('ReportBreakdown', {table, ...range})}
          />
        ))}
      </Column>
    </Section>
  );
}

export function OperationsReport({range, onShowStock}: OperationsReportProps) {
  const t = useStrings('reports');
  const text = useFigureText();
  const [interval, setInterval] = useState<ReportInterval>();
  const query = useApiQuery('reportSummary', {query: {...range, interval}}, {keepPrevious: true});

  function report(summary: ReportSummary) {
    const figure = (name: FigureName) => <Figure key={name} name={name} summary={summary} />;
    const lowStock = <LowStock summary={summary} onShowStock={onShowStock} />;
    if (!summary.hasData) {
      return (
        <>
          {summary.lowStockCount + summary.oversoldCount > 0 && <Row>{lowStock}</Row>}
          <CostFigures summary={summary} />
          <EmptyState icon="bar-chart" title={t('noData')} hint={t('noDataHint')} />
        </>
      );
    }
    return (
      <>
        <Text size="caption" tone="muted" align="center">
          {t('against', {range: text.period(summary), count: daysInRange(summary)})}
        </Text>
        <Band>
          <Pair>{[figure('onTime'), figure('fill')]}</Pair>
          <Pair>
            {figure('returnRate')}
            {lowStock}
          </Pair>
        </Band>
        <CostFigures summary={summary} />
        <VolumeCard summary={summary} onInterval={setInterval} />
        <Band>
          <Pair>{[figure('inbound'), figure('outbound')]}</Pair>
          <Pair>{[figure('toCheck'), figure('toDeliver')]}</Pair>
          <Pair>{[figure('onTimeInFull'), figure('production')]}</Pair>
        </Band>
        <Band>
          <Breakdowns range={range} />
          {CAUSE_KINDS.map(of => (
            <TopCauses key={of} of={of} range={range} />
          ))}
        </Band>
      </>
    );
  }

  return (
    <ScreenBody wide scroll onRefresh={refreshQueries}>
      <Loaded query={query}>{report}</Loaded>
    </ScreenBody>
  );
}
