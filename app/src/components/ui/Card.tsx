import type {ReactNode} from 'react';
import type {ViewProps} from 'react-native';
import {PlainView} from '../../platform/plainViews';
import {cardShadow, radius, space, themedStyles} from '../../theme';
import {Touchable} from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** Buttons at the foot. They lie outside the tappable part, since a button cannot hold buttons. */
  actions?: ReactNode;
  selected?: boolean;
}

export function Card({onPress, actions, selected, style, children, ...rest}: CardProps) {
  const styles = useStyles();
  return (
    <PlainView {...rest} style={[styles.card, !onPress && styles.body, selected && styles.selected, style]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.body}>
          {children}
        </Touchable>
      ) : (
        children
      )}
      {actions ? <PlainView style={[styles.actions, onPress && styles.actionsInset]}>{actions}</PlainView> : null}
    </PlainView>
  );
}

const useStyles = themedStyles(colors => ({
  card: {backgroundColor: colors.surface, borderRadius: radius.card, ...cardShadow(colors)},
  selected: {boxShadow: `0 0 0 2px ${colors.accent}`},
  body: {padding: space.lg, gap: space.sm},
  actions: {flexDirection: 'row', gap: space.sm, paddingTop: space.xs},
  actionsInset: {padding: space.lg, paddingTop: 0},
}));
