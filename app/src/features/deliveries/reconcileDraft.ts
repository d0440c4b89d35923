import {
  formatQty,
  parseQty,
  proposedDelivery,
  qtyField,
  SHORTFALL_REASONS,
  type Order,
  type OrderLine,
} from '@wdm/domain';
import {z} from 'zod';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {isWithManager, type Entry, type EntryOf} from '../../services/queue/entries';
import {storedState} from '../../services/storedValues';

const countSchema = z.object({qtyDelivered: qtyField, reason: z.enum(SHORTFALL_REASONS).nullish()});
export type LineCount = z.infer<typeof countSchema>;

/** By line id. */
export type Counts = Record<string, LineCount>;

const KEPT_DRAFTS = 20;

const draftsSchema = z.object({
  drafts: z.array(z.object({key: z.string(), counts: z.record(z.string(), countSchema)})),
});

/** What was typed in reconcile. It outlives the screen and the app, since a call can end both. */
export const useDrafts = create(
  persist((): z.infer<typeof draftsSchema> => ({drafts: []}), storedState('reconcile.drafts', draftsSchema)),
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
