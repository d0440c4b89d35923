import {Screen} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {Statement} from '../components/Statement';

export function DebtScreen() {
  const t = useStrings('billing');
  return (
    <Screen title={t('debt')}>
      <Statement />
    </Screen>
  );
}
