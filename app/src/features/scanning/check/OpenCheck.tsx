import {max, parseQty, type Order, type ProductCode} from '@wdm/domain';
import {useMemo, useState} from 'react';
import {ActionSheet, type SheetAction} from '../../../components/common';
import {Banner, Button, IconButton} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useSetParams} from '../../../navigation/routes';
import {CountingScreen} from '../components/CountingScreen';
import type {CodeReading} from '../count/useCodeReading';
import {useCounting} from '../count/useCounting';
import {useTallyValue} from '../count/useTallyValue';
import {CheckLines} from './CheckLines';
import {ConfirmCheckSheet, differingLines} from './ConfirmCheckSheet';
import type {LineToCheck} from './linesToCheck';
import type {CheckDraft} from './useCheckDraft';
import {useConfirmCheck} from './useConfirmCheck';
import {useReceiptSheets} from './useReceiptSheets';
import {useVanProgress} from './useVanProgress';
import {VanStrip} from './VanStrip';

interface OpenCheckProps {
  order: Order;
  draft: CheckDraft;
  /** Undefined when they could not be loaded. */
  codes: readonly ProductCode[] | undefined;
  onReloadCodes: CodeReading['onReloadCodes'];
}

/** An order that is being counted: the camera above its lines. */
export function OpenCheck({order, draft, codes, onReloadCodes}: OpenCheckProps) {
  const t = useStrings('scanning');
  const navigation = useAppNavigation();
  const setParams = useSetParams();
  const {tally, notes} = draft;
  const [sheet, setSheet] = useState<'menu' | 'confirm' | null>(null);
  const close = () => setSheet(null);
  const counting = useCounting(tally);
  const loading = useVanProgress(order);
  const confirm = useConfirmCheck(order, draft, loading);
  const receipt = useReceiptSheets(order, draft);
  const isReceipt = order.type === 'purchase';
  const allCodes = useMemo(
    () => [...(codes ?? []), ...notes.extras.flatMap(extra => extra.codes)],
    [codes, notes.extras],
  );

  function setAll(to: 'expected' | 'notCounted') {
    const sound = (line: LineToCheck) => max(0n, line.expected - parseQty(notes.lines[line.id]?.qtyRejected ?? '0'));
    const ordered = tally.lines.filter(line => !line.isExtra);
    const counts = ordered.map(line => [line.id, to === 'expected' ? sound(line) : null] as const);
    counting.setAll(counts, t(`check.allSet.${to}`));
  }

  const foreignGoods: CodeReading['foreignGoods'] = product => {
    if (!product) return {text: t('check.notOnOrder')};
    const add = {label: t('receipt.add'), onPress: () => receipt.addProduct(product.productId, product.qty)};
    return {text: t('check.wrongGoods', {name: product.name}), action: isReceipt ? add : undefined};
  };

  const menu: SheetAction[] = [
    {icon: 'done-all', label: t('check.setAll'), onPress: () => setAll('expected')},
    {icon: 'restart-alt', label: t('check.startAgain'), onPress: () => setAll('notCounted')},
    ...(isReceipt
      ? [{icon: 'playlist-add', label: t('receipt.addProduct'), onPress: receipt.pickProduct} as const]
      : []),
    {icon: 'receipt-long', label: t('check.openOrder'), onPress: () => navigation.popTo('Order', {orderId: order.id})},
  ];
  const retry = {label: t('camera.retry'), onPress: onReloadCodes};

  return (
    <CountingScreen
      title={t('check.title')}
      subtitle={`${order.code} · ${order.partyName}`}
      headerRight={<IconButton icon="more-vert" label={t('check.menu')} onPress={() => setSheet('menu')} />}
      counting={counting}
      reading={{
        codes: allCodes,
        onReloadCodes,
        foreignGoods,
        ownQrToken: order.qrToken,
        onOrder: orderId => setParams({orderId}),
      }}
      paused={sheet !== null || receipt.sheet !== null || confirm.busy}
      banner={
        <>
          {loading && <VanStrip {...loading} partyName={order.partyName} />}
          {!codes && <Banner flush kind="warning" text={t('check.noCodes')} action={retry} />}
        </>
      }
      actions={
        <CheckActions
          draft={draft}
          busy={confirm.busy}
          onSetAll={() => setAll('expected')}
          onConfirm={() =>
            differingLines(draft).length > 0 || order.overCreditLimit ? setSheet('confirm') : confirm.send()
          }
        />
      }>
      <CheckLines draft={draft} orderNote={order.note} onDetails={isReceipt ? receipt.edit : undefined} />
      {sheet === 'menu' && <ActionSheet title={order.code} actions={menu} onClose={close} />}
      {sheet === 'confirm' && (
        <ConfirmCheckSheet order={order} draft={draft} busy={confirm.busy} onConfirm={confirm.send} onClose={close} />
      )}
      {receipt.sheet}
    </CountingScreen>
  );
}

interface CheckActionsProps {
  draft: CheckDraft;
  busy: boolean;
  onSetAll: () => void;
  onConfirm: () => void;
}

function CheckActions({draft: {tally}, busy, onSetAll, onConfirm}: CheckActionsProps) {
  const t = useStrings('scanning');
  const differences = tally.lines.length - useTallyValue(tally, () => tally.matching);
  const isStarted = useTallyValue(tally, () => tally.isStarted);
  return (
    <>
      {!isStarted && <Button large grow variant="outline" label={t('check.setAll')} onPress={onSetAll} />}
      <Button
        large
        grow
        icon={isStarted && differences > 0 ? undefined : 'inventory'}
        label={isStarted && differences > 0 ? t('check.confirmWith', {count: differences}) : t('check.confirm')}
        busy={busy}
        onPress={onConfirm}
      />
    </>
  );
}
