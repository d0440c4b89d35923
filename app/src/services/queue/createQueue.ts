import type {Order} from '@wdm/domain';
import {
  canHandOver,
  isWaiting,
  isWithManager,
  movesGoods,
  signatureOf,
  type Draft,
  type Entry,
  type Place,
  type Refusal,
} from './entries';
import {createEntryStore, type QueueState, type QueueStorage} from './entryStore';
import {oneAtATime} from './oneAtATime';
import {handOverRequestOf, requestOf, type QueueRequest} from './requests';

/** `status` is null when no answer came. */
export type Failure = Omit<Refusal, 'status'> & {status: number | null};
export type Answer = {response: unknown} | {failure: Failure};

export interface QueueOptions {
  storage: QueueStorage;
  /** Sends as whoever is signed in. */
  transport: (request: QueueRequest) => Promise<Answer>;
  signedInUserId: () => string | undefined;
  newId: () => string;
  onChange?: (state: QueueState) => void;
  /** Awaited before the entry is removed, so that the work is always in the queue or in the kept orders. */
  onSent?: (entry: Entry, order: Order) => Promise<void>;
  onRefused?: (entry: Entry, refusal: Refusal) => void;
}

/** No other entry would fare better now. */
const stopsTheQueue = ({status}: Failure) => status === null || status === 401 || status === 429;

// A 4xx without one of our codes comes from something in between, such as a hotel's Wi-Fi page.
const isRefusal = (failure: Failure): failure is Refusal =>
  !stopsTheQueue(failure) && failure.status !== 408 && Number(failure.status) < 500 && failure.code !== 'unexpected';

export type Queue = ReturnType<typeof createQueue>;

/** A driver's work on its way to the server. Call `load` first. Every method rejects if the storage fails. */
export function createQueue({storage, transport, signedInUserId, newId, onChange, onSent, onRefused}: QueueOptions) {
  const store = createEntryStore(storage, state => onChange?.(state));
  // Held back while their position is being found: once an entry was sent, its content may not change.
  const locating = new Map<string, Promise<unknown>>();
  const inTurn = oneAtATime();
  // Calls made during a round share the next one.
  let nextSend: Promise<void> | undefined;

  async function refuse(entry: Entry, refusal: Refusal) {
    // A refused Accept or Start holds nothing that could be corrected.
    if (entry.kind === 'accept' || entry.kind === 'start') await store.remove(entry.id);
    else await store.update(entry.id, stored => ({...stored, refusal}));
    onRefused?.(entry, refusal);
  }

  async function sendWaiting(): Promise<void> {
    const heldOrders = new Set<string>();
    for (;;) {
      const userId = signedInUserId();
      const entry = store.entries().find(e => isWaiting(e) && e.userId === userId && !heldOrders.has(e.orderId));
      if (!entry) return;
      if (locating.has(entry.id)) {
        await locating.get(entry.id);
        continue;
      }
      const answer = await transport(requestOf(entry));
      if ('response' in answer) {
        await onSent?.(entry, answer.response as Order);
        await store.remove(entry.id);
      } else if (stopsTheQueue(answer.failure)) return;
      else if (isRefusal(answer.failure)) await refuse(entry, answer.failure);
      else heldOrders.add(entry.orderId);
    }
  }

  async function attachPlace(id: string, finding: Promise<Place | null>) {
    const place = await finding;
    if (place) await store.update(id, entry => ({...entry, body: {...entry.body, ...place}}) as Entry);
  }

  return {
    load: store.load,
    entries: store.entries,

    /** Resolves once the entry is on disk. The place joins it later, and the entry stands without one. */
    async add(draft: Draft, place?: Promise<Place | null>) {
      const id = newId();
      const stored = store.append(position => ({...draft, id, position}));
      const located = stored.then(() => place && attachPlace(id, place));
      locating.set(
        id,
        located.catch(() => undefined).then(() => locating.delete(id)),
      );
      await stored;
    },

    /** Puts a refused entry back in the queue, corrected or as it was. A refusal has not used up its key. */
    sendAgain: (id: string, correction?: Draft) =>
      store.update(id, entry =>
        isWaiting(entry) ? entry : ({...entry, ...correction, refusal: undefined, setAside: undefined} as Entry),
      ),

    /** Takes a refused entry off "Needs attention". A signature that the server lacks stays on the phone. */
    dismiss: (entry: Entry) =>
      signatureOf(entry) && !isWithManager(entry)
        ? store.update(entry.id, stored => ({...stored, setAside: true}))
        : store.remove(entry.id),

    /** Tries the signed-in user's waiting entries once, oldest first. A failing order holds back only its own. */
    send: () =>
      (nextSend ??= inTurn(() => {
        nextSend = undefined;
        return sendWaiting();
      })),

    /** Sends the drivers' deliveries and returns as the signed-in manager. What fails stays as it was. */
    handOver: () =>
      inTurn(async () => {
        const failures: Failure[] = [];
        for (const entry of store.entries().filter(canHandOver)) {
          const answer = await transport(handOverRequestOf(entry));
          if ('failure' in answer) {
            failures.push(answer.failure);
            if (stopsTheQueue(answer.failure)) break;
            continue;
          }
          const steps = store.entries().filter(other => other.orderId === entry.orderId && !movesGoods(other));
          for (const {id} of [...steps, entry]) await store.remove(id);
        }
        return failures;
      }),
  };
}
