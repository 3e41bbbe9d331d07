import { LineChart } from 'react-native-gifted-charts';
import { colors } from '@/design-system/tokens';

interface MoodLineProps {
  /** One per day, with its height in pixels. A day without entries is undefined, and leaves a gap. */
  points: ({ rise: number; color: string } | undefined)[];
  width: number;
  height: number;
}

/** The only user of the chart library, which is large and so is loaded apart from the journal's list. */
export function MoodLine({ points, width, height }: MoodLineProps) {
  const dayWidth = width / points.length;
  return (
    <LineChart
      data={points.map((point) => (point ? { value: point.rise, dataPointColor: point.color } : {}))}
      maxValue={height}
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
      hideAxesAndRules
      yAxisExtraHeight={0}
      yAxisLabelWidth={0}
      yAxisThickness={0}
    />
  );
}
