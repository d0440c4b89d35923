// Both databases cap the values bound to one statement; SQLite's cap is 32,766.
const BATCH_ROWS = 500;

/** Runs `work` on slices small enough for one statement, and not at all when there are no rows. */
export async function inBatches<Row>(rows: readonly Row[], work: (batch: Row[]) => Promise<unknown>): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_ROWS) await work(rows.slice(start, start + BATCH_ROWS));
}
