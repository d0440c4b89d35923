import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {setPageTitle} from '../platform/page';

let inFront = '';

export const screenTitle = () => inFront;

/** Not the navigator's `title` option, since setting that draws the whole navigator again. */
export function useScreenTitle(title: string) {
  useFocusEffect(
    useCallback(() => {
      inFront = title;
      setPageTitle(title);
    }, [title]),
  );
}
