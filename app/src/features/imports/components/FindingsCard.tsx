import type {ImportFinding, ImportReport} from '@wdm/domain';
import {Column, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {ShortList} from './ShortList';

const LOOKS = {
  problems: {icon: 'error', tone: 'danger'},
  warnings: {icon: 'warning', tone: 'warning'},
  notes: {icon: 'info', tone: 'actionText'},
} as const;

export function FindingsCard({kind, findings}: {kind: keyof typeof LOOKS; findings: ImportReport['problems']}) {
  const t = useStrings('spreadsheets');
  const renderItem = ({row, heading, value, message}: ImportFinding) => (
    <Column gap="none">
      {row !== null && (
        <Text size="small" weight="medium">
          {[t('row', {row}), heading, value && `“${value}”`].filter(Boolean).join(' · ')}
        </Text>
      )}
      <Text size="small" tone={row === null ? 'text' : 'muted'}>
        {message}
      </Text>
    </Column>
  );
  return <ShortList title={t(kind)} {...LOOKS[kind]} items={findings} renderItem={renderItem} />;
}
