import {PixelRatio} from 'react-native';

export const TEXT_SCALE = PixelRatio.getFontScale();

/** A phone scales text by itself, up to `maxFontSizeMultiplier`. */
export const scaledText = (size: number, _maxScale?: number): number => size;
