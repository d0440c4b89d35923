import {useStrings} from '../../i18n';
import {useAppNavigation} from '../../navigation/routes';
import {Banner} from '../ui';

/** Leads to the signed deliveries that wait for the manager. */
export function ReviewBanner({count = 0, flush}: {count?: number; flush?: boolean}) {
  const t = useStrings('outstanding');
  const navigation = useAppNavigation();
  if (count === 0) return null;
  return (
    <Banner
      flush={flush}
      kind="warning"
      icon="draw"
      text={t('review.waiting', {count})}
      action={{label: t('review.open'), onPress: () => navigation.navigate('Submissions')}}
    />
  );
}
