import {useState} from 'react';
import {Animated, Pressable} from 'react-native';
import {useReducedMotion} from './motion';
import {DISABLED_OPACITY, PRESSED, type SpringPressableProps} from './SpringPressable.types';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export function SpringPressable({style, ...rest}: SpringPressableProps) {
  const [press] = useState(() => new Animated.Value(0));
  const pressedScale = useReducedMotion() ? 1 : PRESSED.scale;
  const springTo = (toValue: number) => Animated.spring(press, {toValue, speed: 40, useNativeDriver: true}).start();
  const opacities = rest.disabled ? [DISABLED_OPACITY, DISABLED_OPACITY] : [1, PRESSED.opacity];
  const feedback = {
    opacity: press.interpolate({inputRange: [0, 1], outputRange: opacities}),
    transform: [{scale: press.interpolate({inputRange: [0, 1], outputRange: [1, pressedScale]})}],
  };
  return (
    <AnimatedPressable
      {...rest}
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      style={[style, feedback]}
    />
  );
}
