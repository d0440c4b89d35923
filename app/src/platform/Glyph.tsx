import MaterialIcons from '@expo/vector-icons/MaterialIcons';

export interface GlyphProps {
  name: keyof typeof MaterialIcons.glyphMap;
  size: number;
  color: string;
}

export const Glyph = (glyph: GlyphProps) => <MaterialIcons aria-hidden {...glyph} />;
