import {useSyncExternalStore} from 'react';
import type {Tally} from './Tally';

/** Renders again only when this one value changes. */
export const useTallyValue = <Value>(tally: Tally, read: () => Value): Value =>
  useSyncExternalStore(tally.subscribe, read);
