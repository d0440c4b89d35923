import {isFollowUp, isLate, stageOf, type OrderSummary} from '@wdm/domain';
import {StyleSheet} from 'react-native';
import {StatusPill} from '../../../components/order';
import {CellButton, CellNote, CellText, Table} from '../../../components/table';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {useOrderDesk} from './OrderDesk';
import type {OrderListProps} from './OrderList';
import {useOrderWarning} from './OrderRemarks';

export function OrderTable({step, ...list}: OrderListProps) {
  const t = useStrings('orders');
  const tc = useStrings('common');
  const format = useFormat();
  const desk = useOrderDesk();
  const warningOf = useOrderWarning();
  const today = format.today();

  const due = (order: OrderSummary) =>
    isLate(order, today) ? (
      <CellText tone="danger" weight="medium">
        {format.due(order.dueDate)}
      </CellText>
    ) : (
      format.relativeDay(order.dueDate)
    );

  const vanAndStop = ({van}: OrderSummary) =>
    van && (
      <>
        <CellText>{van.driverName}</CellText>
        <CellText style={styles.stop}>{`\u00a0· ${van.stop}`}</CellText>
      </>
    );

  function remark(order: OrderSummary) {
    const count = order.failedAttempts;
    const failed = count > 0 && stageOf(order) && ({tone: 'danger', text: tc('failedAttempts', {count})} as const);
    const first =
      warningOf(order) || failed || (isFollowUp(order) && ({tone: 'warning', text: t('remainder')} as const));
    return first && <CellNote {...first} />;
  }

  return (
    <Table
      {...list}
      label={t('title')}
      onOpen={order => desk.open(order.id)}
      isShown={order => order.id === desk.shownId}
      columns={[
        {
          title: t('column.order'),
          width: 20 + 10 * Math.max(7, ...(list.source.items ?? []).map(order => order.code.length)),
          cell: order => <CellText weight="bold">{order.code}</CellText>,
        },
        {title: t('column.company'), width: 150, grow: 3, cell: order => order.partyName},
        {title: t('column.due'), width: 112, givesWay: 5, cell: due},
        {title: t('column.van'), width: 130, grow: 1, givesWay: 4, onlyIfUsed: true, cell: vanAndStop},
        {title: t('column.lines'), width: 56, align: 'right', givesWay: 1, cell: order => String(order.lineCount)},
        {
          title: tc('total'),
          width: 116,
          align: 'right',
          givesWay: 6,
          cell: order => format.money(order.deliveredTotal ?? order.total),
        },
        {title: t('status'), width: 160, cell: order => <StatusPill order={order} />},
        {title: t('column.remarks'), width: 110, grow: 1, givesWay: 3, onlyIfUsed: true, cell: remark},
        step !== undefined && {
          title: tc('actions'),
          width: 170,
          align: 'right',
          givesWay: 2,
          cell: order => <CellButton {...step(order)} />,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  stop: {flexShrink: 0},
});
