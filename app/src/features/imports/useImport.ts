import {useMutation} from '@tanstack/react-query';
import {MAX_IMPORT_BYTES, type ImportOptions, type ImportReport, type ListKind} from '@wdm/domain';
import {useState} from 'react';
import {toast} from '../../components/common';
import {translate} from '../../i18n';
import {errorText} from '../../i18n/errorText';
import {pickFile} from '../../platform/pickFile';
import {callApi, type ApiInput} from '../../services/api';
import {useApiMutation} from '../../services/queries';

interface Upload {
  name: string;
  /** Kept, so that what is saved is what was previewed, whatever happens to the file meanwhile. */
  bytes: ArrayBuffer;
  options: ImportOptions;
}

interface Previewed {
  upload: Upload;
  report: ImportReport;
}

/** Saves the `plan` of a preview, and without one only previews. */
function importRequest(kind: ListKind, {bytes, options}: Upload, plan?: string): ApiInput<'importList'> {
  const columns = Object.entries(options.columns ?? {})
    .map(match => match.join('='))
    .join('\n');
  const query = {...options, columns, plan, dryRun: `${plan === undefined}`} as const;
  return {params: {kind}, query, upload: bytes};
}

/** A file on its way in: picked, previewed as often as its options change, and then saved. */
export function useImport(kind: ListKind) {
  const [shown, setShown] = useState<Previewed>();
  const preview = useMutation({
    mutationFn: (upload: Upload) => callApi('importList', importRequest(kind, upload)),
    onSuccess: (report, upload) => {
      setShown({upload, report});
      saving.reset();
    },
    onError: error => toast.error(errorText(error)),
  });
  const saving = useApiMutation('importList', {
    onSuccess(report) {
      setShown(before => before && {...before, report});
      if (!report.saved) toast.warning(translate('spreadsheets', 'changedMeanwhile'));
    },
    // It is shown beside the button.
    onError() {},
  });

  async function pick(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    if (file.size > MAX_IMPORT_BYTES) return toast.error(translate('errors', 'too_large', {limit: '20 MB'}));
    const bytes = await file.arrayBuffer().catch(() => toast.error(translate('spreadsheets', 'unreadable')));
    // A file that was mended and picked again keeps its matched columns.
    const options = file.name === shown?.upload.name && !shown.report.saved ? shown.upload.options : {};
    if (bytes) preview.mutate({name: file.name, bytes, options});
  }

  return {
    fileName: shown?.upload.name,
    options: shown?.upload.options ?? {},
    report: shown?.report,
    checking: preview.isPending,
    saving: saving.isPending,
    failure: saving.error,
    pick,
    choose(changes: ImportOptions) {
      if (shown && !preview.isPending && !saving.isPending)
        preview.mutate({...shown.upload, options: {...shown.upload.options, ...changes}});
    },
    save: () => shown && saving.mutate(importRequest(kind, shown.upload, shown.report.plan)),
  };
}
