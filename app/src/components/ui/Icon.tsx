import {Glyph, type GlyphProps} from '../../platform/Glyph';
import {useColors} from '../../theme';
import type {Tone} from './Text';

export type IconName = GlyphProps['name'];

/** Hidden from screen readers: the text beside it, or its button's label, carries the meaning. */
export function Icon({name, size = 24, tone = 'text'}: {name: IconName; size?: number; tone?: Tone}) {
  return <Glyph name={name} size={size} color={useColors()[tone]} />;
}
