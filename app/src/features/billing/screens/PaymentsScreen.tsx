import {useState} from 'react';
import {Screen} from '../../../components/common';
import {Segments} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useIsDesk} from '../../../theme';
import {BalanceList} from '../components/BalanceList';
import {PaymentList} from '../components/PaymentList';

const LISTS = ['balances', 'payments'] as const;

export function PaymentsScreen() {
  const t = useStrings('billing');
  const [list, setList] = useState<(typeof LISTS)[number]>('balances');
  return (
    <Screen wide={useIsDesk()} title={t('payments')}>
      <Segments options={LISTS.map(value => ({value, label: t(value)}))} value={list} onChange={setList} />
      {list === 'balances' ? <BalanceList /> : <PaymentList />}
    </Screen>
  );
}
