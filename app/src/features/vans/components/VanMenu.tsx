import {NO_VAN, type Day, type Van} from '@wdm/domain';
import {useState} from 'react';
import {ActionSheet, Sheet, type SheetAction} from '../../../components/common';
import {IconButton, Text} from '../../../components/ui';
import {VanChoices, vanTitle} from '../../../components/van';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useSetParams} from '../../../navigation/routes';
import {useToday} from '../../../utils/useToday';
import {usePrintDay} from '../usePrintDay';
import {unfinishedOrderIds} from '../useStopOrder';
import {SaveRoundSheet} from './SaveRoundSheet';

const canClose = ({state, toSettle, cash}: Van) =>
  state === 'on_the_road' || state === 'to_close' || toSettle > 0 || cash !== undefined;

/** What can be done to a whole van. */
export function VanMenu({day, van, onChooseStops}: {day: Day; van: Van; onChooseStops: () => void}) {
  const t = useStrings('vans');
  const saveAsRound = useStrings('rounds')('fromVan.title');
  const navigation = useAppNavigation();
  const setParams = useSetParams();
  const today = useToday();
  const {driverId} = van;
  const print = usePrintDay(day, driverId ?? NO_VAN);
  const [open, setOpen] = useState<'menu' | 'handOver' | 'round' | null>(null);
  const close = () => setOpen(null);
  const orderIds = unfinishedOrderIds(van.stops);
  if (driverId === null) return <IconButton icon="print" label={t('print')} onPress={print} />;

  const actions: SheetAction[] = [];
  if (orderIds.length > 0) {
    actions.push(
      {icon: 'print', label: t('print'), onPress: print},
      {icon: 'checklist', label: t('move.several'), onPress: onChooseStops},
      {icon: 'swap-horiz', label: t('handOver.title'), onPress: () => setOpen('handOver')},
    );
  }
  if (van.stopCount > 0) actions.push({icon: 'route', label: saveAsRound, onPress: () => setOpen('round')});
  if (day === today && canClose(van)) {
    actions.push({
      icon: 'assignment-return',
      label: t('close'),
      onPress: () => navigation.navigate('CloseVan', {driverId}),
    });
  }
  return (
    <>
      <IconButton icon="more-vert" label={t('more')} onPress={() => setOpen('menu')} />
      {open === 'menu' && <ActionSheet title={vanTitle(van)} actions={actions} onClose={close} />}
      {open === 'round' && <SaveRoundSheet day={day} van={van} onClose={close} />}
      {open === 'handOver' && (
        <Sheet title={t('handOver.title')} onClose={close}>
          <Text tone="muted">{t('handOver.effect', {count: van.stopCount - van.stopsDone})}</Text>
          <VanChoices
            day={day}
            orderIds={orderIds}
            fromDriverId={driverId}
            onMoved={next => {
              close();
              setParams({driverId: next});
            }}
          />
        </Sheet>
      )}
    </>
  );
}
