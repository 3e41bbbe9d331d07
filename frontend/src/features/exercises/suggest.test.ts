import { STARTER_EXERCISES } from '@remanso/core/starter/exercises';
import { expect, test } from 'vitest';
import { suggestExercise } from './suggest';

const DAYS = Array.from({ length: 20 }, (_, index) => `2026-03-${index + 10}`);
const suggest = (circumstances, exercises = STARTER_EXERCISES) =>
  suggestExercise(exercises, { hour: 14, today: DAYS[0], scores: [], sessions: [], ...circumstances });
const overDays = (circumstances, field = 'id') =>
  DAYS.map((today) => suggest({ today, ...circumstances })[field]);

test.each([3, 8, 14, 19])('someone who feels low at %i:00 is not asked for gratitude', (hour) => {
  expect(overDays({ hour, scores: [1, 5] }, 'category')).not.toContain('gratitude');
});

test('a low afternoon gets something short, and a good evening can get gratitude', () => {
  expect(Math.max(...overDays({ scores: [2] }, 'minutes'))).toBeLessThanOrEqual(5);
  expect(overDays({ hour: 19, scores: [5, 4] })).toContain('three-good-things');
});

test('bedtime and morning exercises keep to their hours', () => {
  const [night, morning] = [overDays({ hour: 23 }), overDays({ hour: 7 })];
  expect(night).toEqual(expect.arrayContaining(['wind-down', 'breath-for-sleep']));
  expect(night).not.toContain('gentle-start');
  expect(morning).toContain('gentle-start');
  expect(morning).not.toContain('wind-down');
});

test('doing each day’s suggestion brings a different one for days', () => {
  const sessions = [];
  for (const today of DAYS.slice(0, 6))
    sessions.push({ exerciseId: suggest({ today, sessions }).id, localDate: today });
  expect(new Set(sessions.map(({ exerciseId }) => exerciseId)).size).toBe(6);
  expect(suggest({ sessions: sessions.slice(0, 1) }).id).not.toBe(sessions[0].exerciseId);
});

test('it makes do with whatever admins have left', () => {
  const only = STARTER_EXERCISES.find(({ id }) => id === 'wind-down');
  expect(suggest({}, [only])).toBe(only);
  expect(suggest({}, [])).toBeUndefined();
});
