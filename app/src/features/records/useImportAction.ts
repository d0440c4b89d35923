import type {ListKind} from '@wdm/domain';
import {useStrings} from '../../i18n';
import {useAppNavigation} from '../../navigation/routes';

/** For a list that is still empty. */
export function useImportAction(kind: ListKind) {
  const t = useStrings('records');
  const navigation = useAppNavigation();
  return {label: t('import'), onPress: () => navigation.navigate('Import', {kind})};
}
