import type {StocktakeLine} from '@wdm/domain';
import {Column, ListRow, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {signedQty} from '../../stock/signedQty';

export function FindingRow({line, onPress}: {line: StocktakeLine; onPress: () => void}) {
  const t = useStrings('stocktakes');
  const format = useFormat();
  const {qtyCounted, countedAt, disputed, difference, unit} = line;
  const expected = format.qty(line.qtyExpected, unit);
  const facts = [
    qtyCounted ? t('countedOf', {counted: format.qty(qtyCounted), expected}) : t('expected', {expected}),
    [line.shelf || line.sku, line.countedByName, countedAt && format.dateTime(countedAt)].filter(Boolean).join(' · '),
    disputed && t('disputed', {name: disputed.byName, qty: format.qty(disputed.qtyCounted)}),
  ];
  const isMissing = difference.startsWith('-');
  const trailing = line.finding === 'different' && (
    <Column gap="none" align="flex-end">
      <Text weight="bold" tone={isMissing ? 'danger' : 'success'}>
        {`${isMissing ? '' : '+'}${format.money(line.value)}`}
      </Text>
      <Text size="small" tone="muted">
        {signedQty(format, difference, unit)}
      </Text>
    </Column>
  );
  return (
    <ListRow title={line.name} subtitle={facts.filter(Boolean).join('\n')} trailing={trailing} onPress={onPress} />
  );
}
