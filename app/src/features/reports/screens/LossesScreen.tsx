import {LOSS_CAUSES, type DayRange, type LossCause, type LossLine} from '@wdm/domain';
import {Screen} from '../../../components/common';
import {Chips, Column} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {useAppNavigation, useParams, useSetParams} from '../../../navigation/routes';
import {useApiQuery, usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {useIsDesk} from '../../../theme';
import {ExportButton} from '../components/ExportButton';
import {CostList, useCostText} from '../costs/CostList';
import {Headline} from '../costs/Headline';
import {useFigureText} from '../useFigureText';

function LossesByCause({range, cause}: {range: DayRange; cause?: LossCause}) {
  const t = useStrings('costs');
  const {money} = useCostText();
  const setParams = useSetParams();
  const {lossValue = null, losses = []} = useApiQuery('reportSummary', {query: range}).data?.costs ?? {};
  const uncosted = losses.reduce((total, loss) => total + loss.uncostedLines, 0);
  const causes = losses.map(({cause: value, cost}) => ({
    value,
    label: [t(`cause.${value}`), cost && money(cost)].filter(Boolean).join(' · '),
  }));
  return (
    <Column gap="xs">
      <Headline
        value={money(lossValue)}
        leftOut={uncosted > 0 && t('uncostedLines', {count: uncosted})}
        how={t('how.losses')}
      />
      {causes.length > 0 && (
        <Chips
          wrap
          label={t('causeTitle')}
          options={[{value: undefined, label: t('allCauses')}, ...causes]}
          value={cause}
          onChange={next => setParams({cause: next})}
        />
      )}
    </Column>
  );
}

export function LossesScreen() {
  const t = useStrings('costs');
  const format = useFormat();
  const {money} = useCostText();
  const navigation = useAppNavigation();
  const {from, to, cause: asked} = useParams<'Losses'>();
  const range = {from, to};
  const cause = LOSS_CAUSES.find(name => name === asked);
  const quantity = ({qty, unit}: LossLine) =>
    qty.startsWith('-') ? t('found', {qty: format.qty(qty.slice(1), unit)}) : format.qty(qty, unit);
  return (
    <Screen
      wide={useIsDesk()}
      title={t('losses')}
      subtitle={useFigureText().period(range)}
      headerRight={<ExportButton query={{table: 'losses', ...range}} />}>
      <CostList<LossLine>
        label={t('losses')}
        source={usePagedQuery('reportLosses', {query: {...range, cause}}, {keepPrevious: true})}
        header={<LossesByCause range={range} cause={cause} />}
        empty={{icon: 'check-circle', title: t('noLosses')}}
        nameTitle={t('product')}
        facts={[
          {title: t('quantity'), width: 130, cell: quantity},
          {title: t('causeTitle'), width: 160, cell: loss => t(`cause.${loss.cause}`)},
          {
            title: t('reason'),
            width: 120,
            grow: 1,
            givesWay: 1,
            onlyIfUsed: true,
            cell: loss => loss.reason && reasonText(loss.reason),
          },
          {title: t('order'), width: 84, givesWay: 2, onlyIfUsed: true, cell: loss => loss.code},
          {title: t('day'), width: 100, givesWay: 3, cell: loss => format.day(loss.day)},
        ]}
        amounts={[{title: t('cost'), text: loss => money(loss.cost)}]}
        onOpen={({orderId, productId, day}) =>
          orderId
            ? navigation.push('Order', {orderId})
            : navigation.push('StockMovements', {productId, from: day, to: day})
        }
      />
    </Screen>
  );
}
