import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatQty, LOCALES, readTypedNumber, toTypedNumber} from '../src';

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

test('a number with two readings is asked about, unless the field can hold only one of them', () => {
  const both = {kind: 'ambiguous', asGrouped: '1500', asDecimal: '1.5'};
  expect(readTypedNumber('1,500', 'en')).toEqual(both);
  expect(readTypedNumber('1.500', 'vi', 3)).toEqual(both);
  expect(readTypedNumber('150.000', 'vi', 0)).toEqual(number('150000'));
});

test('extra decimals are kept for the field to refuse, never rounded', () => {
  expect(readTypedNumber('0,0005', 'en', 3)).toEqual(number('0.0005'));
});

test.each(['abc', '.', '-', '1e3', '1,23,4', '1.2.3', '1 2', '--1', '1.234,5'])('%s is not a number', text => {
  expect(readTypedNumber(text, 'en')).toEqual({kind: 'invalid'});
});

test('a value put into a field reads back unchanged', () => {
  fc.assert(
    fc.property(fc.bigInt(-(10n ** 12n), 10n ** 12n), fc.constantFrom(...LOCALES), (qty, locale) => {
      expect(readTypedNumber(toTypedNumber(formatQty(qty), locale), locale)).toEqual(number(formatQty(qty)));
    }),
    {seed: 14},
  );
});
