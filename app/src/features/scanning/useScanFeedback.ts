import {loadSound} from '../../platform/sound';
import {vibrate} from '../../platform/vibration';

type ScanSignal = 'counted' | 'over' | 'wrong';

const VIBRATIONS = {counted: 'tap', over: 'warning', wrong: 'error'} as const;

let sounds: Record<ScanSignal, () => void> | undefined;

/** One high beep, three pips, or a low falling buzz, each with its own vibration: nobody needs to look. */
export function useScanFeedback() {
  const play = (sounds ??= {
    counted: loadSound(require('../../assets/sounds/scan-counted.wav')),
    over: loadSound(require('../../assets/sounds/scan-over.wav')),
    wrong: loadSound(require('../../assets/sounds/scan-wrong.wav')),
  });
  return (signal: ScanSignal) => {
    vibrate(VIBRATIONS[signal]);
    play[signal]();
  };
}
