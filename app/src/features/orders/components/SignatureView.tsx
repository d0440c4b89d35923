import type {Signature} from '@wdm/domain';
import {Image, StyleSheet} from 'react-native';
import {Column, Remark, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {useApiQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {radius} from '../../../theme';
import {signatureColors} from '../../../theme/colors';

export function SignatureView({signature}: {signature: Signature}) {
  const t = useStrings('orders');
  const format = useFormat();
  const {data: image, error} = useApiQuery('getSignatureImage', {params: {id: signature.id}});
  const name = signature.signerName;
  return (
    <Column gap="xs">
      {image && (
        <Image
          accessible
          aria-label={t('signatureOf', {name})}
          source={image}
          resizeMode="contain"
          style={styles.ink}
        />
      )}
      {!image && error && <Remark icon="hide-image" tone="muted" text={errorText(error)} />}
      <Text weight="medium">{t('signedBy', {name})}</Text>
      <Text size="small" tone="muted">
        {format.dateTime(signature.signedAt)}
      </Text>
      {signature.clockFlagged && (
        <Remark
          icon="schedule"
          tone="warning"
          text={t('clockFlagged', {time: format.dateTime(signature.receivedAt)})}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  ink: {height: 140, borderRadius: radius.control, backgroundColor: signatureColors.paper},
});
