import {useEffect, useEffectEvent, useState} from 'react';
import type {GestureResponderEvent, PressableProps} from 'react-native';
import {admitTap} from '../../platform/doubleTap';
import {finishTyping} from './unfinishedTyping';

export interface PressOptions extends Pick<PressableProps, 'onPress' | 'disabled'> {
  /** Each of several quick taps counts, as on a stepper's plus. */
  repeats?: boolean;
}

/** A press acts once for a double tap, and only on what the screen shows. */
export function useGuardedPress({onPress, disabled, repeats}: PressOptions) {
  const [waiting, setWaiting] = useState<{event: GestureResponderEvent} | null>(null);
  const pressAfterDrawing = useEffectEvent((event: GestureResponderEvent) => disabled || onPress?.(event));
  useEffect(() => {
    if (waiting) pressAfterDrawing(waiting.event);
  }, [waiting]);

  return (event: GestureResponderEvent) => {
    if (event && !admitTap(event, repeats)) return;
    const typing = finishTyping();
    if (typing === 'settled') setWaiting({event});
    else if (typing !== 'asking') onPress?.(event);
  };
}
