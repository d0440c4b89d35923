import {createElement, useImperativeHandle, useLayoutEffect, useRef, type Ref} from 'react';

interface WebViewProps {
  ref: Ref<{injectJavaScript(script: string): void}>;
  onMessage: (event: {nativeEvent: {data: string}}) => void;
}

/** The signature pad's page that is open now. `stroke` takes the whole picture as it stands afterwards. */
export const padPage = {stroke: (_picture: string) => {}};

/** Speaks the messages of react-native-signature-canvas's page, and draws nothing. */
export function WebView({ref, ...props}: WebViewProps) {
  const picture = useRef<string>(null);
  const post = (data: string) => props.onMessage({nativeEvent: {data}});
  useImperativeHandle(ref, () => ({
    injectJavaScript: script => script.startsWith('readSignature') && post(picture.current ?? 'EMPTY'),
  }));
  useLayoutEffect(() => {
    padPage.stroke = drawn => {
      post('BEGIN');
      picture.current = drawn;
      post('END');
    };
  });
  return createElement('WebView', props);
}
