import type {Party} from '@wdm/domain';
import {useState} from 'react';
import {PickerSheet, SelectField} from '../../../components/form';
import {ListRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {callApi} from '../../../services/api';
import {usePagedQuery} from '../../../services/queries';
import {useIsDesk} from '../../../theme';
import {useDebounced} from '../../../utils/useDebounced';
import type {OrderFormState} from './useOrderForm';

export function PartyField({state: {form, type, order, chooseParty}}: {state: OrderFormState}) {
  const t = useStrings('orderForm');
  const tc = useStrings('common');
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const kind = type === 'sales' ? 'customer' : 'supplier';
  const parties = usePagedQuery(
    'listParties',
    {query: {kind, q: useDebounced(search) || undefined}},
    {enabled: open, keepPrevious: true},
  );
  const label = t(`party.${type}`);
  const isDesk = useIsDesk();

  function pick(party: Party) {
    setOpen(false);
    chooseParty(party);
  }

  // The list may still be showing the answer to fewer letters.
  async function pickOnlyMatch() {
    const found = await callApi('listParties', {query: {kind, q: search, limit: 2}}).catch(() => null);
    const [only, another] = found?.items ?? [];
    if (only && !another) pick(only);
  }

  if (order)
    return <ListRow icon={type === 'sales' ? 'storefront' : 'factory'} title={order.partyName} subtitle={label} />;
  return (
    <>
      <SelectField
        label={label}
        text={form.values.partyName}
        placeholder={tc('choose')}
        error={form.errorOf('partyId')}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        title={label}
        source={parties}
        search={{value: search, onChange: setSearch, autoFocus: isDesk, onSubmit: pickOnlyMatch}}
        describe={party => ({title: party.name, subtitle: party.address, selected: party.id === form.values.partyId})}
        empty={{icon: 'storefront', title: t(`noParties.${type}`), hint: t('noPartiesHint')}}
        onPick={pick}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
