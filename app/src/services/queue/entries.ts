import type {ErrorParams, PaymentMethod, ReturnInput, SignedDeliveryInput, VisitInput, WorkGoods} from '@wdm/domain';
import {z} from 'zod';
import {storedFormat} from '../storedFormat';

export interface Place {
  lat: number;
  lng: number;
}

/** What a driver did. Each body is sent as it stands, so it keeps its original time. */
export type Work =
  | {kind: 'accept' | 'start'; body: VisitInput & {at: string}}
  | {kind: 'attempt'; body: {at: string; reason: string; laterToday?: boolean}}
  | {kind: 'delivery'; body: SignedDeliveryInput; /** A PNG in base64. */ image: string}
  | {kind: 'return'; body: Omit<ReturnInput, 'entryId'> & {at: string}}
  | {kind: 'payment'; body: {amount: string; method: PaymentMethod; at: string}};

/** Enough to show an entry after its order has left the phone. */
export type Draft = Work & {
  userId: string;
  userName: string;
  orderId: string;
  orderCode: string;
  parentOrderId?: string | null;
  partyId?: string;
  partyName: string;
  goods: WorkGoods[];
};

export interface Refusal {
  status: number;
  code: string;
  message: string;
  params: ErrorParams;
}

export type Entry = Draft & {
  /** Also the idempotency key. */
  id: string;
  /** The place in the queue. A phone's clock can jump, so it is counted. */
  position: number;
  refusal?: Refusal;
  /** The driver has seen the refusal and can do nothing about it. */
  setAside?: true;
  /** The manager has reviewed it, and did not book it. */
  dismissedAt?: string;
  /** The server's latest restore from a backup when the entry joined the queue. */
  restoreId?: string;
  fromBeforeRestore?: true;
};

const text = z.string();
const timed = z.object({at: text});

/** What the screens rely on. Whether a body is acceptable is for the server to say, so that no signature is held back. */
const WORK_SHAPES: Record<Work['kind'], z.ZodType> = {
  accept: z.object({body: timed}),
  start: z.object({body: timed}),
  attempt: z.object({body: timed.extend({reason: text})}),
  delivery: z.object({
    image: text,
    body: z.object({signerName: text, signedAt: text, lines: z.array(z.object({lineId: text, qtyDelivered: text}))}),
  }),
  return: z.object({body: timed.extend({lines: z.array(z.object({lineId: text, qty: text}))})}),
  payment: z.object({body: timed.extend({amount: text, method: text})}),
};

const entryShape = z.object({
  id: text,
  position: z.number(),
  userId: text,
  orderId: text,
  goods: z.array(z.object({name: text, unit: text, qty: text})),
});

const isEntry = (value: unknown) =>
  entryShape.safeParse(value).success && Boolean(WORK_SHAPES[(value as Entry).kind]?.safeParse(value).success);

export const entryFormat = storedFormat(z.custom<Entry>(isEntry));

export type EntryOf<Kind extends Entry['kind']> = Entry & {kind: Kind};

export const isWaiting = (entry: Entry) => !entry.refusal;
export const needsAttention = (entry: Entry) => Boolean(entry.refusal) && !entry.setAside;

/** The server refused it, but keeps a copy for the manager to review. */
export const reachedManager = (entry: Entry) => entry.refusal?.code === 'delivery_conflict';
export const isWithManager = (entry: Entry) => reachedManager(entry) && !entry.dismissedAt;

/** A return can be booked only after the delivery that it comes from. */
export const awaitsReview = (entry: Entry, entries: readonly Entry[]) =>
  entry.kind === 'return' && entries.some(other => other.orderId === entry.orderId && isWithManager(other));

export type BookEntry = EntryOf<'delivery' | 'return' | 'payment'>;

/** Goods or money changed hands, so it must reach the books whatever happens. */
export const isForTheBooks = (entry: Entry): entry is BookEntry =>
  entry.kind === 'delivery' || entry.kind === 'return' || entry.kind === 'payment';

/** Work that the books would miss if its driver never signed in again. */
export const canHandOver = (entry: Entry): entry is BookEntry =>
  entry.kind === 'return' ? isWaiting(entry) : isForTheBooks(entry) && !reachedManager(entry);

/** A signature or a payment is never thrown away. */
export const mustBeKept = (entry: Entry): boolean => entry.kind === 'payment' || Boolean(signatureOf(entry));

export const timeOf = (work: Work) => (work.kind === 'delivery' ? work.body.signedAt : work.body.at);

export function signatureOf(work: Work): {signerName: string; image: string} | undefined {
  if (work.kind === 'delivery') return {signerName: work.body.signerName, image: work.image};
  return work.kind === 'return' ? work.body.signature : undefined;
}
