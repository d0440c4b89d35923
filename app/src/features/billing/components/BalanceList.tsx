import type {CustomerBalance} from '@wdm/domain';
import {StyleSheet} from 'react-native';
import {PagedList} from '../../../components/common';
import {SearchField} from '../../../components/form';
import {CellText, Table, Toolbar, type TableColumn} from '../../../components/table';
import {Card, Row, Text, type Tone} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showDrawerScreen, useAppNavigation} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {refreshQueries} from '../../../services/queryClient';
import {useFormat} from '../../../store/settings';
import {space, TOUCH_TARGET, useIsDesk} from '../../../theme';
import {useSearch} from '../../records/useSearch';
import {isZero} from '../amounts';
import {BalanceCard, BalanceRemarks} from './BalanceCard';
import {useDebt} from './Statement';

export function BalanceList() {
  const t = useStrings('billing');
  const {money} = useFormat();
  const navigation = useAppNavigation();
  const {q, field, noMatches} = useSearch();
  const balances = usePagedQuery('listBalances', {query: {q}}, {keepPrevious: true});
  const everyone = useDebt();
  const addCustomers = {label: t('addCustomers'), onPress: () => showDrawerScreen('Customers')};
  const empty = noMatches ?? {icon: 'storefront', title: t('noCustomers'), action: addCustomers};
  const open = ({partyId}: CustomerBalance) => navigation.navigate('CustomerAccount', {partyId});
  const search = <SearchField label={t('searchCustomers')} {...field} />;

  if (useIsDesk()) {
    const amount = (name: 'total' | 'overdue' | 'credit', tone: Tone): TableColumn<CustomerBalance> => ({
      title: t(`column.${name}`),
      width: 130,
      align: 'right',
      cell: row =>
        (name === 'total' || !isZero(row[name])) && (
          <CellText tone={tone} weight="medium">
            {money(row[name])}
          </CellText>
        ),
    });
    const totals = everyone && (
      <Row wrap gap="md" style={styles.totals}>
        <Text size="small" tone="muted">
          {t('owedByAll')}
        </Text>
        <Text size="title" weight="bold">
          {money(everyone.total)}
        </Text>
        <BalanceRemarks balance={everyone} />
      </Row>
    );
    return (
      <>
        <Toolbar search={search} after={totals} />
        <Table
          label={t('balances')}
          source={balances}
          keyOf={row => row.partyId}
          columns={[
            {title: t('column.customer'), width: 200, grow: 1, cell: row => row.name},
            {title: t('column.code'), width: 130, givesWay: 1, cell: row => row.code},
            amount('credit', 'success'),
            amount('overdue', 'danger'),
            amount('total', 'text'),
          ]}
          empty={empty}
          onOpen={open}
        />
      </>
    );
  }

  return (
    <>
      {search}
      <PagedList
        source={{...balances, refetch: refreshQueries}}
        keyExtractor={balance => balance.partyId}
        header={everyone && !q ? <BalanceCard label={t('owedByAll')} balance={everyone} /> : null}
        renderItem={balance => (
          <Card onPress={() => open(balance)}>
            <Row gap="md">
              <Text grow weight="medium" numberOfLines={2}>
                {balance.name}
              </Text>
              <Text weight="bold">{money(balance.total)}</Text>
            </Row>
            <BalanceRemarks balance={balance} />
          </Card>
        )}
        empty={empty}
      />
    </>
  );
}

const styles = StyleSheet.create({
  totals: {minHeight: TOUCH_TARGET, alignContent: 'center', paddingHorizontal: space.lg},
});
