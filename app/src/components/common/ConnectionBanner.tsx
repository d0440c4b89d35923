import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStrings} from '../../i18n';
import {useConnection} from '../../store/connection';
import {useUser} from '../../store/session';
import {Banner, SlideIn} from '../ui';

const BACK_ONLINE_MS = 2000;

export function ConnectionBanner() {
  const t = useStrings('common');
  const device = useStrings('device');
  const {online, untrusted} = useConnection();
  const {role} = useUser();
  const [justBack, setJustBack] = useState(false);

  useEffect(() => useConnection.subscribe(connection => setJustBack(connection.online)), []);
  useEffect(() => {
    if (!justBack) return;
    const timer = setTimeout(() => setJustBack(false), BACK_ONLINE_MS);
    return () => clearTimeout(timer);
  }, [justBack]);

  if (online && !justBack) return null;
  const problem = untrusted ? device('untrusted') : t(role === 'driver' ? 'offlineDriver' : 'offline');
  return (
    <View style={styles.clip}>
      <SlideIn from={-40}>
        {online ? (
          <Banner flush kind="success" icon="wifi" text={t('backOnline')} />
        ) : (
          <Banner flush kind="danger" icon="wifi-off" text={problem} />
        )}
      </SlideIn>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
});
