import {MAX_LINES, type CatalogueItem} from '@wdm/domain';
import {toast} from '../../../components/common';
import {Stepper} from '../../../components/form';
import {Card, Column, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {setCartQty, useCart} from '../../../store/cart';
import {useFormat} from '../../../store/settings';

export function CatalogueRow({product}: {product: CatalogueItem}) {
  const t = useStrings('shop');
  const {money} = useFormat();
  const {lines} = useCart();
  const line = lines.find(({id}) => id === product.id);
  const change = (qty: string) =>
    !line && lines.length >= MAX_LINES ? toast.error(t('cartFull')) : setCartQty(product, qty);
  return (
    <Card>
      <Row gap="md">
        <Column grow gap="none">
          <Text weight="medium">{product.name}</Text>
          <Text size="small" tone="muted">
            {t('perUnit', {price: money(product.price), unit: product.unit})}
          </Text>
          <Text size="caption" tone="muted">
            {product.sku}
          </Text>
          {product.mayFollowLater && <Remark icon="update" tone="muted" text={t('mayFollowLater')} />}
        </Column>
        <Stepper name={product.name} wholeUnits={product.wholeUnits} value={line?.qty ?? '0'} onChange={change} />
      </Row>
    </Card>
  );
}
