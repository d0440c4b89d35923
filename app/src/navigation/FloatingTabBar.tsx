import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CountBadge} from '../components/common/Bell';
import {Icon, Text, Touchable} from '../components/ui';
import {useStrings} from '../i18n';
import {radius, themedStyles} from '../theme';
import {useKeyboardOpen} from '../utils/useKeyboardOpen';
import type {MenuScreen} from './roleScreens';

const INSET = 10;
const noBadge = () => 0;

function TabButton({tab, active, onPress}: {tab: MenuScreen; active: boolean; onPress: () => void}) {
  const t = useStrings('menu');
  const styles = useStyles();
  const {useBadge = noBadge} = tab;
  const badge = useBadge();
  const label = t(tab.name);
  const tone = active ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={badge ? `${label}, ${badge}` : label}
      onPress={onPress}
      style={styles.tab}>
      <View style={tab.raised ? styles.raised : styles.icon}>
        <Icon name={tab.icon} size={tab.raised ? 28 : 24} tone={tab.raised ? 'onFill' : tone} />
        <CountBadge count={badge} />
      </View>
      <Text
        size="caption"
        tone={tone}
        weight={active ? 'medium' : 'regular'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface TabBarProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  tabs: MenuScreen[];
}

/** Takes its own room under the screen, so that it never hides a row or a button. */
export const FloatingTabBar = memo(function TabBar({tabs, state, navigation}: TabBarProps) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  if (useKeyboardOpen()) return null;
  return (
    <View style={[styles.dock, {paddingBottom: Math.max(insets.bottom, INSET)}]}>
      <View role="tablist" style={styles.bar}>
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            active={index === state.index}
            onPress={() => navigation.navigate<string>(tab.name)}
          />
        ))}
      </View>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  dock: {paddingHorizontal: INSET, paddingTop: 4, alignItems: 'center', backgroundColor: colors.page},
  bar: {
    width: '100%',
    maxWidth: 560,
    height: 70,
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: radius.bar,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 12px 2px ${colors.shadow}`,
  },
  tab: {flexGrow: 1, flexShrink: 1, minWidth: 60, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 12},
  icon: {width: 48, height: 38, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 4},
  raised: {
    width: 58,
    height: 58,
    marginTop: -20,
    marginBottom: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentFill,
  },
  label: {letterSpacing: -0.2},
}));
