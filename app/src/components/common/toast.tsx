import {useEffect, useRef} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import FlashMessage, {type MessageComponentProps} from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {create} from 'zustand';
import {space, TOUCH_TARGET} from '../../theme';
import {Banner, Touchable} from '../ui';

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
  const onPress = useToast(state => state.latest?.onPress);
  const banner = <Banner kind={message.type as Kind} text={message.message} />;
  if (!onPress) return <View style={styles.body}>{banner}</View>;
  const open = () => {
    toast.clear();
    onPress();
  };
  return (
    <Touchable onPress={open} style={styles.body}>
      {banner}
    </Touchable>
  );
}

/** Lies over the title, where it covers neither Back, the bell, nor the filters below. */
export function ToastHost() {
  const {top} = useSafeAreaInsets();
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
  host: {position: 'absolute', left: TOUCH_TARGET, right: TOUCH_TARGET, bottom: 0, pointerEvents: 'box-none'},
  body: {width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: space.xs, paddingTop: 10},
});
