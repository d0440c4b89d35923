import type {CauseKind, CauseRow, DayRange} from '@wdm/domain';
import {Button, Column, ListRow, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {Section} from '../../orders/detail/Section';

const TOP_CAUSES = 3;

interface CausesProps {
  of: CauseKind;
  range: DayRange;
}

export function CauseLine({of, range, row: {cause, lines, value}}: CausesProps & {row: CauseRow}) {
  const t = useStrings('reports');
  const navigation = useAppNavigation();
  const name = reasonText(cause) || t('noCause');
  return (
    <ListRow
      title={name}
      subtitle={t('lines', {count: lines})}
      trailing={<Text weight="bold">{useFormat().money(value)}</Text>}
      onPress={() => navigation.navigate('ReportRecords', {figure: of, ...range, cause, name})}
    />
  );
}

export function TopCauses({of, range}: CausesProps) {
  const t = useStrings('reports');
  const navigation = useAppNavigation();
  const {data} = useApiQuery('reportCauses', {query: {...range, of, limit: TOP_CAUSES}});
  if (!data?.items.length) return null;
  return (
    <Section title={t(`table.${of}`)}>
      <Column gap="none">
        {data.items.map(row => (
          <CauseLine key={row.cause} of={of} range={range} row={row} />
        ))}
        <Button
          variant="plain"
          label={t('showAll')}
          aria-label={`${t('showAll')}: ${t(`table.${of}`)}`}
          onPress={() => navigation.navigate('ReportBreakdown', {table: of, ...range})}
        />
      </Column>
    </Section>
  );
}
