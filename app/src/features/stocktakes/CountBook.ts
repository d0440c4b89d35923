import AsyncStorage from '@react-native-async-storage/async-storage';
import {formatQty, MAX_LINES, qtyField, type StocktakeCount} from '@wdm/domain';
import {z} from 'zod';
import {callApi} from '../../services/api';
import {storedFormat} from '../../services/storedFormat';
import {keysUnder} from '../scanning/count/savedCounts';
import type {CountChanges} from '../scanning/count/Tally';

const countSchema = z.object({qty: qtyField.nullable(), at: z.number(), isSent: z.boolean()});
const countFormat = storedFormat(countSchema);

/** `at` is on this phone's clock. Only another person's count has a name. */
export type KnownCount = z.infer<typeof countSchema> & {byName?: string};

/**
 * A stocktake's counts as one phone knows them. Its own are on the device before they are sent,
 * each under its own key, and other people's are fetched as they change.
 */
export class CountBook {
  private readonly counts = new Map<string, Map<string, KnownCount>>();
  private readonly waiting = new Map<string, KnownCount>();
  private readonly counted = new Set<string>();
  private revision = 0;

  private constructor(
    private readonly userId: string,
    private readonly stocktakeId: string,
  ) {}

  static async open(userId: string, stocktakeId: string): Promise<CountBook> {
    const book = new CountBook(userId, stocktakeId);
    for (const [key, text] of await AsyncStorage.multiGet(await keysUnder(book.prefix))) {
      const count = countFormat.read(text);
      if (count) book.note(key.slice(book.prefix.length), userId, count);
    }
    return book;
  }

  get countedCount(): number {
    return this.counted.size;
  }

  get unsentCount(): number {
    return this.waiting.size;
  }

  /** The count that was taken last, by anyone. */
  standing(productId: string): KnownCount | undefined {
    const counts = [...(this.counts.get(productId)?.values() ?? [])];
    return counts.filter(count => count.qty !== null).sort((a, b) => b.at - a.at)[0];
  }

  /** More that is found adds to an earlier count as of that count's time, so trade in between is still allowed for. */
  record(changes: CountChanges, isAddition: boolean): Promise<void> {
    for (const [productId, qty] of changes) {
      const before = this.standing(productId);
      const at = isAddition && before && !before.byName ? before.at : Math.max(Date.now(), (before?.at ?? 0) + 1);
      this.note(productId, this.userId, {qty: qty === null ? null : formatQty(qty), at, isSent: false});
    }
    return this.store(changes.map(([productId]) => productId));
  }

  /** Gives how many counts were refused. Those that came too late for this stocktake can go to another. */
  async send(stocktakeId = this.stocktakeId): Promise<number> {
    let refusals = 0;
    while (this.waiting.size > 0) {
      const batch = [...this.waiting].slice(0, MAX_LINES);
      const counts = batch.map(([productId, {qty, at}]) => ({
        productId,
        qtyCounted: qty,
        at: new Date(at).toISOString(),
      }));
      const body = {counts, sentAt: new Date().toISOString()};
      const refused = new Set((await callApi('saveStocktakeCounts', {params: {id: stocktakeId}, body})).refused);
      const unchanged = batch.filter(([productId, count]) => this.waiting.get(productId) === count);
      for (const [productId, {qty, at}] of unchanged) {
        this.note(productId, this.userId, {qty: refused.has(productId) ? null : qty, at, isSent: true});
      }
      await this.store(unchanged.map(([productId]) => productId));
      refusals += refused.size;
    }
    return refusals;
  }

  async fetchChanges(): Promise<{productIds: string[]; isPosted: boolean}> {
    const input = {params: {id: this.stocktakeId}, query: {after: this.revision}};
    const {counts, revision, postedAt, now} = await callApi('listStocktakeCounts', input);
    if (revision < this.revision) {
      this.revision = 0;
      return this.fetchChanges();
    }
    if (this.revision === 0) this.resendLost(counts);
    const clockAhead = Date.now() - Date.parse(now);
    for (const {productId, userId, userName, qtyCounted, at} of counts) {
      if (userId === this.userId && this.waiting.has(productId)) continue;
      const byName = userId === this.userId ? undefined : userName;
      this.note(productId, userId, {qty: qtyCounted, at: Date.parse(at) + clockAhead, isSent: true, byName});
    }
    this.revision = revision;
    return {productIds: counts.map(count => count.productId), isPosted: postedAt !== null};
  }

  async forget(): Promise<void> {
    this.waiting.clear();
    await AsyncStorage.multiRemove(await keysUnder(this.prefix));
  }

  /** A server that was restored from a backup lacks counts that it once took. */
  private resendLost(stored: readonly StocktakeCount[]): void {
    const kept = new Set(stored.filter(count => count.userId === this.userId).map(count => count.productId));
    for (const [productId, byUser] of this.counts) {
      const own = byUser.get(this.userId);
      if (own?.qty && !kept.has(productId)) this.note(productId, this.userId, {...own, isSent: false});
    }
  }

  private get prefix(): string {
    return `stocktake:${this.userId}:${this.stocktakeId}:`;
  }

  private note(productId: string, userId: string, count: KnownCount): void {
    this.counts.set(productId, new Map(this.counts.get(productId)).set(userId, count));
    if (this.standing(productId)) this.counted.add(productId);
    else this.counted.delete(productId);
    if (!count.isSent) this.waiting.set(productId, count);
    else if (userId === this.userId) this.waiting.delete(productId);
  }

  private async store(productIds: readonly string[]): Promise<void> {
    const entries = productIds.flatMap(productId => {
      const own = this.counts.get(productId)?.get(this.userId);
      return own ? [[this.prefix + productId, countFormat.write(own)] as const] : [];
    });
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  }
}
