import type {Shortage} from '@wdm/domain';
import {PagedList, Screen, type EmptyStateProps} from '../../../components/common';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {useIsDesk} from '../../../theme';
import {ShortageCard} from '../components/ShortageCard';
import {ShortageTable} from '../components/ShortageTable';

export function ShortagesScreen() {
  const t = useStrings('shortages');
  const navigation = useAppNavigation();
  const isDesk = useIsDesk();
  const shortages = usePagedQuery('listShortages', {query: {}});
  const open = ({productId}: Shortage) => navigation.navigate('Shortage', {productId});
  const empty: EmptyStateProps = {icon: 'task-alt', title: t('empty'), hint: t('emptyHint')};
  return (
    <Screen
      wide={isDesk}
      title={t('title')}
      footer={
        <Button
          large
          icon="add-shopping-cart"
          label={t('plan.open')}
          onPress={() => navigation.navigate('SupplyPlan')}
        />
      }>
      {isDesk ? (
        <ShortageTable source={shortages} empty={empty} onOpen={open} />
      ) : (
        <PagedList
          source={shortages}
          keyExtractor={shortage => shortage.productId}
          renderItem={shortage => <ShortageCard shortage={shortage} onPress={() => open(shortage)} />}
          empty={empty}
        />
      )}
    </Screen>
  );
}
