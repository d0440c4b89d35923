import {type CustomerBalance, DEBT_AGES} from '@wdm/domain';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {PagedList} from '../../../components/common';
import {SearchField} from '../../../components/form';
import {callPhone} from '../../../components/order';
import {CellButton, CellText, Table, type TableColumn, Toolbar} from '../../../components/table';
import {Card, Chip, Column, IconButton, Row, Text, TitleRow, type Tone, Touchable} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showDrawerScreen, useAppNavigation} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {refreshQueries} from '../../../services/queryClient';
import {useFormat} from '../../../store/settings';
import {space, TOUCH_TARGET, useIsDesk} from '../../../theme';
import {useSearch} from '../../records/useSearch';
import {isZero} from '../../../components/money';
import {BalanceCard, BalanceRemarks, DebtByAge} from './BalanceCard';
import {useDebt} from './Account';

export function BalanceList() {
  const t = useStrings('billing');
  const {money} = useFormat();
  const navigation = useAppNavigation();
  const {q, field, noMatches} = useSearch();
  const everyone = useDebt();
  const anyLate = everyone !== undefined && !isZero(everyone.overdue);
  const [onlyLate, setOnlyLate] = useState(false);
  const overdue = anyLate && onlyLate ? 'true' : undefined;
  const balances = usePagedQuery('listBalances', {query: {q, overdue}}, {keepPrevious: true});
  const addCustomers = {label: t('addCustomers'), onPress: () => showDrawerScreen('Customers')};
  const empty = noMatches ?? {icon: 'storefront', title: t('noCustomers'), action: addCustomers};
  const open = ({partyId}: CustomerBalance) => navigation.navigate('CustomerAccount', {partyId});
  const canCall = ({phone, total}: CustomerBalance) => phone !== '' && !isZero(total);
  const call = ({name, phone}: CustomerBalance) => ({
    label: phone,
    'aria-label': t('callNamed', {name, phone}),
    onPress: () => callPhone(phone),
  });
  const search = <SearchField label={t('searchCustomers')} {...field} />;
  const lateChip = anyLate && (
    <Chip role="checkbox" label={t('onlyOverdue')} selected={onlyLate} onPress={() => setOnlyLate(!onlyLate)} />
  );

  if (useIsDesk()) {
    const amount = (title: string, tone: Tone, of: (row: CustomerBalance) => string): TableColumn<CustomerBalance> => ({
      title,
      width: 132,
      align: 'right',
      cell: row => !isZero(of(row)) && <CellText tone={tone}>{money(of(row))}</CellText>,
    });
    const ages = DEBT_AGES.map(age => ({
      ...amount(t(`age.${age}`), age === 'notDue' ? 'text' : 'danger', row => row.ages[age]),
      onlyIfUsed: true,
      givesWay: {notDue: 2, upTo30: 4, upTo60: 5, over60: 6}[age],
    }));
    const totals = everyone && (
      <Row wrap gap="md" style={styles.totals}>
        <Text size="small" tone="muted">
          {t('owedByAll')}
        </Text>
        <Text size="title" weight="bold">
          {money(everyone.total)}
        </Text>
        <BalanceRemarks balance={everyone} />
        {lateChip}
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
            {title: t('column.customer'), width: 160, grow: 1, cell: row => row.name},
            {title: t('column.code'), width: 130, givesWay: 1, cell: row => row.code},
            {...amount(t('column.credit'), 'success', row => row.credit), onlyIfUsed: true, givesWay: 3},
            ...ages,
            {
              title: t('column.total'),
              width: 118,
              align: 'right',
              cell: row => <CellText weight="bold">{money(row.total)}</CellText>,
            },
            {
              title: t('call'),
              width: 180,
              givesWay: 7,
              align: 'right',
              onlyIfUsed: true,
              cell: row => canCall(row) && <CellButton {...call(row)} />,
            },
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
        header={
          <Column gap="xs">
            {everyone && !q && <BalanceCard label={t('owedByAll')} balance={everyone} />}
            {lateChip && <Row>{lateChip}</Row>}
          </Column>
        }
        renderItem={balance => (
          <Card style={styles.card}>
            <Touchable style={styles.account} onPress={() => open(balance)}>
              <TitleRow title={balance.name}>
                <Text weight="bold">{money(balance.total)}</Text>
              </TitleRow>
              <DebtByAge balance={balance} />
              <BalanceRemarks balance={{...balance, overdue: '0'}} />
            </Touchable>
            {canCall(balance) && (
              <IconButton
                icon="call"
                tone="actionText"
                label={call(balance)['aria-label']}
                onPress={call(balance).onPress}
                style={styles.call}
              />
            )}
          </Card>
        )}
        empty={empty}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', padding: 0, gap: 0},
  account: {flex: 1, gap: space.sm, padding: space.lg},
  call: {marginTop: space.xs, marginRight: space.xs},
  totals: {minHeight: TOUCH_TARGET, alignContent: 'center', paddingHorizontal: space.lg},
});
