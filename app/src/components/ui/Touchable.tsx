import {useState, type ReactNode} from 'react';
import {Animated, Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {onKeys} from '../../platform/keys';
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
  const guardedPress = useGuardedPress({onPress, disabled, repeats});
  // React Native for Web gives the space bar to buttons only.
  const spaceBar = role !== 'button' && !disabled && onKeys({' ': event => guardedPress(event as never)});
  return (
    <AnimatedPressable
      {...rest}
      {...spaceBar}
      role={role}
      disabled={disabled}
      onPress={guardedPress}
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      style={[style, feedback]}
    />
  );
}
