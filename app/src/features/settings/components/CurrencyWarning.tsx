import {Banner} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';

/** Shows on one of the business's own products what a new currency does to prices. */
export function CurrencyWarning({currency}: {currency: string}) {
  const t = useStrings('settings');
  const format = useFormat();
  const [product] = useApiQuery('listProducts', {query: {limit: 1}}).data?.items ?? [];
  if (!product) return null;
  const {name, salePrice} = product;
  return (
    <Banner
      kind="warning"
      text={t('notConverted', {name, before: format.money(salePrice), after: `${format.qty(salePrice)} ${currency}`})}
    />
  );
}
