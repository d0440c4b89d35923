import type {HandIn, HeldCash} from '@wdm/domain';
import {useState} from 'react';
import {PagedList} from '../../../components/common';
import {CashDifference} from '../../../components/money';
import {Button, Card, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {usePagedQuery} from '../../../services/queries';
import {refreshQueries} from '../../../services/queryClient';
import {useFormat} from '../../../store/settings';
import {HandInSheet} from './HandInSheet';

export function useDriversCash() {
  const held = usePagedQuery('listHeldCash', {query: {limit: 200}}).items ?? [];
  const handIns = usePagedQuery('listHandIns', {query: {}});
  return {held, source: {...handIns, items: handIns.items && [...held, ...handIns.items], refetch: refreshQueries}};
}

/** What each driver holds, and then what was handed in. */
export function CashList() {
  const t = useStrings('cash');
  const {money, dateTime} = useFormat();
  const {held, source} = useDriversCash();
  const [opened, setOpened] = useState<HeldCash | null>(null);
  const counting = held.find(each => each.driverId === opened?.driverId) ?? opened;

  const tile = (row: HeldCash | HandIn) => (
    <Card>
      <Row>
        <Text grow weight="medium">
          {row.driverName}
        </Text>
        <Text weight="bold">{money(row.amount)}</Text>
      </Row>
      <Text size="small" tone="muted">
        {'id' in row ? t('outOf', {time: dateTime(row.at), expected: money(row.expected)}) : t('holds')}
      </Text>
      {'id' in row ? (
        <CashDifference difference={row.difference} />
      ) : (
        <Button variant="outline" label={t('handIn')} onPress={() => setOpened(row)} />
      )}
    </Card>
  );

  return (
    <>
      <PagedList source={source} renderItem={tile} empty={{icon: 'payments', title: t('none')}} />
      {counting && <HandInSheet held={counting} onClose={() => setOpened(null)} />}
    </>
  );
}
