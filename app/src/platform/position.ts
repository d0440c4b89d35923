import * as Location from 'expo-location';
import {Linking} from 'react-native';
import type {Place} from '../services/queue/entries';
import {storedText} from '../services/storedValues';

interface Wanted {
  maxAgeMs: number;
  withinMetres: number;
}

export interface Reading extends Place {
  /** How far off it may be, in metres. */
  accuracy: number | null;
}

// Android reports a lapsed "Only this time" exactly as a first no, so the last answer has to be remembered here.
const lastAnswer = storedText('location.answer');

async function isAllowed(): Promise<boolean> {
  const {granted, status, canAskAgain} = await Location.getForegroundPermissionsAsync();
  const ask = !granted && canAskAgain && (status === 'undetermined' || (await lastAnswer.read()) !== 'no');
  const allowed = ask ? (await Location.requestForegroundPermissionsAsync()).granted : granted;
  await lastAnswer.write(allowed ? 'yes' : 'no');
  return allowed;
}

/** One reading, never a watch. It rejects when the phone cannot tell, and may take any time. */
export async function readPosition({maxAgeMs, withinMetres}: Wanted): Promise<Reading | 'denied'> {
  if (!(await isAllowed())) return 'denied';
  const {coords} =
    (await Location.getLastKnownPositionAsync({maxAge: maxAgeMs, requiredAccuracy: withinMetres})) ??
    (await Location.getCurrentPositionAsync({accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false}));
  return {lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy};
}

export const openLocationSettings: (() => void) | null = () => Linking.openSettings();
