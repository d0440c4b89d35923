import {ORDER_STATUSES, type OrderStatus} from '@wdm/domain';
import {View} from 'react-native';
import {Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {radius, themedStyles} from '../../../theme';

const PATH: OrderStatus[] = ORDER_STATUSES.filter(status => status !== 'draft' && status !== 'cancelled');

/** How far an open order has come. The order's own screen has the times. */
export function OrderProgress({status}: {status: OrderStatus}) {
  const t = useStrings('shop');
  const styles = useStyles();
  const reached = PATH.indexOf(status);
  return (
    <Row gap="xs" role="img" aria-label={t('progress', {step: reached + 1, steps: PATH.length})}>
      {PATH.map((step, index) => (
        <View key={step} style={[styles.step, index <= reached && styles.reached]} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  step: {flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colors.border},
  reached: {backgroundColor: colors.actionText},
}));
