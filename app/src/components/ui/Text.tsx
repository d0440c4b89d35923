import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {fontSize, useColors} from '../../theme';

export type Tone =
  'text' | 'muted' | 'actionText' | 'accent' | 'brandText' | 'success' | 'warning' | 'danger' | 'onFill';

const WEIGHTS = {regular: '400', medium: '600', bold: '700'} as const;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof fontSize;
  tone?: Tone;
  weight?: keyof typeof WEIGHTS;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of a row, and wraps within it. */
  grow?: boolean;
}

export function Text({size = 'body', tone = 'text', weight = 'regular', align, grow, style, ...rest}: TextProps) {
  const look = {
    color: useColors()[tone],
    fontSize: fontSize[size],
    lineHeight: Math.round(fontSize[size] * 1.35),
    fontWeight: WEIGHTS[weight],
    textAlign: align,
    flex: grow ? 1 : undefined,
  };
  return <NativeText {...rest} style={[look, style]} />;
}
