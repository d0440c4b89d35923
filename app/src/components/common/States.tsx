import type {ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useStrings} from '../../i18n';
import {errorText} from '../../i18n/errorText';
import type {ApiError} from '../../services/ApiError';
import {radius, space, themedStyles, useColors} from '../../theme';
import {Button, Icon, Text, type IconName} from '../ui';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: {label: string; onPress: () => void};
}

export function EmptyState({icon, title, hint, action}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.circle}>
        <Icon name={icon} size={36} tone="actionText" />
      </View>
      <Text size="title" weight="medium" align="center">
        {title}
      </Text>
      {hint ? (
        <Text size="small" tone="muted" align="center" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {action && <Button variant="outline" {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState() {
  const t = useStrings('common');
  const colors = useColors();
  return (
    <View style={useStyles().state}>
      <ActivityIndicator size="large" aria-label={t('loading')} color={colors.accent} />
    </View>
  );
}

export function ErrorState({error, onRetry}: {error: ApiError; onRetry: () => void}) {
  const t = useStrings('common');
  return (
    <EmptyState
      icon={error.code === 'offline' ? 'cloud-off' : 'error-outline'}
      title={t('loadFailed')}
      hint={errorText(error)}
      action={{label: t('retry'), onPress: onRetry}}
    />
  );
}

interface LoadedProps<Data> {
  query: {data: Data | undefined; error: ApiError | null; refetch: () => unknown};
  children: (data: Data) => ReactNode;
}

/** Shows loading or failure until there is data. Cached data outlives a failed refresh, unless the record is gone. */
export function Loaded<Data>({query: {data, error, refetch}, children}: LoadedProps<Data>) {
  if (data !== undefined && error?.status !== 404) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}

const useStyles = themedStyles(colors => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: 48,
  },
  circle: {padding: 20, marginBottom: space.sm, borderRadius: radius.round, backgroundColor: colors.activeRow},
  hint: {maxWidth: 320},
  action: {marginTop: space.sm},
}));
