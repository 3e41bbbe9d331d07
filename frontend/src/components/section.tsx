import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-3 pt-1">
      <Text role="heading" aria-level={2} variant="eyebrow">
        {title}
      </Text>
      {children}
    </View>
  );
}
