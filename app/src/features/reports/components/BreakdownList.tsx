import type {Breakdown, BreakdownRow, DayRange} from '@wdm/domain';
import {PagedList, type EmptyStateProps} from '../../../components/common';
import {CellButton, Table, type TableColumn} from '../../../components/table';
import {Card, Column, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {useIsDesk} from '../../../theme';
import {figures, type FigureName} from '../figures';
import {useFigureText} from '../useFigureText';
import {Stats} from './Stats';

type Shown = [FigureName, ...FigureName[]];

const SALES: Shown = ['outbound', 'onTime', 'fill', 'returnRate'];

const LAYOUTS: Record<Breakdown, {filter: 'driverId' | 'partyId' | 'productId'; shown: Shown}> = {
  driver: {filter: 'driverId', shown: SALES},
  customer: {filter: 'partyId', shown: SALES},
  supplier: {filter: 'partyId', shown: ['inbound', 'supplierOnTime', 'supplierFill']},
  product: {filter: 'productId', shown: ['inbound', 'outbound', 'fill', 'returnRate']},
};

function useBreakdown(by: Breakdown, range: DayRange) {
  const t = useStrings('reports');
  const navigation = useAppNavigation();
  const {filter, shown} = LAYOUTS[by];
  const nameOf = (row: BreakdownRow) => row.name || t('noDriver');
  const open = (row: BreakdownRow, figure = shown[0]) =>
    navigation.navigate('ReportRecords', {figure, ...range, [filter]: row.id, name: nameOf(row)});
  return {shown, nameOf, open};
}

export function BreakdownList({by, range, empty}: {by: Breakdown; range: DayRange; empty: EmptyStateProps}) {
  const t = useStrings('reports');
  const words = useStrings('figures');
  const format = useFormat();
  const text = useFigureText();
  const {shown, nameOf, open} = useBreakdown(by, range);
  const source = usePagedQuery('reportBreakdown', {query: {...range, by}});
  if (!useIsDesk()) {
    return (
      <PagedList source={source} empty={empty} renderItem={row => <BreakdownCard by={by} range={range} row={row} />} />
    );
  }
  const count = {width: 120, align: 'right', givesWay: 1} as const;
  const qty = (decimal: string, {unit}: BreakdownRow) => format.qty(decimal, unit ?? undefined);
  return (
    <Table<BreakdownRow>
      label={t(`table.${by}`)}
      source={source}
      empty={empty}
      onOpen={open}
      columns={[
        {title: t(`table.${by}`), width: 150, grow: 1, cell: nameOf},
        by !== 'product' && {...count, title: t('dueColumn'), cell: row => format.qty(String(row.ordersDue))},
        by === 'product' && {...count, title: t('in'), cell: row => qty(row.inboundQty, row)},
        by === 'product' && {...count, title: t('out'), cell: row => qty(row.outboundQty, row)},
        ...shown.map((figure): TableColumn<BreakdownRow> => ({
          title: words(`name.${figure}`),
          width: figures[figure].shape === 'money' ? 150 : 100,
          align: 'right',
          cell: row => <CellButton label={text.value(figure, row)} onPress={() => open(row, figure)} />,
        })),
      ]}
    />
  );
}

function BreakdownCard({by, range, row}: {by: Breakdown; range: DayRange; row: BreakdownRow}) {
  const t = useStrings('reports');
  const words = useStrings('figures');
  const format = useFormat();
  const text = useFigureText();
  const {shown, nameOf, open} = useBreakdown(by, range);
  return (
    <Card>
      <Column gap="none">
        <Text role="heading" weight="bold">
          {nameOf(row)}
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
          onPress: () => open(row, figure),
        }))}
      />
    </Card>
  );
}
