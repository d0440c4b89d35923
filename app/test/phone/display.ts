import {DeviceEventEmitter, Platform} from 'react-native';

export const WINDOW = {x: 0, y: 0, width: 390, height: 844};
export const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

// Only iOS says that the keyboard is about to move.
const MOMENTS = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];

/** A height of 0 puts the keyboard away. */
export function setKeyboardHeight(height: number) {
  const endCoordinates = {screenX: 0, screenY: WINDOW.height - height, width: WINDOW.width, height};
  for (const moment of MOMENTS) {
    DeviceEventEmitter.emit(`keyboard${moment}${height > 0 ? 'Show' : 'Hide'}`, {endCoordinates});
  }
}
