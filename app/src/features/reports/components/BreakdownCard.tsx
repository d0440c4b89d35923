import type {Breakdown, BreakdownRow, DayRange} from '@wdm/domain';
import {Card, Column, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import type {FigureName} from '../figures';
import {useFigureText} from '../useFigureText';
import {Stats} from './Stats';

const SALES: FigureName[] = ['outbound', 'onTime', 'fill', 'returnRate'];

const LAYOUTS: Record<Breakdown, {filter: 'driverId' | 'partyId' | 'productId'; shown: FigureName[]}> = {
  driver: {filter: 'driverId', shown: SALES},
  customer: {filter: 'partyId', shown: SALES},
  supplier: {filter: 'partyId', shown: ['inbound', 'supplierOnTime', 'supplierFill']},
  product: {filter: 'productId', shown: ['inbound', 'outbound', 'fill', 'returnRate']},
};

export function BreakdownCard({by, range, row}: {by: Breakdown; range: DayRange; row: BreakdownRow}) {
  const t = useStrings('reports');
  const words = useStrings('figures');
  const format = useFormat();
  const text = useFigureText();
  const navigation = useAppNavigation();
  const {filter, shown} = LAYOUTS[by];
  const name = row.name || t('noDriver');
  return (
    <Card>
      <Column gap="none">
        <Text role="heading" weight="bold">
          {name}
        </Text>
        <Text size="small" tone="muted">
          {row.unit === null
            ? t('ordersDue', {count: row.ordersDue})
            : `${t('in')} ${format.qty(row.inboundQty, row.unit)} · ${t('out')} ${format.qty(row.outboundQty, row.unit)}`}
        </Text>
      </Column>
      <Stats
        stats={shown.map(figure => ({
          label: words(`name.${figure}`),
          value: text.value(figure, row),
          onPress: () => navigation.navigate('ReportRecords', {figure, ...range, [filter]: row.id, name}),
        }))}
      />
    </Card>
  );
}
