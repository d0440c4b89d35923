import {useFocusEffect} from '@react-navigation/native';
import type {Category} from '@wdm/domain';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

/** The way down through the categories. It is kept inside the tab, so that the cart stays one tap away. */
export function useCategoryTrail() {
  const [trail, setTrail] = useState<Category[]>([]);
  const up = useCallback(() => setTrail(current => current.slice(0, -1)), []);
  const isInside = trail.length > 0;

  useFocusEffect(
    useCallback(() => {
      if (!isInside || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        up();
        return true;
      });
      return () => listener.remove();
    }, [isInside, up]),
  );

  return {
    category: trail.at(-1),
    parent: trail.at(-2),
    open: (category: Category) => setTrail([...trail, category]),
    up,
  };
}
