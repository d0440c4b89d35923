import {EXPORT_FORMATS, type Stocktake} from '@wdm/domain';
import {useState} from 'react';
import {ActionSheet, confirm, type SheetAction} from '../../../components/common';
import {IconButton} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useDownload} from '../../../services/downloads';
import {useApiMutation} from '../../../services/queries';

export function ReviewMenu({stocktake, onDiscarded}: {stocktake: Stocktake; onDiscarded: () => void}) {
  const t = useStrings('stocktakes');
  const navigation = useAppNavigation();
  const [open, setOpen] = useState(false);
  const params = {id: stocktake.id};
  const download = useDownload('exportStocktake');
  const discarding = useApiMutation('discardStocktake', {
    onSuccess: () => {
      onDiscarded();
      navigation.goBack();
    },
  });

  async function discard() {
    const message = t('discardMessage', {count: stocktake.countedCount});
    if (await confirm({title: t('discardTitle'), message, confirmLabel: t('discard'), danger: true}))
      discarding.mutate({params});
  }

  const actions: SheetAction[] = EXPORT_FORMATS.map(format => ({
    icon: 'ios-share',
    label: t(`export.${format}`),
    onPress: () => download.mutate({params, query: {format}}),
  }));
  if (!stocktake.postedAt) actions.push({icon: 'delete-outline', danger: true, label: t('discard'), onPress: discard});
  return (
    <>
      <IconButton icon="more-vert" label={t('menu')} disabled={download.isPending} onPress={() => setOpen(true)} />
      {open && <ActionSheet title={t('title')} actions={actions} onClose={() => setOpen(false)} />}
    </>
  );
}
