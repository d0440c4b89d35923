import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatQty, isDoubtfulFigure, LOCALES, parseQty, readTypedNumber, toTypedNumber} from '../src';

const number = value => ({kind: 'number', value});

test.each(LOCALES)('a comma and a point are both decimal marks in %s', locale => {
  expect(readTypedNumber('0,5', locale)).toEqual(number('0.5'));
  expect(readTypedNumber('0.5', locale)).toEqual(number('0.5'));
  expect(readTypedNumber('15,5', locale)).toEqual(number('15.5'));
  expect(readTypedNumber('0,500', locale)).toEqual(number('0.5'));
  expect(readTypedNumber(' ,25 ', locale)).toEqual(number('0.25'));
  expect(readTypedNumber('-007.', locale)).toEqual(number('-7'));
});

test('grouping is read by the language', () => {
  expect(readTypedNumber('1,234,567.5', 'en')).toEqual(number('1234567.5'));
  expect(readTypedNumber('1.234.567,5', 'vi')).toEqual(number('1234567.5'));
  expect(readTypedNumber('12 500', 'vi')).toEqual(number('12500'));
  expect(readTypedNumber('1.500', 'en')).toEqual(number('1.5'));
  expect(readTypedNumber('1,500', 'vi')).toEqual(number('1.5'));
});

const both = {kind: 'ambiguous', asGrouped: '1500', asDecimal: '1.5'};

test.each([
  ['185.000', 'en', 'whole', number('185000')],
  ['175,000', 'vi', 'whole', number('175000')],
  ['150.000', 'vi', 'whole', number('150000')],
  ['0.250', 'en', 'whole', number('0.25')],
  ['1,500', 'en', 'amount', number('1500')],
  ['1.500', 'vi', 'amount', number('1500')],
  ['1.500', 'en', 'amount', both],
  ['1,500', 'vi', 'amount', both],
  ['1.50', 'en', 'amount', number('1.5')],
  ['1,500', 'en', 'fraction', both],
  ['1.500', 'vi', 'fraction', both],
  ['1.850.000', 'en', 'fraction', number('1850000')],
  ['1.234,5', 'en', 'amount', number('1234.5')],
])('%s typed in %s, in a field of kind %s', (text, locale, kind, reading) => {
  expect(readTypedNumber(text, locale, kind)).toEqual(reading);
});

test('extra decimals are kept for the field to refuse, never rounded', () => {
  expect(readTypedNumber('0,0005', 'en')).toEqual(number('0.0005'));
});

test.each(['abc', '.', '-', '1e3', '1,23,4', '1.2.3', '1 2', '--1', '1,234,5', '2.5kg'])('%s is not a number', text => {
  expect(readTypedNumber(text, 'en')).toEqual({kind: 'invalid'});
});

test('a value put into a field reads back unchanged', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.bigInt(-(10n ** 12n), 10n ** 12n), fc.bigInt(-(10n ** 6n), 10n ** 6n)),
      fc.constantFrom(...LOCALES),
      fc.constantFrom('whole', 'amount', 'fraction'),
      (qty, locale, kind) => {
        const value = formatQty(qty);
        expect(readTypedNumber(toTypedNumber(value, locale, kind), locale, kind)).toEqual(number(value));
      },
    ),
    {seed: 14},
  );
});

test.each([
  ['1500', '1.5', true],
  ['251', '50', true],
  ['250', '50', false],
  ['11', '1', false],
  ['11.001', '1', true],
  ['8', '-40', false],
])('%s where %s was expected is doubtful: %s', (qty, expected, doubtful) => {
  expect(isDoubtfulFigure(parseQty(qty), parseQty(expected))).toBe(doubtful);
});
