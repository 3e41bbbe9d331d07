import type { Meal, MealPlan } from '@remanso/core/contracts';
import { useMutation } from '@tanstack/react-query';
import { useRecordQuery } from '@/lib/records/use-records';
import { currentMember } from '@/store/session';
import { follow, readEatenSlots, readFollowing, tick } from './diet-records';
import type { Following } from './schedule';

export const useFollowing = () => useRecordQuery('planStart', ['following'], readFollowing);

export const useFollow = () =>
  useMutation({ mutationFn: (plan: MealPlan | null) => follow(currentMember().records, plan) });

export const useEatenSlots = (following: Following, day: number) =>
  useRecordQuery('mealCheck', [following.planId, following.startedOn, day], (records) =>
    readEatenSlots(records, following, day),
  );

export const useTick = (following: Following, day: number, meal: Meal) =>
  useMutation({ mutationFn: (done: boolean) => tick(currentMember().records, following, day, meal, done) });
