import {statusName, type ShownState, type StatusName} from '@wdm/domain';
import {useStrings} from '../../i18n';
import {statusColors} from '../../theme';
import {Pill, type IconName} from '../ui';

export const statusIcons: Record<StatusName, IconName> = {
  draft: 'edit-note',
  placed: 'receipt',
  acknowledged: 'thumb-up',
  checked: 'inventory',
  assigned: 'person',
  accepted: 'how-to-reg',
  in_transit: 'local-shipping',
  delivered: 'check-circle',
  cancelled: 'cancel',
  received: 'inventory',
  returned: 'assignment-return',
  resolved: 'inventory',
  stopped: 'block',
  rejected: 'block',
  nothing_delivered: 'report',
  awaiting_approval: 'hourglass-top',
  changed: 'edit',
};

const COLOURED_AS: Partial<Record<StatusName, keyof typeof statusColors>> = {
  stopped: 'cancelled',
  nothing_delivered: 'placed',
  awaiting_approval: 'draft',
  changed: 'placed',
};

/** The key in the common strings that words an order's status. */
export const statusKey = (order: ShownState) => `status.${statusName(order)}` as const;

export const statusLook = (order: ShownState) => ({
  icon: statusIcons[statusName(order)],
  color: statusColors[COLOURED_AS[statusName(order)] ?? order.status],
});

export function StatusPill({order}: {order: ShownState}) {
  return <Pill label={useStrings('common')(statusKey(order))} {...statusLook(order)} />;
}
