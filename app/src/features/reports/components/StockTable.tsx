import {gravestFlag, type DayRange, type StockReportRow} from '@wdm/domain';
import type {EmptyStateProps, ListSource} from '../../../components/common';
import {StockFlag} from '../../../components/common/StockFlag';
import {CellButton, CellText, Table, type TableColumn} from '../../../components/table';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {ABSENT} from '../useFigureText';
import {NOW, OVER_PERIOD, useStockActions} from '../useStockActions';

const GIVES_WAY: Partial<Record<keyof StockReportRow, number>> = {reserved: 3, opening: 4, onHand: 5, closing: 6};

interface StockTableProps {
  range: DayRange;
  source: ListSource<StockReportRow>;
  empty: EmptyStateProps;
}

export function StockTable({range, ...list}: StockTableProps) {
  const t = useStrings('stockReport');
  const tc = useStrings('common');
  const format = useFormat();
  const {open, make, buy} = useStockActions(range);
  const columns: TableColumn<StockReportRow>[] = [
    {
      title: t('product'),
      width: 230,
      grow: 1,
      cell: row => (
        <>
          <CellText grow weight="medium">
            {row.name}
          </CellText>
          <StockFlag flag={gravestFlag(row)} />
        </>
      ),
    },
    {title: useStrings('products')('unit'), width: 64, givesWay: 2, cell: row => row.unit},
    ...[...OVER_PERIOD, ...NOW].map((figure): TableColumn<StockReportRow> => ({
      title: t(figure),
      width: 82,
      align: 'right',
      givesWay: GIVES_WAY[figure],
      cell: row => (
        <CellText tone={row[figure].startsWith('-') ? 'danger' : 'text'}>{format.qty(row[figure])}</CellText>
      ),
    })),
    {
      title: t('cover'),
      width: 70,
      align: 'right',
      givesWay: 1,
      cell: row => (row.daysOfCover === null ? ABSENT : format.qty(String(row.daysOfCover))),
    },
    {
      title: tc('actions'),
      width: 136,
      align: 'right',
      onlyIfUsed: true,
      cell: row =>
        gravestFlag(row) &&
        !row.archived && (
          <>
            <CellButton {...make(row)} />
            <CellButton {...buy(row)} />
          </>
        ),
    },
  ];
  return (
    <Table
      label={useStrings('reports')('stock')}
      columns={columns}
      keyOf={row => row.productId}
      onOpen={open}
      {...list}
    />
  );
}
