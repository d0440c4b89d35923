import {useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {useReducedMotion} from './motion';
import {Icon} from '../components/ui';
import {radius, space, themedStyles} from '../theme';

/** Lottie's player for browsers is 1.9 MB, which a van would have to fetch and keep for one tick. */
export function SuccessMark() {
  const still = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => Animated.spring(scale, {toValue: 1, friction: 5, useNativeDriver: false}).start(), [scale]);
  return (
    <Animated.View style={[useStyles().disc, {transform: [{scale}]}]}>
      <Icon name="check" size={72} tone="onFill" />
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {margin: space.sm, padding: space.lg, borderRadius: radius.round, backgroundColor: colors.successFill},
}));
