import {Banner} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';

/** An import makes rounds without drivers, which leaves all their stops with no van. */
export function DriverlessRounds() {
  const t = useStrings('rounds');
  const vans = useStrings('vans');
  const navigation = useAppNavigation();
  const rounds = useApiQuery('listRounds', {}).data?.items ?? [];
  const count = rounds.filter(round => round.driverId === null && round.stopCount > 0).length;
  if (count === 0) return null;
  return (
    <Banner
      flush
      kind="info"
      icon="route"
      text={t('driverless', {count})}
      action={{label: vans('choose'), onPress: () => navigation.navigate('Rounds')}}
    />
  );
}
