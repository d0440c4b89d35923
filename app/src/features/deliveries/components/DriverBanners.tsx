import {Banner} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {openLocationSettings} from '../../../platform/position';
import {useKeepingFailed} from '../../../services/deliveriesQuery';
import {useLocationProblem} from '../../../services/findPlace';

export function DriverBanners({flush = true}: {flush?: boolean}) {
  const t = useStrings('deliveries');
  const words = useStrings('common');
  const problem = useLocationProblem();
  const settings = problem === 'unavailable' ? null : openLocationSettings;
  function act() {
    useLocationProblem.setState(null, true);
    settings?.();
  }
  return (
    <>
      {useKeepingFailed() && <Banner flush={flush} kind="danger" icon="sd-card-alert" text={t('notKept')} />}
      {problem && (
        <Banner
          flush={flush}
          kind="warning"
          icon="location-off"
          text={t(`location.${problem}`)}
          action={{label: settings ? t('location.settings') : words('close'), onPress: act}}
        />
      )}
    </>
  );
}
