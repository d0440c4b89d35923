import {isFollowUp, type Order} from '@wdm/domain';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {space} from '../../../theme';

export function OrderHeading({order, inset, children}: {order: Order; inset?: boolean; children?: ReactNode}) {
  const t = useStrings('common');
  return (
    <Row style={[styles.heading, inset && styles.inset]}>
      <Column grow gap="none">
        <Text role="heading" size="small" weight="bold">
          {order.code}
        </Text>
        {isFollowUp(order) && (
          <Text size="small" tone="warning" weight="medium">
            {t('remainderOf', {code: order.parentOrderCode})}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: space.md, paddingBottom: space.sm},
  inset: {paddingHorizontal: space.lg},
});
