import {confirm, toast} from '../../components/common';
import {Button} from '../../components/ui';
import {useStrings} from '../../i18n';
import {useApiMutation} from '../../services/queries';

interface ArchiveButtonProps {
  route: 'updateProduct' | 'updateCategory' | 'updateParty';
  record: {id: string; name: string; archivedAt: string | null};
  /** What archiving will mean for this kind of record. */
  consequence: string;
  /** The form holds changes that leaving it would lose. */
  dirty: boolean;
  onDone: () => void;
}

/** Archives a record after asking, or restores an archived one. */
export function ArchiveButton({route, record, consequence, dirty, onDone}: ArchiveButtonProps) {
  const t = useStrings('records');
  const archived = record.archivedAt === null;
  const update = useApiMutation(route, {
    onSuccess: () => {
      toast.success(t(archived ? 'wasArchived' : 'wasRestored'));
      onDone();
    },
  });
  async function press() {
    if (dirty) return toast.info(t('saveFirst'));
    const question = {title: t('archiveTitle', {name: record.name}), message: consequence, confirmLabel: t('archive')};
    if (!archived || (await confirm(question))) update.mutate({params: {id: record.id}, body: {archived}});
  }
  return (
    <Button
      variant={archived ? 'dangerOutline' : 'outline'}
      icon={archived ? 'archive' : 'unarchive'}
      label={t(archived ? 'archive' : 'restore')}
      busy={update.isPending}
      onPress={press}
    />
  );
}
