import {useIsFocused} from '@react-navigation/native';
import type {GoodsCode} from '@wdm/domain';
import {useState} from 'react';
import {Screen, toast} from '../../../components/common';
import {Banner} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {AttachCodeSheet} from '../components/AttachCodeSheet';
import {ScanView} from '../components/ScanView';
import {useCodeOpener} from '../useCodeOpener';

export function ScannerScreen() {
  const t = useStrings('scanning');
  const navigation = useAppNavigation();
  const {open, looking, unknown, forgetUnknown} = useCodeOpener(productId =>
    navigation.navigate('Product', {productId}),
  );
  const [attaching, setAttaching] = useState<GoodsCode | null>(null);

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
            forgetUnknown();
          }}
        />
      )}
    </Screen>
  );
}
