import type {GestureResponderEvent} from 'react-native';
import {DOUBLE_TAP} from './doubleTap.types';

/** Covers the tapped spot for a moment, so that the second half of a double tap reaches nothing. */
export function admitTap({nativeEvent}: GestureResponderEvent, repeats = false): boolean {
  if (repeats || !(nativeEvent instanceof MouseEvent) || nativeEvent.detail === 0) return true;
  const {ms, reach} = DOUBLE_TAP;
  const cover = document.body.appendChild(document.createElement('div'));
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: '2147483647',
    left: `${nativeEvent.clientX - reach}px`,
    top: `${nativeEvent.clientY - reach}px`,
    padding: `${reach}px`,
    borderRadius: '50%',
    cursor: 'pointer',
    touchAction: 'manipulation',
  });
  // A field that the first tap opened keeps its focus.
  cover.onmousedown = event => event.preventDefault();
  // A delay, since a running animation would wake the page for every frame.
  cover.animate([], {delay: ms}).onfinish = () => cover.remove();
  return true;
}
