import NetInfo from '@react-native-community/netinfo';

/** The address that the app was built with, if any. */
export const builtInServerUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const canChangeServer: boolean = true;

export function watchNetwork(healthUrl: string, onChange: (connected: boolean) => void): () => void {
  // Left alone, NetInfo probes a Google address on iOS.
  NetInfo.configure({reachabilityUrl: healthUrl, reachabilityShouldRun: () => false});
  return NetInfo.addEventListener(state => onChange(state.isConnected !== false));
}
