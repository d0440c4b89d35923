import {fitsUnits, formatQty, scannedQty, type CodeMatch, type GoodsCode} from '@wdm/domain';
import {useMemo} from 'react';
import {createStore} from 'zustand';
import {useLocale, useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {useScanFeedback} from '../useScanFeedback';
import {afterKey, readPadEntry, type PadEntry} from './padEntry';
import type {Addition, CountChanges, Tally, TallyLine} from './Tally';

export interface ScanNotice {
  kind: 'success' | 'warning' | 'danger' | 'info';
  text: string;
  action?: {label: string; onPress: () => void};
}

interface CountingState {
  notice: ScanNotice | null;
  lastScan: {each: bigint; added: Addition} | null;
  pad: PadEntry | null;
}

interface CountingOptions {
  /** Each scan opens the pad, for where the number is nearly always typed. */
  typeAfterScan?: boolean;
  /** What to say, with its own sound, before this line is counted. */
  warningFor?: (line: TallyLine) => string | undefined;
}

const AT_REST: CountingState = {notice: null, lastScan: null, pad: null};

/** Turns scans and the pad's keys into counts, sounds and a notice. None of it waits for the server. */
export function useCounting(tally: Tally, {typeAfterScan, warningFor}: CountingOptions = {}) {
  const t = useStrings('scanning');
  const format = useFormat();
  const locale = useLocale();
  const signal = useScanFeedback();
  // Scans can come faster than the screen is drawn. A new tally starts afresh: an old Undo must not be offered.
  const {store} = useMemo(() => ({tally, store: createStore(() => AT_REST)}), [tally]);
  const {getState, setState} = store;

  function refuse(text: string): ScanNotice {
    const notice = {kind: 'danger', text} as const;
    signal('wrong');
    // A number typed now is meant for these goods, and must not go to the last.
    setState({...AT_REST, notice});
    return notice;
  }

  function undoWith(revert: () => void, text: string): ScanNotice['action'] {
    const onPress = () => {
      revert();
      setState({...AT_REST, notice: {kind: 'info', text}});
    };
    return {label: t('check.undo'), onPress};
  }

  function add({productId, name}: TallyLine, each: bigint, qty: bigint, inPlaceOf?: Addition) {
    const added = tally.add(productId, qty, inPlaceOf);
    if (!added) return;
    const words = {name, qty: format.qty(formatQty(qty)), excess: format.qty(formatQty(added.excess))};
    const notice: ScanNotice = {
      kind: added.excess > 0n ? 'warning' : 'success',
      text: t(added.excess > 0n ? 'check.addedOver' : 'check.added', words),
      action: undoWith(() => tally.takeBack(added), t('check.tookBack', words)),
    };
    setState({notice, lastScan: {each, added}});
  }

  function reword(shown: ScanNotice | null, better: Partial<ScanNotice>) {
    if (shown && getState().notice === shown) setState({notice: {...shown, ...better}});
  }

  function count(code: GoodsCode, {line, ...match}: CodeMatch & {line: TallyLine}) {
    const each = scannedQty(code, {...match, unit: line.unit});
    if (each === null || !fitsUnits(each, line)) return void refuse(t('check.unusableLabel', {name: line.name}));
    const warning = warningFor?.(line);
    add(line, each, each);
    if (warning) reword(getState().notice, {kind: 'warning', text: warning});
    signal(getState().notice?.kind === 'warning' ? 'over' : 'counted');
    setState({pad: typeAfterScan ? {line, each, text: ''} : null});
  }

  /** False, with the sound of a mistake, while the pad holds something that is no count. */
  function isSettled(): boolean {
    const {pad} = getState();
    const isUnclear = pad !== null && readPadEntry(pad, locale).problem !== undefined;
    if (isUnclear) signal('wrong');
    return !isUnclear;
  }

  function pressKey(key: string) {
    const {pad: before, lastScan} = getState();
    if (!before) return;
    const pad = {...before, text: afterKey(before.text, key)};
    setState({pad});
    const reading = readPadEntry(pad, locale);
    const qty = reading.problem ? null : reading.qty;
    if (pad.each === undefined) tally.set([[pad.line.id, qty]]);
    else add(pad.line, pad.each, qty ?? pad.each, lastScan?.added);
  }

  function multiply() {
    const {pad, lastScan} = getState();
    if (lastScan && !pad) setState({pad: {line: lastScan.added.line, each: lastScan.each, text: ''}});
  }

  /** Opens the pad for a line's whole count, or closes it. */
  function typeCountOf(line: TallyLine | null) {
    if (!isSettled()) return;
    if (line) tally.choose(line);
    setState(line ? {...AT_REST, pad: {line, text: ''}} : {pad: null});
  }

  function setAll(changes: CountChanges, text: string) {
    const before = changes.map(([id]) => [id, tally.countOf(id)] as const);
    tally.choose(null);
    tally.set(changes);
    setState({
      ...AT_REST,
      notice: {kind: 'info', text, action: undoWith(() => tally.set(before), t('check.restored'))},
    });
  }

  return {store, tally, count, refuse, reword, isSettled, pressKey, multiply, typeCountOf, setAll};
}

export type Counting = ReturnType<typeof useCounting>;
