import {useState} from 'react';
import {PagedList} from '../../../components/common';
import {Segments} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery, usePagedQuery} from '../../../services/queries';
import {refreshQueries} from '../../../services/queryClient';
import {BalanceCard} from './BalanceCard';
import {InvoiceTile} from './InvoiceTile';
import {PaymentList} from './PaymentList';

const LISTS = ['unpaidInvoices', 'payments'] as const;

/** Only the totals: the invoices come in pages of their own. */
export const useDebt = (partyId?: string) => useApiQuery('getDebt', {query: {partyId, limit: 1}}).data;

/** One customer's balance over their unpaid invoices or their payments. A customer needs no `partyId`. */
export function Statement({partyId}: {partyId?: string}) {
  const t = useStrings('billing');
  const [list, setList] = useState<(typeof LISTS)[number]>('unpaidInvoices');
  const debt = useDebt(partyId);
  const invoices = usePagedQuery('listInvoices', {query: {partyId, unpaid: 'true'}});
  const header = debt && <BalanceCard label={t('outstanding')} balance={debt} />;
  return (
    <>
      <Segments options={LISTS.map(value => ({value, label: t(value)}))} value={list} onChange={setList} />
      {list === 'payments' ? (
        <PaymentList partyId={partyId} header={header} />
      ) : (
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
