import { LineChart } from 'react-native-gifted-charts';
import { colors } from '@/design-system/tokens';

interface MoodLineProps {
  /** One per day. A day without entries is undefined, and leaves a gap. */
  points: ({ mean: number; color: string } | undefined)[];
  width: number;
  height: number;
}

/** The only user of the chart library, which is large and so is loaded apart from the journal's list. */
export function MoodLine({ points, width, height }: MoodLineProps) {
  const dayWidth = width / points.length;
  return (
    <LineChart
      // The library's scale starts at 0, and ours at 1.
      data={points.map((point) => (point ? { value: point.mean - 1, dataPointColor: point.color } : {}))}
      maxValue={4}
      noOfSections={4}
      interpolateMissingValues={false}
      width={width}
      height={height}
      spacing={dayWidth}
      initialSpacing={dayWidth / 2}
      endSpacing={0}
      disableScroll
      color={colors.accent}
      thickness={dayWidth < 6 ? 1 : 2}
      dataPointsRadius={Math.max(2, Math.min(5, dayWidth * 0.4))}
      rulesType="solid"
      rulesColor={colors.raised[3]}
      xAxisColor={colors.raised[3]}
      hideYAxisText
      yAxisLabelWidth={0}
      yAxisThickness={0}
    />
  );
}
