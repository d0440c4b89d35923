import {formatAmount} from '@wdm/domain';
import {useStrings} from '../../i18n';
import {useFormat, useSettings} from '../../store/settings';
import {Column, Text, ValueRow} from '../ui';

/** A total that includes its tax, and says how much that is if there is any. */
export function TotalWithTax({label, total, tax}: {label: string; total: bigint; tax: bigint}) {
  const t = useStrings('billing');
  const {money} = useFormat();
  const {currency} = useSettings();
  const text = (amount: bigint) => money(formatAmount(amount, currency));
  return (
    <Column gap="none">
      <ValueRow strong label={label} value={text(total)} />
      {tax > 0n && (
        <Text size="caption" tone="muted" align="right">
          {t('netAndTax', {net: text(total - tax), tax: text(tax)})}
        </Text>
      )}
    </Column>
  );
}
