import {expect, test} from 'vitest';
import {formatQty, parseQty} from '../src/decimal';
import {materialShortage, scaleMaterial} from '../src/production';

const scaled = (qty: string, base: string, output: string) =>
  formatQty(scaleMaterial(parseQty(qty), parseQty(base), parseQty(output)));

test('materials scale with the output, and a pinch never rounds to nothing', () => {
  expect(scaled('12.5', '50', '80')).toBe('20');
  expect(scaled('1', '3', '2')).toBe('0.667');
  expect(scaled('0.001', '1000', '1')).toBe('0.001');
});

test('a shortage is never more than the need, even where stock is oversold', () => {
  expect([12n, 4n, -5n].map(available => materialShortage(10n, available))).toEqual([0n, 6n, 10n]);
});
