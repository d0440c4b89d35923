import type {Outstanding} from '@wdm/domain';
import type {EmptyStateProps, ListSource} from '../../../components/common';
import {OutcomeCorrection} from '../../../components/correction/OutcomeCorrection';
import {statusKey} from '../../../components/order';
import {CellButton, CellMenuButton, CellNote, CellText, Table, type TableSelection} from '../../../components/table';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {useOrderDesk} from '../../orders/components/OrderDesk';
import {followUpOf, isLacking} from '../followUp';
import {useRowText} from '../useRowText';
import type {RowActions} from './OrderGroup';

const orderIdOf = (row: Outstanding) => followUpOf(row)?.id ?? row.orderId;

interface OutstandingTableProps extends RowActions {
  source: ListSource<Outstanding>;
  empty: EmptyStateProps;
  selection?: TableSelection<Outstanding>;
}

export function OutstandingTable({onResolve, onResolveAll, onSheet, ...list}: OutstandingTableProps) {
  const t = useStrings('outstanding');
  const tc = useStrings('common');
  const format = useFormat();
  const text = useRowText();
  const desk = useOrderDesk();
  const today = format.today();
  const rows = list.source.items ?? [];
  const ofSameOrder = (row: Outstanding) => rows.filter(other => other.orderId === row.orderId);

  function order(row: Outstanding) {
    const followUp = followUpOf(row);
    return followUp ? <CellNote tone="text" text={`${followUp.code}\n${tc(statusKey(followUp))}`} /> : row.orderCode;
  }

  function due(row: Outstanding) {
    const day = followUpOf(row)?.dueDate;
    if (!day) return null;
    return day < today ? <CellNote tone="danger" text={format.due(day)} /> : format.relativeDay(day);
  }

  function standing(row: Outstanding) {
    const note = text.standing(row);
    return note && <CellNote {...note} />;
  }

  function actions(row: Outstanding) {
    if (row.resolved) return row.kind === 'returned' && <OutcomeCorrection subject="returned" item={row} />;
    const followUp = followUpOf(row);
    return (
      <>
        {row.kind === 'returned' && ofSameOrder(row).length > 1 && (
          <CellButton
            label={t('whole.open')}
            aria-label={`${t('whole.open')}: ${row.orderCode}`}
            onPress={() => onResolveAll(row)}
          />
        )}
        <CellButton {...text.resolveButton(row)} onPress={() => onResolve(row)} />
        {followUp && (
          <CellMenuButton
            label={t('more', {code: followUp.code})}
            onPress={() => onSheet({kind: 'more', followUp, lacking: ofSameOrder(row).filter(isLacking)})}
          />
        )}
      </>
    );
  }

  return (
    <Table
      {...list}
      label={t('title')}
      onOpen={row => desk.open(orderIdOf(row))}
      isShown={row => orderIdOf(row) === desk.shownId}
      columns={[
        {
          title: t('column.company'),
          width: 140,
          grow: 2,
          cell: row => <CellText weight="medium">{row.partyName}</CellText>,
        },
        {title: t('column.product'), width: 220, grow: 3, cell: row => row.name},
        {title: tc('quantity'), width: 84, align: 'right', cell: row => format.qty(row.qty, row.unit)},
        {
          title: t('column.story'),
          width: 130,
          grow: 1,
          givesWay: 2,
          cell: row => <CellNote tone="muted" text={text.story(row)} />,
        },
        {title: t('column.order'), width: 112, givesWay: 1, cell: order},
        {title: t('column.due'), width: 88, givesWay: 4, onlyIfUsed: true, cell: due},
        {title: t('column.standing'), width: 160, grow: 2, givesWay: 3, onlyIfUsed: true, cell: standing},
        {title: tc('actions'), width: 230, align: 'right', onlyIfUsed: true, cell: actions},
      ]}
    />
  );
}
