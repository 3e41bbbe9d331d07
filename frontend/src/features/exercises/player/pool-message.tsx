import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PoolLight } from '@/components/pool';
import { Text } from '@/components/text';

/** The still pool above a few words, before or after playing. */
export function PoolMessage({
  title,
  detail,
  children,
}: {
  title: string;
  detail: string;
  children?: ReactNode;
}) {
  return (
    <View className="grow items-center justify-center gap-3 px-2">
      <PoolLight hue="teal" size={160} />
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="soft" className="text-center">
        {detail}
      </Text>
      {children}
    </View>
  );
}
