import {useEffect, useRef} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import FlashMessage, {type MessageComponentProps} from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {create} from 'zustand';
import {BAR_HEIGHT, space} from '../../theme';
import {Banner} from '../ui';

type Kind = 'success' | 'danger' | 'info' | 'warning';

// Kept outside the host, so that a toast outlives the sheet in which it was raised.
const useToast = create<{latest?: {message: string; type: Kind; until: number; onPress?: () => void}}>(() => ({}));

const show = (type: Kind, durationMs: number) => (message: string, onPress?: () => void) => {
  AccessibilityInfo.announceForAccessibility(message);
  useToast.setState({latest: {message, type, until: Date.now() + durationMs, onPress}});
};

export const toast = {
  success: show('success', 2500),
  info: show('info', 4000),
  warning: show('warning', 5000),
  error: show('danger', 5000),
  clear: () => useToast.setState({latest: undefined}),
};

function ToastBody({message}: MessageComponentProps) {
  return (
    <View style={styles.body}>
      <Banner kind={message.type as Kind} text={message.message} />
    </View>
  );
}

/** Lies below the top bar, so that a toast never covers Back or the bell. */
export function ToastHost() {
  const top = useSafeAreaInsets().top + BAR_HEIGHT;
  const flash = useRef<FlashMessage>(null);
  const latest = useToast(state => state.latest);
  useEffect(() => {
    const duration = (latest?.until ?? 0) - Date.now();
    if (latest && duration > 0) flash.current?.showMessage({...latest, duration, onHide: toast.clear});
  }, [latest]);
  return (
    <View style={[styles.host, {top}]}>
      {latest && <FlashMessage ref={flash} position="top" animated={false} MessageComponent={ToastBody} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none'},
  body: {width: '100%', maxWidth: 480, alignSelf: 'center', padding: space.sm},
});
