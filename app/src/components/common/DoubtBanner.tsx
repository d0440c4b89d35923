import {useStrings} from '../../i18n';
import {useDoubts} from '../../store/doubts';
import {Banner} from '../ui';

/** Stands for as long as the app does not know whether a write was saved. */
export function DoubtBanner() {
  const t = useStrings('forms');
  const inDoubt = useDoubts(({attempts}) => attempts.length > 0);
  return inDoubt ? <Banner flush kind="warning" icon="hourglass-top" text={t('lost.finding')} /> : null;
}
