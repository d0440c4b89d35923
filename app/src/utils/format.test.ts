import {createFormat} from './format';

const inDollars = createFormat('en', {currency: 'USD', timeZone: 'UTC'});
const inDong = createFormat('vi', {currency: 'VND', timeZone: 'Asia/Ho_Chi_Minh'});

afterEach(() => jest.useRealTimers());

test('money keeps every digit, however large or fine', () => {
  expect(inDollars.money('999999999999.9999')).toBe('$999,999,999,999.9999');
  expect(inDollars.money('15.5')).toBe('$15.50');
  expect(inDollars.money('-1250.00')).toBe('−$1,250.00');
  expect(inDong.money('1250000')).toBe('1.250.000\u00a0₫');
  expect(inDong.qty('-1234.5', 'kg')).toBe('-1.234,5\u00a0kg');
});

test('an average cost keeps its fraction only where that matters', () => {
  expect(inDong.unitCost('902166.553')).toBe('902.167\u00a0₫');
  expect(inDollars.unitCost('0.0425')).toBe('$0.0425');
});

test('an English pack word takes its plural, and any other unit stays as typed', () => {
  const quantities = [
    ['1', 'box'],
    ['2', 'box'],
    ['0.5', 'bag'],
    ['2', 'bags'],
    ['2', 'kg'],
    ['2', 'bao'],
  ];
  expect(quantities.map(([qty, unit]) => inDollars.qty(qty, unit).split('\u00a0')[1]).join()).toBe(
    'box,boxes,bags,bags,kg,bao',
  );
  expect(inDong.qty('2', 'can')).toBe('2\u00a0can');
});

test("today is the business's day, not the phone's", () => {
  jest.useFakeTimers({now: new Date('2027-01-05T23:30:00Z')});
  expect(inDollars.due('2027-01-06')).toBe('Due tomorrow');
  expect(inDollars.due('2027-01-03')).toBe('2 days late');
  expect(inDong.day('2027-01-26')).toMatch(/3, 26\/01$/);
  expect(inDong.today()).toBe('2027-01-06');
  expect(inDong.time('2027-01-05T23:30:00Z')).toBe('06:30');
});
