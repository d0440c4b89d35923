import type * as phone from './position';

// Without a limit, a browser keeps searching after nobody waits for the answer.
const GIVE_UP_MS = 10_000;

export const readPosition: typeof phone.readPosition = ({maxAgeMs}) =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy}),
      error => (error.code === error.PERMISSION_DENIED ? resolve('denied') : reject(error)),
      {maximumAge: maxAgeMs, timeout: GIVE_UP_MS, enableHighAccuracy: true},
    ),
  );

export const openLocationSettings: typeof phone.openLocationSettings = null;
