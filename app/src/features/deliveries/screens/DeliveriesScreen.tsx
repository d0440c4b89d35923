import {PagedList, Screen} from '../../../components/common';
import {SectionHeading} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {isWaiting} from '../../../services/queue/entries';
import {useMyEntries} from '../../../store/queue';
import {useSettings} from '../../../store/settings';
import {useToday} from '../../../utils/useToday';
import {DeliveryTile} from '../components/DeliveryTile';
import {DriverBanners} from '../components/DriverBanners';
import {daySections} from '../daySections';
import {useDeliveries} from '../useDeliveries';

export function DeliveriesScreen() {
  const t = useStrings('deliveries');
  const today = useToday();
  const {timeZone} = useSettings();
  const {data, error, refetch} = useDeliveries();
  const waiting = useMyEntries().filter(isWaiting);
  const items = data && daySections(data, new Set(waiting.map(entry => entry.orderId)), today, timeZone);
  return (
    <Screen title={t('title')}>
      <DriverBanners />
      <PagedList
        source={{items, error, refetch}}
        getItemType={row => ('order' in row ? 'order' : 'heading')}
        renderItem={row =>
          'order' in row ? (
            <DeliveryTile order={row.order} />
          ) : (
            <SectionHeading
              title={t(`section.${row.section}`)}
              count={row.count}
              tone={row.section === 'overdue' ? 'danger' : 'muted'}
            />
          )
        }
        empty={{icon: 'local-shipping', title: t('empty'), hint: t('emptyHint')}}
      />
    </Screen>
  );
}
