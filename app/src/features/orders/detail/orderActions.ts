import {canDo, isFollowUp, parseQty, type Order, type Role} from '@wdm/domain';

export type ActionName =
  | 'place'
  | 'approveCredit'
  | 'check'
  | 'approve'
  | 'acknowledge'
  | 'assign'
  | 'reassign'
  | 'resolve'
  | 'repeat'
  | 'edit'
  | 'amend'
  | 'reschedule'
  | 'return'
  | 'stop'
  | 'cancel';

/** What the role can do with the order. The first is its next step. */
export function availableActions(order: Order, role: Role): ActionName[] {
  const can = (action: Parameters<typeof canDo>[0]) => canDo(action, order, role);
  const isManager = role === 'manager';
  // While a customer can still cancel, that is the step to show.
  const mayReorder = isManager || (role === 'customer' && !can('cancel'));
  const creditHold = Boolean(order.overCreditLimit);
  const firstAssignment = can('assign') && order.driverId === null;
  const offered: Record<ActionName, boolean> = {
    place: can('place'),
    approveCredit: can('approveCredit') && creditHold,
    check: can('check'),
    approve: can('acknowledge') && !creditHold && order.type === 'sales',
    acknowledge: can('acknowledge') && order.type === 'purchase',
    assign: firstAssignment,
    reassign: (can('assign') && !firstAssignment) || can('planDriver'),
    resolve: isManager && order.type === 'return' && order.status === 'placed',
    edit: can('edit'),
    amend: can('amend'),
    reschedule: can('reschedule'),
    repeat: mayReorder && order.type !== 'return' && order.status !== 'draft' && !isFollowUp(order),
    return: can('return') && order.lines.some(line => parseQty(line.qtyReturnable ?? '0') > 0n),
    stop: can('stop'),
    cancel: can('cancel'),
  };
  return (Object.keys(offered) as ActionName[]).filter(name => offered[name]);
}
