import { MOOD_SCORES, type MoodScore } from '@remanso/core/journal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoodFace } from './mood-face';
import { Text } from './text';
import { Touchable } from './touchable';

interface MoodPickerProps {
  /** Given (null too), the faces are a choice. Left out, each is a button. */
  value?: MoodScore | null;
  onPick(score: MoodScore): void;
}

export function MoodPicker({ value, onPick }: MoodPickerProps) {
  const { t } = useTranslation();
  const isChoice = value !== undefined;
  return (
    <View
      role={isChoice ? 'radiogroup' : 'group'}
      aria-label={t('common.mood')}
      className="flex-row flex-wrap justify-center rounded-card border border-line-card bg-card p-2"
    >
      {MOOD_SCORES.map((score) => (
        <Touchable
          key={score}
          role={isChoice ? 'radio' : 'button'}
          aria-checked={isChoice ? score === value : undefined}
          onPress={() => onPick(score)}
          className={`grow basis-[3.25rem] items-center gap-1.5 rounded-control border py-2 ${score === value ? 'border-bubble bg-raised-3' : 'border-transparent'}`}
        >
          <MoodFace score={score} />
          <Text variant="small" tone={score === value ? 'ink' : 'soft'} className="text-center">
            {t(`common.moods.${score}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
