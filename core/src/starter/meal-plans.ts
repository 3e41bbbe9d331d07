import type { MealPlan } from '../contracts/content';

export const STARTER_MEAL_PLANS: MealPlan[] = [];
