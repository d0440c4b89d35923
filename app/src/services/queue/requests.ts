import type {Entry, EntryOf} from './entries';

export interface QueueRequest {
  route: 'acceptDelivery' | 'startDelivery' | 'recordAttempt' | 'signDelivery' | 'createReturn' | 'submitForDriver';
  params: {id: string};
  body: object;
  /** A PNG in base64, which makes the request multipart. */
  image?: string;
  idempotencyKey: string;
}

const ROUTES = {
  accept: 'acceptDelivery',
  start: 'startDelivery',
  attempt: 'recordAttempt',
  delivery: 'signDelivery',
  return: 'createReturn',
} as const;

export const requestOf = (entry: Entry): QueueRequest => ({
  route: ROUTES[entry.kind],
  params: {id: entry.orderId},
  // Keys are kept per user, so a return names its entry too: a manager may send it after the driver did.
  body: entry.kind === 'return' ? {...entry.body, entryId: entry.id} : entry.body,
  image: entry.kind === 'delivery' ? entry.image : undefined,
  idempotencyKey: entry.id,
});

/** The same entry, sent by a manager for a driver who cannot sign in. */
export const handOverRequestOf = (entry: EntryOf<'delivery' | 'return'>): QueueRequest =>
  entry.kind === 'delivery'
    ? {...requestOf(entry), route: 'submitForDriver', body: {...entry.body, driverId: entry.userId}}
    : requestOf(entry);
