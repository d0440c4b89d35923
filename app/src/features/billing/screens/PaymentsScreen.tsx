import {useState} from 'react';
import {Screen} from '../../../components/common';
import {IconButton, Segments} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useIsDesk} from '../../../theme';
import {AccountsExportSheet} from '../components/AccountsExportSheet';
import {BalanceList} from '../components/BalanceList';
import {CashList, useDriversCash} from '../components/CashList';
import {PaymentList} from '../components/PaymentList';

const LISTS = ['balances', 'payments', 'driversCash'] as const;

export function PaymentsScreen() {
  const t = useStrings('billing');
  const [list, setList] = useState<(typeof LISTS)[number]>('balances');
  const [exporting, setExporting] = useState(false);
  const takesCash = Boolean(useDriversCash().source.items?.length);
  const lists = LISTS.filter(name => name !== 'driversCash' || takesCash);

  return (
    <Screen
      wide={useIsDesk()}
      title={t('payments')}
      headerRight={
        <IconButton icon="ios-share" tone="onFill" label={t('export.title')} onPress={() => setExporting(true)} />
      }>
      <Segments options={lists.map(value => ({value, label: t(value)}))} value={list} onChange={setList} />
      {list === 'balances' && <BalanceList />}
      {list === 'payments' && <PaymentList />}
      {list === 'driversCash' && <CashList />}
      {exporting && <AccountsExportSheet onClose={() => setExporting(false)} />}
    </Screen>
  );
}
