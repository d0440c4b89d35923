import {abs, formatQty, parseQty, type OrderLine} from '@wdm/domain';
import type {ReactNode} from 'react';
import {Column, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {space, themedStyles} from '../../../theme';

function Verdict({expected, counted}: {expected: bigint; counted: bigint | null}) {
  const t = useStrings('scanning');
  const format = useFormat();
  if (counted === null) return <Remark icon="radio-button-unchecked" tone="muted" text={t('line.notCounted')} />;
  if (counted === expected) return <Remark icon="check-circle" tone="success" text={t('line.matches')} />;
  const qty = format.qty(formatQty(abs(counted - expected)));
  if (counted < expected) return <Remark icon="arrow-circle-down" tone="warning" text={t('line.short', {qty})} />;
  return <Remark icon="arrow-circle-up" tone="danger" text={t('line.over', {qty})} />;
}

interface CheckLineProps {
  line: OrderLine;
  counted: bigint | null;
  highlighted?: boolean;
  /** The count's field. Without one, the count is shown as text. */
  children?: ReactNode;
}

/** A line's expected quantity against its count. */
export function CheckLine({line, counted, highlighted, children}: CheckLineProps) {
  const t = useStrings('scanning');
  const format = useFormat();
  const styles = useStyles();
  return (
    <Row wrap justify="flex-end" style={[styles.row, highlighted && styles.highlighted]}>
      <Column grow gap="none" style={styles.words}>
        <Text numberOfLines={3}>{line.name}</Text>
        <Text size="small" tone="muted">
          {t('line.expected', {qty: format.qty(line.qtyOrdered, line.unit)})}
        </Text>
        <Verdict expected={parseQty(line.qtyOrdered)} counted={counted} />
      </Column>
      {children ??
        (counted !== null && (
          <Column gap="none" align="flex-end">
            <Text size="caption" tone="muted">
              {t('line.counted')}
            </Text>
            <Text size="title" weight="bold">
              {format.qty(formatQty(counted))}
            </Text>
          </Column>
        ))}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  row: {paddingHorizontal: space.lg, paddingVertical: 10, backgroundColor: colors.surface},
  highlighted: {backgroundColor: colors.bubble},
  words: {minWidth: 130},
}));
