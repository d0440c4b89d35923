import type {Outstanding} from '@wdm/domain';
import {useSelection, type TableSelection} from '../../components/table';

/** "Select all" takes the rows that have been loaded, so that nothing is closed unseen. */
export function useRemainderSelection(rows: readonly Outstanding[] | undefined): TableSelection<Outstanding> {
  const selection = useSelection(rows);
  return {
    ...selection,
    nameOf: row => `${row.name}, ${row.partyName}`,
    canTick: () => true,
    all: Boolean(rows?.length && rows.every(selection.has)),
    setAll: ticked => selection.set(rows ?? [], ticked),
  };
}
