import type {ImportedRow, ImportReport} from '@wdm/domain';
import {Column, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {ShortList} from './ShortList';

const LOOKS = {added: {icon: 'add-circle', tone: 'success'}, updated: {icon: 'edit', tone: 'actionText'}} as const;

export function ChangesCard({outcome, rows}: {outcome: keyof typeof LOOKS; rows: ImportReport['added']}) {
  const t = useStrings('spreadsheets');
  const renderItem = ({title, cells}: ImportedRow) => (
    <Column gap="none">
      <Text weight="medium">{title}</Text>
      <Text size="small" tone="muted">
        {cells
          .map(({label, from, to}) => `${label}: ${from && `${from} → `}${to}`)
          .join(outcome === 'added' ? ' · ' : '\n')}
      </Text>
    </Column>
  );
  return <ShortList title={t(outcome)} {...LOOKS[outcome]} items={rows} renderItem={renderItem} />;
}
