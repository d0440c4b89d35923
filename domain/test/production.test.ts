import {expect, test} from 'vitest';
import {formatQty, parseQty} from '../src/decimal';
import {materialShortage, scaleMaterial} from '../src/production';
import {isCountedWhole} from '../src/wholeUnits';

const scaled = (qty: string, base: string, output: string, wholeUnits?: boolean) =>
  formatQty(scaleMaterial(parseQty(qty), parseQty(base), parseQty(output), wholeUnits));

test('materials scale with the output, and a pinch never rounds to nothing', () => {
  expect(scaled('12.5', '50', '80')).toBe('20');
  expect(scaled('1', '3', '2')).toBe('0.667');
  expect(scaled('0.001', '1000', '1')).toBe('0.001');
});

test('a material that comes only whole is proposed whole', () => {
  expect(scaled('48', '47', '10')).toBe('10.213');
  expect(scaled('48', '47', '10', true)).toBe('10');
  expect(scaled('1', '47', '10', true)).toBe('1');
});

test('every unit but a weight, a volume or a length is counted whole', () => {
  expect(['kg', 'Kgs.', 'L', 'lít', 'fl oz', 'm²', 'inches', 'cân', 'Tấn'].filter(isCountedWhole)).toEqual([]);
  expect(['bottle', 'can', 'thùng', '5 kg bag', 'each', 'glass'].every(isCountedWhole)).toBe(true);
});

test('a shortage is never more than the need, even where stock is oversold', () => {
  expect([12n, 4n, -5n].map(available => materialShortage(10n, available))).toEqual([0n, 6n, 10n]);
});
