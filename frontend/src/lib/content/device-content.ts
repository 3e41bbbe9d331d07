import type { Hotline, OfflineItem, OfflineKind } from '@remanso/core/contracts';
import { STARTER_HOTLINES } from '@remanso/core/starter/hotlines';
import { create } from 'zustand';
import { readList } from './stored-lists';

const BUNDLED: { [Kind in OfflineKind]: () => Promise<OfflineItem<Kind>[]> } = {
  hotlines: async () => STARTER_HOTLINES,
  exercises: async () => (await import('@remanso/core/starter/exercises')).STARTER_EXERCISES,
  mealPlans: async () => (await import('@remanso/core/starter/meal-plans')).STARTER_MEAL_PLANS,
  biodecoding: async () => (await import('@remanso/core/starter/biodecoding')).STARTER_BIODECODING,
  reminderTexts: async () => (await import('@remanso/core/starter/reminder-texts')).STARTER_REMINDER_TEXTS,
};

/** The newest copy on this device. It never waits for the server. */
export const loadContent = async <Kind extends OfflineKind>(kind: Kind): Promise<OfflineItem<Kind>[]> =>
  (await readList(kind)) ?? BUNDLED[kind]();

export const contentKey = (kind: OfflineKind) => ['content', kind];

/** Hotlines are held in memory from launch, so that Crisis draws them at once. */
export const useHotlineStore = create(() => ({ lines: STARTER_HOTLINES }));

/** The server cannot lose a country's last emergency number, so a country it lacks keeps the lines that the app ships. */
export function showHotlines(lines: Hotline[]) {
  const countries = new Set(lines.map((line) => line.country));
  const unknownToServer = STARTER_HOTLINES.filter((line) => !countries.has(line.country));
  useHotlineStore.setState({ lines: [...lines, ...unknownToServer] });
}
