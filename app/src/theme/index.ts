import {Platform, StyleSheet} from 'react-native';
import {darkColors, lightColors, type Colors} from './colors';
import {useIsDark} from './display';
import {TEXT_SCALE} from './textScale';

export {statusColors, type Colors} from './colors';
export {DisplayProvider, useIsDark, useIsDesk} from './display';
export {sharedStyles} from './sharedStyles';
export {scaledText, TEXT_SCALE} from './textScale';

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};
export const radius = {control: 10, card: 16, bar: 25, round: 999};
export const fontSize = {caption: 12, small: 14, body: 16, title: 18, display: 24};
export const TOUCH_TARGET = 48;
/** A row of a desk's table or menu. A browser that wide has a mouse, and a tablet a finger. */
export const DESK_ROW_HEIGHT = Math.max(Platform.OS === 'web' ? 36 : TOUCH_TARGET, Math.round(28 * TEXT_SCALE));
export const BAR_HEIGHT = 60;
export const CONTENT_WIDTH = 760;

/** With large text, rows wrap, and what stands beside a name goes under it before it squeezes the name. */
export const LARGE_TEXT = TEXT_SCALE > 1.3;
export const {growing} = StyleSheet.create({growing: {flex: 1, minWidth: LARGE_TEXT ? '62%' : 0}});
/** Bars, tabs and headline figures grow less, to leave room for the content. */
export const BAR_TEXT_SCALE = 1.3;
/** For footers, and for sums, which cannot wrap. */
export const FOOTER_TEXT_SCALE = 1.6;

export const cardShadow = (colors: Colors) => ({boxShadow: `0 2px 8px ${colors.shadow}`});

export const useColors = (): Colors => (useIsDark() ? darkColors : lightColors);

/** Makes a hook that gives the style sheet for the current mode, built when first drawn. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
  const sheets = new Map<Colors, Styles>();
  return function useStyles(): Styles {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(build(colors)));
    return sheets.get(colors)!;
  };
}
