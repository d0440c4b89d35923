import {Linking, Platform} from 'react-native';
import {EmptyState} from '../../../components/common';
import {Button, Icon, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';

interface CameraRefusedProps {
  reason: 'denied' | 'unavailable';
  onRetry: () => void;
  compact?: boolean;
}

export function CameraRefused({reason, onRetry, compact}: CameraRefusedProps) {
  const t = useStrings('scanning');
  // A browser offers no link to its own settings.
  const hasSettings = reason === 'denied' && Platform.OS !== 'web';
  const action = hasSettings
    ? {label: t('camera.openSettings'), onPress: () => Linking.openSettings()}
    : {label: t('camera.retry'), onPress: onRetry};
  const title = t(`camera.${reason}`);

  if (compact) {
    return (
      <Row>
        <Icon name="no-photography" size={20} tone="muted" />
        <Text grow size="small" tone="muted">
          {title}
        </Text>
        <Button variant="plain" {...action} />
      </Row>
    );
  }
  const deniedHint = hasSettings ? 'camera.deniedHint' : 'camera.deniedHintBrowser';
  const hint = t(reason === 'denied' ? deniedHint : 'camera.unavailableHint');
  return <EmptyState icon="no-photography" title={title} hint={hint} action={action} />;
}
