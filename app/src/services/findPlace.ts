import {AppState} from 'react-native';
import {create} from 'zustand';
import {readPosition, type Reading} from '../platform/position';
import type {Place} from './queue/entries';

const PATIENCE_MS = 4000;
// With precise location off, a phone is out by kilometres, and the point would put the driver where they never were.
const WANTED = {maxAgeMs: 30_000, withinMetres: 200};

type Problem = 'denied' | 'unavailable' | 'approximate';

function exactPlace(reading: Reading | 'denied'): Place | Problem {
  if (reading === 'denied') return reading;
  const {accuracy, ...place} = reading;
  return (accuracy ?? Infinity) <= WANTED.withinMetres ? place : 'approximate';
}

/** Why the last step has no coordinates. */
export const useLocationProblem = create<Problem | null>(() => null);

/** Where the phone is now. It never fails, and never takes longer than a few seconds. */
export async function findPlace(): Promise<Place | null> {
  const found = await new Promise<Place | Problem>(resolve => {
    const giveUp = () => resolve('unavailable');
    const timer = setTimeout(giveUp, PATIENCE_MS);
    readPosition(WANTED)
      .then(exactPlace)
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
  useLocationProblem.setState(typeof found === 'string' ? found : null, true);
  return typeof found === 'string' || AppState.currentState === 'background' ? null : found;
}
