import {Component, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useStrings} from '../../i18n';
import {restartApp} from '../../platform/appVersion';
import {forgetAddress} from '../../platform/page';
import {queryClient} from '../../services/queryClient';
import {space, themedStyles} from '../../theme';
import {Text} from '../ui';
import {EmptyState} from './States';

function Failure({cause, onRetry}: {cause: string; onRetry: () => void}) {
  const t = useStrings('device');
  const styles = useStyles();
  // From the first screen and with new answers, since the same ones would fail in the same way.
  function startAgain() {
    forgetAddress();
    queryClient.clear();
    (restartApp ?? onRetry)();
  }
  return (
    <ScrollView role="alert" style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon="error-outline"
        title={t('failure.title')}
        hint={t('failure.hint')}
        action={{label: t('failure.startAgain'), onPress: startAgain}}
      />
      <Text selectable size="caption" tone="muted" align="center" numberOfLines={4}>
        {cause}
      </Text>
    </ScrollView>
  );
}

/** Shows a way on, where an error in a screen would leave the app blank or close it. */
export class ErrorBoundary extends Component<{children: ReactNode}, {cause: string | null}> {
  override state = {cause: null};

  static getDerivedStateFromError = (error: unknown) => ({cause: String(error)});

  override render() {
    const {cause} = this.state;
    return cause === null ? (
      this.props.children
    ) : (
      <Failure cause={cause} onRetry={() => this.setState({cause: null})} />
    );
  }
}

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  content: {flexGrow: 1, padding: space.lg, paddingBottom: 48},
}));
