import type {Order, User, WorkGoods} from '@wdm/domain';
import type {Draft, Work} from './entries';

function countsOf(work: Work): (Pick<WorkGoods, 'qty' | 'reason' | 'notWanted'> & {lineId: string})[] {
  if (work.kind === 'delivery') return work.body.lines.map(({qtyDelivered, ...line}) => ({...line, qty: qtyDelivered}));
  return work.kind === 'return' ? work.body.lines : [];
}

export function draftOf(work: Work, order: Order, user: User): Draft {
  const counts = new Map(countsOf(work).map(({lineId, ...count}) => [lineId, count]));
  return {
    ...work,
    userId: user.id,
    userName: user.displayName,
    orderId: order.id,
    orderCode: order.code,
    parentOrderId: order.parentOrderId,
    partyId: order.partyId,
    partyName: order.partyName,
    goods: order.lines.flatMap(({id, name, unit, productId, unitPrice, qtyOrdered}) => {
      const count = counts.get(id);
      return count ? {name, unit, productId, unitPrice, qtyOrdered, ...count} : [];
    }),
  };
}
