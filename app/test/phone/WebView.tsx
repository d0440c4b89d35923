import {createElement, useImperativeHandle, useLayoutEffect, useRef, type Ref} from 'react';

interface WebViewProps {
  ref: Ref<{injectJavaScript(script: string): void}>;
  onMessage: (event: {nativeEvent: {data: string}}) => void;
}

/** The signature pad's page that is open now. `stroke` takes the whole picture as it stands afterwards. */
export const padPage = {stroke: (_picture: string, _length?: number) => {}};

/** Speaks the messages of react-native-signature-canvas's page, and draws nothing. */
export function WebView({ref, ...props}: WebViewProps) {
  const picture = useRef<string>(null);
  const strokes = useRef<{points: {x: number; y: number}[]}[]>([]);
  const post = (data: string) => props.onMessage({nativeEvent: {data}});
  useImperativeHandle(ref, () => ({
    injectJavaScript(script) {
      if (script.startsWith('readSignature')) post(picture.current ?? 'EMPTY');
      if (script.startsWith('getData')) post(JSON.stringify(strokes.current));
    },
  }));
  useLayoutEffect(() => {
    padPage.stroke = (drawn, length = 200) => {
      post('BEGIN');
      picture.current = drawn;
      strokes.current.push({points: [0, length].map(x => ({x, y: 0}))});
      post('END');
    };
  });
  return createElement('WebView', props);
}
