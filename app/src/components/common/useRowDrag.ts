import {useEffect, useRef, useState} from 'react';
import {Animated, type ScrollView, type ScrollViewProps, type ViewProps} from 'react-native';

export interface RowDrag {
  id: string;
  from: number;
  to: number;
  height: number;
}

/** A row held this near an end of the window scrolls the list. */
const EDGE = 24;
const SCROLL_STEP = 12;
const FRAME_MS = 16;
/** A finger that moved less than this tapped. */
const TAP_SLOP = 6;

/** Drags one of a ScrollView's rows, which may differ in height, by its handle. */
export function useRowDrag(ids: string[], onDrop: (drag: RowDrag) => void, onTap: (id: string) => void) {
  const scroller = useRef<ScrollView>(null);
  const [offset] = useState(() => new Animated.Value(0));
  const [drag, setDrag] = useState<RowDrag | null>(null);
  const [sizes] = useState(() => ({rows: new Map<string, number>(), above: 0, window: 0, content: 0, scrolled: 0}));
  const held = useRef<RowDrag & {startY: number; y: number; startScroll: number; moved: boolean}>(null);

  const heightOf = (id: string) => sizes.rows.get(id) ?? 0;
  const topOf = (index: number) => ids.slice(0, index).reduce((top, id) => top + heightOf(id), sizes.above);

  function follow() {
    const row = held.current;
    if (!row?.moved) return;
    const distance = row.y - row.startY + sizes.scrolled - row.startScroll;
    offset.setValue(distance);
    const top = topOf(row.from) + distance;
    let bottom = sizes.above;
    const passed = ids.filter(id => (bottom += heightOf(id)) < top + row.height / 2).length;
    const to = Math.min(passed, ids.length - 1);
    if (to !== row.to) setDrag({...Object.assign(row, {to})});

    const inWindow = top - sizes.scrolled;
    const direction = Number(inWindow + row.height > sizes.window - EDGE) - Number(inWindow < EDGE);
    const y = Math.max(0, Math.min(sizes.scrolled + direction * SCROLL_STEP, sizes.content - sizes.window));
    if (direction !== 0) scroller.current?.scrollTo({y, animated: false});
  }

  useEffect(() => {
    if (!drag) return;
    const timer = setInterval(follow, FRAME_MS);
    return () => clearInterval(timer);
  });

  function letGo() {
    held.current = null;
    offset.setValue(0);
    setDrag(null);
  }

  const handleProps = (id: string): ViewProps => ({
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({nativeEvent: {pageY}}) => {
      const row = {id, from: ids.indexOf(id), to: ids.indexOf(id), height: heightOf(id)};
      held.current = {...row, startY: pageY, y: pageY, startScroll: sizes.scrolled, moved: false};
      setDrag(row);
      // Keeps Android's ScrollView from taking the touch.
      return true;
    },
    onResponderMove: ({nativeEvent: {pageY}}) => {
      if (!held.current) return;
      held.current.y = pageY;
      held.current.moved ||= Math.abs(pageY - held.current.startY) > TAP_SLOP;
      follow();
    },
    onResponderRelease: () => {
      if (held.current?.moved) onDrop(held.current);
      else onTap(id);
      letGo();
    },
    onResponderTerminate: letGo,
  });

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: FRAME_MS,
    onScroll: event => (sizes.scrolled = event.nativeEvent.contentOffset.y),
    onLayout: event => (sizes.window = event.nativeEvent.layout.height),
    onContentSizeChange: (_, height) => (sizes.content = height),
  };
  return {drag, offset, scroller, scrollProps, handleProps, sizes};
}
