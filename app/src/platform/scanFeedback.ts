import {useAudioPlayer} from 'expo-audio';
import {impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType} from 'expo-haptics';

export type ScanSignal = 'counted' | 'over' | 'wrong';

const VIBRATIONS = {
  counted: () => impactAsync(ImpactFeedbackStyle.Medium),
  over: () => notificationAsync(NotificationFeedbackType.Warning),
  wrong: () => notificationAsync(NotificationFeedbackType.Error),
};

/** One high beep, three pips, or a low falling buzz, each with its own vibration: nobody needs to look. */
export function useScanFeedback() {
  const players = {
    counted: useAudioPlayer(require('../assets/sounds/scan-counted.wav')),
    over: useAudioPlayer(require('../assets/sounds/scan-over.wav')),
    wrong: useAudioPlayer(require('../assets/sounds/scan-wrong.wav')),
  };
  return (signal: ScanSignal) => {
    VIBRATIONS[signal]();
    players[signal].seekTo(0).then(() => players[signal].play());
  };
}
