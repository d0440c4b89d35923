import {expect, test} from 'vitest';
import {createQueue} from '../app/src/services/queue/createQueue';
import {entryFormat, isWithManager, needsAttention} from '../app/src/services/queue/entries';
import {memoryStorage} from './wire';

const about = orderId => ({
  userId: 'dana',
  userName: 'Dana',
  orderId,
  orderCode: orderId,
  partyName: 'Café',
  goods: [],
});
const accept = orderId => ({...about(orderId), kind: 'accept', body: {at: '2027-01-06T10:00:00Z'}});
const signed = orderId => ({
  ...about(orderId),
  kind: 'delivery',
  image: `image of ${orderId}`,
  body: {signerName: 'Lan', signedAt: '2027-01-06T10:05:00Z', lines: [{lineId: 'line', qtyDelivered: '12'}]},
});
const returned = orderId => ({...about(orderId), kind: 'return', body: {at: '2027-01-06T10:10:00Z', lines: []}});
const RECEIVED = '2027-01-06T11:00:00Z';
const failure = (status, code = 'any') => ({failure: {status, code, message: code, params: {}}});

async function phoneWith(drafts, answer = _request => undefined, disk = new Map()) {
  const phone = {sent: [], told: [], userId: 'dana', disk, storage: memoryStorage(disk), answer};
  let serial = disk.size;
  const queue = createQueue({
    storage: phone.storage,
    transport: async request => {
      phone.sent.push(request);
      return phone.answer(request) ?? {response: {createdAt: RECEIVED}};
    },
    signedInUserId: () => phone.userId,
    restoreId: () => phone.restoreId,
    newId: () => `key${++serial}`,
    onRefused: (_, refusal) => phone.told.push(refusal.code),
  });
  await queue.load();
  for (const draft of drafts) await queue.add(draft);
  return Object.assign(phone, {queue, keysSent: () => phone.sent.map(request => request.idempotencyKey)});
}

test('entries are sent in the order they were made, also after a restart', async () => {
  const before = await phoneWith([accept('A'), signed('B'), signed('A')]);
  const after = await phoneWith([], undefined, new Map([...before.disk].reverse()));
  await Promise.all([after.queue.send(), after.queue.send()]);
  expect(after.keysSent()).toEqual(['key1', 'key2', 'key3']);
  expect(after.queue.entries()).toEqual([]);
});

test.each([null, 401, 408, 429, 500, 503])('an entry that meets %s is tried again without limit', async status => {
  const phone = await phoneWith([signed('A')], () => failure(status));
  for (let round = 0; round < 200; round++) await phone.queue.send();
  expect(phone.keysSent()).toEqual(Array(200).fill('key1'));
  expect(phone.told).toEqual([]);
});

test('a 4xx that is not from our server refuses nothing', async () => {
  const phone = await phoneWith([accept('A')], () => failure(403, 'unexpected'));
  await phone.queue.send();
  expect([phone.disk.size, phone.told]).toEqual([1, []]);
});

test('an order that fails holds back its own later entries and no others', async () => {
  const phone = await phoneWith([accept('A'), signed('A'), signed('B')], ({params}) =>
    params.id === 'A' ? failure(500) : undefined,
  );
  await phone.queue.send();
  expect(phone.keysSent()).toEqual(['key1', 'key3']);
});

test('a refused Accept is reported and does not hold up the signature behind it', async () => {
  const phone = await phoneWith([accept('A'), signed('A')], ({route}) =>
    route === 'acceptDelivery' ? failure(409, 'order_changed') : undefined,
  );
  await phone.queue.send();
  expect([phone.keysSent(), phone.told, phone.queue.entries()]).toEqual([['key1', 'key2'], ['order_changed'], []]);
});

test('a refused delivery keeps its signature, even when dismissed, until it is corrected', async () => {
  const phone = await phoneWith([signed('A')], () => failure(400, 'over_delivery'));
  await phone.queue.send();
  await phone.queue.dismiss(phone.queue.entries()[0]);
  await phone.queue.send();
  expect([phone.keysSent(), phone.told]).toEqual([['key1'], ['over_delivery']]);
  expect(entryFormat.read(phone.disk.get('queue.key1'))).toMatchObject({image: 'image of A', setAside: true});

  const correction = signed('A');
  correction.body.lines[0].qtyDelivered = '10';
  phone.answer = () => undefined;
  await phone.queue.sendAgain('key1', correction);
  await phone.queue.send();
  expect(phone.sent[1]).toMatchObject({image: 'image of A', body: correction.body});
  expect(phone.queue.entries()).toEqual([]);
});

test("one user's entries are never sent as another's", async () => {
  const phone = await phoneWith([signed('A'), signed('B')], () => void (phone.userId = 'minh'));
  await phone.queue.send();
  await phone.queue.send();
  expect(phone.keysSent()).toEqual(['key1']);
});

test('an entry that could not be written is reported and never shown as waiting', async () => {
  const phone = await phoneWith([]);
  phone.storage.setItem = () => Promise.reject(new Error('disk full'));
  await expect(phone.queue.add(signed('A'))).rejects.toThrow('disk full');
  await phone.queue.send();
  expect([phone.queue.entries(), phone.sent]).toEqual([[], []]);
});

test('a damaged entry stays on disk and costs no other', async () => {
  const phone = await phoneWith([signed('A')], undefined, new Map([['queue.torn', '{"id":"to']]));
  await phone.queue.send();
  expect([phone.keysSent(), phone.disk.has('queue.torn')]).toEqual([['key2'], true]);
});

test('an entry is on disk before its place is known, and is sent once, with it', async () => {
  const phone = await phoneWith([]);
  let found;
  await phone.queue.add(signed('A'), new Promise(resolve => (found = resolve)));
  const sending = phone.queue.send();
  expect(phone.disk.size).toBe(1);
  found({lat: 10.77, lng: 106.7});
  await sending;
  expect(phone.sent).toMatchObject([{body: {lat: 10.77, lng: 106.7}}]);
});

const inConflict = ({route}) => (route === 'signDelivery' ? failure(409, 'delivery_conflict') : undefined);

test('a return waits for the review of its delivery, and then follows by itself', async () => {
  const phone = await phoneWith([signed('A'), returned('A')], inConflict);
  await phone.queue.send();
  await phone.queue.dismiss(phone.queue.entries()[0]);
  await phone.queue.send();
  expect(phone.keysSent()).toEqual(['key1']);

  await phone.queue.endReviews({reviews: [{entryKey: 'key1', accepted: true}], now: RECEIVED});
  await phone.queue.send();
  expect([phone.keysSent(), phone.queue.entries()]).toEqual([['key1', 'key2'], []]);
});

test('a delivery that the manager dismissed asks for attention again, even once set aside', async () => {
  const {queue} = await phoneWith([signed('A')], inConflict);
  await queue.send();
  await queue.dismiss(queue.entries()[0]);
  await queue.endReviews({reviews: [{entryKey: 'key1', accepted: false}], now: RECEIVED});
  expect([needsAttention, isWithManager].map(is => is(queue.entries()[0]))).toEqual([true, false]);
  await queue.dismiss(queue.entries()[0]);
  expect(queue.entries()).toEqual([]);
});

test('a restored server gets the sent work again, first and once, and the manager gets what it refuses', async () => {
  const phone = await phoneWith([accept('A'), signed('A'), signed('B')]);
  await phone.queue.send();
  await phone.queue.add(returned('A'));
  Object.assign(phone, {sent: [], restoreId: 'restore'});
  phone.answer = ({route, params}) =>
    route === 'signDelivery' && params.id === 'B' ? failure(404, 'order_not_found') : undefined;
  await phone.queue.send();
  await phone.queue.send();
  expect(phone.keysSent()).toEqual(['key2', 'key3', 'key3.unbooked', 'key4']);
  expect(phone.sent[2].body).toMatchObject({orderId: 'B', signature: {image: 'image of B'}});
  expect([phone.queue.entries(), phone.told]).toEqual([[], []]);
});

test('copies go after 7 days, and before that give way to unsent work, oldest first', async () => {
  const phone = await phoneWith([signed('A'), signed('B')]);
  const kept = () => [...phone.disk.values()].map(text => entryFormat.read(text).orderId);
  await phone.queue.send();
  await phone.queue.dropExpiredCopies(Date.parse('2027-01-13T10:59:00Z'));
  expect(kept()).toEqual(['A', 'B']);

  const {setItem} = phone.storage;
  phone.storage.setItem = (...item) => (phone.disk.size < 2 ? setItem(...item) : Promise.reject(new Error('full')));
  await phone.queue.add(signed('C'));
  expect(kept()).toEqual(['B', 'C']);
  await phone.queue.dropExpiredCopies(Date.parse('2027-01-13T11:01:00Z'));
  expect(kept()).toEqual(['C']);
});
