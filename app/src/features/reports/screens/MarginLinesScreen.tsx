import type {MarginLine} from '@wdm/domain';
import {Screen} from '../../../components/common';
import {Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {useIsDesk} from '../../../theme';
import {ExportButton} from '../components/ExportButton';
import {CostList, toneOfMargin, useCostText} from '../costs/CostList';
import {useFigureText} from '../useFigureText';

/** One product's or customer's lines. With neither, all that were sold below cost. */
export function MarginLinesScreen() {
  const t = useStrings('costs');
  const format = useFormat();
  const {money} = useCostText();
  const navigation = useAppNavigation();
  const {from, to, productId, partyId, name} = useParams<'MarginLines'>();
  const belowCost = (productId ?? partyId) === undefined;
  const title = belowCost ? t('belowCost') : [t('margin'), name].filter(Boolean).join(' · ');
  const quantity = ({qty, unit}: MarginLine) =>
    qty.startsWith('-') ? t('returned', {qty: format.qty(qty.slice(1), unit)}) : format.qty(qty, unit);
  return (
    <Screen
      wide={useIsDesk()}
      title={title}
      subtitle={useFigureText().period({from, to})}
      headerRight={belowCost && <ExportButton query={{table: 'belowCost', from, to}} />}>
      <CostList<MarginLine>
        label={title}
        source={usePagedQuery('reportMarginLines', {query: {from, to, productId, partyId, belowCost: `${belowCost}`}})}
        header={
          <Text size="small" tone="muted">
            {t(belowCost ? 'how.belowCost' : 'how.margin')}
          </Text>
        }
        empty={
          belowCost ? {icon: 'check-circle', title: t('noneBelowCost')} : {icon: 'bar-chart', title: t('nothingSold')}
        }
        nameTitle={t('product')}
        facts={[
          !partyId && {title: t('customer'), width: 150, grow: 1, givesWay: 2, cell: line => line.partyName},
          {title: t('order'), width: 84, givesWay: 1, cell: line => line.code},
          {title: t('day'), width: 100, givesWay: 4, cell: line => format.day(line.day)},
          {title: t('quantity'), width: 140, align: 'right', givesWay: 3, cell: quantity},
        ]}
        amounts={[
          {title: t('sales'), text: line => money(line.sales)},
          {title: t('cost'), text: line => money(line.cost)},
          {title: t('margin'), text: line => money(line.margin), tone: line => toneOfMargin(line.margin)},
        ]}
        onOpen={({orderId}) => navigation.push('Order', {orderId})}
      />
    </Screen>
  );
}
