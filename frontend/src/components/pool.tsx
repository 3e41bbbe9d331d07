import { memo, useEffect, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { create } from 'zustand';
import { colors } from '@/design-system/tokens';
import type { Swell, SwellProps } from './swell';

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

const FIRST_PAINT_MS = 300;

const useMotion = create<{ Moving?: typeof Swell }>(() => ({}));

/** Reanimated is large. The pool stands still until it arrives, so no screen waits for it. */
function SwellWhenReady(props: SwellProps) {
  const { Moving } = useMotion();
  useEffect(() => {
    if (Moving) return;
    const load = () => import('./swell').then(({ Swell }) => useMotion.setState({ Moving: Swell }));
    const timer = setTimeout(() => void load().catch(() => undefined), FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [Moving]);
  if (Moving) return <Moving {...props} />;
  // Only a browser that lost its connection stays here, and there CSS keeps the breathing guide moving.
  const style = {
    transform: [{ scale: props.repeats ? props.from : props.to }],
    transitionDuration: `${props.durationMs}ms`,
  };
  return (
    <View className="web:ease-in-out web:motion-reduce:!transform-none" style={style}>
      {props.children}
    </View>
  );
}

/** The pool breathing by itself: the companion's presence. */
export function Pool({ state = 'resting', ...light }: PoolLightProps & { state?: PoolState }) {
  const { halfBreathMs, opacity } = STATES[state];
  return (
    <View className="self-center" style={{ opacity }}>
      <SwellWhenReady repeats from={1} to={0.9} durationMs={halfBreathMs}>
        <PoolLight {...light} />
      </SwellWhenReady>
    </View>
  );
}

/** The pool as a breathing guide: it eases from where it is (at first, `from`) to `scale`. */
export function PoolAt({
  scale,
  from = scale,
  durationMs,
  ...light
}: PoolLightProps & { scale: number; from?: number; durationMs: number }) {
  return (
    <View className="self-center">
      <SwellWhenReady from={from} to={scale} durationMs={durationMs}>
        <PoolLight {...light} />
      </SwellWhenReady>
    </View>
  );
}
