import {StyleSheet} from 'react-native';
import {LARGE_TEXT, space} from '../../theme';
import {Card} from './Card';
import {Text, type TextProps, type Tone} from './Text';

interface FigureCardProps {
  label: string;
  value: string;
  note?: string;
  noteTone?: Tone;
  onPress?: () => void;
}

/** Small enough to keep a sum of billions on one line of the narrowest phone. */
function sizeFor({length}: string): TextProps['size'] {
  if (length > 15) return 'small';
  if (length > 12) return 'body';
  return length > 8 ? 'title' : 'display';
}

/** Two of these share a `Row`, unless the text is large. */
export function FigureCard({label, value, note, noteTone = 'muted', onPress}: FigureCardProps) {
  return (
    <Card onPress={onPress} style={[styles.card, LARGE_TEXT && styles.alone]}>
      <Text size="small" tone="muted" align="center">
        {label}
      </Text>
      <Text size={sizeFor(value)} weight="bold" align="center" style={styles.value}>
        {value}
      </Text>
      {note ? (
        <Text size="caption" tone={noteTone} align="center">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, alignSelf: 'stretch'},
  alone: {minWidth: '60%'},
  value: {marginVertical: -6, marginHorizontal: -space.md},
});
