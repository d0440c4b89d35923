import {useEffect, type ComponentType} from 'react';
import {create} from 'zustand';
import {ErrorState, LoadingState, Screen} from '../components/common';
import {useStrings} from '../i18n';
import {restartApp} from '../platform/appVersion';
import {ApiError} from '../services/ApiError';
import {checkForUpdate, useOutdated} from '../services/updates';
import {useOnline} from '../store/connection';
import {useUser} from '../store/session';
import type * as LaterScreens from './laterScreens';

const AHEAD_AFTER_MS = 2000;
const NOT_FETCHED = new ApiError('offline', null, 'The screens could not be fetched');

const useLater = create<{screens?: typeof LaterScreens; failed?: boolean}>(() => ({}));

function fetchScreens() {
  useLater.setState({failed: false});
  import('./laterScreens').then(
    screens => useLater.setState({screens}),
    () => useLater.setState({failed: true}),
  );
}

/** Soon after the first screen, so that a signal lost or a server updated later in the day cannot take them away. */
export function useFetchScreensAhead() {
  const {role} = useUser();
  useEffect(() => {
    if (role !== 'manager') return;
    const timer = setTimeout(fetchScreens, AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [role]);
}

async function retry() {
  await checkForUpdate();
  // A server with a newer build no longer has this one's screens.
  if (useOutdated.getState() && restartApp) restartApp();
  else fetchScreens();
}

function Fetching() {
  const t = useStrings('common');
  const online = useOnline();
  const {failed} = useLater();
  useEffect(fetchScreens, [online]);
  return (
    <Screen title={t('loading')}>
      {failed ? <ErrorState error={NOT_FETCHED} onRetry={retry} /> : <LoadingState />}
    </Screen>
  );
}

/** A screen that the first load leaves out. */
export function later(name: keyof typeof LaterScreens): ComponentType {
  return function Later() {
    const Shown = useLater(({screens}) => screens?.[name]) ?? Fetching;
    return <Shown />;
  };
}
