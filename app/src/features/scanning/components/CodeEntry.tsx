import {useState} from 'react';
import {TextField} from '../../../components/form';
import {IconButton} from '../../../components/ui';
import {useStrings} from '../../../i18n';

export function CodeEntry({onCode, autoFocus}: {onCode: (code: string) => void; autoFocus: boolean}) {
  const t = useStrings('scanning');
  const [text, setText] = useState('');
  const submit = (code: string) => {
    setText('');
    if (code.trim() !== '') onCode(code);
  };
  return (
    <TextField
      label={t('entry.label')}
      value={text}
      onChange={setText}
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
