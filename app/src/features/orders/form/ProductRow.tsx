import {parseQty, type PartyProduct} from '@wdm/domain';
import {StyleSheet} from 'react-native';
import {Stepper} from '../../../components/form';
import {Column, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {space} from '../../../theme';
import {lineOf, newLine, withLine} from './formValues';
import {toLineProduct} from './loadValues';
import type {OrderFormState} from './useOrderForm';

export function PriceAndStock({product, type}: {product: PartyProduct; type: OrderFormState['type']}) {
  const t = useStrings('orderForm');
  const format = useFormat();
  const {unit, price, available} = product;
  const isOut = type === 'sales' && parseQty(available) <= 0n;
  const stock =
    type === 'sales'
      ? t('available', {qty: format.qty(available)})
      : t('inStock', {qty: format.qty(product.stockOnHand)});
  return (
    <Text size="small" tone="muted">
      {price === null ? t('noPrice') : `${format.money(price)} / ${unit}`} ·{' '}
      <Text size="small" tone={isOut ? 'warning' : 'muted'}>
        {isOut ? t('noneAvailable') : stock}
      </Text>
    </Text>
  );
}

interface ProductRowProps {
  state: OrderFormState;
  /** "Add" gives a usual product its last quantity. */
  product: PartyProduct & {lastQty?: string};
}

export function ProductRow({state: {form, type, changeLines}, product}: ProductRowProps) {
  const t = useStrings('orderForm');
  const format = useFormat();
  const {name, unit, lastQty, wholeUnits} = product;
  const line = lineOf(form.values.lines, product.id) ?? newLine(toLineProduct(product), '0');
  return (
    <Row style={styles.row}>
      <Column grow gap="none">
        <Text>{name}</Text>
        <PriceAndStock product={product} type={type} />
        {lastQty && (
          <Text size="small" weight="medium" tone="actionText">
            {t('lastTime', {qty: format.qty(lastQty, unit)})}
          </Text>
        )}
      </Column>
      <Stepper
        name={name}
        firstQty={lastQty}
        wholeUnits={wholeUnits}
        value={line.qty}
        onChange={qty => changeLines(all => withLine(all, {...line, qty}))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: space.sm},
});
