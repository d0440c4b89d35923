import {useEffect, useRef} from 'react';
import {useAppNavigation} from '../../navigation/routes';
import {warnBeforeUnload} from '../../platform/page';
import {confirmDiscard} from '../common';

/** Asks before the screen closes while `dirty`. After a save, call the returned `release` and then navigate. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useAppNavigation();
  const released = useRef(false);

  useEffect(() => (dirty ? warnBeforeUnload() : undefined), [dirty]);
  useEffect(() => {
    if (!dirty) return;
    released.current = false;
    return navigation.addListener('beforeRemove', async event => {
      if (released.current) return;
      event.preventDefault();
      if (await confirmDiscard()) navigation.dispatch(event.data.action);
    });
  }, [navigation, dirty]);

  return () => {
    released.current = true;
  };
}
