import type {DeliveryChanges, Order, Payment} from '@wdm/domain';
import {
  awaitsReview,
  canHandOver,
  isWaiting,
  isWithManager,
  isForTheBooks,
  mustBeKept,
  type Draft,
  type Entry,
  type Place,
  type Refusal,
} from './entries';
import {createEntryStore, type QueueState, type QueueStorage} from './entryStore';
import {oneAtATime} from './oneAtATime';
import {handOverRequestOf, requestOf, unbookedRequestOf, type QueueRequest} from './requests';
import {createSentCopies} from './sentCopies';

/** `status` is null when no answer came. */
export type Failure = Omit<Refusal, 'status'> & {status: number | null};
export type Answer = {response: unknown} | {failure: Failure};

export interface QueueOptions {
  storage: QueueStorage;
  /** For the copies of sent work. Where they share `storage`, they give way to unsent work. */
  copyStorage?: QueueStorage;
  /** Sends as whoever is signed in. */
  transport: (request: QueueRequest) => Promise<Answer>;
  signedInUserId: () => string | undefined;
  /** Names the server's latest restore from a backup, as of the last sign-in. */
  restoreId?: () => string | undefined;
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

/** When the server made the record that it answered with. */
function receivedAtOf(response: unknown): string {
  const {signature, createdAt, at} = response as Partial<Order & Payment>;
  return signature?.receivedAt ?? createdAt ?? at ?? new Date().toISOString();
}

const waitingAgain = (entry: Entry): Entry => ({
  ...entry,
  refusal: undefined,
  setAside: undefined,
  dismissedAt: undefined,
});

/** A driver's work on its way to the server. Call `load` first. Every method rejects if the storage fails. */
export function createQueue({storage, copyStorage = storage, transport, signedInUserId, ...options}: QueueOptions) {
  const copies = createSentCopies(copyStorage);
  const store = createEntryStore(storage, {
    onChange: state => options.onChange?.(state),
    makeRoom: async () => copyStorage === storage && copies.dropOldest(),
  });
  // Held back while their position is being found: once an entry was sent, its content may not change.
  const locating = new Map<string, Promise<unknown>>();
  const inTurn = oneAtATime();
  // Calls made during a round share the next one.
  let nextSend: Promise<void> | undefined;

  /** The server has the entry. A copy that finds no room must not keep it in the queue. */
  async function retire(entry: Entry, receivedAt: string) {
    if (isForTheBooks(entry)) await copies.keep(entry, receivedAt).catch(() => undefined);
    await store.remove(entry.id);
  }

  async function refuse(entry: Entry, refusal: Refusal) {
    // These hold nothing that could be corrected.
    const isSpent = entry.kind === 'accept' || entry.kind === 'start' || refusal.code === 'attempt_noted';
    await (isSpent ? store.remove(entry.id) : store.update(entry.id, stored => ({...stored, refusal})));
    options.onRefused?.(entry, refusal);
  }

  /** A restored server may have lost whatever it took or refused before, so all of it goes again, in its order. */
  async function requeueAfterRestore() {
    const [userId, restoreId] = [signedInUserId(), options.restoreId?.()];
    if (!userId || !restoreId) return;
    const again = (entry: Entry): Entry => ({...waitingAgain(entry), restoreId, fromBeforeRestore: true});
    const stale = store.entries().filter(entry => entry.userId === userId && entry.restoreId !== restoreId);
    for (const {id} of stale) await store.update(id, again);
    await copies.takeBack(userId, restoreId, copy => store.prepend(again(copy)));
  }

  /** What restored books refuse goes to the manager instead, whatever the reason. */
  async function transmit(entry: Entry, request: QueueRequest): Promise<Answer & {unbooked?: true}> {
    const answer = await transport(request);
    const refused = 'failure' in answer && isRefusal(answer.failure) && answer.failure.code !== 'delivery_conflict';
    const predatesRestore = entry.fromBeforeRestore || entry.restoreId !== options.restoreId?.();
    if (!refused || !predatesRestore || !isForTheBooks(entry)) return answer;
    return {...(await transport(unbookedRequestOf(entry))), unbooked: true};
  }

  async function sendWaiting(): Promise<void> {
    const heldOrders = new Set<string>();
    const isDue = (entry: Entry) =>
      isWaiting(entry) &&
      entry.userId === signedInUserId() &&
      !heldOrders.has(entry.orderId) &&
      !awaitsReview(entry, store.entries());
    for (;;) {
      const entry = store.entries().find(isDue);
      if (!entry) return;
      if (locating.has(entry.id)) {
        await locating.get(entry.id);
        continue;
      }
      const answer = await transmit(entry, requestOf(entry));
      if ('response' in answer) {
        if (!answer.unbooked) await options.onSent?.(entry, answer.response as Order);
        await retire(entry, receivedAtOf(answer.response));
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
      const id = options.newId();
      const stored = store.append({...draft, id, restoreId: options.restoreId?.()});
      const located = stored.then(() => place && attachPlace(id, place));
      locating.set(
        id,
        located.catch(() => undefined).then(() => locating.delete(id)),
      );
      await stored;
    },

    /** Puts a refused entry back in the queue, corrected or as it was. A refusal has not used up its key. */
    sendAgain: (id: string, correction?: Draft) =>
      store.update(id, entry => (isWaiting(entry) ? entry : waitingAgain({...entry, ...correction} as Entry))),

    /** Takes a refused entry off "Needs attention". A signature stays on the phone until the manager has decided on it. */
    dismiss(entry: Entry) {
      if (entry.dismissedAt) return retire(entry, entry.dismissedAt);
      return mustBeKept(entry)
        ? store.update(entry.id, stored => ({...stored, setAside: true}))
        : store.remove(entry.id);
    },

    /** Takes in what the manager decided. Returns from an accepted delivery then follow it. */
    async endReviews({reviews, now}: Pick<DeliveryChanges, 'reviews' | 'now'>) {
      for (const entry of store.entries().filter(isWithManager)) {
        const review = reviews.find(({entryKey}) => entryKey === entry.id);
        if (review?.accepted) {
          const returns = store.entries().filter(({kind, orderId}) => kind === 'return' && orderId === entry.orderId);
          for (const {id} of returns) await store.update(id, waitingAgain);
          await retire(entry, now);
        } else if (review) {
          await store.update(entry.id, stored => ({...stored, setAside: undefined, dismissedAt: now}));
        }
      }
    },

    dropExpiredCopies: copies.dropExpired,

    /** Tries the signed-in user's waiting entries once, oldest first. A failing order holds back only its own. */
    send: () =>
      (nextSend ??= inTurn(async () => {
        nextSend = undefined;
        // Copies that find no room in the queue wait for the next round.
        await requeueAfterRestore().finally(sendWaiting);
      })),

    /** Sends the drivers' deliveries, returns and payments as the signed-in manager. What fails stays as it was. */
    handOver: () =>
      inTurn(async () => {
        const failures: Failure[] = [];
        for (const entry of store.entries().filter(canHandOver)) {
          const answer = await transmit(entry, handOverRequestOf(entry));
          if ('failure' in answer) {
            failures.push(answer.failure);
            if (stopsTheQueue(answer.failure)) break;
            continue;
          }
          const steps = store.entries().filter(other => other.orderId === entry.orderId && !isForTheBooks(other));
          for (const {id} of steps) await store.remove(id);
          await retire(entry, receivedAtOf(answer.response));
        }
        return failures;
      }),
  };
}
