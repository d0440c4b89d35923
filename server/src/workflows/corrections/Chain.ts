import {DomainError, max, min, netOf, sum, weigh} from '@wdm/domain';
import type {OutstandingRow} from '../../modules/delivery';
import {addUpChain, type ChainTotals, countedOf, goodsOf, type OrderLineRow} from '../../modules/orders';

export const shortOf = (line: OrderLineRow): bigint =>
  max(0n, line.qtyOrdered - (line.qtyDelivered ?? line.qtyOrdered));

/** What a line has become short of, that no remainder holds yet. */
export interface NewRest {
  line: OrderLineRow;
  qty: bigint;
  wanted: boolean;
}

/**
 * One first line with its follow-ups, returns and remainders, worked out again in memory.
 * The rows that it is given are changed in place, for the caller to store.
 */
export class Chain {
  readonly newRests: NewRest[] = [];
  readonly #deliveries: OrderLineRow[];

  constructor(
    readonly lines: readonly OrderLineRow[],
    readonly outstanding: readonly OutstandingRow[],
    private readonly tolerance: bigint,
  ) {
    this.#deliveries = lines.filter(line => line.orderType !== 'return').sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  get totals(): ChainTotals {
    return addUpChain(this.lines);
  }

  remaindersOf(line: OrderLineRow): OutstandingRow[] {
    return this.outstanding.filter(row => row.orderLineId === line.id && row.qty > 0n);
  }

  /** The follow-up line that carries a line's rest, with its remainder. */
  #onward(line: OrderLineRow) {
    const row = this.remaindersOf(line).find(each => each.outcome !== 'closed');
    const next = row && this.lines.find(each => each.id === row.followUpLineId);
    return row && next && {row, next};
  }

  /** The follow-up line further on that is still to be delivered. */
  openAfter(line: OrderLineRow): OrderLineRow | undefined {
    const onward = this.#onward(line);
    return onward && (onward.row.outcome === null ? onward.next : this.openAfter(onward.next));
  }

  #calledOff(line: OrderLineRow): OutstandingRow[] {
    return this.remaindersOf(line).filter(row => row.outcome === 'closed');
  }

  #undeliveredOnward(line: OrderLineRow): bigint {
    const onward = this.#onward(line);
    if (!onward || onward.row.outcome === null) return onward?.row.qty ?? 0n;
    return this.#undeliveredOnward(onward.next) + sum(this.#calledOff(onward.next).map(row => row.qty));
  }

  /** Changes a line's figures, and passes the change in what it is short of down the chain. */
  restate(line: OrderLineRow, change: () => void, wanted = true): void {
    const wasShort = shortOf(line);
    change();
    const counted = countedOf(line);
    if (counted !== null) Object.assign(line, weigh(line, counted, this.tolerance));
    if (line.orderType === 'sales' && (line.qtyDelivered ?? 0n) > line.qtyOrdered)
      throw new DomainError('over_delivery');
    const more = shortOf(line) - wasShort;
    if (more > 0n) this.#growRest(line, more, wanted);
    if (more < 0n) this.#shrinkRest(line, -more);
  }

  #shiftOnward(line: OrderLineRow, by: bigint): boolean {
    const onward = this.#onward(line);
    if (!onward) return false;
    const {row, next} = onward;
    row.qty += by;
    this.restate(next, () => Object.assign(next, {qtyOrdered: row.qty, qtyRequested: null}));
    if (row.outcome !== null) row.outcome = shortOf(next) > 0n ? 'carried' : 'delivered';
    return true;
  }

  #growRest(line: OrderLineRow, qty: bigint, wanted: boolean): void {
    const atTheDoor = this.#calledOff(line).find(row => row.followUpLineId === null);
    if (!wanted && atTheDoor) atTheDoor.qty += qty;
    else if (!wanted || !this.#shiftOnward(line, qty)) this.newRests.push({line, qty, wanted});
  }

  #shrinkRest(line: OrderLineRow, qty: bigint): void {
    let left = qty - min(qty, this.#undeliveredOnward(line));
    if (left < qty) this.#shiftOnward(line, left - qty);
    for (const row of this.#calledOff(line)) {
      const part = min(left, row.qty);
      row.qty -= part;
      left -= part;
      // A late signature can still bring its follow-up line back.
      const next = this.lines.find(each => each.id === row.followUpLineId && each.qtyDelivered === null);
      if (next) Object.assign(next, {qtyOrdered: row.qty, qtyRequested: null});
    }
    if (left > 0n && line.orderType === 'sales') throw new DomainError('over_delivery');
  }

  /** What was called off at the door is to follow after all. */
  wantAgain(line: OrderLineRow): void {
    const row = this.#calledOff(line).find(each => each.followUpLineId === null);
    if (!row) return;
    const {qty} = row;
    row.qty = 0n;
    const fresh = this.newRests.find(rest => rest.line === line);
    if (fresh) fresh.qty += qty;
    else this.#growRest(line, qty, true);
  }

  /** Works out every amount again, so that the parts still add up to the whole. */
  reprice(currency: string): void {
    let delivered = 0n;
    for (const line of this.#deliveries) {
      line.qtyBefore = delivered;
      const worth = (qty: bigint) => netOf({qty, unitPrice: line.unitPrice, qtyBefore: line.qtyBefore}, currency);
      line.amount = worth(line.qtyOrdered);
      if (line.qtyDelivered !== null) line.deliveredAmount = worth(line.qtyDelivered);
      delivered += line.qtyDelivered ?? 0n;
      for (const row of this.remaindersOf(line))
        row.amount = netOf({qty: row.qty, unitPrice: goodsOf(line).unitPrice, qtyBefore: delivered}, currency);
    }
  }

  repriceReturns(unitPrice: bigint, currency: string): void {
    const returns = this.outstanding.filter(row => row.kind === 'returned');
    const worth = (row: OutstandingRow, earlier: OutstandingRow[]) =>
      netOf({qty: row.qty, unitPrice, qtyBefore: sum(earlier.map(each => each.qty))}, currency);
    const credited = returns
      .filter(row => row.outcome !== null && row.outcome !== 'reject')
      .sort((a, b) => String(a.resolvedAt).localeCompare(String(b.resolvedAt)));
    for (const [index, row] of returns.entries()) {
      const stoodThen = (other: OutstandingRow) =>
        other.outcome !== 'reject' || String(other.resolvedAt) > row.createdAt;
      row.amount = worth(row, returns.slice(0, index).filter(stoodThen));
      const line = this.lines.find(each => each.id === row.orderLineId);
      if (!line || row.outcome === 'reject') continue;
      line.amount = row.outcome === null ? row.amount : worth(row, credited.slice(0, credited.indexOf(row)));
    }
  }
}
