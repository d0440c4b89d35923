import type {ReportSummary} from '@wdm/domain';
import {View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts/dist/BarChart';
import {useColors} from '../../../theme';

const MAX_BAR_WIDTH = 18;

interface VolumeBarsProps {
  volume: ReportSummary['volume'];
  width: number;
  height: number;
}

/** A pair of bars in the middle of each period's equal share of the width. */
export default function VolumeBars({volume, width, height}: VolumeBarsProps) {
  const colors = useColors();
  const slot = width / volume.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.34);
  const inner = barWidth / 6;
  const outer = slot - 2 * barWidth - inner;
  const bars = volume.flatMap(({inboundValue, outboundValue}) => [
    {value: Number(inboundValue), frontColor: colors.success, spacing: inner},
    {value: Number(outboundValue), frontColor: colors.actionText, spacing: outer},
  ]);
  return (
    <View testID="volume-bars">
      <BarChart
        data={bars}
        width={width}
        height={height}
        maxValue={Math.max(...bars.map(bar => bar.value)) || 1}
        noOfSections={2}
        barWidth={barWidth}
        barBorderTopLeftRadius={barWidth / 4}
        barBorderTopRightRadius={barWidth / 4}
        initialSpacing={outer / 2}
        endSpacing={0}
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisLabelsHeight={0}
        xAxisColor={colors.border}
        rulesColor={colors.divider}
        rulesType="solid"
        disableScroll
        disablePress
      />
    </View>
  );
}
