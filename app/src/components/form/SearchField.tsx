import {StyleSheet, TextInput, View} from 'react-native';
import {useStrings} from '../../i18n';
import {space, useColors} from '../../theme';
import {Icon, IconButton} from '../ui';
import {useControlStyles, type FieldBinding} from './Field';

export interface SearchFieldProps extends FieldBinding<string> {
  label?: string;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

/** Brings its own margins, to stand above a list. */
export function SearchField({value, onChange, label, autoFocus, onSubmit}: SearchFieldProps) {
  const t = useStrings('common');
  const control = useControlStyles();
  return (
    <View style={[control.box, styles.box]}>
      <Icon name="search" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label ?? t('search')}
        placeholder={label ?? t('search')}
        placeholderTextColor={useColors().muted}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        value={value}
        onChangeText={text => onChange(text)}
        onSubmitEditing={onSubmit}
        style={control.input}
      />
      {value ? <IconButton icon="close" tone="muted" label={t('clearSearch')} onPress={() => onChange('')} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {minHeight: 0, marginHorizontal: space.lg, marginTop: space.sm, paddingLeft: space.md},
});
