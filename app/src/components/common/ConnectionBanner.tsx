import {useEffect, useState} from 'react';
import {useStrings} from '../../i18n';
import {common} from '../../i18n/common';
import {useConnection, useOnline} from '../../store/connection';
import {useUser} from '../../store/session';
import {Banner} from '../ui';

const BACK_ONLINE_MS = 2000;

export function ConnectionBanner() {
  const t = useStrings(common);
  const online = useOnline();
  const {role} = useUser();
  const [justBack, setJustBack] = useState(false);

  useEffect(() => useConnection.subscribe(connection => setJustBack(connection.online)), []);
  useEffect(() => {
    if (!justBack) return;
    const timer = setTimeout(() => setJustBack(false), BACK_ONLINE_MS);
    return () => clearTimeout(timer);
  }, [justBack]);

  if (!online)
    return <Banner flush kind="danger" icon="wifi-off" text={t(role === 'driver' ? 'offlineDriver' : 'offline')} />;
  return justBack ? <Banner flush kind="success" icon="wifi" text={t('backOnline')} /> : null;
}
