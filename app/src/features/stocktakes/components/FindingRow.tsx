import type {StocktakeLine} from '@wdm/domain';
import {StyleSheet} from 'react-native';
import {Text, TitleRow, Touchable} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {space} from '../../../theme';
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
  const differs = line.finding === 'different';
  const tone = isMissing ? 'danger' : 'success';
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <TitleRow title={line.name}>
        {differs && <Text weight="bold" tone={tone}>{`${isMissing ? '' : '+'}${format.money(line.value)}`}</Text>}
      </TitleRow>
      {differs && (
        <Text size="small" weight="medium" tone={tone}>
          {signedQty(format, difference, unit)}
        </Text>
      )}
      <Text size="small" tone="muted">
        {facts.filter(Boolean).join('\n')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: space.sm},
});
