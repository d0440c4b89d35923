import type {Order} from '@wdm/domain';
import {Banner} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useDeliveries} from '../useDeliveries';
import {isDeliverable} from './StepButtons';

const goodsOf = ({lines}: Order) =>
  lines.map(line => [line.id, line.qtyOrdered, line.qtyCounted, line.unitPrice]).join();

function changeOf(seen: Order, now: Order | undefined): 'stopped' | 'reassigned' | 'changed' | null {
  if (now?.stoppedAt) return 'stopped';
  if (!now) return 'reassigned';
  return isDeliverable(now) && goodsOf(now) !== goodsOf(seen) ? 'changed' : null;
}

/** What the warehouse has done to these orders since the driver saw them. */
export function useChangesSince(seen: readonly Order[]) {
  const {data: orders} = useDeliveries();
  return seen.map(order => {
    const now = orders ? orders.find(({id}) => id === order.id) : order;
    const change = changeOf(order, now);
    // Given to another driver and back, the order is still the one that is being signed for.
    return {order, change, revision: change || !now ? order.revision : now.revision};
  });
}

interface StopChangesProps {
  seen: readonly Order[];
  action: {label: string; onPress: () => void};
}

export function StopChanges({seen, action}: StopChangesProps) {
  const t = useStrings('deliveries');
  const news = useChangesSince(seen).flatMap(({order, change}) =>
    change ? t(`news.${change}`, {code: order.code}) : [],
  );
  return news.length > 0 ? <Banner flush kind="danger" text={news.join(' ')} action={action} /> : null;
}
