import {useRef, useState} from 'react';
import {Platform} from 'react-native';

/**
 * The state of a field that takes one code after another. A phone ignores an order to empty a field once a newer key has
 * come, so the next code may stand behind the last. Emptying it to a space and to nothing by turns tells that from a
 * code that starts like the last. Counting changes would not: Android joins quick ones, and numbers them in twos.
 */
export function useCodeField(onCode: (code: string) => void) {
  const [text, setText] = useState('');
  const reported = useRef('');

  function type(typed: string) {
    if (typed === reported.current || !typed.startsWith(reported.current)) reported.current = '';
    setText(typed);
  }

  function submit(whole: string) {
    const code = whole.slice(whole.startsWith(reported.current) ? reported.current.length : 0).trim();
    const mayStay = Platform.OS !== 'web';
    reported.current = mayStay ? whole : '';
    setText(mayStay && !whole.startsWith(' ') ? ' ' : '');
    if (code !== '') onCode(code);
  }

  return {text, type, submit};
}
