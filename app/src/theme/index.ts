import {StyleSheet, useColorScheme, useWindowDimensions} from 'react-native';
import {darkColors, lightColors, type Colors} from './colors';

export {statusColors, type Colors} from './colors';

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};
export const radius = {control: 10, card: 16, bar: 25, round: 999};
export const fontSize = {caption: 12, small: 14, body: 16, title: 18, display: 24};
export const TOUCH_TARGET = 48;
export const BAR_HEIGHT = 60;
export const CONTENT_WIDTH = 760;
const DESK_WIDTH = 900;

export const cardShadow = (colors: Colors) => ({boxShadow: `0 2px 8px ${colors.shadow}`});

export const useIsDark = () => useColorScheme() === 'dark';
export const useColors = (): Colors => (useIsDark() ? darkColors : lightColors);
export const useIsDesk = () => useWindowDimensions().width >= DESK_WIDTH;

/** Makes a hook that gives the style sheet for the current mode. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
  const light = StyleSheet.create(build(lightColors));
  const dark = StyleSheet.create(build(darkColors));
  return function useStyles(): Styles {
    return useIsDark() ? dark : light;
  };
}
