import {useEffect, useState} from 'react';
import {Animated, Easing, Platform, type ViewProps} from 'react-native';
import {useReducedMotion} from '../../platform/motion';

/** Arrives from `from` points below its place, or above it if negative. */
export function SlideIn({from, style, ...rest}: ViewProps & {from: number}) {
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(still ? 0 : from));
  useEffect(() => {
    if (still) return;
    const easing = Easing.out(Easing.cubic);
    Animated.timing(offset, {toValue: 0, duration: 300, easing, useNativeDriver: Platform.OS !== 'web'}).start();
  }, [offset, still]);
  return <Animated.View {...rest} style={[style, {transform: [{translateY: offset}]}]} />;
}
