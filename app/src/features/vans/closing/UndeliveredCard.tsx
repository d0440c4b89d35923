import type {Undelivered} from '@wdm/domain';
import {Fragment} from 'react';
import {Card, Column, Divider, Remark, SectionHeading, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {useFormat} from '../../../store/settings';

export function UndeliveredCard({orders}: {orders: Undelivered[]}) {
  const t = useStrings('vans');
  const format = useFormat();
  if (orders.length === 0) return null;
  return (
    <Card>
      <SectionHeading title={t('closing.undelivered')} count={orders.length} />
      {orders.map(({id, code, partyName, reason, newDay, goods}) => (
        <Fragment key={id}>
          <Divider />
          <Column gap="none">
            <Text weight="medium">{partyName}</Text>
            <Text size="small" tone="muted">
              {[reasonText(reason), code].filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <Remark
            icon="local-shipping"
            tone="actionText"
            text={t(goods.length > 0 ? 'closing.staysLoaded' : 'closing.notLoaded', {day: format.day(newDay)})}
          />
          <Column gap="xs">
            {goods.map(line => (
              <ValueRow key={line.id} label={line.name} value={format.qty(line.qty, line.unit)} />
            ))}
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}
