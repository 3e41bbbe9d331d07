import { useEffect, type ReactNode } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

export interface SwellProps {
  from: number;
  to: number;
  durationMs: number;
  /** Goes back and forth between the two sizes. */
  repeats?: boolean;
  children: ReactNode;
}

/** Grows or settles its content like a breath. With reduced motion it stays still. */
export function Swell({ from, to, durationMs, repeats, children }: SwellProps) {
  const isStill = useReducedMotion();
  const scale = useSharedValue(isStill ? 1 : from);

  useEffect(() => {
    if (isStill) return;
    const breath = withTiming(to, { duration: durationMs, easing: Easing.inOut(Easing.sin) });
    if (repeats) scale.set(from);
    scale.set(repeats ? withRepeat(breath, -1, true) : breath);
    return () => cancelAnimation(scale);
  }, [from, to, durationMs, repeats, isStill, scale]);

  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
