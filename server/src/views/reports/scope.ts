import type {Day, Locale} from '@wdm/domain';
import type {Db} from '../../db';

/** What a report knows besides its query. All but `db` can be sent to another thread. */
export interface ReportContext {
  db: Db;
  today: Day;
  currency: string;
  locale: Locale;
}

export const ratio = (part: bigint, whole: bigint): number | null =>
  whole === 0n ? null : Number(part) / Number(whole);
