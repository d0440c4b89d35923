import {formatQty} from '@wdm/domain';
import type {ReactNode} from 'react';
import {Column, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {space, themedStyles} from '../../../theme';

interface CountRowProps {
  line: {name: string; shelf: string};
  /** Follows the shelf, under the name. */
  terms: string;
  remarks: ReactNode;
  counted: bigint | null;
  highlighted?: boolean;
  /** The count's field. Without one, the count is shown as text. */
  children?: ReactNode;
}

export function CountRow({line, terms, remarks, counted, highlighted, children}: CountRowProps) {
  const t = useStrings('scanning');
  const format = useFormat();
  const styles = useStyles();
  return (
    <Row wrap gap="xs" justify="flex-end" style={[styles.row, highlighted && styles.highlighted]}>
      <Column grow gap="none" style={styles.words}>
        <Text numberOfLines={3}>{line.name}</Text>
        <Text size="small" tone="muted">
          {[line.shelf, terms].filter(Boolean).join(' · ')}
        </Text>
        {remarks}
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
