import type {Debt} from '@wdm/domain';
import {Card, Column, Remark, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {isZero} from '../amounts';

type Balance = Pick<Debt, 'total' | 'overdue' | 'credit'>;

export function BalanceRemarks({balance: {overdue, credit}}: {balance: Balance}) {
  const t = useStrings('billing');
  const {money} = useFormat();
  return (
    <>
      {!isZero(overdue) && <Remark icon="error" tone="danger" text={t('overdueAmount', {amount: money(overdue)})} />}
      {!isZero(credit) && <Remark icon="savings" tone="success" text={t('creditAmount', {amount: money(credit)})} />}
    </>
  );
}

export function BalanceCard({label, balance}: {label: string; balance: Balance}) {
  const {money} = useFormat();
  return (
    <Card testID="balance">
      <Column gap="none">
        <Text size="small" tone="muted">
          {label}
        </Text>
        <Text size="display" weight="bold">
          {money(balance.total)}
        </Text>
      </Column>
      <BalanceRemarks balance={balance} />
    </Card>
  );
}
