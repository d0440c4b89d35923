import type {StockEvent} from './costs';

// Where each unit is, by the business rules alone. Quantities are whole thousandths, and times milliseconds.

export interface LoadedLine {
  chain: {productId: string};
  loaded: number;
}

/** Goods that were loaded for a line and not handed over. */
export interface Parcel {
  line: LoadedLine;
  qty: number;
  damaged: boolean;
  settled?: {outcome: 'shelved' | 'written_off' | 'lost'; at: number};
  loss?: StockEvent;
}

export class Goods {
  readonly events: StockEvent[] = [];
  private readonly shelves = new Map<string, number>();
  /** Each with the difference that it found. */
  private readonly counts: StockEvent[] = [];
  private readonly loads = new Set<LoadedLine>();
  private parcels: Parcel[] = [];

  /** A later count has already seen the change. */
  changeShelf(productId: string, qty: number, at = Infinity) {
    const count = this.counts.find(each => each.productId === productId && each.at > at);
    if (count) this.addDifference(count, -qty);
    else this.shelves.set(productId, (this.shelves.get(productId) ?? 0) + qty);
  }

  count(productId: string, qty: number, at: number) {
    const count = {productId, at, qty: 0, isLoss: true};
    this.counts.push(count);
    this.addDifference(count, qty - (this.shelves.get(productId) ?? 0));
    this.shelves.set(productId, qty);
  }

  private addDifference(count: StockEvent, qty: number) {
    count.qty += qty;
    if (qty !== 0 && !this.events.includes(count)) this.events.push(count);
  }

  load(line: LoadedLine, qty: number, at: number) {
    line.loaded += qty;
    this.loads.add(line);
    for (const parcel of this.toComeBack().filter(each => each.line.chain === line.chain && !each.damaged)) {
      const taken = Math.min(qty, parcel.qty);
      parcel.qty -= taken;
      qty -= taken;
    }
    this.changeShelf(line.chain.productId, -qty, at);
  }

  handOver(line: LoadedLine, qty: number, damaged: boolean, at: number) {
    if (qty > line.loaded) this.load(line, qty - line.loaded, at);
    line.loaded -= qty;
    this.sendBack(line, damaged);
  }

  sendBack(line: LoadedLine, damaged = false) {
    if (line.loaded > 0) this.parcels.push({line, qty: line.loaded, damaged});
    line.loaded = 0;
    this.loads.delete(line);
  }

  /** The line was delivered after all, so its goods never came back. */
  keepLoaded(line: LoadedLine) {
    for (const {qty, settled, loss} of this.parcels.filter(parcel => parcel.line === line)) {
      if (settled?.outcome === 'shelved') this.changeShelf(line.chain.productId, -qty, settled.at);
      if (loss) loss.qty = 0;
      line.loaded += qty;
    }
    this.parcels = this.parcels.filter(parcel => parcel.line !== line);
  }

  settle(parcel: Parcel, settled: NonNullable<Parcel['settled']>) {
    parcel.settled = settled;
    const {productId} = parcel.line.chain;
    if (settled.outcome === 'shelved') return this.changeShelf(productId, parcel.qty);
    parcel.loss = {productId, at: settled.at, qty: -parcel.qty, isLoss: true};
    this.events.push(parcel.loss);
  }

  toComeBack(): Parcel[] {
    return this.parcels.filter(parcel => parcel.qty > 0 && !parcel.settled);
  }

  placesOf(productId: string) {
    const isOurs = (line: LoadedLine) => line.chain.productId === productId;
    const loaded = [...this.loads].filter(isOurs).map(line => line.loaded);
    const back = this.toComeBack().flatMap(({line, qty}) => (isOurs(line) ? qty : []));
    return {
      onShelf: this.shelves.get(productId) ?? 0,
      offShelf: [...loaded, ...back].reduce((sum, qty) => sum + qty, 0),
    };
  }
}
