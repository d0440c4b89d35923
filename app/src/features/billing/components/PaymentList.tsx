import type {Payment} from '@wdm/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {confirm, PagedList} from '../../../components/common';
import {CellButton, CellText, Table} from '../../../components/table';
import {Button, Card, Column, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiMutation, usePagedQuery} from '../../../services/queries';
import {useUser} from '../../../store/session';
import {useFormat} from '../../../store/settings';
import {useIsDesk} from '../../../theme';

/** A manager who gives no `partyId` sees the payments of all customers. */
export function PaymentList({partyId, header}: {partyId?: string; header?: ReactElement}) {
  const t = useStrings('billing');
  const tc = useStrings('common');
  const format = useFormat();
  const navigation = useAppNavigation();
  const isManager = useUser().role === 'manager';
  const ofEveryone = isManager && !partyId;
  const payments = usePagedQuery('listPayments', {query: {partyId}});
  const reverse = useApiMutation('reversePayment');

  async function askToReverse({id, amount, partyName}: Payment) {
    const message = t('reverseHint', {amount: format.money(amount), party: partyName});
    if (await confirm({title: t('reverseQuestion'), message, confirmLabel: t('reverse'), danger: true})) {
      reverse.mutate({params: {id}});
    }
  }

  const reversal = (payment: Payment) => ({
    label: t('reverse'),
    'aria-label': t('reverseNamed', {amount: format.money(payment.amount)}),
    onPress: () => askToReverse(payment),
  });
  const reversed = <Remark icon="undo" tone="danger" text={t('reversed')} />;

  const tile = (payment: Payment) => (
    <Card>
      <Row>
        <Column grow gap="xs">
          <Text weight="bold" style={payment.reversedAt !== null && styles.struck}>
            {format.money(payment.amount)}
          </Text>
          {ofEveryone && <Text size="small">{payment.partyName}</Text>}
          <Text size="small" tone="muted">
            {[format.dateTime(payment.at), payment.note].filter(Boolean).join(' · ')}
          </Text>
          {payment.reversedAt !== null && reversed}
        </Column>
        {isManager && payment.reversedAt === null && <Button variant="plain" {...reversal(payment)} />}
      </Row>
    </Card>
  );

  const hint = t(ofEveryone ? 'noPaymentsManagerHint' : 'noPaymentsHint');
  const empty = {icon: 'payments', title: t('noPayments'), hint} as const;
  if (useIsDesk() && ofEveryone) {
    const amount = (row: Payment) => (
      <CellText weight="medium" style={row.reversedAt !== null && styles.struck}>
        {format.money(row.amount)}
      </CellText>
    );
    return (
      <Table
        label={t('payments')}
        source={payments}
        columns={[
          {title: t('column.recorded'), width: 160, cell: row => format.dateTime(row.at)},
          {title: t('column.customer'), width: 160, grow: 1, cell: row => row.partyName},
          {title: t('column.reference'), width: 100, grow: 1, cell: row => row.note},
          {title: t('amount'), width: 130, align: 'right', cell: amount},
          {
            title: tc('actions'),
            width: 130,
            align: 'right',
            cell: row => (row.reversedAt ? reversed : <CellButton {...reversal(row)} />),
          },
        ]}
        empty={empty}
        onOpen={row => navigation.navigate('CustomerAccount', {partyId: row.partyId})}
      />
    );
  }
  return <PagedList source={payments} header={header} renderItem={tile} empty={empty} />;
}

const styles = StyleSheet.create({
  struck: {textDecorationLine: 'line-through'},
});
