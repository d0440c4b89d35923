import type {Submission} from '@wdm/domain';
import {StyleSheet} from 'react-native';
import {Column, Divider, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {SignatureView} from '../../orders/components/SignatureView';

/** The delivery that stands, beside one that arrived for the same order. */
export function TwoSignatures({
  submission,
  booked,
}: {
  submission: Submission;
  booked: NonNullable<Submission['booked']>;
}) {
  const t = useStrings('corrections');
  const format = useFormat();
  const sides = [
    {title: t('signatures.booked'), qty: 'qtyBooked', ...booked},
    {title: t('signatures.this'), qty: 'qtyDelivered', ...submission},
  ] as const;
  return (
    <>
      <Row wrap={false} gap="md" align="flex-start">
        {sides.map(({title, driverName, signature}) => (
          <Column key={title} gap="xs" style={styles.side}>
            <Text weight="bold">{title}</Text>
            <Text size="small" tone="muted">
              {driverName}
            </Text>
            <SignatureView signature={signature} />
          </Column>
        ))}
      </Row>
      {submission.lines.map(line => (
        <Column key={line.lineId} gap="xs">
          <Divider />
          <Text size="small" tone="muted">
            {line.name}
          </Text>
          <Row wrap={false} gap="md">
            {sides.map(({title, qty}) => (
              <Text
                key={title}
                style={styles.side}
                {...(line.qtyBooked !== line.qtyDelivered && {weight: 'bold', tone: 'warning'})}>
                {format.qty(line[qty] ?? '0', line.unit)}
              </Text>
            ))}
          </Row>
        </Column>
      ))}
    </>
  );
}

const styles = StyleSheet.create({side: {flex: 1}});
