import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '@/design-system/tokens';

const GLOWS = [
  { cx: '5%', cy: '0%', r: '60%', color: colors.glow.violet, opacity: 0.2 },
  { cx: '100%', cy: '30%', r: '50%', color: colors.glow.blue, opacity: 0.14 },
  { cx: '100%', cy: '100%', r: '55%', color: colors.bubble, opacity: 0.1 },
];

export const Backdrop = memo(function Backdrop() {
  const id = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          {GLOWS.map(({ color, opacity, ...circle }, index) => (
            <RadialGradient key={color} id={`${id}${index}`} {...circle}>
              <Stop offset="0" stopColor={color} stopOpacity={opacity} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ color }, index) => (
          <Rect key={color} width="100%" height="100%" fill={`url(#${id}${index})`} />
        ))}
      </Svg>
    </View>
  );
});
