import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Divider, Text} from '../components/ui';
import {useStrings} from '../i18n';
import {useUser} from '../store/session';
import {BAR_HEIGHT, BAR_TEXT_SCALE, space, TEXT_SCALE, themedStyles} from '../theme';
import {MenuRow, SignOutRow} from './MenuRow';
import {screensOf, type MenuScreen} from './roleScreens';
import {showDrawerScreen, showTab, type DrawerParams, type TabParams} from './routes';
import {useOpenMenuScreen} from './screenLayouts';

function Entry({screen: {name, icon, useBadge = () => 0}, onPress}: {screen: MenuScreen; onPress: () => void}) {
  const t = useStrings('menu');
  const active = useOpenMenuScreen(open => open.name === name);
  return <MenuRow label={t(name)} icon={icon} active={active} badge={useBadge()} onPress={onPress} />;
}

/** The drawer as a desk has it: always open, also beside a pushed screen, and holding the tabs too. */
export function DeskMenu() {
  const t = useStrings('common');
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const {role, displayName} = useUser();
  const {tabs, drawer} = screensOf(role);
  const onBar = {tone: 'onFill', numberOfLines: 1, maxFontSizeMultiplier: BAR_TEXT_SCALE} as const;
  return (
    <View role="navigation" aria-label={t('menu')} style={styles.menu}>
      <View style={[styles.user, {paddingTop: top, height: top + BAR_HEIGHT}]}>
        <Text {...onBar} size="small" weight="bold">
          {displayName}
        </Text>
        <Text {...onBar} size="caption">
          {t(`role.${role}`)}
        </Text>
      </View>
      <ScrollView style={styles.scroller} contentContainerStyle={[styles.rows, {paddingBottom: bottom + space.sm}]}>
        {tabs.map(screen => (
          <Entry key={screen.name} screen={screen} onPress={() => showTab(screen.name as keyof TabParams)} />
        ))}
        <View style={styles.rule}>
          <Divider />
        </View>
        {drawer.map(screen => (
          <Entry
            key={screen.name}
            screen={screen}
            onPress={() => showDrawerScreen(screen.name as keyof DrawerParams)}
          />
        ))}
        <View style={styles.foot}>
          <SignOutRow />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  menu: {width: 212 * Math.min(TEXT_SCALE, 1.5), backgroundColor: colors.surface},
  user: {justifyContent: 'center', paddingHorizontal: space.sm + space.md, backgroundColor: colors.brand},
  scroller: {borderRightWidth: 1, borderColor: colors.divider},
  rows: {flexGrow: 1, padding: space.sm, gap: 2},
  rule: {paddingVertical: space.sm},
  foot: {marginTop: 'auto'},
}));
