import {GROUP_SEPARATOR} from '@wdm/domain';
import {useEffect, useEffectEvent} from 'react';
import type {HardwareScannerProps} from './types';

const MAX_KEY_GAP_MS = 250;
const SHORT_NUMBER = /^\d{0,6}([.,]\d{0,4})?$/;
/** Only speed tells a short code of digits from a typed number: this many keys, at this average gap. */
const BURST = {keys: 3, gapMs: 40};

function characterOf(event: KeyboardEvent): string {
  if (event.ctrlKey && event.key === ']') return GROUP_SEPARATOR;
  const isShortcut = event.metaKey || (event.ctrlKey && !event.altKey);
  return event.key.length === 1 && !isShortcut ? event.key : '';
}

/** Hears a scanner that acts as a keyboard: quick keys that end in Enter or Tab. Fields keep their keys. */
export function HardwareScanner({onCode, onKey}: HardwareScannerProps) {
  const report = useEffectEvent(onCode);
  /** False if nobody wants them. */
  const passOn = useEffectEvent((keys: string[]) => {
    for (const key of keys) onKey?.(key);
    return onKey !== undefined;
  });

  useEffect(() => {
    let run = {text: '', startedAt: 0, lastKeyAt: 0};
    let isTypingNumber = false;
    let pause: ReturnType<typeof setTimeout>;

    function endByPause() {
      if (run.text !== '' && SHORT_NUMBER.test(run.text)) isTypingNumber = passOn([...run.text]);
      run.text = '';
    }

    function endByKey(event: KeyboardEvent) {
      const {text, startedAt} = run;
      const isBurst = text.length >= BURST.keys && event.timeStamp - startedAt <= text.length * BURST.gapMs;
      const isNumber = text === '' ? isTypingNumber : !isBurst && SHORT_NUMBER.test(text);
      run.text = '';
      isTypingNumber = false;
      if (isNumber && passOn([...text, 'Enter'])) return swallow(event);
      if (text === '') return;
      swallow(event);
      report(text);
    }

    function hear(event: KeyboardEvent) {
      if (event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement) {
        // A field would drop a GS1 label's separator, and its weight would then read as part of its lot.
        if (characterOf(event) === GROUP_SEPARATOR) document.execCommand('insertText', false, GROUP_SEPARATOR);
        return;
      }
      clearTimeout(pause);
      if (event.key === 'Backspace' || event.timeStamp - run.lastKeyAt > MAX_KEY_GAP_MS) endByPause();
      if (event.key === 'Backspace') return void passOn([event.key]);
      if (event.key === 'Enter' || event.key === 'Tab') return endByKey(event);
      if (run.text === '' && event.key === ' ') return;
      const startedAt = run.text === '' ? event.timeStamp : run.startedAt;
      run = {text: run.text + characterOf(event), startedAt, lastKeyAt: event.timeStamp};
      // In two halves: after the page was busy, the keys that are waiting are heard in between.
      if (passOn([]))
        pause = setTimeout(() => (pause = setTimeout(endByPause, MAX_KEY_GAP_MS / 2)), MAX_KEY_GAP_MS / 2);
      // A space inside a code must not press the focused button.
      if (event.key === ' ') swallow(event);
    }

    window.addEventListener('keydown', hear, true);
    return () => {
      clearTimeout(pause);
      window.removeEventListener('keydown', hear, true);
    };
  }, []);

  return null;
}

function swallow(event: KeyboardEvent) {
  event.preventDefault();
  event.stopPropagation();
}
