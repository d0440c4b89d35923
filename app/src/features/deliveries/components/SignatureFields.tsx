import {signerNameField} from '@wdm/domain';
import {useState} from 'react';
import {Image, Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {z} from 'zod';
import {FieldError, TextField, type FieldBinding} from '../../../components/form';
import {Button, Chips, Column, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {MAX_PAD_WIDTH, SignaturePad} from '../../../platform/SignaturePad';
import {radius, space, themedStyles, TOUCH_TARGET} from '../../../theme';
import {signatureColors} from '../../../theme/colors';
import {pngUri} from '../../../utils/png';

export const signatureFormSchema = z.object({signerName: signerNameField, image: z.string().min(1, 'required')});
export type SignatureValues = z.infer<typeof signatureFormSchema>;
export const NO_SIGNATURE: SignatureValues = {signerName: '', image: ''};

/** What the rest of the screen needs, banners and errors included. */
const ROOM_AROUND_PAD = 470;

interface SignatureFieldsProps {
  name: FieldBinding<string>;
  image: FieldBinding<string>;
  usualNames?: string[];
}

/** Never put these in anything that scrolls: a downward stroke would move the page. */
export function SignatureFields({name, image, usualNames = []}: SignatureFieldsProps) {
  const t = useStrings('deliveries');
  const styles = useStyles();
  const offersNames = usualNames.length > 1;
  const windowHeight = useWindowDimensions().height - (offersNames ? TOUCH_TARGET : 0);
  // Fixed at the start, so that the keyboard cannot shrink the pad and cut what is drawn.
  const [height] = useState(Math.min(300, Math.max(140, windowHeight - ROOM_AROUND_PAD)));
  const [earlier, setEarlier] = useState(image.value);
  const [padNumber, setPadNumber] = useState(0);

  function clear() {
    setEarlier('');
    setPadNumber(padNumber + 1);
    image.onChange('');
  }

  return (
    <Column gap="none" style={styles.fields}>
      <TextField
        label={t('signerName')}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        selectTextOnFocus={usualNames.includes(name.value)}
        {...name}
      />
      {offersNames && (
        <View style={styles.edgeToEdge}>
          <Chips
            label={t('usualSigners')}
            options={usualNames.map(label => ({label, value: label}))}
            value={name.value}
            onChange={name.onChange}
          />
        </View>
      )}
      <Row>
        <Column grow>
          {image.error ? (
            <FieldError error={t('noSignature')} />
          ) : (
            <Text size="small" weight="medium">
              {t('signHere')}
            </Text>
          )}
        </Column>
        <Button variant="plain" icon="refresh" label={t('clear')} disabled={!image.value} onPress={clear} />
      </Row>
      <View role="img" aria-label={t('signaturePad')} style={[styles.pad, {height}, !!image.error && styles.invalid]}>
        {earlier ? (
          <Image source={{uri: pngUri(earlier)}} resizeMode="contain" style={StyleSheet.absoluteFill} />
        ) : (
          <SignaturePad key={padNumber} onStrokeStart={Keyboard.dismiss} onChange={image.onChange} />
        )}
        <View style={styles.baseline} />
      </View>
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  fields: {width: '100%', maxWidth: MAX_PAD_WIDTH, alignSelf: 'center'},
  edgeToEdge: {marginHorizontal: -space.lg},
  pad: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: signatureColors.paper,
  },
  invalid: {borderColor: colors.danger},
  baseline: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    bottom: '22%',
    height: 1,
    opacity: 0.2,
    backgroundColor: signatureColors.ink,
    pointerEvents: 'none',
  },
}));
