import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';

/** One of a few things to know before agreeing to something. */
export function Point({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} tone="accent" />
      <Text variant="small" tone="soft" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** One subject on a page that explains how something works. */
export function TopicCard({ icon, title, children }: { icon: IconName; title: string; children: ReactNode }) {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} tone="accent" />
        <Text role="heading" aria-level={2} variant="strong" className="flex-1">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}
