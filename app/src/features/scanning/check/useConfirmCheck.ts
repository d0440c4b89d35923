import {formatQty, stageOf, type Order} from '@wdm/domain';
import {toast} from '../../../components/common';
import {confirmLargeFigures} from '../../../components/form';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {useAppNavigation, useSetParams} from '../../../navigation/routes';
import {useApiMutation} from '../../../services/queries';
import {useUser} from '../../../store/session';
import {useFormat} from '../../../store/settings';
import {forgetCheckDraft, type CheckDraft} from './useCheckDraft';
import type {VanProgress} from './useVanProgress';

export function useConfirmCheck(order: Order, {tally, notes}: CheckDraft, loading: VanProgress) {
  const t = useStrings('scanning');
  const format = useFormat();
  const navigation = useAppNavigation();
  const setParams = useSetParams();
  const user = useUser();

  function outcomeOf({type, driverName}: Order) {
    if (type === 'purchase') return 'received';
    if (!driverName) return 'loaded';
    return loading && !loading.nextOrderId ? 'vanLoaded' : 'assigned';
  }

  const check = useApiMutation('checkOrder', {
    onSuccess: checked => {
      const {id, code, driverName: driver} = checked;
      forgetCheckDraft(user.id, id);
      toast.success(t(`confirm.${outcomeOf(checked)}`, {code, driver}));
      if (!navigation.isFocused()) return;
      if (loading?.nextOrderId) setParams({orderId: loading.nextOrderId});
      // A load without a driver goes on to its order, where assigning is the next action.
      else if (stageOf(checked) === 'to_assign') navigation.popTo('Order', {orderId: id});
      else navigation.goBack();
    },
    onError: error => toast.error(error.code === 'offline' ? t('confirm.offline') : errorText(error)),
  });

  async function send() {
    const counted = tally.lines.map(line => ({
      ...line,
      qty: formatQty(tally.countOf(line.id) ?? 0n),
      expected: formatQty(line.expected),
    }));
    const ordered = counted.filter(line => !line.isExtra);
    if (!(await confirmLargeFigures(ordered, format))) return;
    const body = {
      lines: ordered.map(({id, qty}) => ({...notes.lines[id], lineId: id, qtyCounted: qty})),
      extraLines: counted
        .filter(line => line.isExtra)
        .map(({id, productId, qty, unitPrice}) => ({...notes.lines[id], productId, qtyCounted: qty, unitPrice})),
      approveOverLimit: order.overCreditLimit,
      revision: order.revision,
    };
    check.mutate({params: {id: order.id}, body});
  }

  return {send, busy: check.isPending};
}
