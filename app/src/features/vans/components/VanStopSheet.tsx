import type {Day, Van, VanStop} from '@wdm/domain';
import {Sheet} from '../../../components/common';
import {StatusPill} from '../../../components/order';
import {Column, ListRow, Text} from '../../../components/ui';
import {PlaceButtons, VanChoices} from '../../../components/van';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {unfinishedOrderIds} from '../useStopOrder';

interface VanStopSheetProps {
  day: Day;
  van: Van;
  stop: VanStop;
  /** Left out where stops cannot be reordered. */
  onMove?: (partyId: string, to: number) => void;
  onClose: () => void;
}

/** A stop's orders, its place on the van, and the other vans. */
export function VanStopSheet({day, van, stop, onMove, onClose}: VanStopSheetProps) {
  const t = useStrings('vans');
  const navigation = useAppNavigation();
  const orderIds = unfinishedOrderIds([stop]);
  return (
    <Sheet title={stop.partyName} onClose={onClose}>
      <Column gap="none">
        {stop.orders.map(({id, code, status, lineCount}) => (
          <ListRow
            key={id}
            icon="receipt-long"
            title={code}
            subtitle={t('lines', {count: lineCount})}
            trailing={<StatusPill order={{type: 'sales', status}} />}
            onPress={() => {
              onClose();
              navigation.navigate('Order', {orderId: id});
            }}
          />
        ))}
      </Column>
      {onMove && <PlaceButtons index={stop.stop - 1} count={van.stopCount} onMove={to => onMove(stop.partyId, to)} />}
      {orderIds.length > 0 && (
        <Column gap="none">
          <Text role="heading" aria-level={2} size="small" weight="medium">
            {t('move.toVan')}
          </Text>
          <VanChoices day={day} orderIds={orderIds} fromDriverId={van.driverId} onMoved={onClose} />
        </Column>
      )}
    </Sheet>
  );
}
