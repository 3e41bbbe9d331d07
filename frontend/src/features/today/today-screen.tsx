import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lazyQuietly } from '@/components/lazy';
import { MoodPicker } from '@/components/mood-picker';
import { Pool } from '@/components/pool';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { CareForAuthor } from '@/features/community/care-for-author';
import { LatestEntry } from '@/features/journal/latest-entry';
import { useNow } from '@/lib/use-now';

// The five faces come first. These cards bring long content with them, and follow.
const RecoveryCard = lazyQuietly(async () => (await import('@/features/account/recovery-card')).RecoveryCard);
const SuggestedExercise = lazyQuietly(
  async () => (await import('@/features/exercises/suggested-exercise')).SuggestedExercise,
);
const NextMeal = lazyQuietly(async () => (await import('@/features/diet/next-meal')).NextMeal);

function partOfDay(hour: number) {
  if (hour < 5) return 'night';
  if (hour < 12) return 'morning';
  return hour < 19 ? 'afternoon' : 'evening';
}

export function TodayScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const areFacesDrawn = useDeferredValue(true, false);
  return (
    <Screen title={t('shell.tabs.today')}>
      <View className="items-center gap-1">
        <Pool size={128} />
        <Text variant="eyebrow" className="text-center">
          {t(`shell.greetings.${partOfDay(now.getHours())}`)}
        </Text>
        <Text role="heading" aria-level={2} variant="display" className="text-center">
          {t('common.howAreYou')}
        </Text>
      </View>
      <MoodPicker onPick={(score) => router.push({ pathname: '/entry', params: { score } })} />
      {areFacesDrawn && (
        <>
          <CareForAuthor />
          <LatestEntry />
          <RecoveryCard />
          <SuggestedExercise />
          <NextMeal />
        </>
      )}
    </Screen>
  );
}
