import {PagedList} from '../../../components/common';
import {SearchField} from '../../../components/form';
import {Card, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showDrawerScreen, useAppNavigation} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {refreshQueries} from '../../../services/queryClient';
import {useFormat} from '../../../store/settings';
import {useSearch} from '../../records/useSearch';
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
  return (
    <>
      <SearchField label={t('searchCustomers')} {...field} />
      <PagedList
        source={{...balances, refetch: refreshQueries}}
        keyExtractor={balance => balance.partyId}
        header={everyone && !q ? <BalanceCard label={t('owedByAll')} balance={everyone} /> : null}
        renderItem={balance => (
          <Card onPress={() => navigation.navigate('CustomerAccount', {partyId: balance.partyId})}>
            <Row gap="md">
              <Text grow weight="medium" numberOfLines={2}>
                {balance.name}
              </Text>
              <Text weight="bold">{money(balance.total)}</Text>
            </Row>
            <BalanceRemarks balance={balance} />
          </Card>
        )}
        empty={noMatches ?? {icon: 'storefront', title: t('noCustomers'), action: addCustomers}}
      />
    </>
  );
}
