import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { CARD } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MissingLanguages } from '../missing-languages';
import type { Summary } from './summaries';

/** A card on a phone, and a table's row at a desk. */
export function ItemRow({ summary, onPress }: { summary: Summary; onPress(): void }) {
  const { t } = useTranslation();
  const { title, detail, passed, lacks, missing } = summary;
  return (
    <Touchable onPress={onPress} className={`${CARD} flex-row items-center gap-3`}>
      <View className="flex-1 gap-1 md:flex-row md:items-center md:gap-4">
        <Text variant="strong" className="md:flex-[4]">
          {title}
        </Text>
        <Text variant="small" tone="muted" className="md:flex-[3]">
          {detail}
        </Text>
        <View className="flex-row flex-wrap gap-1.5 md:flex-[4] md:justify-end">
          {passed ? <Badge tone="calm" icon="shield-checkmark" label={passed} /> : null}
          {lacks && <Badge tone="caution" icon="time-outline" label={t(`admin.list.${lacks}`)} />}
          <MissingLanguages languages={missing} />
        </View>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}
