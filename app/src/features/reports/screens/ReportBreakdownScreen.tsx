import {BREAKDOWNS, type Breakdown, type CauseKind, type DayRange} from '@wdm/domain';
import {PagedList, Screen} from '../../../components/common';
import {Card, ListRow, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {useIsDesk} from '../../../theme';
import {BreakdownList} from '../components/BreakdownList';
import {CauseLine} from '../components/Causes';
import {Explanation} from '../components/Explanation';
import {ExportButton} from '../components/ExportButton';
import {useFigureText} from '../useFigureText';

function useEmpty() {
  const t = useStrings('reports');
  return {icon: 'bar-chart', title: t('noData'), hint: t('noDataHint')} as const;
}

function CauseList({of, range}: {of: CauseKind; range: DayRange}) {
  return (
    <PagedList
      source={usePagedQuery('reportCauses', {query: {...range, of}})}
      header={<Explanation name={of} />}
      renderItem={row => (
        <Card>
          <CauseLine of={of} range={range} row={row} />
        </Card>
      )}
      empty={useEmpty()}
    />
  );
}

function ProductionList({range}: {range: DayRange}) {
  const t = useStrings('reports');
  const production = useStrings('production');
  const format = useFormat();
  const text = useFigureText();
  const navigation = useAppNavigation();
  return (
    <PagedList
      source={usePagedQuery('reportProduction', {query: range})}
      header={<Explanation name="production" />}
      renderItem={({productId, name, unit, runs, plannedQty, producedQty, yield: productionYield}) => (
        <Card onPress={() => navigation.navigate('FinishedRuns', {productId, ...range})}>
          <ListRow
            title={name}
            subtitle={[
              production('madeOfPlanned', {made: format.qty(producedQty), planned: format.qty(plannedQty, unit)}),
              t('runs', {count: runs}),
            ].join(' · ')}
            trailing={<Text weight="bold">{text.value('production', {productionYield})}</Text>}
          />
        </Card>
      )}
      empty={useEmpty()}
    />
  );
}

export function ReportBreakdownScreen() {
  const t = useStrings('reports');
  const {table, from, to} = useParams<'ReportBreakdown'>();
  const range = {from, to};
  const empty = useEmpty();

  function list() {
    if (table === 'production') return <ProductionList range={range} />;
    if (table === 'shortfalls' || table === 'returns') return <CauseList of={table} range={range} />;
    return <BreakdownList by={table} range={range} empty={empty} />;
  }

  return (
    <Screen
      wide={useIsDesk() && BREAKDOWNS.includes(table as Breakdown)}
      title={t(`table.${table}`)}
      subtitle={useFigureText().period(range)}
      headerRight={<ExportButton query={{table, ...range}} />}>
      {list()}
    </Screen>
  );
}
