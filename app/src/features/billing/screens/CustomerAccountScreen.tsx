import {useState} from 'react';
import {Screen} from '../../../components/common';
import {Button, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useParams} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';
import {OpeningBalanceSheet} from '../components/OpeningBalanceSheet';
import {PaymentSheet} from '../components/PaymentSheet';
import {Account, useDebt} from '../components/Account';

export function CustomerAccountScreen() {
  const t = useStrings('billing');
  const {partyId} = useParams<'CustomerAccount'>();
  const party = useApiQuery('getParty', {params: {id: partyId}}).data;
  const debt = useDebt(partyId);
  const [sheet, setSheet] = useState<'payment' | 'opening' | null>(null);
  const close = () => setSheet(null);
  const footer = debt && (
    <Row align="stretch">
      <Button grow variant="outline" label={t('openingBalance')} onPress={() => setSheet('opening')} />
      <Button grow label={t('recordPayment')} onPress={() => setSheet('payment')} />
    </Row>
  );
  return (
    <Screen title={t('account')} subtitle={party?.name} footer={footer}>
      <Account partyId={partyId} />
      {debt && sheet === 'payment' && <PaymentSheet partyId={partyId} owed={debt.total} onClose={close} />}
      {debt && sheet === 'opening' && (
        <OpeningBalanceSheet partyId={partyId} current={debt.openingBalance} onClose={close} />
      )}
    </Screen>
  );
}
