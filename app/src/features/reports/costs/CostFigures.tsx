import type {ReportSummary} from '@wdm/domain';
import {FigureCard} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {Band, Pair} from '../components/Band';
import {toneOfMargin} from './CostList';

/** A business with no costs gets none of these. */
export function CostFigures({summary}: {summary: ReportSummary}) {
  const t = useStrings('costs');
  const reports = useStrings('reports');
  const format = useFormat();
  const navigation = useAppNavigation();
  const {from, to, costs, margin, marginRate} = summary;
  if (!costs) return null;

  const day = to < format.today() ? to : format.today();
  const [worst] = costs.losses;
  return (
    <Band>
      {margin !== null && (
        <Pair>
          <FigureCard
            label={t('margin')}
            value={format.money(margin)}
            note={marginRate === null ? undefined : t('ofSales', {rate: format.percent(marginRate)})}
            noteTone={toneOfMargin(margin)}
            onPress={() => navigation.navigate('Margin', {from, to})}
          />
          <FigureCard
            label={t('belowCost')}
            value={reports('lines', {count: costs.belowCostLines})}
            note={costs.belowCostLines > 0 ? t('belowCostBy', {value: format.money(costs.belowCostBy)}) : undefined}
            noteTone="danger"
            onPress={() => navigation.navigate('MarginLines', {from, to})}
          />
        </Pair>
      )}
      <Pair>
        <FigureCard
          label={t('stockValue')}
          value={format.money(costs.stockValue)}
          note={t('atCostOn', {day: format.day(day)})}
          onPress={() => navigation.navigate('StockValue', {day})}
        />
        <FigureCard
          label={t('losses')}
          value={format.money(costs.lossValue)}
          note={
            costs.losses.length > 1
              ? t('causes', {count: costs.losses.length})
              : t(worst ? `cause.${worst.cause}` : 'none')
          }
          onPress={() => navigation.navigate('Losses', {from, to})}
        />
      </Pair>
    </Band>
  );
}
