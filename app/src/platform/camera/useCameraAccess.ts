import {Camera} from 'expo-camera';
import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';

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
    settle(
      Camera.getCameraPermissionsAsync().then(known =>
        known.status === 'undetermined' ? Camera.requestCameraPermissionsAsync() : known,
      ),
    );
  }, [settle]);

  useEffect(() => {
    if (access !== 'denied') return;
    const watcher = AppState.addEventListener('change', state => {
      if (state === 'active') settle(Camera.getCameraPermissionsAsync());
    });
    return () => watcher.remove();
  }, [access, settle]);

  return {access, ask, markUnavailable};
}
