import {Pressable, StyleSheet, type ViewStyle} from 'react-native';
import {useReducedMotion} from './motion';
import {DISABLED_OPACITY, PRESSED, type SpringPressableProps} from './SpringPressable.types';

/** `Animated` would draw each frame on the main thread, while the tap's own work waits. CSS needs no script. */
export function SpringPressable({style, ...rest}: SpringPressableProps) {
  const still = useReducedMotion();
  return (
    <Pressable
      {...rest}
      style={({pressed}) => [
        style,
        !still && styles.eased,
        pressed && styles.dimmed,
        pressed && !still && styles.shrunk,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  eased: {transitionProperty: 'opacity, transform', transitionDuration: '120ms'} as ViewStyle,
  dimmed: {opacity: PRESSED.opacity},
  shrunk: {transform: `scale(${PRESSED.scale})`},
  disabled: {opacity: DISABLED_OPACITY},
});
