import {useState} from 'react';
import {TextField, type FieldBinding} from '../../../components/form';
import {IconButton} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {ScanSheet} from '../../scanning/components/ScanSheet';
import {strings} from '../strings';

export function BarcodeField(field: FieldBinding<string> & {label: string}) {
  const t = useStrings(strings);
  const [scanning, setScanning] = useState(false);
  const scan = <IconButton icon="qr-code-scanner" label={t('scanBarcode')} onPress={() => setScanning(true)} />;
  return (
    <>
      <TextField autoCapitalize="none" autoCorrect={false} trailing={scan} {...field} />
      <ScanSheet
        visible={scanning}
        onClose={() => setScanning(false)}
        onCode={code => {
          field.onChange(code);
          setScanning(false);
        }}
      />
    </>
  );
}
