import {useIsFocused} from '@react-navigation/native';
import {parseQty, type GoodsCode, type Order, type ProductCode} from '@wdm/domain';
import {useState} from 'react';
import {Screen, Sheet} from '../../../components/common';
import {Banner, Button, IconButton, ListRow, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import type {Tally} from '../count/Tally';
import {useConfirmCheck} from '../count/useConfirmCheck';
import {useCountingScans} from '../count/useCountingScans';
import {useTallyValue} from '../count/useTally';
import {AttachCodeSheet} from './AttachCodeSheet';
import {ConfirmCheckSheet} from './ConfirmCheckSheet';
import {CountedLines} from './CountedLines';
import {ScanView} from './ScanView';

interface OpenCheckProps {
  order: Order;
  tally: Tally;
  /** Undefined when they could not be loaded. */
  codes: readonly ProductCode[] | undefined;
  onReloadCodes: () => void;
}

const NO_CODES: ProductCode[] = [];

/** An order that is being counted: the camera above its lines. */
export function OpenCheck({order, tally, codes, onReloadCodes}: OpenCheckProps) {
  const t = useStrings('scanning');
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<'menu' | 'confirm' | GoodsCode | null>(null);
  const {scan, count, setAll, notice} = useCountingScans({order, codes: codes ?? NO_CODES, tally, onAttach: setSheet});
  const confirm = useConfirmCheck(order, tally);
  const close = () => setSheet(null);
  const closeAnd = (action: () => void) => () => {
    close();
    action();
  };
  const products = () => new Map(order.lines.map(line => [line.productId, line]));

  return (
    <Screen
      title={t('check.title')}
      subtitle={`${order.code} · ${order.partyName}`}
      headerRight={<IconButton icon="more-vert" label={t('check.menu')} onPress={() => setSheet('menu')} />}
      footer={
        <CheckActions
          tally={tally}
          lineCount={order.lines.length}
          busy={confirm.busy}
          onSetAll={() => setAll('expected')}
          onConfirm={differences => (differences > 0 || order.overCreditLimit ? setSheet('confirm') : confirm.send())}
        />
      }>
      {!codes && (
        <Banner
          flush
          kind="warning"
          text={t('check.noCodes')}
          action={{label: t('camera.retry'), onPress: onReloadCodes}}
        />
      )}
      <ScanView
        compact
        active={useIsFocused()}
        paused={sheet !== null || confirm.busy}
        hint={t('hint.goods')}
        notice={notice && <Banner {...notice} maxLines={2} />}
        onCode={scan}
      />
      <CountedLines lines={order.lines} note={order.note} tally={tally} />

      <Sheet visible={sheet === 'menu'} title={order.code} onClose={close}>
        <ListRow icon="done-all" title={t('check.setAll')} onPress={closeAnd(() => setAll('expected'))} />
        <ListRow icon="restart-alt" title={t('check.startAgain')} onPress={closeAnd(() => setAll('notCounted'))} />
        <ListRow
          icon="receipt-long"
          title={t('check.openOrder')}
          onPress={closeAnd(() => navigation.popTo('Order', {orderId: order.id}))}
        />
      </Sheet>
      {sheet === 'confirm' && (
        <ConfirmCheckSheet order={order} tally={tally} busy={confirm.busy} onConfirm={confirm.send} onClose={close} />
      )}
      {sheet !== null && typeof sheet === 'object' && (
        <AttachCodeSheet
          code={sheet}
          among={[...products()].map(([id, line]) => ({...line, id}))}
          onAttached={(productId, packQty) => {
            const line = products().get(productId);
            if (line) count(sheet, line, parseQty(packQty));
          }}
          onClose={close}
        />
      )}
    </Screen>
  );
}

interface CheckActionsProps {
  tally: Tally;
  lineCount: number;
  busy: boolean;
  onSetAll: () => void;
  onConfirm: (differences: number) => void;
}

function CheckActions({tally, lineCount, busy, onSetAll, onConfirm}: CheckActionsProps) {
  const t = useStrings('scanning');
  const differences = lineCount - useTallyValue(tally, () => tally.matching);
  const isStarted = useTallyValue(tally, () => tally.isStarted);
  return (
    <Row align="stretch">
      {!isStarted && <Button large grow variant="outline" label={t('check.setAll')} onPress={onSetAll} />}
      <Button
        large
        grow
        icon="inventory"
        label={isStarted && differences > 0 ? t('check.confirmWith', {count: differences}) : t('check.confirm')}
        busy={busy}
        onPress={() => onConfirm(differences)}
      />
    </Row>
  );
}
