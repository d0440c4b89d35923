import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {QueryClientProvider} from '@tanstack/react-query';
import {useFonts} from 'expo-font';
import {useEffect} from 'react';
import {View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './components/common/ErrorBoundary';
import {Overlays} from './components/common/Sheet';
import {SignInScreen} from './features/account/screens/SignInScreen';
import {GestureRoot} from './platform/GestureRoot';
import type {Notifier} from './services/notifier/Notifier';
import {createSocketNotifier} from './services/notifier/socketNotifier';
import {persister, queryClient} from './services/queryClient';
import {SignedIn} from './SignedIn';
import {restoreSession, SignedInUser, useSession} from './store/session';
import {DisplayProvider, themedStyles} from './theme';

// Tidying the cache reads all of it, which the start need not wait for.
const TIDY_AFTER_MS = 30_000;

const socketNotifier = createSocketNotifier();

function Root({notifier}: {notifier: Notifier}) {
  const styles = useStyles();
  const restored = useSession(session => session.restored);
  const user = useSession(session => session.user);
  useEffect(() => {
    restoreSession();
    const timer = setTimeout(persister.persisterGc, TIDY_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  const [iconsLoaded, iconsFailed] = useFonts(MaterialIcons.font);
  if (!restored || !(iconsLoaded || iconsFailed)) return <View style={styles.root} />;
  return (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary>
            {!user && <SignInScreen />}
            {user && (
              <SignedInUser key={user.id} value={user}>
                <SignedIn notifier={notifier} />
              </SignedInUser>
            )}
            <Overlays />
          </ErrorBoundary>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

export function App({notifier = socketNotifier}: {notifier?: Notifier}) {
  return (
    <DisplayProvider>
      <Root notifier={notifier} />
    </DisplayProvider>
  );
}

const useStyles = themedStyles(colors => ({
  root: {flex: 1, backgroundColor: colors.page},
}));
