import { memo, useEffect, useId } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '@/design-system/tokens';

interface PoolLightProps {
  size: number;
  hue?: 'violet' | 'teal';
}

/** The pool of light with its ripples, standing still. */
export const PoolLight = memo(function PoolLight({ size, hue = 'violet' }: PoolLightProps) {
  const id = useId();
  const color = colors.glow[hue];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      <Defs>
        <RadialGradient id={`${id}halo`}>
          <Stop offset="0.5" stopColor={color} stopOpacity={0.4} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}water`} cx="36%" cy="30%" fx="36%" fy="30%" r="78%">
          <Stop offset="0" stopColor={colors.ink.DEFAULT} />
          <Stop offset="0.52" stopColor={color} />
          <Stop offset="1" stopColor={colors.glow.indigo} />
        </RadialGradient>
      </Defs>
      <Circle cx={100} cy={100} r={100} fill={`url(#${id}halo)`} />
      <Circle cx={100} cy={100} r={94} fill="none" stroke={color} strokeOpacity={0.22} />
      <Circle cx={100} cy={100} r={77} fill="none" stroke={color} strokeOpacity={0.45} />
      <Circle cx={100} cy={100} r={60} fill={`url(#${id}water)`} />
    </Svg>
  );
});

const STATES = {
  resting: { halfBreathMs: 4500, opacity: 1 },
  listening: { halfBreathMs: 3000, opacity: 1 },
  answering: { halfBreathMs: 1400, opacity: 1 },
  /** Distress makes it slower and dimmer. */
  holding: { halfBreathMs: 6500, opacity: 0.7 },
};
export type PoolState = keyof typeof STATES;

/** The pool breathing by itself: the companion's presence. */
export function Pool({ state = 'resting', ...light }: PoolLightProps & { state?: PoolState }) {
  const { halfBreathMs, opacity } = STATES[state];
  const isStill = useReducedMotion();
  const scale = useSharedValue(1);

  useEffect(() => {
    if (isStill) return;
    scale.set(1);
    scale.set(
      withRepeat(withTiming(0.9, { duration: halfBreathMs, easing: Easing.inOut(Easing.sin) }), -1, true),
    );
    return () => cancelAnimation(scale);
  }, [halfBreathMs, isStill, scale]);

  const breath = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[{ opacity, alignSelf: 'center' }, breath]}>
      <PoolLight {...light} />
    </Animated.View>
  );
}
