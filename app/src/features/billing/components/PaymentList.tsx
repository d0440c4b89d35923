import type {Payment} from '@wdm/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {PagedList} from '../../../components/common';
import {CellButton, CellText, Table, type TableColumn} from '../../../components/table';
import {Button, Card, Column, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {useAppNavigation} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {useUser} from '../../../store/session';
import {useFormat} from '../../../store/settings';
import {useIsDesk} from '../../../theme';
import {CorrectPaymentSheet} from './CorrectPaymentSheet';

const joined = (...parts: (string | null | undefined)[]) => parts.filter(Boolean).join(' · ');

/** A manager who gives no `partyId` sees the payments of all customers. */
export function PaymentList({partyId, header}: {partyId?: string; header?: ReactElement}) {
  const t = useStrings('billing');
  const tc = useStrings('common');
  const correctLabel = useStrings('corrections')('correct');
  const format = useFormat();
  const navigation = useAppNavigation();
  const isManager = useUser().role === 'manager';
  const ofEveryone = isManager && !partyId;
  const payments = usePagedQuery('listPayments', {query: {partyId}});
  const [correcting, setCorrecting] = useState<Payment | null>(null);

  const correction = (payment: Payment) => ({
    label: correctLabel,
    'aria-label': t('correctNamed', {amount: format.money(payment.amount)}),
    onPress: () => setCorrecting(payment),
  });
  const how = ({method, driverName}: Payment) => joined(method && t(`methods.${method}`), driverName);
  const paidFor = ({invoices}: Payment) => invoices.map(({number}) => number ?? t('openingBalance')).join(', ');
  const undone = ({corrected}: Payment) => (
    <Remark icon="undo" tone={corrected ? 'muted' : 'danger'} text={t(corrected ? 'corrected' : 'reversed')} />
  );

  const tile = (payment: Payment) => (
    <Card>
      <Row>
        <Column grow gap="xs">
          <Text weight="bold" style={payment.reversedAt !== null && styles.struck}>
            {format.money(payment.amount)}
          </Text>
          {ofEveryone && <Text size="small">{payment.partyName}</Text>}
          <Text size="small" tone="muted" numberOfLines={3}>
            {joined(
              format.relativeDay(payment.paidOn),
              how(payment),
              payment.note,
              reasonText(payment.reason),
              paidFor(payment),
            )}
          </Text>
          {payment.reversedAt !== null && undone(payment)}
        </Column>
        {isManager && payment.reversedAt === null && <Button variant="plain" {...correction(payment)} />}
      </Row>
    </Card>
  );

  const amount = (row: Payment) => (
    <CellText weight="medium" style={row.reversedAt !== null && styles.struck}>
      {format.money(row.amount)}
    </CellText>
  );
  const columns: TableColumn<Payment>[] = [
    {title: t('paidOn'), width: 110, cell: row => format.relativeDay(row.paidOn)},
    {title: t('column.customer'), width: 160, grow: 1, cell: row => row.partyName},
    {title: t('method'), width: 150, givesWay: 3, onlyIfUsed: true, cell: how},
    {title: t('column.invoices'), width: 120, grow: 1, givesWay: 1, cell: paidFor},
    {
      title: t('column.reference'),
      width: 100,
      grow: 1,
      givesWay: 2,
      cell: row => joined(row.note, reasonText(row.reason)),
    },
    {title: t('amount'), width: 130, align: 'right', cell: amount},
    {
      title: tc('actions'),
      width: 130,
      align: 'right',
      cell: row => (row.reversedAt ? undone(row) : <CellButton {...correction(row)} />),
    },
  ];

  const hint = t(ofEveryone ? 'noPaymentsManagerHint' : 'noPaymentsHint');
  const empty = {icon: 'payments', title: t('noPayments'), hint} as const;
  const openAccount = (row: Payment) => navigation.navigate('CustomerAccount', {partyId: row.partyId});

  return (
    <>
      {useIsDesk() && ofEveryone ? (
        <Table label={t('payments')} source={payments} columns={columns} empty={empty} onOpen={openAccount} />
      ) : (
        <PagedList source={payments} header={header} renderItem={tile} empty={empty} />
      )}
      {correcting && <CorrectPaymentSheet payment={correcting} onClose={() => setCorrecting(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  struck: {textDecorationLine: 'line-through'},
});
