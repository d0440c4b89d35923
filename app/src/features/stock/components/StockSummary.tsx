import {parseQty, type ProductDetail} from '@wdm/domain';
import {StyleSheet} from 'react-native';
import {Banner, Card, Column, Divider, FigureCard, Row, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {space} from '../../../theme';
import {LabelsButton} from '../../products/components/LabelsButton';

function stockWarning({stockOnHand, lowStockLevel}: ProductDetail) {
  const onHand = parseQty(stockOnHand);
  const low = parseQty(lowStockLevel);
  if (onHand < 0n) return 'product.negative';
  return low > 0n && onHand <= low ? 'product.low' : null;
}

export function StockSummary({product}: {product: ProductDetail}) {
  const t = useStrings('stock');
  const tp = useStrings('products');
  const format = useFormat();
  const qty = (value: string) => format.qty(value, product.unit);
  const warning = stockWarning(product);
  return (
    <Column style={styles.summary}>
      {product.archivedAt ? <Banner kind="info" icon="archive" text={t('product.archived')} /> : null}
      {warning && <Banner kind="warning" text={t(warning, {qty: qty(product.lowStockLevel)})} />}
      <Row gap="md">
        <FigureCard label={t('product.onHand')} value={format.qty(product.stockOnHand)} note={product.unit} />
        <FigureCard label={t('product.available')} value={format.qty(product.available)} note={product.unit} />
      </Row>
      <Card>
        <ValueRow label={t('product.reserved')} value={qty(product.reserved)} />
        <ValueRow label={t('product.loaded')} value={qty(product.loaded)} />
        <ValueRow label={t('product.incoming')} value={qty(product.incoming)} />
        <Divider />
        {product.shelf ? <ValueRow label={tp('shelf')} value={product.shelf} /> : null}
        <ValueRow label={t('product.price')} value={format.money(product.salePrice)} />
        {product.barcodes.map(({id, code, packQty, scale}) => (
          <ValueRow
            key={id}
            label={t(scale ? 'product.scaleCode' : packQty === '1' ? 'product.code' : 'product.codeOf', {
              qty: qty(packQty),
            })}
            value={code}
          />
        ))}
        <LabelsButton productId={product.id} />
      </Card>
      <Text role="heading" weight="bold">
        {t('product.movements')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: {paddingTop: space.lg},
});
