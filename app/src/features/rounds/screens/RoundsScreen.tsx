import {PagedList, Screen} from '../../../components/common';
import {Icon, ListRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';

export function RoundsScreen() {
  const t = useStrings('rounds');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('title')} addAction={{label: t('new'), onPress: () => navigation.navigate('RoundForm')}}>
      <PagedList
        look="rows"
        source={usePagedQuery('listRounds', {})}
        empty={{icon: 'route', title: t('none'), hint: t('noneHint')}}
        renderItem={round => (
          <ListRow
            icon="route"
            title={round.name}
            subtitle={`${round.driverName ?? t('noDriver')} · ${t('customers', {count: round.stopCount})}`}
            trailing={<Icon name="chevron-right" tone="muted" />}
            onPress={() => navigation.navigate('RoundForm', {roundId: round.id})}
          />
        )}
      />
    </Screen>
  );
}
