import {Column, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {space, themedStyles} from '../../../theme';
import type {DayRow} from '../dayRows';

export function BringBackRow({row: {order, goods}}: {row: DayRow & {type: 'goods'}}) {
  const t = useStrings('deliveries');
  const format = useFormat();
  return (
    <Row gap="md" style={useStyles().row}>
      <Column grow gap="none">
        <Text>{goods.name}</Text>
        <Text size="small" tone={goods.cause === 'damaged' ? 'warning' : 'muted'}>
          {t(`bringBack.${goods.cause}`)} · {order.partyName}
        </Text>
      </Column>
      <Text weight="bold">{format.qty(goods.qty, goods.unit)}</Text>
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  row: {paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.surface},
}));
