import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

// iOS also reports the empty keyboard of a field that only listens to a hardware scanner.
const MIN_HEIGHT = 100;

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', ({endCoordinates}) =>
      setOpen(endCoordinates.height > MIN_HEIGHT),
    );
    const hidden = Keyboard.addListener('keyboardDidHide', () => setOpen(false));
    return () => {
      shown.remove();
      hidden.remove();
    };
  }, []);
  return open;
}
