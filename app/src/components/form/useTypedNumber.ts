import {readTypedNumber, toTypedNumber, type NumberKind} from '@wdm/domain';
import {useState} from 'react';
import {translate, useLocale} from '../../i18n';
import {reportFieldScan} from '../../services/fieldScans';
import {toast} from '../common';
import {ScannedKeys} from './scannedKeys';

/** Stands for text that is not yet one number. Every decimal schema refuses it. */
const UNREADABLE = '?';

interface TypingOptions {
  value: string;
  onChange: (value: string) => void;
  /** Left out for a quantity. */
  reading?: NumberKind;
  /** Text that was typed elsewhere, and which `value` stands for. */
  initialText?: string;
}

/** Keeps what was typed on screen, while the owner holds a decimal string, `''` or `UNREADABLE`. */
export function useTypedNumber({value, onChange, reading, initialText}: TypingOptions) {
  const locale = useLocale();
  const [typed, setTyped] = useState(initialText === undefined ? null : {text: initialText, value});
  const [keys] = useState(() => new ScannedKeys());
  const shown = value === UNREADABLE ? '' : toTypedNumber(value, locale, reading);
  // Typed text counts only while it still means the value: a recycled row or a scan replaces it.
  const text = typed?.value === value ? typed.text : shown;

  function show(next: string) {
    const read = readTypedNumber(next, locale, reading);
    const unread = read.kind === 'empty' ? '' : UNREADABLE;
    const meaning = read.kind === 'number' ? read.value : unread;
    setTyped({text: next, value: meaning});
    onChange(meaning);
  }

  function type(next: string) {
    keys.note(text, next);
    show(next);
  }

  /** If the last keys came from a scanner, takes them out of the field and passes the code on. */
  function takeScan(latestText = text): boolean {
    const scan = keys.end(latestText, reading === undefined);
    if (!scan) return false;
    show(scan.textBefore);
    if (!reportFieldScan(scan.code)) toast.warning(translate('forms', 'notANumber'));
    return true;
  }

  const read = readTypedNumber(text, locale, reading);
  const readings = read.kind === 'ambiguous' ? [read.asGrouped, read.asDecimal] : [];
  return {text, type, takeScan, readings, locale};
}
