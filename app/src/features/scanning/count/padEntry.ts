import {fitsUnits, isCountable, ONE_UNIT, parseQty, qtyField, readTypedNumber, type Locale} from '@wdm/domain';
import type {TallyLine} from './Tally';

/** A number that is being typed on the pad: how many times a scan counts, or else a line's whole count. */
export interface PadEntry {
  line: TallyLine;
  text: string;
  /** What the scan counted once. */
  each?: bigint;
  /** How often it was scanned, which stands until a number is typed. */
  scans?: bigint;
}

export type PadReading = {qty: bigint | null; problem?: undefined} | {problem: 'unclear' | 'notWhole'};

const MAX_LENGTH = 9;

export function afterKey(text: string, key: string): string {
  if (key === 'Backspace') return text.slice(0, -1);
  return (text === '' && /[.,]/.test(key) ? `0${key}` : text + key).slice(0, MAX_LENGTH);
}

/** The quantity is null while nothing is typed. */
export function readPadEntry({line, text, each}: PadEntry, locale: Locale): PadReading {
  const typed = readTypedNumber(text.replace(/[.,]$/, ''), locale);
  if (typed.kind === 'empty') return {qty: null};
  if (typed.kind !== 'number' || !qtyField.safeParse(typed.value).success) return {problem: 'unclear'};
  const product = parseQty(typed.value) * (each ?? ONE_UNIT);
  const qty = product / ONE_UNIT;
  if (product % ONE_UNIT !== 0n || (qty > 0n && !isCountable(qty))) return {problem: 'unclear'};
  return fitsUnits(qty, line) ? {qty} : {problem: 'notWhole'};
}
