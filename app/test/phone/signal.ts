import {AppState, Platform} from 'react-native';

type Listener = (state: {isConnected: boolean}) => void;

const listeners = new Set<Listener>();
let isConnected = true;

const report = () => listeners.forEach(listener => listener({isConnected}));

export const hasSignal = () => isConnected;

export function setSignal(connected: boolean) {
  isConnected = connected;
  if (Platform.OS === 'android' || AppState.currentState === 'active') report();
}

export const netInfo = {
  configure: jest.fn(),
  refresh: async () => report(),
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({isConnected});
    return () => listeners.delete(listener);
  },
};
