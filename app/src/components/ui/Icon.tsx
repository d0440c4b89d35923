import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {useColors} from '../../theme';
import type {Tone} from './Text';

export type IconName = keyof typeof MaterialIcons.glyphMap;

/** Hidden from screen readers: the text beside it, or its button's label, carries the meaning. */
export function Icon({name, size = 24, tone = 'text'}: {name: IconName; size?: number; tone?: Tone}) {
  return <MaterialIcons aria-hidden name={name} size={size} color={useColors()[tone]} />;
}
