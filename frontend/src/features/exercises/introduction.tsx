import type { Exercise } from '@remanso/core/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { FallbackLabel, useReadContent } from '@/components/translated';
import { PoolMessage } from './player/pool-message';
import { BREATH } from './player/timeline';

export function Introduction({ exercise, onStart }: { exercise: Exercise; onStart(): void }) {
  const { t } = useTranslation();
  const read = useReadContent();
  const { category, title, summary, minutes, pattern } = exercise;
  return (
    <Screen
      title={t(`exercises.categories.${category}`)}
      footer={<Button icon="play" label={t('exercises.start')} onPress={onStart} />}
    >
      <PoolMessage title={read(title)} detail={read(summary)}>
        <View className="max-w-full flex-row flex-wrap justify-center gap-2">
          <Badge icon="time-outline" label={t('exercises.minutes', { minutes })} />
          <FallbackLabel texts={[title, summary]} />
        </View>
        {pattern && (
          <Text variant="label" tone="calm" className="text-center">
            {BREATH.filter((phase) => pattern[phase] > 0)
              .map((phase) =>
                t('exercises.phaseLength', {
                  phase: t(`exercises.player.phases.${phase}`),
                  seconds: pattern[phase],
                }),
              )
              .join(' · ')}
          </Text>
        )}
      </PoolMessage>
      <Text variant="small" tone="muted" className="px-2 text-center">
        {t(pattern ? 'exercises.easyBreath' : 'exercises.easySteps')}
      </Text>
    </Screen>
  );
}
