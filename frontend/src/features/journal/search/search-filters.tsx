import { MOOD_SCORES, TAG_GROUPS } from '@remanso/core/journal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipChoice } from '@/components/chip';
import { MoodFace } from '@/components/mood-face';
import { Touchable } from '@/components/touchable';
import type { Search } from './search-entries';

const TAG_OPTIONS = [null, ...TAG_GROUPS.life, ...TAG_GROUPS.feelings];

export function SearchFilters({ search, onChange }: { search: Search; onChange(search: Search): void }) {
  const { t } = useTranslation();
  return (
    <>
      <View role="group" aria-label={t('common.mood')} className="flex-row gap-2">
        {MOOD_SCORES.map((score) => {
          const isOn = search.scores.includes(score);
          const scores = isOn ? search.scores.filter((other) => other !== score) : [...search.scores, score];
          return (
            <Touchable
              key={score}
              role="checkbox"
              aria-checked={isOn}
              aria-label={t(`common.moods.${score}`)}
              onPress={() => onChange({ ...search, scores })}
              className={`min-h-11 flex-1 items-center justify-center rounded-full border ${isOn ? 'border-bubble bg-action' : 'border-transparent bg-raised-3'}`}
            >
              <MoodFace score={score} size={28} />
            </Touchable>
          );
        })}
      </View>
      <ChipChoice
        scrolls
        label={t('journal.search.tag')}
        options={TAG_OPTIONS}
        labelOf={(tag) => t(tag ? `journal.tags.${tag}` : 'journal.search.anyTag')}
        value={search.tag}
        onChange={(tag) => onChange({ ...search, tag })}
      />
    </>
  );
}
