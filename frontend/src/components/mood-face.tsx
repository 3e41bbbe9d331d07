import type { MoodScore } from '@remanso/core/journal';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '@/design-system/tokens';

const EXPRESSIONS: Record<MoodScore, string> = {
  1: 'M15 35Q24 25 33 35M12.5 15.5L19 13M35.5 15.5L29 13',
  2: 'M16.5 33Q24 28 31.5 33',
  3: 'M17 31H31',
  4: 'M16.5 29.5Q24 35.5 31.5 29.5',
  5: 'M14 28Q24 41 34 28',
};

export function MoodFace({ score, size = 48 }: { score: MoodScore; size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={colors.mood[score]} />
      <Circle cx={17} cy={20} r={2.4} fill={colors.page} />
      <Circle cx={31} cy={20} r={2.4} fill={colors.page} />
      <Path d={EXPRESSIONS[score]} fill="none" stroke={colors.page} strokeWidth={2.4} strokeLinecap="round" />
    </Svg>
  );
}
