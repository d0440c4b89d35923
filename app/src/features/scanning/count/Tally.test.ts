import fc from 'fast-check';
import {Tally} from './Tally';

const LINES = [
  {id: 'paid', productId: 'milk', qtyOrdered: '10'},
  {id: 'offer', productId: 'milk', qtyOrdered: '5'},
  {id: 'limes', productId: 'limes', qtyOrdered: '0.3'},
];

const countsOf = tally => LINES.map(({id}) => tally.countOf(id));

test('a product on two lines fills the first, and only the last takes an excess', () => {
  const tally = new Tally(LINES, [], jest.fn());
  expect(tally.add('milk', 12_000n)).toMatchObject({lineId: 'offer', excess: 0n});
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

test('setting all to expected can be undone', () => {
  const tally = new Tally(LINES, [['limes', 100n]], jest.fn());
  const before = tally.setAll('expected');
  expect(tally.matching).toBe(3);
  tally.set(before);
  expect([tally.matching, countsOf(tally)]).toEqual([0, [null, null, 100n]]);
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
