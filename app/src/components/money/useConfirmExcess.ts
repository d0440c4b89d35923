import {useStrings} from '../../i18n';
import {useFormat} from '../../store/settings';
import {confirm} from '../common';

/** Asks whether a payment of more than is due is meant. */
export function useConfirmExcess() {
  const t = useStrings('cash');
  const {money} = useFormat();
  return (amount: string, due: string): Promise<boolean> =>
    confirm({
      title: t('moreThanDue', {amount: money(amount), due: money(due)}),
      message: t('moreThanDueHint'),
      confirmLabel: t('keep', {amount: money(amount)}),
    });
}
