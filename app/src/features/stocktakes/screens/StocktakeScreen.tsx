import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {Loaded, LoadingState, Screen} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {useParams} from '../../../navigation/routes';
import {apiQuery} from '../../../services/queries';
import {OpenStocktake} from '../components/OpenStocktake';
import {useSharedCounts} from '../useSharedCounts';

export function StocktakeScreen() {
  const {stocktakeId} = useParams<'Stocktake'>();
  return <Counting key={stocktakeId} stocktakeId={stocktakeId} />;
}

function Counting({stocktakeId}: {stocktakeId: string}) {
  const t = useStrings('stocktakes');
  // The whole catalogue is too much to fetch again whenever an order changes. A code that it lacks does fetch it.
  const sheet = useQuery({...apiQuery('getStocktakeSheet', {params: {id: stocktakeId}}), staleTime: 'static'});
  const shared = useSharedCounts(stocktakeId, useIsFocused());
  if (sheet.data && shared) {
    return <OpenStocktake {...sheet.data} shared={shared} onReloadCodes={async () => (await sheet.refetch()).data} />;
  }
  return (
    <Screen title={t('title')}>
      <Loaded query={sheet}>{() => <LoadingState />}</Loaded>
    </Screen>
  );
}
