import {useIsFocused} from '@react-navigation/native';
import {readCode, type GoodsCode} from '@wdm/domain';
import {useState} from 'react';
import {Screen, toast} from '../../../components/common';
import {Banner} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {useAppNavigation} from '../../../navigation/routes';
import {useScanFeedback} from '../useScanFeedback';
import {callApi} from '../../../services/api';
import {ApiError} from '../../../services/ApiError';
import {AttachCodeSheet} from '../components/AttachCodeSheet';
import {ScanView} from '../components/ScanView';

export function ScannerScreen() {
  const t = useStrings('scanning');
  const navigation = useAppNavigation();
  const signal = useScanFeedback();
  const [looking, setLooking] = useState(false);
  const [unknown, setUnknown] = useState<GoodsCode | null>(null);
  const [attaching, setAttaching] = useState<GoodsCode | null>(null);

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
      else navigation.navigate('Product', {productId: found.productId});
    } catch (error) {
      signal('wrong');
      toast.error(errorText(error));
      const read = readCode(code);
      if (read.kind === 'goods' && error instanceof ApiError && error.code === 'code_not_recognised') setUnknown(read);
    } finally {
      setLooking(false);
    }
  }

  function attach() {
    toast.clear();
    setAttaching(unknown);
  }

  const offer = unknown && (
    <Banner
      kind="info"
      icon="qr-code"
      text={unknown.text}
      maxLines={2}
      action={{label: t('attach.offer'), onPress: attach}}
    />
  );
  return (
    <Screen title={t('scanner')}>
      <ScanView
        active={useIsFocused()}
        paused={attaching !== null}
        hint={t(looking ? 'hint.looking' : 'hint.anything')}
        notice={offer}
        onCode={open}
      />
      {attaching && (
        <AttachCodeSheet
          code={attaching}
          onClose={() => {
            setAttaching(null);
            setUnknown(null);
          }}
        />
      )}
    </Screen>
  );
}
