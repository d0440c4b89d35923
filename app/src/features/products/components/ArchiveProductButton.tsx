import type {ProductDetail} from '@wdm/domain';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {ArchiveButton} from '../../records/ArchiveButton';

/** Its question also says what is still open. */
export function ArchiveProductButton({product, dirty}: {product: ProductDetail; dirty: boolean}) {
  const t = useStrings('products');
  const format = useFormat();
  const navigation = useAppNavigation();
  const unfinished = (['reserved', 'incoming', 'stockOnHand'] as const)
    .filter(figure => Number(product[figure]) > 0)
    .map(figure => t(`stillOpen.${figure}`, {qty: format.qty(product[figure], product.unit)}));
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
