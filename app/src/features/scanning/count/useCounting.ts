import {fitsUnits, formatQty, scannedQty, type CodeMatch, type GoodsCode} from '@wdm/domain';
import {useMemo} from 'react';
import {createStore} from 'zustand';
import {useLocale, useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {useScanFeedback} from '../useScanFeedback';
import {afterKey, readPadEntry, type PadEntry} from './padEntry';
import {together, type Addition, type CountChanges, type Tally, type TallyLine} from './Tally';

export interface ScanNotice {
  kind: 'success' | 'warning' | 'danger' | 'info';
  text: string;
  action?: {label: string; onPress: () => void};
}

/** Scans of one code in a row. A number that is typed replaces them all, since a camera may well have seen it twice. */
interface ScanRun {
  each: bigint;
  /** 0 once a number has been typed. */
  scans: bigint;
  added: Addition;
  countedAfter: bigint | null;
}

interface CountingState {
  notice: ScanNotice | null;
  lastScan: ScanRun | null;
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

  function add({productId, name}: TallyLine, qty: bigint, inPlaceOf?: Addition) {
    const added = tally.add(productId, qty, inPlaceOf);
    if (!added) return null;
    const words = {name, qty: format.qty(formatQty(qty)), excess: format.qty(formatQty(added.excess))};
    const notice: ScanNotice = {
      kind: added.excess > 0n ? 'warning' : 'success',
      text: t(added.excess > 0n ? 'check.addedOver' : 'check.added', words),
      action: undoWith(() => tally.takeBack(added), t('check.tookBack', words)),
    };
    return {notice, added, countedAfter: tally.countOf(added.line.id)};
  }

  /** The last scans, unless their line has been changed by hand since. */
  function openRun(): ScanRun | null {
    const run = getState().lastScan;
    return run && tally.countOf(run.added.line.id) === run.countedAfter ? run : null;
  }

  function reword(shown: ScanNotice | null, better: Partial<ScanNotice>) {
    if (shown && getState().notice === shown) setState({notice: {...shown, ...better}});
  }

  function count(code: GoodsCode, {line, ...match}: CodeMatch & {line: TallyLine}) {
    const each = scannedQty(code, {...match, unit: line.unit});
    if (each === null || !fitsUnits(each, line)) return void refuse(t('check.unusableLabel', {name: line.name}));
    const last = openRun();
    const run = last?.each === each && last.added.line.productId === line.productId ? last : null;
    // The code has come back into view while its number is being typed.
    if (run && getState().pad?.text) return;
    const warning = warningFor?.(line);
    const scan = add(line, each);
    if (!scan) return;
    const notice: ScanNotice = warning ? {...scan.notice, kind: 'warning', text: warning} : scan.notice;
    const scans = (run?.scans ?? 0n) + 1n;
    const added = run?.scans ? together(run.added, scan.added) : scan.added;
    signal(notice.kind === 'warning' ? 'over' : 'counted');
    setState({
      notice,
      lastScan: {each, scans, added, countedAfter: scan.countedAfter},
      pad: typeAfterScan ? {line, each, scans, text: ''} : null,
    });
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
    const {line, each, scans = 1n} = pad;
    if (each === undefined) return tally.set([[line.id, qty]]);
    const typed = add(line, qty ?? each * scans, lastScan?.added);
    if (typed) setState({notice: typed.notice, lastScan: {...typed, each, scans: pad.text ? 0n : scans}});
  }

  function multiply() {
    const {pad, lastScan: run} = getState();
    if (run && !pad) setState({pad: {line: run.added.line, each: run.each, scans: run.scans || 1n, text: ''}});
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
