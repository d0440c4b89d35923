import {Camera} from 'expo-camera';
import {useCallback, useEffect, useState} from 'react';
import {onForeground} from '../../utils/onForeground';

export type CameraAccess = 'asking' | 'granted' | 'denied' | 'unavailable';

/** Asks for the camera on first use, and looks again when the user comes back from the system's settings. */
export function useCameraAccess() {
  const [access, setAccess] = useState<CameraAccess>('asking');
  const markUnavailable = useCallback(() => setAccess('unavailable'), []);

  const settle = useCallback(
    (answer: Promise<{granted: boolean}>) =>
      answer.then(({granted}) => setAccess(granted ? 'granted' : 'denied'), markUnavailable),
    [markUnavailable],
  );
  const ask = useCallback(() => settle(Camera.requestCameraPermissionsAsync()), [settle]);

  useEffect(() => {
    // Android reports a lapsed "Only this time" as denied.
    settle(
      Camera.getCameraPermissionsAsync().then(known =>
        !known.granted && known.canAskAgain ? Camera.requestCameraPermissionsAsync() : known,
      ),
    );
  }, [settle]);

  useEffect(() => {
    if (access !== 'denied') return;
    return onForeground(() => settle(Camera.getCameraPermissionsAsync()));
  }, [access, settle]);

  return {access, ask, markUnavailable};
}
