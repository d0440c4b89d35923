import type {Statement, StatementEntry, StatementQuery} from '@wdm/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PagedList} from '../../../components/common';
import {PeriodField, useRangeOf, type Period} from '../../../components/form/PeriodField';
import {Card, Column, Row, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {space, TOUCH_TARGET} from '../../../theme';
import {DownloadButton} from '../../documents/components/DownloadButton';

const PERIODS = ['days30', 'lastMonth', 'custom', 'thisMonth', 'thisYear'] as const;

function EntryRow({entry}: {entry: StatementEntry}) {
  const t = useStrings('billing');
  const format = useFormat();
  const {kind, number, method, orderCode, note, pdfKey, amount} = entry;
  const title = [t(`entry.${kind}`), number].filter(Boolean).join(' ');
  return (
    <Row gap="none" wrap={false} style={styles.row}>
      <Column grow gap="none">
        <Row align="baseline">
          <Text grow size="small" weight="medium">
            {title}
          </Text>
          <Text size="small" weight="bold" tone={amount.startsWith('-') ? 'success' : 'text'}>
            {format.money(amount)}
          </Text>
        </Row>
        <Row align="baseline">
          <Text grow size="caption" tone="muted" numberOfLines={2}>
            {[format.day(entry.day), method && t(`methods.${method}`), orderCode, note].filter(Boolean).join(' · ')}
          </Text>
          <Text size="caption" tone="muted">
            {t('balanceAfter', {amount: format.money(entry.balance)})}
          </Text>
        </Row>
      </Column>
      <View style={styles.download}>
        {pdfKey ? <DownloadButton name={title} route="getDocumentPdf" input={{params: {id: pdfKey}}} /> : null}
      </View>
    </Row>
  );
}

function Summary({statement: {opening, closing}, query}: {statement: Statement; query: StatementQuery}) {
  const t = useStrings('billing');
  const {money, day} = useFormat();
  return (
    <Card testID="statement" style={styles.summary}>
      <Row gap="none" wrap={false}>
        <Column grow gap="xs">
          <ValueRow label={t('balanceBefore', {day: day(query.from)})} value={money(opening)} />
          <ValueRow strong label={t('balanceOn', {day: day(query.to)})} value={money(closing)} />
        </Column>
        <DownloadButton name={t('statement')} route="getStatementPdf" input={{query}} />
      </Row>
    </Card>
  );
}

/** Invoices, credit notes and payments with a running balance. */
export function StatementList({partyId}: {partyId?: string}) {
  const t = useStrings('billing');
  const [period, setPeriod] = useState<Period>('days30');
  const query = {partyId, ...useRangeOf(period)};
  const {data, error, refetch} = useApiQuery('getStatement', {query});
  return (
    <>
      <PeriodField choices={PERIODS} value={period} onChange={setPeriod} />
      <PagedList
        look="flush"
        source={{items: data?.entries, error, refetch}}
        header={data && <Summary statement={data} query={query} />}
        renderItem={entry => <EntryRow entry={entry} />}
        empty={{icon: 'receipt-long', title: t('noEntries'), hint: t('noEntriesHint')}}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {marginHorizontal: space.lg, marginVertical: space.sm, paddingRight: 0},
  row: {minHeight: 56, paddingHorizontal: space.lg, paddingVertical: space.xs},
  download: {width: TOUCH_TARGET},
});
