import {useEffect, useEffectEvent, type CSSProperties, type RefObject} from 'react';
import type {LayoutChangeEvent, ViewProps} from 'react-native';

/** A View's `onLayout` walks all of its ancestors to find its place, and FlashList needs only a row's size. */
export function ListCell({ref, onLayout, style, children}: ViewProps & {ref: RefObject<HTMLDivElement>}) {
  const report = useEffectEvent((layout: DOMRectReadOnly) =>
    onLayout?.({nativeEvent: {layout}} as unknown as LayoutChangeEvent),
  );
  useEffect(() => {
    const observer = new ResizeObserver(([row]) => row?.target.isConnected && report(row.contentRect));
    observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref]);
  return (
    <div ref={ref} className="view" style={style as CSSProperties}>
      {children}
    </div>
  );
}
