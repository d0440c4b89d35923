import type {ReportSummary} from '@wdm/domain';
import {View} from 'react-native';
import {themedStyles} from '../../../theme';

/** A pair of bars in the middle of each period's equal share of the width, which is where its label stands. */
export function VolumeBars({volume, highest}: {volume: ReportSummary['volume']; highest: string}) {
  const styles = useStyles();
  const heightOf = (value: string) => ({
    height: `${Math.max(0, (100 * Number(value)) / (Number(highest) || 1))}%` as const,
  });
  return (
    <View style={styles.chart}>
      <View style={styles.halfway} />
      {volume.map(({from, inboundValue, outboundValue}) => (
        <View key={from} testID="volume-bars" style={styles.period}>
          <View style={[styles.bar, styles.inbound, heightOf(inboundValue)]} />
          <View style={[styles.bar, styles.outbound, heightOf(outboundValue)]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  chart: {
    height: 140,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  halfway: {position: 'absolute', top: '50%', left: 0, right: 0, height: 1, backgroundColor: colors.divider},
  period: {flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 1},
  bar: {width: '34%', maxWidth: 24, borderTopLeftRadius: 4, borderTopRightRadius: 4},
  inbound: {backgroundColor: colors.success},
  outbound: {backgroundColor: colors.actionText},
}));
