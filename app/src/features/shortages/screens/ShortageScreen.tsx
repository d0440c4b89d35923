import {Loaded, Screen} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {useParams} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';
import {SharesForm} from '../components/SharesForm';

export function ShortageScreen() {
  const t = useStrings('shortages');
  const {productId} = useParams<'Shortage'>();
  const query = useApiQuery('getShortage', {params: {productId}});
  if (query.data) return <SharesForm key={productId} shortage={query.data} />;
  return (
    <Screen title={t('title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
