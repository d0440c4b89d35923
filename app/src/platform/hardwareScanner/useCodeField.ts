import {useRef, useState} from 'react';
import type {TextInputChangeEvent} from 'react-native';

/**
 * The state of a field that takes one code after another. A phone ignores an order to empty a field once a newer key has
 * come, so the next code may stand behind the last. It also counts its edits, and each edit adds a character: that
 * tells a field that was not emptied from a code that starts like the last.
 */
export function useCodeField(onCode: (code: string) => void) {
  const [text, setText] = useState('');
  const edits = useRef(0);
  const last = useRef({text: '', edits: 0});

  function onChange({nativeEvent}: TextInputChangeEvent) {
    edits.current = nativeEvent.eventCount;
    setText(nativeEvent.text);
  }

  function submit(whole: string) {
    const added = whole.slice(last.current.text.length);
    const wasKept = whole.startsWith(last.current.text) && added.length >= edits.current - last.current.edits;
    last.current = {text: whole, edits: edits.current};
    setText('');
    const code = wasKept ? added : whole;
    if (code.trim() !== '') onCode(code);
  }

  return {text, onChange, submit};
}
