import {useDrawerStatus, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Divider, Icon, Text, Touchable, type IconName, type Tone} from '../components/ui';
import {UserSummary} from '../features/account/components/UserSummary';
import {confirmSignOut} from '../features/account/signOut';
import {useStrings} from '../i18n';
import {radius, space, themedStyles, TOUCH_TARGET} from '../theme';
import type {MenuScreen} from './roleScreens';

interface MenuRowProps {
  label: string;
  icon: IconName;
  tone: Tone;
  active?: boolean;
  onPress: () => void;
}

function MenuRow({label, icon, tone, active, onPress}: MenuRowProps) {
  const styles = useStyles();
  return (
    <Touchable aria-current={active} onPress={onPress} style={[styles.row, active && styles.active]}>
      <Icon name={icon} tone={tone === 'text' ? 'muted' : tone} />
      <Text grow tone={tone} weight={active ? 'medium' : 'regular'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function DrawerMenu({screens, state, navigation}: DrawerContentComponentProps & {screens: MenuScreen[]}) {
  const t = useStrings('menu');
  const account = useStrings('account');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const rows = [{name: 'Tabs', icon: 'home'} as const, ...screens];
  return (
    <View
      aria-hidden={useDrawerStatus() === 'closed'}
      style={[styles.drawer, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
      <View style={styles.user}>
        <UserSummary />
      </View>
      <Divider />
      <ScrollView role="navigation" contentContainerStyle={styles.rows}>
        {rows.map(({name, icon}) => {
          const active = name === state.routes[state.index]?.name;
          const open = () => {
            navigation.navigate(name);
            navigation.closeDrawer();
          };
          return (
            <MenuRow
              key={name}
              label={t(name)}
              icon={icon}
              tone={active ? 'brandText' : 'text'}
              active={active}
              onPress={open}
            />
          );
        })}
      </ScrollView>
      <Divider />
      <View style={styles.rows}>
        <MenuRow label={account('signOut')} icon="logout" tone="danger" onPress={confirmSignOut} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  drawer: {flex: 1, backgroundColor: colors.surface},
  user: {paddingHorizontal: space.lg, paddingVertical: space.xl},
  rows: {padding: space.sm, gap: 2},
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  active: {backgroundColor: colors.activeRow},
}));
