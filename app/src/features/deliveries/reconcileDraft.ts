import AsyncStorage from '@react-native-async-storage/async-storage';
import {formatQty, parseQty, proposedDelivery, type Order, type OrderLine, type ShortfallReason} from '@wdm/domain';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {isWithManager, type Entry, type EntryOf} from '../../services/queue/entries';

export interface LineCount {
  qtyDelivered: string;
  reason?: ShortfallReason | null;
}

/** By line id. */
export type Counts = Record<string, LineCount>;

const KEPT_DRAFTS = 20;

/** What was typed in reconcile. It outlives the screen and the app, since a call can end both. */
export const useDrafts = create(
  persist(() => ({drafts: [] as {key: string; counts: Counts}[]}), {
    name: 'reconcile.drafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** A draft belongs to one visit: a change of lines, driver or day starts a new one. */
export const draftKeyOf = (order: Order) => [order.driverId, order.id, order.revision, order.dueDate].join();

export async function saveCount(key: string, lineId: string, count: LineCount) {
  const {drafts} = useDrafts.getState();
  const counts = {...drafts.find(draft => draft.key === key)?.counts, [lineId]: count};
  await useDrafts.setState({
    drafts: [{key, counts}, ...drafts.filter(draft => draft.key !== key)].slice(0, KEPT_DRAFTS),
  });
}

export const proposedCount = (line: OrderLine): LineCount => ({
  qtyDelivered: formatQty(
    proposedDelivery(parseQty(line.qtyOrdered), line.qtyCounted === null ? null : parseQty(line.qtyCounted)),
  ),
});

/** A refused delivery of this order, whose quantities and signature are the start of the next try. */
export const correctableDelivery = (entries: Entry[], orderId: string) =>
  entries.find(
    (entry): entry is EntryOf<'delivery'> =>
      entry.kind === 'delivery' && entry.orderId === orderId && Boolean(entry.refusal) && !isWithManager(entry),
  );

/** The order and quantities exactly as the customer is asked to sign for them, whatever arrives meanwhile. */
export const useAgreedDelivery = create<{order: Order; counts: Counts} | null>(() => null);
