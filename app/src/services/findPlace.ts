import {AppState} from 'react-native';
import {create} from 'zustand';
import {readPosition} from '../platform/position';
import type {Place} from './queue/entries';

const PATIENCE_MS = 4000;
const MAX_AGE_MS = 30_000;

type Problem = 'denied' | 'unavailable';

/** Why the last step has no coordinates. */
export const useLocationProblem = create<Problem | null>(() => null);

/** Where the phone is now. It never fails, and never takes longer than a few seconds. */
export async function findPlace(): Promise<Place | null> {
  const found = await new Promise<Place | Problem>(resolve => {
    const giveUp = () => resolve('unavailable');
    const timer = setTimeout(giveUp, PATIENCE_MS);
    readPosition(MAX_AGE_MS)
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
  useLocationProblem.setState(typeof found === 'string' ? found : null, true);
  return typeof found === 'string' || AppState.currentState === 'background' ? null : found;
}
