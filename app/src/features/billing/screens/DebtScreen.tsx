import {Screen} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {Account} from '../components/Account';

export function DebtScreen() {
  const t = useStrings('billing');
  return (
    <Screen title={t('debt')}>
      <Account />
    </Screen>
  );
}
