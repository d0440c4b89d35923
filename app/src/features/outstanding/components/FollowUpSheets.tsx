import type {Outstanding} from '@wdm/domain';
import {ActionSheet, type SheetAction} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {DriverSheet} from '../../orders/components/DriverSheet';
import {DueDateSheet} from '../../orders/components/DueDateSheet';
import {useOrderDesk} from '../../orders/components/OrderDesk';
import type {FollowUp} from '../followUp';

export interface FollowUpSheet {
  kind: 'more' | 'date' | 'driver';
  followUp: FollowUp;
  /** The remainders that stock does not cover. */
  lacking?: Outstanding[];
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
  onSheet,
}: FollowUpSheet & {onSheet: (sheet: FollowUpSheet | null) => void}) {
  const t = useStrings('outstanding');
  const navigation = useAppNavigation();
  const {check, date, driver, open, openParent} = useFollowUpActions(onSheet)(followUp);
  const close = () => onSheet(null);
  const planning = followUp.can('planDriver');
  if (kind === 'date') return <DueDateSheet order={followUp} onClose={close} />;
  if (kind === 'driver') {
    return <DriverSheet orders={[followUp]} planning={planning} onClose={close} />;
  }
  const actions = [
    ...(followUp.can('check') ? [check] : []),
    date,
    ...(planning || followUp.can('assign') ? [driver] : []),
    ...lacking.map(({name, productId}): SheetAction => ({
      label: t('buy', {name}),
      icon: 'add-shopping-cart',
      onPress: () => navigation.navigate('OrderForm', {type: 'purchase', productId}),
    })),
    open,
    openParent,
  ];
  return <ActionSheet title={followUp.code} actions={actions} onClose={close} />;
}
