import { View, type ViewProps } from 'react-native';

/** For a `Touchable` that should look like a card. */
export const CARD = 'rounded-card border border-line-card bg-card p-4';

export function Card({ className = '', ...props }: ViewProps) {
  return <View className={`${CARD} ${className}`} {...props} />;
}
