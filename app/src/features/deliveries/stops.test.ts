import {afterVisit} from '../../services/queue/afterVisit';
import {workingDay} from './stops';

const TODAY = '2027-01-07';
const THIS_MORNING = '2027-01-06T23:30:00Z';
const RICE = {id: 'line', name: 'Rice', unit: 'bag', qtyOrdered: '10', qtyCounted: '9'};

const order = (id, partyId, stop, more = {}) => ({
  id,
  partyId,
  stop,
  dueDate: TODAY,
  type: 'sales',
  status: 'assigned',
  stoppedAt: null,
  deliveredAt: null,
  lines: [RICE],
  ...more,
});
const delivered = deliveredAt => ({status: 'delivered', deliveredAt});
const dayOf = (orders, entries = []) =>
  workingDay(
    orders.map(each => entries.filter(entry => entry.orderId === each.id && !entry.refusal).reduce(afterVisit, each)),
    entries,
    {today: TODAY, timeZone: 'Asia/Ho_Chi_Minh'},
  );
const layout = stops => stops.map(({number, orders}) => [number, ...orders.map(({id}) => id)].join(' '));

test("stops keep the warehouse's order, and a customer's overdue order rides with today's", () => {
  const day = dayOf([
    order('a', 'Abbey', 5),
    order('b', 'Zen', 2, {dueDate: '2027-01-05'}),
    order('c', 'Zen', 2),
    order('d', 'Zen', 1, {dueDate: '2027-01-08'}),
  ]);
  expect([layout(day.ahead), layout(day.later)]).toEqual([['2 b c', '5 a'], ['1 d']]);
});

test('a stop put off until later today comes last before the server knows', () => {
  const attempt = {orderId: 'a', kind: 'attempt', body: {at: THIS_MORNING, laterToday: true}};
  expect(layout(dayOf([order('a', 'Abbey', 1), order('b', 'Zen', 2)], [attempt]).ahead)).toEqual(['2 b', '3 a']);
});

test("tomorrow's stops are next only if today had none", () => {
  const tomorrow = order('b', 'Zen', 1, {dueDate: '2027-01-08'});
  expect(layout(dayOf([tomorrow]).ahead)).toEqual(['1 b']);
  expect(dayOf([order('a', 'Abbey', null, delivered(THIS_MORNING)), tomorrow]).ahead).toEqual([]);
});

test("a stop is done for the business's day, and for as long as the books lack its signature", () => {
  const inReview = {orderId: 'c', kind: 'delivery', refusal: {code: 'delivery_conflict'}};
  const orders = [
    order('a', 'Abbey', null, delivered(THIS_MORNING)),
    order('b', 'Mill', null, delivered('2027-01-06T09:00:00Z')),
    order('c', 'Zen', 3),
  ];
  expect(dayOf(orders, [inReview]).done.map(stop => stop.orders[0].id)).toEqual(['a', 'c']);
});

test('what was loaded and not signed for, taken back or not delivered is to bring back', () => {
  const entries = [
    {orderId: 'a', kind: 'delivery', body: {lines: [{lineId: 'line', qtyDelivered: '6', reason: 'damaged'}]}},
    {orderId: 'a', kind: 'return', goods: [{name: 'Rice', unit: 'bag', qty: '1'}]},
  ];
  const orders = [
    order('a', 'Abbey', null, delivered(THIS_MORNING)),
    order('b', 'Zen', 1, {dueDate: '2027-01-08', lastAttemptAt: THIS_MORNING}),
  ];
  const goods = dayOf(orders, entries).bringBack.flatMap(each => each.goods);
  expect(goods.map(({qty, cause}) => `${qty} ${cause}`)).toEqual(['3 damaged', '1 returned', '9 not_delivered']);
});

test('a stopped order that was signed for all the same is not to be brought back', () => {
  const stopped = order('a', 'Abbey', null, {stoppedAt: THIS_MORNING, bringBack: [{name: 'Rice', qty: '9'}]});
  const signed = {orderId: 'a', kind: 'delivery', refusal: {code: 'delivery_conflict'}};
  expect([dayOf([stopped]), dayOf([stopped], [signed])].map(day => day.bringBack.length)).toEqual([1, 0]);
});
