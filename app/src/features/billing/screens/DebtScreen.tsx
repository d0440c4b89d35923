import {Screen} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {Statement} from '../components/Statement';
import {strings} from '../strings';

export function DebtScreen() {
  const t = useStrings(strings);
  return (
    <Screen title={t('debt')}>
      <Statement />
    </Screen>
  );
}
