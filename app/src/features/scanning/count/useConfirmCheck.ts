import {formatQty, stageOf, type Order} from '@wdm/domain';
import {toast} from '../../../components/common';
import {errorText} from '../../../i18n/errorText';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiMutation} from '../../../services/queries';
import {useUser} from '../../../store/session';
import {translate} from '../../../i18n';
import {forgetSavedCounts} from './savedCounts';
import type {Tally} from './Tally';

export function useConfirmCheck(order: Order, tally: Tally) {
  const navigation = useAppNavigation();
  const user = useUser();
  const check = useApiMutation('checkOrder', {
    onSuccess: checked => {
      const {id, code, type, driverName: driver} = checked;
      forgetSavedCounts(user.id, id);
      const outcome = type === 'purchase' ? 'received' : driver ? 'assigned' : 'loaded';
      toast.success(translate('scanning', `confirm.${outcome}`, {code, driver}));
      if (!navigation.isFocused()) return;
      // A load without a driver goes on to its order, where assigning is the next action.
      if (stageOf(checked) === 'to_assign') navigation.popTo('Order', {orderId: id});
      else navigation.goBack();
    },
    onError: error =>
      toast.error(error.code === 'offline' ? translate('scanning', 'confirm.offline') : errorText(error)),
  });

  function send(choices: {expectRest?: boolean; approveOverLimit?: boolean} = {}) {
    const lines = order.lines.map(({id}) => ({lineId: id, qtyCounted: formatQty(tally.countOf(id) ?? 0n)}));
    check.mutate({params: {id: order.id}, body: {...choices, lines, revision: order.revision}});
  }

  return {send, busy: check.isPending};
}
