import {canDo, parseQty, type OrderAction, type Outstanding} from '@wdm/domain';

/** The follow-up of an open remainder, as an order that the steps table can judge. */
export function followUpOf({resolved, followUp, followUpOrderId, orderId, partyKind, nextOrder}: Outstanding) {
  if (resolved || !followUp || !followUpOrderId) return null;
  const type = partyKind === 'supplier' ? ('purchase' as const) : ('sales' as const);
  const state = {type, status: followUp.status, parentOrderId: orderId, stoppedAt: null, acceptedAt: null};
  return {
    ...followUp,
    ...state,
    id: followUpOrderId,
    nextOrder,
    can: (action: OrderAction) => canDo(action, state, 'manager'),
  };
}

export type FollowUp = NonNullable<ReturnType<typeof followUpOf>>;

/** A customer's remainder that is not loaded yet, and that its share does not cover. */
export const isLacking = (row: Outstanding) =>
  row.share !== undefined && parseQty(row.share) < parseQty(row.qty) && Boolean(followUpOf(row)?.can('check'));
