import type {DocumentKind, IssuedDocument} from '@wdm/domain';
import {ListRow, type IconName} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {DownloadButton} from './DownloadButton';

const ICONS: Record<DocumentKind, IconName> = {
  invoice: 'request-quote',
  credit_note: 'assignment-return',
  delivery_note: 'draw',
  receipt_slip: 'qr-code-2',
};

export function DocumentRow({document: {id, kind, number, total, issuedAt}}: {document: IssuedDocument}) {
  const t = useStrings('documents');
  const format = useFormat();
  const title = `${t(`kind.${kind}`)} ${number}`;
  return (
    <ListRow
      icon={ICONS[kind]}
      title={title}
      subtitle={[format.dateTime(issuedAt), total && format.money(total)].filter(Boolean).join(' · ')}
      trailing={<DownloadButton name={title} route="getDocumentPdf" input={{params: {id}}} />}
    />
  );
}
