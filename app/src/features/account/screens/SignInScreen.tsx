import type {Locale} from '@wdm/domain';
import {StatusBar} from 'expo-status-bar';
import {useState} from 'react';
import {Image, KeyboardAvoidingView, ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button, Column, Text} from '../../../components/ui';
import {setLocale, useStrings} from '../../../i18n';
import {canChangeServer} from '../../../platform/network';
import {useSession} from '../../../store/session';
import {space, themedStyles} from '../../../theme';
import {LanguageChips} from '../components/LanguageChips';
import {ServerForm} from '../components/ServerForm';
import {SignInForm} from '../components/SignInForm';
import {readServerAddress} from '../serverAddress';

export function SignInScreen() {
  const t = useStrings('account');
  const styles = useStyles();
  const serverUrl = useSession(session => session.serverUrl);
  const [changingServer, setChangingServer] = useState(false);
  const [chosenLocale, setChosenLocale] = useState<Locale>();
  const askForServer = canChangeServer && (changingServer || 'problem' in readServerAddress(serverUrl));
  return (
    <SafeAreaView style={styles.page}>
      <StatusBar style="auto" />
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column gap="xs" align="center">
            <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.mark} />
            <Text role="heading" size="display" weight="bold" tone="brandText">
              {t('appName')}
            </Text>
            <Text tone="muted" align="center">
              {t('tagline')}
            </Text>
          </Column>
          <Column gap="lg">
            {askForServer ? (
              <ServerForm onDone={() => setChangingServer(false)} />
            ) : (
              <SignInForm chosenLocale={chosenLocale} />
            )}
          </Column>
          <Column gap="none" align="center">
            <LanguageChips
              onChange={locale => {
                setChosenLocale(locale);
                setLocale(locale);
              }}
            />
            {canChangeServer && !askForServer && (
              <Button
                variant="plain"
                icon="dns"
                label={t('server.current', {host: serverUrl.replace('https://', '')})}
                onPress={() => setChangingServer(true)}
              />
            )}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xl,
  },
  mark: {width: 80, height: 80, marginBottom: space.sm, borderRadius: 20},
}));
