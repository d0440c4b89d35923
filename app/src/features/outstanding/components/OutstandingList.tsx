import type {Outstanding} from '@wdm/domain';
import {Fragment, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {PagedList, ScreenBody, type EmptyStateProps} from '../../../components/common';
import {Button, Card, Chip, Chips, Divider, IconButton, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useParams, useSetParams} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {space, useIsDesk} from '../../../theme';
import {OrderDesk} from '../../orders/components/OrderDesk';
import {ReturnSheet} from '../../orders/components/ReturnSheet';
import {groupBy, type Group} from '../groupBy';
import {useOutstandingCounts} from '../useOutstandingCounts';
import {useRemainderSelection} from '../useRemainderSelection';
import {CloseRemaindersSheet} from './CloseRemaindersSheet';
import {FollowUpSheets, type FollowUpSheet} from './FollowUpSheets';
import {OrderGroup, type RowActions} from './OrderGroup';
import {OutstandingTable} from './OutstandingTable';
import {ProductRemainders} from './ProductRemainders';
import {RemainderTicks} from './RemainderTicks';
import {ResolveSheet} from './ResolveSheet';

const QUERIES = {
  all: {resolved: 'false'},
  overdue: {resolved: 'false', overdue: 'true'},
  customer: {resolved: 'false', partyKind: 'customer'},
  supplier: {resolved: 'false', partyKind: 'supplier'},
  resolved: {resolved: 'true'},
} as const;

const LISTS = {
  remainders: {kind: 'remainder_next_day', filters: ['all', 'overdue', 'customer', 'supplier', 'resolved']},
  returns: {kind: 'returned', filters: ['all', 'resolved']},
} as const;

export function OutstandingList({list, q}: {list: keyof typeof LISTS; q: string | undefined}) {
  const t = useStrings('outstanding');
  const tc = useStrings('common');
  const setParams = useSetParams();
  const counts = useOutstandingCounts();
  const [resolving, setResolving] = useState<Outstanding | null>(null);
  const [resolvingAll, setResolvingAll] = useState<Outstanding | null>(null);
  const isDesk = useIsDesk();
  const [sheet, setSheet] = useState<FollowUpSheet | null>(null);
  const {kind, filters} = LISTS[list];
  const {filter: asked, by} = useParams<'Outstanding'>() ?? {};
  const filter = filters.find(name => name === asked) ?? 'all';
  const areOpenRemainders = list === 'remainders' && filter !== 'resolved';
  const byProduct = areOpenRemainders && by === 'product';
  const query = {kind, q, by: byProduct ? ('product' as const) : undefined, ...QUERIES[filter]};
  const rows = usePagedQuery('listOutstanding', {query}, {keepPrevious: Boolean(q)});
  const selection = useRemainderSelection(rows.items);
  const [isTicking, setTicking] = useState(false);
  const [closing, setClosing] = useState<Outstanding[] | null>(null);
  // Resolved rows come by time and not by party, and a later page must not change the cards above.
  const cards = useMemo(
    () =>
      rows.items && groupBy(rows.items, row => (row.resolved ? row.orderId : byProduct ? row.productId : row.partyId)),
    [rows.items, byProduct],
  );

  function emptyState(): EmptyStateProps {
    if (q) return {icon: 'search-off', title: tc('noMatches'), hint: tc('noMatchesHint')};
    if (filter !== 'all') return {icon: 'task-alt', title: t('empty.filtered'), hint: t('empty.filteredHint')};
    return {icon: 'task-alt', title: t(`empty.${list}`), hint: t(`empty.${list}Hint`)};
  }

  const actions: RowActions = {
    onResolve: row => (row.kind === 'returned' ? setResolving(row) : setClosing([row])),
    onResolveAll: setResolvingAll,
    onSheet: setSheet,
  };

  function stopTicking() {
    setTicking(false);
    setClosing(null);
    selection.clear();
  }

  function body() {
    const shown = {source: rows, empty: emptyState()};
    if (isDesk)
      return <OutstandingTable {...shown} {...actions} selection={areOpenRemainders ? selection : undefined} />;
    if (isTicking && areOpenRemainders) return <RemainderTicks {...shown} selection={selection} />;
    const GroupCard = byProduct ? ProductRemainders : PartyCard;
    return (
      <PagedList
        {...shown}
        source={{...rows, items: cards}}
        renderItem={({items}) => <GroupCard rows={items} {...actions} />}
      />
    );
  }

  const hasSeveral = areOpenRemainders && ((counts?.remainders ?? 0) > 1 || byProduct);
  const ways = hasSeveral && (
    <>
      <Chip
        role="checkbox"
        label={t('byProduct')}
        selected={byProduct}
        onPress={() => setParams({by: byProduct ? undefined : 'product'})}
      />
      {!isDesk && (
        <Chip
          role="checkbox"
          label={t('close.select')}
          selected={isTicking}
          onPress={isTicking ? stopTicking : () => setTicking(true)}
        />
      )}
    </>
  );
  const ticked = areOpenRemainders ? selection.items : [];
  const footer = ticked[0] && (
    <Row>
      <IconButton icon="close" tone="muted" label={t('close.unselect')} onPress={stopTicking} />
      <Text grow size="small" weight="bold" aria-live="polite">
        {t('close.selected', {count: ticked.length})}
      </Text>
      <Button label={t(`close.open.${ticked[0].partyKind}`)} onPress={() => setClosing(ticked)} />
    </Row>
  );

  return (
    <ScreenBody wide footer={footer}>
      <Chips
        label={t('filter.label')}
        options={filters.map(name => ({
          value: name,
          label: t(`filter.${name}`),
          count: name === 'overdue' ? counts?.overdue : undefined,
        }))}
        value={filter}
        onChange={next => setParams({filter: next})}>
        {isDesk && ways}
      </Chips>
      {!isDesk && ways && <Row style={styles.ways}>{ways}</Row>}
      <OrderDesk key={`${filter} ${byProduct}`}>{body()}</OrderDesk>
      {closing && <CloseRemaindersSheet rows={closing} onClosed={stopTicking} onCancel={() => setClosing(null)} />}
      {resolvingAll && (
        <ReturnSheet id={resolvingAll.orderId} code={resolvingAll.orderCode} onClose={() => setResolvingAll(null)} />
      )}
      {resolving && <ResolveSheet row={resolving} onClose={() => setResolving(null)} />}
      {sheet && <FollowUpSheets {...sheet} onSheet={setSheet} />}
    </ScreenBody>
  );
}

function PartyCard({rows, ...actions}: RowActions & {rows: Group<Outstanding>['items']}) {
  return (
    <Card testID={`outstanding-${rows[0].partyName}`}>
      <Text role="heading" aria-level={2} weight="bold">
        {rows[0].partyName}
      </Text>
      {groupBy(rows, row => row.orderId).map(group => (
        <Fragment key={group.id}>
          <Divider />
          <OrderGroup rows={group.items} {...actions} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  ways: {paddingHorizontal: space.lg, marginTop: -space.sm},
});
