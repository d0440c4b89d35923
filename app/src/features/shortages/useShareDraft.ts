import {formatQty, fromShelf, parseQty, shareEvenly, shareOut, sum, type Day, type Shortage} from '@wdm/domain';
import {useState} from 'react';

type Shares = ReadonlyMap<string, bigint>;

export const WAYS_TO_SHARE = ['evenly', 'inLine'] as const;
type Way = (typeof WAYS_TO_SHARE)[number];

const areSame = (a: Shares, b: Shares) => a.size === b.size && [...a].every(([lineId, qty]) => b.get(lineId) === qty);
const listed = (shares: Shares) => [...shares].map(([lineId, qty]) => ({lineId, qty: formatQty(qty)}));

/** The shares on screen. They follow the server's until the manager changes one. */
export function useShareDraft(shortage: Shortage, today: Day) {
  const [edit, setEdit] = useState<{shares: Shares; fixedBefore: Shares; way?: Way} | null>(null);
  const claims = shortage.lines.map(line => ({
    line,
    qty: parseQty(line.qty),
    onVan: parseQty(line.onVan),
    fixed: line.fixed === null ? null : parseQty(line.fixed),
    share: parseQty(line.share),
  }));
  type Claims = typeof claims;
  const sharesOf = (some: Claims) => new Map(some.map(claim => [claim.line.lineId, claim.share]));
  const onShelf = parseQty(shortage.supply) - sum(claims.map(claim => claim.onVan));
  const stored = new Map(claims.flatMap(({line, fixed}) => (fixed === null ? [] : [[line.lineId, fixed]])));

  // More may arrive before a later day, so its customers are not told yet that they go without.
  const lastDay = shortage.neededBy && shortage.neededBy > today ? shortage.neededBy : today;
  const toDecide = claims.filter(({line, share, fixed}) => line.dueDate <= lastDay || share > 0n || fixed !== null);
  const evenly = shareEvenly(onShelf, toDecide, shortage.wholeUnits);
  const ways = {
    evenly: sharesOf(toDecide.map((claim, index) => ({...claim, share: evenly[index] ?? 0n}))),
    inLine: sharesOf(
      shareOut(
        onShelf,
        toDecide.map(claim => ({...claim, fixed: null})),
      ),
    ),
  };

  // A line that was checked or cancelled meanwhile drops out.
  const waiting = sharesOf(claims);
  const shares = edit ? new Map([...edit.shares].filter(([lineId]) => waiting.has(lineId))) : sharesOf(toDecide);
  const rows = shareOut(
    onShelf,
    claims.map(claim => ({...claim, fixed: shares.get(claim.line.lineId) ?? null})),
  ).map(row => ({...row, id: row.line.lineId, share: row.fixed ?? row.share}));
  const fixedBefore = edit?.fixedBefore ?? stored;
  const over = sum(rows.map(row => fromShelf(row, row.share))) - onShelf;

  return {
    rows,
    shared: sum(rows.map(row => row.share)),
    over,
    isValid: over <= 0n && rows.every(row => row.share <= row.qty),
    isEdited: edit !== null,
    way: ([edit?.way ?? 'inLine', ...WAYS_TO_SHARE] as const).find(way => areSame(ways[way], shares)),
    body: {shares: listed(shares), fixedBefore: listed(fixedBefore)},
    choose: (way: Way) => setEdit({shares: ways[way], fixedBefore, way}),
    set: (lineId: string, qty: string) => setEdit({shares: new Map(shares).set(lineId, parseQty(qty)), fixedBefore}),
    reset: () => setEdit(null),
  };
}

export type ShareDraft = ReturnType<typeof useShareDraft>;
