import {useLayoutEffect, useRef} from 'react';
import {View, type ViewProps} from 'react-native';

/** A row's size can be reported after the row has gone or moved, and FlashList throws if the list is now shorter. */
export function ListCell({index, onLayout, ...view}: ViewProps & {index: number}) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => {
      latest.current = undefined;
    };
  }, [index, onLayout]);
  return <View {...view} onLayout={event => latest.current?.(event)} />;
}
