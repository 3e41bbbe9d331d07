import type { OfflineItem, OfflineKind } from '@remanso/core/contracts';
import { STARTER_HOTLINES } from '@remanso/core/starter/hotlines';
import { useQuery } from '@tanstack/react-query';

const BUNDLED: { [Kind in OfflineKind]: () => Promise<OfflineItem<Kind>[]> } = {
  hotlines: async () => STARTER_HOTLINES,
  exercises: async () => (await import('@remanso/core/starter/exercises')).STARTER_EXERCISES,
  mealPlans: async () => (await import('@remanso/core/starter/meal-plans')).STARTER_MEAL_PLANS,
  biodecoding: async () => (await import('@remanso/core/starter/biodecoding')).STARTER_BIODECODING,
  reminderTexts: async () => (await import('@remanso/core/starter/reminder-texts')).STARTER_REMINDER_TEXTS,
};

/** The newest copy on this device. It never waits for the server. */
export const useContent = <Kind extends OfflineKind>(kind: Kind) =>
  useQuery<OfflineItem<Kind>[]>({ queryKey: ['content', kind], queryFn: BUNDLED[kind], staleTime: Infinity });
