import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {PlainView} from '../../platform/plainViews';
import {FOOTER_TEXT_SCALE, LARGE_TEXT, space} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './Layout';
import {Text, TextCeiling, type Tone} from './Text';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** With large text, it gives its room to the words of a row that has `trailing`. */
  icon?: IconName;
  tone?: Tone;
  /** Shown at the right. Not a button, if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a sheet, a menu or a card. */
export function ListRow({title, subtitle, icon, tone, trailing, onPress}: ListRowProps) {
  const content = (
    <>
      {icon && !(LARGE_TEXT && trailing) && <Icon name={icon} tone={tone ?? 'muted'} />}
      <Column grow gap="none">
        <Text tone={tone}>{title}</Text>
        {subtitle ? (
          <Text size="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <PlainView style={styles.row}>{content}</PlainView>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A name and its figure. A long figure goes under the name before it squeezes it. */
export function TitleRow({title, children}: {title: string; children: ReactNode}) {
  return (
    <Row wrap gap="none" align="flex-start" style={styles.pair}>
      <Text weight="medium" style={styles.title}>
        {title}
      </Text>
      <TextCeiling value={FOOTER_TEXT_SCALE}>{children}</TextCeiling>
    </Row>
  );
}

/** A label and its value, as in totals and details. */
export function ValueRow({label, value, strong, tone}: {label: string; value: string; strong?: boolean; tone?: Tone}) {
  return (
    <Row wrap gap="none" align="baseline" style={styles.pair}>
      <Text
        size={strong ? 'body' : 'small'}
        weight={strong ? 'bold' : 'regular'}
        tone={strong ? 'text' : 'muted'}
        style={styles.shrink}>
        {label}
      </Text>
      <Text
        size={strong ? 'title' : 'small'}
        weight={strong ? 'bold' : 'medium'}
        tone={tone}
        align="right"
        maxFontSizeMultiplier={strong ? FOOTER_TEXT_SCALE : undefined}
        style={[styles.shrink, styles.value]}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: LARGE_TEXT ? 'wrap' : 'nowrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    paddingVertical: space.sm,
  },
  pair: {columnGap: space.md},
  title: {flex: 1, minWidth: '55%'},
  shrink: {flexShrink: 1, maxWidth: '100%'},
  value: {marginLeft: 'auto'},
});
