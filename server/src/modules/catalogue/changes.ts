import {lockName, type Db} from '../../db';

/** The catalogue changes seldom, so one lock keeps its codes unique and its tree whole. */
export const lockCatalogue = (db: Db) => lockName(db, 'catalogue');

export function archivedAtAfter(record: {archivedAt: string | null}, archived: boolean | undefined, now: Date) {
  if (archived === undefined) return record.archivedAt;
  return archived ? (record.archivedAt ?? now.toISOString()) : null;
}
