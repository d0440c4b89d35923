import {Pill} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {isWaiting, isWithManager, type Entry} from '../../../services/queue/entries';
import {useColors} from '../../../theme';

export function SyncPill({entry}: {entry: Entry}) {
  const t = useStrings('sync');
  const colors = useColors();
  if (isWaiting(entry)) return <Pill icon="cloud-upload" label={t('pendingSync')} color={colors.warningFill} />;
  if (isWithManager(entry)) return <Pill icon="rule" label={t('withManager')} color={colors.neutralFill} />;
  return <Pill icon="error" label={t(entry.dismissedAt ? 'dismissed' : 'refused')} color={colors.dangerFill} />;
}
