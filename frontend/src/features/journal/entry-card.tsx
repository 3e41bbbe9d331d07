import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { CARD } from '@/components/card';
import { MoodFace } from '@/components/mood-face';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatLocal } from '@/lib/dates';
import type { OpenRecord } from '@/lib/records/record-types';
import { useLanguage } from '@/store/settings';
import { useDayName } from './use-days';

export function EntryCard({ entry }: { entry: OpenRecord<'entry'> }) {
  const { t } = useTranslation();
  const { score, tags, localDate, localTime } = entry.fields;
  const when = { day: useDayName(localDate), time: formatLocal(useLanguage(), 'time', localDate, localTime) };
  return (
    <Touchable
      onPress={() => router.push({ pathname: '/entry', params: { id: entry.id } })}
      className={`${CARD} flex-row items-center gap-3`}
    >
      <MoodFace score={score} size={40} />
      <View className="flex-1">
        <Text variant="strong">{t('journal.dayAndTime', when)}</Text>
        <Text variant="small" tone="muted">
          {[t(`common.moods.${score}`), ...tags.map((tag) => t(`journal.tags.${tag}`))].join(' · ')}
        </Text>
        {entry.state !== 'open' && (
          <Badge icon="lock-closed-outline" label={t(`common.sealed.${entry.state}`)} />
        )}
        {entry.content?.note ? <Text numberOfLines={3}>{entry.content.note}</Text> : null}
      </View>
    </Touchable>
  );
}
