import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createDrawerNavigator} from '@react-navigation/drawer';
import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {CardStyleInterpolators, createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Placement} from '../components/common/Screen';
import {SyncTask} from '../features/sync/components/SyncTask';
import {useReducedMotion} from '../platform/motion';
import {useUser} from '../store/session';
import {useColors, useIsDark, useIsDesk} from '../theme';
import {DeskMenu} from './DeskMenu';
import {DrawerMenu} from './DrawerMenu';
import {FloatingTabBar} from './FloatingTabBar';
import {useFetchScreensAhead} from './later';
import {linkingFor} from './linking';
import {screensOf} from './roleScreens';
import {navigationRef} from './routes';
import {DETACHES_COVERED, menuLayout, stackLayout} from './screenLayouts';

const Stack = createStackNavigator();
const Drawer = createDrawerNavigator();
const Tab = createBottomTabNavigator();

const SET_BY_SCREENS = {enabled: false};
const SLIDE = {animation: 'timing', config: {duration: 300}} as const;
const FADE = {animation: 'timing', config: {duration: 200}} as const;

/** A browser changes pages at once. */
const useStill = () => useReducedMotion() || Platform.OS === 'web';

function Tabs() {
  const {tabs} = screensOf(useUser().role);
  const still = useStill();
  const isDesk = useIsDesk();
  return (
    <Placement value={isDesk ? 'drawer' : 'tab'}>
      <Tab.Navigator
        screenLayout={menuLayout}
        tabBar={({state, navigation}) =>
          !isDesk && <FloatingTabBar state={state} navigation={navigation} tabs={tabs} />
        }
        screenOptions={{headerShown: false, ...(!still && {animation: 'fade', transitionSpec: FADE})}}>
        {tabs.map(({name, component}) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </Placement>
  );
}

function Home() {
  const {drawer} = screensOf(useUser().role);
  const isDesk = useIsDesk();
  return (
    <Placement value="drawer">
      <Drawer.Navigator
        screenLayout={menuLayout}
        drawerContent={props => !isDesk && <DrawerMenu {...props} screens={drawer} />}
        screenOptions={{
          headerShown: false,
          swipeEnabled: Platform.OS !== 'web' && !isDesk,
          drawerType: 'front',
          drawerStyle: styles.drawer,
        }}>
        <Drawer.Screen name="Tabs" component={Tabs} />
        {drawer.map(({name, component}) => (
          <Drawer.Screen key={name} name={name} component={component} />
        ))}
      </Drawer.Navigator>
    </Placement>
  );
}

export function RoleNavigator() {
  const {role} = useUser();
  const colors = useColors();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({...base, colors: {...base.colors, background: colors.page, card: colors.surface, primary: colors.accent}}),
    [base, colors],
  );
  useFetchScreensAhead();
  const linking = useMemo(() => linkingFor(role), [role]);
  const still = useStill();
  const isDesk = useIsDesk();
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={SET_BY_SCREENS} {...linking}>
      <View style={styles.beside}>
        {isDesk && <DeskMenu />}
        <View style={styles.card}>
          <Stack.Navigator
            screenLayout={stackLayout}
            screenOptions={{
              headerShown: false,
              cardStyle: styles.card,
              detachPreviousScreen: DETACHES_COVERED,
              ...(still
                ? {animation: 'none'}
                : {
                    cardStyleInterpolator: CardStyleInterpolators.forHorizontalIOS,
                    transitionSpec: {open: SLIDE, close: SLIDE},
                  }),
            }}>
            <Stack.Screen name="Home" component={Home} />
            {screensOf(role).pushed.map(({name, component}) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </View>
      </View>
      <SyncTask />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  beside: {flex: 1, flexDirection: 'row'},
  drawer: {width: 280},
  // Without it, a card on the web grows with its content, and the page scrolls instead of the list.
  card: {flex: 1},
});
