import {MARGIN_BREAKDOWNS, type DayRange, type MarginRow} from '@wdm/domain';
import {useState} from 'react';
import {Screen} from '../../../components/common';
import {Toolbar} from '../../../components/table';
import {Segments} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams, useSetParams} from '../../../navigation/routes';
import {useApiQuery, usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {useIsDesk} from '../../../theme';
import {ExportButton} from '../components/ExportButton';
import {Stats} from '../components/Stats';
import {CostList, toneOfMargin, useCostText} from '../costs/CostList';
import {Headline, type HeadlineProps} from '../costs/Headline';
import {useFigureText} from '../useFigureText';

function WholeMargin({range, onlyLeftOut}: {range: DayRange} & Pick<HeadlineProps, 'onlyLeftOut'>) {
  const t = useStrings('costs');
  const before = useStrings('reports')('before');
  const {money, percent} = useCostText();
  const summary = useApiQuery('reportSummary', {query: range}).data;
  const {margin = null, marginRate = null, costedSales = null, costOfSales = null, uncostedSales = '0'} = summary ?? {};
  return (
    <Headline
      value={money(margin)}
      tone={toneOfMargin(margin)}
      aside={marginRate !== null && t('ofSales', {rate: percent(marginRate)})}
      leftOut={Number(uncostedSales) !== 0 && t('uncostedSales', {value: money(uncostedSales)})}
      onlyLeftOut={onlyLeftOut}
      how={t('how.margin')}>
      <Stats
        stats={[
          {label: t('sales'), value: money(costedSales)},
          {label: t('cost'), value: money(costOfSales)},
          {label: before, value: money(summary?.previous.margin ?? null)},
        ]}
      />
    </Headline>
  );
}

export function MarginScreen() {
  const t = useStrings('costs');
  const reports = useStrings('reports');
  const format = useFormat();
  const {money, percent} = useCostText();
  const navigation = useAppNavigation();
  const setParams = useSetParams();
  const {from, to, by: asked} = useParams<'Margin'>();
  const range = {from, to};
  const [uncosted, setUncosted] = useState(false);
  const by = MARGIN_BREAKDOWNS.find(name => name === asked) ?? 'product';
  return (
    <Screen
      wide={useIsDesk()}
      title={t('margin')}
      subtitle={useFigureText().period(range)}
      headerRight={<ExportButton query={{table: `${by}Margin`, ...range}} />}>
      <Toolbar
        before={
          <Segments
            options={MARGIN_BREAKDOWNS.map(value => ({value, label: reports(`table.${value}`)}))}
            value={by}
            onChange={next => setParams({by: next})}
          />
        }
      />
      <CostList<MarginRow>
        key={by}
        label={t('margin')}
        source={usePagedQuery('reportMargins', {query: {...range, by, uncosted: `${uncosted}`}})}
        header={<WholeMargin range={range} onlyLeftOut={{value: uncosted, onChange: setUncosted}} />}
        empty={{icon: 'bar-chart', title: t(uncosted ? 'noneLeftOut' : 'nothingSold')}}
        nameTitle={t(by)}
        facts={[
          by === 'product' && {
            title: t('sold'),
            width: 120,
            align: 'right',
            givesWay: 1,
            cell: row => format.qty(row.qty, row.unit ?? undefined),
          },
          {
            title: t('leftOut'),
            width: 220,
            align: 'right',
            givesWay: 2,
            onlyIfUsed: true,
            cell: row =>
              Number(row.uncostedSales) === 0 ? null : t('ofUnknownCost', {value: money(row.uncostedSales)}),
          },
        ]}
        amounts={[
          {title: t('sales'), text: row => money(row.margin && row.costedSales)},
          {title: t('cost'), text: row => money(row.costOfSales)},
          {title: t('margin'), text: row => money(row.margin), tone: row => toneOfMargin(row.margin)},
          {title: t('marginRate'), text: row => percent(row.marginRate), tone: row => toneOfMargin(row.margin)},
        ]}
        onOpen={({id, name}) =>
          navigation.navigate('MarginLines', {...range, name, [by === 'product' ? 'productId' : 'partyId']: id})
        }
      />
    </Screen>
  );
}
