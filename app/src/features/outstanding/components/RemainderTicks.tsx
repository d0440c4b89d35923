import type {Outstanding} from '@wdm/domain';
import {PagedList, type EmptyStateProps, type ListSource} from '../../../components/common';
import {CheckField} from '../../../components/form';
import type {TableSelection} from '../../../components/table';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';

interface RemainderTicksProps {
  source: ListSource<Outstanding>;
  empty: EmptyStateProps;
  selection: TableSelection<Outstanding>;
}

/** Takes the place of a phone's cards while several remainders are being chosen. */
export function RemainderTicks({selection, ...list}: RemainderTicksProps) {
  const t = useStrings('outstanding');
  const format = useFormat();
  return (
    <PagedList
      {...list}
      look="rows"
      extraData={selection}
      header={<CheckField label={t('close.all')} value={selection.all} onChange={selection.setAll} />}
      renderItem={row => (
        <CheckField
          label={row.name}
          hint={`${format.qty(row.qty, row.unit)} · ${row.partyName}`}
          value={selection.has(row)}
          onChange={ticked => selection.set([row], ticked)}
        />
      )}
    />
  );
}
