import type { Exercise } from '@remanso/core/contracts';
import type { Translatable } from '@remanso/core/languages';

export type Script = Pick<Exercise, 'minutes' | 'pattern' | 'steps'>;

export const BREATH = ['in', 'hold', 'out'] as const;
type Phase = 'settle' | (typeof BREATH)[number];

/** A moment to get ready, so that the first breath in is not half over before it has been read. */
const SETTLE_SECONDS = 3;

/** One phase of a breath, or one timed step. */
export interface Beat {
  cue: Phase | Translatable;
  /** The round or step that it belongs to, from 1. */
  part: number;
  startMs: number;
  endMs: number;
}

export function timelineOf({ minutes, pattern, steps }: Script) {
  const beats: Beat[] = [];
  let totalMs = 0;
  const add = (cue: Beat['cue'], part: number, seconds: number) => {
    if (seconds > 0) beats.push({ cue, part, startMs: totalMs, endMs: (totalMs += seconds * 1000) });
  };

  if (!pattern) {
    steps.forEach(({ text, seconds }, index) => add(text, index + 1, seconds));
    return { beats, totalMs, parts: steps.length };
  }
  // Whole rounds only: an exercise never ends on a breath in.
  const rounds = Math.round((minutes * 60) / (pattern.in + pattern.hold + pattern.out));
  add('settle', 1, SETTLE_SECONDS);
  for (let round = 1; round <= rounds; round++) for (const phase of BREATH) add(phase, round, pattern[phase]);
  return { beats, totalMs, parts: rounds };
}

/** Undefined once the last beat is over. */
export const beatAt = (beats: Beat[], atMs: number) => beats.find((beat) => atMs < beat.endMs);

/** How full the lungs are, from 0 to 1. */
export function fullnessAt({ cue, startMs, endMs }: Beat, atMs: number) {
  const eased = (1 - Math.cos((Math.PI * (atMs - startMs)) / (endMs - startMs))) / 2;
  if (cue === 'in') return eased;
  if (cue === 'out') return 1 - eased;
  return cue === 'hold' ? 1 : 0;
}
