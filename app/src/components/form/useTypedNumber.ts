import {readTypedNumber, toTypedNumber} from '@wdm/domain';
import {useState} from 'react';
import {useLocale} from '../../i18n';

/** Stands for text that is not yet one number. Every decimal schema refuses it. */
export const UNREADABLE = '?';

/** Keeps what was typed on screen, while the owner holds a decimal string, `''` or `UNREADABLE`. */
export function useTypedNumber(value: string, onChange: (value: string) => void, decimals?: number) {
  const locale = useLocale();
  const [typed, setTyped] = useState<{text: string; value: string} | null>(null);
  const shown = value === UNREADABLE ? '' : toTypedNumber(value, locale);
  // Typed text counts only while it still means the value: a recycled row or a scan replaces it.
  const text = typed?.value === value ? typed.text : shown;
  const reading = readTypedNumber(text, locale, decimals);

  function type(next: string) {
    const read = readTypedNumber(next, locale, decimals);
    const unread = read.kind === 'empty' ? '' : UNREADABLE;
    const meaning = read.kind === 'number' ? read.value : unread;
    setTyped({text: next, value: meaning});
    onChange(meaning);
  }

  const readings = reading.kind === 'ambiguous' ? [reading.asGrouped, reading.asDecimal] : [];
  return {text, type, readings, locale};
}
