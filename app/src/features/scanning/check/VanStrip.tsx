import type {Van} from '@wdm/domain';
import {CountBubble, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {space, themedStyles} from '../../../theme';

/** Whose goods these are. One check follows another, while the last one's toast still covers the title. */
export function VanStrip({van, stop, partyName}: {van: Van; stop: number; partyName: string}) {
  const t = useStrings('scanning');
  const styles = useStyles();
  return (
    <Row style={styles.strip}>
      <CountBubble count={t('check.stop', {stop})} />
      <Text grow weight="bold" numberOfLines={1}>
        {partyName}
      </Text>
      <Text size="caption" tone="muted" align="right" style={styles.van} numberOfLines={2}>
        {`${van.driverName}\n${t('check.loaded', {loaded: van.ordersLoaded, total: van.orderCount})}`}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {paddingHorizontal: space.lg, paddingVertical: space.xs, backgroundColor: colors.surface},
  van: {maxWidth: '45%'},
}));
