import {canDo, isFollowUp, type Order} from '@wdm/domain';
import {confirm, toast, type SheetAction} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {useAppNavigation} from '../../../navigation/routes';
import {apiQuery, useApiMutation} from '../../../services/queries';
import {queryClient} from '../../../services/queryClient';
import {useUser} from '../../../store/session';
import {openInCart, placeFromCart} from '../../shop/openInCart';
import {availableActions, type ActionName} from './orderActions';

export type OrderSheet = 'driver' | 'date' | 'stop' | 'resolve' | 'correct';

export function useOrderActions(order: Order, openSheet: (sheet: OrderSheet) => void) {
  const t = useStrings('orderDetail');
  const tl = useStrings('orders');
  const tr = useStrings('corrections');
  const navigation = useAppNavigation();
  const {role} = useUser();
  const {id: orderId, code, revision} = order;
  const type = order.type === 'purchase' ? 'purchase' : 'sales';
  const step = {params: {id: orderId}, body: {revision}};
  // The answer is shown at once, so that the step just taken cannot be tapped again while the refresh is on its way.
  const announce = (done: 'placed' | 'cancelled' | 'acknowledged') => ({
    onSuccess: (changed: Order) => {
      queryClient.setQueryData(apiQuery('getOrder', {params: step.params}).queryKey, changed);
      toast.success(t(`done.${done}`, {code}));
    },
  });
  const openForm = (mode: 'edit' | 'amend' | 'repeat') => () =>
    role === 'customer' ? openInCart(order) : navigation.push('OrderForm', {orderId, mode});
  const place = useApiMutation('placeDraft', {
    ...announce('placed'),
    onError: error => {
      toast.error(errorText(error));
      // The draft's form shows today's prices.
      if (error.code === 'price_changed') openForm('edit')();
    },
  });
  const cancel = useApiMutation('cancelOrder', announce('cancelled'));
  const acknowledge = useApiMutation('acknowledgeOrder', announce('acknowledged'));

  async function askToCancel() {
    const confirmed = await confirm({
      title: t('cancel.title', {code}),
      message: t(isFollowUp(order) ? 'closesRemainder' : 'cancel.message'),
      confirmLabel: t('action.cancel'),
      cancelLabel: t('cancel.keep'),
      danger: true,
    });
    if (confirmed) cancel.mutate(step);
  }

  const actions: Record<ActionName, Omit<SheetAction, 'label'>> = {
    place: {
      icon: 'send',
      onPress: () => placeFromCart(order) || place.mutate({...step, body: {revision, expectDraftPrices: true}}),
    },
    approveCredit: {
      icon: 'credit-score',
      onPress: () => acknowledge.mutate({...step, body: {revision, approveOverLimit: true}}),
    },
    check: {icon: 'qr-code-scanner', onPress: () => navigation.navigate('OrderCheck', {orderId})},
    approve: {icon: 'thumb-up', onPress: () => acknowledge.mutate(step)},
    acknowledge: {icon: 'thumb-up', onPress: () => acknowledge.mutate(step)},
    assign: {icon: 'local-shipping', onPress: () => openSheet('driver')},
    reassign: {icon: 'local-shipping', onPress: () => openSheet('driver')},
    resolve: {icon: 'pending-actions', onPress: () => openSheet('resolve')},
    edit: {icon: 'edit', onPress: openForm('edit')},
    amend: {icon: 'edit', onPress: openForm('amend')},
    reschedule: {icon: 'event', onPress: () => openSheet('date')},
    repeat: {icon: 'replay', onPress: openForm('repeat')},
    return: {icon: 'assignment-return', onPress: () => navigation.navigate('ReturnForm', {orderId})},
    stop: {icon: 'block', danger: true, onPress: () => openSheet('stop')},
    cancel: {icon: 'cancel', danger: true, onPress: askToCancel},
  };

  const offered = availableActions(order, role).map(name => ({
    ...actions[name],
    label: name === 'check' ? tl(`check.${type}`) : t(`action.${name}`),
  }));
  const correct: SheetAction = {icon: 'history', label: tr('correct'), onPress: () => openSheet('correct')};
  return {
    next: offered.at(0),
    others: [...offered.slice(1), ...(canDo('correct', order, role) ? [correct] : [])],
    busy: place.isPending || cancel.isPending || acknowledge.isPending,
  };
}
