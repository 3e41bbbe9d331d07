import { STARTER_MEAL_PLANS } from '@remanso/core/starter/meal-plans';
import { afterEach, expect, test, vi } from 'vitest';
import { dateOfDay, dayAt, mealIdea, mealsOf, nextMealOf, runningPlan } from './schedule';

const week = STARTER_MEAL_PLANS.find(({ period }) => period === 'weekly');
const at = (time, date = '2026-03-07') => new Date(`${date}T${time}`);
afterEach(() => vi.unstubAllEnvs());

test.each(['America/New_York', 'America/Santiago', 'Asia/Shanghai'])(
  'days turn at midnight in %s, also when clocks change',
  (zone) => {
    vi.stubEnv('TZ', zone);
    for (let day = 1; day <= 365; day++) {
      const date = dateOfDay('2026-01-01', day);
      expect(['00:01', '23:59'].map((time) => dayAt('2026-01-01', at(time, date)))).toEqual([day, day]);
    }
  },
);

test('a start that lies in tomorrow after a flight west is day 1', () => {
  expect(dayAt('2026-03-08', at('20:00'))).toBe(1);
});

test.each([
  ['03:00', [], 'breakfast'],
  ['08:00', ['breakfast'], 'lunch'],
  ['15:00', [], 'lunch'],
  ['16:00', [], 'snack'],
  ['23:59', [], 'dinner'],
])('at %s, having eaten %j, the next meal is %s', (time, eaten, slot) => {
  expect(nextMealOf(week, 1, eaten, at(time))).toMatchObject({ meal: { slot }, isTomorrow: false });
});

test('after dinner comes tomorrow’s breakfast, except on the last day', () => {
  expect(nextMealOf(week, 1, ['dinner'], at('21:00'))).toEqual({
    meal: week.days[1].meals[0],
    isTomorrow: true,
  });
  expect(nextMealOf(week, 7, ['dinner'], at('21:00'))).toBeUndefined();
});

test('meals entered in any order are shown in the order of a day', () => {
  const [breakfast, , , dinner] = week.days[0].meals;
  expect(mealsOf({ ...week, days: [{ day: 1, meals: [dinner, breakfast] }] }, 1)).toEqual([
    breakfast,
    dinner,
  ]);
});

test('a plan stops running when it ends, is shortened or is removed', () => {
  const following = { planId: week.id, startedOn: '2026-03-01' };
  expect(runningPlan([week], following, at('23:59'))).toBe(week);
  expect(runningPlan([week], following, at('00:00', '2026-03-08'))).toBeUndefined();
  expect(runningPlan([{ ...week, days: week.days.slice(0, 1) }], following, at('12:00'))).toBeUndefined();
  expect(runningPlan([], following, at('12:00'))).toBeUndefined();
});

test('with no plan, the idea suits the hour and changes with the date', () => {
  expect(['07:00', '13:00', '20:00'].map((time) => mealIdea([week], at(time)).slot)).toEqual([
    'breakfast',
    'lunch',
    'dinner',
  ]);
  expect(mealIdea([week], at('20:00'))).not.toEqual(mealIdea([week], at('20:00', '2026-03-08')));
  expect(mealIdea([], at('20:00'))).toBeUndefined();
});
