import {useStrings} from '../../../i18n';
import {showDrawerScreen} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';
import {BAR_TEXT_SCALE, space, themedStyles, TOUCH_TARGET} from '../../../theme';
import {useToday} from '../../../utils/useToday';
import {Icon, Text, Touchable} from '../../../components/ui';
import {sumOver} from '../../../components/van';

const WORDS = {size: 'small', tone: 'brandText', maxFontSizeMultiplier: BAR_TEXT_SCALE} as const;

/** Today in one line, which opens Vans. */
export function VansStrip() {
  const t = useStrings('vans');
  const styles = useStyles();
  const vans = useApiQuery('getDaySummary', {params: {day: useToday()}}).data?.vans ?? [];
  const [orders, loaded] = [sumOver(vans, 'orderCount'), sumOver(vans, 'ordersLoaded')];
  if (orders === 0) return null;
  const progress =
    loaded < orders
      ? t('progress.loaded', {done: loaded, count: orders})
      : t('progress.delivered', {done: sumOver(vans, 'stopsDone'), count: sumOver(vans, 'stopCount')});
  return (
    <Touchable onPress={() => showDrawerScreen('Vans')} style={styles.strip}>
      <Icon name="local-shipping" size={20} tone="brandText" />
      <Text {...WORDS} style={styles.words}>
        <Text {...WORDS} weight="bold">
          {t('today')}
        </Text>
        {` · ${progress}`}
      </Text>
      <Icon name="chevron-right" tone="brandText" />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
    backgroundColor: colors.activeRow,
  },
  words: {flex: 1},
}));
