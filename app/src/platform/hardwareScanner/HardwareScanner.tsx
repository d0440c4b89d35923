import {useEffect, useRef} from 'react';
import {Keyboard, StyleSheet, TextInput} from 'react-native';
import type {HardwareScannerProps} from './types';
import {useCodeField} from './useCodeField';

const REFOCUS_MS = 400;

/**
 * Hears a scanner that acts as a keyboard. A phone sends keys only to a focused field, so an invisible one holds
 * the focus, without the on-screen keyboard, whenever no other field wants it.
 */
export function HardwareScanner({onCode}: HardwareScannerProps) {
  const field = useRef<TextInput>(null);
  const {text, type, submit} = useCodeField(onCode);

  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) field.current?.focus();
    }, REFOCUS_MS);
    // Android leaves a field focused after its keyboard is put away.
    const keyboard = Keyboard.addListener('keyboardDidHide', () => field.current?.focus());
    return () => {
      clearInterval(timer);
      keyboard.remove();
    };
  }, []);

  return (
    <TextInput
      ref={field}
      testID="hardware-scanner"
      style={styles.invisible}
      aria-hidden
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      value={text}
      onChangeText={type}
      onSubmitEditing={event => submit(event.nativeEvent.text)}
    />
  );
}

const styles = StyleSheet.create({
  invisible: {position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0},
});
