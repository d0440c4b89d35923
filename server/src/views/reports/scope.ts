import type {Day, Locale, Page} from '@wdm/domain';
import type {Db, PageRequest} from '../../db';

/** What a report knows besides its query. All but `db` can be sent to another thread. */
export interface ReportContext {
  db: Db;
  today: Day;
  currency: string;
  locale: Locale;
}

/** A page of rows that were ranked as a whole. */
export function pageOfRanked<Row>(rows: Row[], {limit, cursor}: PageRequest): Page<Row> {
  const start = Math.max(0, Math.trunc(Number(cursor)) || 0);
  const end = start + limit;
  return {items: rows.slice(start, end), nextCursor: end < rows.length ? String(end) : null};
}

export const ratio = (part: bigint, whole: bigint): number | null =>
  whole === 0n ? null : Number(part) / Number(whole);
