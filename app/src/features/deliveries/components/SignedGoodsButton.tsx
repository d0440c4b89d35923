import type {OrderLine} from '@wdm/domain';
import {useState} from 'react';
import {PagedList, Sheet} from '../../../components/common';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {remainderAtDoor} from '../../../services/queue/withPendingWork';
import {isNotWanted, shortOf, type CountOf} from '../counts';
import {lineRowsOf, lineRowType} from '../stopRows';
import type {StopOrders} from '../stops';
import {useNextDeliveryDay} from '../useNextDeliveryDay';
import {GoodsRow} from './GoodsRow';
import {OrderHeading} from './OrderHeading';

/** Lets the signer read every line without leaving the pad. */
export function SignedGoodsButton({orders, countOf}: {orders: StopOrders; countOf: CountOf}) {
  const t = useStrings('deliveries');
  const [open, setOpen] = useState(false);
  const dueDate = useNextDeliveryDay();
  const title = t('signingFor');

  function asSigned(line: OrderLine): OrderLine {
    const count = countOf(line);
    const remainder = remainderAtDoor(shortOf(line, count), isNotWanted(count) ? null : dueDate);
    return {...line, qtyDelivered: count.qtyDelivered, remainder};
  }

  return (
    <>
      <Button variant="plain" label={t('goods')} onPress={() => setOpen(true)} />
      <Sheet fill visible={open} title={title} onClose={() => setOpen(false)}>
        <PagedList
          look="rows"
          source={{items: lineRowsOf(orders)}}
          getItemType={lineRowType}
          renderItem={({order, line}) => (line ? <GoodsRow line={asSigned(line)} /> : <OrderHeading order={order} />)}
          empty={{icon: 'list', title}}
        />
      </Sheet>
    </>
  );
}
