import {daySections} from './daySections';

const order = (id, partyName, dueDate, more = {}) => ({
  id,
  partyName,
  partyId: partyName,
  dueDate,
  type: 'sales',
  status: 'assigned',
  stoppedAt: null,
  deliveredAt: null,
  ...more,
});
const delivered = deliveredAt => ({status: 'delivered', deliveredAt});
const layout = (orders, unsent = []) =>
  daySections(orders, new Set(unsent), '2027-01-07', 'Asia/Ho_Chi_Minh').map(row => row.id);

test("overdue orders come first, and one customer's orders stay together", () => {
  const orders = [
    order('1', 'Lotus', '2027-01-07'),
    order('2', 'Harbour', '2027-01-07'),
    order('3', 'Lotus', '2027-01-07'),
    order('4', 'Zen', '2027-01-07'),
    order('5', 'Zen', '2027-01-05'),
    order('6', 'Anh', '2027-01-09'),
    order('7', 'Zen', '2027-01-08'),
  ];
  expect(layout(orders)).toEqual(['overdue', '4', '5', 'today', '2', '1', '3', 'upcoming', '7', '6']);
});

test("a delivered order shows for the business's day, and for as long as it is unsent", () => {
  const orders = [
    order('early', 'Lotus', '2027-01-07', delivered('2027-01-06T23:30:00Z')),
    order('sent', 'Lotus', '2027-01-06', delivered('2027-01-06T09:00:00Z')),
    order('unsent', 'Lotus', '2027-01-06', delivered('2027-01-06T10:00:00Z')),
  ];
  expect(layout(orders, ['unsent'])).toEqual(['done', 'early', 'unsent']);
});
