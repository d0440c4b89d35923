import {MAX_READ_AT_ONCE, type Notification} from '@wdm/domain';

const SHORTEST_RUN = 3;
const LONGEST_GAP_MS = 3 * 3600_000;

/** Notices in a row that tell of the same step, each for another order. */
export interface Run {
  id: string;
  newest: Notification;
  notices: Notification[];
}

function continues({notices}: Run, {status, at}: Notification): boolean {
  const newer = notices.at(-1);
  if (!status || newer?.status !== status) return false;
  return notices.length < MAX_READ_AT_ONCE && Date.parse(newer.at) - Date.parse(at) <= LONGEST_GAP_MS;
}

export const isUnfolded = (run: Run, unfoldedIds: ReadonlySet<string>): boolean =>
  run.notices.some(({id}) => unfoldedIds.has(id));

/** One row for each run, followed by its notices if it is unfolded. `notices` come newest first. */
export function foldRuns(notices: readonly Notification[], unfoldedIds: ReadonlySet<string>): (Run | Notification)[] {
  const runs: Run[] = [];
  for (const notice of notices) {
    const run = runs.at(-1);
    if (run && continues(run, notice)) run.notices.push(notice);
    else runs.push({id: `run ${notice.id}`, newest: notice, notices: [notice]});
  }
  return runs.flatMap(run =>
    run.notices.length < SHORTEST_RUN ? run.notices : [run, ...(isUnfolded(run, unfoldedIds) ? run.notices : [])],
  );
}
