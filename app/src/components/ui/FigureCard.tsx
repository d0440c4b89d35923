import {StyleSheet} from 'react-native';
import {Card} from './Card';
import {Text, type Tone} from './Text';

interface FigureCardProps {
  label: string;
  value: string;
  note?: string;
  noteTone?: Tone;
  onPress?: () => void;
}

/** Two of these share a `Row`. */
export function FigureCard({label, value, note, noteTone = 'muted', onPress}: FigureCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Text size="small" tone="muted" align="center">
        {label}
      </Text>
      <Text size={value.length > 8 ? 'title' : 'display'} weight="bold" align="center" style={styles.value}>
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
  value: {marginVertical: -6},
});
