import {TextField} from '../../../components/form';
import {IconButton} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useCodeField} from '../../../platform/hardwareScanner/useCodeField';

export function CodeEntry({onCode, autoFocus}: {onCode: (code: string) => void; autoFocus: boolean}) {
  const t = useStrings('scanning');
  const {text, type, submit} = useCodeField(onCode);
  return (
    <TextField
      label={t('entry.label')}
      value={text}
      onChange={type}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      // The field stays ready for the next code. React Native for the web knows only this older prop.
      blurOnSubmit={false}
      onSubmitEditing={event => submit(event.nativeEvent.text)}
      trailing={
        <IconButton icon="arrow-forward" tone="actionText" label={t('entry.submit')} onPress={() => submit(text)} />
      }
    />
  );
}
