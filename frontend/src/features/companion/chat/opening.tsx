import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/chip';
import { Pool, type PoolState } from '@/components/pool';
import { Text } from '@/components/text';

const STARTERS = ['day', 'sleep', 'anxious', 'talk'] as const;

/** A conversation with nothing in it yet. Without `onStarter`, it invites no message. */
export function Opening({ presence, onStarter }: { presence: PoolState; onStarter?(text: string): void }) {
  const { t } = useTranslation();
  const pool = <Pool size={120} state={presence} />;
  if (!onStarter) return <View className="grow justify-center">{pool}</View>;
  return (
    <View className="grow items-center justify-center gap-1 py-2">
      {pool}
      <Text variant="eyebrow" className="text-center">
        {t('companion.opening.eyebrow')}
      </Text>
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {t('companion.opening.question')}
      </Text>
      <View className="max-w-full flex-row flex-wrap justify-center gap-2 pt-3">
        {STARTERS.map((name) => {
          const text = t(`companion.opening.starters.${name}`);
          return <Chip key={name} label={text} onPress={() => onStarter(text)} />;
        })}
      </View>
    </View>
  );
}
