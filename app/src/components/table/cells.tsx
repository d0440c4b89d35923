import {createContext, use} from 'react';
import {StyleSheet} from 'react-native';
import {DESK_ROW_HEIGHT, LARGE_TEXT, space} from '../../theme';
import {Button, IconButton, Text, type ButtonProps, type TextProps, type Tone} from '../ui';

/** Tab stops only at the buttons of the row that the arrow keys have reached. */
export const RowTabIndex = createContext<0 | -1>(0);

export function CellText({style, ...text}: TextProps) {
  return <Text size="small" numberOfLines={1} {...text} style={[styles.text, style]} />;
}

/** A remark in small type, on up to two lines. */
export function CellNote({text, tone}: {text: string; tone: Tone}) {
  return (
    <CellText
      size="caption"
      weight={tone === 'muted' || tone === 'text' ? 'regular' : 'medium'}
      tone={tone}
      numberOfLines={LARGE_TEXT ? 1 : 2}>
      {text}
    </CellText>
  );
}

export function CellButton(button: Pick<ButtonProps, 'label' | 'aria-label' | 'busy' | 'onPress'>) {
  return <Button variant="plain" tabIndex={use(RowTabIndex)} {...button} style={styles.button} />;
}

export function CellMenuButton(button: {label: string; onPress: () => void}) {
  return <IconButton icon="more-vert" tone="muted" tabIndex={use(RowTabIndex)} {...button} style={styles.menu} />;
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
  button: {minHeight: DESK_ROW_HEIGHT - space.xs, paddingVertical: 0},
  menu: {width: DESK_ROW_HEIGHT - space.xs, height: DESK_ROW_HEIGHT - space.xs},
});
