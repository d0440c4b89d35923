import {max, min, sum} from './decimal';
import {ONE_UNIT} from './wholeUnits';

/** An unchecked sales line that wants a product. Lists of these are in line order: whoever is served first comes first. */
export interface Claim {
  qty: bigint;
  /** The part of `qty` that its own chain still has on a van. No other line can have it. */
  onVan: bigint;
  /** The share that a manager chose. */
  fixed: bigint | null;
}

/** How much of a share must come off the shelf. */
export const fromShelf = ({onVan}: Claim, share: bigint): bigint => max(0n, share - onVan);

/** Fixed shares are served first, and give way from the last in line. The other lines take what is left, in turn. */
export function shareOut<Each extends Claim>(onShelf: bigint, claims: readonly Each[]): (Each & {share: bigint})[] {
  let left = max(0n, onShelf);
  function serve(claim: Claim, wanted: bigint): bigint {
    const taken = min(left, fromShelf(claim, wanted));
    left -= taken;
    return min(wanted, claim.onVan) + taken;
  }
  const fixed = claims.map(claim => (claim.fixed === null ? null : serve(claim, min(claim.fixed, claim.qty))));
  return claims.map((claim, index) => Object.assign({}, claim, {share: fixed[index] ?? serve(claim, claim.qty)}));
}

/** Shares in proportion to what each line needs. What rounding leaves goes to those who lost most by it. */
export function shareEvenly(onShelf: bigint, claims: readonly Claim[], wholeUnits: boolean): bigint[] {
  const step = wholeUnits ? ONE_UNIT : 1n;
  const needed = sum(claims.map(claim => fromShelf(claim, claim.qty)));
  const supply = max(0n, onShelf);
  if (needed <= supply) return claims.map(claim => claim.qty);

  const parts = claims.map(claim => {
    const weight = supply * fromShelf(claim, claim.qty);
    return {claim, taken: (weight / (needed * step)) * step, lost: weight % (needed * step)};
  });
  let left = supply - sum(parts.map(part => part.taken));
  for (const part of [...parts].sort((a, b) => Number(b.lost - a.lost))) {
    const more = min(step, fromShelf(part.claim, part.claim.qty) - part.taken);
    if (more > left) continue;
    part.taken += more;
    left -= more;
  }
  return parts.map(({claim, taken}) => claim.onVan + taken);
}
