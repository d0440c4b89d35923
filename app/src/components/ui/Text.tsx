import {createContext, use} from 'react';
import type {TextProps as NativeTextProps} from 'react-native';
import {PlainText} from '../../platform/plainViews';
import {BAR_TEXT_SCALE, fontSize, growing, scaledText, sharedStyles, useColors} from '../../theme';

export type Tone =
  'text' | 'muted' | 'actionText' | 'accent' | 'brandText' | 'success' | 'warning' | 'danger' | 'onFill';

const WEIGHTS = {regular: '400', medium: '600', bold: '700'} as const;
export const MAX_TEXT_SCALE = 2;

/** How far the text inside may grow. What is pinned grows less, so that it leaves room for what scrolls. */
export const TextCeiling = createContext(MAX_TEXT_SCALE);

export interface TextProps extends NativeTextProps {
  size?: keyof typeof fontSize;
  tone?: Tone;
  weight?: keyof typeof WEIGHTS;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of a row, and wraps within it. */
  grow?: boolean;
}

const lookOf = sharedStyles(
  (color: string, height: number, weight: keyof typeof WEIGHTS, align: TextProps['align']) => ({
    color,
    fontSize: height,
    lineHeight: Math.round(height * 1.35),
    fontWeight: WEIGHTS[weight],
    textAlign: align,
  }),
);

export function Text({
  size = 'body',
  tone = 'text',
  weight = 'regular',
  align,
  grow,
  maxFontSizeMultiplier,
  style,
  ...rest
}: TextProps) {
  const ceiling = use(TextCeiling);
  const maxScale = maxFontSizeMultiplier ?? (size === 'display' ? BAR_TEXT_SCALE : ceiling);
  const look = lookOf(useColors()[tone], scaledText(fontSize[size], maxScale), weight, align);
  return <PlainText {...rest} maxFontSizeMultiplier={maxScale} style={[look, grow && growing, style]} />;
}
