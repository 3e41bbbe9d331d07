import type { BodyArea } from '@remanso/core/content';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { BodyFigure } from './body-figure';

export function AreaHeading({ area, eyebrow, title }: { area: BodyArea; eyebrow: string; title: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="h-24 w-12">
        <BodyFigure side={area === 'back' ? 'behind' : 'front'} lit={area} />
      </View>
      <View className="flex-1 gap-1">
        <Text variant="eyebrow">{eyebrow}</Text>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
      </View>
    </View>
  );
}
