import {useStrings} from '../../i18n';
import {Remark} from '../ui';

export function AttemptsRemark({count}: {count: number}) {
  const t = useStrings('common');
  return count > 0 ? <Remark icon="report" tone="danger" text={t('failedAttempts', {count})} /> : null;
}
