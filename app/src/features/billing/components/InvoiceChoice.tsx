import type {Payment} from '@wdm/domain';
import {useState} from 'react';
import {loadMore} from '../../../components/common/PagedList';
import {CheckField} from '../../../components/form';
import {Button, Column, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';

export type Payable = Payment['invoices'][number];

interface InvoiceChoiceProps {
  partyId: string;
  value: Payable[];
  onChange: (chosen: Payable[]) => void;
  /** What the payment being corrected went to. */
  paid?: Payable[];
}

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

export function InvoiceChoice({partyId, value, onChange, paid = []}: InvoiceChoiceProps) {
  const t = useStrings('billing');
  const {money} = useFormat();
  const [shown, setShown] = useState(paid.length + FIRST_ROWS);
  const unpaid = usePagedQuery('listInvoices', {query: {partyId, unpaid: 'true'}});
  const isAmong = (list: Payable[], id: string) => list.some(other => other.id === id);
  const others = (unpaid.items ?? []).filter(({id}) => !isAmong(paid, id));
  const invoices = [
    ...paid,
    ...others.map(({id, number, kind, unpaid: amount}) => ({id, number: kind === 'invoice' ? number : null, amount})),
  ];
  if (invoices.length < 2) return null;

  function showMore() {
    setShown(shown + MORE_ROWS);
    if (shown + MORE_ROWS >= invoices.length) loadMore(unpaid);
  }

  return (
    <Column gap="none">
      <Text size="small" weight="medium">
        {t('forInvoices')}
      </Text>
      {invoices.slice(0, shown).map(invoice => (
        <CheckField
          key={invoice.id}
          label={`${invoice.number ?? t('openingBalance')} · ${money(invoice.amount)}`}
          value={isAmong(value, invoice.id)}
          onChange={chosen => onChange(chosen ? [...value, invoice] : value.filter(({id}) => id !== invoice.id))}
        />
      ))}
      {(shown < invoices.length || unpaid.hasNextPage) && (
        <Button variant="plain" label={t('moreInvoices')} onPress={showMore} />
      )}
    </Column>
  );
}
