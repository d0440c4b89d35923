import {useState, type ReactNode} from 'react';
import {Animated, Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {useReducedMotion} from '../../platform/motion';
import {useGuardedPress, type PressOptions} from './useGuardedPress';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'>, PressOptions {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped: it dims and springs under the finger. */
export function Touchable({style, role = 'button', disabled, onPress, repeats, ...rest}: TouchableProps) {
  const [press] = useState(() => new Animated.Value(0));
  const pressedScale = useReducedMotion() ? 1 : 0.97;
  const springTo = (toValue: number) =>
    Animated.spring(press, {toValue, speed: 40, useNativeDriver: Platform.OS !== 'web'}).start();
  const feedback = {
    opacity: press.interpolate({inputRange: [0, 1], outputRange: disabled ? [0.45, 0.45] : [1, 0.75]}),
    transform: [{scale: press.interpolate({inputRange: [0, 1], outputRange: [1, pressedScale]})}],
  };
  return (
    <AnimatedPressable
      {...rest}
      role={role}
      disabled={disabled}
      onPress={useGuardedPress({onPress, disabled, repeats})}
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      style={[style, feedback]}
    />
  );
}
