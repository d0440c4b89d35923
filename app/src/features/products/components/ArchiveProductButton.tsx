import type {ProductDetail} from '@wdm/domain';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {ArchiveButton} from '../../records/ArchiveButton';

/** Its question also says what is still open. */
export function ArchiveProductButton({product, dirty}: {product: ProductDetail; dirty: boolean}) {
  const t = useStrings('products');
  const format = useFormat();
  const navigation = useAppNavigation();
  // The form holds the product as it was opened, and orders may have come since.
  const now = useApiQuery('getProduct', {params: {id: product.id}}).data ?? product;
  const unfinished = (['reserved', 'incoming', 'stockOnHand'] as const)
    .filter(figure => Number(now[figure]) > 0)
    .map(figure => t(`stillOpen.${figure}`, {qty: format.qty(now[figure], product.unit)}));
  return (
    <ArchiveButton
      route="updateProduct"
      record={product}
      consequence={[t('archiveProduct'), ...unfinished].join('\n\n')}
      dirty={dirty}
      onDone={navigation.popToTop}
    />
  );
}
