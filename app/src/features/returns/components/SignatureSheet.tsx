import {StyleSheet, View} from 'react-native';
import {Sheet} from '../../../components/common';
import {useForm} from '../../../components/form';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {space} from '../../../theme';
import {
  NO_SIGNATURE,
  SignatureFields,
  signatureFormSchema,
  type SignatureValues,
} from '../../deliveries/components/SignatureFields';

interface SignatureSheetProps {
  signature: SignatureValues | undefined;
  onSigned: (signature: SignatureValues) => void;
  onClose: () => void;
}

export function SignatureSheet({signature = NO_SIGNATURE, onSigned, onClose}: SignatureSheetProps) {
  const t = useStrings('returns');
  const title = useStrings('deliveries')('signature');
  const form = useForm({schema: signatureFormSchema, initialValues: signature, onSubmit: onSigned});
  return (
    <Sheet
      fill
      title={title}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button large label={t('useSignature')} onPress={form.submit} />}>
      <View style={styles.still}>
        <SignatureFields name={form.field('signerName')} image={form.field('image')} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  still: {flex: 1, overflow: 'hidden', paddingHorizontal: space.lg},
});
