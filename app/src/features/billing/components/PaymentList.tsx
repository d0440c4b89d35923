import type {Payment} from '@wdm/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {confirm, PagedList} from '../../../components/common';
import {Button, Card, Column, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation, usePagedQuery} from '../../../services/queries';
import {useUser} from '../../../store/session';
import {useFormat} from '../../../store/settings';

/** A manager who gives no `partyId` sees the payments of all customers. */
export function PaymentList({partyId, header}: {partyId?: string; header?: ReactElement}) {
  const t = useStrings('billing');
  const format = useFormat();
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
          {payment.reversedAt !== null && <Remark icon="undo" tone="danger" text={t('reversed')} />}
        </Column>
        {isManager && payment.reversedAt === null && (
          <Button
            variant="plain"
            label={t('reverse')}
            aria-label={t('reverseNamed', {amount: format.money(payment.amount)})}
            onPress={() => askToReverse(payment)}
          />
        )}
      </Row>
    </Card>
  );

  const hint = t(ofEveryone ? 'noPaymentsManagerHint' : 'noPaymentsHint');
  return (
    <PagedList
      source={payments}
      header={header}
      renderItem={tile}
      empty={{icon: 'payments', title: t('noPayments'), hint}}
    />
  );
}

const styles = StyleSheet.create({
  struck: {textDecorationLine: 'line-through'},
});
