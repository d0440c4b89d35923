import {
  formatQty,
  readCode,
  scannedQty,
  type GoodsCode,
  type Order,
  type OrderLine,
  type ProductCode,
} from '@wdm/domain';
import {useMemo, useState} from 'react';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {useAppNavigation} from '../../../navigation/routes';
import {useScanFeedback} from '../useScanFeedback';
import {callApi} from '../../../services/api';
import {ApiError} from '../../../services/ApiError';
import {refreshQueries} from '../../../services/queryClient';
import {useFormat} from '../../../store/settings';
import {indexCodes} from './codeIndex';
import type {Tally} from './Tally';

export interface ScanNotice {
  kind: 'success' | 'warning' | 'danger' | 'info';
  text: string;
  action?: {label: string; onPress: () => void};
}

interface CountingScans {
  order: Order;
  codes: readonly ProductCode[];
  tally: Tally;
  onAttach: (code: GoodsCode) => void;
}

/** Turns each scan into a count, a sound and a notice. The count never waits for the server. */
export function useCountingScans({order, codes, tally, onAttach}: CountingScans) {
  const t = useStrings('scanning');
  const format = useFormat();
  const navigation = useAppNavigation();
  const signal = useScanFeedback();
  const find = useMemo(() => indexCodes(order.lines, codes), [order.lines, codes]);
  // A notice belongs to its count: after the order is amended, an old Undo must not be offered.
  const [shown, setShown] = useState<{notice: ScanNotice; tally: Tally} | null>(null);
  const show = (notice: ScanNotice) => setShown({notice, tally});

  function refuse(text: string): ScanNotice {
    const notice = {kind: 'danger', text} as const;
    signal('wrong');
    show(notice);
    return notice;
  }

  function undoWith(revert: () => void, text: string): ScanNotice['action'] {
    const onPress = () => {
      revert();
      show({kind: 'info', text});
    };
    return {label: t('check.undo'), onPress};
  }

  function count(code: GoodsCode, {productId, name, unit}: OrderLine, packQty: bigint) {
    const qty = scannedQty(code, {unit, packQty});
    const added = qty !== null && tally.add(productId, qty);
    if (!added) return void refuse(t('check.unusableLabel', {name}));
    const words = {name, qty: format.qty(formatQty(qty)), excess: format.qty(formatQty(added.excess))};
    const isOver = added.excess > 0n;
    signal(isOver ? 'over' : 'counted');
    show({
      kind: isOver ? 'warning' : 'success',
      text: t(isOver ? 'check.addedOver' : 'check.added', words),
      action: undoWith(() => tally.takeBack(added), t('check.tookBack', words)),
    });
  }

  function switchTo(orderId: string) {
    if (!navigation.isFocused()) return;
    signal('counted');
    navigation.replace('OrderCheck', {orderId});
  }

  /** The refusal has sounded already. With a connection, the server then says what the goods are. */
  async function explain(raw: string, code: GoodsCode, refusal: ScanNotice) {
    const reword = (better: Partial<ScanNotice>) =>
      setShown(now => (now?.notice === refusal ? {tally, notice: {...refusal, ...better}} : now));
    try {
      const found = await callApi('scan', {body: {code: raw}});
      if (found.kind === 'order') return switchTo(found.orderId);
      const isNewCode = order.lines.some(line => line.productId === found.productId);
      if (isNewCode) await refreshQueries();
      reword({text: t(isNewCode ? 'check.scanAgain' : 'check.wrongGoods', {name: found.name})});
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'code_not_recognised')) return;
      reword({text: errorText(error), action: {label: t('attach.offer'), onPress: () => onAttach(code)}});
    }
  }

  async function openOtherOrder(raw: string) {
    try {
      const found = await callApi('scan', {body: {code: raw}});
      if (found.kind === 'order') switchTo(found.orderId);
    } catch (error) {
      refuse(errorText(error));
    }
  }

  function scan(raw: string) {
    const code = readCode(raw);
    if (code.kind === 'order') {
      // The slip that opened this order is often still in view.
      if (code.qrToken !== order.qrToken) openOtherOrder(raw);
      return;
    }
    const known = find(code);
    if (known) count(code, known.line, known.packQty);
    else explain(raw, code, refuse(t('check.notOnOrder')));
  }

  function setAll(to: 'expected' | 'notCounted') {
    const before = tally.setAll(to);
    show({kind: 'info', text: t(`check.allSet.${to}`), action: undoWith(() => tally.set(before), t('check.restored'))});
  }

  return {scan, count, setAll, notice: shown?.tally === tally ? shown.notice : null};
}
