import type {Outstanding} from '@wdm/domain';
import {ActionSheet, toast, type SheetAction} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiMutation} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {DriverSheet} from '../../orders/components/DriverSheet';
import {DueDateSheet} from '../../orders/components/DueDateSheet';
import {useOrderDesk} from '../../orders/components/OrderDesk';
import type {FollowUp} from '../followUp';

export interface FollowUpSheet {
  kind: 'more' | 'date' | 'driver';
  followUp: FollowUp;
  /** The remainders that stock does not cover. */
  lacking?: Outstanding[];
  /** For a row that has no button of its own to resolve it. */
  resolve?: SheetAction;
}

/** The offer to send a follow-up with its customer's next order, where there is one. */
export function useSendWithNextOrder() {
  const t = useStrings('outstanding');
  const format = useFormat();
  const send = useApiMutation('sendWithOrder', {
    onSuccess: ({code, dueDate}) => toast.success(`${code}: ${format.due(dueDate)}`),
  });
  return ({id, nextOrder}: FollowUp): SheetAction | undefined =>
    nextOrder && {
      label: t('sendWith', {code: nextOrder.code, day: format.relativeDay(nextOrder.dueDate)}),
      icon: 'call-merge',
      onPress: () => send.mutate({params: {id}, body: {orderId: nextOrder.id}}),
    };
}

export function useFollowUpActions(onSheet: (sheet: FollowUpSheet) => void) {
  const t = useStrings('outstanding');
  const to = useStrings('orders');
  const navigation = useAppNavigation();
  const desk = useOrderDesk();
  return (followUp: FollowUp): Record<'check' | 'date' | 'driver' | 'open' | 'openParent', SheetAction> => ({
    check: {
      label: to(`check.${followUp.type}`),
      icon: 'qr-code-scanner',
      onPress: () => navigation.navigate('OrderCheck', {orderId: followUp.id}),
    },
    date: {label: to('date.title'), icon: 'event', onPress: () => onSheet({kind: 'date', followUp})},
    driver: {label: t('changeDriver'), icon: 'local-shipping', onPress: () => onSheet({kind: 'driver', followUp})},
    open: {label: t('openFollowUp'), icon: 'update', onPress: () => desk.open(followUp.id)},
    openParent: {label: t('openShortOrder'), icon: 'history', onPress: () => desk.open(followUp.parentOrderId)},
  });
}

export function FollowUpSheets({
  kind,
  followUp,
  lacking = [],
  resolve,
  onSheet,
}: FollowUpSheet & {onSheet: (sheet: FollowUpSheet | null) => void}) {
  const t = useStrings('outstanding');
  const navigation = useAppNavigation();
  const {check, date, driver, open, openParent} = useFollowUpActions(onSheet)(followUp);
  const sendWith = useSendWithNextOrder()(followUp);
  const close = () => onSheet(null);
  const planning = followUp.can('planDriver');
  if (kind === 'date') return <DueDateSheet order={followUp} onClose={close} />;
  if (kind === 'driver') {
    return <DriverSheet orders={[followUp]} planning={planning} onClose={close} />;
  }
  const actions = [
    ...(followUp.can('check') ? [check] : []),
    ...(sendWith ? [sendWith] : []),
    date,
    ...(planning || followUp.can('assign') ? [driver] : []),
    ...lacking.flatMap(({name, productId}): SheetAction[] => [
      {label: t('share', {name}), icon: 'call-split', onPress: () => navigation.navigate('Shortage', {productId})},
      {
        label: t('buy', {name}),
        icon: 'add-shopping-cart',
        onPress: () => navigation.navigate('OrderForm', {type: 'purchase', productId}),
      },
    ]),
    open,
    openParent,
    ...(resolve ? [resolve] : []),
  ];
  return <ActionSheet title={followUp.code} actions={actions} onClose={close} />;
}
