export {lockCatalogue} from '../imports';

export function archivedAtAfter(record: {archivedAt: string | null}, archived: boolean | undefined, now: Date) {
  if (archived === undefined) return record.archivedAt;
  return archived ? (record.archivedAt ?? now.toISOString()) : null;
}
