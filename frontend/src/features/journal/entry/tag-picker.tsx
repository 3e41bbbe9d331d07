import { JOURNAL_LIMITS, TAG_GROUPS, type Tag } from '@remanso/core/journal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/chip';
import { Section } from '@/components/section';

export function TagPicker({ value, onChange }: { value: Tag[]; onChange(tags: Tag[]): void }) {
  const { t } = useTranslation();
  const isFull = value.length >= JOURNAL_LIMITS.tags;
  return (['feelings', 'life'] as const).map((group) => (
    <Section key={group} title={t(`journal.tagGroups.${group}`)}>
      <View className="flex-row flex-wrap gap-2">
        {TAG_GROUPS[group].map((tag) => {
          const isOn = value.includes(tag);
          const toggle = () => onChange(isOn ? value.filter((other) => other !== tag) : [...value, tag]);
          return (
            <Chip
              key={tag}
              label={t(`journal.tags.${tag}`)}
              isOn={isOn}
              disabled={isFull && !isOn}
              onPress={toggle}
            />
          );
        })}
      </View>
    </Section>
  ));
}
