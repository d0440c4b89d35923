import {stageOf, type OrderSummary} from '@wdm/domain';
import {Card, Column, ListRow, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery} from '../../../services/queries';
import {useUser} from '../../../store/session';
import {DocumentRow} from './DocumentRow';
import {DownloadButton} from './DownloadButton';

/** The papers of one order that the reader may have. Shows nothing while there are none. */
export function OrderDocuments({order}: {order: OrderSummary}) {
  const t = useStrings('documents');
  const {role} = useUser();
  const documents = useApiQuery('listDocuments', {query: {orderId: order.id}}).data?.items ?? [];
  // A changed purchase gets a new slip, which replaces the earlier ones.
  const current = documents.filter(document => document === documents.find(({kind}) => kind === document.kind));
  const toPick = role === 'manager' && order.type === 'sales' && stageOf(order) !== null;
  if (!toPick && current.length === 0) return null;
  const pickingSlip = `${t('kind.picking_slip')} ${order.code}`;
  return (
    <Card>
      <Text role="heading" aria-level={2} weight="bold">
        {t('title')}
      </Text>
      <Column gap="none">
        {toPick && (
          <ListRow
            icon="qr-code-2"
            title={pickingSlip}
            subtitle={t('pickingHint')}
            trailing={<DownloadButton name={pickingSlip} route="getPickingSlip" input={{params: {id: order.id}}} />}
          />
        )}
        {current.map(document => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </Column>
    </Card>
  );
}
