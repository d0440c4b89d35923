import {EXPORT_FORMATS, type reportRoutes, type RouteInput} from '@wdm/domain';
import {useState} from 'react';
import {ActionSheet} from '../../../components/common';
import {IconButton, type Tone} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useDownload} from '../../../services/downloads';

type ExportQuery = Omit<RouteInput<typeof reportRoutes.exportReport>['query'], 'format'>;

const ICONS = {xlsx: 'table-chart', csv: 'description'} as const;
const OPERATIONS_HINTS = {xlsx: 'wholeWorkbook', csv: 'figuresOnly'} as const;

export function ExportButton({query, tone}: {query: ExportQuery; tone?: Tone}) {
  const t = useStrings('reports');
  const [open, setOpen] = useState(false);
  const {mutate: download, isPending: busy} = useDownload('exportReport');
  const actions = EXPORT_FORMATS.map(format => ({
    label: t(`format.${format}`),
    icon: ICONS[format],
    hint: query.table === 'operations' ? t(OPERATIONS_HINTS[format]) : undefined,
    onPress: () => download({query: {...query, format}}),
  }));
  return (
    <>
      <IconButton
        icon={busy ? 'hourglass-top' : 'ios-share'}
        tone={tone}
        label={t('export')}
        disabled={busy}
        onPress={() => setOpen(true)}
      />
      {open && <ActionSheet title={t('export')} actions={actions} onClose={() => setOpen(false)} />}
    </>
  );
}
