import type {ProductionSummary} from '@wdm/domain';
import type {EmptyStateProps, ListSource} from '../../../components/common';
import {CellText, Table} from '../../../components/table';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {RunPill, useRunDay} from './RunCard';

interface RunTableProps {
  source: ListSource<ProductionSummary>;
  empty: EmptyStateProps;
  onOpen: (run: ProductionSummary) => void;
}

export function RunTable(list: RunTableProps) {
  const t = useStrings('production');
  const {qty} = useFormat();
  const dayOf = useRunDay();
  return (
    <Table
      {...list}
      label={t('title')}
      columns={[
        {title: t('order'), width: 110, givesWay: 3, cell: run => run.code},
        {title: t('product'), width: 160, grow: 1, cell: run => <CellText weight="medium">{run.name}</CellText>},
        {title: t('plannedQty'), width: 110, align: 'right', cell: run => qty(run.plannedQty, run.unit)},
        {
          title: t('made'),
          width: 110,
          align: 'right',
          givesWay: 2,
          onlyIfUsed: true,
          cell: run => run.producedQty && qty(run.producedQty, run.unit),
        },
        {
          title: t('dueDate'),
          width: 190,
          cell: run => <CellText tone={run.overdue ? 'danger' : 'text'}>{dayOf(run)}</CellText>,
        },
        {title: t('managerName'), width: 140, givesWay: 1, cell: run => run.managerName},
        {title: t('filter'), width: 160, cell: run => <RunPill run={run} />},
      ]}
    />
  );
}
