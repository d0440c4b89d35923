import {addDays, type Cost, dayIn} from '@wdm/domain';
import {sql} from 'kysely';
import type {AnyContext} from '../../context';
import {inBatches, insertRows, newId} from '../../db';
import {costBefore} from './costs';
import {moveStock} from './ledger';
import {holdStock} from './levels';

export interface Moment {
  productId: string;
  at: string;
}

export interface ShelfThen {
  /** What the shelf should have held, by all that the books know now. */
  expected: bigint;
  countedSince: boolean;
  unitCost: Cost;
}

/** For each product, its shelf at one moment. It works back from now, so only what has happened since is read. */
export async function shelvesAt(
  {db, settings}: Pick<AnyContext, 'db' | 'settings'>,
  moments: readonly Moment[],
): Promise<Map<string, ShelfThen>> {
  const shelves = new Map<string, ShelfThen>();
  await inBatches(moments, async batch => {
    // The day before, since a movement's day is in the time zone that the business had then.
    const given = batch.map(
      ({productId, at}) => sql`(${productId}, ${at}, ${addDays(dayIn(new Date(at), settings.timeZone), -1)})`,
    );
    const since = sql`"productId" = moment.column1 and at > moment.column2`;
    const {rows} = await sql<{productId: string; expected: bigint; laterCounts: bigint; unitCost: Cost}>`
      select moment.column1 as "productId",
        coalesce((select "onHand" - loaded - "toComeBack" - damaged from stock_levels where "productId" = moment.column1), 0)
          - (select coalesce(sum(qty), 0) from stock_movements where ${since} and day >= moment.column3 and place = 'shelf')
          - (select coalesce(sum(case 'shelf' when "toPlace" then qty when "fromPlace" then -qty end), 0)
             from place_changes where ${since}) as expected,
        (select count(*) from stock_counts where ${since}) as "laterCounts",
        ${costBefore(sql`moment.column1`, sql`day >= moment.column3 and at > moment.column2`)} as "unitCost"
      from (values ${sql.join(given)}) as moment`.execute(db);
    for (const {productId, expected, laterCounts, unitCost} of rows)
      shelves.set(productId, {expected, countedSince: laterCounts > 0n, unitCost});
  });
  return shelves;
}

export interface Count extends Moment {
  qtyCounted: bigint;
  userId?: string | null;
  reason?: string | null;
}

async function heldShelvesAt(ctx: AnyContext, moments: readonly Moment[]): Promise<Map<string, ShelfThen>> {
  await holdStock(
    ctx.db,
    moments.map(moment => moment.productId),
  );
  return shelvesAt(ctx, moments);
}

/**
 * Books each count's difference at its own time, unless the product has been counted since. Gives the differences.
 * A caller that holds the stock and has read its shelves passes them as `known`.
 */
export async function recordCounts(
  ctx: AnyContext,
  counts: readonly Count[],
  known?: Map<string, Omit<ShelfThen, 'unitCost'>>,
): Promise<Map<string, bigint>> {
  const shelves = known ?? (await heldShelvesAt(ctx, counts));
  const booked = counts.flatMap(count => {
    const shelf = shelves.get(count.productId);
    return !shelf || shelf.countedSince ? [] : {...count, qty: count.qtyCounted - shelf.expected};
  });
  await moveStock(
    ctx,
    booked.map(({productId, qty, reason, at}) => ({productId, kind: 'adjustment', cause: 'count', qty, reason, at})),
  );
  await insertRows(
    ctx.db,
    'stock_counts',
    booked.map(({productId, qtyCounted, userId, at}) => ({
      id: newId(),
      productId,
      qtyCounted,
      userId: userId ?? ctx.user?.id ?? null,
      at,
    })),
  );
  return new Map(booked.map(({productId, qty}) => [productId, qty]));
}
