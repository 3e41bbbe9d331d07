import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** Sizes a square drawing to the height that the words leave, so that large text is never pushed out by it. */
export function SpareRoom({ most, children }: { most: number; children(size: number): ReactNode }) {
  const [size, setSize] = useState(0);
  return (
    <View
      className="w-full grow"
      style={{ maxHeight: most }}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <View className="absolute inset-0 items-center justify-center">{children(size)}</View>
    </View>
  );
}
