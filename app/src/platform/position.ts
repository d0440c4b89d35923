import * as Location from 'expo-location';
import {Linking} from 'react-native';
import type {Place} from '../services/queue/entries';

/** One reading, never a watch. It rejects when the phone cannot tell, and may take any time. */
export async function readPosition(maxAgeMs: number): Promise<Place | 'denied'> {
  let permission = await Location.getForegroundPermissionsAsync();
  // Android would ask a second time after a no, at a customer's door.
  if (permission.status === 'undetermined') permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return 'denied';
  const {coords} =
    (await Location.getLastKnownPositionAsync({maxAge: maxAgeMs})) ??
    (await Location.getCurrentPositionAsync({accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false}));
  return {lat: coords.latitude, lng: coords.longitude};
}

export const openLocationSettings: (() => void) | null = () => Linking.openSettings();
