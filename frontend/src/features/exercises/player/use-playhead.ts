import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

interface Playhead {
  /** The place in the exercise. */
  atMs: number;
  /** Time really spent, which skipping does not change. */
  playedMs: number;
  /** The place where it last resumed or was moved to. */
  fromMs: number;
  /** The clock's reading when `atMs` was true. Null while paused. */
  readAt: number | null;
}

function advanced(head: Playhead, now: number): Playhead {
  if (head.readAt === null) return head;
  const passed = now - head.readAt;
  return { ...head, atMs: head.atMs + passed, playedMs: head.playedMs + passed, readAt: now };
}

/** Plays from the start. Timers only say when to look at the clock, so a late one causes no drift. */
export function usePlayhead(isInFront: boolean) {
  const [head, setHead] = useState<Playhead>(() => ({
    atMs: 0,
    playedMs: 0,
    fromMs: 0,
    readAt: performance.now(),
  }));
  const update = useCallback((change?: (head: Playhead, now: number) => Partial<Playhead>) => {
    const now = performance.now();
    setHead((before) => ({ ...advanced(before, now), ...change?.(before, now) }));
  }, []);
  const pause = useCallback(() => update(() => ({ readAt: null })), [update]);

  useEffect(() => {
    if (head.readAt === null) return;
    // Beats last whole seconds, so nothing on screen changes in between.
    const nextSecondAt = head.readAt + 1000 - (head.atMs % 1000);
    const timer = setTimeout(() => update(), Math.ceil(nextSecondAt - performance.now()));
    return () => clearTimeout(timer);
  }, [head, update]);

  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => state !== 'active' && pause());
    return () => watching.remove();
  }, [pause]);

  if (!isInFront && head.readAt !== null) setHead({ ...head, readAt: null });

  const { readAt, ...times } = head;
  return {
    ...times,
    isPlaying: readAt !== null,
    pause,
    resume: () => update(({ atMs }, now) => ({ fromMs: atMs, readAt: now })),
    moveTo: (atMs: number) => update(() => ({ atMs, fromMs: atMs })),
  };
}
