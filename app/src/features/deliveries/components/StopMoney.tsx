import {useState} from 'react';
import {isZero} from '../../../components/money/amounts';
import {Button, Remark, type ButtonProps} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useMyEntries} from '../../../store/queue';
import {useFormat, useSettings} from '../../../store/settings';
import {moneyAt} from '../doorMoney';
import type {StopOrders} from '../stops';
import {TakePaymentSheet} from './TakePaymentSheet';

const useMoneyAt = (orders: StopOrders) => moneyAt(orders, useMyEntries(), useSettings().currency);

export function MoneyRemarks({orders}: {orders: StopOrders}) {
  const t = useStrings('cash');
  const {money} = useFormat();
  const {due, taken, mustCollect} = useMoneyAt(orders);
  return (
    <>
      {!isZero(taken) && <Remark icon="paid" tone="success" text={t('taken', {amount: money(taken)})} />}
      {mustCollect && <Remark icon="payments" tone="text" text={t('collect', {amount: money(due)})} />}
    </>
  );
}

interface TakePaymentButtonProps extends Pick<ButtonProps, 'grow' | 'large'> {
  orders: StopOrders;
  /** Gone unless the customer pays at the door, and has yet to. */
  onlyToCollect?: boolean;
}

export function TakePaymentButton({orders, onlyToCollect, ...look}: TakePaymentButtonProps) {
  const t = useStrings('cash');
  const {due, mustCollect} = useMoneyAt(orders);
  const [taking, setTaking] = useState(false);
  return (
    <>
      {(mustCollect || !onlyToCollect) && (
        <Button
          {...look}
          variant={mustCollect ? undefined : 'outline'}
          icon={look.large ? 'payments' : undefined}
          label={t('take')}
          onPress={() => setTaking(true)}
        />
      )}
      {taking && <TakePaymentSheet order={orders[0]} due={due} onClose={() => setTaking(false)} />}
    </>
  );
}
