import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatQty, fromShelf, max, min, ONE_UNIT, parseQty, shareEvenly, shareOut, sum} from '../src';

const SEEDED = {seed: 16, numRuns: 500};

const shortage = (step: bigint) => {
  const amount = (least: bigint, most: bigint) => fc.bigInt(least, most).map(count => count * step);
  const claim = fc
    .record({
      qty: amount(1n, 40n),
      onVan: fc.oneof(fc.constant(0n), amount(0n, 40n)),
      fixed: fc.option(amount(0n, 50n), {freq: 2}),
    })
    .map(each => ({...each, onVan: min(each.onVan, each.qty)}));
  return fc.record({step: fc.constant(step), onShelf: amount(-10n, 150n), claims: fc.array(claim, {maxLength: 12})});
};
const shortages = fc.oneof(shortage(1n), shortage(ONE_UNIT));

test('shares never exceed a line or the supply, and leave none idle unless they were fixed so', () => {
  const holds = fc.property(shortages, ({onShelf, claims}) => {
    const lines = shareOut(onShelf, claims);
    const wanted = line => min(line.qty, line.fixed ?? line.qty);
    const idle = max(0n, onShelf) - sum(lines.map(line => fromShelf(line, line.share)));
    expect(lines.filter(line => line.share < min(line.onVan, wanted(line)) || line.share > wanted(line))).toEqual([]);
    expect(idle).toBeGreaterThanOrEqual(0n);

    const inTurn = [...lines.filter(line => line.fixed !== null), ...lines.filter(line => line.fixed === null)];
    const firstUnserved = inTurn.findIndex(line => line.share < wanted(line));
    if (firstUnserved < 0) return;
    expect(idle).toBe(0n);
    expect(inTurn.slice(firstUnserved + 1).filter(line => fromShelf(line, line.share) > 0n)).toEqual([]);
  });
  fc.assert(holds, SEEDED);
});

test('even shares use all the supply, in whole units where those apply, each within a step of its proportion', () => {
  const holds = fc.property(shortages, ({step, onShelf, claims}) => {
    const shares = shareEvenly(onShelf, claims, step === ONE_UNIT);
    const needed = sum(claims.map(claim => claim.qty - claim.onVan));
    const given = min(needed, max(0n, onShelf));
    expect(sum(claims.map((claim, i) => fromShelf(claim, shares[i])))).toBe(given);
    claims.forEach(({qty, onVan}, i) => {
      expect([shares[i] % step, shares[i] >= onVan, shares[i] <= qty]).toEqual([0n, true, true]);
      const offBy = Number((shares[i] - onVan) * needed - given * (qty - onVan));
      if (needed > 0n) expect(Math.abs(offBy)).toBeLessThan(Number(step * needed));
    });
  });
  fc.assert(holds, SEEDED);
});

test.each([
  ['18', '2 6 12 12', true, '1 3 7 7'],
  ['2', '6 6 6', true, '1 1 0'],
  ['10', '5 5 5', false, '3.334 3.333 3.333'],
])('%s among %s, whole %s, is shared evenly as %s', (supply, ordered, wholeUnits, shares) => {
  const claims = ordered.split(' ').map(qty => ({qty: parseQty(qty), onVan: 0n, fixed: null}));
  expect(shareEvenly(parseQty(supply), claims, wholeUnits).map(formatQty).join(' ')).toBe(shares);
});
