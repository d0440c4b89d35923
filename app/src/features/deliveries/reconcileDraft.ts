import {qtyField, SHORTFALL_REASONS, type Order} from '@wdm/domain';
import {z} from 'zod';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {reachedManager, type Entry, type EntryOf} from '../../services/queue/entries';
import {storedState} from '../../services/storedValues';
import {useMyEntries} from '../../store/queue';
import {proposedCount, type CountOf, type LineCount} from './counts';
import type {StopOrders} from './stops';

const KEPT_DRAFTS = 20;

const countSchema: z.ZodType<LineCount> = z.object({
  qtyDelivered: qtyField,
  reason: z.enum(SHORTFALL_REASONS).nullish(),
  notWanted: z.boolean().optional(),
});
const draftsSchema = z.object({
  drafts: z.array(z.object({key: z.string(), counts: z.record(z.string(), countSchema)})),
});

/** What was typed in reconcile, by line id. It outlives the screen and the app, since a call can end both. */
export const useDrafts = create(
  persist((): z.infer<typeof draftsSchema> => ({drafts: []}), storedState('reconcile.drafts', draftsSchema)),
);

/** A draft belongs to one visit: a change of lines, driver or day starts a new one. */
const draftKeyOf = (order: Order) => [order.driverId, order.id, order.revision, order.dueDate].join();

export async function saveCount(order: Order, lineId: string, count: LineCount) {
  const key = draftKeyOf(order);
  const {drafts} = useDrafts.getState();
  const counts = {...drafts.find(draft => draft.key === key)?.counts, [lineId]: count};
  await useDrafts.setState({
    drafts: [{key, counts}, ...drafts.filter(draft => draft.key !== key)].slice(0, KEPT_DRAFTS),
  });
}

/** A refused delivery of this order, whose quantities and signature are the start of the next try. */
export const correctableDelivery = (entries: Entry[], orderId: string) =>
  entries.find(
    (entry): entry is EntryOf<'delivery'> =>
      entry.kind === 'delivery' && entry.orderId === orderId && Boolean(entry.refusal) && !reachedManager(entry),
  );

/** What was typed, else what a refused delivery said, else what was loaded. */
export function useDraftCounts(orders: StopOrders): CountOf {
  const {drafts} = useDrafts();
  const entries = useMyEntries();
  const counts: Record<string, LineCount> = {};
  for (const order of orders) {
    for (const {lineId, ...count} of correctableDelivery(entries, order.id)?.body.lines ?? []) counts[lineId] = count;
    Object.assign(counts, drafts.find(draft => draft.key === draftKeyOf(order))?.counts);
  }
  return line => counts[line.id] ?? proposedCount(line);
}

export interface AgreedDelivery {
  orders: StopOrders;
  countOf: CountOf;
}

/** The orders and quantities exactly as the customer is asked to sign for them, whatever arrives meanwhile. */
export const useAgreedDelivery = create<AgreedDelivery | null>(() => null);
