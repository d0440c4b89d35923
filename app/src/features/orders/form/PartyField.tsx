import {useState} from 'react';
import {PickerSheet, SelectField} from '../../../components/form';
import {ListRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {usePagedQuery} from '../../../services/queries';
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
        search={{value: search, onChange: setSearch}}
        describe={party => ({title: party.name, subtitle: party.address, selected: party.id === form.values.partyId})}
        empty={{icon: 'storefront', title: t(`noParties.${type}`), hint: t('noPartiesHint')}}
        onPick={party => {
          setOpen(false);
          chooseParty(party);
        }}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
