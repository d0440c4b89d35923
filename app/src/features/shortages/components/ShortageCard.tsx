import type {Shortage} from '@wdm/domain';
import {Card, Column, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {shortBy, useShortageText} from '../useShortageText';

export function ShortageCard({shortage, onPress}: {shortage: Shortage; onPress: () => void}) {
  const t = useStrings('shortages');
  const format = useFormat();
  const text = useShortageText();
  const sharing = text.sharing(shortage);
  const {name, unit, needed, supply, neededBy, lines} = shortage;
  const isShort = shortBy(shortage) > 0n;
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <Column grow gap="none">
          <Text weight="bold">{name}</Text>
          <Text size="small" tone="muted">
            {[neededBy && format.due(neededBy), t('orders', {count: lines.length})].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {isShort && (
          <Text weight="bold" tone="warning">
            {t('shortBy', {qty: text.qty(shortBy(shortage))})}
          </Text>
        )}
      </Row>
      <Text size="small">{t('need', {needed: format.qty(needed, unit), supply: format.qty(supply)})}</Text>
      <Column gap="xs">
        {isShort && <Remark {...text.coming(shortage)} />}
        {sharing && <Remark {...sharing} />}
      </Column>
    </Card>
  );
}
