import type {GestureResponderEvent} from 'react-native';
import {DOUBLE_TAP} from './doubleTap.types';

let last = {pageX: 0, pageY: 0, timestamp: -Infinity};

/** False for the second half of a double tap. It goes by the touch's own time, so a busy app judges alike. */
export function admitTap({nativeEvent: {pageX, pageY, timestamp}}: GestureResponderEvent, repeats = false): boolean {
  // A press by a screen reader or a key has no place.
  if (!pageX && !pageY) return true;
  const isNear = Math.hypot(pageX - last.pageX, pageY - last.pageY) <= DOUBLE_TAP.reach;
  if (isNear && timestamp - last.timestamp < DOUBLE_TAP.ms) return false;
  if (!repeats) last = {pageX, pageY, timestamp};
  return true;
}
