import {Image, StyleSheet} from 'react-native';
import {Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery} from '../../../services/queries';
import {radius} from '../../../theme';
import {signatureColors} from '../../../theme/colors';

export function SignatureImage({uri, signerName}: {uri: string | undefined; signerName: string}) {
  const t = useStrings('deliveries');
  return (
    <Row gap="md">
      <Text grow size="small" weight="medium">
        {t('signedBy', {name: signerName})}
      </Text>
      {uri && <Image source={{uri}} aria-label={t('signature')} resizeMode="contain" style={styles.image} />}
    </Row>
  );
}

/** One that the server has. */
export function FiledSignature({imageKey: id, signerName}: {imageKey: string; signerName: string}) {
  return <SignatureImage uri={useApiQuery('getSignatureImage', {params: {id}}).data?.uri} signerName={signerName} />;
}

const styles = StyleSheet.create({
  image: {width: 96, height: 64, borderRadius: radius.control, backgroundColor: signatureColors.paper},
});
