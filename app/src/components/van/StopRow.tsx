import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../theme';
import {Column, CountBubble, Text, Touchable, type TouchableProps} from '../ui';

interface StopRowProps extends TouchableProps {
  number?: number;
  name: string;
  details: string;
  trailing?: ReactNode;
}

/** A customer on a van or a round. Children are remarks under it. */
export function StopRow({number, name, details, trailing, children, ...touchable}: StopRowProps) {
  return (
    <Touchable {...touchable} style={styles.row}>
      {number !== undefined && <CountBubble count={String(number)} />}
      <Column gap="none" style={styles.words}>
        <Text weight="medium">{name}</Text>
        {details ? (
          <Text size="small" tone="muted">
            {details.replace(/\s*\n\s*/g, ', ')}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
  },
  words: {flex: 1},
});
