import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {sharedStyles} from '../theme/sharedStyles';
import type {GlyphProps} from './Glyph';
import {PlainText} from './plainViews';

const lookOf = sharedStyles((fontSize: number, color: string) => ({
  fontFamily: MaterialIcons.getFontFamily(),
  fontSize,
  color,
  userSelect: 'none' as const,
}));

/** The library's own icon is three components deep, with inline styles. `App` has loaded the font. */
export const Glyph = ({name, size, color}: GlyphProps) => (
  <PlainText aria-hidden style={lookOf(size, color)}>
    {String.fromCodePoint(MaterialIcons.glyphMap[name] as number)}
  </PlainText>
);
