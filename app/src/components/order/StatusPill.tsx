import type {OrderStatus, OrderSummary} from '@wdm/domain';
import {useStrings} from '../../i18n';
import {statusColors} from '../../theme';
import {Pill, type IconName} from '../ui';

export const statusIcons: Record<OrderStatus, IconName> = {
  draft: 'edit-note',
  placed: 'receipt',
  acknowledged: 'thumb-up',
  checked: 'inventory',
  assigned: 'person',
  accepted: 'how-to-reg',
  in_transit: 'local-shipping',
  delivered: 'check-circle',
  cancelled: 'cancel',
};

type Standing = Pick<OrderSummary, 'type' | 'status'> & {stoppedAt?: string | null};

const CHECKED = {sales: 'checked', purchase: 'received', return: 'resolved'} as const;

/** The key in the common strings that words an order's status. */
export function statusKey({type, status, stoppedAt}: Standing) {
  if (stoppedAt) return 'status.stopped';
  return `status.${status === 'checked' ? CHECKED[type] : status}` as const;
}

export function StatusPill({order}: {order: Standing}) {
  const label = useStrings('common')(statusKey(order));
  if (order.stoppedAt) return <Pill label={label} icon="block" color={statusColors.cancelled} />;
  return <Pill label={label} icon={statusIcons[order.status]} color={statusColors[order.status]} />;
}
