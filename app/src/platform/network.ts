import NetInfo from '@react-native-community/netinfo';
import {onForeground} from '../utils/onForeground';

/** The address that the app was built with, if any. */
export const builtInServerUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const canChangeServer: boolean = true;

export function watchNetwork(healthUrl: string, onChange: (connected: boolean) => void): () => void {
  // Left alone, NetInfo probes a Google address on iOS.
  NetInfo.configure({reachabilityUrl: healthUrl, reachabilityShouldRun: () => false});
  const stopListening = NetInfo.addEventListener(state => onChange(state.isConnected !== false));
  // iOS does not report a signal that came back while the app was in the background.
  const stopRefreshing = onForeground(NetInfo.refresh);
  return () => {
    stopListening();
    stopRefreshing();
  };
}
