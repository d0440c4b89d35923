import type {SplitStop} from '@wdm/domain';
import {toast} from '../../../components/common';
import {Banner} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';

export function SplitBanner({split: {partyName, driverId, driverName: name, orderIds}}: {split: SplitStop}) {
  const t = useStrings('vans');
  const join = useApiMutation('moveToVan', {
    onSuccess: ({moved}) => toast.success(t('move.done', {count: moved, name})),
  });
  return (
    <Banner
      kind="warning"
      icon="call-split"
      text={t('split.text', {party: partyName, name})}
      action={{label: t('split.join'), onPress: () => join.isPending || join.mutate({body: {driverId, orderIds}})}}
    />
  );
}
