import fc from 'fast-check';
import {Tally} from './Tally';

const LINES = [
  {id: 'paid', productId: 'milk', expected: 10_000n, tolerance: 0n},
  {id: 'offer', productId: 'milk', expected: 5000n, tolerance: 0n},
  {id: 'limes', productId: 'limes', expected: 300n, tolerance: 10_000n},
];

const countsOf = tally => LINES.map(({id}) => tally.countOf(id));

test('a product on two lines fills the first, and only the last takes an excess', () => {
  const tally = new Tally(LINES, [], jest.fn());
  expect(tally.add('milk', 12_000n)).toMatchObject({line: {id: 'offer'}, excess: 0n});
  const secondCase = tally.add('milk', 12_000n)!;
  expect([secondCase.excess, countsOf(tally)]).toEqual([9_000n, [10_000n, 14_000n, null]]);
  tally.takeBack(secondCase);
  expect(countsOf(tally)).toEqual([10_000n, 2_000n, null]);
});

test('goods that are not on the order change nothing', () => {
  const save = jest.fn();
  expect(new Tally(LINES, [], save).add('salt', 1000n)).toBeNull();
  expect(save).not.toHaveBeenCalled();
});

test('a scan that is multiplied counts as if it had been that large, down to none', () => {
  const tally = new Tally(LINES, [['paid', 4000n]], jest.fn());
  const twenty = tally.add('milk', 20_000n, tally.add('milk', 1000n));
  expect(countsOf(tally)).toEqual([10_000n, 14_000n, null]);
  tally.add('milk', 0n, twenty);
  expect(countsOf(tally)).toEqual([4000n, 0n, null]);
});

test('a weight within its tolerance matches, and is no excess', () => {
  const tally = new Tally(LINES, [], jest.fn());
  expect([tally.add('limes', 330n).excess, tally.matching]).toEqual([0n, 1]);
  expect([tally.add('limes', 1n).excess, tally.matching]).toEqual([31n, 0]);
});

test('after any scans and undos, the saved count restores the same tally and nothing scanned is lost', () => {
  const scans = fc.array(
    fc.tuple(fc.constantFrom('milk', 'limes'), fc.constantFrom(100n, 200n, 1000n, 5000n), fc.boolean()),
  );
  fc.assert(
    fc.property(scans, steps => {
      const saved = [];
      const tally = new Tally(LINES, [], changes => saved.push(...changes));
      let total = 0n;
      for (const [productId, qty, undo] of steps) {
        const added = tally.add(productId, qty)!;
        if (undo) tally.takeBack(added);
        else total += qty;
      }
      const restored = new Tally(LINES, [...new Map(saved)], jest.fn());
      expect([restored.matching, countsOf(restored)]).toEqual([tally.matching, countsOf(tally)]);
      expect(countsOf(tally).reduce((all, qty) => all + (qty ?? 0n), 0n)).toBe(total);
    }),
    {seed: 9},
  );
});
