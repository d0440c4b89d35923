import {parseQty, type Order, type OrderLine} from '@wdm/domain';
import {Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {isNotWanted, shortOf, type CountOf} from '../counts';
import {useNextDeliveryDay} from '../useNextDeliveryDay';
import {signedForNothing, useUnbookedSigning} from './DropPill';

/** What the signer is about to agree to, in a sentence for each kind of shortfall. */
export function Outcome({lines, countOf}: {lines: OrderLine[]; countOf: CountOf}) {
  const t = useStrings('deliveries');
  const day = useFormat().day(useNextDeliveryDay());
  const short = lines.filter(line => shortOf(line, countOf(line)) > 0n);
  if (short.length === 0) return <Remark icon="check-circle" tone="success" text={t('allDelivered')} />;
  const notWanted = short.filter(line => isNotWanted(countOf(line))).length;
  const toFollow = short.length - notWanted;
  return (
    <>
      {lines.every(line => parseQty(countOf(line).qtyDelivered) === 0n) && (
        <Remark icon="warning" tone="danger" text={t('nothing')} />
      )}
      {toFollow > 0 && <Remark icon="update" tone="warning" text={t('linesShort', {count: toFollow, day})} />}
      {notWanted > 0 && <Remark icon="block" tone="warning" text={t('linesNotWanted', {count: notWanted})} />}
    </>
  );
}

const wasShort = ({qtyDelivered, qtyOrdered}: OrderLine) =>
  qtyDelivered !== null && parseQty(qtyDelivered) < parseQty(qtyOrdered);

export function ShortfallRemark({orders}: {orders: readonly Order[]}) {
  const t = useStrings('deliveries');
  const unbooked = useUnbookedSigning(orders);
  // Once it is booked, its status says so.
  if (orders.every(signedForNothing))
    return unbooked ? <Remark icon="warning" tone="danger" text={t('nothing')} /> : null;
  const count = orders.flatMap(order => order.lines).filter(wasShort).length;
  return count > 0 ? <Remark icon="info" tone="warning" text={t('wasShort', {count})} /> : null;
}
