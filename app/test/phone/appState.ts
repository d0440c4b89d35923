import {AppState, type AppStateStatus} from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
});

export function moveAppTo(state: AppStateStatus) {
  AppState.currentState = state;
  for (const listener of [...listeners]) listener(state);
}

moveAppTo('active');
