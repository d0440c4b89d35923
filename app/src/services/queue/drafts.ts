import type {Order, User} from '@wdm/domain';
import type {Draft, Work} from './entries';

function quantitiesOf(work: Work): {lineId: string; qty: string}[] {
  if (work.kind === 'delivery') return work.body.lines.map(line => ({lineId: line.lineId, qty: line.qtyDelivered}));
  return work.kind === 'return' ? work.body.lines : [];
}

export function draftOf(work: Work, order: Order, user: User): Draft {
  const quantities = new Map(quantitiesOf(work).map(({lineId, qty}) => [lineId, qty]));
  return {
    ...work,
    userId: user.id,
    userName: user.displayName,
    orderId: order.id,
    orderCode: order.code,
    partyName: order.partyName,
    goods: order.lines.flatMap(({id, name, unit}) => {
      const qty = quantities.get(id);
      return qty === undefined ? [] : [{name, unit, qty}];
    }),
  };
}
