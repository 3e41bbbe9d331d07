import { STARTER_EXERCISES } from '@remanso/core/starter/exercises';
import { expect, test } from 'vitest';
import { beatAt, fullnessAt, timelineOf } from './timeline';

const breathing = (pattern, minutes = 1) => timelineOf({ minutes, pattern, steps: [] });

test.each([
  [0, 'settle', 1, 0],
  [3000, 'in', 1, 0],
  [5000, 'in', 1, 0.5],
  [7000, 'hold', 1, 1],
  [12_000, 'out', 1, 0.5],
  [15_000, 'in', 2, 0],
  [3_602_999, 'out', 300, 0],
])('at %i ms an hour of 4-2-6 is at "%s" of round %i', (atMs, cue, part, fullness) => {
  const beat = beatAt(breathing({ in: 4, hold: 2, out: 6 }, 60).beats, atMs);
  expect(beat).toMatchObject({ cue, part });
  expect(fullnessAt(beat, atMs)).toBeCloseTo(fullness);
});

test('a pattern with no hold never shows one, and ends on a whole breath out', () => {
  const { beats, totalMs } = breathing({ in: 4, hold: 0, out: 7 });
  expect(beats.map(({ cue }) => cue)).not.toContain('hold');
  expect(beats.at(-1)).toMatchObject({ cue: 'out', startMs: totalMs - 7000 });
  expect(beatAt(beats, totalMs)).toBeUndefined();
});

test.each(STARTER_EXERCISES)('$id takes as long as it says', (exercise) => {
  expect(Math.abs(timelineOf(exercise).totalMs - exercise.minutes * 60_000)).toBeLessThanOrEqual(3000);
});
