import type {Finding} from './SheetError';

const SHOWN = 50;

/** Counts all that it is given, and keeps as many as a person would read. */
export class FirstFew<Item> {
  count = 0;
  readonly first: Item[] = [];

  add(item: Item): void {
    if (++this.count <= SHOWN) this.first.push(item);
  }

  map<Shown>(show: (item: Item) => Shown) {
    return {count: this.count, first: this.first.map(show)};
  }
}

export class Findings {
  /** Any of these stops the whole file. */
  readonly problems = new FirstFew<Finding>();
  readonly warnings = new FirstFew<Finding>();
  readonly notes = new FirstFew<Finding>();
}
