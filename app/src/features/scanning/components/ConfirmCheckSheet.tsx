import {abs, formatAmount, lineAmount, parsePrice, parseQty, sum, type Order} from '@wdm/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PagedList, Sheet} from '../../../components/common';
import {CheckField} from '../../../components/form';
import {Banner, Button, Divider, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat, useSettings} from '../../../store/settings';
import {space} from '../../../theme';
import type {Tally} from '../count/Tally';
import {CheckLine} from './CheckLine';

interface ConfirmCheckSheetProps {
  order: Order;
  tally: Tally;
  busy: boolean;
  onConfirm: (choices: {expectRest: boolean; approveOverLimit?: boolean}) => void;
  onClose: () => void;
}

/** More differences than this get a tall sheet with a list of its own. */
const FEW = 4;

/** Shows what differs, and what will follow from it, before the count is stored. */
export function ConfirmCheckSheet({order, tally, busy, onConfirm, onClose}: ConfirmCheckSheetProps) {
  const t = useStrings('scanning');
  const format = useFormat();
  const {currency} = useSettings();
  const [expectRest, setExpectRest] = useState(true);

  const differences = order.lines
    .map(line => ({id: line.id, line, by: (tally.countOf(line.id) ?? 0n) - parseQty(line.qtyOrdered)}))
    .filter(({by}) => by !== 0n);
  const value = sum(differences.map(({line, by}) => lineAmount(abs(by), parsePrice(line.unitPrice), currency)));
  const isShort = differences.some(({by}) => by < 0n);
  const isReceipt = order.type === 'purchase';
  const isLong = differences.length > FEW;
  const renderItem = ({id, line}: (typeof differences)[number]) => (
    <CheckLine line={line} counted={tally.countOf(id) ?? 0n} />
  );

  const footer = (
    <>
      {differences.length > 0 && (
        <ValueRow label={t('confirm.value')} value={format.money(formatAmount(value, currency))} />
      )}
      {isShort && isReceipt && (
        <CheckField label={t('confirm.expectRest')} value={expectRest} onChange={setExpectRest} />
      )}
      {isShort && (
        <Text size="small" tone="muted">
          {isReceipt ? t(expectRest ? 'confirm.restFollows' : 'confirm.restDropped') : t('confirm.shortLoad')}
        </Text>
      )}
      {order.overCreditLimit && <Banner kind="warning" text={t('confirm.overLimit', {party: order.partyName})} />}
      <Button
        large
        icon="inventory"
        label={t(order.overCreditLimit ? 'confirm.approve' : isReceipt ? 'confirm.receipt' : 'confirm.load')}
        busy={busy}
        onPress={() => onConfirm({expectRest, approveOverLimit: order.overCreditLimit})}
      />
    </>
  );
  return (
    <Sheet
      fill={isLong}
      title={differences.length > 0 ? t('confirm.title', {count: differences.length}) : t('confirm.allMatch')}
      footer={footer}
      onClose={onClose}>
      {isLong ? (
        <PagedList
          look="flush"
          source={{items: differences}}
          renderItem={renderItem}
          empty={{icon: 'check-circle', title: t('confirm.allMatch')}}
        />
      ) : (
        differences.map(difference => (
          <View key={difference.id} style={styles.edgeToEdge}>
            {renderItem(difference)}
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
