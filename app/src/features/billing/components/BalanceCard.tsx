import {type Debt, DEBT_AGES} from '@wdm/domain';
import {Card, Column, Remark, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {isZero} from '../../../components/money';

type Balance = Pick<Debt, 'total' | 'overdue' | 'credit' | 'ages'>;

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

/** Nothing while none of it is overdue. */
export function DebtByAge({balance: {overdue, ages}}: {balance: Balance}) {
  const t = useStrings('billing');
  const {money} = useFormat();
  if (isZero(overdue)) return null;
  return (
    <Column gap="xs">
      {DEBT_AGES.filter(age => !isZero(ages[age])).map(age => (
        <ValueRow
          key={age}
          label={t(`age.${age}`)}
          value={money(ages[age])}
          tone={age === 'notDue' ? 'text' : 'danger'}
        />
      ))}
    </Column>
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
      <DebtByAge balance={balance} />
    </Card>
  );
}
