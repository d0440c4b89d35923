import {useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {useReducedMotion} from './motion';
import {Icon} from '../components/ui';
import {radius, space, themedStyles} from '../theme';

/** Lottie's player for browsers is 1.9 MB, which a van would have to fetch and keep for one tick. */
export function SuccessMark({size}: {size: number}) {
  const still = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => Animated.spring(scale, {toValue: 1, friction: 5, useNativeDriver: false}).start(), [scale]);
  return (
    <Animated.View style={[useStyles().disc, {transform: [{scale}]}]}>
      <Icon name="check" size={size - 2 * space.xs} tone="onFill" />
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {padding: space.xs, borderRadius: radius.round, backgroundColor: colors.successFill},
}));
