import {readCode, type CountingSheet, type GoodsCode, type ProductCode, type ScanResult} from '@wdm/domain';
import {useMemo} from 'react';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {useAppNavigation} from '../../../navigation/routes';
import {callApi} from '../../../services/api';
import {ApiError} from '../../../services/ApiError';
import {useScanFeedback} from '../useScanFeedback';
import {indexCodes} from './codeIndex';
import type {Counting, ScanNotice} from './useCounting';

export interface CodeReading {
  codes: readonly ProductCode[];
  onReloadCodes: () => Promise<CountingSheet | undefined>;
  /** What to say of goods that are not being counted. With a connection they are then named. */
  foreignGoods: (product?: Extract<ScanResult, {kind: 'product'}>) => Pick<ScanNotice, 'text' | 'action'>;
  /** The slip that opened this count is often still in view. */
  ownQrToken?: string;
  onOrder: (orderId: string) => void;
}

/** Counts a code that the phone knows. Any other is refused at once, and the server is then asked what it is. */
export function useCodeReading(counting: Counting, reading: CodeReading, onAttach: (code: GoodsCode) => void) {
  const t = useStrings('scanning');
  const navigation = useAppNavigation();
  const signal = useScanFeedback();
  const {tally} = counting;
  const find = useMemo(() => indexCodes(tally, reading.codes), [tally, reading.codes]);

  async function lookUp(raw: string) {
    const found = await callApi('scan', {body: {code: raw}});
    if (found.kind === 'product') return found;
    if (navigation.isFocused()) {
      signal('counted');
      reading.onOrder(found.orderId);
    }
    return null;
  }

  async function explain(raw: string, code: GoodsCode): Promise<Partial<ScanNotice>> {
    try {
      const product = await lookUp(raw);
      if (!product) return {};
      const sheet = await reading.onReloadCodes();
      const isNew = sheet?.products.some(({id}) => id === product.productId);
      return isNew ? {text: t('check.scanAgain', {name: product.name})} : reading.foreignGoods(product);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 404) return {};
      const attach = {label: t('attach.offer'), onPress: () => onAttach(code)};
      return {text: errorText(error), action: error.code === 'code_not_recognised' ? attach : undefined};
    }
  }

  return async function read(raw: string) {
    const code = readCode(raw);
    if ((code.kind === 'order' && code.qrToken === reading.ownQrToken) || !counting.isSettled()) return;
    if (code.kind === 'order') return void lookUp(raw).catch(error => counting.refuse(errorText(error)));
    const known = find(code);
    if (known) return counting.count(code, known);
    const refusal = counting.refuse(reading.foreignGoods().text);
    counting.reword(refusal, await explain(raw, code));
  };
}
