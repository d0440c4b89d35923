import {canDo, type Day, type OrderSummary} from '@wdm/domain';
import {toast} from '../../../components/common';
import {ask} from '../../../components/common/question';
import {Button, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useDownload} from '../../../services/downloads';
import {useApiMutation} from '../../../services/queries';
import {useFormat} from '../../../store/settings';

const CODES_NAMED = 5;

export const idsOf = (orders: OrderSummary[]) => orders.map(order => order.id);

export function useSelectionActions(orders: OrderSummary[]) {
  const t = useStrings('orders');
  const format = useFormat();
  const sales = orders.filter(order => order.type === 'sales');
  const toApprove = sales.filter(order => order.overCreditLimit || canDo('acknowledge', order, 'manager'));

  function report(done: string, left: string[]) {
    const codes =
      left.slice(0, CODES_NAMED).join(', ') + (left.length > CODES_NAMED ? ` +${left.length - CODES_NAMED}` : '');
    if (left.length > 0) toast.warning(`${done} ${t('selection.left', {codes})}`);
    else toast.success(done);
  }

  const papers = useDownload('getOrderPapers');
  const approval = useApiMutation('approveOrders', {
    onSuccess: ({changed, left}) => report(t('selection.approved', {count: changed}), left),
  });
  const dateChange = useApiMutation('rescheduleOrders', {
    onSuccess: ({changed, left}, {body}) =>
      report(t('selection.moved', {count: changed, day: format.day(body.dueDate)}), left),
  });

  async function approve() {
    const held = toApprove.filter(order => order.overCreditLimit);
    const others = toApprove.filter(order => !order.overCreditLimit);
    const chosen =
      held.length === 0
        ? others
        : await ask<OrderSummary[]>(t('selection.overLimit', {count: held.length}), answer => (
            <>
              {held.map(({id, code, partyName, total}) => (
                <ValueRow key={id} label={`${code} · ${partyName}`} value={format.money(total)} />
              ))}
              {others.length > 0 && <Button large label={t('selection.approveRest')} onPress={() => answer(others)} />}
              <Button large variant="outline" label={t('selection.approveAll')} onPress={() => answer(toApprove)} />
            </>
          ));
    if (!chosen) return;
    const overLimit = Object.fromEntries(held.map(order => [order.id, order.total]));
    approval.mutate({body: {orderIds: idsOf(chosen), overLimit}});
  }

  return {
    sales,
    approve: toApprove.length > 0 && {busy: approval.isPending, onPress: approve},
    print: {busy: papers.isPending, onPress: () => papers.mutate({body: {orderIds: idsOf(sales)}})},
    changeDate: (dueDate: Day) => dateChange.mutateAsync({body: {orderIds: idsOf(orders), dueDate}}),
  };
}
