import {readCode, type GoodsCode} from '@wdm/domain';
import {useState} from 'react';
import {toast} from '../../components/common';
import {errorText} from '../../i18n/errorText';
import {useAppNavigation} from '../../navigation/routes';
import {callApi} from '../../services/api';
import {ApiError} from '../../services/ApiError';
import {useScanFeedback} from './useScanFeedback';

/** Opens what a code stands for. `unknown` is the last code, if it could be attached to a product. */
export function useCodeOpener(onProduct: (productId: string) => void) {
  const navigation = useAppNavigation();
  const signal = useScanFeedback();
  const [looking, setLooking] = useState(false);
  const [unknown, setUnknown] = useState<GoodsCode | null>(null);

  async function open(code: string) {
    setUnknown(null);
    setLooking(true);
    try {
      const found = await callApi('scan', {body: {code}});
      // Of two codes seen at once, the first answer wins.
      if (!navigation.isFocused()) return;
      signal('counted');
      toast.clear();
      if (found.kind === 'order') navigation.navigate('OrderCheck', {orderId: found.orderId});
      else onProduct(found.productId);
    } catch (error) {
      signal('wrong');
      toast.error(errorText(error));
      const read = readCode(code);
      if (read.kind === 'goods' && error instanceof ApiError && error.code === 'code_not_recognised') setUnknown(read);
    } finally {
      setLooking(false);
    }
  }

  return {open, looking, unknown, forgetUnknown: () => setUnknown(null)};
}
