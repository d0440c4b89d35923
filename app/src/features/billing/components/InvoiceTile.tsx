import type {Invoice} from '@wdm/domain';
import {Card, Column, Remark, Row, Text, TitleRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {DownloadButton} from '../../documents/components/DownloadButton';
import {isZero} from '../../../components/money';

export function InvoiceTile({invoice}: {invoice: Invoice}) {
  const t = useStrings('billing');
  const {money, day, today} = useFormat();
  const {number, orderCode, pdfKey, dueDate, paid, total} = invoice;
  // A cached list may be days old.
  const overdue = invoice.overdue || dueDate < today();
  const partPaid = !isZero(paid) && t('partPaid', {paid: money(paid), total: money(total)});
  const details = [orderCode, partPaid].filter(Boolean).join(' · ');
  return (
    <Card testID={`invoice-${number}`}>
      <Row>
        <Column grow gap="xs">
          <TitleRow title={invoice.kind === 'invoice' ? number : t('openingBalance')}>
            <Text weight="bold" tone={overdue ? 'danger' : 'text'}>
              {money(invoice.unpaid)}
            </Text>
          </TitleRow>
          {details ? (
            <Text size="small" tone="muted">
              {details}
            </Text>
          ) : null}
          <Remark
            icon={overdue ? 'error' : 'event'}
            tone={overdue ? 'danger' : 'muted'}
            text={t(overdue ? 'overdueSince' : 'dueOn', {day: day(dueDate)})}
          />
        </Column>
        {pdfKey ? <DownloadButton name={number} route="getDocumentPdf" input={{params: {id: pdfKey}}} /> : null}
      </Row>
    </Card>
  );
}
