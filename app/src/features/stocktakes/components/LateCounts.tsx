import type {Stocktake} from '@wdm/domain';
import {toast} from '../../../components/common';
import {Banner} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiMutation} from '../../../services/queries';
import type {SharedCounts} from '../useSharedCounts';

/** Counts that were still on this phone when someone else posted. They keep their times in a new stocktake. */
export function LateCounts({stocktake, shared}: {stocktake: Stocktake; shared: SharedCounts}) {
  const t = useStrings('stocktakes');
  const navigation = useAppNavigation();
  const start = useApiMutation('startStocktake', {
    async onSuccess({id}) {
      try {
        await shared.book.send(id);
        await shared.sync();
        navigation.replace('StocktakeReview', {stocktakeId: id});
      } catch (error) {
        toast.error(errorText(error));
      }
    },
  });
  const body = {categoryId: stocktake.categoryId ?? undefined, shelf: stocktake.shelf ?? undefined};
  const action = {label: t('reviewLate'), onPress: () => start.isPending || start.mutate({body})};
  return <Banner flush kind="warning" text={t('late', {count: shared.book.unsentCount})} action={action} />;
}
