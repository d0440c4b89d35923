import {View} from 'react-native';
import {radius, themedStyles, useColors} from '../../theme';
import type {Tone} from './Text';

/** Hidden from screen readers: the words beside it carry the figures. */
export function ProgressBar({total, parts}: {total: number; parts: {count: number; tone: Tone}[]}) {
  const colors = useColors();
  return (
    <View aria-hidden style={useStyles().track}>
      {parts.map(({count, tone}) => (
        <View key={tone} style={{width: `${(100 * count) / (total || 1)}%`, backgroundColor: colors[tone]}} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
}));
