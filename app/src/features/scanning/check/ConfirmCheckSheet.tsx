import {abs, formatAmount, parsePrice, priceGoods, type Order} from '@wdm/domain';
import {StyleSheet, View} from 'react-native';
import {PagedList, Sheet} from '../../../components/common';
import {CheckField} from '../../../components/form';
import {Banner, Button, Divider, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat, useSettings} from '../../../store/settings';
import {space} from '../../../theme';
import {isAsExpected} from '../count/Tally';
import {CheckLine} from './CheckLine';
import type {LineToCheck} from './linesToCheck';
import type {CheckDraft} from './useCheckDraft';

interface ConfirmCheckSheetProps {
  order: Order;
  draft: CheckDraft;
  busy: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** More differences than this get a tall sheet with a list of its own. */
const FEW = 4;

/** The lines that are not simply as ordered. */
export const differingLines = ({tally, notes}: CheckDraft): LineToCheck[] =>
  tally.lines.filter(line => {
    const {qtyRejected, unitPrice} = notes.lines[line.id] ?? {};
    return qtyRejected || unitPrice || !isAsExpected(line, tally.countOf(line.id) ?? 0n);
  });

/** Shows what differs, and what will follow from it, before the count is stored. */
export function ConfirmCheckSheet({order, draft, busy, onConfirm, onClose}: ConfirmCheckSheetProps) {
  const t = useStrings('scanning');
  const format = useFormat();
  const {currency} = useSettings();
  const {tally, notes, setNotes} = draft;
  const countOf = (line: LineToCheck) => tally.countOf(line.id) ?? 0n;
  const offBy = (line: LineToCheck) => (isAsExpected(line, countOf(line)) ? 0n : countOf(line) - line.expected);

  function worth(qtyOf: (line: LineToCheck) => bigint): string {
    const goods = tally.lines.map(line => ({
      qty: abs(qtyOf(line)),
      unitPrice: parsePrice(notes.lines[line.id]?.unitPrice ?? line.unitPrice),
    }));
    return format.money(formatAmount(priceGoods(goods, currency).net, currency));
  }

  const differing = differingLines(draft);
  const short = differing.filter(line => offBy(line) < 0n);
  const isRestExpected = short.some(line => notes.lines[line.id]?.expectRest !== false);
  const isReceipt = order.type === 'purchase';
  const isLong = differing.length > FEW;
  const renderItem = (line: LineToCheck) => (
    <CheckLine line={line} counted={countOf(line)} note={notes.lines[line.id]} />
  );

  function expectAll(expectRest: boolean) {
    const changed = short.map(({id}) => [id, {...notes.lines[id], expectRest}] as const);
    setNotes({...notes, lines: {...notes.lines, ...Object.fromEntries(changed)}});
  }

  const footer = (
    <>
      {differing.length > 0 && <ValueRow label={t('confirm.value')} value={worth(offBy)} />}
      {isReceipt && <ValueRow label={t('confirm.receivedValue')} value={worth(countOf)} />}
      {short.length > 0 && isReceipt && (
        <CheckField label={t('confirm.expectRest')} value={isRestExpected} onChange={expectAll} />
      )}
      {short.length > 0 && (
        <Text size="small" tone="muted">
          {isReceipt ? t(isRestExpected ? 'confirm.restFollows' : 'confirm.restDropped') : t('confirm.shortLoad')}
        </Text>
      )}
      {order.overCreditLimit && <Banner kind="warning" text={t('confirm.overLimit', {party: order.partyName})} />}
      <Button
        large
        icon="inventory"
        label={t(order.overCreditLimit ? 'confirm.approve' : isReceipt ? 'confirm.receipt' : 'confirm.load')}
        busy={busy}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Sheet
      fill={isLong}
      title={differing.length > 0 ? t('confirm.title', {count: differing.length}) : t('confirm.allMatch')}
      footer={footer}
      onClose={onClose}>
      {isLong ? (
        <PagedList
          look="flush"
          source={{items: differing}}
          renderItem={renderItem}
          empty={{icon: 'check-circle', title: t('confirm.allMatch')}}
        />
      ) : (
        differing.map(line => (
          <View key={line.id} style={styles.edgeToEdge}>
            {renderItem(line)}
            <Divider />
          </View>
        ))
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {marginHorizontal: -space.lg, marginBottom: -space.md},
});
