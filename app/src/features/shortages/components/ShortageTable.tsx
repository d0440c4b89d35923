import type {Shortage} from '@wdm/domain';
import type {EmptyStateProps, ListSource} from '../../../components/common';
import {CellButton, CellNote, CellText, Table} from '../../../components/table';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {shortBy, useShortageText} from '../useShortageText';

interface ShortageTableProps {
  source: ListSource<Shortage>;
  empty: EmptyStateProps;
  onOpen: (shortage: Shortage) => void;
}

export function ShortageTable(list: ShortageTableProps) {
  const t = useStrings('shortages');
  const format = useFormat();
  const text = useShortageText();

  function sharing(row: Shortage) {
    const note = text.sharing(row);
    if (note) return <CellNote {...note} />;
    return <CellButton label={t('share')} aria-label={`${t('share')}: ${row.name}`} onPress={() => list.onOpen(row)} />;
  }

  return (
    <Table
      {...list}
      label={t('title')}
      keyOf={row => row.productId}
      columns={[
        {title: t('product'), width: 180, grow: 3, cell: row => <CellText weight="medium">{row.name}</CellText>},
        {title: t('neededBy'), width: 100, cell: row => row.neededBy && format.relativeDay(row.neededBy)},
        {title: t('ordersColumn'), width: 64, align: 'right', givesWay: 1, cell: row => String(row.lines.length)},
        {title: t('wanted'), width: 76, align: 'right', givesWay: 2, cell: row => format.qty(row.needed)},
        {title: t('supply'), width: 76, align: 'right', givesWay: 2, cell: row => format.qty(row.supply)},
        {
          title: t('short'),
          width: 110,
          align: 'right',
          cell: row => (
            <CellText weight="medium" tone="warning">
              {text.qty(shortBy(row), row.unit)}
            </CellText>
          ),
        },
        {title: t('coming'), width: 170, grow: 2, cell: row => <CellNote {...text.coming(row)} />},
        {title: t('shared'), width: 100, align: 'right', givesWay: 3, cell: sharing},
      ]}
    />
  );
}
