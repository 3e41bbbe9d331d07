import { MEAL_SLOTS, type MealSlot } from '@remanso/core/content';
import type { Meal, MealPlan } from '@remanso/core/contracts';
import { shiftDay } from '@remanso/core/journal/calendar';
import type { Translatable } from '@remanso/core/languages';
import { localDateOf, localTimeOf } from '@/lib/dates';
import { dayNumber } from '@/lib/day-number';

export interface Following {
  planId: string;
  startedOn: string;
  /** Missing on a device that lacks the key. */
  title?: Translatable;
}

/** Late enough for a lunch in Mexico. A meal that was ticked gives way sooner. */
const OFFERED_UNTIL: Record<MealSlot, string> = {
  breakfast: '11:00',
  lunch: '15:30',
  snack: '17:30',
  dinner: '24:00',
};

export const dateOfDay = (startedOn: string, day: number) => shiftDay(startedOn, day - 1);

/** Counts from 1, and on past the plan's end. Flying west can put the start in tomorrow, which is still day 1. */
export const dayAt = (startedOn: string, now: Date) =>
  Math.max(1, dayNumber(localDateOf(now)) - dayNumber(startedOn) + 1);

/** The plan that the member follows, unless it has ended or is no longer offered. */
export const runningPlan = (plans: readonly MealPlan[], following: Following | null | undefined, now: Date) =>
  plans.find(({ id, days }) => id === following?.planId && dayAt(following.startedOn, now) <= days.length);

/** In the order of a day, however they were entered. None for a day that the plan lacks. */
export const mealsOf = (plan: MealPlan, day: number) =>
  MEAL_SLOTS.flatMap((slot) => plan.days[day - 1]?.meals.find((meal) => meal.slot === slot) ?? []);

const isStillAhead = (meal: Meal, now: Date) => localTimeOf(now) < OFFERED_UNTIL[meal.slot];

/** A meal whose time has gone by is passed over, never shown as owed. Nothing once the plan runs out. */
export function nextMealOf(plan: MealPlan, day: number, eaten: readonly string[], now: Date) {
  const later = mealsOf(plan, day).find((meal) => isStillAhead(meal, now) && !eaten.includes(meal.slot));
  const meal = later ?? mealsOf(plan, day + 1)[0];
  return meal && { meal, isTomorrow: !later };
}

/** For a member with no plan: a meal for this hour, from a menu that changes with the date. */
export function mealIdea(plans: readonly MealPlan[], now: Date): Meal | undefined {
  const days = plans.flatMap((plan) => plan.days.map((_, index) => ({ plan, day: index + 1 })));
  const menu = days[dayNumber(localDateOf(now)) % days.length];
  const meals = menu ? mealsOf(menu.plan, menu.day) : [];
  return meals.find((meal) => isStillAhead(meal, now)) ?? meals.at(-1);
}
