import {max, min, parseQty} from '@wdm/domain';

export interface TallyLine {
  id: string;
  productId: string;
  qtyOrdered: string;
}

/** Counts by line id. Null takes a line back to "not counted". */
export type CountChanges = readonly (readonly [lineId: string, qty: bigint | null])[];

export interface Addition {
  /** The last line that took some of the quantity. */
  lineId: string;
  /** How far that line is now above what was expected. */
  excess: bigint;
  parts: readonly (readonly [lineId: string, qty: bigint])[];
}

/**
 * The count of one order. It is changed in place and keeps its own totals,
 * so a scan costs the same however many lines there are.
 */
export class Tally {
  /** How many lines have the expected count. */
  matching = 0;
  /** The line that was scanned last. */
  currentLineId: string | null = null;

  private readonly expected = new Map<string, bigint>();
  private readonly lineIdsByProduct = new Map<string, string[]>();
  private readonly counts = new Map<string, bigint>();
  private readonly listeners = new Set<() => void>();

  constructor(
    lines: readonly TallyLine[],
    saved: CountChanges,
    private readonly save: (changes: CountChanges) => void,
  ) {
    for (const {id, productId, qtyOrdered} of lines) {
      this.expected.set(id, parseQty(qtyOrdered));
      this.lineIdsByProduct.set(productId, [...(this.lineIdsByProduct.get(productId) ?? []), id]);
    }
    this.write(saved);
  }

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  get isStarted(): boolean {
    return this.counts.size > 0;
  }

  /** Whether some line's field holds text that is not a quantity. */
  countOf(lineId: string): bigint | null {
    return this.counts.get(lineId) ?? null;
  }

  set(changes: CountChanges): void {
    this.write(changes);
    this.save(changes);
    this.announce();
  }

  /** Null when the product is not on the order. A product on several lines fills them in turn. */
  add(productId: string, qty: bigint): Addition | null {
    const lineIds = this.lineIdsByProduct.get(productId) ?? [];
    const parts: [string, bigint][] = [];
    let left = qty;
    for (const id of lineIds) {
      const part = id === lineIds.at(-1) ? left : min(left, max(0n, this.missing(id)));
      if (part > 0n) parts.push([id, part]);
      left -= part;
    }
    const lineId = parts.at(-1)?.[0];
    if (lineId === undefined) return null;
    this.currentLineId = lineId;
    this.set(parts.map(([id, part]) => [id, (this.countOf(id) ?? 0n) + part]));
    return {lineId, excess: max(0n, -this.missing(lineId)), parts};
  }

  /** Takes back only what the scan added, so a count that was typed since is kept. */
  takeBack({parts}: Addition): void {
    this.set(
      parts.map(([id, part]) => {
        const left = (this.countOf(id) ?? 0n) - part;
        return [id, left > 0n ? left : null];
      }),
    );
  }

  /** Sets every line, and returns the changes that undo it. */
  setAll(to: 'expected' | 'notCounted'): CountChanges {
    const before = [...this.expected.keys()].map(id => [id, this.countOf(id)] as const);
    this.currentLineId = null;
    this.set([...this.expected].map(([id, qty]) => [id, to === 'expected' ? qty : null]));
    return before;
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }

  private missing(lineId: string): bigint {
    return (this.expected.get(lineId) ?? 0n) - (this.countOf(lineId) ?? 0n);
  }

  private write(changes: CountChanges): void {
    for (const [lineId, qty] of changes) {
      const expected = this.expected.get(lineId);
      if (expected === undefined) continue;
      this.matching += Number(qty === expected) - Number(this.countOf(lineId) === expected);
      if (qty === null) this.counts.delete(lineId);
      else this.counts.set(lineId, qty);
    }
  }
}
