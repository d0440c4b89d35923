import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space, TOUCH_TARGET} from '../../theme';
import {Card, Column, Icon, Text, Touchable} from '../ui';

interface FoldedFieldsProps {
  title: string;
  /** Says what is inside. */
  hint: string;
  /** Starts it open: what a business uses is not hidden from it. */
  inUse: boolean;
  /** Opens it, so that no error is out of sight. */
  hasError: boolean;
  children: ReactNode;
}

/** Fields that a small business never needs. */
export function FoldedFields({title, hint, inUse, hasError, children}: FoldedFieldsProps) {
  const [open, setOpen] = useState(inUse);
  if (hasError && !open) setOpen(true);
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.heading}>
        <Column grow gap="none">
          <Text weight="bold">{title}</Text>
          <Text size="small" tone="muted">
            {hint}
          </Text>
        </Column>
        <Icon name={open ? 'expand-less' : 'expand-more'} tone="muted" />
      </Touchable>
      {open && <Column style={styles.fields}>{children}</Column>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: space.sm},
  heading: {minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md},
  fields: {paddingVertical: space.sm},
});
