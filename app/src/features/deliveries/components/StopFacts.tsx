import {isLate, stageOf} from '@wdm/domain';
import {AttemptsRemark} from '../../../components/order';
import {Remark, Text} from '../../../components/ui';
import {useFormat} from '../../../store/settings';
import {SyncRemark} from '../../sync/components/SyncRemark';
import type {StopOrders} from '../stops';
import {MoneyRemarks} from './StopMoney';

/** What to mind at a stop. */
export function StopWarnings({orders}: {orders: StopOrders}) {
  const format = useFormat();
  const late = orders.find(order => isLate(order, format.today()));
  return (
    <>
      {orders.some(order => order.collect ?? order.payments) && <MoneyRemarks orders={orders} />}
      {late && <Remark icon="schedule" tone="danger" text={format.due(late.dueDate)} />}
      <AttemptsRemark count={Math.max(0, ...orders.filter(stageOf).map(order => order.failedAttempts))} />
      <SyncRemark orders={orders} />
    </>
  );
}

/** What a driver reads on the way: where it is, and how to get in. */
export function StopFacts({orders, noteLines}: {orders: StopOrders; noteLines?: number}) {
  const [{partyAddress, deliveryInstructions}] = orders;
  const notes = new Set([deliveryInstructions ?? '', ...orders.map(order => order.note)].filter(Boolean));
  return (
    <>
      {partyAddress ? <Text selectable={!noteLines}>{partyAddress}</Text> : null}
      {[...notes].map(note => (
        <Remark key={note} icon="sticky-note-2" tone="text" text={note} numberOfLines={noteLines} />
      ))}
      <StopWarnings orders={orders} />
    </>
  );
}
