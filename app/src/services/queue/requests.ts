import type {UnbookedWorkInput} from '@wdm/domain';
import {signatureOf, timeOf, type BookEntry, type Entry} from './entries';

export interface QueueRequest {
  route:
    | 'acceptDelivery'
    | 'startDelivery'
    | 'recordAttempt'
    | 'signDelivery'
    | 'createReturn'
    | 'takePayment'
    | 'submitForDriver'
    | 'keepUnbookedWork';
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
  payment: 'takePayment',
} as const;

export const requestOf = (entry: Entry): QueueRequest => ({
  route: ROUTES[entry.kind],
  params: {id: entry.orderId},
  // Keys are kept per user, so these name their entry too: a manager may send it after the driver did.
  body: entry.kind === 'return' || entry.kind === 'payment' ? {...entry.body, entryId: entry.id} : entry.body,
  image: entry.kind === 'delivery' ? entry.image : undefined,
  idempotencyKey: entry.id,
});

/** The same entry, sent by a manager for a driver who cannot sign in. */
export function handOverRequestOf(entry: BookEntry): QueueRequest {
  const request = requestOf(entry);
  if (entry.kind === 'return') return request;
  const route = entry.kind === 'delivery' ? 'submitForDriver' : request.route;
  return {...request, route, body: {...request.body, driverId: entry.userId}};
}

/** The same entry, told without its order, which restored books may not have. */
export function unbookedRequestOf(entry: BookEntry): QueueRequest {
  const {id, kind, orderId, orderCode, parentOrderId, partyId, partyName, goods} = entry;
  const about = {kind, orderId, orderCode, parentOrderId, partyId, partyName, goods};
  const body: UnbookedWorkInput = {
    ...about,
    entryId: id,
    driverId: entry.userId,
    at: timeOf(entry),
    signature: signatureOf(entry),
    payment: entry.kind === 'payment' ? entry.body : undefined,
  };
  return {route: 'keepUnbookedWork', params: {id: orderId}, body, idempotencyKey: `${id}.unbooked`};
}
