import type {Day, VanStop} from '@wdm/domain';
import {useState} from 'react';
import {Sheet} from '../../../components/common';
import {Button, Row} from '../../../components/ui';
import {VanChoices} from '../../../components/van';
import {useStrings} from '../../../i18n';
import {unfinishedOrderIds} from '../useStopOrder';

interface MoveChosenProps {
  day: Day;
  driverId: string | null;
  stops: VanStop[];
  onDone: () => void;
}

/** The foot of a van while its stops are being ticked. */
export function MoveChosen({day, driverId, stops, onDone}: MoveChosenProps) {
  const t = useStrings('vans');
  const tc = useStrings('common');
  const [choosing, setChoosing] = useState(false);
  return (
    <Row align="stretch">
      {driverId !== null && <Button variant="outline" label={tc('cancel')} onPress={onDone} />}
      <Button
        large
        grow
        label={stops.length > 0 ? t('move.chosen', {count: stops.length}) : t('move.tickFirst')}
        disabled={stops.length === 0}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title={t('move.which')} onClose={() => setChoosing(false)}>
        <VanChoices
          day={day}
          orderIds={unfinishedOrderIds(stops)}
          fromDriverId={driverId}
          onMoved={() => {
            setChoosing(false);
            onDone();
          }}
        />
      </Sheet>
    </Row>
  );
}
