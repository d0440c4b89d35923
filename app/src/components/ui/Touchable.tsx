import {onKeys} from '../../platform/keys';
import {SpringPressable} from '../../platform/SpringPressable';
import type {SpringPressableProps} from '../../platform/SpringPressable.types';
import {useGuardedPress, type PressOptions} from './useGuardedPress';

export interface TouchableProps extends SpringPressableProps, PressOptions {}

/** The base of everything that can be tapped: it dims and springs under the finger. */
export function Touchable({role = 'button', disabled, onPress, repeats, ...rest}: TouchableProps) {
  const guardedPress = useGuardedPress({onPress, disabled, repeats});
  // React Native for Web gives the space bar to buttons only.
  const spaceBar = role !== 'button' && !disabled && onKeys({' ': event => guardedPress(event as never)});
  return <SpringPressable {...rest} {...spaceBar} role={role} disabled={disabled} onPress={guardedPress} />;
}
