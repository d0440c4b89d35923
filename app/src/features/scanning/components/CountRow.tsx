import {formatQty} from '@wdm/domain';
import type {ReactNode} from 'react';
import {View} from 'react-native';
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
  /** A small button. The name then gets a line of its own with it. */
  action?: ReactNode;
  /** The count's field. Without one, the count is shown as text. */
  children?: ReactNode;
}

export function CountRow({line, terms, remarks, counted, highlighted, action, children}: CountRowProps) {
  const t = useStrings('scanning');
  const format = useFormat();
  const styles = useStyles();
  return (
    <View style={[styles.row, highlighted && styles.highlighted]}>
      {action ? (
        <Row wrap={false}>
          <Text grow numberOfLines={3}>
            {line.name}
          </Text>
          <View style={styles.action}>{action}</View>
        </Row>
      ) : null}
      <Row wrap justify="flex-end">
        <Column grow gap="none" style={styles.words}>
          {!action && <Text numberOfLines={3}>{line.name}</Text>}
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
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {paddingHorizontal: space.lg, paddingVertical: 10, backgroundColor: colors.surface},
  highlighted: {backgroundColor: colors.bubble},
  action: {marginTop: -10, marginRight: -space.sm},
  words: {minWidth: 130},
}));
