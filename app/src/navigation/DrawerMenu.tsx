import {useDrawerStatus, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {useState} from 'react';
import {Platform, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Divider} from '../components/ui';
import {UserSummary} from '../features/account/components/UserSummary';
import {useStrings} from '../i18n';
import {space, themedStyles} from '../theme';
import {MenuRow, SignOutRow} from './MenuRow';
import type {MenuScreen} from './roleScreens';

export function DrawerMenu({screens, state, navigation}: DrawerContentComponentProps & {screens: MenuScreen[]}) {
  const t = useStrings('menu');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closed = useDrawerStatus() === 'closed';
  // On a phone a swipe shows the drawer before it counts as open.
  const [needed, setNeeded] = useState(Platform.OS !== 'web');
  if (!closed && !needed) setNeeded(true);
  if (!needed) return null;
  const rows = [{name: 'Tabs', icon: 'home'} as const, ...screens];
  return (
    <View aria-hidden={closed} style={[styles.drawer, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
      <View style={styles.user}>
        <UserSummary />
      </View>
      <Divider />
      <ScrollView role="navigation" contentContainerStyle={styles.rows}>
        {rows.map(({name, icon}) => {
          const active = name === state.routes[state.index]?.name;
          const open = () => {
            navigation.navigate(name as string);
            navigation.closeDrawer();
          };
          return <MenuRow key={name} label={t(name)} icon={icon} active={active} onPress={open} />;
        })}
      </ScrollView>
      <Divider />
      <View style={styles.rows}>
        <SignOutRow />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  drawer: {flex: 1, backgroundColor: colors.surface},
  user: {paddingHorizontal: space.lg, paddingVertical: space.xl},
  rows: {padding: space.sm, gap: 2},
}));
