import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatQty, parsePercent, parseQty, weigh} from '../src';

const FIVE = {qtyOrdered: parseQty('5'), qtyRequested: null};

test.each([
  ['5.12', '5', '5.12'],
  ['4.94', '5', '4.94'],
  ['5.25', '5', '5.25'],
  ['4.75', '5', '4.75'],
  ['5.251', '5', '5'],
  ['4.749', '5', '5'],
  ['5.001', '0', '5'],
  ['0', '50', '5'],
])('%s weighed for 5, with a tolerance of %s percent, leaves %s ordered', (weight, tolerance, ordered) => {
  expect(formatQty(weigh(FIVE, parseQty(weight), parsePercent(tolerance)).qtyOrdered)).toBe(ordered);
});

test('recounts never creep away from the request: only the last one matters', () => {
  const weight = fc.bigInt({min: 4000n, max: 6000n});
  const tolerance = parsePercent('10');
  fc.assert(
    fc.property(fc.array(weight), weight, (earlier, last) => {
      const recounted = earlier.reduce((line, qty) => weigh(line, qty, tolerance), FIVE);
      expect(weigh(recounted, last, tolerance)).toEqual(weigh(FIVE, last, tolerance));
    }),
    {seed: 26},
  );
});
