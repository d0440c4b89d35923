import {useStrings} from '../../i18n';
import {useFormat, useSettings} from '../../store/settings';
import {confirm} from '../common';
import {NumberField} from '../form';
import type {FieldBinding} from '../form/Field';
import {Remark, ValueRow} from '../ui';
import {isZero, typedLess} from './amounts';

export function CashDifference({difference}: {difference: string}) {
  const t = useStrings('cash');
  const amount = useFormat().money(difference.replace('-', ''));
  if (isZero(difference)) return <Remark icon="check-circle" tone="success" text={t('agrees')} />;
  const isShort = difference.startsWith('-');
  return <Remark icon="error" tone={isShort ? 'danger' : 'warning'} text={t(isShort ? 'short' : 'over', {amount})} />;
}

/** What a driver should hold, what the manager counts, and how the two differ. */
export function CashCountField({expected, ...field}: FieldBinding<string> & {expected: string}) {
  const t = useStrings('cash');
  const {money} = useFormat();
  const difference = typedLess(field.value, expected, useSettings().currency);
  return (
    <>
      <ValueRow strong label={t('expected')} value={money(expected)} />
      <NumberField kind="amount" label={t('counted')} hint={t('countedHint')} {...field} />
      {difference !== null && <CashDifference difference={difference} />}
    </>
  );
}

/** A difference stands against a driver, so it is never saved by a slip of the thumb. */
export function useConfirmCount() {
  const t = useStrings('cash');
  const {money} = useFormat();
  const {currency} = useSettings();
  return async (amount: string, expected: string): Promise<boolean> => {
    const difference = typedLess(amount, expected, currency) ?? '0';
    return (
      isZero(difference) ||
      confirm({
        title: t(difference.startsWith('-') ? 'short' : 'over', {amount: money(difference.replace('-', ''))}),
        message: t('recount', {amount: money(amount), expected: money(expected)}),
        confirmLabel: t('keepCount'),
      })
    );
  };
}
