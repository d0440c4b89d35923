import {getPathFromState, getStateFromPath, type LinkingOptions, type NavigationState} from '@react-navigation/native';
import type {Role} from '@wdm/domain';
import {Platform} from 'react-native';
import {keepTrail, keptTrail} from '../platform/page';
import {screensOf} from './roleScreens';
import type {StackParams} from './routes';

const pathsOf = (screens: {name: string; path: string}[]) =>
  Object.fromEntries(screens.map(({name, path}) => [name, path]));

/** An address names only the screen in front. Those under it are restored too, so that Back works after a reload. */
export function linkingFor(role: Role) {
  const {tabs, drawer, pushed} = screensOf(role);
  const config: LinkingOptions<StackParams>['config'] = {
    path: 'app',
    initialRouteName: 'Home',
    screens: {Home: {screens: {Tabs: {screens: pathsOf(tabs)}, ...pathsOf(drawer)}}, ...pathsOf(pushed)},
  };
  const screenAt = (address: string) => getStateFromPath(address, config)?.routes.at(-1) ?? [];

  function stateAt(address: string) {
    const state = getStateFromPath(address, config);
    if (state?.routes.length !== 2) return state;
    const trail = keptTrail();
    // From a link, Back leads to the list with which the address begins.
    const earlier = trail.includes(address)
      ? trail.slice(0, trail.lastIndexOf(address))
      : [address.split('/', 3).join('/')];
    const under = earlier.flatMap(screenAt);
    return under[0]?.name === 'Home' ? {routes: under.concat(screenAt(address))} : state;
  }

  const enabled = Platform.OS === 'web';
  return {
    linking: {enabled, prefixes: [], config, getStateFromPath: stateAt} satisfies LinkingOptions<StackParams>,
    onStateChange(state: NavigationState | undefined) {
      if (enabled && state) keepTrail(state.routes.map((_, index) => getPathFromState({...state, index}, config)));
    },
  };
}
