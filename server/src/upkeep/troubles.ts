import {TROUBLE_KINDS, type Trouble} from '@wdm/domain';
import type {Runtime} from '../context';

/** The most urgent first. */
export async function listTroubles({store, troubles}: Runtime): Promise<Trouble[]> {
  const results = await store.db.selectFrom('upkeep_results').selectAll().execute();
  const recorded = results.flatMap(({job, failingSince, problem}) =>
    failingSince ? [{kind: job, since: failingSince, detail: problem ?? ''}] : [],
  );
  return [...troubles.list(), ...recorded].sort(
    (a, b) => TROUBLE_KINDS.indexOf(a.kind) - TROUBLE_KINDS.indexOf(b.kind),
  );
}
