import type {LinkingOptions} from '@react-navigation/native';
import type {Role} from '@wdm/domain';
import {Platform} from 'react-native';
import {drawerByRole, tabsByRole, type MenuEntry} from './entries';
import type {StackParams} from './routes';
import {menuScreens, pushedScreens} from './screens';

const withScreens = (entries: MenuEntry[]) => entries.map(entry => ({...entry, ...menuScreens[entry.name]}));

export type MenuScreen = ReturnType<typeof withScreens>[number];

/** A role's navigators hold only these, so no link can open another role's screen. */
export const screensOf = (role: Role) => ({
  tabs: withScreens(tabsByRole[role]),
  drawer: withScreens(drawerByRole[role]),
  pushed: Object.entries(pushedScreens)
    .map(([name, screen]) => ({name, ...screen}))
    .filter(screen => screen.roles.includes(role)),
});

const pathsOf = (screens: {name: string; path: string}[]) =>
  Object.fromEntries(screens.map(({name, path}) => [name, path]));

export function linkingFor(role: Role): LinkingOptions<StackParams> {
  const {tabs, drawer, pushed} = screensOf(role);
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: {
      path: 'app',
      initialRouteName: 'Home',
      screens: {Home: {screens: {Tabs: {screens: pathsOf(tabs)}, ...pathsOf(drawer)}}, ...pathsOf(pushed)},
    },
  };
}
