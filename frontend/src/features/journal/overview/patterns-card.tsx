import {
  findPatterns,
  PATTERN_ENTRIES,
  type Scored,
  type TagPattern,
} from '@remanso/core/journal/statistics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { useTallyWords } from './use-tally-words';

const SHOWN_AT_FIRST = 2;

function Side({ title, patterns }: { title: string; patterns: TagPattern[] }) {
  const { t } = useTranslation();
  const words = useTallyWords();
  return (
    <View role="group" aria-label={title} className="grow basis-[8rem] gap-1.5">
      <Text role="heading" aria-level={2} variant="eyebrow">
        {title}
      </Text>
      {patterns.map((pattern) => (
        <View key={pattern.tag}>
          <Text variant="strong">{t(`journal.tags.${pattern.tag}`)}</Text>
          <Text variant="tiny" tone="muted">
            {words.tally(pattern)}
          </Text>
        </View>
      ))}
      {patterns.length === 0 && (
        <Text variant="small" tone="muted">
          {t('journal.patterns.none')}
        </Text>
      )}
    </View>
  );
}

export function PatternsCard({ entries }: { entries: Scored[] }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { low, high } = findPatterns(entries);
  const longest = Math.max(low.length, high.length);

  if (longest === 0) {
    return (
      <Card className="gap-1">
        <Text role="heading" aria-level={2} variant="eyebrow">
          {t('journal.patterns.title')}
        </Text>
        <Text variant="small" tone="soft">
          {t(entries.length < PATTERN_ENTRIES ? 'journal.patterns.tooFew' : 'journal.patterns.noTags')}
        </Text>
      </Card>
    );
  }
  const shown = showsAll ? longest : SHOWN_AT_FIRST;
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        <Side title={t('journal.patterns.low')} patterns={low.slice(0, shown)} />
        <Side title={t('journal.patterns.high')} patterns={high.slice(0, shown)} />
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="tiny" tone="muted" className="flex-1">
          {t('journal.patterns.together')}
        </Text>
        {longest > SHOWN_AT_FIRST && (
          <IconButton
            look="quiet"
            icon={showsAll ? 'chevron-up' : 'chevron-down'}
            label={t('journal.patterns.showAll')}
            aria-expanded={showsAll}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </View>
    </Card>
  );
}
