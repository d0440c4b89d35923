import type {AdjustmentCause, MovementKind} from './api/stock';
import {abs, AMOUNT_DIGITS, divideRounded, PRICE_DECIMALS, QTY_DECIMALS, sum} from './decimal';
import {groupBy} from './groupBy';
import {formatAmount, formatPrice} from './money';
import {netOf} from './pricing';

/** Null is a cost that is not known, which is never taken as 0. */
export type Cost = bigint | null;

export const formatCost = (cost: Cost, currency: string): string | null =>
  cost === null ? null : formatAmount(cost, currency);

export const formatUnitCost = (unitCost: Cost, currency: string): string | null =>
  unitCost === null ? null : formatPrice(unitCost, currency);

export interface CostedGoods {
  qty: bigint;
  unitCost: Cost;
}

export interface Valuation {
  /** The product's average cost just before. */
  costBefore: Cost;
  unitCost: Cost;
  /** Of the whole quantity and with its sign, in the currency's minor unit. */
  cost: Cost;
}

export interface MovementToCost extends CostedGoods {
  id: string;
  productId: string;
  kind: MovementKind;
  cause: AdjustmentCause | null;
  at: string;
  productionOrderId: string | null;
  orderLineId: string | null;
  /** Of its order line. */
  rootLineId: string | null;
  unitPrice: bigint | null;
}

export interface Holding {
  onHand: bigint;
  averageCost: Cost;
  /** When goods last came in at a cost of their own. */
  averagedAt: string | null;
}

const PRICE_LIMIT = BigInt(10 ** (AMOUNT_DIGITS + PRICE_DECIMALS));
const WORTH_LIMIT = PRICE_LIMIT * BigInt(10 ** QTY_DECIMALS);

export const bringsOwnCost = (kind: MovementKind): boolean =>
  kind === 'receipt' || kind === 'restock' || kind === 'production_output';

/** Past the limit of an amount it is unknown, since a mistyped cost must not refuse a signed delivery. */
export function costOf({qty, unitCost}: CostedGoods, currency: string, qtyBefore = 0n): Cost {
  if (unitCost === null || (abs(qty) + abs(qtyBefore)) * unitCost >= WORTH_LIMIT) return null;
  return netOf({qty, qtyBefore, unitPrice: unitCost}, currency);
}

/** What these goods cost together, for each unit of `qty`. */
export function costPerUnit(goods: readonly CostedGoods[], qty = sum(goods.map(each => each.qty))): Cost {
  const used = goods.filter(each => each.qty !== 0n);
  if (qty <= 0n || used.length === 0 || used.some(each => each.unitCost === null)) return null;
  const unitCost = divideRounded(sum(used.map(each => each.qty * (each.unitCost ?? 0n))), qty);
  return unitCost < PRICE_LIMIT ? unitCost : null;
}

function eventOf({id, at, productId, kind, cause, orderLineId, productionOrderId}: MovementToCost): string {
  return `${at} ${productionOrderId ?? `${kind} ${cause} ${orderLineId ?? (cause === 'count' ? productId : id)}`}`;
}

/**
 * Movements in the order in which they happened. Each group is one product's entry with its corrections, which count
 * as the entry that should have been made. A run's materials come just before its output.
 */
export function inCostOrder<Row extends MovementToCost>(movements: readonly Row[]): Row[][] {
  const inTime = [...movements].sort((a, b) => ((a.at === b.at ? a.id < b.id : a.at < b.at) ? -1 : 1));
  const isOutput = ([first]: Row[]) => Number(first?.kind === 'production_output');
  return [...groupBy(inTime, eventOf).values()].flatMap(event =>
    [...groupBy(event, row => row.productId).values()].sort((a, b) => isOutput(a) - isOutput(b)),
  );
}

/** Keeps the moving average of the products in `holdings`. A material that is not among them keeps its `unitCost`. */
export class CostBook {
  /** What has left stock, for each chain of order lines and each run. */
  private readonly takenOut = new Map<string | null, CostedGoods[]>();

  constructor(
    readonly holdings: ReadonlyMap<string, Holding>,
    private readonly currency: string,
  ) {}

  noteTakenOut(chainOrRunId: string, goods: CostedGoods): void {
    const earlier = this.takenOut.get(chainOrRunId);
    if (earlier) earlier.push(goods);
    else this.takenOut.set(chainOrRunId, [goods]);
  }

  private ownCostOf({kind, unitPrice, rootLineId, productionOrderId}: MovementToCost, qty: bigint): Cost {
    if (kind === 'receipt') return unitPrice;
    if (kind === 'restock') return costPerUnit(this.takenOut.get(rootLineId) ?? []);
    return costPerUnit(this.takenOut.get(productionOrderId) ?? [], qty);
  }

  /** Takes the next group of `inCostOrder`. */
  book<Row extends MovementToCost>(entry: readonly Row[]): [Row, Valuation][] {
    const first = entry[0] as Row;
    const qty = sum(entry.map(row => row.qty));
    const holding = this.holdings.get(first.productId);
    const costBefore = holding ? holding.averageCost : first.unitCost;
    const takenFor = first.kind === 'delivery' ? first.rootLineId : first.productionOrderId;
    const averages = bringsOwnCost(first.kind);
    if (takenFor && !averages) this.noteTakenOut(takenFor, {qty: -qty, unitCost: costBefore});
    if (!holding) return [];

    const unitCost = averages ? this.ownCostOf(first, qty) : costBefore;
    if (averages) holding.averagedAt = first.at;
    if (averages && unitCost !== null && qty > 0n) {
      const held = holding.onHand > 0n && costBefore !== null ? [{qty: holding.onHand, unitCost: costBefore}] : [];
      holding.averageCost = costPerUnit([...held, {qty, unitCost}]);
    }
    holding.onHand += qty;

    let qtyBefore = 0n;
    return entry.map(row => {
      const cost = costOf({qty: row.qty, unitCost}, this.currency, qtyBefore);
      qtyBefore += row.qty;
      return [row, {costBefore, unitCost, cost}];
    });
  }
}
