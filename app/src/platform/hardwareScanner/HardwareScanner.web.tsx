import {GROUP_SEPARATOR} from '@wdm/domain';
import {useEffect, useEffectEvent} from 'react';
import type {HardwareScannerProps} from './types';

const MAX_KEY_GAP_MS = 250;
/** In a number field only speed tells a scanner from a person: this many keys, at this average gap. */
const BURST = {keys: 6, gapMs: 40};

/** Sets the text past React's own record of it, so that the field's `onChangeText` runs. */
function restoreText(field: HTMLInputElement, text: string) {
  Reflect.set(HTMLInputElement.prototype, 'value', text, field);
  field.dispatchEvent(new Event('input', {bubbles: true}));
}

function characterOf(event: KeyboardEvent): string {
  if (event.ctrlKey && event.key === ']') return GROUP_SEPARATOR;
  const isShortcut = event.metaKey || (event.ctrlKey && !event.altKey);
  return event.key.length === 1 && !isShortcut ? event.key : '';
}

/** Hears a scanner that acts as a keyboard: quick keys that end in Enter or Tab. Text fields keep their keys. */
export function HardwareScanner({onCode}: HardwareScannerProps) {
  const report = useEffectEvent(onCode);

  useEffect(() => {
    let run = {code: '', startedAt: 0, lastKeyAt: 0, textBefore: ''};

    function onKey(event: KeyboardEvent) {
      const field = event.target instanceof HTMLInputElement ? event.target : null;
      if (event.target instanceof HTMLTextAreaElement || (field && field.inputMode !== 'decimal')) return;
      if (run.code === '' || event.timeStamp - run.lastKeyAt > MAX_KEY_GAP_MS) {
        run = {code: '', startedAt: event.timeStamp, lastKeyAt: 0, textBefore: field?.value ?? ''};
      }
      run.lastKeyAt = event.timeStamp;

      if (event.key !== 'Enter' && event.key !== 'Tab') {
        if (run.code === '' && event.key === ' ') return;
        run.code += characterOf(event);
        // A space inside a code must not press the focused button.
        if (!field && event.key === ' ') swallow(event);
        return;
      }

      const {code, startedAt, textBefore} = run;
      run.code = '';
      const isBurst = code.length >= BURST.keys && event.timeStamp - startedAt <= code.length * BURST.gapMs;
      if (field ? !isBurst : code === '') return;
      swallow(event);
      if (field) {
        restoreText(field, textBefore);
        field.blur();
      }
      report(code);
    }

    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, []);

  return null;
}

function swallow(event: KeyboardEvent) {
  event.preventDefault();
  event.stopPropagation();
}
