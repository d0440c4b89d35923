// The model's costs, worked out afresh from all that happened. Units are as in the model.

/** A change of a product's stock on hand, or a credited return, which is one only if it is restocked. */
export interface StockEvent {
  productId: string;
  at: number;
  qty: number;
  /** Of a receipt. */
  price?: number;
  /** Of a delivery, and below 0 of a credited return. */
  sale?: {chain: object; cents: number};
  isLoss?: boolean;
}

type Lot = {qty: number; cost: number | undefined};

const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const centsOf = (qty: number, cost = 0) => Math.sign(qty) * Math.floor((Math.abs(qty) * cost + 50_000) / 100_000);

function meanCost(lots: Lot[]): number | undefined {
  if (lots.length === 0 || lots.some(lot => lot.cost === undefined)) return undefined;
  return Math.round(total(lots.map(({qty, cost = 0}) => qty * cost)) / total(lots.map(lot => lot.qty)));
}

/** Takes one product's events, in the order of their booking. */
export function costsOf(events: StockEvent[], opening: Lot) {
  const stock = {...opening};
  const sold: (Lot & {chain: object; at: number})[] = [];
  const costOfReturn = ({sale, at}: StockEvent) =>
    meanCost(sold.filter(lot => lot.chain === sale?.chain && lot.at <= at));
  const figures = {costOfSales: 0, margin: 0, losses: 0};

  function count({qty, sale, isLoss}: StockEvent, cost?: number) {
    if (cost === undefined) return;
    if (isLoss) figures.losses += centsOf(sale ? qty : -qty, cost);
    if (!sale) return;
    figures.costOfSales -= centsOf(qty, cost);
    figures.margin += sale.cents + centsOf(qty, cost);
  }

  const isReturn = ({sale, qty}: StockEvent) => sale !== undefined && qty > 0;
  for (const event of events.toSorted((a, b) => a.at - b.at)) {
    const {qty, sale, at, isLoss} = event;
    if (isReturn(event) && isLoss) continue;
    if (!isReturn(event)) count(event, stock.cost);
    if (sale && qty < 0) sold.push({chain: sale.chain, at, qty: -qty, cost: stock.cost});
    const cost = isReturn(event) ? costOfReturn(event) : event.price;
    if (cost !== undefined) stock.cost = (stock.qty > 0 ? meanCost([stock, {qty, cost}]) : undefined) ?? cost;
    stock.qty += qty;
  }
  for (const event of events.filter(isReturn)) count(event, costOfReturn(event));
  return {...figures, average: stock.cost, stockValue: centsOf(Math.max(0, stock.qty), stock.cost)};
}
