import type {ReactNode} from 'react';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';

export const PRESSED = {opacity: 0.75, scale: 0.97};
export const DISABLED_OPACITY = 0.45;

export interface SpringPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
