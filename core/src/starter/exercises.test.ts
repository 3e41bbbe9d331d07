import { expect, test } from 'vitest';
import { EXERCISE_CATEGORIES } from '../content';
import { exercise as contract } from '../contracts/content';
import { STARTER_EXERCISES } from './exercises';

test('there are six exercises in each category, from 1 to 15 minutes', () => {
  expect(STARTER_EXERCISES.map(({ category }) => category)).toEqual(
    EXERCISE_CATEGORIES.flatMap((category) => Array(6).fill(category)),
  );
  expect(new Set(STARTER_EXERCISES.map(({ id }) => id)).size).toBe(24);
  const minutes = STARTER_EXERCISES.map((exercise) => exercise.minutes);
  expect([Math.min(...minutes), Math.max(...minutes)]).toEqual([1, 15]);
});

test.each(STARTER_EXERCISES)('$id is valid and written in three languages', (exercise) => {
  expect(contract.parse(exercise)).toEqual(exercise);
  for (const { en, es, zh } of [
    exercise.title,
    exercise.summary,
    ...exercise.steps.map(({ text }) => text),
  ]) {
    expect(es).toMatch(/\p{Script=Latin}/u);
    expect(es).not.toBe(en);
    expect(zh).toMatch(/^[^a-z,.?!:;]+$/i);
  }
});
