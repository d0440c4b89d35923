import {setImmediate as nextTurn} from 'node:timers/promises';

// Both databases cap the values bound to one statement; SQLite's cap is 32,766.
const BATCH_ROWS = 500;

/**
 * Runs `work` on slices small enough for one statement, and not at all when there are no rows.
 * SQLite answers at once, so without a pause between two slices a long read would hold up every other request.
 */
export async function inBatches<Row>(rows: readonly Row[], work: (batch: Row[]) => Promise<unknown>): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    if (start > 0) await nextTurn();
    await work(rows.slice(start, start + BATCH_ROWS));
  }
}
