import {ActivityIndicator, StyleSheet} from 'react-native';
import {IconButton} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import type {ApiInput} from '../../../services/api';
import {useDownload, type FileRouteName} from '../../../services/downloads';
import {TOUCH_TARGET, useColors} from '../../../theme';

interface DownloadButtonProps<Name extends FileRouteName> {
  /** What is downloaded, for screen readers. */
  name: string;
  route: Name;
  input: ApiInput<Name>;
}

/** Keyed by name, so that a spinner never follows a recycled row to another document. */
export const DownloadButton = <Name extends FileRouteName>(props: DownloadButtonProps<Name>) => (
  <Download key={props.name} {...props} />
);

function Download<Name extends FileRouteName>({name, route, input}: DownloadButtonProps<Name>) {
  const t = useStrings('documents');
  const loading = useStrings('common')('loading');
  const {actionText} = useColors();
  const download = useDownload(route);
  if (download.isPending) return <ActivityIndicator aria-label={loading} color={actionText} style={styles.spinner} />;
  return (
    <IconButton
      icon="download"
      tone="actionText"
      label={t('downloadNamed', {name})}
      onPress={() => download.mutate(input)}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {width: TOUCH_TARGET, height: TOUCH_TARGET},
});
