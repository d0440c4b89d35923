import type {Day} from '@wdm/domain';
import {Banner} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';

/** With `day`, it counts only what leaves that day's vans short. It stops warning once all is shared out. */
export function ShortBanner({day}: {day?: Day}) {
  const t = useStrings('shortages');
  const navigation = useAppNavigation();
  const {short: count = 0, unshared = 0} = useApiQuery('countShortages', {query: {day}}).data ?? {};
  const onPress = () => navigation.navigate('ShortProducts');
  if (count === 0) return null;
  return unshared > 0 ? (
    <Banner flush kind="warning" text={t('banner', {count})} action={{label: t('share'), onPress}} />
  ) : (
    <Banner flush kind="info" icon="call-split" text={t('bannerShared', {count})} action={{label: t('see'), onPress}} />
  );
}
