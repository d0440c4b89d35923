import {createContext, use, useEffect, useRef, useState, type RefObject} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';
import {create} from 'zustand';

// An error stands under its field, and the field's label above that.
const ROOM_ABOVE = 160;

const ShownErrors = createContext<Set<View> | null>(null);
const useFailedSaves = create(() => ({count: 0}));

/** Call it once the errors are drawn. */
export const revealFirstError = () => useFailedSaves.setState(({count}) => ({count: count + 1}));

/** The ref of an error's view, which a failed save scrolls to. */
export function useErrorRef(isShown: boolean) {
  const errors = use(ShownErrors);
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!isShown || !view) return;
    errors?.add(view);
    return () => void errors?.delete(view);
  }, [errors, isShown]);
  return ref;
}

const topOf = (view: View) => new Promise<number>(resolve => view.measureInWindow((_left, top) => resolve(top)));

/** The scrolling part of a screen or a sheet. */
export function FormScroll({children, ref, ...scroll}: ScrollViewProps & {ref?: RefObject<ScrollView | null>}) {
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
  const start = useRef<View>(null);
  const [errors] = useState(() => new Set<View>());

  useEffect(() => {
    return useFailedSaves.subscribe(async () => {
      if (errors.size === 0 || !start.current) return;
      const [top = 0, ...tops] = await Promise.all([start.current, ...errors].map(topOf));
      scroller.current?.scrollTo({y: Math.max(0, Math.min(...tops) - top - ROOM_ABOVE)});
    });
  }, [errors, scroller]);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...scroll} ref={scroller}>
      <ShownErrors value={errors}>{children}</ShownErrors>
      <View ref={start} collapsable={false} style={styles.start} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  start: {position: 'absolute', top: 0},
});
