import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createDrawerNavigator} from '@react-navigation/drawer';
import {DarkTheme, DefaultTheme, NavigationContainer, useNavigationState} from '@react-navigation/native';
import {CardStyleInterpolators, createStackNavigator} from '@react-navigation/stack';
import {useMemo, type ReactNode} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {Placement} from '../components/common/Screen';
import {SyncTask} from '../features/sync/components/SyncTask';
import {useReducedMotion} from '../platform/motion';
import {InSight} from '../services/queries';
import {useUser} from '../store/session';
import {useColors, useIsDark} from '../theme';
import {DrawerMenu} from './DrawerMenu';
import {FloatingTabBar} from './FloatingTabBar';
import {linkingFor, screensOf} from './roleScreens';
import {navigationRef} from './routes';

const Stack = createStackNavigator();
const Drawer = createDrawerNavigator();
const Tab = createBottomTabNavigator();

const SLIDE = {animation: 'timing', config: {duration: 300}} as const;
const FADE = {animation: 'timing', config: {duration: 200}} as const;

/** A browser changes pages at once. */
const useStill = () => useReducedMotion() || Platform.OS === 'web';

function TabContent({name, children}: {name: string; children: ReactNode}) {
  const selected = useNavigationState(state => state.routes[state.index]?.name === name);
  return <InSight value={selected}>{children}</InSight>;
}

function Tabs() {
  const {tabs} = screensOf(useUser().role);
  const still = useStill();
  return (
    <Placement value="tab">
      <Tab.Navigator
        screenLayout={({route, children}) => <TabContent name={route.name}>{children}</TabContent>}
        tabBar={props => <FloatingTabBar {...props} tabs={tabs} />}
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
  return (
    <Placement value="drawer">
      <Drawer.Navigator
        drawerContent={props => <DrawerMenu {...props} screens={drawer} />}
        screenOptions={{headerShown: false, drawerType: 'front', drawerStyle: styles.drawer}}>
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
  const linking = useMemo(() => linkingFor(role), [role]);
  const still = useStill();
  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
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
      <SyncTask />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  drawer: {width: 280},
  // Without it, a card on the web grows with its content, and the page scrolls instead of the list.
  card: {flex: 1},
});
