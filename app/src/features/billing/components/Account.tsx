import {useState} from 'react';
import {PagedList} from '../../../components/common';
import {Segments} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery, usePagedQuery} from '../../../services/queries';
import {refreshQueries} from '../../../services/queryClient';
import {BalanceCard} from './BalanceCard';
import {InvoiceTile} from './InvoiceTile';
import {PaymentList} from './PaymentList';
import {StatementList} from './StatementList';

const LISTS = ['unpaidInvoices', 'payments', 'statement'] as const;

/** Only the totals: the invoices come in pages of their own. */
export const useDebt = (partyId?: string) => useApiQuery('getDebt', {query: {partyId, limit: 1}}).data;

/** One customer's balance over their unpaid invoices or payments, or their statement. A customer needs no `partyId`. */
export function Account({partyId}: {partyId?: string}) {
  const t = useStrings('billing');
  const [list, setList] = useState<(typeof LISTS)[number]>('unpaidInvoices');
  const debt = useDebt(partyId);
  const invoices = usePagedQuery('listInvoices', {query: {partyId, unpaid: 'true'}});
  const header = debt && <BalanceCard label={t('outstanding')} balance={debt} />;
  return (
    <>
      <Segments options={LISTS.map(value => ({value, label: t(value)}))} value={list} onChange={setList} />
      {list === 'statement' && <StatementList partyId={partyId} />}
      {list === 'payments' && <PaymentList partyId={partyId} header={header} />}
      {list === 'unpaidInvoices' && (
        <PagedList
          source={{...invoices, refetch: refreshQueries}}
          header={header}
          renderItem={invoice => <InvoiceTile invoice={invoice} />}
          empty={{icon: 'check-circle', title: t('nothingOwed'), hint: t('nothingOwedHint')}}
        />
      )}
    </>
  );
}
