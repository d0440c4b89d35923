import type {Round} from '@wdm/domain';
import {Field, type FieldBinding} from '../../../components/form';
import {Chips} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery} from '../../../services/queries';

export function DriverField({round, value, onChange, error}: FieldBinding<string | null> & {round?: Round}) {
  const t = useStrings('rounds');
  const drivers = useApiQuery('listDrivers', {}).data?.items ?? [];
  const names = new Map<string | null, string>(drivers.map(driver => [driver.id, driver.displayName]));
  // A driver whose account is disabled is not listed, but may still have the round.
  if (round?.driverName) names.set(round.driverId, round.driverName);
  const options = [...names.set(null, t('noDriver'))].map(([id, label]) => ({value: id, label}));
  return (
    <Field label={t('driver')} error={error}>
      <Chips wrap label={t('driver')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
