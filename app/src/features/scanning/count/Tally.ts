import {isWithinTolerance, max, min} from '@wdm/domain';

export interface TallyLine {
  id: string;
  productId: string;
  sku: string;
  name: string;
  unit: string;
  shelf: string;
  wholeUnits: boolean;
  /** Null where the counter is not told what to find. */
  expected: bigint | null;
  tolerance: bigint;
}

/** Counts by line id. Null takes a line back to "not counted". */
export type CountChanges = readonly (readonly [lineId: string, qty: bigint | null])[];

/** A scan adds to what was found before. A typed count is a fresh look at all of it. */
export type SaveCounts = (changes: CountChanges, how: 'scanned' | 'typed') => void;

export interface Addition {
  /** The last line that took some of the quantity. */
  line: TallyLine;
  /** How far that line is now above what was expected, unless that is within its tolerance. */
  excess: bigint;
  parts: ReadonlyMap<string, bigint>;
}

export function together(first: Addition, second: Addition): Addition {
  const parts = new Map(first.parts);
  for (const [lineId, qty] of second.parts) parts.set(lineId, qty + (parts.get(lineId) ?? 0n));
  return {...second, parts};
}

export const isAsExpected = ({expected, tolerance}: TallyLine, counted: bigint | null): boolean =>
  expected === null ? counted !== null : isWithinTolerance(counted ?? 0n, expected, tolerance);

/**
 * The count of an order or a stocktake. It is changed in place and keeps its own totals,
 * so a scan costs the same however many lines there are.
 */
export class Tally<Line extends TallyLine = TallyLine> {
  /** How many lines have the expected count. */
  matching = 0;
  /** The line that was scanned or chosen last. */
  current: Line | null = null;

  private readonly byId = new Map<string, Line>();
  private readonly byProduct = new Map<string, Line[]>();
  private readonly counts = new Map<string, bigint>();
  private readonly listeners = new Set<() => void>();

  constructor(
    readonly lines: readonly Line[],
    saved: CountChanges,
    private readonly save: SaveCounts,
  ) {
    for (const line of lines) {
      this.matching += Number(isAsExpected(line, null));
      this.byId.set(line.id, line);
      this.byProduct.set(line.productId, [...this.linesOf(line.productId), line]);
    }
    this.restore(saved);
  }

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  get isStarted(): boolean {
    return this.counts.size > 0;
  }

  linesOf(productId: string): readonly Line[] {
    return this.byProduct.get(productId) ?? [];
  }

  countOf(lineId: string): bigint | null {
    return this.counts.get(lineId) ?? null;
  }

  choose(line: Line | null): void {
    this.current = line;
    this.announce();
  }

  set(changes: CountChanges, how: Parameters<SaveCounts>[1] = 'typed'): void {
    this.save(changes, how);
    this.restore(changes);
  }

  /** Null when the product is not being counted. A product on several lines fills them in turn. */
  add(productId: string, qty: bigint, inPlaceOf?: Addition): Addition | null {
    const lines = this.linesOf(productId);
    let [line] = lines;
    if (!line) return null;
    const parts = new Map<string, bigint>();
    const changes = new Map(inPlaceOf && this.without(inPlaceOf));
    let left = qty;
    for (const each of lines) {
      const before = (changes.has(each.id) ? changes.get(each.id) : this.countOf(each.id)) ?? 0n;
      const part = each === lines.at(-1) ? left : min(left, max(0n, (each.expected ?? 0n) - before));
      if (part === 0n && qty > 0n) continue;
      parts.set(each.id, part);
      changes.set(each.id, before + part);
      left -= part;
      line = each;
    }
    this.current = line;
    this.set([...changes], 'scanned');
    const counted = this.countOf(line.id) ?? 0n;
    return {line, parts, excess: isAsExpected(line, counted) ? 0n : max(0n, counted - (line.expected ?? 0n))};
  }

  /** Takes back only what the scan added, so a count that was typed since is kept. */
  takeBack(addition: Addition): void {
    this.set(this.without(addition), 'scanned');
  }

  /** Takes counts that are saved already. */
  restore(changes: CountChanges): void {
    for (const [lineId, qty] of changes) {
      const line = this.byId.get(lineId);
      if (!line) continue;
      this.matching += Number(isAsExpected(line, qty)) - Number(isAsExpected(line, this.countOf(lineId)));
      if (qty === null) this.counts.delete(lineId);
      else this.counts.set(lineId, qty);
    }
    this.announce();
  }

  private without({parts}: Addition): CountChanges {
    return [...parts].map(([id, part]) => {
      const left = (this.countOf(id) ?? 0n) - part;
      return [id, left > 0n ? left : null];
    });
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }
}
