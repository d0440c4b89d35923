import type {ProductDetail} from '@wdm/domain';
import {StyleSheet} from 'react-native';
import {flagOf} from '../../../components/common/StockFlag';
import {Banner, Card, Column, Divider, FigureCard, Row, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {space} from '../../../theme';
import {LabelsButton} from '../../products/components/LabelsButton';

export function StockSummary({product}: {product: ProductDetail}) {
  const t = useStrings('stock');
  const tp = useStrings('products');
  const costs = useStrings('costs');
  const format = useFormat();
  const qty = (value: string) => format.qty(value, product.unit);
  const navigation = useAppNavigation();
  const share = {
    label: useStrings('shortages')('share'),
    onPress: () => navigation.navigate('Shortage', {productId: product.id}),
  };
  const flag = flagOf(product);
  const isShort = product.shortBy !== '0';
  return (
    <Column style={styles.summary}>
      {product.archivedAt ? <Banner kind="info" icon="archive" text={t('product.archived')} /> : null}
      {isShort && <Banner kind="warning" text={t('product.short', {qty: qty(product.shortBy)})} action={share} />}
      {flag && (!isShort || flag === 'negative') && (
        <Banner kind="warning" text={t(`product.${flag}`, {qty: qty(product.lowStockLevel)})} />
      )}
      <Row gap="md">
        <FigureCard label={t('product.onHand')} value={format.qty(product.stockOnHand)} note={product.unit} />
        <FigureCard label={t('product.available')} value={format.qty(product.available)} note={product.unit} />
      </Row>
      <Card>
        <ValueRow label={t('product.reserved')} value={qty(product.reserved)} />
        <ValueRow label={t('product.loaded')} value={qty(product.loaded)} />
        <ValueRow label={t('product.incoming')} value={qty(product.incoming)} />
        {product.inProduction !== '0' && (
          <ValueRow label={t('product.inProduction')} value={qty(product.inProduction)} />
        )}
        <Divider />
        {product.shelf ? <ValueRow label={tp('shelf')} value={product.shelf} /> : null}
        <ValueRow label={t('product.price')} value={format.money(product.salePrice)} />
        {product.unitCost !== null && (
          <ValueRow label={costs('averageCost')} value={format.unitCost(product.unitCost)} />
        )}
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
