import { CONTENT_KINDS, type ContentKind } from '@remanso/core/content';
import { useLocalSearchParams } from 'expo-router';
import type { IconName } from '@/components/icon';

export const KIND_ICONS: Record<ContentKind, IconName> = {
  therapists: 'heart-outline',
  hotlines: 'call-outline',
  exercises: 'leaf-outline',
  mealPlans: 'restaurant-outline',
  biodecoding: 'body-outline',
  reminderTexts: 'notifications-outline',
};

/** Stands in a route for the id of an item that is being added. */
export const NEW_ITEM = 'new';

/** The kind that the route names, if there is one by that name. */
export function useRouteKind() {
  const { kind } = useLocalSearchParams();
  return CONTENT_KINDS.find((known) => known === kind);
}
